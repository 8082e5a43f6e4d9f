import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import {
  currencyOf,
  formatMoney,
  LARGEST_AMOUNT,
  money,
  percentOff,
  readAmount,
  writeAmount,
} from '.';
import { readLocaleFrom, USUAL_LOCALES } from '../language';

const anyMoney = fc.record({
  amount: fc.integer({ min: 0, max: LARGEST_AMOUNT }),
  currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
});

test.each([
  ['18', 'EUR', 1800],
  [' 16,20 ', 'EUR', 1620],
  ['16.2', 'EUR', 1620],
  ['.5', 'EUR', 50],
  ['18.', 'EUR', 1800],
  ['0', 'EUR', 0],
  ['19.99', 'USD', 1999],
  ['€ 1.200,50', 'EUR', 120050],
  ['1,200.50 eur', 'EUR', 120050],
  ['1 200', 'EUR', 120000],
  ['1’200.50', 'CHF', 120050],
  ['R$ 80', 'BRL', 8000],
  ['1,20,000', 'INR', 12000000],
  ['2,500', 'JPY', 2500],
  ['1.250', 'KWD', 1250],
  ['18,-', 'EUR', 1800],
  ['２５００', 'JPY', 2500],
])('reads %j in %s as %i', (typed, currency, amount) => {
  expect(readAmount(typed, currency)).toEqual({ ok: true, money: { amount, currency } });
});

test.each([
  ['1.200', 'EUR', /two amounts/],
  ['1.2345', 'EUR', /at most 2 decimals/],
  ['10.5', 'JPY', /whole amount/],
  ['-5', 'EUR', /in digits/],
  ['10-15', 'EUR', /in digits/],
  ['1e3', 'EUR', /in digits/],
  ['€', 'EUR', /in digits/],
  ['9'.repeat(400), 'EUR', /too large/],
])('refuses %j in %s, and says why', (typed, currency, reason) => {
  expect(readAmount(typed, currency)).toEqual({ ok: false, reason: expect.stringMatching(reason) });
});

test.each([
  ['en-GB', '1216.20'],
  ['pt-BR', '1216,20'],
  ['es-ES', '1216,20'],
  ['es-MX', '1216.20'],
])('in %s an amount is written as %s, and reads back the same', (locale, written) => {
  readLocaleFrom(() => locale);
  onTestFinished(() => readLocaleFrom(() => USUAL_LOCALES.en));
  expect(writeAmount({ amount: 121_620, currency: 'EUR' })).toBe(written);
  fc.assert(
    fc.property(anyMoney, (price) => {
      expect(readAmount(writeAmount(price), price.currency)).toEqual({ ok: true, money: price });
    }),
    { seed: 1 },
  );
});

test('a discount leaves whole minor units, within half a unit of the exact price', () => {
  fc.assert(
    fc.property(anyMoney, fc.constantFrom(10, 25), (price, percent) => {
      const { amount } = money.parse(percentOff(price, percent));
      expect(Math.abs(amount * 100 - price.amount * (100 - percent))).toBeLessThanOrEqual(50);
    }),
    { seed: 1 },
  );
  expect(percentOff({ amount: 1805, currency: 'EUR' }, 10).amount).toBe(1624);
});

test.each([
  [1800, 'EUR', '€18'],
  [1620, 'EUR', '€16.20'],
  [2500, 'JPY', '¥2,500'],
])('writes %i %s as %s', (amount, currency, written) => {
  expect(formatMoney({ amount, currency }, 'en-US')).toBe(written);
});

test('a country gives its currency', () => {
  expect(['PT', 'BR', 'JP', 'ZZ'].map(currencyOf)).toEqual(['EUR', 'BRL', 'JPY', 'USD']);
});
