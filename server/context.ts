import type { LiveEvent } from '@core/api/live';
import { partition, uniq } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import type { Database, Transact } from './db/connect';
import { isDeadlock } from './db/errors';
import type { Parts } from './parts';
import type { Settings } from './settings';

/** A `changed` without topics gets those of the write at hand, or `everything` outside a route. */
export type News = LiveEvent | { type: 'changed'; topics?: undefined };

export const lacksTopics = (news: News): news is Exclude<News, LiveEvent> =>
  news.type === 'changed' && !news.topics;

/** What a server process keeps for its whole life. */
export interface Runtime {
  db: Database;
  /** Opens a transaction, or a savepoint in one. Operations use `inTransaction`. */
  transact: Transact;
  settings: Settings;
  parts: Parts;
  log: FastifyBaseLogger;
  /** Pushes an event to these users' open apps. In a transaction it waits for the commit. */
  tell: (userIds: readonly string[], news: News) => void;
}

/** What every operation takes: its caller's transaction, and one reading of the clock. */
export interface Context extends Runtime {
  now: Date;
}

export function contextOf(runtime: Runtime): Context {
  return { ...runtime, now: runtime.parts.clock() };
}

const DEADLOCK_TRIES = 3;

/** Runs the work atomically, and again if PostgreSQL gave it up to end a deadlock. */
export async function inTransaction<Result>(
  ctx: Context,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    const held: Parameters<Runtime['tell']>[] = [];
    try {
      const result = await ctx.transact((db) =>
        work({
          ...ctx,
          db,
          transact: (inner) => db.transaction(inner),
          tell: (...published) => held.push(published),
        }),
      );
      const [changes, others] = partition(held, ([, news]) => lacksTopics(news));
      for (const published of others) ctx.tell(...published);
      // Once each, however many of the steps concerned them.
      ctx.tell(uniq(changes.flatMap(([userIds]) => userIds)), { type: 'changed' });
      return result;
    } catch (error) {
      if (!isDeadlock(error) || tries === DEADLOCK_TRIES) throw error;
    }
  }
}
