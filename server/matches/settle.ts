/** What follows when a result starts or stops counting: points, measured levels and win records. */
import { counts, hasGuest, playerIdsOf, userIdsIn, whyUnranked } from '@core/matches';
import { and, inArray, isNull } from 'drizzle-orm';
import { compact, mapValues } from 'es-toolkit';
import { users } from '../accounts/tables';
import { loadViewers, type Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { awardPoints, redatePoints, reversePoints, type RankedResult } from '../ranking/ledger';
import { countingChanged } from './countingChanged';
import { lockPlayers } from './lockPlayers';
import type { Match } from './tables';
import { refreshWinRecords } from './winRecords';

export function whyMatchIsUnranked(
  match: Pick<Match, 'isFriendly' | 'format' | 'lineUp' | 'score'>,
): string | null {
  return whyUnranked({ ...match, hasGuest: hasGuest(match.lineUp), ending: match.score.ending });
}

function resultOf(match: Match, players: Viewer[]): RankedResult {
  return {
    ...match,
    matchId: match.id,
    // Only a completed match is awarded points.
    winner: match.score.winner!,
    sides: mapValues(match.lineUp, (side) =>
      players.filter(({ id }) => userIdsIn(side).includes(id)),
    ),
  };
}

export async function settle(ctx: Context, before: Match | null, after: Match): Promise<void> {
  const [was, is] = [before, after].map((match) => (match && counts(match) ? match : null));
  const isSameResult = was?.version === is?.version;
  if (isSameResult && was?.playedOn === is?.playedOn) return;

  const userIds = compact([was, is]).flatMap(({ lineUp }) => playerIdsOf(lineUp));
  await lockPlayers(ctx, userIds);
  const players = await loadViewers(ctx, and(inArray(users.id, userIds), isNull(users.deletedAt)));
  if (is && isSameResult) {
    await redatePoints(ctx, resultOf(is, players));
  } else {
    if (was) await reversePoints(ctx, resultOf(was, players));
    if (is && !whyMatchIsUnranked(is)) await awardPoints(ctx, resultOf(is, players));
  }
  await countingChanged(ctx, was, is);
  await refreshWinRecords(
    ctx,
    players.map(({ id }) => id),
  );
}
