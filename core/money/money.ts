import { memoize } from 'es-toolkit/function';
import { z } from 'zod';
import { currentLocale, tError } from '../language';
import { decimalsOf, isCurrency } from './currencies';

/** Fits a PostgreSQL integer. */
export const LARGEST_AMOUNT = 2_000_000_000;

export const money = z.object({
  /** In whole minor units, such as cents. */
  amount: z
    .int(tError('Check this amount.'))
    .min(0)
    .max(LARGEST_AMOUNT, tError('This amount is too large.')),
  currency: z.stringFormat('currency', isCurrency, tError('Choose a currency.')),
});
export type Money = z.infer<typeof money>;

/** Rounds to the nearest minor unit, and a half in the buyer's favour. */
export function percentOff({ amount, currency }: Money, percent: number): Money {
  return { amount: amount - Math.round((amount * percent) / 100), currency };
}

function majorUnits({ amount, currency }: Money): number {
  return amount / 10 ** decimalsOf(currency);
}

const shownDecimals = (price: Money): number =>
  Number.isInteger(majorUnits(price)) ? 0 : decimalsOf(price.currency);

/** As it stands in a text field: "18", "16.20" or, in Portuguese, "16,20". */
export function writeAmount(price: Money): string {
  return majorUnits(price).toLocaleString(currentLocale(), {
    useGrouping: false,
    minimumFractionDigits: shownDecimals(price),
  });
}

// Building a formatter is slow, and a list uses the same one for every row.
const formatter = memoize(
  ([locale, currency, decimals]: [string, string, number]) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    }),
  { getCacheKey: String },
);

/** "€18" or "€16.20", in the reader's locale unless one is given. */
export function formatMoney(price: Money, locale: string = currentLocale()): string {
  return formatter([locale, price.currency, shownDecimals(price)]).format(majorUnits(price));
}
