import type { QueryFilters } from '@tanstack/react-query';
import { throttle } from 'es-toolkit/function';
import { queryClient } from '../api/cache';

const AT_MOST_EVERY_MS = 400;

/** Reloads after news from the server, which an answer already on its way may be older than. */
export async function reload(filters: QueryFilters): Promise<void> {
  const queries = queryClient.getQueryCache().findAll(filters);
  await Promise.all(
    queries.map(async ({ queryKey, state }) => {
      const invalidate = (): Promise<void> =>
        queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
      // Left to finish, since on a slow line steady news would otherwise cancel every answer.
      if (state.fetchStatus === 'fetching') await invalidate();
      await invalidate();
    }),
  );
}

/** The same, for news that may come in bursts. */
export function reloader(filters: QueryFilters): () => void {
  return throttle(() => void reload(filters), AT_MOST_EVERY_MS);
}
