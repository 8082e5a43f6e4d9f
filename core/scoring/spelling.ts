/** The many ways in which people write a score, brought to one. */
import { isFullSet, isSuperTieBreak, SUPER_TIE_BREAK_POINTS, type SetFormat } from './formats';
import type { MatchEnding } from './score';

const ENDING_WORDS: [MatchEnding, RegExp][] = [
  [
    'retired',
    /[([]*(?:retired|retirad[ao]|desist(?:[eê]ncia)?|aband(?:ono)?|ret['’]?d|ret|rtd)\.?[)\]]*\s*$/i,
  ],
  ['walkover', /[([]*(?:walk[ -]?over|w ?[./]? ?o)\.?[)\]]*\s*$/i],
  ['unfinished', /[([]*(?:unfinished|time ran out|inacabad[ao]|sin terminar)\.?[)\]]*\s*$/i],
];

const RAISED_POINTS = /[⁰¹²³⁴-⁹]+/g;
const BETWEEN_NUMBERS = /(\d)\s*(?:[-‐‑‒–—−/:x×aà]|to)\s*(?=\d)/g;
const BETWEEN_SETS = /[\s,;.&|]+|\b(?:and|e|y|et|und)\b/;
const SPACED_NUMBERS = /(?<![\d-])(\d{1,2}) +(\d{1,2})(?![\d-])/g;
// Two digits in brackets are the loser's points in a tie-break.
const PACKED_NUMBERS = /(?<![\d(-])\d{2}(?![\d-])|(?<![\d-])\d{3,}(?![\d-])/g;
const TIE_BREAK_NAME =
  /(?:(?:super|match)[ -]?)?(?:tie[ -]?break(?:er)?|[sm]?tb)[:.]?\s*(\d+-\d+)?/g;
// Score sheets give a super tie-break as a 1-0 set, with its points or the loser's behind.
const AS_ONE_GAME = /(?<![\d-])(1-0|0-1)\s*\((\d{1,2})(?:-(\d{1,2}))?\)/;

/** The ending that a text closes on, if any, and the text before it. */
export function splitEnding(text: string): { games: string; ending?: MatchEnding } {
  const [ending, mark = ''] = ENDING_WORDS.find(([, word]) => word.test(text)) ?? [];
  return { games: text.replace(mark, ''), ending };
}

function asSuperTieBreak(_: string, set: string, first: string, second?: string): string {
  const other = second ?? Math.max(SUPER_TIE_BREAK_POINTS, Number(first) + 2);
  const loserFirst = [first, other].map(Number).sort((a, b) => a - b);
  return `(${(set === '1-0' ? loserFirst.reverse() : loserFirst).join('-')})`;
}

function isPackedSet(digits: string, format: SetFormat): boolean {
  return digits.length === 2 && isFullSet({ a: Number(digits[0]), b: Number(digits[1]) }, format);
}

/** "6 4" and "12 10" are one set each, but "64 63" is two. */
function joinSpaced(text: string, format: SetFormat): string {
  const startsPacked = /^\d\d/.test(text);
  return text.replace(SPACED_NUMBERS, (both, first: string, second: string) => {
    const packed = [first, second].filter((digits) => isPackedSet(digits, format)).length;
    return packed === 2 || (packed === 1 && startsPacked) ? both : `${first}-${second}`;
  });
}

/** "64" is 6-4, "6463" is 6-4 6-3, "108" is 10-8 and "810" is 8-10. */
function unpack(digits: string, format: SetFormat): string {
  const twos = digits.match(/..?/g)!;
  if (twos.every((two) => isPackedSet(two, format))) {
    return twos.map(([a, b]) => `${a}-${b}`).join(' ');
  }
  const halves = [Math.ceil, Math.floor].map((round) => {
    const cut = round(digits.length / 2);
    return [digits.slice(0, cut), digits.slice(cut)];
  });
  const isFinish = ([a, b]: string[]): boolean => isSuperTieBreak({ a: Number(a), b: Number(b) });
  return (halves.find(isFinish) ?? halves[0]).join('-');
}

/** Full-width and raised characters as plain ones. */
export function toPlainText(text: string): string {
  return text.replace(RAISED_POINTS, '($&)').normalize('NFKC').toLowerCase();
}

/** Every spelling as words of three shapes: "7-6", "(5)" and "(10-8)". */
export function toWords(plainText: string, format: SetFormat): string[] {
  const hyphenated = plainText.replace(BETWEEN_NUMBERS, '$1-').replace(/(\d+-\d+)-/g, '$1 ');
  return joinSpaced(hyphenated, format)
    .replace(/[([][([\s]*/g, '(')
    .replace(PACKED_NUMBERS, (digits) => unpack(digits, format))
    .replace(TIE_BREAK_NAME, (_, points?: string) => (points ? `(${points})` : ' '))
    .replace(/\([(\s]*/g, ' (')
    .replace(/[\s)\]]*[)\]]/g, ') ')
    .replace(AS_ONE_GAME, asSuperTieBreak)
    .split(BETWEEN_SETS)
    .filter(Boolean);
}
