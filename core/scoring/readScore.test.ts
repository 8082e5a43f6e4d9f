import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { gamesWon, readMatchScore, readScore, scoreSeenBy, writeScore } from '.';

function read(text: string, options?: Parameters<typeof readScore>[1]) {
  const reading = readScore(text, options);
  return reading.ok ? `${writeScore(reading.score)} for ${reading.score.winner}` : reading.reason;
}

test.each([
  ['6-4 3-6 10-8', '6-4 3-6 10-8 for a'],
  ['6/4, 3/6, 4/6', '6-4 3-6 4-6 for b'],
  ['6x4', '6-4 for a'],
  ['6X4 6×1', '6-4 6-1 for a'],
  ['6:4', '6-4 for a'],
  ['6–4', '6-4 for a'],
  ['  6 - 4 ;\n7 - 5. ', '6-4 7-5 for a'],
  ['6-4/6-3', '6-4 6-3 for a'],
  ['6/4 - 6/3', '6-4 6-3 for a'],
  ['６－４', '6-4 for a'],
  ['7-6(5)', '7-6 for a'],
  ['7-6 (7-5)', '7-6 for a'],
  ['6-7 (5-7) 6-7 (7-5)', '6-7 6-7 for b'],
  ['7-6 (10-8) 6-4', '7-6 6-4 for a'],
  ['6-4 7-6 (10-8)', '6-4 7-6 for a'],
  ['6-4 3-6 [10-8]', '6-4 3-6 10-8 for a'],
  ['6-4 3-6 (8-10)', '6-4 3-6 8-10 for b'],
  ['6-4 6-7 (10-8)', '6-4 6-7 10-8 for a'],
  ['6-4 6-7(8) [12-10]', '6-4 6-7 12-10 for a'],
  ['7-6⁵ 7-6¹⁰', '7-6 7-6 for a'],
  ['6-4 6-7 1-0 (10-8)', '6-4 6-7 10-8 for a'],
  ['6/4 3/6 0/1 [10/8]', '6-4 3-6 8-10 for b'],
  ['6-4 3-6 1-0(11)', '6-4 3-6 13-11 for a'],
  ['6-4 3-6 10-3', '6-4 3-6 10-3 for a'],
  ['6-0 6-0 6-0', '6-0 6-0 6-0 for a'],
  ['6-4 6-4 4-6 4-6 10-12', '6-4 6-4 4-6 4-6 10-12 for b'],
  ['6-2 3-1 ret.', '6-2 3-1 ret. for a'],
  ['2-6 1-5 (RET)', '2-6 1-5 ret. for a'],
  ['6-4 4-6 9-9 retired', '6-4 4-6 9-9 ret. for a'],
  ['W/O', 'W/O for a'],
  ['w.o.', 'W/O for a'],
  ['6-4 2-1 desist.', '6-4 2-1 ret. for a'],
  ['6-4 2-1 Desistência', '6-4 2-1 ret. for a'],
  ['6-4 2-1 retirada', '6-4 2-1 ret. for a'],
  ['Walkover', 'W/O for a'],
  ['64 36 108', '6-4 3-6 10-8 for a'],
  ['64 36 810', '6-4 3-6 8-10 for b'],
  ['64 36 1210', '6-4 3-6 12-10 for a'],
  ['64 36 10 8', '6-4 3-6 10-8 for a'],
  ['64 36 63 61', '6-4 3-6 6-3 6-1 for a'],
  ['76(10) 06 [108]', '7-6 0-6 10-8 for a'],
  ['6463', '6-4 6-3 for a'],
  ['64 21 ret', '6-4 2-1 ret. for a'],
  ['6 4, 6 3', '6-4 6-3 for a'],
  ['6 4 3 6 16 14', '6-4 3-6 16-14 for a'],
  ['6-4 e 6-3', '6-4 6-3 for a'],
  ['6-4, 3-6 and 6-3', '6-4 3-6 6-3 for a'],
  ['6 a 4', '6-4 for a'],
  ['6 a 4 y 7 a 5', '6-4 7-5 for a'],
  ['6-4 3-6 STB 10-8', '6-4 3-6 10-8 for a'],
  ['6-4 6-7 TB 10-8', '6-4 6-7 10-8 for a'],
  ['6-4 3-6 (super tie-break: 8/10)', '6-4 3-6 8-10 for b'],
  ['6-4 3-6 10-8 STB', '6-4 3-6 10-8 for a'],
  ['7-6 TB 7-5 6-1', '7-6 6-1 for a'],
  ['7-6((5)) 3-6 [[10-8]]', '7-6 3-6 10-8 for a'],
  ['6-4 3-6 [(10-8)]', '6-4 3-6 10-8 for a'],
])('reads %j', (text, meaning) => expect(read(text)).toBe(meaning));

test.each([
  ['6-5', '6-5 isn’t a valid set'],
  ['7-4', '7-4 isn’t a valid set'],
  ['6-6', '6-6 isn’t a valid set'],
  ['4-2', '4-2 isn’t a valid set'],
  ['8-6', '8-6 isn’t a valid set'],
  ['6-4 3-6 10-9', 'lead of two'],
  ['6-4 3-6 1-0 (7-5)', 'lead of two'],
  ['6-4 3-6 15-3', 'lead of two'],
  ['10-8', 'comes last, when the sets are level'],
  ['6-4 10-8', 'comes last, when the sets are level'],
  ['6-4 3-6 10-8 6-4', 'comes last, when the sets are level'],
  ['6/4, 3/6', 'The sets are level'],
  ['6-4 6-4 3-6', 'The winner takes the last set'],
  ['6-0 6-0 6-0 6-0', 'already won'],
  ['6-0 6-0 6-0 ret.', 'nobody retired'],
  ['6-4(5)', 'a set that went to one'],
  ['7-6 (5-7)', 'can’t end on a 5-7 tie-break'],
  ['6-2 w/o', 'A walkover has no games'],
  ['65', '6-5 isn’t a valid set'],
  ['64 36 109', 'lead of two'],
  ['6 4 6', 'set by set'],
  ['TB 10-8', 'comes last, when the sets are level'],
  ['6-4 5-5', '5-5 isn’t a valid set'],
  ['6-4 5-5 unfinished', 'needs a winner'],
  ['', 'Enter the score'],
  ['6-4 '.repeat(40), 'too long'],
])('refuses %j', (text, reason) => expect(read(text)).toContain(reason));

test('shorter formats and the side that gave up are chosen on purpose', () => {
  expect(read('4-2 3-5 10-6', { format: 'short' })).toBe('4-2 3-5 10-6 for a');
  expect(read('8-6', { format: 'pro' })).toBe('8-6 for a');
  expect(read('8-9(4)', { format: 'pro' })).toBe('8-9 for b');
  expect(read('8-6 8-6', { format: 'pro' })).toContain('already won');
  expect(read('6-2 3-1 ret.', { gaveUp: 'a' })).toBe('6-2 3-1 ret. for b');
});

test.each(['6-4 4-6', '6-4 5-5', '4-2', '6-4 4-6 7-7'])('time can run out at %s', (games) => {
  const unfinished = { ok: true, score: { ending: 'unfinished', winner: null } };
  expect(readMatchScore(games).ok).toBe(false);
  expect(readMatchScore(games, { ending: 'unfinished' })).toMatchObject(unfinished);
  expect(readMatchScore(`${games} (time ran out)`)).toMatchObject(unfinished);
});

test.each([
  ['', 'Enter the score'],
  ['5-5 6-4', '5-5 isn’t a valid set'],
  ['6-0 6-0 6-0', 'already won'],
])('time can’t run out at %j', (games, reason) => {
  expect(readMatchScore(`${games} unfinished`).reason).toContain(reason);
});

test('a super tie-break counts as one game', () => {
  const sets = [
    { a: 6, b: 4 },
    { a: 3, b: 6 },
    { a: 8, b: 10 },
  ];
  expect(gamesWon(sets)).toEqual({ a: 9, b: 11 });
});

describe('on any text', () => {
  const piece = fc.constantFrom(
    ...'0134567-/x:()[],. ',
    '6-4 ',
    '3-6 ',
    '7-6',
    '10-8',
    'ret',
    'w/o',
  );
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: piece, maxLength: 8 }));

  test('it never throws, and what it reads it can read back from the other side', () => {
    let accepted = 0;
    fc.assert(
      fc.property(text, (typed) => {
        const reading = readScore(typed);
        if (!reading.ok) return void expect(reading.reason).toMatch(/\.$/);
        accepted += 1;
        const theirs = scoreSeenBy('b', reading.score);
        expect(readScore(writeScore(theirs), { gaveUp: 'a' })).toEqual({ ok: true, score: theirs });
      }),
      { seed: 3, numRuns: 8000 },
    );
    expect(accepted).toBeGreaterThan(50);
  });
});
