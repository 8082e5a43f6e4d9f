/** The results of a match plan. */
import type { MatchSummary } from '@core/api/matchShapes';
import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import type { ViewerRef } from '../visibility/reach';
import { matches, matchPlayers } from './tables';
import { lineColumns, toSummaries } from './views';

/** A condition on `matches`. */
function isResultOf(inviteId: SQLWrapper | string): SQL {
  return sql`matches.invite_id = ${inviteId} and matches.status <> 'withdrawn'`;
}

export function planHasResult(inviteId: SQLWrapper): SQL<boolean> {
  return sql`exists (select from ${matches} where ${isResultOf(inviteId)})`;
}

const resultsQuery = preparedOnce((db) =>
  db
    .select(lineColumns)
    .from(matches)
    .innerJoin(matchPlayers, eq(matchPlayers.matchId, matches.id))
    .where(
      and(
        or(
          isResultOf(sql.placeholder('inviteId')),
          sql`matches.fixture_id = (select plan.fixture_id from invites plan where plan.id = ${sql.placeholder('inviteId')})`,
        ),
        eq(matchPlayers.userId, sql.placeholder('userId')),
      ),
    )
    .orderBy(matches.createdAt)
    .prepare('plan_results'),
);

/** As one of its players sees them, in the order logged, with its fixture's. A rematch makes a second. */
export async function loadPlanResults(
  ctx: Context,
  player: ViewerRef,
  inviteId: string,
): Promise<MatchSummary[]> {
  const lines = await resultsQuery(ctx.db).execute({ inviteId, userId: player.id });
  return toSummaries(ctx, player, lines);
}
