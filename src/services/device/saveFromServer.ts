import { unreachable } from '@core/api/errors';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** For a file of any size: it goes straight to storage, and never through the app's memory. */
export async function saveFromServer(
  name: string,
  mimeType: string,
  { uri, headers }: { uri: string; headers?: Record<string, string> },
): Promise<void> {
  const file = await File.downloadFileAsync(uri, new File(Paths.cache, name), {
    headers,
    idempotent: true,
  }).catch(() => Promise.reject(unreachable()));
  await shareAsync(file.uri, { mimeType });
}
