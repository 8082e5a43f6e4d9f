import { t } from '@core/language';
import { setStringAsync } from 'expo-clipboard';
import { toast } from '@/stores/prompts';

const DOWNLOAD_WAIT_MS = 5 * 60_000;

export async function shareText(text: string): Promise<void> {
  if (navigator.share) {
    await navigator.share({ text }).catch((error: Error) => {
      // Closing the share sheet is reported as an error.
      if (error.name !== 'AbortError') throw error;
    });
  } else {
    await setStringAsync(text);
    toast(t('Copied. Paste it where you want to share it.'));
  }
}

export async function saveFile(
  name: string,
  type: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address only once the user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_WAIT_MS);
}
