import { expect, test } from 'vitest';
import { timelineOf } from './timeline';

const sent = (id, senderId, sentAt) => ({ id, sender: { id: senderId }, sentAt });
const unsent = (id, queuedAt) => ({ id, ownerId: 'ana', queuedAt });
const outline = (rows) =>
  rows.toReversed().map(({ id, opensDay, opensRun }) => [id, opensDay, opensRun]);

test('days turn over on the city’s clock, and runs with the sender', () => {
  const messages = [
    sent('a', 'ana', '2026-03-01T14:58:00Z'),
    sent('b', 'ana', '2026-03-01T14:59:00Z'),
    sent('c', 'ana', '2026-03-01T15:00:00Z'),
    sent('d', 'rui', '2026-03-01T15:01:00Z'),
  ];
  expect(outline(timelineOf(messages, [], 'Asia/Tokyo'))).toEqual([
    ['a', '2026-03-01', true],
    ['b', null, false],
    ['c', '2026-03-02', true],
    ['d', null, true],
  ]);
});

test('what waits comes last, shows once if it has arrived, and never turns the day back', () => {
  const waiting = [unsent('a', '2026-03-01T10:00:00Z'), unsent('b', '2026-03-01T10:01:00Z')];
  expect(outline(timelineOf([sent('a', 'ana', '2026-03-02T09:00:00Z')], waiting, 'UTC'))).toEqual([
    ['a', '2026-03-02', true],
    ['b', null, false],
  ]);
});
