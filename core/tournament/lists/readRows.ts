/** Finds the players and the seed on each line of a typed list, or in each row of a sheet. */
import { compact } from 'es-toolkit/array';
import { t } from '../../language';
import type { Discipline } from '../../profile';
import type { ColumnRole, SheetLayout } from './findColumns';
import { isLabel, readEntry, soundsLikePair, wordCount, type Reading } from './readEntry';
import type { Line } from './splitLines';
import { withoutContacts } from './withoutContacts';

export interface ListRow extends Reading {
  line: number;
  /** Why it isn't an entrant. */
  leftOut?: string;
}

const LIST_MARK = /^(?:#?\d{1,3}\s*[-–.,):º°]+|#?\d{1,3}\s|[-–*•·]\s|[-•])\s*/;

const LEFT_OUT = {
  chat: (text: string) => t('“{text}” doesn’t look like part of the list.', { text }),
  title: (text: string) => t('“{text}” is above the heading, so it was read as a title.', { text }),
};

export function leaveOut({ line, cells }: Line, why: keyof typeof LEFT_OUT): ListRow {
  return { line, players: [], seed: '', unread: [], leftOut: LEFT_OUT[why](compact(cells)[0]) };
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

/** Where most lines have a number or a bullet, the others are chat around the list. */
export function readTypedLines(lines: Line[], discipline?: Discipline): ListRow[] {
  const texts = lines.map(({ cells }) => withoutContacts(compact(cells).join(', ')));
  const isMarkedList = texts.filter((text) => LIST_MARK.test(text)).length * 2 > lines.length;
  const entries = texts.map((text) => text.replace(LIST_MARK, ''));
  const turned = entries
    .map((entry) => readEntry(entry, discipline))
    .filter(({ wasSurnameFirst }) => wasSurnameFirst);
  const habit = { expectsSurnameFirst: turned.length * 2 >= lines.length };
  // One "van Dam, Piet" shows how the others are meant.
  const isHabitSure = habit.expectsSurnameFirst && turned.some(({ isGuess }) => !isGuess);
  return lines.map((listed, at) => {
    if (isMarkedList ? !LIST_MARK.test(texts[at]) : texts[at].endsWith(':')) {
      return leaveOut(listed, 'chat');
    }
    const reading = readEntry(entries[at], discipline, habit);
    const isGuess = reading.isGuess && !(reading.wasSurnameFirst && isHabitSure);
    return { line: listed.line, ...reading, isGuess };
  });
}

export function readSheetRow(
  { line, cells }: Line,
  columns: SheetLayout['columns'],
  discipline?: Discipline,
): ListRow {
  const filled = (...roles: ColumnRole[]): string[] =>
    compact(roles.map((role) => cells[columns[role] ?? -1])).filter(
      (cell) => !/^n\/a$/i.test(cell),
    );
  const people = [
    filled('name', 'surname', 'secondSurname'),
    filled('partner', 'partnerSurname', 'partnerSecondSurname'),
  ];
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
    seed: filled('seed')[0] ?? readings.flat().find((reading) => reading.seed)?.seed ?? '',
    unread: readings.flat().flatMap(({ unread }) => unread),
  };
}
