/** What the keys do to a draft: a digit fills a cell and moves on, and a super tie-break takes two. */
import { range } from 'es-toolkit/math';
import { filledSets, judgeDraft, withWritten, type ScoreDraft } from './draft';
import { areLevel, FORMAT_RULES, isFullSet, winnerOfSet, type SetFormat } from './formats';
import { findBadSet } from './judgeScore';
import type { SetScore } from './score';

const USUAL_SETS = 3;
const LONGEST_TIE_BREAK = 40;

const PAIRS: SetScore[] = range(LONGEST_TIE_BREAK + 1).flatMap((high) =>
  range(high).flatMap((low) => [
    { a: high, b: low },
    { a: low, b: high },
  ]),
);

const digitsOf = ({ a, b }: SetScore): string => `${a}${b}`;
const lastCell = ({ format }: ScoreDraft): number => FORMAT_RULES[format].mostSets * 2 - 1;

/** The end of a deciding set that these digits spell or begin: "108" is 10-8, "81" begins 8-10. */
function finishSpelledBy(digits: string, format: SetFormat): SetScore | undefined {
  const isSpelled = (set: SetScore): boolean => digitsOf(set) === digits;
  const begun = PAIRS.filter((set) => digitsOf(set).startsWith(digits));
  const valid = begun.filter((set) => winnerOfSet(set, format));
  // 9-10 is no finish, but it should be refused as what was typed.
  const nearMiss = begun.find((set) => isSpelled(set) && Math.abs(set.a - set.b) === 1);
  return valid.find(isSpelled) ?? valid[0] ?? nearMiss;
}

/** The digits just typed into a set that may be a super tie-break, and that set's first cell. */
function deciderUnderWay(draft: ScoreDraft): { start: number; digits: string } | null {
  const { cells, typedAt, format } = draft;
  if (typedAt === null) return null;
  const start = typedAt - (typedAt % 2);
  const before = filledSets(draft).slice(0, start / 2);
  if (before.length < start / 2 || !areLevel(before, format)) return null;
  return { start, digits: cells.slice(start, typedAt + 1).join('') };
}

function withCell({ cells }: ScoreDraft, index: number, value: string): string[] {
  return range(Math.max(cells.length, index + 1)).map((at) =>
    at === index ? value : (cells[at] ?? ''),
  );
}

function typeInto(draft: ScoreDraft, index: number, value: string): ScoreDraft {
  const focus = Math.min(index + 1, lastCell(draft));
  return { ...draft, cells: withCell(draft, index, value), typedAt: index, focus, written: '' };
}

/** "610" reads as 6-10, which ends the match. One more digit shows that it was 6-1 and a further set. */
function splitDecider(draft: ScoreDraft, start: number, digits: string): ScoreDraft {
  const [a, b] = digits;
  const isSet = digits.length === 3 && isFullSet({ a: Number(a), b: Number(b) }, draft.format);
  if (!isSet || start + 2 > lastCell(draft)) return draft;
  return [...digits].reduce((before, typed, at) => typeInto(before, start + at, typed), draft);
}

export function pressDigit(draft: ScoreDraft, digit: number): ScoreDraft {
  const decider = deciderUnderWay(draft);
  const digits = `${decider?.digits}${digit}`;
  const finish = decider && finishSpelledBy(digits, draft.format);
  if (!finish) {
    const before = decider ? splitDecider(draft, decider.start, decider.digits) : draft;
    return typeInto(before, before.focus, String(digit));
  }

  const cut = String(finish.a).length;
  const withFirst = typeInto(draft, decider.start, digits.slice(0, cut));
  return digits.length > cut
    ? typeInto(withFirst, decider.start + 1, digits.slice(cut))
    : withFirst;
}

export function focusCell(draft: ScoreDraft, index: number): ScoreDraft {
  return { ...draft, focus: Math.min(index, lastCell(draft)), typedAt: null };
}

/** The cell drawn as chosen. It lingers where another digit may follow, and on the match's last. */
export function markedCell(draft: ScoreDraft): number {
  const { typedAt, focus } = draft;
  if (typedAt === null) return focus;
  const needsNoNewSet = focus >= USUAL_SETS * 2 && !draft.cells[focus] && judgeDraft(draft).ok;
  return needsNoNewSet || awaitsDigit(draft) ? typedAt : focus;
}

function awaitsDigit(draft: ScoreDraft): boolean {
  const decider = deciderUnderWay(draft);
  const finish = decider && finishSpelledBy(decider.digits, draft.format);
  if (!finish) return false;
  const isOnFirstCell = draft.typedAt === decider.start;
  return isOnFirstCell ? decider.digits === '1' : digitsOf(finish) !== decider.digits;
}

/** It never skips an empty cell, so pressing it after every number does no harm. */
export function pressNext(draft: ScoreDraft): ScoreDraft {
  const marked = markedCell(draft);
  return focusCell(draft, draft.cells[marked] ? marked + 1 : marked);
}

export function pressErase(draft: ScoreDraft): ScoreDraft {
  const { cells, focus, typedAt } = draft;
  const index = typedAt ?? (cells[focus] ? focus : Math.max(focus - 1, 0));
  return { ...focusCell(draft, index), cells: withCell(draft, index, ''), written: '' };
}

export function withFormat(draft: ScoreDraft, format: SetFormat): ScoreDraft {
  if (draft.written) return withWritten({ ...draft, format }, draft.written);
  const cells = draft.cells.slice(0, FORMAT_RULES[format].mostSets * 2);
  return focusCell({ ...draft, format, cells }, draft.focus);
}

export function setsToShow(draft: ScoreDraft): number {
  const lastInUse = Math.max(markedCell(draft), draft.cells.findLastIndex(Boolean));
  const needed = Math.max(USUAL_SETS, Math.floor(lastInUse / 2) + 1);
  return Math.min(needed, FORMAT_RULES[draft.format].mostSets);
}

/** A set that is wrong already. One that is only unfinished isn't. */
export function mistakeSoFar(draft: ScoreDraft): ReturnType<typeof findBadSet> {
  return awaitsDigit(draft) ? null : findBadSet({ ...draft, sets: filledSets(draft) });
}
