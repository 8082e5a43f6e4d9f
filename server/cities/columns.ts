/** Towns and their areas, inside other queries. */
import type { TownRef } from '@core/api/cities';
import { sql, type SQL } from 'drizzle-orm';

/** The `city_id` of the area that a town is in. */
export const areaOf = (townId: number): SQL<number> =>
  sql`(select hub_id from cities where cities.id = ${townId})`;

export const townRefOf = (townId: SQL): SQL<TownRef> =>
  sql`(select json_build_object('id', town.id, 'name', town.name) from cities town where town.id = ${townId})`;

/** The town of a match or an event: its court's, else its host's while they live in its area, else the hub. */
export const townIdOfPlan = (table: SQL, hostId: SQL): SQL<number> => sql`coalesce(
  (select venue.town_id from courts venue where venue.id = ${table}.court_id and venue.status <> 'unlisted'),
  (select host.town_id from users host where host.id = ${hostId} and host.city_id = ${table}.city_id),
  ${table}.city_id)`;
