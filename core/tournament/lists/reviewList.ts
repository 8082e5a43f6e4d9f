import { t, translatedTable } from '../../language';
import { PLAYERS_PER_SIDE, type Discipline } from '../../profile';
import { foldForSearch } from '../../text';
import type { EntrantList, ListedEntrant } from './readEntrants';
import { playersIn } from './readEntry';

export interface ReviewedEntrant extends ListedEntrant {
  warnings: string[];
  /** An `unfit` one can't be added; a `known` one is in the event already, unless it is a namesake. */
  status: 'new' | 'known' | 'unfit';
}

interface Event {
  discipline: Discipline;
  entries: { name: string; seed: number | null }[];
}

const UNFIT: Record<Discipline, string> = translatedTable(() => ({
  singles: t('This is a pair, and the event is singles.'),
  doubles: t('Write a pair as A / B.'),
}));

/** Checks a list against the event that it is for. */
export function reviewList({ entrants, problems }: EntrantList, event: Event): ReviewedEntrant[] {
  const knownNames = new Set(event.entries.map(({ name }) => foldForSearch(name)));
  return entrants.map(({ name, seed }, at): ReviewedEntrant => {
    const warnings = problems.filter(({ entrant }) => entrant === at).map(({ message }) => message);
    if (playersIn(name).length !== PLAYERS_PER_SIDE[event.discipline]) {
      return { name, warnings: [UNFIT[event.discipline]], status: 'unfit' };
    }
    if (knownNames.has(foldForSearch(name))) {
      return { name, warnings: [t('This name is in the event already.')], status: 'known' };
    }
    return seed && event.entries.some((entry) => entry.seed === seed)
      ? {
          name,
          warnings: [...warnings, t('Seed {seed} is taken, so it has none.', { seed })],
          status: 'new',
        }
      : { name, seed, warnings, status: 'new' };
  });
}
