/** All the categories of an event, and the people in them. */
import { foldForSearch } from '@core/text';
import { eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Context } from '../../context';
import { eventIdOf } from '../lock';
import { readEvent } from '../recent';
import type { StoredEvent } from '../stored';
import { tournaments } from '../tables';
import { playersOf } from './guests';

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
  return eachCategory(locked, (id) => readEvent(ctx, id));
}

/** Whoever asks, and none if it is gone. */
export async function categoryIdsOf({ db }: Context, id: string): Promise<string[]> {
  const rows = await db
    .select({ id: tournaments.id })
    .from(tournaments)
    .where(eq(tournaments.eventId, eventIdOf(id)));
  return rows.map((row) => row.id);
}

/** A guest is the account that has their place in another category, or else the only one there of their name. */
function accountsOfGuests(categories: StoredEvent[]): Map<string, string> {
  const seats = categories.flatMap((category) =>
    playersOf(category).map(({ personId, name, account }) => ({
      personId,
      category,
      accountId: account?.id,
      name: foldForSearch(name || (account?.name ?? '')),
    })),
  );
  const holders = seats.filter(({ accountId, name }) => accountId && name);
  const accounts = new Map<string, string>();
  for (const [personId, own] of Object.entries(groupBy(seats, (seat) => seat.personId))) {
    const namesakes = holders.filter(({ name }) => name === own[0].name);
    const isOnePerson = namesakes.every(
      ({ accountId, category }) =>
        accountId === namesakes[0].accountId && own.every((seat) => seat.category !== category),
    );
    const holder = [...own, ...(isOnePerson ? namesakes : [])].find((seat) => seat.accountId);
    if (holder?.accountId) accounts.set(personId, holder.accountId);
  }
  return accounts;
}

/** Each entry's people, by its id. A person has one key in all categories. Keys stay on the server. */
export function peopleByEntry(categories: StoredEvent[]): Map<string, string[]> {
  const accountIds = accountsOfGuests(categories);
  return new Map(
    categories
      .flatMap(({ entries }) => entries)
      .map(({ id, players }) => [
        id,
        players.map(({ personId, account }) => account?.id ?? accountIds.get(personId) ?? personId),
      ]),
  );
}

/** For each entry of one category, by its id: the other categories that each of its people is in. */
export function otherCategoriesByEntry(
  categories: StoredEvent[],
  own: StoredEvent,
): Map<string, string[][]> {
  const people = peopleByEntry(categories);
  const others = categories
    .filter(({ id }) => id !== own.id)
    .map(({ id, entries }) => ({
      id,
      keys: new Set(entries.flatMap((entry) => people.get(entry.id)!)),
    }));
  const categoriesWith = (key: string): string[] =>
    others.filter(({ keys }) => keys.has(key)).map(({ id }) => id);
  return new Map(own.entries.map(({ id }) => [id, people.get(id)!.map(categoriesWith)]));
}
