/** Many people follow one event, so a process keeps what it last read and only asks whether that still holds. */
import { notFound } from '@core/api/errors';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { audienceAt } from './audience';
import { loadEvent, STAMP, type StoredEvent } from './stored';
import { tournaments } from './tables';

const MOST_ROWS_CACHED = 30_000;

const cache = new LRUCache<string, StoredEvent>({
  maxSize: MOST_ROWS_CACHED,
  sizeCalculation: ({ entries, plan }) => 1 + entries.length + (plan?.fixtures.length ?? 0),
});

const stampBy = (key: 'id' | 'publicSlug', condition?: SQL) =>
  preparedOnce((db) =>
    db
      .select({ id: tournaments.id, stamp: STAMP, audience: audienceAt(sql.placeholder('now')) })
      .from(tournaments)
      .where(and(eq(tournaments[key], sql.placeholder('value')), condition))
      .prepare(`tournament_stamp_by_${key}`),
  );

const QUERIES = {
  id: stampBy('id'),
  publicSlug: stampBy('publicSlug', isNull(tournaments.firstCategoryId)),
};

/** The event as it is now. Readers share it, so none may change it. */
export async function readEvent(
  ctx: Context,
  value: string,
  key: keyof typeof QUERIES = 'id',
): Promise<StoredEvent> {
  const [current] = await QUERIES[key](ctx.db).execute({ value, now: ctx.now });
  if (!current) throw notFound('event');
  const known = cache.get(current.id);
  if (known?.stamp === current.stamp && known.audience === current.audience) return known;
  const event = await loadEvent(ctx, current.id);
  cache.set(event.id, event);
  return event;
}
