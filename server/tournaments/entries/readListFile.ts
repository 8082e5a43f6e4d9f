import { Refusal } from '@core/api/errors';
import type { ListFile } from '@core/api/tournamentEntries';
import { LONGEST_LIST } from '@core/tournament';
import { detect } from 'chardet';
import { decode, encodingExists } from 'iconv-lite';
import { readWorkbook, tooLarge } from './readWorkbook';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

function decodeText(bytes: Buffer): string {
  const encoding = String(detect(bytes));
  return encodingExists(encoding) ? decode(bytes, encoding) : '';
}

/** On the server, because phones only decode UTF-8 and Excel saves in the Windows code page. */
export async function readListFile(bytes: Buffer): Promise<ListFile> {
  const isWorkbook = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  const sheets = isWorkbook ? await readWorkbook(bytes) : [];
  const text = isWorkbook ? sheets.at(0)?.text : decodeText(bytes);
  if (!text || text.includes('\0')) {
    const reason = 'We found no list in this file. Save it as CSV or .xlsx, or paste its names.';
    throw new Refusal('invalid', reason);
  }
  if ([{ text }, ...sheets].some((sheet) => sheet.text.length > LONGEST_LIST)) throw tooLarge();
  return { text, sheets };
}
