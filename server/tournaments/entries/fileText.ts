import { Refusal } from '@core/api/errors';
import { detect } from 'chardet';
import { decode, encodingExists } from 'iconv-lite';

/** On the server, because phones only decode UTF-8 and Excel saves in the Windows code page. */
export function fileText(bytes: Buffer): string {
  const encoding = String(detect(bytes));
  const text = encodingExists(encoding) ? decode(bytes, encoding) : '';
  if (!text || text.includes('\0')) {
    throw new Refusal('invalid', 'We can’t read this file. Save it as CSV, or paste its names.');
  }
  return text;
}
