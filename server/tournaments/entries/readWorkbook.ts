/** Turns an .xlsx into text. A small file can unpack to gigabytes, so it is measured before it is parsed. */
import { Refusal } from '@core/api/errors';
import type { ListFile } from '@core/api/tournamentEntries';
import { t } from '@core/language';
import { sumBy } from 'es-toolkit';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { parseWorkbook } from './parseWorkbook';

// A sheet converted from .xls can have 8 MB of empty rows.
const MOST_UNPACKED_BYTES = 10_000_000;
const MOST_CELLS = 2_000_000;
// Deflate packs at most a thousand to one, so a step overshoots the limit by a megabyte at worst.
const STEP_BYTES = 1024;
/** Other requests are served in between. */
const BYTES_PER_TURN = 250_000;
/** Of a cell, or without letters of a row. */
const ADDRESS = /(?<!xmlns:)\br\s*=\s*["']([A-Z]*)([^"']*)/g;

export const tooLarge = (): Refusal =>
  new Refusal(
    'too_large',
    t('This file holds too much for a list. Copy its names and paste them.'),
  );

/** Counts what really comes out, since the sizes that an archive states may be false. */
async function unpack(bytes: Buffer): Promise<Map<string, Buffer>> {
  const parts = new Map<string, Buffer>();
  let [size, nextPause] = [0, BYTES_PER_TURN];
  const archive = new Unzip((file) => {
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
      if (isLast) parts.set(file.name, Buffer.concat(chunks));
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    if (size > MOST_UNPACKED_BYTES) throw tooLarge();
    if (size < nextPause) continue;
    nextPause = size + BYTES_PER_TURN;
    await nextTurn();
  }
  return parts;
}

/** The parser fills in every cell up to a sheet's farthest, however few are written. */
function cellsSpanned(part: Buffer): number {
  if (!part.includes('sheetData')) return 0;
  let [lastRow, lastRowWithCells, lastColumn] = [0, 0, 0];
  for (const [, letters, row] of part.toString().matchAll(ADDRESS)) {
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    lastRow = Math.max(lastRow, Number(row) || Infinity);
    lastColumn = Math.max(lastColumn, column);
    if (letters) lastRowWithCells = lastRow;
  }
  return lastRow + lastRowWithCells * lastColumn;
}

/** The sheets that hold anything, with tabs between cells. None if it isn't a workbook. */
export async function readWorkbook(bytes: Buffer): Promise<ListFile['sheets']> {
  const parts = await unpack(bytes).catch((error) => {
    if (error instanceof Refusal) throw error;
    return null;
  });
  if (!parts) return [];
  if (sumBy([...parts.values()], cellsSpanned) > MOST_CELLS) throw tooLarge();
  await nextTurn();
  const sheets = await parseWorkbook(zipSync(Object.fromEntries(parts), { level: 0 }));
  if (!sheets) throw tooLarge();
  return sheets.filter(({ text }) => text.trim());
}
