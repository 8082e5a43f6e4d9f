import { compact, uniq } from 'es-toolkit';
import {
  getCountries,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js';

/** A valid number, or nothing. One typed without a prefix is read in this country. */
export function readPhone(typed: string, country: string): PhoneNumber | undefined {
  const phone = parsePhoneNumberFromString(
    typed,
    isSupportedCountry(country) ? country : undefined,
  );
  return phone?.isValid() ? phone : undefined;
}

/** In E.164 form, every valid number that this could be in some country, this country's first. */
export function readPhoneAnywhere(typed: string, country: string): string[] {
  const countries = typed.includes('+') ? [country] : [country, ...getCountries()];
  return uniq(compact(countries.map((each) => readPhone(typed, each)?.number)));
}
