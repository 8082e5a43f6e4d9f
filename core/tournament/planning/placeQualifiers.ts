import { countBy, sortBy, uniqBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { Source } from '../draw';
import { placeInBracket, seedsByLine } from './placeInBracket';

type Qualifier = Extract<Source, { kind: 'place' }>;

/** A first-round line, which the seeding keeps for someone of one place. */
interface Slot {
  seed: number;
  line: number;
  quarter: number;
  place: number;
}

const halfOf = ({ quarter }: Slot): number => Math.floor(quarter / 2);

/** Group-mates each have a quarter of their own, and the first two a half. */
function keepsApart(slot: Slot, mates: Slot[]): boolean {
  return slot.place === 1
    ? halfOf(slot) !== halfOf(mates[0])
    : mates.every(({ quarter }) => quarter !== slot.quarter);
}

/** False if some quarter or half could only be filled with two of one group. */
function canKeepApart(free: Slot[]): boolean {
  const groupCount = free.filter(({ place }) => place === 0).length;
  const firstTwos = free.filter(({ place }) => place < 2);
  return [countBy(free, ({ quarter }) => quarter), countBy(firstTwos, halfOf)]
    .flatMap((counts) => Object.values(counts))
    .every((count) => count <= groupCount);
}

/** Each in turn takes the best slot that leaves one for all who follow. */
function chooseSlots(queue: Qualifier[], taken: Slot[], free: Slot[]): Slot[] | null {
  if (free.length === 0) return taken;
  const { group, place } = queue[taken.length];
  if (place === 0 && !canKeepApart(free)) return null;
  const mates = taken.slice(taken.length - place);
  const fitting = free.filter((slot) => slot.place === place && keepsApart(slot, mates));
  const nearestFirst = sortBy(fitting, [({ seed }) => Math.abs(seed - group)]);
  for (const choice of uniqBy(nearestFirst, ({ quarter }) => quarter)) {
    const left = free.filter((slot) => slot !== choice);
    const all = chooseSlots(queue, [...taken, choice], left);
    if (all) return all;
  }
  return null;
}

/** First-round lines for the groups' qualifiers: seeded by place, with group-mates far apart. */
export function placeQualifiers(groups: string[][], advancing: number): (Qualifier | null)[] {
  const byGroup = groups.map((ids, group) =>
    range(Math.min(advancing, ids.length)).map((place): Qualifier => ({
      kind: 'place',
      group,
      place,
    })),
  );
  const seeded = sortBy(byGroup.flat(), ['place']);
  if (seeded.length < 2) return [];
  const seeds = seedsByLine(seeded.length);
  const slots = seeded.map(({ place }, seed): Slot => {
    const line = seeds.indexOf(seed);
    return { seed, line, place, quarter: Math.floor((4 * line) / seeds.length) };
  });
  // Groups that send fewer choose first, because the quarters that they leave decide the rest.
  const queue = sortBy(byGroup, ['length']).flat();
  const lines = placeInBracket(seeded);
  chooseSlots(queue, [], slots)?.forEach(({ line }, at) => (lines[line] = queue[at]));
  return lines;
}
