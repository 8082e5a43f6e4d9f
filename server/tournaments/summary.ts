import { EARLY_ACCESS_HOURS } from '@core/club';
import { getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { tournaments } from './tables';

/** Holds while an open event shows to members alone. */
export function isEarly(now: Date | Placeholder): SQL<boolean> {
  return sql`(${tournaments.hasEarlyAccess} and ${tournaments.status} = 'open'
    and ${tournaments.publishedAt} + make_interval(hours => ${EARLY_ACCESS_HOURS}) > ${now})`;
}

// Compared outside the brackets, the planner takes it for rare and sorts the whole city.
export const HAS_ACTIVE_ORGANISER = sql`(select standing = 'active' from users where users.id = tournaments.organiser_id)`;

const storedColumns = pick(getTableColumns(tournaments), [
  'id',
  'name',
  'status',
  'sport',
  'discipline',
  'ageBand',
  'format',
  'startDay',
  'endDay',
  'venue',
  'fee',
  'isPartner',
  'minLevel',
  'maxLevel',
  'places',
  'entrantCount',
]);

/** A `TournamentSummary`. */
export function summaryColumns(
  now: Date | Placeholder,
): typeof storedColumns & { isEarly: SQL<boolean> } {
  return { ...storedColumns, isEarly: isEarly(now) };
}
