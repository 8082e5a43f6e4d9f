/** When, where, for whom and for how much. */
import type { Tournament } from '@core/api/tournamentShapes';
import { formatMoney } from '@core/money';
import { FORMAT_NAMES, kindOfEvent, levelRange, memberFee, STATUS_NAMES } from '@core/tournament';
import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import ticket from '@iconify-icons/mdi/ticket-outline';
import tournament from '@iconify-icons/mdi/tournament';
import type { ReactNode } from 'react';
import { openPath } from '@/navigation/openPath';
import { dotted } from '@/services/format';
import {
  formatEventDays,
  formatEventHours,
  formatFee,
  formatPlaces,
  formatRules,
} from '@/services/tournaments/words';
import { Column, CourtBanner, ItemRow, Panel, Row, Tag, Words } from '../../common';

interface Props {
  event: Tournament;
}

export function EventBanner({ event }: Props): ReactNode {
  const hours = formatEventHours(event);
  return (
    <CourtBanner>
      <Column gap="xs">
        <Words tone="onCourtMuted">{dotted(kindOfEvent(event), levelRange(event))}</Words>
        <Words variant="titleLarge" tone="onCourt">
          {formatEventDays(event)}
        </Words>
        {hours !== '' && <Words tone="onCourt">{hours}</Words>}
      </Column>
      <Row wrap>
        <Tag tone="ball" label={event.isEarly ? 'Early access' : STATUS_NAMES[event.status]} />
        <Tag tone="mint" label={formatPlaces(event)} />
      </Row>
    </CourtBanner>
  );
}

export default function EventFacts({ event }: Props): ReactNode {
  const { courtId, fee } = event;
  const reduced = memberFee(event);
  return (
    <Panel>
      {event.about !== '' && <Words selectable>{event.about}</Words>}
      <Column gap="sm">
        <ItemRow
          icon={mapMarker}
          title={event.venue}
          onPress={courtId ? () => openPath(`/courts/${courtId}`) : undefined}
        />
        <ItemRow
          icon={ticket}
          title={dotted(formatFee(event), reduced && `${formatMoney(reduced)} for Club members`)}
          detail={fee ? 'For each entry, paid to the organiser' : undefined}
        />
        <ItemRow icon={tournament} title={FORMAT_NAMES[event.format]} detail={formatRules(event)} />
      </Column>
    </Panel>
  );
}
