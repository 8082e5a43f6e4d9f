import { expect, test } from 'vitest';
import { canGoOn } from './session';
import { longestRally } from './strokes';

test.each([
  ['no strokes', {}, 0],
  ['strokes up to five seconds apart', { 0: 'serve', 3: 'forehand', 8: 'volley' }, 3],
  ['a longer wait', { 0: 'forehand', 6: 'forehand', 9: 'backhand' }, 2],
  ['a second serve', { 0: 'serve', 4: 'serve', 7: 'forehand' }, 2],
])('the longest rally with %s', (_, typesBySecond, expected) => {
  const strokes = Object.entries(typesBySecond).map(([second, type]) => ({
    t: second * 1000,
    type,
  }));
  expect(longestRally(strokes)).toBe(expected);
});

test.each([
  ['10:20', '10:50', true],
  ['10:20', '10:51', false],
  ['13:59', '14:00', true],
  ['14:00', '14:01', false],
])('a session begun at 10:00 and alive at %s can go on at %s: %s', (alive, now, expected) => {
  const at = (time) => `2026-05-04T${time}:00Z`;
  expect(canGoOn({ startedAt: at('10:00'), endedAt: at(alive) }, new Date(at(now)))).toBe(expected);
});
