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
import { and, asc, desc, eq, getTableColumns, getTableName, sql } from 'drizzle-orm';
import { mapValues, omit, pick } from 'es-toolkit';
import { z } from 'zod';
import { users } from '../accounts/tables';
import { type Viewer } from '../accounts/viewer';
import { townRefOf } from '../cities/columns';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { personColumns, type PersonRow } from '../visibility/people';
import { reachable, VIEWER_PLACEHOLDER } from '../visibility/reach';
import { playersDownTo, preparedBySeason, type PlacedEntry, type RankEntry } from './placings';
import { NEVER_WON, ORDER_COLUMNS, SCOPE_COLUMNS, type EntryTable } from './tables';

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
  /** Only this player's town. Its players keep their positions, and are listed from the top. */
  inTownOf?: Viewer;
}

const SHOWN_ABOVE = 2;

function rowsPast(db: Database, table: EntryTable, way: 'down' | 'up', isOfTown?: boolean) {
  const scopeColumns = pick(getTableColumns(table), SCOPE_COLUMNS);
  const orderColumns = pick(getTableColumns(table), ORDER_COLUMNS);
  const scopeGiven = mapValues(scopeColumns, (_, name) => sql.placeholder(name));
  const keyGiven = mapValues(orderColumns, (_, name) => sql.placeholder(name));
  const order = Object.values(orderColumns);
  const listed = isOfTown
    ? { ...omit(scopeColumns, ['cityId']), townId: table.townId }
    : scopeColumns;
  return db
    .select({
      ...orderColumns,
      won: table.won,
      lost: table.lost,
      user: { ...personColumns, isHidden: users.isHidden },
      town: townRefOf(sql`users.town_id`),
      // Rows that follow each other need only the count down to the key, and those above give only a key.
      counted:
        way === 'up'
          ? sql<number>`0`
          : playersDownTo(table, { ...scopeGiven, ...(isOfTown ? orderColumns : keyGiven) }),
    })
    .from(table)
    .innerJoin(users, eq(users.id, table.userId))
    .where(
      and(
        sql`${Object.values(listed)} = ${Object.keys(listed).map(sql.placeholder)}`,
        sql`${order} ${sql.raw(way === 'down' ? '<' : '>')} ${Object.values(keyGiven)}`,
        // Leaving a nameless row in would tell its player's town.
        isOfTown ? reachable(VIEWER_PLACEHOLDER, 'approach') : undefined,
      ),
    )
    .orderBy(...order.map((column) => (way === 'down' ? desc(column) : asc(column))))
    .limit(way === 'down' ? PAGE_LIMIT : NEAR_THE_TOP);
}

const rowsBelow = preparedBySeason((db, table) =>
  rowsPast(db, table, 'down').prepare(`${getTableName(table)}_down`),
);
const townRowsBelow = preparedBySeason((db, table) =>
  rowsPast(db, table, 'down', true).prepare(`${getTableName(table)}_of_town`),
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
  { cursor, rankClass, around, inTownOf }: PageRequest,
): Promise<Page<RankingRow> & { skipsTop: boolean }> {
  const isInClass = ({ points }: OrderKey): boolean =>
    !rankClass || classForPoints(points) === rankClass;

  async function keyAbove(entry?: PlacedEntry): Promise<OrderKey | undefined> {
    if (inTownOf || !entry || !isInClass(entry)) return undefined;
    const above = (await rowsAbove(db, scope.season).execute(entry)).filter(isInClass);
    return above.length < NEAR_THE_TOP ? undefined : above[SHOWN_ABOVE];
  }

  const after = readCursor(cursor, orderKey) ?? (await keyAbove(around));
  const rows = await (inTownOf ? townRowsBelow : rowsBelow)(db, scope.season).execute({
    ...inTownOf,
    townId: inTownOf?.town.id,
    ...(after ?? topOf(rankClass)),
    ...scope,
  });
  const placed = rows
    .filter(isInClass)
    .map((row, index) => ({ ...row, position: inTownOf ? row.counted : row.counted + index + 1 }));
  return { ...toPage(placed, (row) => orderKey.parse(row)), skipsTop: after !== undefined };
}
