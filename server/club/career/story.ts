/** A career's classes reached and best wins. Points that were reversed are left out. */
import type { Career } from '@core/api/club/career';
import { CLASS_FLOORS, classForPoints, LOSS_POINTS } from '@core/ranking';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { preparedOnce } from '../../db/prepared';
import { matches, matchPlayers } from '../../matches/tables';
import { lineColumns, toSummaries } from '../../matches/views';
import type { Contest } from '../../ranking/placings';
import { ledger } from '../../ranking/tables';

const BEST_WINS = 3;
/** By then even someone who never won has reached every class. */
const MOST_MATCHES_TO_TOP_CLASS = CLASS_FLOORS[1] / LOSS_POINTS;

const given = sql.placeholder;

const IS_UNREVERSED_AWARD = and(
  ...(['userId', 'pool', 'sport', 'discipline'] as const).map((column) =>
    eq(ledger[column], given(column)),
  ),
  sql`(${ledger.matchId}, ${ledger.version}) not in (
    select match_id, version from ${ledger} where user_id = ${given('userId')} and points < 0)`,
);

const runningTotalsQuery = preparedOnce((db) =>
  db
    .select({
      day: ledger.playedOn,
      total: sql<number>`(sum(${ledger.points}) over (order by ${ledger.playedOn}, ${ledger.id}))::int`,
    })
    .from(ledger)
    .where(IS_UNREVERSED_AWARD)
    .orderBy(ledger.playedOn, ledger.id)
    .limit(MOST_MATCHES_TO_TOP_CLASS)
    .prepare('career_climb'),
);

export async function listClassesReached(
  { db }: Context,
  viewer: Viewer,
  contest: Contest,
): Promise<Career['classesReached']> {
  const totals = await runningTotalsQuery(db).execute({ ...contest, userId: viewer.id });
  return uniqBy(totals, ({ total }) => classForPoints(total)).map(({ day, total }) => ({
    rankClass: classForPoints(total),
    day,
  }));
}

const bestWinsQuery = preparedOnce((db) => {
  const { matchId, opposingClass, ownClass, wonOn } = ledger;
  const best = db
    .select({ matchId, opposingClass, ownClass })
    .from(ledger)
    .where(and(IS_UNREVERSED_AWARD, isNotNull(wonOn)))
    .orderBy(opposingClass, desc(ownClass), desc(wonOn), ledger.id)
    .limit(BEST_WINS)
    .as('best');
  return db
    .select({ ...lineColumns, opposingClass: best.opposingClass })
    .from(best)
    .innerJoin(matches, eq(matches.id, best.matchId))
    .innerJoin(
      matchPlayers,
      and(eq(matchPlayers.matchId, matches.id), eq(matchPlayers.userId, given('userId'))),
    )
    .orderBy(best.opposingClass, desc(best.ownClass), desc(matches.playedOn))
    .prepare('career_best_wins');
});

/** Over the highest class; then the biggest upset, and then the latest. */
export async function listBestWins(
  ctx: Context,
  viewer: Viewer,
  contest: Contest,
): Promise<Career['bestWins']> {
  const rows = await bestWinsQuery(ctx.db).execute({ ...contest, userId: viewer.id });
  const summaries = await toSummaries(ctx, viewer, rows);
  return summaries.map((summary, index) => ({
    ...summary,
    opposingClass: rows[index].opposingClass,
  }));
}
