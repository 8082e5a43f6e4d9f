/** Seeding by hand. A seed is the number that the organiser gave, so there may be gaps. */
import { partition, sortBy } from 'es-toolkit/array';

interface Seeded {
  id: string;
  seed: number | null;
}

/** Seed 5 comes fifth. The unseeded fill the gaps, in the order given. */
export function inSeedOrder<Entry extends Seeded>(entries: Entry[]): Entry[] {
  const [seeded, order] = partition(entries, ({ seed }) => seed !== null);
  for (const entry of sortBy(seeded, ['seed'])) order.splice(Number(entry.seed) - 1, 0, entry);
  return order;
}

/**
 * Whose each seed is, from 1, once this entry has that one. Whoever held it gets the
 * entry's old seed or else the next, and so on down to the first gap.
 */
export function giveSeed(entries: Seeded[], id: string, seed: number | null): (string | null)[] {
  const holders: (string | null)[] = [];
  for (const entry of entries) if (entry.seed) holders[entry.seed - 1] = entry.id;
  const old = holders.indexOf(id);
  if (old >= 0) holders[old] = seed ? holders[seed - 1] : null;
  if (seed) {
    let moved: string | null = id;
    if (old >= 0) holders[seed - 1] = null;
    for (let at = seed - 1; moved; at++) [holders[at], moved] = [moved, holders[at]];
  }
  return Array.from(holders, (holder) => holder ?? null);
}
