import { Refusal } from '@core/api/errors';
import type { ListFile } from '@core/api/tournamentEntries';
import { t } from '@core/language';
import { LONGEST_LIST } from '@core/tournament';
import { detect } from 'chardet';
import { decode, encodingExists } from 'iconv-lite';
import { spendAllowance, type Allowance } from '../../accounts/throttle';
import type { Context } from '../../context';
import { queuePerCaller, sharedQueue } from '../../queues';
import { readWorkbook, tooLarge } from './readWorkbook';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
// Guessing an encoding is slow, and more bytes than this can't be a list that fits.
const MOST_TEXT_BYTES = 3 * LONGEST_LIST;

const LIST_FILES: Allowance = {
  name: 'entrant-files',
  uses: 30,
  minutes: 60,
  reason: () => t('That’s all the files we read in an hour. Copy the names and paste them.'),
};

const READING = { name: 'entrant-file', atOnce: 1, longestWaitMs: 30_000 };
const amongOwnFiles = queuePerCaller(READING);
const amongAllFiles = sharedQueue(READING);

function decodeText(bytes: Buffer): string {
  if (bytes.length > MOST_TEXT_BYTES) throw tooLarge();
  const encoding = String(detect(bytes));
  return encodingExists(encoding) ? decode(bytes, encoding) : '';
}

async function textIn(bytes: Buffer): Promise<ListFile> {
  const isWorkbook = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  const sheets = isWorkbook ? await readWorkbook(bytes) : [];
  const text = isWorkbook ? sheets.at(0)?.text : decodeText(bytes);
  if (!text || text.includes('\0')) {
    const reason = t('We found no list in this file. Save it as CSV or .xlsx, or paste its names.');
    throw new Refusal('invalid', reason);
  }
  if ([{ text }, ...sheets].some((sheet) => sheet.text.length > LONGEST_LIST)) throw tooLarge();
  return { text, sheets };
}

/** On the server, because phones only decode UTF-8 and Excel saves in the Windows code page. */
export function readListFile(
  ctx: Context,
  viewer: { id: string },
  base64: string,
): Promise<ListFile> {
  return amongOwnFiles(viewer.id, async () => {
    await spendAllowance(ctx, LIST_FILES, viewer.id);
    return amongAllFiles(() => textIn(Buffer.from(base64, 'base64')));
  });
}
