import { t, translatedTable } from '../language';
export const SIDES = ['a', 'b'] as const;
export type Side = (typeof SIDES)[number];

export const ENDINGS = ['completed', 'retired', 'walkover'] as const;
export type Ending = (typeof ENDINGS)[number];

/** Games won by each side, or points in a super tie-break. */
export type SetScore = Record<Side, number>;

export interface Score {
  sets: SetScore[];
  ending: Ending;
  winner: Side;
}

/** Time ran out, so nobody won. A draw needs a winner, so only a log can end this way. */
export interface UnfinishedScore {
  sets: SetScore[];
  ending: 'unfinished';
  winner: null;
}

export type MatchScore = Score | UnfinishedScore;
export type MatchEnding = MatchScore['ending'];

export type ScoreReading<Read = Score> = { ok: true; score: Read } | { ok: false; reason: string };

export function otherSide(side: Side): Side {
  return side === 'a' ? 'b' : 'a';
}

/** The same result with this side as side a. */
export function scoreSeenBy<Seen extends MatchScore>(side: Side, score: Seen): Seen {
  if (side === 'a') return score;
  return {
    ...score,
    sets: score.sets.map(({ a, b }) => ({ a: b, b: a })),
    winner: score.winner && otherSide(score.winner),
  };
}

export function writeSet({ a, b }: SetScore): string {
  return `${a}-${b}`;
}

const ENDING_MARKS = translatedTable((): Record<MatchEnding, string[]> => ({
  completed: [],
  retired: [t('score::ret.')],
  walkover: [t('score::W/O')],
  unfinished: [t('score::unfinished')],
}));

/** "6-4 3-6 10-8", "6-2 3-1 ret." or "W/O", from side a's view. It doesn't say who gave up. */
export function writeScore({ sets, ending }: MatchScore): string {
  return [...sets.map(writeSet), ...ENDING_MARKS[ending]].join(' ');
}
