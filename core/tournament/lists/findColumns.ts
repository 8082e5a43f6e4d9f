/** Works out which of a sheet's columns hold the names and the seed, by their headings or their cells. */
import { compact, maxBy, uniqBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { Discipline } from '../../profile';
import { isClub, isLabel, isTeamLabel, readEntry, wordCount } from './readEntry';
import { readHeading, type Heading } from './readHeading';
import type { Line } from './splitLines';
import { withoutContacts } from './withoutContacts';

export type ColumnRole =
  | 'name'
  | 'surname'
  | 'secondSurname'
  | 'partner'
  | 'partnerSurname'
  | 'partnerSecondSurname'
  | 'seed';

export interface SheetLayout {
  /** The line of the headings, or 0 without any. */
  headerLine: number;
  /** Counted from 0. */
  columns: Partial<Record<ColumnRole, number>>;
}

export interface Guess extends SheetLayout {
  /** Another reading is as likely, so the organiser should look. */
  isUnclear: boolean;
}

const LINES_ABOVE_AT_MOST = 10;
const LINES_SAMPLED = 30;
const WIDEST_SHEET = 60;
const HIGHEST_LIKELY_SEED = 16;

export const widthOf = (lines: Line[]): number =>
  Math.min(WIDEST_SHEET, Math.max(0, ...lines.map(({ cells }) => cells.length)));

function headingCount({ cells }: Line): number {
  if (cells.some((cell) => withoutContacts(cell) !== cell)) return 0;
  const known = cells.map(readHeading).filter(({ kind }) => kind !== 'unknown');
  const asksForName = known.some(({ kind }) => kind !== 'other');
  if (!asksForName && compact(cells).length === 1) return 0;
  return known.some(({ isSure }) => isSure) || (asksForName && known.length > 1) ? known.length : 0;
}

/** The line with the most headings; of equals the last, since a title such as "Entrants" comes first. */
export function findHeader(lines: Line[]): Line | undefined {
  const candidates = lines.slice(0, LINES_ABOVE_AT_MOST + 1).filter(headingCount);
  return maxBy(uniqBy(candidates, ({ cells }) => String(cells)).reverse(), headingCount);
}

/** A column's first filled cells, and what most of them are like. */
interface Sample extends Record<
  `is${'Text' | 'OneWord' | 'Pairs' | 'Numbers' | 'Clubs' | 'Teams'}`,
  boolean
> {
  column: number;
  cells: string[];
}

/** As "Full name" repeats "First name". */
const repeats = (whole: Sample, part: Sample): boolean =>
  whole.cells.every(
    (cell, at) => cell !== part.cells[at] && ` ${cell} `.includes(` ${part.cells[at]} `),
  );

function sample(lines: Line[], column: number): Sample {
  const cells = compact(lines.slice(0, LINES_SAMPLED).map((line) => line.cells[column]));
  const mostly = (holds: (cell: string) => boolean): boolean =>
    cells.filter(holds).length * 2 > cells.length;
  const nameIn = (cell: string): string => readEntry(cell).players[0] ?? '';
  return {
    column,
    cells,
    isText: mostly((cell) => /\p{L}{2}|\p{Lo}/u.test(nameIn(cell)) && !isLabel(nameIn(cell))),
    isOneWord: mostly((cell) => wordCount(nameIn(cell)) === 1),
    isPairs: mostly((cell) => readEntry(cell, 'doubles').players.length === 2),
    isNumbers: mostly((cell) => /^\d{1,3}$/.test(cell)),
    isClubs: mostly(isClub),
    isTeams: mostly(isTeamLabel),
  };
}

export function guessByHeadings(header: Line, body: Line[], discipline?: Discipline): Guess {
  const all = range(widthOf([header, ...body])).map((column) => ({
    ...readHeading(header.cells[column] ?? ''),
    ...sample(body, column),
  }));
  // Straight after "Apellido 1", "Apellido 2" is the same person's.
  const surnameAfter = (before?: Sample): Sample | undefined =>
    before && [0, 1].every((step) => all[before.column + step]?.kind === 'surname')
      ? all[before.column + 1]
      : undefined;
  const filled = all.filter(({ cells }, at) => cells.length > 0 && !surnameAfter(all[at - 1]));
  const under = (kind: Heading['kind'], isPartner = false) =>
    filled.filter((column) => column.kind === kind && column.isPartner === isPartner);
  const unknown = all.filter(({ kind, isText }) => kind === 'unknown' && isText);

  // Beside a first name, "Name" is the surname.
  const people = [false, true].flatMap((isPartner): { first: Sample; second?: Sample }[] => {
    const [given, whole] = [under('given', isPartner), under('name', isPartner)];
    const surnames = under('surname', isPartner);
    const seconds = surnames.length > 0 || given.length === 0 ? surnames : whole;
    const firsts = given.length > 0 ? given : whole;
    return firsts.map((first, at) => {
      const second = seconds.at(at);
      if (second && repeats(second, first)) return { first: second };
      return second && !repeats(first, second) ? { first, second } : { first };
    });
  });
  // Beside one name, "Team" is their club and "Dupla" their partner.
  const spare = [...under('team'), ...under('surname'), ...unknown].filter(({ isText }) => isText);
  const name = people.at(0)?.first ?? spare.at(0);
  const surname = people.at(0)?.second;
  const lacksPartner = discipline === 'doubles' && people.length < 2 && !name?.isPairs;
  const partner = lacksPartner
    ? { first: spare.find((column) => column !== name && column !== surname), second: undefined }
    : people.at(discipline === 'singles' ? people.length : 1);

  const used = [name, surname, partner?.first, partner?.second];
  const isUnused = (column: Sample): boolean =>
    !compact(used).some((other) => other === column || repeats(other, column));
  const mayLackSurname = !surname && name?.isOneWord;
  // In Brazil, "Apelido" beside a whole name is a nickname.
  const mayBeNickname =
    surname && !name?.isOneWord && /apelido/i.test(header.cells[surname.column]);
  return {
    headerLine: header.line,
    columns: {
      name: name?.column,
      surname: surname?.column,
      secondSurname: surnameAfter(surname)?.column,
      partner: partner?.first?.column,
      partnerSurname: partner?.second?.column,
      partnerSecondSurname: surnameAfter(partner?.second)?.column,
      seed: under('seed').at(0)?.column,
    },
    isUnclear:
      lacksPartner ||
      people.length + under('team').length === 0 ||
      filled.filter(({ kind }) => /name|given/.test(kind)).some(isUnused) ||
      Boolean(mayBeNickname || (mayLackSurname && unknown.some(isUnused))),
  };
}

/** A number before every name counts the list. One after it, or before only some, is a seed. */
export function guessByCells(lines: Line[], discipline?: Discipline): Guess {
  const all = range(widthOf(lines)).map((column) => sample(lines, column));
  const texts = all.filter(({ isText, isClubs }) => isText && !isClubs);
  const name = texts.at(0) ?? all.find(({ cells, isNumbers }) => cells.length > 0 && !isNumbers);
  const seeds = all.filter(
    ({ column, cells, isNumbers }) =>
      name && isNumbers && (column > name.column || cells.length < name.cells.length),
  );
  const highest = Math.max(lines.length, HIGHEST_LIKELY_SEED);
  const seed = seeds.find(({ cells }) => !cells.some((cell) => Number(cell) > highest));
  const [, second, third, fourth] = texts.map(({ column }) => column);
  const columns: SheetLayout['columns'] = { name: name?.column, seed: seed?.column };

  const needsPartner = discipline === 'doubles' && !name?.isPairs;
  const isSplit = texts.length > 1 && texts[0].isOneWord;
  if (needsPartner && isSplit && texts.length === 4) {
    Object.assign(columns, { surname: second, partner: third, partnerSurname: fourth });
  } else if (needsPartner) columns.partner = second;
  else if (isSplit) columns.surname = second;
  const mayBeOnePerson =
    needsPartner &&
    texts.length === 2 &&
    texts.some(({ isOneWord }) => isOneWord) &&
    !all.some(({ isTeams }) => isTeams);
  const mayHaveInitials =
    name?.isOneWord && all.at(name.column + 1)?.cells.some((cell) => /^\p{Lu}\.?$/u.test(cell));
  const isUnclear =
    mayHaveInitials ||
    mayBeOnePerson ||
    texts.length > (needsPartner ? 2 : 1) ||
    seeds.length > (seed ? 1 : 0);
  return { headerLine: 0, columns, isUnclear };
}
