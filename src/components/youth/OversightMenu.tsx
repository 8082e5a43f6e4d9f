/** The Profile tab's way into the guardian's and the operator's areas. */
import { guardianApi } from '@core/api/guardians';
import { moderationApi } from '@core/api/moderation';
import { t } from '@core/language';
import { firstName } from '@core/text';
import gavel from '@iconify-icons/mdi/gavel';
import shieldAccount from '@iconify-icons/mdi/shield-account-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount, useServerData } from '@/hooks';
import { dotted } from '@/services/format';
import { CountBadge, ItemRow } from '../common';

const badgeFor = (count: number): ReactNode =>
  count > 0 ? <CountBadge count={count} /> : undefined;

export default function OversightMenu(): ReactNode {
  const navigation = useNavigation();
  const { pool, isOperator, guardianEmail } = useAccount();
  const family = useServerData(guardianApi.dashboard, {}, { enabled: pool === 'adult' }).data;
  const workload = useServerData(moderationApi.workload, {}, { enabled: isOperator }).data;
  if (pool === 'youth') {
    return (
      <ItemRow
        icon={shieldAccount}
        title={t('My guardian')}
        detail={t('{address} sees your contacts, chats, matches and schedule.', {
          address: guardianEmail ?? '',
        })}
        onPress={() => navigation.navigate('Privacy')}
      />
    );
  }
  const { children = [], requests = [] } = family ?? {};
  const unanswered = children.filter(({ consent }) => consent === 'pending');
  return (
    <>
      <ItemRow
        icon={shieldAccount}
        title={t('Guardian dashboard')}
        detail={dotted(...children.map(({ name }) => firstName(name)))}
        end={badgeFor(unanswered.length + requests.length)}
        onPress={() => navigation.navigate('Guardian')}
      />
      {isOperator && (
        <ItemRow
          icon={gavel}
          title={t('Operator')}
          end={badgeFor(workload ? workload.reports + workload.appeals + workload.courtClaims : 0)}
          onPress={() => navigation.navigate('Operator')}
        />
      )}
    </>
  );
}
