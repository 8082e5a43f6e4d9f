import type { PointsHistory } from '@core/api/ranking';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { groupBy, sumBy } from 'es-toolkit';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { ledger, rankEntries } from './tables';

const STEPS_SHOWN = 40;

const stepsQuery = preparedOnce((db) => {
  const { id, points, playedOn, createdAt } = ledger;
  const latest = db
    .select({ id, points, playedOn, createdAt })
    .from(ledger)
    .where(
      and(
        eq(ledger.userId, rankEntries.userId),
        eq(ledger.pool, rankEntries.pool),
        eq(ledger.sport, rankEntries.sport),
        eq(ledger.discipline, rankEntries.discipline),
        sql`(select count(*) = 1 from ledger posted
          where (posted.match_id, posted.version, posted.user_id) = (ledger.match_id, ledger.version, ledger.user_id))`,
      ),
    )
    .orderBy(desc(ledger.playedOn), desc(ledger.id))
    .limit(STEPS_SHOWN)
    .as('latest');
  return db
    .select({
      sport: rankEntries.sport,
      discipline: rankEntries.discipline,
      current: rankEntries.points,
      change: latest.points,
      day: latest.playedOn,
      at: latest.createdAt,
    })
    .from(rankEntries)
    .crossJoinLateral(latest)
    .where(and(eq(rankEntries.userId, sql.placeholder('userId')), isNotNull(rankEntries.band)))
    .orderBy(desc(rankEntries.points), latest.playedOn, latest.id)
    .prepare('points_steps');
});

/**
 * The latest awards that no reversal has followed, by day played, in each of a player's rankings.
 * The highest total comes first.
 */
export async function loadPointsHistory({ db }: Context, userId: string): Promise<PointsHistory[]> {
  const rows = await stepsQuery(db).execute({ userId });
  return Object.values(groupBy(rows, (row) => `${row.sport} ${row.discipline}`)).map((steps) => {
    const [{ sport, discipline, current }] = steps;
    const totalBefore = (step: number): number =>
      current - sumBy(steps.slice(step), ({ change }) => change);
    return {
      sport,
      discipline,
      start: totalBefore(0),
      steps: steps.map(({ day, at }, step) => ({
        day,
        at: at.toISOString(),
        total: totalBefore(step + 1),
      })),
    };
  });
}
