import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { countStepsOnce, isEmptyDay, summarise } from '.';
import { healthApi } from '../api/club/health';

const ZONE = 'America/Sao_Paulo';
const DAYS = ['2027-05-10', '2027-05-11'];
const at = (time) => Date.parse(`2027-05-${time}:00-03:00`);
const span = (from, to, more = {}) => ({ start: at(from), end: at(to), ...more });
const totalsOf = (samples) =>
  summarise({ steps: [], sleep: [], workouts: [], ...samples }, DAYS, ZONE).filter(
    (day) => !isEmptyDay(day),
  );

describe('steps', () => {
  test.each([
    [
      'the same walk on a watch and a phone',
      [
        ['09:00', '10:00', 5000],
        ['09:00', '10:00', 4600],
      ],
      5000,
    ],
    [
      'a watch’s short samples inside a phone’s long one',
      [
        ['09:00', '09:10', 900],
        ['09:10', '09:20', 1000],
        ['09:00', '10:00', 2500],
      ],
      2500,
    ],
    [
      'walks that partly overlap',
      [
        ['09:00', '10:00', 6000],
        ['09:30', '10:30', 6000],
      ],
      9000,
    ],
    [
      'a phone left in the bag during a match',
      [
        ['09:00', '09:30', 3000],
        ['18:00', '19:00', 4000],
        ['18:00', '19:00', 20],
      ],
      7000,
    ],
    ['steps typed in by hand', [['12:00', '12:00', 800]], 800],
  ])('%s', (_, samples, expected) => {
    const steps = samples.map(([from, to, count]) =>
      span(`10T${from}`, `10T${to}`, { steps: count }),
    );
    expect(totalsOf({ steps })).toMatchObject([{ day: DAYS[0], steps: expected }]);
  });

  test('a walk across the city’s midnight is shared between the days', () => {
    const steps = [span('10T23:45', '11T00:45', { steps: 4000 })];
    expect(totalsOf({ steps }).map((day) => day.steps)).toEqual([1000, 3000]);
  });

  const oneDevice = fc
    .array(fc.tuple(fc.nat(50), fc.integer({ min: 1, max: 60 }), fc.nat(3000)), { maxLength: 25 })
    .map((walks) => {
      let clock = 0;
      return walks.map(([rest, length, steps]) => ({
        start: (clock += rest),
        end: (clock += length),
        steps,
      }));
    });
  const total = (samples) => sumBy(samples, ({ steps }) => steps);

  test('a second copy of every sample adds nothing', () => {
    fc.assert(
      fc.property(oneDevice, (watch) => {
        expect(total(countStepsOnce([...watch, ...watch]))).toBeCloseTo(total(watch));
      }),
      { seed: 8 },
    );
  });

  test('two devices give no less than either and no more than both, in any order', () => {
    fc.assert(
      fc.property(oneDevice, oneDevice, (watch, phone) => {
        const counted = total(countStepsOnce([...watch, ...phone]));
        expect(counted).toBeGreaterThan(Math.max(total(watch), total(phone)) - 0.01);
        expect(counted).toBeLessThan(total(watch) + total(phone) + 0.01);
        expect(total(countStepsOnce([...phone, ...watch]))).toBeCloseTo(counted);
      }),
      { seed: 8, numRuns: 300 },
    );
  });
});

test('a night counts once, without its waking, on the day it ends', () => {
  const watch = [span('10T22:30', '10T23:50'), span('11T00:20', '11T06:30')];
  expect(totalsOf({ sleep: [...watch, span('11T01:00', '11T07:00')] })).toEqual([
    { day: DAYS[1], steps: 0, sleepMinutes: 80 + 400, workouts: [] },
  ]);
});

test('a workout that two apps recorded is one, with the steps taken during it', () => {
  const [{ workouts }] = totalsOf({
    steps: [span('10T17:00', '10T20:00', { steps: 9000 })],
    workouts: [
      span('10T18:00', '10T19:20', { isRacketSport: false }),
      span('10T18:05', '10T19:30', { isRacketSport: true }),
    ],
  });
  expect(workouts).toEqual([
    { startsAt: '2027-05-10T21:00:00.000Z', minutes: 90, steps: 4500, isRacketSport: true },
  ]);
});

test('a watch left running and a mistyped count still make totals that the server takes', () => {
  const days = totalsOf({
    steps: [span('10T12:00', '10T12:00', { steps: 9e9 })],
    workouts: [span('10T10:00', '14T10:00', { isRacketSport: true })],
  });
  expect(healthApi.sync.body.shape.days.parse(days)).toMatchObject([
    { steps: 200_000, workouts: [{ minutes: 1440 }] },
  ]);
});
