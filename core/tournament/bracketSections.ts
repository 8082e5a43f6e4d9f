import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { RoundView } from './viewDraw';

/** Sixteen lines down to one winner: as much as fits a phone or a sheet of paper. */
export const ROUNDS_IN_SECTION = 4;

const HALVES = ['Top half', 'Bottom half'];

export interface BracketSection {
  name: string;
  rounds: RoundView[];
}

/** Cuts the first rounds of a knockout into trees that can each be read alone. */
export function bracketSections(knockoutRounds: RoundView[]): BracketSection[] {
  const rounds = knockoutRounds.slice(0, ROUNDS_IN_SECTION);
  const count = rounds.at(-1)?.fixtures.length ?? 0;
  return range(count).map((section) => ({
    name: count === HALVES.length ? HALVES[section] : `Section ${section + 1}`,
    rounds: rounds.map(({ fixtures, ...round }) => ({
      ...round,
      fixtures: chunk(fixtures, fixtures.length / count)[section],
    })),
  }));
}
