/** Reads a page of one ranking or season table, by its index. */
import type { AgeBand } from '@core/age';
import type { TownRef } from '@core/api/cities';
import { id, type Page } from '@core/api/fields';
import {
  CLASS_FLOORS,
  classAbove,
  classForPoints,
  NEAR_THE_TOP,
  type RankClass,
} from '@core/ranking';
import { and, asc, desc, eq, getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { mapValues, pick } from 'es-toolkit';
import { z } from 'zod';
import { users } from '../accounts/tables';
import { townRefOf } from '../cities/columns';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { personColumns, type PersonRow } from '../visibility/people';
import { playersDownTo, preparedBySeason, type PlacedEntry, type RankEntry } from './placings';
import {
  ALL_TIME,
  NEVER_WON,
  ORDER_COLUMNS,
  rankEntries,
  SCOPE_COLUMNS,
  seasonEntries,
  type EntryTable,
} from './tables';

export type RankingScope = Pick<RankEntry, (typeof SCOPE_COLUMNS)[number]> & { band: AgeBand };

const orderKey = z.object({
  points: z.int32(),
  lastWinOn: z.iso.date().refine((day) => day >= NEVER_WON),
  seniority: z.int(),
  userId: id,
});
type OrderKey = z.infer<typeof orderKey>;

export type RankingRow = OrderKey &
  Pick<PlacedEntry, 'position' | 'won' | 'lost'> & {
    user: PersonRow & { isHidden: boolean };
    town: TownRef;
  };

interface PageRequest {
  cursor?: string;
  rankClass?: RankClass;
  /** An entry of this ranking, for the first page to begin just above. */
  around?: PlacedEntry;
  /** A condition on `users`. Those who pass keep their positions, and are listed from the top. */
  among?: SQL;
}

const SHOWN_ABOVE = 2;

function rowsPast(db: Database, table: EntryTable, way: 'down' | 'up', among?: SQL) {
  const scopeColumns = pick(getTableColumns(table), SCOPE_COLUMNS);
  const orderColumns = pick(getTableColumns(table), ORDER_COLUMNS);
  const scopeGiven = mapValues(scopeColumns, (_, name) => sql.placeholder(name));
  const keyGiven = mapValues(orderColumns, (_, name) => sql.placeholder(name));
  const order = Object.values(orderColumns);
  return db
    .select({
      ...orderColumns,
      won: table.won,
      lost: table.lost,
      user: { ...personColumns, isHidden: users.isHidden },
      town: townRefOf(sql`users.town_id`),
      // Rows that follow each other need only the count down to the key.
      counted: playersDownTo(table, { ...scopeGiven, ...(among ? orderColumns : keyGiven) }),
    })
    .from(table)
    .innerJoin(users, eq(users.id, table.userId))
    .where(
      and(
        sql`${Object.values(scopeColumns)} = ${Object.values(scopeGiven)}`,
        sql`${order} ${sql.raw(way === 'down' ? '<' : '>')} ${Object.values(keyGiven)}`,
        among,
      ),
    )
    .orderBy(...order.map((column) => (way === 'down' ? desc(column) : asc(column))))
    .limit(way === 'down' ? PAGE_LIMIT : NEAR_THE_TOP);
}

const rowsBelow = preparedBySeason((db, table) =>
  rowsPast(db, table, 'down').prepare(`${getTableName(table)}_down`),
);
const rowsAbove = preparedBySeason((db, table) =>
  rowsPast(db, table, 'up').prepare(`${getTableName(table)}_up`),
);

/** A key just above everyone in the class, or in the whole ranking. */
function topOf(rankClass: RankClass = 1): OrderKey {
  const above = classAbove(rankClass);
  return {
    points: above ? CLASS_FLOORS[above] : 2 ** 31 - 1,
    lastWinOn: NEVER_WON,
    seniority: Number.MIN_SAFE_INTEGER,
    userId: '00000000-0000-0000-0000-000000000000',
  };
}

export async function readRankingRows(
  { db }: Context,
  scope: RankingScope,
  { cursor, rankClass, around, among }: PageRequest,
): Promise<Page<RankingRow> & { skipsTop: boolean }> {
  const isInClass = ({ points }: OrderKey): boolean =>
    !rankClass || classForPoints(points) === rankClass;

  async function keyAbove(entry?: PlacedEntry): Promise<OrderKey | undefined> {
    if (among || !entry || !isInClass(entry)) return undefined;
    const above = (await rowsAbove(db, scope.season).execute(entry)).filter(isInClass);
    return above.length < NEAR_THE_TOP ? undefined : above[SHOWN_ABOVE];
  }

  const after = readCursor(cursor, orderKey) ?? (await keyAbove(around));
  const query = among
    ? rowsPast(db, scope.season === ALL_TIME ? rankEntries : seasonEntries, 'down', among)
    : rowsBelow(db, scope.season);
  const rows = await query.execute({
    ...(after ?? topOf(rankClass)),
    ...scope,
  });
  const placed = rows
    .filter(isInClass)
    .map((row, index) => ({ ...row, position: among ? row.counted : row.counted + index + 1 }));
  return { ...toPage(placed, (row) => orderKey.parse(row)), skipsTop: after !== undefined };
}
