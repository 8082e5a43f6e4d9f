/** How an area states what becomes of its tables when someone downloads their data or leaves. */
import { eq, or, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable, SelectedFields } from 'drizzle-orm/pg-core';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { readInBatches } from './readInBatches';

type Step<Result> = (ctx: Context, user: Viewer) => Promise<Result>;

/** Rows that may be many come in batches. */
type Rows = Promise<object[]> | AsyncIterable<object[]>;

export type Export = (ctx: Context, user: Viewer) => Rows;

export async function* batchesOf(rows: Rows): AsyncGenerator<object[]> {
  if (Symbol.asyncIterator in rows) yield* rows;
  else yield await rows;
}

/** Stands where a step would, and says why nothing is done. */
interface Exemption {
  because: string;
}

/** Every table that refers to a user needs one. */
export interface Treatment {
  table: PgTable;
  /** The user's own rows, for their download: no secret, and nothing private to someone else. */
  onExport: Export | Exemption;
  /** Runs in the deletion's transaction. The user's row stays, emptied, as "Former user". */
  onDeletion: Step<unknown> | Exemption;
}

export interface AreaTreatments {
  /** Deleted in this order, and before the tables of any earlier area. */
  tables: Treatment[];
  /** Sentences shown before this user deletes, such as what happens to the courts they manage. */
  warnings?: Step<string[]>;
}

type UserColumns = [PgColumn, ...PgColumn[]];

const anyIs = (columns: UserColumns, userId: string): SQL | undefined =>
  or(...columns.map((column) => eq(column, userId)));

/** Exports, whole, the rows in which any of these columns is the user. */
export function exportRows(...columns: UserColumns): Export {
  return (ctx, user) =>
    readInBatches(ctx, { table: columns[0].table, where: anyIs(columns, user.id) });
}

/** Exports these fields of the rows in which the column is the user. */
export function exportFields(column: PgColumn, fields: SelectedFields): Export {
  return (ctx, user) =>
    readInBatches(ctx, { table: column.table, where: eq(column, user.id), fields });
}

/** Deletes the rows in which any of these columns is the user. */
export function deleteRows(...columns: UserColumns): Step<unknown> {
  return ({ db }, user) => db.delete(columns[0].table).where(anyIs(columns, user.id));
}

/** Rows that are the user's alone: they are exported whole, and deleted. */
export function ownRows(column: PgColumn): Treatment {
  return { table: column.table, onExport: exportRows(column), onDeletion: deleteRows(column) };
}
