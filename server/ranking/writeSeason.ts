import { seasonTotal, type EarnedResult } from '@core/ranking';
import { and, eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Context } from '../context';
import { entriesIn, type Contest } from './placings';
import { NEVER_WON, rankEntries, seasonEntries } from './tables';

/** Replaces these players' totals in one season's table. The caller holds their accounts locked. */
export async function writeSeason(
  { db }: Context,
  { season, ...contest }: Contest & { season: number },
  userIds: string[],
  results: (EarnedResult & { userId: string })[],
): Promise<void> {
  await db
    .delete(seasonEntries)
    .where(and(entriesIn(contest, userIds, seasonEntries), eq(seasonEntries.season, season)));
  const resultsOf = groupBy(results, ({ userId }) => userId);
  // A season lists a player where the ranking does.
  const ranked = await db
    .select()
    .from(rankEntries)
    .where(entriesIn(contest, Object.keys(resultsOf)));
  const entries = ranked.map((entry) => {
    const { lastWinOn = NEVER_WON, ...total } = seasonTotal(resultsOf[entry.userId]);
    return { ...entry, ...total, lastWinOn, season };
  });
  if (entries.length > 0) await db.insert(seasonEntries).values(entries);
}
