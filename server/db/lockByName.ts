import { sql } from 'drizzle-orm';
import type { Database } from './connect';

/** Locks something that has no row yet: transactions that give the same name run one after another. */
export async function lockByName(db: Database, name: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
