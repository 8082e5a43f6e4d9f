import {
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
