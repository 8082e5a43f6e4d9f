import { hasPhoneDigits } from '../../text/phoneDigits';

const ADDRESS = /[^\s,;()<>/]{0,64}@[\w.-]{2,}|(?:https?:\/\/|www\.|wa\.me\/)\S+/giu;
const DIGIT_RUN =
  /\d[.,]\d+e\+\d+|(?:\(\+?\p{Nd}{2,5}\) ?|\+ ?)?\p{Nd}(?:(?:[ .]| ?[\p{Pd}/] ?| ?\(\p{Nd}{1,5}\) ?)?\p{Nd})+/giu;
const CONTACT_LABEL =
  /\b(?:t[eé]l(?:[eé](?:fon[eo]?|phone|m[oó]vel))?|tlm|tlf|cel(?:l|ular)?|mob(?:ile)?|m[oó]vil|ph(?:one)?|handy|whats(?:app)?|e-?mail)\b[.:]* ?(?=\0)/giu;

const isPhone = (run: string): boolean => /e/i.test(run) || hasPhoneDigits(run);

/** Without phone numbers, e-mail and links. No name has seven digits in a row, so no country is needed. */
export function withoutContacts(text: string): string {
  return text
    .replace(ADDRESS, '\0')
    .replace(DIGIT_RUN, (run) => (isPhone(run) ? '\0' : run))
    .replace(CONTACT_LABEL, '')
    .replace(/<\0>|\0/g, ' ');
}
