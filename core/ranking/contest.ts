import { currentLocale, t } from '../language';
import { SPORT_NAMES, type Discipline, type Sport } from '../profile';

/** Each has a ranking of its own. */
export interface ContestKind {
  sport: Sport;
  discipline: Discipline;
}

/** "Padel doubles". */
export function contestName({ sport, discipline }: ContestKind): string {
  const values = { sport: SPORT_NAMES[sport] };
  return discipline === 'singles' ? t('{sport} singles', values) : t('{sport} doubles', values);
}

/** "padel doubles", for the middle of a sentence. */
export function lowerContestName(contest: ContestKind): string {
  return contestName(contest).toLocaleLowerCase(currentLocale());
}

/** Someone this near the top of a list sees themselves without it skipping anyone. */
export const NEAR_THE_TOP = 5;
