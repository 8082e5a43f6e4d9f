import { sumBy } from 'es-toolkit';
import { Random } from 'random';

/** Seeded, so that the same data always gives the same weights. */
const source = new Random('court mirror');

export const within = (least: number, most: number): number =>
  least + source.next() * (most - least);
export const happens = (chance: number): boolean => source.next() < chance;
export const anyOf = <Item>(items: readonly Item[]): Item =>
  items[Math.floor(within(0, items.length))];

/** Near enough to a normal spread, and several times quicker to draw. */
export const around = (spread: number): number => (source.next() - source.next()) * 2.45 * spread;

export function byWeight<Item>(choices: [weight: number, item: Item][]): Item {
  let left = within(
    0,
    sumBy(choices, ([weight]) => weight),
  );
  return choices.find(([weight]) => (left -= weight) <= 0)![1];
}

export const shuffled = <Item>(items: Item[]): Item[] => source.shuffle(items);
