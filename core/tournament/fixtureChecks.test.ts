import { expect, test } from 'vitest';
import { findClash, makeDraw, nextFixtureOf, USUAL_RULES, viewDraw } from '.';

// Its fixtures are A-D, B-C, A-C, D-B, A-B and C-D.
const draw = makeDraw([...'ABCD'], { ...USUAL_RULES, format: 'league' });
const booking = {
  no: 2,
  version: 0,
  playedOn: null,
  court: 'Court 1',
  startsAt: '2030-01-01T10:00:00Z',
};
const view = viewDraw({ ...draw, roundDays: [], bookings: [booking] }, String);

test.each([
  ['the same court', 3, 'court 1', '10:15', 2],
  ['the same player', 0, 'Court 2', '10:00', 2],
  ['another court', 3, 'Court 2', '10:00', undefined],
  ['a later time', 0, 'Court 1', '10:30', undefined],
  ['its own booking', 2, 'Court 1', '10:00', undefined],
])('a clash is judged rightly for %s', (_, no, court, time, clash) => {
  const start = new Date(`2030-01-01T${time}:00Z`);
  expect(findClash(view, { ...view.fixtures[no], court }, start)?.no).toBe(clash);
});

test('the next fixture is the first with a time, or else the first in the draw', () => {
  expect(['A', 'B'].map((id) => nextFixtureOf(view, id).no)).toEqual([2, 1]);
});
