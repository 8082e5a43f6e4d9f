/** People who say that they manage a court, oldest first. */
import { courtClaimsApi } from '@core/api/courtClaims';
import { t } from '@core/language';
import checkAll from '@iconify-icons/mdi/check-all';
import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import type { ReactNode } from 'react';
import { AppText, ItemRow, ListFrame, Panel } from '@/components/common';
import AccountRow from '@/components/moderation/AccountRow';
import Decision from '@/components/moderation/Decision';
import { useAccount, useServerList } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { formatWhen } from '@/services/format';

export default function CourtClaimsScreen({ navigation }: ScreenProps<'CourtClaims'>): ReactNode {
  const { timeZone } = useAccount().city;
  return (
    <ListFrame
      title={t('Court claims')}
      source={useServerList(courtClaimsApi.queue, { query: {} })}
      keyOf={({ id }) => id}
      renderItem={({ id, court, sender, details, sentAt }) => (
        <Panel>
          <AccountRow account={sender} detail={formatWhen(sentAt, timeZone)} />
          <ItemRow
            icon={mapMarker}
            title={court.name}
            detail={court.address}
            onPress={() => navigation.navigate('Court', { id: court.id })}
          />
          <AppText selectable>{details}</AppText>
          <Decision
            label={t('Hand over')}
            effect={t('{newManager} becomes the manager of {court}.', {
              newManager: sender.name,
              court: court.name,
            })}
            send={(body) => call(courtClaimsApi.approve, { params: { id }, body })}
          />
          <Decision
            kind="outline"
            label={t('Decline')}
            effect={t('The court stays without a manager, and we tell {name}.', {
              name: sender.name,
            })}
            send={(body) => call(courtClaimsApi.decline, { params: { id }, body })}
          />
        </Panel>
      )}
      empty={{
        icon: checkAll,
        title: t('No claim is waiting'),
        message: t('Managers claim a court from its page.'),
      }}
    />
  );
}
