import type { LinkedDay } from '@core/api/club/health';
import { workoutsOfMatches, type HealthDay } from '@core/health';
import { daysAfter, instantAt, type Day } from '@core/time';
import { and, between, eq, inArray, ne, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { invites, seats } from '../../invites/tables';
import { matches, matchPlayers } from '../../matches/tables';
import { describePlayers, lineColumns, toSummary } from '../../matches/views';

const theirs = alias(seats, 'theirs');

/** When the viewer had agreed to play whom, between two days. */
async function agreedStarts(
  { db }: Context,
  { id, city: { timeZone } }: Viewer,
  first: Day,
  last: Day,
): Promise<{ day: Day; withId: string; at: number }[]> {
  const rows = await db
    .select({
      withId: theirs.userId,
      startsAt: seats.startsAt,
      day: sql<Day>`(${seats.startsAt} at time zone ${timeZone})::date`,
    })
    .from(seats)
    .innerJoin(invites, and(eq(invites.id, seats.inviteId), not(invites.isCancelled)))
    .innerJoin(theirs, and(eq(theirs.inviteId, seats.inviteId), eq(theirs.answer, 'accepted')))
    .where(
      and(
        eq(seats.userId, id),
        eq(seats.answer, 'accepted'),
        between(
          seats.startsAt,
          instantAt(timeZone, first),
          instantAt(timeZone, daysAfter(last, 1)),
        ),
      ),
    )
    .orderBy(seats.startsAt);
  return rows.map(({ withId, day, startsAt }) => ({ withId, day, at: +startsAt }));
}

/** Puts the viewer's matches beside the totals of their days, which come latest first. */
export async function withMatches(
  ctx: Context,
  viewer: Viewer,
  totals: HealthDay[],
): Promise<LinkedDay[]> {
  if (totals.length === 0) return [];
  const days = totals.map(({ day }) => day);
  const [lines, agreed] = await Promise.all([
    ctx.db
      .select({ ...lineColumns, opponentIds: matchPlayers.opponentIds })
      .from(matchPlayers)
      .innerJoin(matches, eq(matches.id, matchPlayers.matchId))
      .where(
        and(
          eq(matchPlayers.userId, viewer.id),
          inArray(matchPlayers.playedOn, days),
          ne(matches.status, 'withdrawn'),
        ),
      )
      .orderBy(matchPlayers.loggedAt),
    agreedStarts(ctx, viewer, days.at(-1)!, days[0]),
  ]);
  const personOf = await describePlayers(ctx, viewer, lines);

  return totals.map((ofDay) => {
    const played = lines.filter(
      ({ playedOn, score }) => playedOn === ofDay.day && score.ending !== 'walkover',
    );
    const times = played.map(({ loggedAt, opponentIds }) => ({
      loggedAt: +loggedAt,
      agreedAt: agreed.find(({ day, withId }) => day === ofDay.day && opponentIds.includes(withId))
        ?.at,
    }));
    const linked = workoutsOfMatches(times, ofDay.workouts).map((workoutIndex, place) => {
      const { id, opponents, score } = toSummary(ctx, viewer, played[place], personOf);
      return {
        id,
        workoutIndex,
        hasWon: score.winner === 'a',
        opponents: opponents.map(({ name }) => name).join(' and '),
      };
    });
    return { ...ofDay, matches: linked };
  });
}
