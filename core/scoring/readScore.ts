import {
  areLevel,
  endsRaceTo,
  isFullSet,
  isSuperTieBreak,
  leaderOf,
  SUPER_TIE_BREAK_POINTS,
  TIE_BREAK_POINTS,
  type SetFormat,
} from './formats';
import { judgeScore, SUPER_TIE_BREAK_RULE, type ScoreClaim } from './judgeScore';
import { writeSet, type Ending, type ScoreReading, type SetScore } from './score';

export const LONGEST_SCORE = 120;

const ENDING_WORDS: [Ending, RegExp][] = [
  ['retired', /[([]?(?:retired|ret['’]?d|ret|rtd)\.?[)\]]?$/],
  ['walkover', /[([]?(?:walk[ -]?over|w ?[./]? ?o)\.?[)\]]?$/],
];

const BETWEEN_NUMBERS = /(\d)\s*[-‐‑‒–—−/:x×]\s*(?=\d)/g;
const BETWEEN_SETS = /[\s,;.]+/;
const RAISED_POINTS = /[⁰¹²³⁴-⁹]+/g;
// Score sheets give a super tie-break as a 1-0 set, with its points or the loser's behind.
const AS_ONE_GAME = /(?<![\d-])(1-0|0-1)\s*\((\d{1,2})(?:-(\d{1,2}))?\)/;
const PAIR = /^(\d{1,2})-(\d{1,2})$/;
const BRACKETED = /^\((\d{1,2})(?:-(\d{1,2}))?\)$/;

function asSuperTieBreak(_: string, set: string, first: string, second?: string): string {
  const other = second ?? Math.max(SUPER_TIE_BREAK_POINTS, Number(first) + 2);
  const loserFirst = [first, other].map(Number).sort((a, b) => a - b);
  return `(${(set === '1-0' ? loserFirst.reverse() : loserFirst).join('-')})`;
}

/** Every spelling as words of three shapes: "7-6", "(5)" and "(10-8)". */
function toWords(text: string): string[] {
  return text
    .replace(BETWEEN_NUMBERS, '$1-')
    .replace(/(\d+-\d+)-/g, '$1 ')
    .replace(/[([]\s*/g, ' (')
    .replace(/\s*[)\]]/g, ') ')
    .replace(AS_ONE_GAME, asSuperTieBreak)
    .split(BETWEEN_SETS)
    .filter(Boolean);
}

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
function readSets(words: string[], format: SetFormat, ending: Ending): SetScore[] | string {
  const sets: SetScore[] = [];
  for (const [index, word] of words.entries()) {
    const pair = word.match(PAIR);
    if (pair) {
      sets.push(toSet(pair));
      continue;
    }
    const bracketed = word.match(BRACKETED);
    if (!bracketed) return 'Write the score set by set, like 6-4 3-6 10-8.';

    const before = words[index - 1]?.match(PAIR);
    const tiedSet = before && wentToTieBreak(toSet(before), format) ? toSet(before) : null;
    if (bracketed[2] === undefined) {
      if (tiedSet) continue;
      return 'Tie-break points follow a set that went to one, like 7-6(5).';
    }

    const points = toSet(bracketed);
    // In "6-4 6-7 (10-8)" only a super tie-break finishes the match.
    const mustDecide = ending === 'completed' && index === words.length - 1;
    if (isSuperTieBreak(points) && (!tiedSet || (mustDecide && areLevel(sets, format)))) {
      sets.push(points);
    } else if (!tiedSet) {
      return SUPER_TIE_BREAK_RULE;
    } else if (!isTieBreakOf(tiedSet, points)) {
      return `A ${writeSet(tiedSet)} set can’t end on a ${writeSet(points)} tie-break.`;
    }
  }
  return sets;
}

/** Reads a score as people write it, from side a's view. Unless told, side b is who gave up. */
export function readScore(
  text: string,
  { format = 'standard', gaveUp = 'b' }: Partial<Pick<ScoreClaim, 'format' | 'gaveUp'>> = {},
): ScoreReading {
  const typed = text.trim();
  if (typed.length > LONGEST_SCORE) return { ok: false, reason: 'That is too long for a score.' };
  const plain = typed.replace(RAISED_POINTS, '($&)').normalize('NFKC').toLowerCase();
  const [ending, mark] = ENDING_WORDS.find(([, word]) => word.test(plain)) ?? ['completed', ''];
  const sets = readSets(toWords(plain.replace(mark, '')), format, ending);
  if (typeof sets === 'string') return { ok: false, reason: sets };
  return judgeScore({ sets, format, ending, gaveUp });
}
