import { expect, test } from 'vitest';
import { groupTable } from '.';
import { readScore } from '../scoring';

/** Each result is "winner loser score". */
function tableOf(ids: string, written: string) {
  const results = written.split(', ').map((result) => {
    const [a, b, ...sets] = result.split(' ');
    return { a, b, score: readScore(sets.join(' ')).score };
  });
  expect(results.every(({ score }) => score)).toBe(true);
  return groupTable([...ids], results);
}
const summary = (table) =>
  table.map(({ id, tieBreak }) => `${id} ${tieBreak ?? 'wins'}`).join(', ');

// Three-way ties from the ATP Finals, as compiled by Jeff Sackmann. The first two went through.
test.each([
  [
    '1991',
    'A B 6-3 7-5, D A 6-3 1-6 6-3, A C 7-5 6-3, B C 7-6(1) 6-3, B D 6-4 6-7(3) 6-1, D C 6-2 7-6(3)',
    'A sets, D sets, B sets, C wins',
  ],
  [
    '2009',
    'D B 4-6 7-5 6-1, D A 3-6 6-3 6-1, C D 6-2 6-7(5) 6-3, C B 6-4 3-6 7-6(1), A B 6-4 6-7(4) 7-6(3), A C 6-3 3-6 6-2',
    'D games, C games, A games, B wins',
  ],
  [
    '2003 doubles',
    'C B 6-4 6-7 7-6, D A 4-6 7-6 7-6, B D 6-4 7-6, C A 6-2 6-1, C D 6-4 6-7 7-6, A B 6-4 6-4',
    'C wins, A head-to-head, B head-to-head, D sets',
  ],
  [
    '2007 doubles',
    'B C 6-3 4-6 11-9, D A 7-6 7-6, C D 6-3 7-5, B A 3-6 6-3 10-5, C A 2-6 7-5 10-5, D B 7-6 6-2',
    'D sets, C sets, B sets, A wins',
  ],
])('the real tie of %s falls as it did', (_, results, expected) => {
  expect(summary(tableOf('ABCD', results))).toBe(expected);
  expect(summary(tableOf('DCBA', results))).toBe(expected);
});

test.each([
  [
    'two who are tied go by their own match, whatever the sets',
    'B A 7-6 0-6 7-6, A C 6-0 6-0, A D 6-0 6-0, B C 7-6 0-6 7-6, D B 6-0 6-0, C D 7-6 7-6',
    'B head-to-head, A head-to-head, C head-to-head, D head-to-head',
  ],
  [
    'conceding a walkover costs a tie, even against someone beaten',
    'A B 6-0 6-0, C A W/O, A D 6-0 6-0, B C 6-4 6-4, B D 6-4 6-4, D C 6-4 6-4',
    'B played, A played, D head-to-head, C head-to-head',
  ],
  [
    'three who beat each other go by their share of sets',
    'A B 6-4 6-4, B C 6-4 4-6 6-4, C A 6-4 4-6 6-4',
    'A sets, C sets, B sets, D wins',
  ],
  [
    'two who are still tied on games go by their own match',
    'A B 6-0 6-0, B C 6-0 6-3, C A 6-2 7-6',
    'A games, B head-to-head, C head-to-head, D wins',
  ],
  [
    'a perfect circle goes by seed',
    'B A 6-4 6-4, C B 6-4 6-4, A C 6-4 6-4',
    'A seed, B seed, C seed, D wins',
  ],
])('%s', (_, results, expected) => {
  expect(summary(tableOf('ABCD', results))).toBe(expected);
});

test.each([
  ['6-4 3-6 10-8', { won: 2, lost: 1 }, { won: 10, lost: 10 }],
  ['0-6 1-0 ret.', { won: 2, lost: 0 }, { won: 0, lost: 0 }],
  ['W/O', { won: 2, lost: 0 }, { won: 0, lost: 0 }],
])('%s counts these sets and games', (score, sets, games) => {
  expect(tableOf('BA', `A B ${score}`)[0]).toMatchObject({ id: 'A', played: 1, sets, games });
});
