import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  EMPTY_SCORE_DRAFT,
  focusCell,
  judgeDraft,
  mistakeSoFar,
  pressDigit,
  pressErase,
  pressNext,
  setsToShow,
  winnerOfSet,
  withEnding,
  withFormat,
  withWritten,
  writeScore,
  type ScoreDraft,
} from '.';

/** Digits, with "<" for Erase and ">" for Next. */
function type(keys: string, draft = EMPTY_SCORE_DRAFT) {
  for (const key of keys) {
    draft = { '<': pressErase, '>': pressNext }[key]?.(draft) ?? pressDigit(draft, Number(key));
  }
  return draft;
}

function outcome(draft: ScoreDraft) {
  const reading = judgeDraft(draft);
  return reading.ok ? writeScore(reading.score) : reading.reason;
}

test.each([
  ['6364', '6-3 6-4'],
  ['6436108', '6-4 3-6 10-8'],
  ['643610>8', '6-4 3-6 10-8'],
  ['64368>10', '6-4 3-6 8-10'],
  ['6>3>6>4', '6-3 6-4'],
  ['65<4', '6-4'],
  ['6364<<75', '6-3 7-5'],
  ['6436108<7', '6-4 3-6 10-7'],
  ['6436810<10', '6-4 3-6 8-10'],
  ['<<63', '6-3'],
  ['6436644675', '6-4 3-6 6-4 4-6 7-5'],
  ['6446610', '6-4 4-6 6-10'],
  ['6446610663', '6-4 4-6 6-1 0-6 6-3'],
  ['636', 'Set 2 needs both numbers.'],
])('the keys %s give %s', (keys, score) => expect(outcome(type(keys))).toBe(score));

test('every deciding set is entered by its digits alone, with no complaint on the way', () => {
  const deciders = range(31)
    .flatMap((a) => range(31).map((b) => ({ a, b })))
    .filter((set) => winnerOfSet(set));
  for (const lead of ['6436', '64364663']) {
    for (const set of deciders) {
      const keys = `${lead}${set.a}${set.b}`;
      const complaints = range(keys.length).map((n) => mistakeSoFar(type(keys.slice(0, n + 1))));
      expect(complaints.filter(Boolean), keys).toEqual([]);
      expect(outcome(type(keys)), keys).toMatch(new RegExp(` ${set.a}-${set.b}$`));
    }
  }
});

test.each([
  ['65', 0, '6-5 isn’t a valid set'],
  ['6374', 1, '7-4 isn’t a valid set'],
  ['6436109', 2, '10-9 isn’t a valid set. A super tie-break'],
  ['6436153', 2, '15-3 isn’t a valid set. A super tie-break'],
  ['6436910', 2, '9-10 isn’t a valid set. A super tie-break'],
  ['64361110', 2, '11-10 isn’t a valid set. A super tie-break'],
])('the keys %s are marked wrong at once', (keys, index, reason) => {
  expect(mistakeSoFar(type(keys))).toEqual({ index, reason: expect.stringContaining(reason) });
});

test('every third and fourth set of a long match is entered by its digits alone', () => {
  const sets = range(8)
    .flatMap((a) => range(8).map((b) => ({ a, b })))
    .filter((set) => winnerOfSet(set));
  for (const third of sets) {
    for (const fourth of sets) {
      const keys = `6446${third.a}${third.b}${fourth.a}${fourth.b}`;
      expect(type(keys).cells).toEqual([...keys]);
    }
  }
});

/** Letter by letter, as a text field reports it. */
const write = (text: string, draft = EMPTY_SCORE_DRAFT) =>
  range(text.length).reduce((before, at) => withWritten(before, text.slice(0, at + 1)), draft);

test('a written score is sent as it was written and chosen, or refused', () => {
  const retired = withEnding(EMPTY_SCORE_DRAFT, 'retired');
  expect(outcome(write('6-1', retired))).toBe('6-1 ret.');
  expect(judgeDraft(write('4-6 3-0 ret.', retired)).score.winner).toBe('a');
  expect(outcome(write('6-4 3-6 9-10'))).toContain('9-10 isn’t a valid set');
  expect(write('6-4 3-6 9-10').cells).toEqual([]);
});

test('a choice made after writing applies to what was written, and a key takes over from it', () => {
  expect(outcome(withEnding(write('6-4 5-5'), 'unfinished'))).toBe('6-4 5-5 unfinished');
  expect(outcome(withEnding(write('6-1 ret.'), 'completed'))).toBe('6-1');
  expect(outcome(withFormat(write('4-2'), 'short'))).toBe('4-2');
  expect(outcome(type('63', write('6-4 9-9')))).toBe('6-3');
});

test('a chosen cell is typed over, and the rest stay', () => {
  expect(outcome(type('2', focusCell(type('6364'), 1)))).toBe('6-2 6-4');
  expect(outcome(type('1210', focusCell(type('6436108'), 4)))).toBe('6-4 3-6 12-10');
});

test('a further set shows only once the match needs it', () => {
  expect(
    ['', '6364', '6436108', '643664', '64366446'].map((keys) => setsToShow(type(keys))),
  ).toEqual([3, 3, 3, 3, 5]);
  expect(setsToShow(withFormat(type('6364'), 'pro'))).toBe(1);
});
