import type { HistoryFilter } from '@core/api/matchHistory';
import { recordOf, type WinRecord } from '@core/matches';
import { SPORTS } from '@core/profile';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { preparedOnce, preparedQuery, type Given } from '../db/prepared';
import { proposed } from '../db/upsert';
import { matchPlayers, winRecords } from './tables';

type Result = Pick<typeof matchPlayers.$inferSelect, 'userId' | 'sport' | 'hasWon'>;
type RecordKey = Pick<typeof winRecords.$inferSelect, 'userId' | 'sport'>;

const resultsInOrder = preparedQuery(
  (db, { userIds, opponentId }: Given<{ userIds: string[]; opponentId?: string }>) => {
    const { userId, sport, hasWon, opponentIds } = matchPlayers;
    return db
      .select({ userId, sport, hasWon })
      .from(matchPlayers)
      .where(
        and(
          isNotNull(hasWon),
          sql`${userId} = any(${userIds})`,
          opponentId && sql`${opponentId} = any(${opponentIds})`,
        ),
      )
      .orderBy(matchPlayers.playedOn, matchPlayers.loggedAt, matchPlayers.matchId);
  },
);

function recordAmong(results: Result[], { userId, sport }: RecordKey): WinRecord {
  return recordOf(
    results
      .filter((result) => result.userId === userId && [result.sport, 'all'].includes(sport))
      .map(({ hasWon }) => hasWon === true),
  );
}

/** From the whole history, since a match confirmed late can land in the middle of a streak. */
export async function refreshWinRecords(ctx: Context, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  const results = await resultsInOrder(ctx.db, { userIds });
  const keys = userIds.flatMap((userId) =>
    [...SPORTS, 'all' as const].map((sport) => ({ userId, sport })),
  );
  await ctx.db
    .insert(winRecords)
    .values(keys.map((key) => ({ ...key, ...recordAmong(results, key) })))
    .onConflictDoUpdate({
      target: [winRecords.userId, winRecords.sport],
      set: proposed('played', 'won', 'streak', 'bestStreak'),
    });
}

const recordsQuery = preparedOnce((db) =>
  db
    .select()
    .from(winRecords)
    .where(eq(winRecords.userId, sql.placeholder('userId')))
    .prepare('win_records'),
);

/** Loads a player's records, and returns a look-up by sport. */
export async function loadWinRecords(
  { db }: Context,
  userId: string,
): Promise<(sport: RecordKey['sport']) => WinRecord> {
  const rows = await recordsQuery(db).execute({ userId });
  return (sport) => rows.find((row) => row.sport === sport) ?? recordOf([]);
}

export async function loadWinRecord(
  ctx: Context,
  userId: string,
  filter: HistoryFilter,
): Promise<WinRecord> {
  const sport = filter.sport ?? 'all';
  if (!filter.opponentId) return (await loadWinRecords(ctx, userId))(sport);
  const results = await resultsInOrder(ctx.db, {
    userIds: [userId],
    opponentId: filter.opponentId,
  });
  return recordAmong(results, { userId, sport });
}
