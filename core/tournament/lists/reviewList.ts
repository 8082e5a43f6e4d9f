import { t } from '../../language';
import { PLAYERS_PER_SIDE, type Discipline } from '../../profile';
import { foldForSearch } from '../../text';
import type { EntrantList, ListedEntrant } from './readEntrants';
import { playersIn } from './readEntry';

export interface ReviewedEntrant extends ListedEntrant {
  doubts: string[];
  /** An `unfit` one can't be added; a `known` one is in the event already, unless it is a namesake. */
  verdict: 'new' | 'known' | 'unfit';
}

interface Event {
  discipline: Discipline;
  entries: { name: string; seed: number | null }[];
}

const UNFIT: Record<Discipline, string> = {
  singles: 'This is a pair, and the event is singles.',
  doubles: 'Write a pair as A / B.',
};

/** Holds a list against the event that it is for. */
export function reviewList({ entrants, problems }: EntrantList, event: Event): ReviewedEntrant[] {
  const knownNames = new Set(event.entries.map(({ name }) => foldForSearch(name)));
  return entrants.map(({ name, seed }, at): ReviewedEntrant => {
    const doubts = problems.filter(({ entrant }) => entrant === at).map(({ message }) => message);
    if (playersIn(name).length !== PLAYERS_PER_SIDE[event.discipline]) {
      return { name, doubts: [UNFIT[event.discipline]], verdict: 'unfit' };
    }
    if (knownNames.has(foldForSearch(name))) {
      return { name, doubts: [t('This name is in the event already.')], verdict: 'known' };
    }
    return event.entries.some((entry) => entry.seed === seed)
      ? { name, doubts: [...doubts, `Seed ${seed} is taken, so it has none.`], verdict: 'new' }
      : { name, seed, doubts, verdict: 'new' };
  });
}
