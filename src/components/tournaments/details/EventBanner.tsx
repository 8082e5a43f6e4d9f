/** What kind of event it is, when, and how full. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { kindOfEvent, levelRange, STATUS_NAMES } from '@core/tournament';
import type { ReactNode } from 'react';
import { dotted } from '@/services/format';
import { hasMissedItsDates } from '@/services/tournaments/entries';
import { formatEventDays, formatEventHours, formatPlaces } from '@/services/tournaments/format';
import { Column, CourtBanner, Row, Tag, AppText } from '../../common';

interface Props {
  event: Tournament;
}

export default function EventBanner({ event }: Props): ReactNode {
  const hours = formatEventHours(event);
  const status = event.isEarly ? t('Early access') : STATUS_NAMES[event.status];
  return (
    <CourtBanner>
      <Column gap="xs">
        <AppText tone="onCourtMuted">{dotted(kindOfEvent(event), levelRange(event))}</AppText>
        <AppText variant="titleLarge" tone="onCourt">
          {formatEventDays(event)}
        </AppText>
        {hours !== '' && <AppText tone="onCourt">{hours}</AppText>}
      </Column>
      <Row wrap>
        <Tag tone="ball" label={hasMissedItsDates(event) ? t('Dates passed') : status} />
        <Tag tone="mint" label={formatPlaces(event)} />
      </Row>
    </CourtBanner>
  );
}
