/** Guests of one name in different categories are one person. In one category, they are two. */
import { foldForSearch } from '@core/text';
import type { StoredEvent, StoredPlayer } from '../stored';

export const playersOf = ({ entries }: StoredEvent): StoredPlayer[] =>
  entries.flatMap(({ players }) => players);

/** Finds the `personId` of a guest who joins some of an event's categories. Each is given once. */
export function guestFinder(
  all: StoredEvent[],
  joined: StoredEvent[],
): (name: string) => string | undefined {
  const taken = new Set(joined.flatMap(playersOf).map(({ personId }) => personId));
  const guests = all
    .flatMap(playersOf)
    .filter(({ account }) => !account)
    .map(({ personId, name }) => ({ personId, folded: foldForSearch(name) }));
  return (name) => {
    const wanted = foldForSearch(name);
    const known = guests.find(
      ({ personId, folded }) => folded && folded === wanted && !taken.has(personId),
    );
    if (known) taken.add(known.personId);
    return known?.personId;
  };
}
