/** Positions without reading the city: tallies give those with more points, and only ties are counted. */
import type { Pool } from '@core/age';
import type { ContestKind } from '@core/ranking';
import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { rankEntries, rankTallies } from './tables';

/** Points are kept apart by these. */
export interface Contest extends ContestKind {
  pool: Pool;
}

export type RankEntry = typeof rankEntries.$inferSelect;
export type PlacedEntry = RankEntry & { position: number };

export type LadderColumn = 'cityId' | 'band' | 'sport' | 'discipline';
export type OrderColumn = 'points' | 'lastWinOn' | 'seniority' | 'userId';

/** How many players of a ranking are at or above this place in its order. */
export function playersDownTo(place: Record<LadderColumn | OrderColumn, SQLWrapper>): SQL<number> {
  const ladder = sql`(${place.cityId}, ${place.band}, ${place.sport}, ${place.discipline})`;
  const withMore = sql`select coalesce(sum(players), 0) from ${rankTallies} as tally
    where (tally.city_id, tally.band, tally.sport, tally.discipline) = ${ladder}
      and tally.points > ${place.points}`;
  const level = sql`select count(*) from ${rankEntries} as tied
    where (tied.city_id, tied.band, tied.sport, tied.discipline) = ${ladder}
      and tied.points = ${place.points}
      and (tied.last_win_on, tied.seniority, tied.user_id) >= (${place.lastWinOn}, ${place.seniority}, ${place.userId})`;
  return sql<number>`((${withMore}) + (${level}))::int`;
}

const placedColumns = { ...getTableColumns(rankEntries), position: playersDownTo(rankEntries) };

export function entriesIn(contest: Contest, userIds: string[]): SQL | undefined {
  return and(
    inArray(rankEntries.userId, userIds),
    eq(rankEntries.pool, contest.pool),
    eq(rankEntries.sport, contest.sport),
    eq(rankEntries.discipline, contest.discipline),
  );
}

/** These players' entries by user id. Someone without a ranked match has none. */
export async function loadEntries(
  { db }: Context,
  contest: Contest,
  userIds: string[],
): Promise<Map<string, PlacedEntry>> {
  const rows = await db.select(placedColumns).from(rankEntries).where(entriesIn(contest, userIds));
  return new Map(rows.map((row) => [row.userId, row]));
}

const pointsQuery = preparedOnce((db) =>
  db
    .select({ userId: rankEntries.userId, points: rankEntries.points })
    .from(rankEntries)
    .where(
      sql`user_id = any(${sql.placeholder('userIds')})
        and (pool, sport, discipline) = ${['pool', 'sport', 'discipline'].map(sql.placeholder)}`,
    )
    .prepare('points'),
);

/** The same without positions, which are the costly part, as a look-up of points. */
export async function loadPoints(
  { db }: Context,
  contest: Contest,
  userIds: string[],
): Promise<(userId: string) => number> {
  const rows = await pointsQuery(db).execute({ ...contest, userIds });
  const points = new Map(rows.map((row) => [row.userId, row.points]));
  return (userId) => points.get(userId) ?? 0;
}

const placingsQuery = preparedOnce((db) =>
  db
    .select(placedColumns)
    .from(rankEntries)
    .where(and(eq(rankEntries.userId, sql.placeholder('userId')), isNotNull(rankEntries.band)))
    .orderBy(desc(rankEntries.points), rankEntries.sport, rankEntries.discipline)
    .prepare('placings'),
);

/** A player's place in every ranking that lists them, the most points first. */
export function loadPlacings({ db }: Context, userId: string): Promise<PlacedEntry[]> {
  return placingsQuery(db).execute({ userId });
}
