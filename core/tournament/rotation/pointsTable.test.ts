import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planRotation, pointsTable } from '.';

/** Each result is like "AB 15-9 CD". */
function tableOf(ids, written) {
  const results = written.split(', ').map((result) => {
    const [a, forA, forB, b] = result.split(/[ -]/);
    return { a: [...a], b: [...b], points: { a: Number(forA), b: Number(forB) } };
  });
  return pointsTable([...ids], results);
}

test("each player banks their side's points", () => {
  expect(tableOf('ABCD', 'AB 20-4 CD, AC 12-12 BD, BC 14-10 AD')[1]).toEqual({
    id: 'A',
    place: 2,
    played: 3,
    won: 1,
    drawn: 1,
    lost: 1,
    points: 42,
    pointsAgainst: 30,
    pointsAMatch: 14,
    tieBreak: null,
  });
});

test.each([
  [
    'points a match, when matches are unequal',
    'AB',
    'Aw 13-11 xy, Ax 13-11 wy, Bw 14-10 xy',
    '1 B, 2 A',
  ],
  [
    'wins, when points are level',
    'AB',
    'Aw 20-4 xy, Ax 6-18 wy, Bw 13-11 xy, Bx 13-11 wy',
    '1 B wins, 2 A wins',
  ],
  [
    'their own matches, when wins are level too',
    'AB',
    'Aw 10-14 Bx, Ax 14-10 wy, Bw 10-14 xy',
    '1 B head-to-head, 2 A head-to-head',
  ],
  ['a shared place, when nothing separates', 'ABCD', 'AB 9-15 CD', '1 C, 1 D, 3 A, 3 B'],
  ['putting last whoever has yet to play', 'EAC', 'AB 24-0 CD', '1 A, 2 C, 3 E'],
])('the table ranks by %s', (_, ids, results, expected) => {
  const rows = tableOf(ids, results).map(({ place, id, tieBreak }) =>
    `${place} ${id} ${tieBreak ?? ''}`.trim(),
  );
  expect(rows.join(', ')).toBe(expected);
});

test('every point is banked twice, and places ignore the order of players and results', () => {
  const ids = [...'ABCDEF'];
  const matches = planRotation(ids, 1, 8).flat();
  const places = (table) => Object.fromEntries(table.map(({ id, place }) => [id, place]));
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 6, max: 10 }), { maxLength: 8 }), (scores) => {
      const results = scores.map((a, at) => ({ ...matches[at], points: { a, b: 16 - a } }));
      const table = pointsTable(ids, results);
      expect(sumBy(table, ({ points }) => points)).toBe(2 * 16 * scores.length);
      expect(places(pointsTable([...ids].reverse(), [...results].reverse()))).toEqual(
        places(table),
      );
      for (const { place } of table) {
        expect(table.findIndex((row) => row.place === place)).toBe(place - 1);
      }
    }),
    { seed: 1 },
  );
});
