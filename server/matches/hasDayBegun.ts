import type { MatchForm } from '@core/api/matchShapes';
import { playerIdsOf, type LineUp } from '@core/matches';
import { dayIn } from '@core/time';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { courts } from '../courts/tables';

/** In the city of a player or of the court: a traveller plays on days that home hasn't reached. */
export async function hasDayBegun(
  { db, now }: Context,
  { playedOn, courtId }: MatchForm,
  lineUp: LineUp,
): Promise<boolean> {
  const places = await db.select({ timeZone: cities.timeZone }).from(cities)
    .where(sql`id in (select city_id from ${users} where users.id in ${playerIdsOf(lineUp)}
      union select city_id from ${courts} where courts.id = ${courtId})`);
  return places.some(({ timeZone }) => playedOn <= dayIn(timeZone, now));
}
