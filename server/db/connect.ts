import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function openPool(url: string, size: number, onLost: (error: Error) => void): Pool {
  const pool = new Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: 10_000,
    // Compiling a query costs more than any of ours takes to run.
    options: '-c jit=off -c timezone=UTC',
  });
  // A connection that drops with no listener, idle or in use, would end the process.
  pool.on('error', onLost);
  pool.on('connect', (client) => client.on('error', onLost));
  return pool;
}

export function databaseOn(pool: Pool): Database {
  return drizzle(pool, { casing: 'snake_case' });
}
