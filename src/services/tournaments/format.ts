/** Events and fixtures in words, in the device's locale. */
import type { Tournament, TournamentSummary } from '@core/api/tournamentShapes';
import { t, translatedTable } from '@core/language';
import { formatMoney } from '@core/money';
import { SET_FORMAT_NAMES } from '@core/scoring';
import { formatOf, type FixtureView } from '@core/tournament';
import {
  dotted,
  formatDay,
  formatDays,
  formatNearDay,
  formatTimeOfDay,
  formatWhen,
} from '../format';

export function formatEventDays({ startDay, endDay }: TournamentSummary): string {
  return formatDays(startDay, endDay);
}

export function formatEventHours({ startTime, endTime }: Tournament): string {
  if (startTime && endTime) return `${formatTimeOfDay(startTime)} – ${formatTimeOfDay(endTime)}`;
  return dotted(
    startTime && t('hours::From {time}', { time: formatTimeOfDay(startTime) }),
    endTime && t('hours::Until {time}', { time: formatTimeOfDay(endTime) }),
  );
}

export function formatFee({ fee }: TournamentSummary): string {
  return fee ? formatMoney(fee) : t('fee::Free');
}

export function countEntrants(
  count: number,
  { discipline }: Pick<Tournament, 'discipline'>,
): string {
  return discipline === 'doubles'
    ? t('{count, plural, one {# pair} other {# pairs}}', { count })
    : t('{count, plural, one {# player} other {# players}}', { count });
}

export function formatPlaces(event: TournamentSummary): string {
  const left = event.places - event.entrantCount;
  if (event.status !== 'open') return countEntrants(event.entrantCount, event);
  return left > 0
    ? t('{count, plural, one {# place left} other {# places left}}', { count: left })
    : t('event::Full');
}

const SEEDING_NOTES = translatedTable(() => ({
  ranking: t('Seeded by ranking'),
  hand: t('Seeded by hand'),
  lot: t('Seeded by lot'),
}));

export function formatRules(event: Tournament): string {
  return dotted(
    ...formatOf(event).describe(event),
    SET_FORMAT_NAMES[event.setFormat],
    SEEDING_NOTES[event.seeding],
  );
}

/** "Tomorrow 09:00 · Court 2", or its league round's day. */
export function formatBooking(
  {
    startsAt,
    court,
    day,
    isDeadline,
  }: Pick<FixtureView, 'startsAt' | 'court' | 'day'> & { isDeadline?: boolean },
  timeZone: string,
): string {
  if (!startsAt && day && isDeadline)
    return dotted(t('Play by {day}', { day: formatDay(day) }), court);
  return dotted(
    startsAt ? formatWhen(startsAt, timeZone) : day && formatNearDay(day, timeZone),
    court,
  );
}
