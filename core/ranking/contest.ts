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
