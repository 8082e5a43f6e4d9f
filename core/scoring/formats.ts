import { t, translatedTable } from '../language';
import type { SetScore, Side } from './score';

export const SET_FORMATS = ['standard', 'short', 'pro'] as const;
export type SetFormat = (typeof SET_FORMATS)[number];
export const SET_FORMAT_NAMES = translatedTable((): Record<SetFormat, string> => ({
  standard: t('Sets to 6'),
  short: t('Sets to 4'),
  pro: t('Pro set to 8'),
}));

interface FormatRules {
  games: number;
  /** The most games that the loser can have when the winner stops at `games`. */
  loserAtMost: number;
  mostSets: number;
}

// Clubs play the tie-break of the two shorter formats at either 3-3 or 4-4, and 7-7 or 8-8.
export const FORMAT_RULES: Record<SetFormat, FormatRules> = {
  standard: { games: 6, loserAtMost: 4, mostSets: 5 },
  short: { games: 4, loserAtMost: 3, mostSets: 5 },
  pro: { games: 8, loserAtMost: 7, mostSets: 1 },
};

export const TIE_BREAK_POINTS = 7;
export const SUPER_TIE_BREAK_POINTS = 10;

export function leaderOf({ a, b }: SetScore): Side {
  return a > b ? 'a' : 'b';
}

/** Whether a race to this many points, won by two, ends on this score. */
export function endsRaceTo(points: number, { a, b }: SetScore): boolean {
  return Math.max(a, b) === Math.max(points, Math.min(a, b) + 2);
}

export function isSuperTieBreak(set: SetScore): boolean {
  return endsRaceTo(SUPER_TIE_BREAK_POINTS, set);
}

export function isFullSet({ a, b }: SetScore, format: SetFormat): boolean {
  const { games, loserAtMost } = FORMAT_RULES[format];
  const [won, lost] = [Math.max(a, b), Math.min(a, b)];
  if (won === games) return lost <= loserAtMost;
  return won === games + 1 && (lost === games - 1 || lost === games);
}

/** Null for a set that isn't over. */
export function winnerOfSet(set: SetScore, format: SetFormat = 'standard'): Side | null {
  return isFullSet(set, format) || isSuperTieBreak(set) ? leaderOf(set) : null;
}

export function setsWon(sets: SetScore[], format: SetFormat = 'standard'): SetScore {
  const wonBy = (side: Side): number =>
    sets.filter((set) => winnerOfSet(set, format) === side).length;
  return { a: wonBy('a'), b: wonBy('b') };
}

/** A super tie-break counts as one game. */
export function gamesWon(sets: SetScore[]): SetScore {
  const games = { a: 0, b: 0 };
  for (const set of sets) {
    if (isSuperTieBreak(set)) {
      games[leaderOf(set)] += 1;
    } else {
      games.a += set.a;
      games.b += set.b;
    }
  }
  return games;
}

/** Whether a super tie-break may follow these sets. */
export function areLevel(sets: SetScore[], format: SetFormat): boolean {
  const { a, b } = setsWon(sets, format);
  return a > 0 && a === b;
}
