/** What an event's page shows, worked out once for each language, minute and state, however many follow it. */
import { currentLanguage } from '@core/language';
import { viewDraw } from '@core/tournament';
import { minuteOf } from '@core/tournament/order';
import { sumBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { blocksOf, pageReader } from '../../visibility/text/limitText';
import { readCategories } from '../categories/read';
import { withReadableText } from '../readText';
import { accountIdsOf, drawOf, lastChangeOf, rowCountOf, type StoredEvent } from '../stored';
import type { ShownCategory } from './timetable';

/** Drawing a larger category after every result would hold up the server, so its results come by the minute. */
const MOST_FIXTURES_AT_ONCE = 1000;
const MOST_ROWS_CACHED = 30_000;

const cache = new LRUCache<string, { state: string; categories: ShownCategory[] }>({
  maxSize: MOST_ROWS_CACHED,
  ttl: 60_000,
  ttlAutopurge: true,
});

/** Only such a block changes what the page says. */
async function hasBlockIn(ctx: Context, viewer: Viewer, stored: StoredEvent[]): Promise<boolean> {
  const authorIds = stored.flatMap((own) => [own.organiserId, ...accountIdsOf(own.entries)]);
  return (await blocksOf(ctx, viewer.id)).some(({ blockerId, blockedId }) =>
    authorIds.includes(blockerId === viewer.id ? blockedId : blockerId),
  );
}

function stateOf(category: StoredEvent): string {
  const isLarge = (category.plan?.fixtures.length ?? 0) > MOST_FIXTURES_AT_ONCE;
  return isLarge ? category.stamp : `${category.stamp} ${lastChangeOf(category)}`;
}

export async function shownCategories(
  ctx: Context,
  viewer: Viewer | null,
  first: StoredEvent,
): Promise<ShownCategory[]> {
  const stored = (await readCategories(ctx, first)).filter(
    ({ pool }) => viewer?.pool !== 'youth' || pool === 'youth',
  );
  const isShared = !viewer || !(await hasBlockIn(ctx, viewer, stored));
  const key = [currentLanguage(), ...stored.map(({ id }) => id)].join();
  const state = [Math.floor(minuteOf(ctx.now)), ...stored.map(stateOf)].join();
  const cached = cache.get(key);
  if (isShared && cached?.state === state) return cached.categories;

  const categories: ShownCategory[] = [];
  for (const category of stored) {
    const reader = pageReader(isShared ? null : viewer, category.pool, category.country);
    const event = await withReadableText(ctx, null, category, reader);
    const draw = drawOf(event);
    categories.push({ event, view: draw && viewDraw(draw, event.nameOf) });
  }
  if (isShared) cache.set(key, { state, categories }, { size: sumBy(stored, rowCountOf) });
  return categories;
}
