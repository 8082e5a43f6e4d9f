import type { TownRef } from '@core/api/cities';
import type { Category } from '@core/api/tournamentShapes';
import { getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { townIdOfPlan, townRefOf } from '../cities/columns';
import { audienceAt } from './audience';
import { tournaments } from './tables';

/** Holds while an open event shows to members alone. */
export function isEarly(now: Date | Placeholder): SQL<boolean> {
  return sql`(${audienceAt(now)} = 'members')`;
}

export const CATEGORIES = sql<Category[]>`(
  select json_agg(json_build_object('id', id, 'categoryName', category_name, 'status', status,
    'discipline', discipline, 'ageBand', age_band, 'format', format, 'minLevel', min_level,
    'maxLevel', max_level, 'places', places, 'entrantCount', entrant_count) order by category_no)
  from tournaments category where category.event_id = tournaments.event_id)`;

/** In a list of one status, an event is its first category of that status. It isn't finished while one runs. */
export const STANDS_FOR_EVENT = sql`(tournaments.category_name = '' or (
  select count(*) = 0 from tournaments other where other.event_id = tournaments.event_id and (
    other.status = tournaments.status and other.category_no < tournaments.category_no
    or other.status = 'running' and tournaments.status = 'finished')))`;

export const EVENT_TOWN_ID = townIdOfPlan(sql`tournaments`, sql`tournaments.organiser_id`);

const storedColumns = pick(getTableColumns(tournaments), [
  'id',
  'eventId',
  'name',
  'categoryName',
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
export function summaryColumns(now: Date | Placeholder): typeof storedColumns & {
  isEarly: SQL<boolean>;
  town: SQL<TownRef>;
  categories: typeof CATEGORIES;
} {
  return {
    ...storedColumns,
    isEarly: isEarly(now),
    town: townRefOf(EVENT_TOWN_ID),
    categories: CATEGORIES,
  };
}
