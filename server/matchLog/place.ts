/** Where a logged match was played, and whether its day has begun there. */
import type { MatchForm } from '@core/api/matchShapes';
import { playerIdsOf } from '@core/matches';
import { dayIn } from '@core/time';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import { cities } from '../cities/tables';
import { trips } from '../club/tables';
import type { Context } from '../context';
import { courts } from '../courts/tables';
import type { ReportedResult } from '../matches/tables';

/** The city of its court, or of its plan, or of the sender's trip that day, or else the sender's own. */
export async function cityOfMatch(
  { db }: Context,
  sender: Viewer,
  { courtId, playedOn }: MatchForm,
  plannedCityId: number | null,
): Promise<number> {
  const { rows } = await db.execute<{ id: number }>(sql`select coalesce(
    (select city_id from ${courts} where id = ${courtId}),
    ${plannedCityId},
    (select city_id from ${trips} where user_id = ${sender.id} and ${playedOn} between first_day and last_day
      order by first_day desc limit 1),
    ${sender.city.id}) as id`);
  return rows[0].id;
}

/** In its own city or a player's: a traveller plays on days that home hasn't reached. */
export async function hasDayBegun(
  { db, now }: Context,
  { playedOn, cityId, lineUp }: ReportedResult,
): Promise<boolean> {
  const places = await db.select({ timeZone: cities.timeZone }).from(cities)
    .where(sql`id in (select city_id from ${users} where users.id in ${playerIdsOf(lineUp)}
      union select ${cityId})`);
  return places.some(({ timeZone }) => playedOn <= dayIn(timeZone, now));
}
