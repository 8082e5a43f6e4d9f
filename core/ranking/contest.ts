import { SPORT_NAMES, type Discipline, type Sport } from '../profile';

/** Each has a ranking of its own. */
export interface ContestKind {
  sport: Sport;
  discipline: Discipline;
}

/** "Padel doubles". */
export function contestName({ sport, discipline }: ContestKind): string {
  return `${SPORT_NAMES[sport]} ${discipline}`;
}

/** Someone this near the top of a list sees themselves without it skipping anyone. */
export const NEAR_THE_TOP = 5;
