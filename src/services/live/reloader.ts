import type { Topics } from '@core/api/topics';
import type { QueryFilters } from '@tanstack/react-query';
import { memoize, throttle } from 'es-toolkit/function';
import { queryClient } from '../api/cache';
import { outdatedBy } from '../api/refresh';

const AT_MOST_EVERY_MS = 400;

// A request is left to finish, since on a slow line steady news would otherwise cancel every one.
const invalidate = (filters: QueryFilters): Promise<void> =>
  queryClient.invalidateQueries(filters, { cancelRefetch: false });

/** Reloads after news from the server. An answer already on its way may be older, so it is asked for again. */
export function reload(filters: QueryFilters): void {
  const underWay = queryClient.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' });
  void invalidate(filters);
  for (const query of underWay) {
    const again = (): Promise<void> => invalidate({ predicate: (other) => other === query });
    void query.promise?.then(again, again);
  }
}

/** The same, for news that may come in bursts. */
export function reloader(filters: QueryFilters): () => void {
  return throttle(() => reload(filters), AT_MOST_EVERY_MS);
}

const reloaderOf = memoize((topics: Topics) => reloader(outdatedBy(topics)), {
  getCacheKey: String,
});

export function reloadTopics(topics: Topics): void {
  reloaderOf(topics)();
}
