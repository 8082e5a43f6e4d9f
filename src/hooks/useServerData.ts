/** Reads from the server through the cache. Only the screen in view keeps its data fresh. */
import { requestFor, type Endpoint, type InputOf, type ReplyOf } from '@core/api/endpoint';
import type { Page } from '@core/api/fields';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { call } from '@/services/api/client';
import { serverQuery } from '@/services/api/serverQuery';
import { useNeedsFreshData } from './useIsInView';

interface ReadOptions {
  enabled?: boolean;
  refetchInterval?: number;
  staleTime?: number;
  /** Shows the last answer while a search loads in which only the typed `name` has changed. */
  keepPrevious?: boolean;
}

const withoutName = (url: unknown): string =>
  String(url)
    .split(/[?&]/)
    .filter((part) => !part.startsWith('name='))
    .join();

/** Under another sport or filter, the last answer would pass for the new one's. */
function previousAnswerTo<E extends Endpoint>(contract: E, input: InputOf<E>) {
  const search = withoutName(requestFor(contract, input).url);
  return <Data>(data: Data, previous?: { queryKey: readonly unknown[] }): Data | undefined =>
    withoutName(previous?.queryKey[0]) === search ? data : undefined;
}

export function useServerData<E extends Endpoint>(
  contract: E,
  input: InputOf<E>,
  { keepPrevious, ...options }: ReadOptions = {},
): UseQueryResult<ReplyOf<E>> {
  return useQuery({
    ...serverQuery(contract, input),
    ...options,
    subscribed: useNeedsFreshData(),
    placeholderData: keepPrevious ? previousAnswerTo(contract, input) : undefined,
  });
}

/** What a list frame draws. */
export interface ListSource<Item> {
  items: Item[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
  /** Present while more pages remain. */
  loadMore?: () => void;
}

export type ItemOf<E extends Endpoint> =
  ReplyOf<E> extends { items: (infer Item)[] } ? Item : never;

/** A route that answers `{ items }`, page after page if it also gives `next`. */
export function useServerList<E extends Endpoint>(
  contract: E,
  input: InputOf<E>,
  { keepPrevious, ...options }: ReadOptions = {},
): ListSource<ItemOf<E>> & { firstPage: ReplyOf<E> | undefined } {
  const { query } = input as { query?: object };
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...options,
    queryKey: [requestFor(contract, input).url, 'pages'],
    meta: { topics: contract.topics },
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await call(
        contract,
        { ...input, query: { ...query, ...(cursor && { cursor }) } },
        { signal },
      )) as Page<ItemOf<E>>,
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    subscribed: useNeedsFreshData(),
    placeholderData: keepPrevious ? previousAnswerTo(contract, input) : undefined,
  });
  return {
    items: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    firstPage: data?.pages[0] as ReplyOf<E> | undefined,
    error,
    refetch,
    loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}
