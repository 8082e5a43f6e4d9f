import { t } from '@core/language';
import { toast } from '@/stores/prompts';

/** The browser fetches the file itself, with its cookie, and shows how far it is. */
export async function saveFromServer(
  name: string,
  _mimeType: string,
  { uri }: { uri: string },
): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  toast(t('Your download has started.'));
}
