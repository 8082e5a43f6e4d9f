import type { EarnedResult } from '@core/ranking';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Contest } from '../ranking/placings';
import { ledger } from '../ranking/tables';
import { matchPlayers } from './tables';

/** The awards that haven't been reversed, among these players' ledger rows that meet the condition. */
export function loadEarnedResults(
  { db }: Context,
  { pool, sport, discipline }: Contest,
  userIds: string[],
  condition: SQL,
): Promise<(EarnedResult & { userId: string })[]> {
  return db
    .select({
      userId: matchPlayers.userId,
      opponentIds: matchPlayers.opponentIds,
      playedOn: matchPlayers.playedOn,
      hasWon: sql<boolean>`${matchPlayers.hasWon}`,
      points: sql<number>`sum(${ledger.points})::int`,
    })
    .from(ledger)
    .innerJoin(
      matchPlayers,
      and(eq(matchPlayers.matchId, ledger.matchId), eq(matchPlayers.userId, ledger.userId)),
    )
    .where(
      and(
        inArray(ledger.userId, userIds),
        sql`(${ledger.pool}, ${ledger.sport}, ${ledger.discipline}) = ${[pool, sport, discipline]}`,
        condition,
      ),
    )
    .groupBy(matchPlayers.matchId, matchPlayers.userId)
    .having(sql`sum(${ledger.points}) > 0`);
}
