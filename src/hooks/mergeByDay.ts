import type { Day } from '@core/time';
import { orderBy } from 'es-toolkit/array';
import type { ListSource } from './useServerData';

/** Paged lists that run latest first, as one. It ends where a page that isn't loaded could come next. */
export function mergeByDay<Item>(
  lists: ListSource<Item>[],
  dayOf: (item: Item) => Day,
): ListSource<Item> {
  const lastDayOf = ({ items }: ListSource<Item>): Day => dayOf(items!.at(-1)!);
  const unfinished = lists.filter(({ loadMore }) => loadMore);
  const shortest = orderBy(unfinished, [lastDayOf], ['desc']).at(0);
  const loaded = lists
    .flatMap(({ items = [] }) => items.map((item) => ({ item, day: dayOf(item) })))
    .filter(({ day }) => !shortest || day >= lastDayOf(shortest));
  const isLoading = lists.some(({ items, error }) => !items && !error);
  const hasItems = !isLoading && lists.some(({ items }) => items);
  return {
    items: hasItems ? orderBy(loaded, ['day'], ['desc']).map(({ item }) => item) : undefined,
    error: lists.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(lists.map(({ refetch }) => refetch())),
    loadMore: shortest?.loadMore,
  };
}
