/** Open reports: youth first, then the oldest. */
import { moderationApi } from '@core/api/moderation';
import { t } from '@core/language';
import checkAll from '@iconify-icons/mdi/check-all';
import type { ReactNode } from 'react';
import { ListFrame } from '@/components/common';
import ReportTile from '@/components/moderation/ReportTile';
import { useServerList } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';

export default function ReportQueueScreen({ navigation }: ScreenProps<'ReportQueue'>): ReactNode {
  return (
    <ListFrame
      title={t('Reports')}
      source={useServerList(moderationApi.queue, { query: {} })}
      keyOf={({ id }) => id}
      renderItem={(report) => <ReportTile report={report} />}
      empty={{
        icon: checkAll,
        title: t('No open reports'),
        action: {
          kind: 'tonal',
          label: t('See what was done'),
          onPress: () => navigation.navigate('ActionLog'),
        },
      }}
    />
  );
}
