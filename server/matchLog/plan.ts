import type { MatchForm } from '@core/api/matchShapes';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import { intersection } from 'es-toolkit';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { preparedQuery, type Given } from '../db/prepared';
import { invites, IS_AGREED, seats } from '../invites/tables';
import { planHasResult } from '../matches/ofPlan';

export interface PlannedMatch {
  id: string;
  cityId: number;
  /** Those who said yes. */
  playerIds: string[];
  /** Also by a log that was withdrawn. */
  wasLogged: boolean;
}

type Log = Pick<MatchForm, 'sport' | 'playedOn'> & {
  senderId: string;
  inviteId?: string;
  now: Date;
};

const findAgreed = preparedQuery((db, { senderId, inviteId, sport, playedOn, now }: Given<Log>) => {
  const isOfThatDay = and(
    eq(invites.sport, sport),
    lte(seats.startsAt, now),
    // Wide enough for any zone; it lets the index find the day.
    sql`${seats.startsAt} between ${playedOn}::date - 2 and ${playedOn}::date + 3`,
    sql`(${invites.startsAt} at time zone ${cities.timeZone})::date = ${playedOn}`,
  );
  return db
    .select({
      id: invites.id,
      cityId: invites.cityId,
      playerIds: sql<string[]>`array(select user_id from ${seats} seat
        where seat.invite_id = invites.id and seat.answer = 'accepted')`,
      wasLogged: sql<boolean>`exists (select from matches where matches.invite_id = invites.id)`,
    })
    .from(seats)
    .innerJoin(invites, eq(invites.id, seats.inviteId))
    .innerJoin(cities, eq(cities.id, invites.cityId))
    .where(
      and(eq(seats.userId, senderId), IS_AGREED, inviteId ? eq(invites.id, inviteId) : isOfThatDay),
    )
    .orderBy(planHasResult(invites.id), desc(seats.startsAt));
});

/**
 * The plan that a log is the result of: the one that it names, or else one of its day and sport that
 * has begun. The sender and another of its players must both have agreed to it.
 */
export async function findPlan(
  { db, now }: Context,
  [senderId, ...otherIds]: string[],
  { inviteId, sport, playedOn }: MatchForm,
): Promise<PlannedMatch | undefined> {
  const plans = await findAgreed(db, {
    senderId,
    inviteId: inviteId ?? undefined,
    sport,
    playedOn,
    now,
  });
  return plans.find(({ playerIds }) => intersection(playerIds, otherIds).length > 0);
}
