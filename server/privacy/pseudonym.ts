import { formerUser } from '@core/api/texts';
import { compact, escapeRegExp } from 'es-toolkit';
import { findPhoneNumbersInText, parsePhoneNumberWithError } from 'libphonenumber-js';
import type { Viewer } from '../accounts/viewer';

type Identity = Pick<Viewer, 'id' | 'name' | 'email' | 'phone'>;

const codeOf = (userId: string): string => userId.slice(0, 4).toUpperCase();

/** Lets an operator see that two reports concern the same former user, and no more. */
export function pseudonymFor(userId: string): string {
  return `${formerUser()} ${codeOf(userId)}`;
}

function spellingsOfPhone(text: string, phone: string | null): string[] {
  if (!phone) return [];
  return findPhoneNumbersInText(text, parsePhoneNumberWithError(phone).country)
    .filter(({ number }) => number.number === phone)
    .map(({ startsAt, endsAt }) => text.slice(startsAt, endsAt));
}

/** The text with the user's address and name replaced by their pseudonym's code, which is in no language. */
export function underPseudonym(text: string, { id, name, email, phone }: Identity): string {
  const words = name.split(/\s+/);
  const parts = words.filter((word) => words.length > 1 && word.length > 1);
  const spellings = compact([email, ...spellingsOfPhone(text, phone), words.join(' '), ...parts]);
  if (spellings.length === 0) return text;
  const anySpelling = spellings.map(escapeRegExp).join('|').replaceAll(' ', '\\s+');
  // "Will" alone is his name, but "will" is part of what was said.
  const isPlainWord = (found: string): boolean =>
    parts.some((part) => part !== found && part.toLowerCase() === found);
  return text.replace(new RegExp(`(?<!\\p{LC})(?:${anySpelling})(?!\\p{LC})`, 'giu'), (found) =>
    isPlainWord(found) ? found : `[#${codeOf(id)}]`,
  );
}
