import { Refusal } from '@core/api/errors';
import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js';

const EMAIL = /\S@[\p{L}\d-]+\.\p{L}/u;
// Some countries have numbers as short as a price or a postcode.
const FEWEST_DIGITS = 8;

function holdsContact(text: string, country: string): boolean {
  const phones = findPhoneNumbersInText(text, isSupportedCountry(country) ? country : undefined);
  return (
    EMAIL.test(text) || phones.some(({ number }) => number.nationalNumber.length >= FEWEST_DIGITS)
  );
}

/** Youth read these fields, and an adult's contact must reach only their guardian. */
export function refuseStrayContact(fields: Record<string, string>, country: string): void {
  const field = Object.keys(fields).find((name) => holdsContact(fields[name], country));
  if (field) {
    const reason = 'Put phone numbers and e-mail under Contact. Teenagers can read this field.';
    throw new Refusal('invalid', reason, field);
  }
}
