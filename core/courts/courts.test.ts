import { describe, expect, test } from 'vitest';
import { isLikelyDuplicate, isOpenAt, writePeriod, writeRating } from '.';

describe('opening hours', () => {
  const hours = [
    { weekdays: [1, 2, 3, 4], opens: '08:00', closes: '22:00' },
    { weekdays: [6], opens: '18:00', closes: '02:00' },
    { weekdays: [5], opens: '00:00', closes: '00:00' },
  ];

  test.each([
    ['Monday 07:59', '2025-06-02T07:59', false],
    ['Monday 08:00', '2025-06-02T08:00', true],
    ['Monday 22:00', '2025-06-02T22:00', false],
    ['Friday 03:00', '2025-06-06T03:00', true],
    ['Saturday 01:00', '2025-06-07T01:00', false],
    ['Sunday 01:59', '2025-06-08T01:59', true],
    ['Sunday 02:00', '2025-06-08T02:00', false],
  ])('%s on the city’s own clock', (_, wallClock, isOpen) => {
    expect(isOpenAt(hours, 'Asia/Tokyo', new Date(`${wallClock}+09:00`))).toBe(isOpen);
  });

  test.each([
    [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
    [[5, 4, 3, 2, 1], 'Mon–Fri'],
    [[0, 6], 'Sat, Sun'],
    [[1, 4, 5, 6, 0], 'Mon, Thu–Sun'],
  ])('days %j read as %s', (weekdays, days) => {
    expect(writePeriod({ ...hours[0], weekdays }, 'en-GB')).toEqual({
      days,
      times: '08:00 – 22:00',
    });
  });
});

test.each([
  ['Anything', 100, true],
  ['Anything', 300, false],
  ['Clube de Ténis do JAMOR', 1500, true],
  ['Jamor Tennis Courts', 2500, false],
  ['Belém Tennis Courts', 500, false],
])('%s at %i m duplicates Jamor Tennis Courts: %s', (name, metres, isLikely) => {
  const listed = { name: 'Jamor Tennis Courts', pin: { lat: 38.7, lng: -9.25 } };
  const draft = { name, pin: { lat: 38.7 + metres / 111_000, lng: -9.25 } };
  expect([isLikelyDuplicate(listed, draft), isLikelyDuplicate(draft, listed)]).toEqual([
    isLikely,
    isLikely,
  ]);
});

test('an average is rounded to one decimal, a half upward', () => {
  expect([4, 4.35, 4.349, 4.95].map(writeRating)).toEqual(['4.0', '4.4', '4.3', '5.0']);
});
