/** Every write to a match passes here, so that histories, points and levels always follow it. */
import { notFound } from '@core/api/errors';
import { awaitedIds, counts, playerIdsOf, userIdsIn } from '@core/matches';
import { otherSide, SIDES } from '@core/scoring';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { difference, union } from 'es-toolkit';
import type { Context } from '../context';
import { proposed } from '../db/upsert';
import { markLinksSeen } from '../notices/seen';
import { settle } from './settle';
import { matches, matchPlayers, type Match } from './tables';

export const matchLink = (matchId: string): string => `/matches/${matchId}`;

/** A condition on `matches`. */
export function playedBy(userId: string): SQL {
  return sql`${matches.id} in (select match_id from ${matchPlayers} where user_id = ${userId})`;
}

export async function lockMatch({ db }: Context, matchId: string): Promise<Match> {
  const [match] = await db
    .select()
    .from(matches)
    .where(eq(matches.id, matchId))
    .for('no key update');
  if (!match) throw notFound('match');
  return match;
}

async function writePlayers({ db }: Context, match: Match): Promise<void> {
  const { lineUp, score } = match;
  await db
    .insert(matchPlayers)
    .values(
      SIDES.flatMap((side) =>
        userIdsIn(lineUp[side]).map((userId) => ({
          matchId: match.id,
          userId,
          side,
          opponentIds: userIdsIn(lineUp[otherSide(side)]),
          sport: match.sport,
          playedOn: match.playedOn,
          loggedAt: match.createdAt,
          hasWon: counts(match) && score.winner ? score.winner === side : null,
          isAwaited: awaitedIds(match).includes(userId),
          isWithdrawn: match.status === 'withdrawn',
        })),
      ),
    )
    .onConflictDoUpdate({
      target: [matchPlayers.matchId, matchPlayers.userId],
      set: proposed(
        'side',
        'opponentIds',
        'sport',
        'playedOn',
        'hasWon',
        'isAwaited',
        'isWithdrawn',
      ),
    });
}

async function follow(ctx: Context, before: Match | null, after: Match): Promise<Match> {
  const [were, are] = [before ? playerIdsOf(before.lineUp) : [], playerIdsOf(after.lineUp)];
  const dropped = difference(were, are);
  if (dropped.length > 0) {
    await ctx.db
      .delete(matchPlayers)
      .where(and(eq(matchPlayers.matchId, after.id), inArray(matchPlayers.userId, dropped)));
  }
  await writePlayers(ctx, after);
  await settle(ctx, before, after);
  for (const userId of before ? awaitedIds(before) : []) {
    await markLinksSeen(ctx, userId, [matchLink(after.id)]);
  }
  ctx.tell(union(were, are), { type: 'changed' });
  return after;
}

export async function addMatch(ctx: Context, values: typeof matches.$inferInsert): Promise<Match> {
  const [match] = await ctx.db.insert(matches).values(values).returning();
  return follow(ctx, null, match);
}

/** The caller has locked the match. */
export async function changeMatch(
  ctx: Context,
  match: Match,
  changes: Partial<Match>,
): Promise<Match> {
  const [changed] = await ctx.db
    .update(matches)
    .set(changes)
    .where(eq(matches.id, match.id))
    .returning();
  return follow(ctx, match, changed);
}
