import { t } from '../language';
import { decimalsOf } from './currencies';
import { LARGEST_AMOUNT, type Money } from './money';

export type AmountReading = { ok: true; money: Money } | { ok: false; reason: string };

const SYMBOL = /[A-Z]{0,2}\p{Currency_Symbol}/gu;
/** As in "18,-". */
const NO_CENTS = /[.,][-–]$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
/** One mark between the groups, which in India are pairs, and another before any decimals. */
const GROUPED = /^([1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

const refuse = (reason: string): AmountReading => ({ ok: false, reason });

/** Reads an amount as people type it: "18", "16,20", "€ 1.200,50", "1,200.50 EUR". */
export function readAmount(typed: string, currency: string): AmountReading {
  const decimals = decimalsOf(currency);
  const text = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(currency, '')
    .replace(SYMBOL, '')
    .trim()
    .replace(NO_CENTS, '');
  const match = GROUPED.exec(text) ?? PLAIN.exec(text);
  if (!match || !/\d/.test(text)) return refuse(t('Enter an amount in digits, such as 18.'));

  const whole = match[1].replace(/\D/g, '');
  if (decimals > 0 && THOUSANDS_OR_DECIMALS.test(text)) {
    // Where a coin is a thousandth, "1.250" is how a price is written.
    if (decimals === 3) return { ok: true, money: { amount: Number(whole), currency } };
    return refuse(
      t('“{text}” could mean two amounts. Write {whole}, or use {decimals} decimals.', {
        text,
        whole,
        decimals,
      }),
    );
  }

  const fraction = (match.at(-1) ?? '').replace(/0+$/, '');
  if (fraction.length > decimals) {
    return refuse(
      decimals === 0
        ? t('Use a whole amount.')
        : t('Use at most {decimals} decimals.', { decimals }),
    );
  }
  const amount = Number(whole + fraction.padEnd(decimals, '0'));
  return amount > LARGEST_AMOUNT
    ? refuse(t('This amount is too large.'))
    : { ok: true, money: { amount, currency } };
}
