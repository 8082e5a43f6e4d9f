/** A score while it is being entered. */
import { chunk, dropRightWhile, takeWhile } from 'es-toolkit/array';
import type { SetFormat } from './formats';
import { judgeScore, type ScoreClaim } from './judgeScore';
import { otherSide, type Score, type ScoreReading, type SetScore } from './score';

export interface ScoreDraft extends Omit<ScoreClaim, 'sets'> {
  /** Two to a set, side a first; empty until typed. */
  cells: string[];
  /** The cell that takes the next digit. */
  focus: number;
  /** The cell that took the last digit, until another key or cell is pressed. */
  typedAt: number | null;
}

export const EMPTY_SCORE_DRAFT: ScoreDraft = {
  cells: [],
  focus: 0,
  typedAt: null,
  format: 'standard',
  ending: 'completed',
  gaveUp: 'b',
};

export function draftOfScore(score: Score, format: SetFormat = 'standard'): ScoreDraft {
  const cells = score.sets.flatMap(({ a, b }) => [String(a), String(b)]);
  return {
    ...EMPTY_SCORE_DRAFT,
    cells,
    format,
    ending: score.ending,
    gaveUp: otherSide(score.winner),
  };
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

export function judgeDraft(draft: ScoreDraft): ScoreReading {
  const sets = filledSets(draft);
  if (sets.length < begunSets(draft).length) {
    return { ok: false, reason: `Set ${sets.length + 1} needs both numbers.` };
  }
  return judgeScore({ ...draft, sets });
}
