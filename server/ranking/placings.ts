/** Positions without reading the city: tallies give those with more points, and only ties are counted. */
import type { Pool } from '@core/age';
import type { ContestKind } from '@core/ranking';
import {
  and,
  desc,
  eq,
  getTableColumns,
  getTableName,
  inArray,
  isNotNull,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { preparedOnce } from '../db/prepared';
import {
  ALL_TIME,
  rankEntries,
  rankTallies,
  seasonEntries,
  type EntryTable,
  type PlaceColumn,
} from './tables';

/** Points are kept apart by these. */
export interface Contest extends ContestKind {
  pool: Pool;
}

export type RankEntry = typeof rankEntries.$inferSelect;
export type PlacedEntry = RankEntry & { position: number };

/** How many players of a ranking are at or above this place in its order. */
export function playersDownTo(
  table: EntryTable,
  place: Record<PlaceColumn, SQLWrapper>,
): SQL<number> {
  const scope = sql`(${place.cityId}, ${place.band}, ${place.sport}, ${place.discipline}, ${place.season})`;
  const withMore = sql`select coalesce(sum(players), 0) from ${rankTallies} as tally
    where (tally.city_id, tally.band, tally.sport, tally.discipline, tally.season) = ${scope}
      and tally.points > ${place.points}`;
  const withSame = sql`select count(*) from ${table} as tied
    where (tied.city_id, tied.band, tied.sport, tied.discipline, tied.season) = ${scope}
      and tied.points = ${place.points}
      and (tied.last_win_on, tied.seniority, tied.user_id) >= (${place.lastWinOn}, ${place.seniority}, ${place.userId})`;
  return sql<number>`((${withMore}) + (${withSame}))::int`;
}

function placedIn(db: Database, table: EntryTable) {
  return db
    .select({ ...getTableColumns(table), position: playersDownTo(table, table) })
    .from(table);
}

export function entriesIn(
  contest: Contest,
  userIds: string[],
  table: EntryTable = rankEntries,
): SQL | undefined {
  return and(
    inArray(table.userId, userIds),
    eq(table.pool, contest.pool),
    eq(table.sport, contest.sport),
    eq(table.discipline, contest.discipline),
  );
}

const OF_PLAYERS_IN_CONTEST = sql`user_id = any(${sql.placeholder('userIds')})
  and (pool, sport, discipline) = ${['pool', 'sport', 'discipline'].map(sql.placeholder)}`;

const entriesQuery = preparedOnce((db) =>
  placedIn(db, rankEntries).where(OF_PLAYERS_IN_CONTEST).prepare('placed_entries'),
);

/** These players' entries by user id. Someone without a ranked match has none. */
export async function loadEntries(
  { db }: Context,
  contest: Contest,
  userIds: string[],
): Promise<Map<string, PlacedEntry>> {
  const rows = await entriesQuery(db).execute({ ...contest, userIds });
  return new Map(rows.map((row) => [row.userId, row]));
}

const pointsQuery = preparedOnce((db) =>
  db
    .select({ userId: rankEntries.userId, points: rankEntries.points })
    .from(rankEntries)
    .where(OF_PLAYERS_IN_CONTEST)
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

function placingsIn(db: Database, table: EntryTable) {
  const { userId, season, band, points, sport, discipline } = table;
  return placedIn(db, table)
    .where(
      and(
        sql`(${userId}, ${season}) = ${['userId', 'season'].map(sql.placeholder)}`,
        isNotNull(band),
      ),
    )
    .orderBy(desc(points), sport, discipline)
    .prepare(`placings_in_${getTableName(table)}`);
}

/** Prepares a query on each table of entries, and gives the one for a season. */
export function preparedBySeason<Query>(
  build: (db: Database, table: EntryTable) => Query,
): (db: Database, season: number) => Query {
  const ofRanking = preparedOnce((db) => build(db, rankEntries));
  const ofSeasons = preparedOnce((db) => build(db, seasonEntries));
  return (db, season) => (season === ALL_TIME ? ofRanking : ofSeasons)(db);
}

const placingsQuery = preparedBySeason(placingsIn);

/** A player's place in every ranking that lists them, the most points first. */
export function loadPlacings(
  { db }: Context,
  userId: string,
  season: number = ALL_TIME,
): Promise<PlacedEntry[]> {
  return placingsQuery(db, season).execute({ userId, season });
}
