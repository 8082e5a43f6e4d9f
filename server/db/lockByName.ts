import { sql } from 'drizzle-orm';
import type { Database } from './connect';
import { preparedQuery, type Given } from './prepared';

const lock = preparedQuery((db, { name }: Given<{ name: string }>) =>
  db.select({}).from(sql`pg_advisory_xact_lock(hashtextextended(${name}, 0))`),
);

/** Locks something that has no row yet: transactions that give the same name run one after another. */
export async function lockByName(db: Database, name: string): Promise<void> {
  await lock(db, { name });
}
