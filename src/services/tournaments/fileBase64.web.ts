import type { DocumentPickerAsset } from 'expo-document-picker';

/** The browser's picker has read the file already, as a data address. */
export async function fileBase64({ base64 = '' }: DocumentPickerAsset): Promise<string> {
  return base64.split(',')[1] ?? '';
}
