import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { t } from '../language';
import type { RoundView } from './viewDraw';

/** Sixteen lines down to one winner: as much as fits a phone or a sheet of paper. */
export const ROUNDS_IN_SECTION = 4;

function sectionName(section: number, count: number): string {
  if (count !== 2) return t('Section {number}', { number: section + 1 });
  return section === 0 ? t('Top half') : t('Bottom half');
}

export interface BracketSection {
  name: string;
  rounds: RoundView[];
}

/** Cuts the first rounds of a knockout into trees that can each be read alone. */
export function bracketSections(knockoutRounds: RoundView[]): BracketSection[] {
  const rounds = knockoutRounds.slice(0, ROUNDS_IN_SECTION);
  const count = rounds.at(-1)?.fixtures.length ?? 0;
  return range(count).map((section) => ({
    name: sectionName(section, count),
    rounds: rounds.map(({ fixtures, ...round }) => ({
      ...round,
      fixtures: chunk(fixtures, fixtures.length / count)[section],
    })),
  }));
}
