/** Finds the players and the seed on each line of a typed list, or in each row of a sheet. */
import { compact } from 'es-toolkit/array';
import type { Discipline } from '../../profile';
import type { SheetLayout } from './findColumns';
import { isLabel, readEntry, soundsLikePair, wordCount, type Reading } from './readEntry';
import type { Line } from './splitLines';
import { withoutContacts } from './withoutContacts';

export interface ListRow extends Reading {
  line: number;
  /** Why it isn't an entrant. */
  leftOut?: string;
}

const LIST_MARK = /^(?:#?\d{1,3}\s*[-–.,):º°]+|#?\d{1,3}\s|[-–*•·]\s|[-•])\s*/;

export function leaveOut({ line, cells }: Line, why: string): ListRow {
  return { line, players: [], seed: '', unread: [], leftOut: `“${cells.find(Boolean)}” ${why}.` };
}

/** The entrants of "Ana, Bea, Caio and Dora", or nothing if the line is one entry. */
export function readRunOnLine({ line, cells }: Line, discipline?: Discipline): ListRow[] {
  const rows = compact(cells)
    .flatMap((cell) =>
      discipline !== 'doubles' && soundsLikePair(cell) ? readEntry(cell, 'doubles').players : cell,
    )
    .map((cell) => cell.replace(/^.*: |^and |(?<=\p{L}{3})\.$/gu, '').replace(LIST_MARK, ''))
    .map((cell) => ({ line, ...readEntry(cell, discipline) }));
  const names = rows.map(({ players }) => players.join(' '));
  if (rows.length < 2 || names.some((name) => isLabel(name) || !/\p{L}/u.test(name))) return [];
  const isSeveral =
    discipline === 'doubles'
      ? rows.every(({ players }) => players.length > 1)
      : rows.length > 2 || names.every((name) => wordCount(name) > 1);
  return isSeveral && compact(cells).length > 1 ? rows : [];
}

/** Where most lines have a number or a bullet, the others are talk around the list. */
export function readTypedLines(lines: Line[], discipline?: Discipline): ListRow[] {
  const texts = lines.map(({ cells }) => withoutContacts(compact(cells).join(', ')));
  const isMarkedList = texts.filter((text) => LIST_MARK.test(text)).length * 2 > lines.length;
  const entries = texts.map((text) => text.replace(LIST_MARK, ''));
  const turned = entries.filter((entry) => readEntry(entry, discipline).wasSurnameFirst);
  const habit = { expectsSurnameFirst: turned.length * 2 >= lines.length };
  return lines.map((listed, at) =>
    (isMarkedList ? !LIST_MARK.test(texts[at]) : texts[at].endsWith(':'))
      ? leaveOut(listed, 'doesn’t look like part of the list')
      : { line: listed.line, ...readEntry(entries[at], discipline, habit) },
  );
}

export function readSheetRow(
  { line, cells }: Line,
  { name, surname, partner, partnerSurname, seed }: SheetLayout['columns'],
  discipline?: Discipline,
): ListRow {
  const filled = (...columns: (number | undefined)[]): string[] =>
    compact(columns.map((column) => cells[column ?? -1])).filter((cell) => !/^n\/a$/i.test(cell));
  const people = [filled(name, surname), filled(partner, partnerSurname)];
  const isOneCell = people.flat().length === 1;
  const readings = people.map((parts) =>
    parts.map((part) =>
      readEntry(withoutContacts(part).replace(LIST_MARK, ''), isOneCell ? discipline : 'singles', {
        expectsSurnameFirst: true,
      }),
    ),
  );
  return {
    line,
    players: readings.flatMap((parts) => {
      const names = parts.flatMap(({ players }) => players);
      return parts.length > 1 ? compact([names.join(' ')]) : names;
    }),
    seed: filled(seed)[0] ?? readings.flat().find((reading) => reading.seed)?.seed ?? '',
    unread: readings.flat().flatMap(({ unread }) => unread),
  };
}
