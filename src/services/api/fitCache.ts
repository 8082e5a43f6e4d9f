import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { orderBy } from 'es-toolkit/array';

/** Android can't read back a stored value of more than 2 MB, and a character takes up to three bytes. */
export const MOST_CACHED_CHARACTERS = 650_000;
/** Every page that is kept is asked for again when its list reopens. */
const MOST_CACHED_PAGES = 3;

type SavedQuery = PersistedClient['clientState']['queries'][number];

function withFirstPages(query: SavedQuery): SavedQuery {
  const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return query;
  const data = {
    pages: pages.slice(0, MOST_CACHED_PAGES),
    pageParams: pageParams.slice(0, MOST_CACHED_PAGES),
  };
  return { ...query, state: { ...query.state, data } };
}

/** As much of the cache as the device will hold, the most recently loaded first. */
export function fitCache(cache: PersistedClient): PersistedClient {
  let room = MOST_CACHED_CHARACTERS;
  const queries = orderBy(cache.clientState.queries, [({ state }) => state.dataUpdatedAt], ['desc'])
    .map(withFirstPages)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return { ...cache, clientState: { ...cache.clientState, queries } };
}
