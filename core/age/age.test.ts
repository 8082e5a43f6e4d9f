import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ageOn, bandForAge } from '.';
import { daysAfter } from '../time';
import { dayOfTurning, nextBandChange } from './birthdays';
import { contradictsAge, UNDISCLOSED } from './storeRange';

const birthDates = fc.oneof(
  fc.nat(3000).map((days) => daysAfter('2008-01-01', days)),
  fc.constant('2012-02-29'),
);

test.each([
  [13, 'u14'],
  [14, 'u16'],
  [15, 'u16'],
  [16, 'u18'],
  [17, 'u18'],
  [18, 'adult'],
])('at %i the band is %s', (age, band) => {
  expect(bandForAge(age)).toBe(band);
});

test('a leap-day birthday falls on 1 March in other years', () => {
  expect(dayOfTurning(16, '2012-02-29')).toBe('2028-02-29');
  expect(dayOfTurning(18, '2012-02-29')).toBe('2030-03-01');
});

test('the next change of band is the first day with another band', () => {
  fc.assert(
    fc.property(birthDates, fc.nat(6 * 365), (birthDate, daysAsTeen) => {
      const today = daysAfter(dayOfTurning(13, birthDate), daysAsTeen);
      const bandOn = (day) => bandForAge(ageOn(day, birthDate));
      const change = nextBandChange(today, birthDate);
      expect(change === null).toBe(bandOn(today) === 'adult');
      if (!change) return;
      expect(bandOn(daysAfter(change.day, -1))).toBe(bandOn(today));
      expect(bandOn(change.day)).toBe(change.band);
      expect(change.band).not.toBe(bandOn(today));
    }),
    { seed: 7, numRuns: 500 },
  );
});

test.each([
  ['an adult whom the store puts under 18', 30, 13, 17, true],
  ['a youth whom the store puts at 18 or more', 15, 18, null, true],
  ['a youth whom the store puts under 13', 13, null, 12, true],
  ['a youth in another youth range', 17, 13, 15, false],
  ['an adult on their 18th birthday', 18, 18, null, false],
  ['a range that spans 18', 30, 16, 20, false],
])('the store’s range against %s', (_, age, lowerBound, upperBound, isMismatch) => {
  expect(contradictsAge({ lowerBound, upperBound }, age)).toBe(isMismatch);
});

test('neither a range that holds the age nor no answer is ever a mismatch', () => {
  fc.assert(
    fc.property(fc.integer({ min: 13, max: 99 }), fc.nat(13), fc.nat(20), (age, below, above) => {
      expect(contradictsAge({ lowerBound: age - below, upperBound: age + above }, age)).toBe(false);
      expect(contradictsAge(UNDISCLOSED, age)).toBe(false);
    }),
    { seed: 7 },
  );
});
