import { expect, test } from 'vitest';
import { workoutsOfMatches } from '.';

const at = (time) => `2027-05-10T${time}:00Z`;
const match = (logged, agreed?) => ({
  loggedAt: Date.parse(at(logged)),
  agreedAt: agreed && Date.parse(at(agreed)),
});
const tennis = (time, minutes) => ({ startsAt: at(time), minutes, steps: 0, isRacketSport: true });
const other = (time, minutes) => ({ ...tennis(time, minutes), isRacketSport: false });

test.each([
  [
    'the racket workout, not the run',
    [match('21:00')],
    [other('07:00', 120), tennis('18:00', 80)],
    [1],
  ],
  [
    'the long one, not the warm-up',
    [match('21:00')],
    [tennis('17:30', 15), tennis('18:00', 80)],
    [1],
  ],
  [
    'nothing begun after it was logged',
    [match('12:00')],
    [tennis('10:00', 60), tennis('15:00', 90)],
    [0],
  ],
  [
    'any workout at the agreed time',
    [match('21:00', '18:00')],
    [tennis('09:00', 120), other('18:10', 70)],
    [1],
  ],
  ['the racket workout if the time moved', [match('21:00', '18:00')], [tennis('09:00', 120)], [0]],
  [
    'its own turn of two',
    [match('21:00'), match('21:05')],
    [tennis('10:00', 60), tennis('14:40', 10), tennis('15:00', 90)],
    [0, 2],
  ],
  [
    'none that another has',
    [match('21:00'), match('21:05', '18:00')],
    [tennis('18:00', 80)],
    [null, 0],
  ],
  ['none on a day with only a run', [match('21:00')], [other('07:00', 40)], [null]],
])('a match takes %s', (_, matches, workouts, expected) => {
  expect(workoutsOfMatches(matches, workouts)).toEqual(expected);
});
