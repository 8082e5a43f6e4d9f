/** A score while it is being entered. */
import { chunk, dropRightWhile, takeWhile } from 'es-toolkit/array';
import { t } from '../language';
import type { SetFormat } from './formats';
import { judgeScore, type ScoreClaim } from './judgeScore';
import { readMatchScore } from './readScore';
import {
  otherSide,
  type MatchEnding,
  type MatchScore,
  type ScoreReading,
  type SetScore,
} from './score';
import { splitEnding } from './spelling';

export interface ScoreDraft extends Omit<ScoreClaim, 'sets'> {
  /** Two to a set, side a first; empty until typed. */
  cells: string[];
  /** The cell that takes the next digit. */
  focus: number;
  /** The cell that took the last digit, until another key or cell is pressed. */
  typedAt: number | null;
  /** A score written as text. While there is one it is the score, and the cells only show it. */
  written: string;
}

export const EMPTY_SCORE_DRAFT: ScoreDraft = {
  cells: [],
  focus: 0,
  typedAt: null,
  written: '',
  format: 'standard',
  ending: 'completed',
  gaveUp: 'b',
};

const cellsOf = (sets: SetScore[]): string[] => sets.flatMap(({ a, b }) => [String(a), String(b)]);

export function draftOfClaim({ sets, ...choices }: ScoreClaim): ScoreDraft {
  return { ...EMPTY_SCORE_DRAFT, ...choices, cells: cellsOf(sets) };
}

export function draftOfScore(
  { sets, ending, winner }: MatchScore,
  format: SetFormat = 'standard',
): ScoreDraft {
  return draftOfClaim({ sets, format, ending, gaveUp: otherSide(winner ?? 'a') });
}

/** Text that can't be read empties the cells, so that they never show another score than it. */
export function withWritten(draft: ScoreDraft, written: string): ScoreDraft {
  const reading = readMatchScore(written, draft);
  const { sets, ending } = reading.ok ? reading.score : { sets: [], ending: draft.ending };
  return { ...draft, written, ending, cells: cellsOf(sets), focus: 0, typedAt: null };
}

/** The ending that is chosen last holds, so one that was written is taken out of the text. */
export function withEnding(draft: ScoreDraft, ending: MatchEnding): ScoreDraft {
  if (!draft.written) return { ...draft, ending };
  return withWritten({ ...draft, ending }, splitEnding(draft.written).games.trimEnd());
}

const begunSets = ({ cells, ending }: ScoreDraft): string[][] =>
  ending === 'walkover' ? [] : dropRightWhile(chunk(cells, 2), ([a, b]) => !a && !b);

/** The sets that have both of their numbers, up to the first that doesn't. */
export function filledSets(draft: ScoreDraft): SetScore[] {
  return takeWhile(begunSets(draft), ([a, b]) => Boolean(a && b)).map(([a, b]) => ({
    a: Number(a),
    b: Number(b),
  }));
}

export function judgeDraft(draft: ScoreDraft): ScoreReading<MatchScore> {
  if (draft.written) return readMatchScore(draft.written, draft);
  const sets = filledSets(draft);
  if (sets.length < begunSets(draft).length) {
    return {
      ok: false,
      reason: t('Set {number} needs both numbers.', { number: sets.length + 1 }),
    };
  }
  return judgeScore({ ...draft, sets });
}

/** Whether a score that isn't a whole match would do as one that time ran out on. */
export function mayBeUnfinished(draft: ScoreDraft): boolean {
  return !judgeDraft(draft).ok && judgeDraft(withEnding(draft, 'unfinished')).ok;
}
