import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  BEST_OF,
  claimOf,
  draftOfClaim,
  judgeDraft,
  keepScore,
  mayChooseServer,
  otherSide,
  readScore,
  serverOfPair,
  SET_FORMATS,
  setsSoFar,
  setsWon,
  SIDES,
  stakeOfPoint,
  USUAL_RULES,
  writePoints,
  writeSet,
} from '.';

/** "a" is a point for side a, and "A" four in a row. */
const pointsOf = (text) => [...text.replace(/[AB]/g, (side) => side.toLowerCase().repeat(4))];
const rulesWith = (changes) => ({ ...USUAL_RULES.tennis, ...changes });
const after = (text, changes = {}) => keepScore(rulesWith(changes), 'a', pointsOf(text));

function written(score) {
  const points = SIDES.map((side) => writePoints(score, side)).join('-');
  return [...score.sets.map(writeSet), score.winner ?? `${writeSet(score.games)} ${points}`].join(
    ' ',
  );
}

const SIX_ALL = 'AB'.repeat(6);
const SET_ALL = 'AAAAAABBBBBB';
const SUPER = { decider: 'super-tie-break' };

/** The scores before each of a level tie-break's first points. */
const throughTieBreak = (before, count, changes?) =>
  range(count).map((played) => after(before + 'ab'.repeat(count).slice(0, played), changes));

test.each([
  ['', {}, '0-0 0-0'],
  ['aab', {}, '0-0 30-15'],
  ['abababb', {}, '0-0 40-AD'],
  ['ab'.repeat(9), {}, '0-0 40-40'],
  [`${'ab'.repeat(9)}bb`, {}, '0-1 0-0'],
  ['abababb', { deuce: 'deciding-point' }, '0-1 0-0'],
  ['abababb', { deuce: 'star-point' }, '0-0 40-AD'],
  ['ababababb', { deuce: 'star-point' }, '0-0 40-AD'],
  ['ababababbb', { deuce: 'star-point' }, '0-1 0-0'],
  ['abababababb', { deuce: 'star-point' }, '0-1 0-0'],
  ['ABABABABAA', {}, '6-4 0-0 0-0'],
  ['ABABABABABA', {}, '6-5 0-0'],
  ['ABABABABABAA', {}, '7-5 0-0 0-0'],
  [`${SIX_ALL}${'ab'.repeat(6)}a`, { deuce: 'deciding-point' }, '6-6 7-6'],
  [`${SIX_ALL}${'ab'.repeat(6)}aa`, { deuce: 'star-point' }, '7-6 0-0 0-0'],
  [`${SET_ALL}A`, {}, '6-0 0-6 1-0 0-0'],
  [`${SET_ALL}${'ab'.repeat(9)}b`, SUPER, '6-0 0-6 0-0 9-10'],
  [`${SET_ALL}${'ab'.repeat(9)}bb`, SUPER, '6-0 0-6 9-11 b'],
  [`${SET_ALL}${SET_ALL}AAaa`, { ...SUPER, bestOf: 5 }, '6-0 0-6 6-0 0-6 10-0 a'],
  ['AAAAAABBB', { ...SUPER, bestOf: 1 }, '6-0 a'],
  ['ABABABA', { format: 'short' }, '4-3 0-0'],
  ['ABABABABAaaa', { format: 'short' }, '5-4 0-0 0-0'],
  [`${'AB'.repeat(8)}Bbbb`, { format: 'pro' }, '8-9 b'],
])('%s under %j is %s', (points, changes, score) => {
  expect(written(after(points, changes))).toBe(score);
});

describe('the serve', () => {
  test('changes with each game, also from one set to the next', () => {
    expect(['', 'aaa', 'A', 'AA', 'AAAAAA', 'BAAAAAA'].map((text) => after(text).server)).toEqual([
      ...'aabaab',
    ]);
  });

  test('goes round all four in a tie-break: one point, then two each', () => {
    const servers = throughTieBreak(SIX_ALL, 9).map((at) => at.server + serverOfPair(at));
    expect(servers.join(' ')).toBe('a1 b1 b1 a2 a2 b2 b2 a1 a1');
  });

  test('may be taken by either of a pair in their first turn of a set or a super tie-break', () => {
    const games = ['', 'Aab', 'AA', SIX_ALL, 'AAAAAA'].map((text) => after(text));
    expect(games.map(mayChooseServer)).toEqual([true, true, false, false, true]);
    expect(throughTieBreak(SET_ALL, 4, SUPER).map(mayChooseServer)).toEqual([
      true,
      true,
      true,
      false,
    ]);
  });

  test('goes to whoever received first in the tie-break, however long it was', () => {
    for (const level of range(6)) {
      const score = after(SIX_ALL + 'b'.repeat(level) + 'a'.repeat(7));
      expect(score).toMatchObject({ sets: [{ a: 7, b: 6 }], server: 'b' });
    }
  });
});

describe('ends change', () => {
  const changesIn = (scores) => scores.flatMap((score, at) => (score.isChangeOfEnds ? at : []));

  test('after the odd games of each set, and not once the next point is played', () => {
    const games = 'BAAAAAA' + 'BBBBBB' + 'AB';
    expect(changesIn(range(16).map((count) => after(games.slice(0, count))))).toEqual([
      1, 3, 5, 7, 8, 10, 12, 14,
    ]);
    expect(after('Aa').isChangeOfEnds).toBe(false);
  });

  test('within a tie-break and after it, but not after the match', () => {
    expect(changesIn(throughTieBreak(SIX_ALL, 14))).toEqual([6, 12]);
    expect(changesIn(throughTieBreak(SET_ALL, 14, USUAL_RULES['beach-tennis']))).toEqual([
      1, 5, 9, 13,
    ]);
    expect(after(`${SIX_ALL}Aaaa`).isChangeOfEnds).toBe(true);
    expect(after(`${SIX_ALL}Aaaa`, { bestOf: 1 }).isChangeOfEnds).toBe(false);
  });
});

test.each([
  ['aaa', {}, null],
  ['bbb', {}, 'break'],
  ['ababab', {}, null],
  ['AAAAAaaa', {}, 'set'],
  ['AAAAAababab', { deuce: 'deciding-point', bestOf: 1 }, 'match'],
  ['AAAAAA', { bestOf: 1 }, null],
])('after %s under %j the next point is for: %s', (points, changes, stake) => {
  expect(stakeOfPoint(rulesWith(changes), after(points, changes))).toBe(stake);
});

test.each([
  ['aaa', ''],
  ['AAAAAAa', '6-0'],
  ['AAAAAABb', '6-0 0-1'],
  [`${SET_ALL}AAb`, '6-0 0-6 8-1'],
  [`${SET_ALL}Aaab`, '6-0 0-6'],
])('a match that stops after %s stands at "%s"', (points, sets) => {
  expect(setsSoFar(rulesWith(SUPER), after(points, SUPER)).map(writeSet).join(' ')).toBe(sets);
});

describe('under any rules', () => {
  const side = fc.constantFrom(...SIDES);
  const anyRules = fc.record({
    format: fc.constantFrom(...SET_FORMATS),
    bestOf: fc.constantFrom(...BEST_OF),
    deuce: fc.constantFrom('advantage', 'deciding-point', 'star-point'),
    decider: fc.constantFrom('set', 'super-tie-break'),
  });
  const anyPoints = fc
    .array(fc.constantFrom('a', 'b', 'ab', 'A', 'B', 'AB'), { maxLength: 90, size: 'max' })
    .map((runs) => pointsOf(runs.join('')));
  const holds = (check) =>
    fc.assert(fc.property(anyRules, side, anyPoints, check), { seed: 1, numRuns: 1500 });

  test('the log reads a finished match with the same sets and winner', () => {
    holds((rules, first, points) => {
      const { sets, winner } = keepScore(rules, first, [...points, ...Array(90).fill(first)]);
      expect(readScore(sets.map(writeSet).join(' '), rules)).toEqual({
        ok: true,
        score: { sets, winner, ending: 'completed' },
      });
      const needed = rules.format === 'pro' ? 1 : (rules.bestOf + 1) / 2;
      expect(setsWon(sets, rules.format)[winner]).toBe(needed);
    });
  });

  test('a match that stops anywhere has a result with a winner, which the keypad takes', () => {
    holds((rules, gaveUp, points) => {
      const score = keepScore(rules, 'a', points);
      const claim = claimOf(rules, score, 'retired', gaveUp) ?? claimOf(rules, score);
      expect(judgeDraft(draftOfClaim(claim))).toMatchObject({
        ok: true,
        score: { sets: setsSoFar(rules, score), winner: expect.any(String) },
      });
    });
  });

  test('swapping the sides swaps the score', () => {
    holds((rules, first, points) => {
      const { sets, server, winner, isChangeOfEnds } = keepScore(rules, first, points);
      expect(keepScore(rules, otherSide(first), points.map(otherSide))).toMatchObject({
        sets: sets.map(({ a, b }) => ({ a: b, b: a })),
        server: otherSide(server),
        winner: winner && otherSide(winner),
        isChangeOfEnds,
      });
    });
  });
});
