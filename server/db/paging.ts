import { Refusal } from '@core/api/errors';
import { id, instant, PAGE_SIZE, type Page } from '@core/api/fields';
import { t } from '@core/language';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { type Given } from './prepared';

/** Fetch this many rows: the extra one tells whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

/** Cuts rows to a page whose cursor holds the last row's sort key. */
export function toPage<Row>(rows: Row[], sortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const next = rows.length > PAGE_SIZE ? writeCursor(sortKey(items[PAGE_SIZE - 1])) : null;
  return { items, next };
}

export function writeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function readCursor<Key>(
  cursor: string | undefined,
  sortKey: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return sortKey.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid', t('This list has moved on. Open it again.'), 'cursor');
  }
}

/** The sort key of a list in order of time. */
export const instantAndId = z.tuple([instant, id]);

/** The condition for the page after this cursor, in a list that runs latest first. */
export function olderThan(
  cursor: string | undefined,
  at: SQLWrapper,
  rowId: SQLWrapper,
): SQL | undefined {
  return olderThanRow(lastRowOf(cursor), at, rowId);
}

/** The last row of the page before, for a `preparedQuery`. */
export interface LastRow {
  lastAt?: string;
  lastId?: string;
}

export function lastRowOf(cursor: string | undefined): LastRow {
  const [lastAt, lastId] = readCursor(cursor, instantAndId) ?? [];
  return { lastAt, lastId };
}

export function olderThanRow(
  { lastAt, lastId }: LastRow | Given<LastRow>,
  at: SQLWrapper,
  rowId: SQLWrapper,
): SQL | undefined {
  return lastId ? sql`(${at}, ${rowId}) < (${lastAt}, ${lastId})` : undefined;
}
