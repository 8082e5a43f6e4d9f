/** Decides whether a list is typed text or a sheet, and reads its rows that way. */
import { partition } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { Discipline } from '../../profile';
import {
  findHeader,
  guessByCells,
  guessByHeadings,
  widthOf,
  type Guess,
  type SheetLayout,
} from './findColumns';
import { leaveOut, readRunOnLine, readSheetRow, readTypedLines, type ListRow } from './readRows';
import { hasColumns, type Line } from './splitLines';

/** How a list's columns were read, and what the organiser can choose instead. */
export interface Sheet extends Guess {
  /** The line that holds the headings, if any does. */
  topLine: number;
  /** Each column that holds anything, by its heading or else its first cell. */
  choices: { column: number; label: string }[];
}

function describeSheet(lines: Line[], guess: Guess): Sheet | undefined {
  const topLine = guess.headerLine || lines.find(hasColumns)?.line;
  if (!topLine) return undefined;
  const table = lines.filter(({ line }) => line >= topLine);
  const choices = range(widthOf(table)).flatMap((column) => {
    const label = table.find(({ cells }) => cells[column])?.cells[column];
    return label ? { column, label } : [];
  });
  return choices.length > 1 ? { ...guess, topLine, choices } : undefined;
}

/** Where a comma's meaning was guessed, its two sides are offered as columns. */
function describeCommas(lines: Line[], rows: ListRow[], headerLine: number): Sheet | undefined {
  const at = rows.findIndex(({ isGuess }, row) => isGuess && hasColumns(lines[row]));
  if (at < 0) return undefined;
  const { line, cells } = lines[at];
  const choices = cells.flatMap((label, column) => (label ? { column, label } : []));
  const [before, after] = choices
    .filter(({ label }) => /\p{L}/u.test(label))
    .map(({ column }) => column);
  const columns = rows[at].wasSurnameFirst
    ? { surname: before, name: after }
    : { name: before, partner: after };
  return { headerLine, topLine: headerLine || line, columns, choices, isUnclear: true };
}

/** Words over a column of numbers or contacts, in a language whose headings aren't known. */
function startsWithHeadings([top, ...rest]: Line[]): boolean {
  const isValue = (cell = ''): boolean => /[\d@]/.test(cell);
  const headsValues = (cell: string, column: number): boolean =>
    cell !== '' && rest.some(({ cells }) => isValue(cells[column]));
  return !top.cells.some(isValue) && top.cells.some(headsValues);
}

export function readList(
  { lines, isSheet }: { lines: Line[]; isSheet: boolean },
  discipline?: Discipline,
  picked?: SheetLayout,
): { rows: ListRow[]; sheet?: Sheet } {
  const header = picked ? lines.find(({ line }) => line === picked.headerLine) : findHeader(lines);
  const [above, from] = partition(lines, ({ line }) => line < (header?.line ?? 0));
  const body = from.filter(({ cells }) => String(cells) !== String(header?.cells));
  const titles = above.map((line) => leaveOut(line, 'title'));

  function asSheet(guess: Guess): { rows: ListRow[]; sheet?: Sheet } {
    const rows = body.map((line) => readSheetRow(line, guess.columns, discipline));
    return { rows: [...titles, ...rows], sheet: describeSheet(lines, guess) };
  }

  if (picked && !header && !isSheet) {
    // Picking what a typed list's commas mean leaves its other lines as they were read.
    const rows = readTypedLines(body, discipline).map((row, at) =>
      hasColumns(body[at]) && (row.isGuess || row.unread.length > 0)
        ? readSheetRow(body[at], picked.columns, discipline)
        : row,
    );
    return { rows, sheet: describeSheet(lines, { ...picked, isUnclear: false }) };
  }
  if (picked) return asSheet({ ...picked, isUnclear: false });
  if (header && hasColumns(header)) return asSheet(guessByHeadings(header, body, discipline));

  const [chat, listed] = partition(body, ({ cells }) => /[:?!]$/.test(cells.join('')));
  const runOn = listed.length === 1 ? readRunOnLine(listed[0], discipline) : [];
  if (runOn.length > 0) {
    return { rows: [...titles, ...chat.map((line) => leaveOut(line, 'chat')), ...runOn] };
  }
  if (!body.some(hasColumns)) return { rows: [...titles, ...readTypedLines(body, discipline)] };

  const guess = { ...guessByCells(body, discipline), headerLine: header?.line ?? 0 };
  if (isSheet) {
    const isUnclear = guess.isUnclear || startsWithHeadings(body.filter(hasColumns));
    return asSheet({ ...guess, isUnclear });
  }
  // Typed lines that all lose something after a comma are columns after all.
  const rows = readTypedLines(body, discipline);
  const hasLostColumn = body.every(hasColumns) && rows.every(({ unread }) => unread.length > 0);
  if (hasLostColumn) return asSheet({ ...guess, isUnclear: true });
  return { rows: [...titles, ...rows], sheet: describeCommas(body, rows, guess.headerLine) };
}
