import { t, translatedTable } from '../language';
import type { MatchEnding, MatchScore } from '../scoring';
import { stands, type MatchStatus } from './status';

/** The endings of a match in which a ball was struck. */
export const PLAYED_ENDINGS: MatchEnding[] = ['completed', 'retired', 'unfinished'];

interface Result {
  status: MatchStatus;
  score: MatchScore;
}

/** Whether a match counts as played, wherever matches are listed or added up. */
export function counts({ status, score }: Result): boolean {
  return stands(status) && PLAYED_ENDINGS.includes(score.ending);
}

export type Outcome = 'won' | 'lost';

/** What a score says of side a. Nobody wins a match that wasn't played or wasn't finished. */
export function claimedOutcome({ ending, winner }: MatchScore): Outcome | null {
  if (!winner || !PLAYED_ENDINGS.includes(ending)) return null;
  return winner === 'a' ? 'won' : 'lost';
}

/** What a match adds to side a's record. */
export function outcomeOf(match: Result): Outcome | null {
  return counts(match) ? claimedOutcome(match.score) : null;
}

export const OUTCOME_NAMES = translatedTable((): Record<Outcome, string> => ({
  won: t('outcome::Won'),
  lost: t('outcome::Lost'),
}));
