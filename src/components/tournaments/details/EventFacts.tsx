/** An event's notes, venue, fee and format. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { formatMoney } from '@core/money';
import { FORMAT_NAMES, memberFee } from '@core/tournament';
import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import ticket from '@iconify-icons/mdi/ticket-outline';
import tournament from '@iconify-icons/mdi/tournament';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { dotted } from '@/services/format';
import { formatFee, formatRules } from '@/services/tournaments/format';
import { Column, ItemRow, Panel, AppText } from '../../common';

interface Props {
  event: Tournament;
}

export default function EventFacts({ event }: Props): ReactNode {
  const navigation = useNavigation();
  const { courtId, fee } = event;
  const reduced = memberFee(event);
  return (
    <Panel>
      {event.about !== '' && <AppText selectable>{event.about}</AppText>}
      <Column gap="sm">
        <ItemRow
          icon={mapMarker}
          title={event.venue || t('The venue isn’t shown')}
          onPress={courtId ? () => navigation.navigate('Court', { id: courtId }) : undefined}
        />
        <ItemRow
          icon={ticket}
          title={dotted(
            formatFee(event),
            reduced && t('{price} for Club members', { price: formatMoney(reduced) }),
          )}
          detail={fee ? t('For each entry, paid to the organiser') : undefined}
        />
        <ItemRow icon={tournament} title={FORMAT_NAMES[event.format]} detail={formatRules(event)} />
      </Column>
    </Panel>
  );
}
