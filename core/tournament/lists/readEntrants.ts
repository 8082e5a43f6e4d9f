/** Reads a list of entrants as people paste it from a chat or a sheet, or save it as CSV. */
import { takeRightWhile } from 'es-toolkit/array';
import { t } from '../../language';
import type { Discipline } from '../../profile';
import { foldForSearch } from '../../text';
import { LONGEST_NAME, MOST_ENTRANTS } from '../rules';
import type { SheetLayout } from './findColumns';
import { playersIn, soundsLikePair, wordCount } from './readEntry';
import { readList, type Sheet } from './readList';
import type { ListRow } from './readRows';
import { hasColumns, splitLines, type Line } from './splitLines';

export const LONGEST_LIST = 100_000;
export const LARGEST_LIST_FILE = 1_000_000;
const MOST_LINES = 1000;

export interface ListedEntrant {
  /** A pair is "A / B". */
  name: string;
  seed?: number;
}

export interface ListProblem {
  /** From 1; 0 for the list as a whole. */
  line: number;
  /** The index of the entrant that it warns about. Without one, the line was left out. */
  entrant?: number;
  message: string;
}

export interface EntrantList {
  entrants: ListedEntrant[];
  problems: ListProblem[];
  /** Only for a list with columns. */
  sheet?: Sheet;
}

const WRITTEN_SEED = /^#?(\d+)(?:[.,]?0*e\+0+|[.,]0*|o|°|st|nd|rd|th)?$/i;
const NO_SEED = /^(?:[-–—0]?|n\/?a|null|none)$/i;
const NOT_IN_NAMES =
  /\b(?:open|cup|league|liga|tournament|torne[io]o?|tournoi|turnier|lista?|liste|singles|doubles|duplas|categor\w+|tb[acd]|bye|none|n a|looking|partner(?:in)?|parceir[oa]|partenaire|companer[oa])\b/;
const SECTION =
  /^(?:(?:box|group|groupe|grupo|gruppe|girone|poule|chave|division|divisao) (?:\d+|[a-z])|(?:wo)?men ?s?|ladies|mixed|(?:herren|damen)(?: \d+)?|hommes|femmes|messieurs|dames|mixte|(?:masculin|fem[ei]nin|mi[sx]t)[oa]s?)$/;
const WAITING_LIST =
  /^(?:wait(?:ing)? ?list|reserv[ae]s?|suplentes?|lista d(?:e espera|i? ?attesa)|riserve|liste dattente|warteliste)\b/;

export const pairName = (names: string[]): string => names.join(' / ');

function whyLeftOut(players: string[], taken: number): string | undefined {
  if (players.length === 0) return t('This line has no name.');
  if (/^totals?:?$/i.test(players[0])) return t('This line is a total.');
  if (players.length > 2) return t('This line has more than two names.');
  if (players.some(({ length }) => length > LONGEST_NAME)) return t('This is too long for a name.');
  if (taken === MOST_ENTRANTS)
    return t('An event takes at most {max} entrants.', { max: MOST_ENTRANTS });
  return undefined;
}

function readSeed(written: string, before: ListedEntrant[]): { seed?: number; warning?: string } {
  if (NO_SEED.test(written)) return {};
  const seed = Number(WRITTEN_SEED.exec(written.normalize('NFKC'))?.[1]);
  if (!(seed >= 1 && seed <= MOST_ENTRANTS)) {
    return {
      warning: t('“{text}” isn’t a seed from 1 to {max}, so it has none.', {
        text: written,
        max: MOST_ENTRANTS,
      }),
    };
  }
  return before.some((other) => other.seed === seed)
    ? { warning: t('Seed {seed} is taken, so it has none.', { seed }) }
    : { seed };
}

/** Adds the entry and its players to `seen`. A first name alone is too common to count as a repeat. */
function warningAbout(players: string[], seen: Set<string>): string | undefined {
  const name = pairName(players);
  const folded = players.map(foldForSearch);
  const keys = [String([...folded].sort()), ...folded.filter((player) => wordCount(player) > 1)];
  const isRepeat = keys.some((key) => seen.has(key));
  for (const key of keys) seen.add(key);

  if (/\uFFFD|Ã[\u0080-\u00BF]/.test(name)) return t('A letter of this name couldn’t be read.');
  const isOdd = (player: string): boolean =>
    !/\p{L}/u.test(player) || NOT_IN_NAMES.test(player) || SECTION.test(player);
  if (folded.some(isOdd) || /[@:?!#`[]|\d{4}|\d \S/.test(players.join())) {
    return t('This may not be a name.');
  }
  if (players.some(soundsLikePair)) return t('One name here may be two people.');
  return isRepeat ? t('This name is listed twice. Keep it if they are two people.') : undefined;
}

/** Warnings that come from where a line stands: apart at the top, above the columns, or under "Waiting list". */
function warningsByPosition(lines: Line[]): (line: number) => string | undefined {
  const [first, ...rest] = lines;
  const isOneBlock = rest.length > 2 && rest.every(({ line }, at) => line === rest[0].line + at);
  const columned = takeRightWhile(lines, hasColumns);
  const isTable = columned.length > 1 && columned[0] === lines.find(hasColumns);
  const listStart = Math.max(
    isOneBlock && rest[0].line > first.line + 1 ? rest[0].line : 0,
    isTable ? columned[0].line : 0,
  );
  const waiting = lines.find(({ cells }) => WAITING_LIST.test(foldForSearch(String(cells))));
  return (line) => {
    if (waiting && line >= waiting.line) return t('This is on the waiting list.');
    return line < listStart ? t('This may be the list’s title.') : undefined;
  };
}

function collect(rows: ListRow[], lines: Line[]): EntrantList {
  const { entrants, problems }: EntrantList = { entrants: [], problems: [] };
  const warningAt = warningsByPosition(lines);
  const seen = new Set<string>();
  for (const { line, unread, ...row } of rows) {
    const players = row.players.flatMap(playersIn);
    const leftOut = row.leftOut ?? whyLeftOut(players, entrants.length);
    if (leftOut) {
      problems.push({ line, message: leftOut });
      continue;
    }
    const name = pairName(players);
    const { seed, warning } = readSeed(row.seed, entrants);
    const lost = unread.length > 0 && t('“{text}” was left out.', { text: unread.join(', ') });
    const isDashed = row.isGuess && !lines.some((own) => own.line === line && hasColumns(own));
    const split = isDashed && t('This may be one player and a remark.');
    for (const message of [lost, split, warning, warningAt(line) ?? warningAbout(players, seen)]) {
      if (message) problems.push({ line, entrant: entrants.length, message });
    }
    entrants.push(seed ? { name, seed } : { name });
  }
  return { entrants, problems };
}

function whyUnclear(rows: ListRow[], lines: Line[]): string {
  for (const { line, cells } of lines.filter(hasColumns)) {
    const row = rows.find((own) => own.isGuess && own.line === line);
    if (!row) continue;
    return t('“{text}” was read as “{name}”. If that is wrong, pick what each column holds.', {
      text: cells.join(', '),
      name: pairName(row.players),
    });
  }
  return t('It isn’t clear what each column holds. Check them.');
}

/** Without a discipline, only a slash, "&" or a partner's column makes a pair. */
export function readEntrants(
  text: string,
  discipline?: Discipline,
  picked?: SheetLayout,
): EntrantList {
  const split = text.length <= LONGEST_LIST && splitLines(text);
  if (!split || split.lines.length > MOST_LINES) {
    return { entrants: [], problems: [{ line: 0, message: t('This list is too long.') }] };
  }
  const { rows, sheet } = readList(split, discipline, picked);
  const { entrants, problems } = collect(rows, split.lines);
  if (sheet?.isUnclear) problems.unshift({ line: 0, message: whyUnclear(rows, split.lines) });
  return { entrants, problems, sheet };
}
