import { describe, expect, test } from 'vitest';
import { membershipState, yearlySavingPercent } from '.';

describe('a membership’s state', () => {
  // Europe's clocks go forward during this grace.
  const expiresAt = new Date('2027-03-27T12:00:00Z');

  test.each([
    ['2027-03-27T11:59:59.999Z', 'active'],
    ['2027-03-27T12:00:00.000Z', 'grace'],
    ['2027-03-30T11:59:59.999Z', 'grace'],
    ['2027-03-30T12:00:00.000Z', 'expired'],
  ])('at %s is %s', (now, state) => {
    expect(membershipState(expiresAt, new Date(now))).toBe(state);
  });
});

test.each([
  [{ monthly: 699, yearly: 5999 }, 28],
  [{ monthly: 1000, yearly: 6000 }, 50],
  [{ monthly: 500, yearly: 7000 }, 0],
  [{ yearly: 5999 }, 0],
])('plans at %o save %i%% a year', (prices, percent) => {
  const offers = Object.entries(prices).map(([plan, amount]) => ({
    plan,
    price: { amount, currency: 'EUR' },
  }));
  expect(yearlySavingPercent(offers)).toBe(percent);
});
