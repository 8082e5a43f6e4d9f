/** Takes one typed entry apart: its players, its seed, and what else was written beside them. */
import { compact, partition } from 'es-toolkit/array';
import type { Discipline } from '../../profile';
import { foldForSearch } from '../../text';
import { withoutContacts } from './withoutContacts';

export interface Reading {
  players: string[];
  /** As it was written. */
  seed: string;
  /** What was left out and may matter, unlike a contact, a level or "paid". */
  unread: string[];
  /** A name was written as "Lima, Ana". */
  wasSurnameFirst?: boolean;
  /** Its comma or dash could as well mean something else, as in "Ana, Porto". */
  isGuess?: boolean;
}

const SEED_WORD =
  // eslint-disable-next-line letcord/translated-text -- matched in lists, never shown
  'seed(?:ed)?|cabe[çcz]a de (?:s[eé]rie|chave)|t[êe]te de s[ée]rie|testa di serie|setzplatz';
const SEED = new RegExp(
  `\\b(?:${SEED_WORD}) ?(?:n[oº°]?\\.?|[#:])? ?(\\d{1,3})\\b|\\b(\\d{1,3})(?:st|nd|rd|th|[ºª°.]) (?:${SEED_WORD})|[[(](\\d{1,3})[\\])](?! ?\\d{4})|#(\\d{1,3})\\b`,
  'iu',
);
const LEVEL =
  /\b(?:level|lvl|n[ií]vel|niveau|livello|ntrp|utr|lk)\.?:? ?\d+(?:[.,]\d+)?|\b\d{1,2}[./]\d{1,2}\b\+?/giu;
const UNRANKED = /(?<=[ (])NC(?=$|[ ),])/g;
const AMOUNT = /(?:R?\$|[€£]) ?\d+(?:[.,]\d+)?|\d+(?:[.,]\d+)? ?€/g;
const PAID = 'paid|unpaid|pag[oa]|pagad[oa]|pagat[oa]|payée?|bezahlt|confirmed|confirmad[oa]';
const PAID_AFTER_NAME = new RegExp(` (?:${PAID}|${PAID.toUpperCase()}|ok|OK)$`);
const HARMLESS = new RegExp(`^(?:${PAID}|payee?|ok|yes|no|sim|nao|si|oui|non|ja|nein|.?)$`);
const TEAM_LABEL = /^(?:team|pair|dupla|equip[aeo]|pareja|coppia|squadra|paar) ?(?:\d+| [a-z])$/;

const CLUB = /\b(?:[A-Z]?T[CV]|CT|[Cc]lube?|[Tt][eéê]nn?is|[Pp][aá]del)\b/;

const IN_BRACKETS = /\(([^()]*)\)|\[([^[\]]*)\]/g;
const BETWEEN_PARTS = /(?:^| )\p{Pd}+ ?|\p{Pd}+(?: |$)|:(?: |$)|[;|–—]/u;
const BETWEEN_PARTNERS = /\s[wc]\/|(?<!<)\/|\s[&+]\s|(?<=\p{L}{2})[&+](?=\p{Lu}\p{L})/u;
const JOINING_WORD = / (?:and|with|e|com|y|con|et|avec|und|u\.|mit) /i;
const PARTICLES = /^(?:(?:d[aeiou]s?|del|della|l[aeo]s?|v[ao]n|de[nr]) )+/i;
const INITIAL_LAST = /^([^ ,]+), (\p{Lu}\.?)$/u;
const SUFFIX = /^(?:jr|sr|ii|iii)\.?$/i;

const hasLetter = (text: string): boolean => /\p{L}/u.test(text);
const squeeze = (text: string): string => text.replace(/ +/g, ' ').trim();

const isCapitals = (text: string): boolean => text === text.toUpperCase();

export const isClub = (text: string): boolean => CLUB.test(text);
export const isTeamLabel = (text: string): boolean => TEAM_LABEL.test(foldForSearch(text));

/** A club is no name, and among names with capitals neither is a part without one. */
const isRemarkIn = (names: string, part: string): boolean =>
  isClub(part) || (/\p{Lu}/u.test(names) && !/\p{Lu}|\p{Lo}/u.test(part));

export const wordCount = (name: string): number => name.replace(PARTICLES, '').split(' ').length;

/** "Paid", "yes", a category's letter or "Team 1": it stands beside a name, and isn't one. */
export function isLabel(text: string): boolean {
  const folded = foldForSearch(text);
  return /^[ -~]*$/.test(folded) && (HARMLESS.test(folded) || isTeamLabel(text));
}

/** The one or two people of an entry. */
export function playersIn(entrantName: string): string[] {
  return compact(entrantName.split(BETWEEN_PARTNERS).map(squeeze));
}

/** "Ana e Bea" does; "Rui Brito e Cunha" doesn't. */
export function soundsLikePair(name: string): boolean {
  const [one, other] = name.split(JOINING_WORD);
  return Boolean(other) && (!/ [ey] /i.test(name) || wordCount(one) === wordCount(other));
}

/** Without the labels, unless there is nothing else. */
function partsOf(text: string, between: RegExp | string): string[] {
  const parts = compact(text.split(between).map(squeeze));
  const named = parts.filter((part) => !hasLetter(part) || !isLabel(part));
  return named.some(hasLetter) ? named : parts;
}

/** "LIMA" beside "Ana" does, and so does "van Dam". */
const looksLikeSurname = (part: string, other: string): boolean =>
  (isCapitals(part) && !isCapitals(other)) || (PARTICLES.test(part) && /^\p{Ll}/u.test(part));

class EntryReader implements Reading {
  players: string[];
  seed = '';
  unread: string[] = [];
  wasSurnameFirst = false;
  isGuess = false;

  constructor(
    text: string,
    discipline: Discipline | undefined,
    private readonly expectsSurnameFirst: boolean,
  ) {
    const bare = this.withoutAsides(text, discipline === 'doubles');
    const sides = discipline === 'doubles' ? this.pairIn(bare) : playersIn(bare);
    this.players = compact(sides.map((side) => this.personIn(side)));
    // In "Li, Bo / Gil, Eva" the commas have no other meaning left.
    if (this.wasSurnameFirst && sides.length > 1 && sides.every((side) => side.includes(','))) {
      this.isGuess = false;
    }
  }

  private withoutAsides(text: string, isPair: boolean): string {
    const takeSeed = (_: string, ...groups: unknown[]): string => {
      this.seed ||= String(groups.find(Boolean));
      return ' ';
    };
    return withoutContacts(text)
      .replace(SEED, takeSeed)
      .replace(AMOUNT, ' ')
      .replace(LEVEL, ' ')
      .replace(UNRANKED, ' ')
      .replace(/, ?(\d{1,3}) *(?=,|$)/, takeSeed)
      .replace(IN_BRACKETS, (_, round?: string, square?: string) => {
        const aside = squeeze(round ?? square ?? '');
        if (isPair && playersIn(aside).length === 2) return ` - ${aside} - `;
        if (!isLabel(aside)) this.unread.push(aside);
        return ' ';
      });
  }

  /** A slash is surer than a word, and a word than a dash or a comma. */
  private pairIn(text: string): string[] {
    const dashed = partsOf(text, BETWEEN_PARTS);
    const isSlashed = (part: string): boolean => playersIn(part).length > 1;
    const hasSurnamesFirst = (part: string): boolean =>
      isSlashed(part) && playersIn(part).every((name) => partsOf(name, ',').length === 2);
    const parts = dashed.flatMap((part) => (hasSurnamesFirst(part) ? part : partsOf(part, ',')));
    const pair = parts.find(isSlashed) ?? parts.find(soundsLikePair);
    if (pair) {
      this.unread.push(...parts.filter((part) => part !== pair));
      return isSlashed(pair) ? playersIn(pair) : pair.split(JOINING_WORD);
    }
    if (isSlashed(text)) return playersIn(text);
    const sides = dashed.length === 2 && parts.length === 4 ? dashed : parts;
    const [remarks, names] = partition(sides, (side) => isRemarkIn(text, side));
    this.unread.push(...remarks);
    // A word by itself may be a surname or a town. Two first names are joined by a dash, though.
    const loneWords = names.filter((name) => wordCount(name) === 1).length;
    this.isGuess =
      names.length === 2 &&
      (dashed.length === 1 ? loneWords > 0 : loneWords === 1) &&
      !text.split(/[,:\p{Pd}]/u).some(isTeamLabel);
    return names.length === 1 ? names[0].split(JOINING_WORD) : names;
  }

  private personIn(text: string): string {
    const [written = '', ...remarks] = partsOf(text, BETWEEN_PARTS);
    const parts = INITIAL_LAST.exec(written)?.slice(1) ?? partsOf(written, ',');
    const [first = '', ...rest] = parts.map((part) => this.withoutTail(part));
    let name = first;
    if (rest.length > 0 && SUFFIX.test(rest[0])) name = `${first} ${rest.shift()}`;
    else if (rest.length === 1 && this.isSurnameFirst(first, rest[0])) {
      this.isGuess ||= !looksLikeSurname(first, rest[0]);
      name = `${rest.shift()} ${first}`;
      this.wasSurnameFirst = true;
    }
    this.unread.push(...rest, ...remarks);
    return name;
  }

  /** A number after a whole name could be a level, an age or a seed. In "Guest 2" it is the name. */
  private withoutTail(part: string): string {
    return part.replace(PAID_AFTER_NAME, '').replace(/ \d{1,3}$/, (number, at: number) => {
      if (wordCount(part.slice(0, at)) === 1) return number;
      this.unread.push(number.trim());
      return '';
    });
  }

  /** "Lima, Ana" and "GARCÍA LÓPEZ, Ana" are. In "Ana Lima, Porto" the comma may start a remark. */
  private isSurnameFirst(before: string, after: string): boolean {
    if (isRemarkIn(before, after) || !hasLetter(before) || !hasLetter(after)) return false;
    return this.expectsSurnameFirst || wordCount(before) === 1 || looksLikeSurname(before, after);
  }
}

export function readEntry(
  text: string,
  discipline?: Discipline,
  { expectsSurnameFirst = false }: { expectsSurnameFirst?: boolean } = {},
): Reading {
  return new EntryReader(text, discipline, expectsSurnameFirst);
}
