import { range, sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compatibility, wholePoints } from '.';
import { LEVELS, mergeSlots, PACES, STYLES, weekMask } from '../profile';

const slot = (weekday, startHour, endHour) => ({ weekday, startHour, endHour });
const me = {
  level: 3.5,
  style: 'baseline',
  pace: 'medium',
  availability: [slot(1, 18, 20), slot(3, 18, 20)],
};

test.each([
  ['a twin', {}, 100],
  ['a level 1.5 away', { level: 5 }, 80],
  ['a level more than 3 away', { level: 7 }, 60],
  ['one of two slots, for an hour', { availability: [slot(1, 19, 23)] }, 87.5],
  ['a slot that only touches', { availability: [slot(1, 20, 22)] }, 75],
  ['two slots inside one of mine', { availability: [slot(1, 18, 19), slot(1, 19, 20)] }, 87.5],
  ['an all-court player', { style: 'all-court' }, 100],
  ['a net player', { style: 'net' }, 85],
  ['the next pace', { pace: 'fast' }, 90],
  ['no style or pace', { style: null, pace: undefined }, 65],
])('scores %s', (_, change, score) => {
  expect(compatibility(me, { ...me, ...change }).score).toBe(score);
});

test('orders reasons by the points they earned, and drops those that earned none', () => {
  const other = { ...me, level: 5.5, style: 'net' };
  expect(compatibility(me, other).reasons.map(({ text }) => text)).toEqual([
    '2 shared slots',
    'Same pace',
    'Levels 2.0 apart',
  ]);
});

const anySlot = fc
  .tuple(fc.nat(6), fc.nat(20), fc.integer({ min: 1, max: 4 }))
  .map(([day, start, hours]) => slot(day, start, start + hours));
const anyPlayer = fc.record({
  level: fc.constantFrom(...LEVELS),
  style: fc.constantFrom(null, ...STYLES),
  pace: fc.constantFrom(null, ...PACES),
  availability: fc.array(anySlot),
});

test('the score stays within 0 to 100, however the same hours are cut into slots', () => {
  fc.assert(
    fc.property(anyPlayer, anyPlayer, (a, b) => {
      const { score } = compatibility(a, b);
      expect(score).toBeGreaterThanOrEqual(0);
      expect(score).toBeLessThanOrEqual(100);
      expect(weekMask(mergeSlots(b.availability))).toBe(weekMask(b.availability));
      expect(compatibility(a, { ...b, availability: mergeSlots(b.availability) }).score).toBe(
        score,
      );
    }),
    { seed: 1 },
  );
});

test('the parts as shown add up to the score as shown', () => {
  expect(wholePoints([100 / 3, 25 / 3, 10, 15], 200 / 3)).toEqual([34, 8, 10, 15]);
  const evenings = (count) => range(count).map((weekday) => slot(weekday, 18, 20));
  for (const level of LEVELS) {
    for (const slots of range(64)) {
      const { score, breakdown } = compatibility(
        { ...me, availability: evenings(slots % 8) },
        { ...me, level, availability: evenings(slots >> 3) },
      );
      const shown = wholePoints(
        breakdown.map(({ points }) => points),
        score,
      );
      expect(sum(shown)).toBe(Math.round(score));
      breakdown.forEach(({ points }, part) =>
        expect(Math.abs(shown[part] - points)).toBeLessThan(1),
      );
    }
  }
});
