import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { warningPace } from './warningPace';

function secondsSpoken(troubleAt) {
  const isDue = warningPace();
  return range(900).filter((second) => isDue(troubleAt(second), second * 1000));
}

test('a lasting trouble is said less and less often', () => {
  expect(secondsSpoken(() => 'slow')).toEqual([5, 35, 95, 215, 455, 695]);
});

test('short trips out of the picture are never spoken of', () => {
  expect(secondsSpoken((second) => (second % 20 < 5 ? 'unseen' : null))).toEqual([]);
});

test('a new trouble doesn’t wait for the other', () => {
  expect(secondsSpoken((second) => ['unseen', 'slow'][Math.floor(second / 10)] ?? null)).toEqual([
    5, 15,
  ]);
});
