import { compact, maxBy } from 'es-toolkit/array';
import { parse } from 'papaparse';

export interface Line {
  /** From 1. */
  line: number;
  cells: string[];
}

export const hasColumns = ({ cells }: Line): boolean => compact(cells).length > 1;

// The parser would take `"Ace" Lima` for the start of a cell that runs over the following lines.
const QUOTED_NICKNAME = /^"([^"\n]+)"(?= \p{L})/gmu;
const LEVEL_COMMA = /,(?<=\p{L}(?<!guest|player|team) (?:- |\()?[1-7],)(?=[05]\b)/giu;
const AMOUNT_COMMA = /,(?<= \d{1,3},)(?=\d\d ?€)|,(?<= R?[$€] ?\d{1,3},)(?=\d\d\b)/g;
const DECORATION =
  /\d\uFE0F?\u20E3|[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\uFE0F\u200B\u200D-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/gu;
// WhatsApp writes it before each copied message.
const CHAT_TIME = /^\u200E?\[\d[\d/.:]+,? \d[\d/.:]+\] /gm;
const EXCEL_SEPARATOR_LINE = /^\uFEFF?sep=.$/m;
// Both are past what an event or a name can hold, so what they cut is refused anyway.
const MOST_COLUMNS = 300;
const LONGEST_CELL = 500;

const tidy = (cell: string): string =>
  cell
    .normalize()
    .replace(DECORATION, '')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim()
    .slice(0, LONGEST_CELL);

/** The lines that hold anything. A sheet has columns; in typed text a comma is punctuation. */
export function splitLines(text: string): { lines: Line[]; isSheet: boolean } {
  const plain = text
    .replace(/\r\n?/g, '\n')
    .replace(EXCEL_SEPARATOR_LINE, '')
    .replace(CHAT_TIME, '')
    .replace(QUOTED_NICKNAME, '“$1”')
    .replace(AMOUNT_COMMA, '.')
    .replace(LEVEL_COMMA, '.');
  // The parser's own guess gives up on a list in which most lines are only a name.
  const tables = ['\t', ';', '|', ','].map((delimiter) => {
    const rows = parse<string[]>(plain, { delimiter, newline: '\n' }).data;
    return { delimiter, rows, split: rows.filter(({ length }) => length > 1) };
  });
  const { delimiter, rows, split } = maxBy(tables, (table) => table.split.length) ?? tables[0];
  const isTyped = delimiter === ',' && split.some(([, second]) => /^\s/.test(second));
  const lines = rows
    .map((cells, at) => ({ line: at + 1, cells: cells.slice(0, MOST_COLUMNS).map(tidy) }))
    .filter(({ cells }) => cells.some((cell) => /[\p{L}\p{N}]/u.test(cell)));
  return { lines, isSheet: !isTyped && split.length * 2 >= lines.length };
}
