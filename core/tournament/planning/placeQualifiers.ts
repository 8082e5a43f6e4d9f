import { range } from 'es-toolkit/math';
import type { Source } from '../draw';
import { placeInBracket, seedsByLine } from './placeInBracket';

type Qualifier = Extract<Source, { kind: 'place' }>;
type Lines = (Qualifier | null)[];

/** Each runner-up takes the best free seed in the half that their group's winner isn't in. */
function inOppositeHalves(seeded: Qualifier[]): Qualifier[] {
  const seeds = seedsByLine(seeded.length);
  const topHalf = new Set(seeds.slice(0, seeds.length / 2));
  const groupCount = seeded.length / 2;
  const waiting = seeded.slice(groupCount);
  return seeded.map((qualifier, seed) => {
    if (seed < groupCount) return qualifier;
    const next = waiting.findIndex(({ group }) => topHalf.has(group) !== topHalf.has(seed));
    return waiting.splice(next, 1)[0];
  });
}

/** Where group-mates would meet at once, the lower trades lines with someone of the same place. */
function withoutRematches(placed: Lines): Lines {
  const lines = [...placed];
  for (const [line, mine] of lines.entries()) {
    const opponent = lines[line ^ 1];
    if (!mine || mine.group !== opponent?.group || mine.place < opponent.place) continue;
    const swap = lines.findIndex((other, at) => {
      const theirs = lines[at ^ 1];
      return other?.place === mine.place && theirs !== null && theirs.group !== mine.group;
    });
    if (swap >= 0) [lines[line], lines[swap]] = [lines[swap], mine];
  }
  return lines;
}

/** First-round lines for the groups' qualifiers, seeded by place and then by group. */
export function placeQualifiers(groups: string[][], advancing: number): Lines {
  const seeded = range(advancing).flatMap((place) =>
    groups.flatMap((ids, group): Qualifier[] =>
      place < ids.length ? [{ kind: 'place', group, place }] : [],
    ),
  );
  if (seeded.length < 2) return [];
  return advancing === 2
    ? placeInBracket(inOppositeHalves(seeded))
    : withoutRematches(placeInBracket(seeded));
}
