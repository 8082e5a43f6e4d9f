/** Reads a list of entrants as people paste it from a chat or a sheet, or save it as CSV. */
import { foldForSearch } from '../../text';
import { readRows, type ListRow } from './readRows';
import { LONGEST_NAME, MOST_ENTRANTS } from '../rules';

export const LONGEST_LIST = 100_000;

export interface ListedEntrant {
  /** A pair is "A / B". */
  name: string;
  seed?: number;
}

export interface ListProblem {
  /** From 1; 0 for the list as a whole. */
  line: number;
  /** The index of the entrant that it casts doubt on. Without one, the line was left out. */
  entrant?: number;
  message: string;
}

export interface EntrantList {
  entrants: ListedEntrant[];
  problems: ListProblem[];
}

const BRACKETED_SEED = /^[[(](\d+)[\])]|[[(](\d+)[\])]$/;
const WRITTEN_SEED = /^#?(\d+)(?:[.,]0*|o|°|st|nd|rd|th)?$/;
const NO_SEED = /^(?:[-–—0]?|n\/?a|null|none)$/i;
const BETWEEN_PARTNERS = /(?<!<)\/|\s[&+]\s/;

/** The one or two people of an entry. */
export function playersIn(entrantName: string): string[] {
  return entrantName
    .split(BETWEEN_PARTNERS)
    .map((name) => name.trim())
    .filter(Boolean);
}

export const pairName = (names: string[]): string => names.join(' / ');

function whyLeftOut(players: string[], taken: number): string | undefined {
  if (players.length === 0) return 'This line has no name.';
  if (/^totals?:?$/i.test(players[0])) return 'This line is a total.';
  if (players.length > 2) return 'This line has more than two names.';
  if (players.some(({ length }) => length > LONGEST_NAME)) return 'This is too long for a name.';
  if (taken === MOST_ENTRANTS) return `An event takes at most ${MOST_ENTRANTS} entrants.`;
  return undefined;
}

function readSeed(written: string, before: ListedEntrant[]): { seed?: number; doubt?: string } {
  if (NO_SEED.test(written)) return {};
  const seed = Number(WRITTEN_SEED.exec(written.normalize('NFKC'))?.[1]);
  if (!(seed >= 1 && seed <= MOST_ENTRANTS)) {
    return { doubt: `“${written}” isn’t a seed from 1 to ${MOST_ENTRANTS}, so it has none.` };
  }
  return before.some((other) => other.seed === seed)
    ? { doubt: `Seed ${seed} is taken, so it has none.` }
    : { seed };
}

function doubtAbout(name: string, before: ListedEntrant[]): string | undefined {
  if (name.includes('\uFFFD')) return 'A letter of this name couldn’t be read.';
  if (!/\p{L}/u.test(name) || /[@:?!]|\d{4}/.test(name)) return 'This may not be a name.';
  const folded = foldForSearch(name);
  return before.some((other) => foldForSearch(other.name) === folded)
    ? 'This name is listed twice. Keep it if they are two people.'
    : undefined;
}

function addRow({ entrants, problems }: EntrantList, { line, ...row }: ListRow): void {
  const bracketed = BRACKETED_SEED.exec(row.name);
  const players = playersIn(row.name.replace(BRACKETED_SEED, ''));
  const leftOut = row.leftOut ?? whyLeftOut(players, entrants.length);
  if (leftOut) return void problems.push({ line, message: leftOut });

  const name = pairName(players);
  const { seed, doubt } = readSeed(row.seed || (bracketed?.[1] ?? bracketed?.[2] ?? ''), entrants);
  for (const message of [row.doubt, doubt, doubtAbout(name, entrants)]) {
    if (message) problems.push({ line, entrant: entrants.length, message });
  }
  entrants.push(seed ? { name, seed } : { name });
}

export function readEntrants(text: string): EntrantList {
  const list: EntrantList = { entrants: [], problems: [] };
  if (text.length > LONGEST_LIST)
    list.problems.push({ line: 0, message: 'This list is too long.' });
  else for (const row of readRows(text)) addRow(list, row);
  return list;
}
