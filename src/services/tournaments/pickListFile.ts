import { Refusal } from '@core/api/errors';
import { entriesApi } from '@core/api/tournamentEntries';
import { LONGEST_LIST } from '@core/tournament';
import { getDocumentAsync } from 'expo-document-picker';
import { call } from '../api/client';
import { fileBase64 } from './fileBase64';

// Windows and Android often label a CSV as Excel's.
const TYPES = ['text/*', 'text/csv', 'application/csv', 'application/vnd.ms-excel'];

/** The text of the file that the user picks, or null if they pick none. */
export async function pickListFile(): Promise<string | null> {
  const { assets } = await getDocumentAsync({ type: TYPES, base64: true });
  const [file] = assets ?? [];
  if (!file) return null;
  if ((file.size ?? 0) > LONGEST_LIST) {
    throw new Refusal('too_large', 'This file is too large for a list of names.');
  }
  return (await call(entriesApi.readFile, { body: { base64: await fileBase64(file) } })).text;
}
