import { t } from '../language';
import {
  areLevel,
  endsRaceTo,
  isFullSet,
  isSuperTieBreak,
  leaderOf,
  TIE_BREAK_POINTS,
  type SetFormat,
} from './formats';
import { judgeScore, superTieBreakRule, type ScoreClaim } from './judgeScore';
import {
  writeSet,
  type MatchEnding,
  type MatchScore,
  type ScoreReading,
  type SetScore,
} from './score';
import { splitEnding, toPlainText, toWords } from './spelling';

export const LONGEST_SCORE = 120;

const PAIR = /^(\d{1,2})-(\d{1,2})$/;
const BRACKETED = /^\((\d{1,2})(?:-(\d{1,2}))?\)$/;

const toSet = ([, a, b]: RegExpMatchArray): SetScore => ({ a: Number(a), b: Number(b) });

function wentToTieBreak(set: SetScore, format: SetFormat): boolean {
  return isFullSet(set, format) && Math.abs(set.a - set.b) === 1;
}

/** People write a tie-break from their own side, or with its winner first. */
function isTieBreakOf(set: SetScore, points: SetScore): boolean {
  const isOver = endsRaceTo(TIE_BREAK_POINTS, points) || isSuperTieBreak(points);
  return isOver && (leaderOf(points) === 'a' || leaderOf(set) === 'b');
}

/** The sets, or why they can't be read. The points of an ordinary tie-break are checked and dropped. */
function readSets(words: string[], format: SetFormat, ending: MatchEnding): SetScore[] | string {
  const sets: SetScore[] = [];
  for (const [index, word] of words.entries()) {
    const pair = word.match(PAIR);
    if (pair) {
      sets.push(toSet(pair));
      continue;
    }
    const bracketed = word.match(BRACKETED);
    if (!bracketed) return t('Write the score set by set, like 6-4 3-6 10-8.');

    const before = words[index - 1]?.match(PAIR);
    const tiedSet = before && wentToTieBreak(toSet(before), format) ? toSet(before) : null;
    if (bracketed[2] === undefined) {
      if (tiedSet) continue;
      return t('Tie-break points follow a set that went to one, like 7-6(5).');
    }

    const points = toSet(bracketed);
    // In "6-4 6-7 (10-8)" only a super tie-break finishes the match.
    const mustDecide = ending === 'completed' && index === words.length - 1;
    if (isSuperTieBreak(points) && (!tiedSet || (mustDecide && areLevel(sets, format)))) {
      sets.push(points);
    } else if (!tiedSet) {
      return superTieBreakRule();
    } else if (!isTieBreakOf(tiedSet, points)) {
      return t('A {set} set can’t end on a {points} tie-break.', {
        set: writeSet(tiedSet),
        points: writeSet(points),
      });
    }
  }
  return sets;
}

type Choices = Partial<Omit<ScoreClaim, 'sets'>>;

/**
 * Reads a score as people write it, from side a's view. An ending in the text goes before a chosen
 * one. Unless told, side b is who gave up.
 */
export function readMatchScore(
  text: string,
  { format = 'standard', gaveUp = 'b', ending: chosen = 'completed' }: Choices = {},
): ScoreReading<MatchScore> {
  const typed = text.trim();
  if (typed.length > LONGEST_SCORE)
    return { ok: false, reason: t('That is too long for a score.') };
  const { games, ending = chosen } = splitEnding(toPlainText(typed));
  const sets = readSets(toWords(games, format), format, ending);
  if (typeof sets === 'string') return { ok: false, reason: sets };
  return judgeScore({ sets, format, ending, gaveUp });
}

/** The same for a result that must have a winner. */
export function readScore(text: string, choices?: Choices): ScoreReading {
  const reading = readMatchScore(text, choices);
  if (!reading.ok) return reading;
  const { score } = reading;
  return score.winner
    ? { ok: true, score }
    : { ok: false, reason: t('This result needs a winner.') };
}
