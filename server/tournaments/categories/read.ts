/** All the categories of an event, and the people in them. */
import { oncePerObject } from '@core/oncePerObject';
import { foldForSearch } from '@core/text';
import { eq } from 'drizzle-orm';
import { without } from 'es-toolkit';
import type { Context } from '../../context';
import { eventIdOf } from '../lock';
import { readEvents } from '../recent';
import type { StoredEvent, StoredPlayer } from '../stored';
import { tournaments } from '../tables';
import { playersOf } from './guests';

const idsOf = ({ categories }: StoredEvent): string[] => categories.map(({ id }) => id);

/** For a read, in the order they were added. Readers share them, so none may change them. */
export async function readCategories(ctx: Context, event: StoredEvent): Promise<StoredEvent[]> {
  const ids = idsOf(event);
  const others = await readEvents(ctx, without(ids, event.id));
  return others.toSpliced(ids.indexOf(event.id), 0, event);
}

/** For a change, as they are now. Locking one category locks them all. */
export function loadCategories(ctx: Context, locked: StoredEvent): Promise<StoredEvent[]> {
  return readEvents(ctx, idsOf(locked));
}

/** Whoever asks, and none if it is gone. */
export async function categoryIdsOf({ db }: Context, id: string): Promise<string[]> {
  const rows = await db
    .select({ id: tournaments.id })
    .from(tournaments)
    .where(eq(tournaments.eventId, eventIdOf(id)));
  return rows.map((row) => row.id);
}

const foldedNameOf = oncePerObject(({ name, account }: StoredPlayer) =>
  foldForSearch(name || (account?.name ?? '')),
);

/** A guest is the account that has their place in another category, or else the only one there of their name. */
function accountsOfGuests(categories: StoredEvent[]): Map<string, string> {
  const seats = categories.flatMap((category) =>
    playersOf(category).map((player) => ({
      personId: player.personId,
      category,
      accountId: player.account?.id,
      name: foldedNameOf(player),
    })),
  );
  const holders = seats.filter(({ accountId }) => accountId);
  const clues = new Set(holders.flatMap(({ personId, name }) => [personId, name]));
  const guests = seats.filter(
    ({ accountId, personId, name }) => !accountId && (clues.has(personId) || clues.has(name)),
  );
  const accounts = new Map<string, string>();
  for (const { personId } of guests) {
    const own = seats.filter((seat) => seat.personId === personId);
    const namesakes = holders.filter(({ name }) => name && name === own[0].name);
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
