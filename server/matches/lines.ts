/** Each account holder's line in a match, and the note on it. No line is ever removed. */
import { notFound } from '@core/api/errors';
import { awaitedIds, outcomeOf, playerIdsOf, userIdsIn, type Actor } from '@core/matches';
import { otherSide, scoreSeenBy, SIDES } from '@core/scoring';
import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { proposed } from '../db/upsert';
import { matches, matchPlayers, type Match } from './tables';

export async function writeLines({ db }: Context, match: Match, actor: Actor): Promise<void> {
  const { lineUp, status } = match;
  const lines = SIDES.flatMap((side) => {
    const outcome = outcomeOf({ status, score: scoreSeenBy(side, match.score) });
    return userIdsIn(lineUp[side]).map((userId) => ({
      matchId: match.id,
      userId,
      side,
      opponentIds: userIdsIn(lineUp[otherSide(side)]),
      sport: match.sport,
      playedOn: match.playedOn,
      loggedAt: match.createdAt,
      hasWon: outcome && outcome === 'won',
      isAwaited: awaitedIds(match).includes(userId),
      isWithdrawn: status === 'withdrawn',
    }));
  });
  const removerId = actor.as === 'player' ? actor.userId : null;
  await db
    .insert(matchPlayers)
    .values(lines)
    .onConflictDoUpdate({
      target: [matchPlayers.matchId, matchPlayers.userId],
      set: {
        ...proposed('side', 'opponentIds', 'sport', 'playedOn', 'hasWon', 'isAwaited'),
        isWithdrawn: sql`excluded.is_withdrawn
          and (match_players.note = '' or match_players.user_id is not distinct from ${removerId})`,
      },
    });
}

export async function setNote(
  { db }: Context,
  userId: string,
  matchId: string,
  note: string | SQL,
): Promise<void> {
  const isWithdrawn = sql`${note} = '' and (select status = 'withdrawn' from ${matches} where id = ${matchId})`;
  const { rowCount } = await db
    .update(matchPlayers)
    .set({ note, isWithdrawn })
    .where(and(eq(matchPlayers.matchId, matchId), eq(matchPlayers.userId, userId)));
  if (rowCount === 0) throw notFound('match');
}

/** Keeps the note that is there, and adds this one below it. */
export function addToNote(
  ctx: Context,
  userId: string,
  matchId: string,
  note: string,
): Promise<void> {
  const both = sql`(case when strpos(note, ${note}) > 0 then note
    else concat_ws(chr(10), nullif(note, ''), ${note}::text) end)`;
  return setNote(ctx, userId, matchId, both);
}

/** For a match that another replaces. Whoever isn't in that one keeps their note where it is. */
export async function moveNotes(ctx: Context, from: Match, to: Match): Promise<void> {
  const { matchId, userId, note } = matchPlayers;
  const written = await ctx.db
    .select({ userId, note })
    .from(matchPlayers)
    .where(and(eq(matchId, from.id), inArray(userId, playerIdsOf(to.lineUp)), ne(note, '')));
  for (const line of written) {
    await addToNote(ctx, line.userId, to.id, line.note);
    await setNote(ctx, line.userId, from.id, '');
  }
}
