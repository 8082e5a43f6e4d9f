/** Users' messages that wait for an answer, oldest first. */
import { moderationApi } from '@core/api/moderation';
import { t } from '@core/language';
import checkAll from '@iconify-icons/mdi/check-all';
import type { ReactNode } from 'react';
import { ListFrame, Panel } from '@/components/common';
import AppealReply from '@/components/moderation/AppealReply';
import AccountRow from '@/components/moderation/AccountRow';
import { useAccount, useServerList } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { formatWhen } from '@/services/format';

export default function AppealsScreen({ navigation }: ScreenProps<'Appeals'>): ReactNode {
  const { timeZone } = useAccount().city;
  return (
    <ListFrame
      title={t('Appeals and requests')}
      source={useServerList(moderationApi.appeals, { query: {} })}
      keyOf={({ id }) => id}
      renderItem={(appeal) => (
        <Panel>
          <AccountRow account={appeal.sender} detail={formatWhen(appeal.sentAt, timeZone)} />
          <AppealReply appeal={appeal} />
        </Panel>
      )}
      empty={{
        icon: checkAll,
        title: t('Every message has its answer'),
        action: {
          kind: 'tonal',
          label: t('Go to reports'),
          onPress: () => navigation.navigate('ReportQueue'),
        },
      }}
    />
  );
}
