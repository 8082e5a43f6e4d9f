/** Finds the name and the seed on each line of a list, with or without a header. */
import { maxBy } from 'es-toolkit/array';
import { parse } from 'papaparse';
import { findHeader, type Header, type Line } from './findHeader';

export interface ListRow {
  line: number;
  name: string;
  seed: string;
  doubt?: string;
  /** Why it isn't an entrant. */
  leftOut?: string;
}

const LIST_MARK = /^(?:#?\d{1,3}\s*[-–.):º°]+|\d{1,3}\s|[-–*•·]\s|•)\s*/;
// The parser would take `"Ace" Lima` for the start of a cell that runs over the following lines.
const QUOTED_NICKNAME = /^"([^"\n]+)"(?= \p{L})/gmu;
const DECORATION =
  /\d\uFE0F?\u20E3|[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\uFE0F\u200B\u200D-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/gu;

const tidy = (cell: string): string =>
  cell
    .normalize()
    .replace(DECORATION, '')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim();

const hasLetter = (cell: string): boolean => /\p{L}/u.test(cell);

function toLines(text: string): Line[] {
  const plain = text.replace(/\r\n?/g, '\n').replace(QUOTED_NICKNAME, '“$1”');
  // The parser's own guess gives up on a list in which most lines are only a name.
  const tables = ['\t', ';', '|', ','].map(
    (delimiter) => parse<string[]>(plain, { delimiter, newline: '\n' }).data,
  );
  const splitRows = (rows: string[][]): number => rows.filter(({ length }) => length > 1).length;
  return (maxBy(tables, splitRows) ?? [])
    .map((cells, at) => ({ line: at + 1, cells: cells.map(tidy) }))
    .filter(({ cells }) => cells.some((cell) => /[\p{L}\p{N}]/u.test(cell)));
}

function underHeader(header: Header, lines: Line[]): ListRow[] {
  const { names, surnames, seeds } = header;
  return lines
    .filter(({ line, cells }) => line > header.line && String(cells) !== String(header.cells))
    .map(({ line, cells }) => ({
      line,
      name: names
        .map((column, at) => `${cells[column] ?? ''} ${cells[surnames[at]] ?? ''}`.trim())
        .join('/'),
      seed: cells[seeds[0]] ?? '',
    }));
}

/** A first line with a gap under it, where the lines that follow have none. */
function titleOf([first, ...rest]: Line[]): Line | undefined {
  const isOneBlock = rest.length > 2 && rest.every(({ line }, at) => line === rest[0].line + at);
  return isOneBlock && rest[0].line > first.line + 1 ? first : undefined;
}

/** A number before the name counts the list, as in a chat. One after it is a seed. */
function withoutHeader(lines: Line[]): ListRow[] {
  const isMarked = ({ cells }: Line): boolean => LIST_MARK.test(cells[0]);
  const isMarkedList = lines.filter(isMarked).length * 2 > lines.length;
  const isCounted = lines.every(({ cells }) => /^\d+$/.test(cells[0]));
  const title = titleOf(lines);
  return lines.map((listed) => {
    const cells = [listed.cells[0].replace(LIST_MARK, ''), ...listed.cells.slice(1)]
      .slice(isCounted ? 1 : 0)
      .filter(Boolean);
    const name = cells.find(hasLetter) ?? cells[0] ?? '';
    const others = cells.filter((cell) => cell !== name);
    const seed = others.find((cell) => /^\d{1,3}$/.test(cell)) ?? '';
    const unread = others.filter((cell) => cell !== seed).join(', ');
    const isAside = isMarkedList ? !isMarked(listed) : name.endsWith(':');
    return {
      line: listed.line,
      name,
      seed,
      doubt:
        listed === title
          ? 'This may be the list’s title.'
          : unread && `“${unread}” was left out. Put one entrant on a line, and a pair as A / B.`,
      leftOut: isAside ? `“${name}” doesn’t look like part of the list.` : undefined,
    };
  });
}

export function readRows(text: string): ListRow[] {
  const lines = toLines(text);
  const header = findHeader(lines);
  if (!header) return withoutHeader(lines);
  const above = lines
    .filter(({ line }) => line < header.line)
    .map(({ line, cells }) => ({
      line,
      name: '',
      seed: '',
      leftOut: `“${cells.find(Boolean)}” is above the heading, so it was read as a title.`,
    }));
  const below =
    header.cells.filter(Boolean).length > 1
      ? underHeader(header, lines)
      : withoutHeader(lines.slice(above.length + 1));
  return [...above, ...below];
}
