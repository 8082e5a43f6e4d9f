/** Events and fixtures in words, in the device's locale. */
import type { Tournament, TournamentSummary } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { formatMoney } from '@core/money';
import { SET_FORMAT_NAMES } from '@core/scoring';
import { counted } from '@core/text';
import { LARGEST_GROUP, SEEDING_NAMES, type FixtureView } from '@core/tournament';
import { dotted, formatDays, formatNearDay, formatTimeOfDay, formatWhen } from '../format';

export function formatEventDays({ startDay, endDay }: TournamentSummary): string {
  return formatDays(startDay, endDay);
}

export function formatEventHours({ startTime, endTime }: Tournament): string {
  if (startTime && endTime) return `${formatTimeOfDay(startTime)} – ${formatTimeOfDay(endTime)}`;
  return dotted(
    startTime && `From ${formatTimeOfDay(startTime)}`,
    endTime && `Until ${formatTimeOfDay(endTime)}`,
  );
}

export function formatFee({ fee }: TournamentSummary): string {
  return fee ? formatMoney(fee) : t('Free');
}

export function countEntrants(
  count: number,
  { discipline }: Pick<Tournament, 'discipline'>,
): string {
  return counted(count, discipline === 'doubles' ? 'pair' : 'player');
}

export function formatPlaces(event: TournamentSummary): string {
  const left = event.places - event.entrantCount;
  if (event.status !== 'open') return countEntrants(event.entrantCount, event);
  return left > 0 ? `${counted(left, 'place')} left` : t('Full');
}

export function formatRules(event: Tournament): string {
  const { format, groupSize } = event;
  return dotted(
    format !== 'knockout' && groupSize < LARGEST_GROUP && `Groups of up to ${groupSize}`,
    format === 'groups' && `Top ${event.advancing} through`,
    format === 'league' && (event.isTwiceRound ? t('Twice round') : t('Once round')),
    format !== 'league' && event.hasThirdPlace && t('Third-place match'),
    SET_FORMAT_NAMES[event.setFormat],
    `Seeded ${SEEDING_NAMES[event.seeding].toLowerCase()}`,
  );
}

/** "Tomorrow 09:00 · Court 2", or its league round's day. */
export function formatBooking(
  { startsAt, court, day }: Pick<FixtureView, 'startsAt' | 'court' | 'day'>,
  timeZone: string,
): string {
  return dotted(
    startsAt ? formatWhen(startsAt, timeZone) : day && formatNearDay(day, timeZone),
    court,
  );
}
