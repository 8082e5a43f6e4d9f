import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasRoomFor, nextInLine, nextWeeklyDay, weekMoveRefusal } from '.';
import { GENDERS } from '../profile';
import { daysAfter, instantAt } from '../time';

const seeded = { seed: 20 };
const DAY_MS = 86_400_000;

test('the next date is the first to come on the same weekday, in any zone', () => {
  const zone = fc.constantFrom('Europe/Lisbon', 'America/Santiago', 'Australia/Lord_Howe');
  const time = fc.constantFrom('00:00', '01:30', '02:15', '19:00', '23:30');
  fc.assert(
    fc.property(zone, time, fc.nat(730), fc.nat(24 * 40), (zone, time, offset, hoursLate) => {
      const usual = { day: daysAfter('2027-01-01', offset), time, skippedDays: [] };
      const now = new Date(+instantAt(zone, usual.day, time) + hoursLate * 3_600_000);
      const day = nextWeeklyDay(zone, usual, now);
      expect(((+new Date(day) - +new Date(usual.day)) / DAY_MS) % 7).toBe(0);
      expect(+instantAt(zone, day, time)).toBeGreaterThan(+now);
      expect(+instantAt(zone, daysAfter(day, -7), time)).toBeLessThanOrEqual(+now);
    }),
    seeded,
  );
});

test.each([
  ['2027-06-01T22:59Z', false],
  ['2027-06-01T23:00Z', true],
  ['2027-06-14T22:59Z', true],
  ['2027-06-14T23:00Z', false],
])('a Lisbon game of 8 June may move to %s: %s', (to, mayMove) => {
  expect(weekMoveRefusal('Europe/Lisbon', '2027-06-08', new Date(to)) === null).toBe(mayMove);
});

test('a waiting list fills every place that it can, and passes over nobody who fits', () => {
  const queue = fc.array(fc.record({ gender: fc.constantFrom(...GENDERS) }), {
    maxLength: 30,
    size: 'max',
  });
  const rule = fc.constantFrom('any' as const, 'mixed' as const);
  fc.assert(
    fc.property(queue, rule, fc.integer({ min: 2, max: 24 }), (queue, genderRule, places) => {
      const chosen = nextInLine({ places, placesLeft: places, genderRule }, [], queue);
      const after = { places, placesLeft: places - chosen.length, genderRule };
      const left = queue.filter((player) => !chosen.includes(player));
      expect(after.placesLeft).toBeGreaterThanOrEqual(0);
      expect(left.filter((player) => hasRoomFor(after, chosen, player))).toEqual([]);
      if (genderRule === 'any') expect(chosen).toEqual(queue.slice(0, places));
      for (const gender of genderRule === 'mixed' ? GENDERS : []) {
        const alike = chosen.filter((player) => player.gender === gender);
        expect(alike.length).toBeLessThanOrEqual(Math.ceil(places / 2));
      }
    }),
    seeded,
  );
});
