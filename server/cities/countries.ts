/** Countries' names in the reader's language. The phones' `Intl` has none. */
import { currentLocale } from '@core/language';
import { foldForSearch } from '@core/text';
import { memoize } from 'es-toolkit';
import { getCountries } from 'libphonenumber-js';

const namesIn = memoize((locale: string) => {
  const names = new Intl.DisplayNames(locale, { type: 'region' });
  return memoize((code: string) => names.of(code) ?? code);
});

export function nameOfCountry(code: string): string {
  return namesIn(currentLocale())(code);
}

/** The codes of those whose folded name starts with this. */
export function countriesStartingWith(typed: string): string[] {
  return getCountries().filter((code) => foldForSearch(nameOfCountry(code)).startsWith(typed));
}
