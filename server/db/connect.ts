import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const SESSION_SETTINGS = [
  'timezone=UTC',
  // Compiling a query, or starting workers for it, costs more than any of ours takes to run.
  'jit=off',
  'max_parallel_workers_per_gather=0',
  // The defaults are for spinning disks, and read a whole city to save a few hundred look-ups in memory.
  'seq_page_cost=0.25',
  'random_page_cost=0.25',
];

export function openPool(
  url: string,
  size: number,
  onLost: (error: Error) => void,
  Kind: typeof Pool = Pool,
): Pool {
  const pool = new Kind({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: 10_000,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  });
  // A connection that drops with no listener, idle or in use, would end the process.
  pool.on('error', onLost);
  pool.on('connect', (client) => client.on('error', onLost));
  return pool;
}

const handleOn = (client: Pool | PoolClient): Database => drizzle(client, { casing: 'snake_case' });

export function databaseOn(pool: Pool): Database {
  const database = handleOn(pool);
  const handles = new WeakMap<PoolClient, Database>();
  // Drizzle never gives back a connection on which BEGIN failed, so cuts would empty the pool for good.
  database.transaction = async (work, config) => {
    const client = await pool.connect();
    if (!handles.has(client)) handles.set(client, handleOn(client));
    return handles.get(client)!.transaction(work, config).finally(client.release);
  };
  return database;
}
