import type { PointsTrail } from '@core/api/ranking';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { ledger, rankEntries } from './tables';

const STEPS_SHOWN = 40;

const stepsQuery = preparedOnce((db) => {
  const { id, points, totalAfter, createdAt } = ledger;
  const latest = db
    .select({ id, points, totalAfter, createdAt })
    .from(ledger)
    .where(
      and(
        eq(ledger.userId, rankEntries.userId),
        eq(ledger.pool, rankEntries.pool),
        eq(ledger.sport, rankEntries.sport),
        eq(ledger.discipline, rankEntries.discipline),
      ),
    )
    .orderBy(desc(ledger.createdAt), desc(ledger.id))
    .limit(STEPS_SHOWN)
    .as('latest');
  return db
    .select({
      sport: rankEntries.sport,
      discipline: rankEntries.discipline,
      change: latest.points,
      total: latest.totalAfter,
      at: latest.createdAt,
    })
    .from(rankEntries)
    .crossJoinLateral(latest)
    .where(and(eq(rankEntries.userId, sql.placeholder('userId')), isNotNull(rankEntries.band)))
    .orderBy(desc(rankEntries.points), latest.id)
    .prepare('points_steps');
});

/** The latest moves of a player's total in each of their rankings, the highest total first. */
export async function loadTrails({ db }: Context, userId: string): Promise<PointsTrail[]> {
  const rows = await stepsQuery(db).execute({ userId });
  return Object.values(groupBy(rows, (row) => `${row.sport} ${row.discipline}`)).map((steps) => {
    const [{ sport, discipline, total, change }] = steps;
    return {
      sport,
      discipline,
      start: total - change,
      steps: steps.map((step) => ({ at: step.at.toISOString(), total: step.total })),
    };
  });
}
