/** What follows when a result starts or stops standing: points, measured levels and win records. */
import { hasGuest, playerIdsOf, stands, userIdsIn, whyUnranked } from '@core/matches';
import { and, inArray, isNull } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';
import { users } from '../accounts/tables';
import { loadViewers, type Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { awardPoints, reversePoints, type RankedResult } from '../ranking/ledger';
import { measureStrengths, restoreStrengths } from './strengths';
import type { Match } from './tables';
import { refreshWinRecords } from './winRecords';

export function whyMatchIsUnranked(
  match: Pick<Match, 'isFriendly' | 'format' | 'lineUp' | 'score'>,
): string | null {
  return whyUnranked({ ...match, hasGuest: hasGuest(match.lineUp), ending: match.score.ending });
}

/** One player's results are settled one at a time. Former users are left out. */
async function lockPlayers(ctx: Context, userIds: string[]): Promise<Viewer[]> {
  const isTheirs = and(inArray(users.id, userIds), isNull(users.deletedAt));
  // Locked before the join, which would drop someone whose city changed during the wait.
  await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(isTheirs)
    .orderBy(users.id)
    .for('no key update');
  return loadViewers(ctx, isTheirs);
}

function resultOf(match: Match, players: Viewer[]): RankedResult {
  return {
    ...match,
    matchId: match.id,
    winner: match.score.winner,
    sides: mapValues(match.lineUp, (seats) =>
      players.filter(({ id }) => userIdsIn(seats).includes(id)),
    ),
  };
}

export async function settle(ctx: Context, before: Match | null, after: Match): Promise<void> {
  const userIds = [before, after].flatMap((match) =>
    match && stands(match.status) ? playerIdsOf(match.lineUp) : [],
  );
  if (userIds.length === 0) return;
  const players = await lockPlayers(ctx, userIds);

  if (before?.status === 'confirmed') {
    await reversePoints(ctx, resultOf(before, players));
    await restoreStrengths(ctx, before);
  }
  if (after.status === 'confirmed') {
    if (!whyMatchIsUnranked(after)) await awardPoints(ctx, resultOf(after, players));
    await measureStrengths(ctx, after);
  }
  await refreshWinRecords(
    ctx,
    players.map(({ id }) => id),
  );
}
