import { splitIntoGroups } from './splitIntoGroups';

/** Groups by strength: the best seeds fill the first. Sizes are those of `splitIntoGroups`. */
export function splitIntoBoxes(ids: string[], boxSize: number): string[][] {
  const waiting = [...ids];
  return splitIntoGroups(ids, boxSize).map(({ length }) => waiting.splice(0, length));
}
