import countryToCurrency from 'country-to-currency';
import { code as findCurrency } from 'currency-codes';

export function isCurrency(code: string): boolean {
  return findCurrency(code)?.code === code;
}

/** From ISO 4217, not from `Intl`: devices disagree on some currencies, which would move the point. */
export function decimalsOf(currency: string): number {
  return findCurrency(currency)?.digits ?? 2;
}

/** What prices are in, in the country with this ISO 3166 code. */
export function currencyOf(country: string): string {
  const currency = (countryToCurrency as Record<string, string | undefined>)[country];
  return currency && isCurrency(currency) ? currency : 'USD';
}
