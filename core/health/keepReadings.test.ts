import { expect, test } from 'vitest';
import { keepReadings } from './keepReadings';

const workout = {
  startsAt: '2027-06-01T17:00:00.000Z',
  minutes: 90,
  steps: 4200,
  isRacketSport: true,
};
const stored = { day: '2027-06-01', steps: 9000, sleepMinutes: 420, workouts: [workout] };

test.each([
  ['steps', { steps: 0, workouts: [{ ...workout, steps: 0 }] }],
  ['sleep', { sleepMinutes: 0 }],
  ['workouts', { workouts: [] }],
])('a phone that may no longer read %s erases none', (_, unread) => {
  expect(keepReadings([{ ...stored, ...unread }], [stored])).toEqual([stored]);
});

test('a lower reading is a correction', () => {
  const lower = {
    ...stored,
    steps: 8000,
    sleepMinutes: 400,
    workouts: [{ ...workout, steps: 4000 }],
  };
  expect(keepReadings([lower], [stored])).toEqual([lower]);
});
