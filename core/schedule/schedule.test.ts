import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dayIn, timeIn } from '../time';
import { clashWith, isScoreDue, nextMatch, suggestTimes, widgetMatch, widgetTimeline } from '.';

const at = (dayAndTime: string) => new Date(`2027-03-${dayAndTime}Z`);
const match = (dayAndTime: string) => ({ startsAt: at(dayAndTime).toISOString() });
const evening = match('10T18:00');

describe('the widget', () => {
  test.each([
    ['09T17:59:59', false],
    ['09T18:00', true],
    ['10T19:59', true],
    ['10T20:00', true],
    ['10T20:00:01', false],
    ['10T20:01', false],
  ])('with a match on the 10th at 18:00, at %s shows it: %s', (now, isShown) => {
    expect(widgetMatch([evening], at(now))).toBe(isShown ? evening : null);
  });

  test('prefers the match that began last, and else the soonest', () => {
    const later = match('10T19:00');
    expect(widgetMatch([later, evening], at('10T12:00'))).toBe(evening);
    expect(widgetMatch([later, evening], at('10T18:30'))).toBe(evening);
    expect(widgetMatch([later, evening], at('10T19:00'))).toBe(later);
  });

  test('has a timeline that agrees with the rule at every later instant', () => {
    const start = at('01T00:00');
    const halfHours = (count: number) => new Date(+start + count * 1_800_000);
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: -6, max: 200 }), { maxLength: 5 }),
        fc.nat(220),
        fc.nat(1),
        (starts, step, extraMs) => {
          const matches = starts.map((count) => ({ startsAt: halfHours(count) }));
          const then = new Date(+halfHours(step) + extraMs);
          const entry = widgetTimeline(matches, start).findLast(({ from }) => from <= then);
          expect(entry.match).toBe(widgetMatch(matches, then));
        },
      ),
      { seed: 7, numRuns: 500 },
    );
  });
});

test('Home also shows a match that is days away', () => {
  expect(nextMatch([evening], at('01T09:00'))).toBe(evening);
});

test.each([
  ['10T16:00', false],
  ['10T16:01', true],
  ['10T19:59', true],
  ['10T20:00', false],
])('a match at %s clashes with one at 18:00: %s', (planned, clashes) => {
  expect(clashWith([evening], match(planned))).toBe(clashes ? evening : undefined);
});

test.each([
  ['10T18:59', false],
  ['10T19:00', true],
  ['17T18:00', true],
  ['17T18:01', false],
])('at %s the score is due: %s', (now, isDue) => {
  expect(isScoreDue(evening, at(now))).toBe(isDue);
});

describe('suggested times', () => {
  const slot = (weekday, startHour, endHour) => ({ weekday, startHour, endHour });

  test('keep to the city’s clock across the change to summer time', () => {
    const times = suggestTimes(
      [[slot(1, 17, 21)], [slot(1, 18, 22)]],
      [],
      'Europe/Lisbon',
      at('20T12:00'),
    );
    expect(times.slice(0, 2)).toEqual([at('22T18:00'), at('29T17:00')]);
  });

  test('move past an agreed match, and past what is too soon', () => {
    const wednesdays = [slot(3, 17, 22)];
    expect(suggestTimes([wednesdays], [evening], 'UTC', at('09T12:00'))[0]).toEqual(at('10T20:00'));
    expect(suggestTimes([wednesdays], [], 'UTC', at('10T16:30'))[0]).toEqual(at('10T19:00'));
  });

  test('are in order, and everyone is free at each', () => {
    const week = fc.array(
      fc
        .tuple(fc.nat(6), fc.integer({ min: 5, max: 20 }), fc.integer({ min: 1, max: 4 }))
        .map(([weekday, hour, length]) => slot(weekday, hour, hour + length)),
      { minLength: 5, maxLength: 14 },
    );
    const zone = fc.constantFrom(
      'Europe/Lisbon',
      'America/Los_Angeles',
      'Asia/Kolkata',
      'Pacific/Auckland',
    );
    fc.assert(
      fc.property(week, week, zone, (mine, theirs, timeZone) => {
        const times = suggestTimes([mine, theirs], [], timeZone, at('10T23:30'));
        expect(times).toEqual([...times].sort((a, b) => +a - +b));
        for (const time of times) {
          const day = new Date(dayIn(timeZone, time)).getUTCDay();
          const hour = parseInt(timeIn(timeZone, time));
          const holds = (own) => own.weekday === day && own.startHour <= hour && hour < own.endHour;
          expect([mine.some(holds), theirs.some(holds)]).toEqual([true, true]);
        }
      }),
      { seed: 7 },
    );
  });
});
