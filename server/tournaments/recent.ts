/** Many people follow one event, so a process keeps what it last read and only asks what has changed. */
import { notFound } from '@core/api/errors';
import { and, eq, is, isNull, sql } from 'drizzle-orm';
import { PgTransaction } from 'drizzle-orm/pg-core';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { loadEvent, withNewFixtures } from './load';
import { rowCountOf, type StoredEvent } from './stored';
import { tournaments } from './tables';

const MOST_ROWS_CACHED = 30_000;

const cache = new LRUCache<string, StoredEvent>({
  maxSize: MOST_ROWS_CACHED,
  sizeCalculation: rowCountOf,
});
const loads = new Map<string, Promise<StoredEvent>>();

/** After a change everyone asks at once. They share one load, and then each checks that it still holds. */
async function loadTogether(ctx: Context, id: string): Promise<StoredEvent> {
  const underWay = loads.get(id);
  if (underWay) {
    const shared = await underWay;
    const [current] = await withNewFixtures(ctx, [shared]);
    return current ?? loadEvent(ctx, id, shared);
  }
  const load = loadEvent(ctx, id, cache.get(id)).finally(() => loads.delete(id));
  loads.set(id, load);
  return load;
}

/** The events as they are now. Readers share them, so none may change them. */
export async function readEvents(ctx: Context, ids: string[]): Promise<StoredEvent[]> {
  const known = ids.map((id) => cache.get(id));
  const current = await withNewFixtures(ctx, known);
  // What a transaction sees may yet be rolled back, so nobody else gets it.
  const isShared = !is(ctx.db, PgTransaction);
  const events: StoredEvent[] = [];
  for (const [at, id] of ids.entries()) {
    events[at] =
      current[at] ?? (await (isShared ? loadTogether(ctx, id) : loadEvent(ctx, id, known[at])));
    if (isShared && events[at] !== known[at]) cache.set(id, events[at]);
  }
  return events;
}

export async function readEvent(ctx: Context, id: string): Promise<StoredEvent> {
  return (await readEvents(ctx, [id]))[0];
}

const idByLink = preparedOnce((db) =>
  db
    .select({ id: tournaments.id })
    .from(tournaments)
    .where(
      and(eq(tournaments.publicSlug, sql.placeholder('slug')), isNull(tournaments.firstCategoryId)),
    )
    .prepare('tournament_by_link'),
);

/** Its first category. */
export async function readLinkedEvent(ctx: Context, slug: string): Promise<StoredEvent> {
  const [linked] = await idByLink(ctx.db).execute({ slug });
  if (!linked) throw notFound('event');
  return readEvent(ctx, linked.id);
}
