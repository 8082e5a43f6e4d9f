/** The story is told from the awards that still stand, so a voided match leaves no trace in it. */
import type { Career } from '@core/api/career';
import { CLASS_FLOORS, classForPoints } from '@core/ranking';
import { dayIn } from '@core/time';
import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { matches, matchPlayers } from '../../matches/tables';
import { lineColumns, toSummaries } from '../../matches/views';
import type { Contest } from '../../ranking/placings';
import { ledger } from '../../ranking/tables';

const BEST_WINS = 3;
const RISING_FLOORS = sql.raw(`array[${Object.values(CLASS_FLOORS).sort((a, b) => a - b)}]`);

function isStandingAward(userId: string, { pool, sport, discipline }: Contest): SQL | undefined {
  return and(
    eq(ledger.userId, userId),
    eq(ledger.pool, pool),
    eq(ledger.sport, sport),
    eq(ledger.discipline, discipline),
    sql`(${ledger.matchId}, ${ledger.version}) not in (
      select match_id, version from ${ledger} where user_id = ${userId} and kind = 'reversal')`,
  );
}

export async function listClassesReached(
  { db }: Context,
  viewer: Viewer,
  contest: Contest,
): Promise<Career['classesReached']> {
  const climb = db
    .select({
      at: ledger.createdAt,
      points: ledger.points,
      total:
        sql<number>`(sum(${ledger.points}) over (order by ${ledger.createdAt}, ${ledger.id}))::int`.as(
          'total',
        ),
    })
    .from(ledger)
    .where(isStandingAward(viewer.id, contest))
    .as('climb');
  const before = sql`${climb.total} - ${climb.points}`;
  const steps = await db
    .select()
    .from(climb)
    .where(
      sql`${before} = 0 or width_bucket(${before}, ${RISING_FLOORS}) < width_bucket(${climb.total}, ${RISING_FLOORS})`,
    )
    .orderBy(climb.total);
  return steps.map(({ at, total }) => ({
    rankClass: classForPoints(total),
    day: dayIn(viewer.city.timeZone, at),
  }));
}

/** Over the highest class; then the biggest upset, and then the latest. */
export async function listBestWins(
  ctx: Context,
  viewer: Viewer,
  contest: Contest,
): Promise<Career['bestWins']> {
  const { matchId, opposingClass, ownClass, wonOn } = ledger;
  const best = ctx.db
    .select({ matchId, opposingClass, ownClass })
    .from(ledger)
    .where(and(isStandingAward(viewer.id, contest), isNotNull(wonOn)))
    .orderBy(opposingClass, desc(ownClass), desc(wonOn), ledger.id)
    .limit(BEST_WINS)
    .as('best');
  const lines = await ctx.db
    .select({ ...lineColumns, opposingClass: best.opposingClass })
    .from(best)
    .innerJoin(matches, eq(matches.id, best.matchId))
    .innerJoin(
      matchPlayers,
      and(eq(matchPlayers.matchId, matches.id), eq(matchPlayers.userId, viewer.id)),
    )
    .orderBy(best.opposingClass, desc(best.ownClass), desc(matches.playedOn));
  const summaries = await toSummaries(ctx, viewer, lines);
  return summaries.map((summary, index) => ({
    ...summary,
    opposingClass: lines[index].opposingClass,
  }));
}
