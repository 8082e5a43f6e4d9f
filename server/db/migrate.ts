import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { noop } from 'es-toolkit';
import { Logger, runMigrations } from 'graphile-worker';
import { readFile } from 'node:fs/promises';
import { Client } from 'pg';
import { databaseOn, LONGEST_WAIT_MS, type Database } from './connect';

/** Applies the migrations, then fills reference tables. Processes that start together take turns. */
export async function migrateDatabase(
  url: string,
  fill: (db: Database) => Promise<void>,
): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: LONGEST_WAIT_MS });
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('letcord migrations'))`);
    const db = databaseOn(client);
    await migrate(db, { migrationsFolder: 'server/db/migrations' });
    await runMigrations({ connectionString: url, logger: new Logger(() => noop) });
    await client.query(await readFile('server/db/triggers.sql', 'utf8'));
    await fill(db);
  } finally {
    await client.end();
  }
}
