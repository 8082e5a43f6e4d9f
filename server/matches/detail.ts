import { notFound } from '@core/api/errors';
import type { MatchDetail } from '@core/api/matchShapes';
import { confirmerIds, sideOf, stepsOpenTo } from '@core/matches';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { ledger } from '../ranking/tables';
import { whyMatchIsUnranked } from './settle';
import { matches, matchPlayers } from './tables';
import { describePlayers, lineColumns, toSummary } from './views';

const detailQuery = preparedOnce((db) =>
  db
    .select({ ...getTableColumns(matches), ...lineColumns, award: ledger })
    .from(matchPlayers)
    .innerJoin(matches, eq(matches.id, matchPlayers.matchId))
    .leftJoin(
      ledger,
      and(
        eq(matches.status, 'confirmed'),
        eq(ledger.matchId, matches.id),
        eq(ledger.version, matches.version),
        eq(ledger.userId, matchPlayers.userId),
      ),
    )
    .where(
      and(
        eq(matchPlayers.matchId, sql.placeholder('matchId')),
        eq(matchPlayers.userId, sql.placeholder('userId')),
      ),
    )
    .prepare('match_detail'),
);

export async function loadMatch(
  ctx: Context,
  viewer: Viewer,
  matchId: string,
): Promise<MatchDetail> {
  const [match] = await detailQuery(ctx.db).execute({ matchId, userId: viewer.id });
  if (!match) throw notFound('match');
  const personOf = await describePlayers(ctx, viewer, [match]);
  return {
    ...match,
    ...toSummary(ctx, viewer, match, personOf),
    expiresAt: match.expiresAt.toISOString(),
    reporter: sideOf(match.lineUp, match.reporterId) ? personOf(match.reporterId) : null,
    confirmers: confirmerIds(match).map(personOf),
    isHeldByEvent: match.organiserId !== null,
    whyUnranked: whyMatchIsUnranked(match),
    steps: stepsOpenTo(viewer.id, ctx.now, match),
  };
}
