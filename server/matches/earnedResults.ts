import type { EarnedResult } from '@core/ranking';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { preparedQuery, type Given } from '../db/prepared';
import type { Contest } from '../ranking/placings';
import { ledger } from '../ranking/tables';
import { matchPlayers } from './tables';

type Period = { season?: number; awardedSince?: Date };

const findEarned = preparedQuery(
  (
    db,
    {
      pool,
      sport,
      discipline,
      userIds,
      season,
      awardedSince,
    }: Given<Contest & Period & { userIds: string[] }>,
  ) =>
    db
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
          sql`${ledger.userId} = any(${userIds})`,
          sql`(${ledger.pool}, ${ledger.sport}, ${ledger.discipline}) = ${[pool, sport, discipline]}`,
          season &&
            sql`${ledger.playedOn} between make_date(${season}, 1, 1) and make_date(${season}, 12, 31)`,
          awardedSince && gt(ledger.createdAt, awardedSince),
        ),
      )
      .groupBy(matchPlayers.matchId, matchPlayers.userId)
      .having(sql`sum(${ledger.points}) > 0`),
);

/** These players' awards of a period that haven't been reversed. */
export function loadEarnedResults(
  { db }: Context,
  { pool, sport, discipline }: Contest,
  userIds: string[],
  period: Period,
): Promise<(EarnedResult & { userId: string })[]> {
  return findEarned(db, { pool, sport, discipline, userIds, ...period });
}
