import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { measureLevels, readStrength } from '.';
import { daysAfter } from '../time';

/** Players are letters, so "ab" is a pair. */
const result = (a, b, won, lost, day = 0) => ({
  day: daysAfter('2025-01-01', day),
  a: [...a],
  b: [...b],
  games: { a: won, b: lost },
});
const measure = (results, rated = {}) => measureLevels(results, (id) => rated[id] ?? 3);

const PLAYERS = [...'abcdef'];
const anyResult = fc
  .tuple(fc.shuffledSubarray(PLAYERS, { minLength: 4 }), fc.constantFrom(1, 2))
  .chain(([ids, size]) =>
    fc
      .tuple(fc.nat(13), fc.nat(13), fc.nat(1500))
      .map((rest) => result(ids.slice(0, size), ids.slice(-size), ...rest)),
  );
const anyResults = fc.array(anyResult, { maxLength: 40 });
const anyLevel = fc.integer({ min: 2, max: 14 }).map((halves) => halves / 2);
const anyRatings = fc.record(Object.fromEntries(PLAYERS.map((id) => [id, anyLevel])));
const always = (...parts) => fc.assert(fc.property(...parts), { seed: 5 });

test('a close loss to someone much stronger raises a level', () => {
  const levels = measure([result('a', 'b', 10, 13)], { a: 2.5, b: 4.5 });
  expect(levels.get('a').level).toBeGreaterThan(2.5);
  expect(levels.get('b').level).toBeLessThan(4.5);
});

test('neither the order of results nor that of their sides matters', () =>
  always(anyResults, anyRatings, (results, rated) => {
    const turned = results
      .toReversed()
      .map(({ day, a, b, games }) => ({ day, a: b, b: a, games: { a: games.b, b: games.a } }));
    expect(measure(turned, rated)).toEqual(measure(results, rated));
  }));

test('one more game won raises a level', () =>
  always(anyResults, anyRatings, fc.nat(17), (results, rated, won) => {
    const [fewer, more] = [won, won + 1].map((games) =>
      measure([...results, result('a', 'z', games, 18 - games, 1500)], rated).get('a'),
    );
    expect(more.level).toBeGreaterThan(fewer.level);
  }));

test('one player measured among fixed others gets the level of the whole fit', () =>
  always(anyResults, anyRatings, (results, rated) => {
    const all = [...results, result('a', 'b', 12, 7)];
    const fixed = measure(all, rated);
    const whole = fixed.get('a');
    fixed.delete('a');
    const own = all.filter(({ a, b }) => [...a, ...b].includes('a'));
    const alone = measureLevels(own, (id) => rated[id], fixed);
    expect([...alone.keys()]).toEqual(['a']);
    expect(alone.get('a').level).toBeCloseTo(whole.level, 3);
  }));

test('an old result fades once its players have played on', () => {
  const after = (days) => measure([result('a', 'b', 3, 12), result('a', 'b', 12, 3, days)]);
  expect(after(0).get('a').level).toBe(3);
  expect(after(730).get('a').level).toBeGreaterThan(3.1);
});

test('a beginner who never drops a game to a champion still gets a level', () => {
  const levels = measure(Array(500).fill(result('a', 'b', 12, 0)), { a: 1, b: 7 });
  expect(levels.get('a').level).toBeGreaterThan(5);
  expect(levels.get('a').level + levels.get('b').level).toBeCloseTo(8);
});

test('a loss to someone without a self-rating says little', () => {
  const levels = measureLevels([result('a', 'b', 4, 12)], (id) => ({ a: 5 })[id]);
  expect(levels.get('a').level).toBeGreaterThan(4.8);
});

test.each([
  ['no games', result('a', 'b', 0, 0)],
  ['no opponent', result('a', '', 12, 3)],
  ['one player on both sides', result('ac', 'ad', 12, 3)],
])('a result with %s says nothing', (_, empty) => {
  const real = result('a', 'z', 12, 7);
  expect(measure([empty]).size).toBe(0);
  expect(measure([real, empty])).toEqual(measure([real]));
});

test.each([
  ['a day that is none', { day: 'last week' }],
  ['three on a side', { a: [...'ace'] }],
  ['games below zero', { games: { a: 6, b: -1 } }],
  ['games that are no number', { games: { a: NaN, b: 3 } }],
])('a result with %s is refused, and doesn’t spoil everyone’s level', (_, fault) => {
  const results = [result('y', 'z', 12, 0), { ...result('a', 'b', 12, 3), ...fault }];
  expect(() => measure(results)).toThrow(RangeError);
});

test.each([
  ['one opponent', 'a', ['b'], 'low'],
  ['three opponents', 'a', [...'bcd'], 'fair'],
  ['four opponents', 'a', [...'bcde'], 'high'],
  ['many pairs, always with one partner', 'az', ['bc', 'de', 'fg', 'hi'], 'low'],
])('24 matches against %s', (_, side, opponents, certainty) => {
  const results = range(24).map((n) => result(side, opponents[n % opponents.length], 12, 8));
  expect(readStrength(measure(results).get('a'), 3)).toMatchObject({ matches: 24, certainty });
});

test('doubles says less about one player than singles', () => {
  const [single, double] = [result('a', 'b', 12, 3), result('ac', 'bd', 12, 3)].map((only) =>
    measure([only]).get('a'),
  );
  expect(double.uncertainty).toBeGreaterThan(single.uncertainty);
  expect(double.level).toBeGreaterThan(3);
});

test.each([
  [4.12, 0.2, { level: 4.1, certainty: 'high', suggestion: 4 }],
  [3.3, 0.2, { level: 3.3, suggestion: null }],
  [4.4, 0.6, { certainty: 'low', suggestion: null }],
  [0.2, 0.2, { level: 1, suggestion: 1 }],
  [8, 0.2, { level: 7, suggestion: 7 }],
])('beside a self-rated 3.0, %d ± %d reads as %j', (level, uncertainty, reading) => {
  expect(readStrength({ level, uncertainty, matches: 8, opponents: 8 }, 3)).toMatchObject(reading);
});
