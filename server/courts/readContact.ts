import type { Contact } from '@core/api/contact';
import { Refusal } from '@core/api/errors';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Writes the number in international form. One typed without a prefix is read in this country. */
export function readContact(typed: Contact, country: string): Contact {
  if (!typed.phone) return typed;
  const phone = parsePhoneNumberFromString(
    typed.phone,
    isSupportedCountry(country) ? country : undefined,
  );
  if (!phone?.isValid()) throw new Refusal('invalid', 'Check this phone number.', 'contact.phone');
  return { ...typed, phone: phone.formatInternational() };
}
