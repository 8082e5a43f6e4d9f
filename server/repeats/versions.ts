/** Keeps an edit made on a stale screen from undoing a newer one. */
import { changedMeanwhile } from '@core/api/errors';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** An `editVersion`. It is worked out from what the form edits, so no writer can forget to raise it. */
export function versionOf(...edited: SQLWrapper[]): SQL<number> {
  return sql`hashtext(row(${sql.join(edited, sql`, `)})::text)`;
}

/** `current` is read under the row's lock. */
export function requireVersion(seen: number | undefined, current: number): void {
  if (seen !== undefined && seen !== current) throw changedMeanwhile();
}
