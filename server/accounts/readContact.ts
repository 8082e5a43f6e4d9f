import type { Contact } from '@core/api/contactDetails';
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { readPhone } from './phones';

/** Writes the number in international form. */
export function readContact(typed: Contact, country: string): Contact {
  if (!typed.phone) return typed;
  const phone = readPhone(typed.phone, country);
  if (!phone) throw new Refusal('invalid', t('Check this phone number.'), 'contact.phone');
  return { ...typed, phone: phone.formatInternational() };
}
