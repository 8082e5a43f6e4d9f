/** How a tournament's results reach its players' histories and the ranking. */
import type { Pool } from '@core/age';
import { matchIdentity } from '@core/matches';
import type { Sport } from '@core/profile';
import type { Score, SetFormat, Side } from '@core/scoring';
import type { Day } from '@core/time';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { mapValues, pick } from 'es-toolkit';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { changeMatch } from './store';
import { submitResult, type Telling } from './submit';
import { matches, type Match } from './tables';

export interface FixtureResult {
  fixtureId: string;
  /** The tournament's name, and the address of its screen. */
  event: { name: string; link: string };
  enteredById: string;
  cityId: number;
  pool: Pool;
  sport: Sport;
  /** Today at the latest. */
  playedOn: Day;
  courtId: string | null;
  /** The user ids of each side. */
  sides: Record<Side, string[]>;
  score: Score;
  format: SetFormat;
}

async function lockMatchOf({ db }: Context, fixtureId: string): Promise<Match | undefined> {
  const [match] = await db
    .select()
    .from(matches)
    .where(eq(matches.fixtureId, fixtureId))
    .for('no key update');
  return match;
}

/** Takes back a fixture's match and any points that it gave. Does nothing if there is none. */
export async function withdrawFixtureResult(ctx: Context, fixtureId: string): Promise<void> {
  const match = await lockMatchOf(ctx, fixtureId);
  if (match) await changeMatch(ctx, match, { status: 'withdrawn', fixtureId: null });
}

/**
 * Sends a result to its players as one pending match, and returns its id. The same result again changes
 * nothing; another one reverses the first's points. Null if a player has left the event's pool.
 */
export async function recordFixtureResult(
  ctx: Context,
  result: FixtureResult,
): Promise<string | null> {
  const lineUp = mapValues(result.sides, (ids) => ids.map((userId) => ({ userId })));
  const earlier = await lockMatchOf(ctx, result.fixtureId);
  const playedOn = earlier?.playedOn ?? result.playedOn;
  if (earlier && matchIdentity(earlier) === matchIdentity({ ...result, lineUp, playedOn })) {
    return earlier.id;
  }

  const userIds = [...result.sides.a, ...result.sides.b];
  const isInPool = and(
    inArray(users.id, userIds),
    eq(users.pool, result.pool),
    isNull(users.deletedAt),
  );
  if ((await ctx.db.$count(users, isInPool)) < userIds.length) {
    await withdrawFixtureResult(ctx, result.fixtureId);
    return null;
  }
  const telling: Telling = {
    ...pick(result, ['fixtureId', 'event', 'cityId', 'sport', 'courtId', 'score', 'format']),
    lineUp,
    playedOn,
    pool: result.pool,
    reporterId: result.enteredById,
    inviteId: earlier?.inviteId ?? null,
    organiserId: null,
    isFriendly: false,
    isRematch: false,
  };
  return (await submitResult(ctx, telling, earlier)).id;
}
