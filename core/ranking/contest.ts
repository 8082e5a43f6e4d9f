import { currentLocale, t } from '../language';
import type { Discipline, Sport } from '../profile';

/** Each has a ranking of its own. */
export interface ContestKind {
  sport: Sport;
  discipline: Discipline;
}

/** "Padel doubles". */
export function contestName({ sport, discipline }: ContestKind): string {
  return discipline === 'singles'
    ? t('{sport, select, tennis {Tennis} padel {Padel} other {Beach tennis}} singles', { sport })
    : t('{sport, select, tennis {Tennis} padel {Padel} other {Beach tennis}} doubles', { sport });
}

/** "padel doubles", for the middle of a sentence. */
export function lowerContestName(contest: ContestKind): string {
  return contestName(contest).toLocaleLowerCase(currentLocale());
}

/** Someone this near the top of a list sees themselves without it skipping anyone. */
export const NEAR_THE_TOP = 5;
