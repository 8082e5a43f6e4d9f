/** All the categories of an event, and the people in them. */
import type { Context } from '../../context';
import { readEvent } from '../recent';
import { loadEvent, type StoredEvent } from '../stored';

async function eachCategory(
  { categories }: StoredEvent,
  read: (id: string) => Promise<StoredEvent>,
): Promise<StoredEvent[]> {
  const all: StoredEvent[] = [];
  for (const { id } of categories) all.push(await read(id));
  return all;
}

/** For a read, in the order they were added. Readers share them, so none may change them. */
export function readCategories(ctx: Context, event: StoredEvent): Promise<StoredEvent[]> {
  return eachCategory(event, async (id) => (id === event.id ? event : readEvent(ctx, id)));
}

/** For a change, as they are now. Locking one category locks them all. */
export function loadCategories(ctx: Context, locked: StoredEvent): Promise<StoredEvent[]> {
  return eachCategory(locked, (id) => loadEvent(ctx, id));
}

/** Each entry's people, by its id. A person has one key in all categories. Keys stay on the server. */
export function peopleByEntry(categories: StoredEvent[]): Map<string, string[]> {
  const entries = categories.flatMap((category) => category.entries);
  const accountIds = new Map(
    entries
      .flatMap(({ players }) => players)
      .flatMap(({ personId, account }) => (account ? [[personId, account.id] as const] : [])),
  );
  return new Map(
    entries.map(({ id, players }) => [
      id,
      players.map(({ personId, account }) => account?.id ?? accountIds.get(personId) ?? personId),
    ]),
  );
}
