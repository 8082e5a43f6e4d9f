import { Refusal } from '@core/api/errors';
import { entriesApi, type ListFile } from '@core/api/tournamentEntries';
import { t } from '@core/language';
import { LARGEST_LIST_FILE } from '@core/tournament';
import { getDocumentAsync } from 'expo-document-picker';
import { call } from '../api/client';
import { fileBase64 } from './fileBase64';

// Windows and Android often label a CSV as Excel's.
const TYPES = [
  'text/*',
  'text/csv',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** The text of the file that the user picks, or null if they pick none. */
export async function pickListFile(): Promise<ListFile | null> {
  const { assets } = await getDocumentAsync({ type: TYPES, base64: true });
  const [file] = assets ?? [];
  if (!file) return null;
  if ((file.size ?? 0) > LARGEST_LIST_FILE) {
    throw new Refusal('too_large', t('This file is too large for a list of names.'));
  }
  return call(entriesApi.readFile, { body: { base64: await fileBase64(file) } });
}
