import type { Page } from '@core/api/fields';
import { and, getTableColumns, sql, type SQL } from 'drizzle-orm';
import {
  getTableConfig,
  type PgColumn,
  type PgTable,
  type SelectedFields,
} from 'drizzle-orm/pg-core';
import { chunk } from 'es-toolkit';
import type { Context } from '../context';

const ROWS_AT_ONCE = 100;

interface Reading {
  table: PgTable;
  where: SQL | undefined;
  /** By default, every column. */
  fields?: SelectedFields;
  rowsAtOnce?: number;
}

function primaryKeyOf(table: PgTable): PgColumn[] {
  const { primaryKeys, columns } = getTableConfig(table);
  const names = primaryKeys[0]?.columns.map(({ name }) => name) ?? [];
  return columns.filter(({ primary, name }) => primary || names.includes(name));
}

/** Reads the rows' keys, then the rows a few at a time, so that no cursor has to stay open. */
export async function* readInBatches(
  { db }: Context,
  { table, where, fields = getTableColumns(table), rowsAtOnce = ROWS_AT_ONCE }: Reading,
): AsyncGenerator<object[]> {
  const key = primaryKeyOf(table);
  const keys = await db
    .select(Object.fromEntries(key.entries()))
    .from(table)
    .where(where)
    .orderBy(...key);
  for (const some of chunk(keys, rowsAtOnce)) {
    yield await db
      .select(fields)
      .from(table)
      .where(and(where, sql`${key} in ${some.map(Object.values)}`))
      .orderBy(...key);
  }
}

/** Every page of one of the app's lists. */
export async function* readPages<Item>(
  list: (cursor?: string) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const { items, next } = await list(cursor);
    yield items;
    cursor = next ?? undefined;
  } while (cursor);
}
