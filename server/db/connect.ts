import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { noop, once } from 'es-toolkit';
import { Pool, type Client, type PoolClient } from 'pg';
import { sharedQueue, Unavailable } from '../queues';
import { isUnreachable } from './errors';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type Transact = <Result>(work: (db: Database) => Promise<Result>) => Promise<Result>;

export const LONGEST_WAIT_MS = 10_000;
const LONGEST_LOCK_WAIT_MS = 5000;
const LONGEST_STATEMENT_MS = 30_000;

/** The share of the pool that transactions leave alone, so that reads never wait behind a lock. */
const KEPT_FOR_READS = 1 / 3;

const SESSION_SETTINGS = [
  'timezone=UTC',
  `lock_timeout=${LONGEST_LOCK_WAIT_MS}`,
  `statement_timeout=${LONGEST_STATEMENT_MS}`,
  // Frees the locks of a process that hangs or loses its network in mid-transaction.
  `idle_in_transaction_session_timeout=${2 * LONGEST_STATEMENT_MS}`,
  // Compiling a query, or starting workers for it, costs more than any of ours takes to run.
  'jit=off',
  'max_parallel_workers_per_gather=0',
  // The defaults are for spinning disks, and read a whole city to save a few hundred look-ups in memory.
  'seq_page_cost=0.25',
  'random_page_cost=0.25',
];

type OnConnected = Parameters<Pool['connect']>[0];

/** The job queue releases a connection twice if it is cut as the queue stops, and `Pool` would end the process for that. */
class ReleaseOncePool extends Pool {
  override connect(): Promise<PoolClient>;
  override connect(callback: OnConnected): void;
  override connect(callback?: OnConnected): Promise<PoolClient> | void {
    if (!callback) return super.connect();
    super.connect((error, client, release = noop) => callback(error, client, once(release)));
  }
}

export function openPool(url: string, size: number, onLost: (error: Error) => void): Pool {
  const pool = new ReleaseOncePool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: LONGEST_WAIT_MS,
    // For a database that has gone silent, and so can't end the statement itself.
    query_timeout: LONGEST_STATEMENT_MS + 1000,
    // As statements, because a pooler refuses startup parameters that it doesn't know.
    onConnect: (client) => client.query(SESSION_SETTINGS.map((each) => `set ${each};`).join('')),
  });
  // A connection that drops with no listener, idle or in use, would end the process.
  pool.on('error', onLost);
  pool.on('connect', (client) => client.on('error', onLost));
  return pool;
}

export function databaseOn(client: Pool | PoolClient | Client): Database {
  return drizzle(client, { casing: 'snake_case' });
}

/** Takes each connection itself: given a pool, Drizzle never returns one on which BEGIN failed. */
export function transactionsOn(pool: Pool): Transact {
  const { max } = pool.options;
  const inTurn = sharedQueue({
    name: 'a transaction',
    atOnce: max - Math.max(1, Math.floor(max * KEPT_FOR_READS)),
    longestWaitMs: LONGEST_WAIT_MS,
  });
  // `preparedOnce` keeps its queries by handle.
  const handles = new WeakMap<PoolClient, Database>();
  return (work) =>
    inTurn(async () => {
      const client = await pool.connect().catch((cause) => {
        throw new Unavailable('No database connection', { cause });
      });
      if (!handles.has(client)) handles.set(client, databaseOn(client));
      try {
        const result = await handles.get(client)!.transaction(work);
        client.release();
        return result;
      } catch (error) {
        // A connection that didn't answer may still be inside the transaction, so it is closed.
        client.release(isUnreachable(error));
        throw error;
      }
    });
}
