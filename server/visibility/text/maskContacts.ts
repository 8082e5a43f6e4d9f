/** Hides phone numbers, mail and web addresses and handles in a name or a street address. */
import { digitsOf, hasPhoneDigits } from '@core/text/phoneDigits';
import { isSupportedCountry, isValidPhoneNumber } from 'libphonenumber-js/mobile';
import { parse } from 'tldts';

const MASK = '•••';

const SPELLED_DOT =
  /\s*[([{]\s*(?:\.|dot|ponto|punto)\s*[)\]}]\s*|\s+(?:\.|dot)\s*(?=\b\p{L})|。/giu;
const SPELLED_AT = /\s*[([{]\s*(?:@|at|arroba)\s*[)\]}]\s*|\s+arroba\s+/giu;
const MAIL_OR_HANDLE = /\S*@\S+|\S+@\s+\S+|\S+\s+@\s+\S+\.\p{L}\S*|#\p{L}\S+|\S*[\p{L}\d]_\S*/gu;
const NETWORKS =
  // eslint-disable-next-line letcord/translated-text -- a pattern
  'insta(?:gram)?|ig|snap(?:chat)?|tik ?tok|telegram|whats ?app|wpp|discord|facebook|fb|skype|kik|wechat|twitter|gmail|hotmail';
const ON_A_NETWORK = new RegExp(
  String.raw`(?:\S+\s+(?:on|at|no|en|@)\s+)?(?<![\p{L}\d])(?:${NETWORKS})(?!\p{L})[\s:=@-]*\S*`,
  'giu',
);
const DOTTED_WORD = /[\p{L}\d-]+(?:\.[\p{L}\d-]+)+/gu;

const isWebAddress = (word: string): boolean =>
  word.includes('://') || (word.match(DOTTED_WORD) ?? []).some((host) => parse(host).isIcann);

const DATE = String.raw`(?:[0-2]?\d|3[01])[./-](?:[0-2]?\d|3[01])[./-]20\d\d|20\d\d-[01]\d-[0-3]\d|20\d\d ?[-/–] ?(?:20)?\d\d`;
const POSTCODE = String.raw`\d{5}-\d{3,4}|\d{4}-\d{3}|\d{3}-\d{4}|\d{4,6}`;
const alone = (pattern: string): RegExp => new RegExp(String.raw`(?<!\d)(?:${pattern})(?!\d)`, 'g');
const DATES = alone(DATE);
const POSTCODES = alone(POSTCODE);
/** A postcode, with the house number that may stand before it. */
const STREET_NUMBERS = new RegExp(
  String.raw`^(?:\d{1,5}(?:-\d{1,3})?(?:, | - | – ))?(?:${POSTCODE})$`,
);
const DIGIT_RUN = /\+?\(?\p{Nd}(?:(?:[^\p{L}\p{Nd}]{0,3}| ?\p{L} ?)\p{Nd})*/gu;
const MOST_LOOSE_DIGITS = 8;

const undated = (text: string): string => text.replace(DATES, '');

function maskNumbers(text: string, country: string): string {
  const isMobile = (part: string): boolean =>
    isSupportedCountry(country) && isValidPhoneNumber(digitsOf(part), country);
  const isPhone = (run: string): boolean =>
    isMobile(run) || (hasPhoneDigits(undated(run)) && !STREET_NUMBERS.test(run));
  const masked = text.replace(DIGIT_RUN, (run) => (isPhone(run) ? MASK : run));
  // A number can also be spread between words.
  const postcode = undated(masked).match(POSTCODES)?.at(-1) ?? '';
  const loose = digitsOf(undated(masked)).length - digitsOf(postcode).length;
  return loose > MOST_LOOSE_DIGITS ? masked.replace(DIGIT_RUN, MASK) : masked;
}

/** Text without a contact comes back as it was. `country` is where a mobile number would be dialled. */
export function maskContacts(text: string, country: string): string {
  const plain = text
    .normalize('NFKC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(SPELLED_DOT, '.')
    .replace(SPELLED_AT, '@');
  const withoutAddresses = plain
    .replace(MAIL_OR_HANDLE, MASK)
    .replace(/\S+/g, (word) => (isWebAddress(word) ? MASK : word))
    .replace(ON_A_NETWORK, MASK);
  const masked = maskNumbers(withoutAddresses, country);
  return masked === plain ? text : masked;
}
