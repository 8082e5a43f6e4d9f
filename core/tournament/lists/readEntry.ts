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
}

const SEED_WORD =
  'seed(?:ed)?|cabe[çcz]a de (?:s[eé]rie|chave)|t[êe]te de s[ée]rie|testa di serie|setzplatz';
const SEED = new RegExp(
  `\\b(?:${SEED_WORD}) ?(?:n[oº°]?\\.?|[#:])? ?(\\d{1,3})\\b|\\b(\\d{1,3})(?:st|nd|rd|th|[ºª°.]) (?:${SEED_WORD})|[[(](\\d{1,3})[\\])](?! ?\\d{4})|#(\\d{1,3})\\b`,
  'iu',
);
const LEVEL =
  /\b(?:level|lvl|n[ií]vel|niveau|livello|ntrp|utr|lk)\.?:? ?\d+(?:[.,]\d+)?|\b\d{1,2}[./]\d{1,2}\b\+?/giu;
const PAID = 'paid|unpaid|pag[oa]|pagad[oa]|pagat[oa]|payée?|bezahlt|confirmed|confirmad[oa]';
const PAID_AFTER_NAME = new RegExp(` (?:${PAID}|${PAID.toUpperCase()}|ok|OK)$`);
const HARMLESS = new RegExp(`^(?:${PAID}|payee?|ok|yes|no|sim|nao|si|oui|non|ja|nein|.?)$`);
const TEAM_LABEL = /^(?:team|pair|dupla|equip[aeo]|pareja|coppia|squadra|paar) ?(?:\d+| [a-z])$/;

const IN_BRACKETS = /\(([^()]*)\)|\[([^[\]]*)\]/g;
const BETWEEN_PARTS = /(?:^| )\p{Pd}+ ?|\p{Pd}+(?: |$)|:(?: |$)|[;|–—]/u;
const BETWEEN_PARTNERS = /(?<!<)\/|\s[&+]\s|(?<=\p{L}{2})[&+](?=\p{Lu}\p{L})/u;
const JOINING_WORD = / (?:and|with|e|com|y|con|et|avec|und|mit) /i;
const PARTICLES = /^(?:(?:d[aeiou]s?|del|della|l[aeo]s?|v[ao]n|de[nr]) )+/i;
const SUFFIX = /^(?:jr|sr|ii|iii)\.?$/i;

const hasLetter = (text: string): boolean => /\p{L}/u.test(text);
const squeeze = (text: string): string => text.replace(/ +/g, ' ').trim();

/** Among names with capitals, a part without one is no name. */
const isRemarkIn = (names: string, part: string): boolean =>
  /\p{Lu}/u.test(names) && !/\p{Lu}|\p{Lo}/u.test(part);

export const wordCount = (name: string): number => name.replace(PARTICLES, '').split(' ').length;

/** "Paid", "yes", a category's letter or "Team 1": it stands beside a name, and isn't one. */
export function isLabel(text: string): boolean {
  const folded = foldForSearch(text);
  return /^[ -~]*$/.test(folded) && (HARMLESS.test(folded) || TEAM_LABEL.test(folded));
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

class EntryReader implements Reading {
  players: string[];
  seed = '';
  unread: string[] = [];
  wasSurnameFirst = false;

  constructor(
    text: string,
    discipline: Discipline | undefined,
    private readonly expectsSurnameFirst: boolean,
  ) {
    const bare = this.withoutAsides(text, discipline === 'doubles');
    const sides = discipline === 'doubles' ? this.pairIn(bare) : playersIn(bare);
    this.players = compact(sides.map((side) => this.personIn(side)));
  }

  private withoutAsides(text: string, isPair: boolean): string {
    const takeSeed = (_: string, ...groups: unknown[]): string => {
      this.seed ||= String(groups.find(Boolean));
      return ' ';
    };
    return withoutContacts(text)
      .replace(SEED, takeSeed)
      .replace(LEVEL, ' ')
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
    return names.length === 1 ? names[0].split(JOINING_WORD) : names;
  }

  private personIn(text: string): string {
    const [written = '', ...remarks] = partsOf(text, BETWEEN_PARTS);
    const [first = '', ...rest] = partsOf(written, ',').map((part) => this.withoutTail(part));
    let name = first;
    if (rest.length > 0 && SUFFIX.test(rest[0])) name = `${first} ${rest.shift()}`;
    else if (rest.length === 1 && this.isSurnameFirst(first, rest[0])) {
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
    const isCapitals = (text: string): boolean => text === text.toUpperCase();
    if (isRemarkIn(before, after) || !hasLetter(before) || !hasLetter(after)) return false;
    if (this.expectsSurnameFirst || wordCount(before) === 1) return true;
    return isCapitals(before) && !isCapitals(after);
  }
}

export function readEntry(
  text: string,
  discipline?: Discipline,
  { expectsSurnameFirst = false }: { expectsSurnameFirst?: boolean } = {},
): Reading {
  return new EntryReader(text, discipline, expectsSurnameFirst);
}
