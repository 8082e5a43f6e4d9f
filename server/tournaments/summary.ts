import { getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { audienceAt } from './audience';
import { tournaments } from './tables';

/** Holds while an open event shows to members alone. */
export function isEarly(now: Date | Placeholder): SQL<boolean> {
  return sql`(${audienceAt(now)} = 'members')`;
}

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
