import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readStrength, startingStrength, strengthsAfter } from '.';

const after = (a: number[], b: number[], games: [number, number]) =>
  strengthsAfter(
    { a: a.map(startingStrength), b: b.map(startingStrength) },
    { a: games[0], b: games[1] },
  );

test('a close loss to someone much stronger raises a level', () => {
  const { a, b } = after([2.5], [4.5], [10, 13]);
  expect(a[0].mu).toBeGreaterThan(2.5);
  expect(b[0].mu).toBeLessThan(4.5);
});

test('one more game won never lowers a level, and a match lessens the doubt', () => {
  const level = fc.integer({ min: 2, max: 14 }).map((halves) => halves / 2);
  fc.assert(
    fc.property(level, level, fc.nat(17), (own, other, won) => {
      const [fewer, more] = [won, won + 1].map(
        (games) => after([own], [other], [games, 18 - games]).a[0],
      );
      expect(more.mu).toBeGreaterThan(fewer.mu);
      if (Math.abs(own - other) <= 2) expect(more.sigma).toBeLessThan(startingStrength(own).sigma);
    }),
    { seed: 5 },
  );
});

test('doubles says less about one player than singles', () => {
  const [single, double] = [after([3], [3], [12, 3]), after([3, 3], [3, 3], [12, 3])];
  expect(double.a[0].sigma).toBeGreaterThan(single.a[0].sigma);
  expect(double.a[1].mu).toBeGreaterThan(3);
});

test.each([
  [
    { mu: 4.12, sigma: 0.2 },
    { level: 4.1, certainty: 'high', suggestion: 4 },
  ],
  [
    { mu: 3.3, sigma: 0.2 },
    { level: 3.3, suggestion: null },
  ],
  [
    { mu: 4.4, sigma: 0.6 },
    { certainty: 'low', suggestion: null },
  ],
  [
    { mu: 0.2, sigma: 0.2 },
    { level: 1, suggestion: 1 },
  ],
  [
    { mu: 8, sigma: 0.2 },
    { level: 7, suggestion: 7 },
  ],
])('beside a self-rated 3.0, %j reads as %j', (strength, reading) => {
  expect(readStrength({ ...strength, matches: 8 }, 3)).toMatchObject(reading);
});
