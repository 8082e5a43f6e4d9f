import { t } from '@core/language';
import { setStringAsync } from 'expo-clipboard';
import { toast } from '@/stores/prompts';

export async function copyMessage(text: string): Promise<void> {
  toast((await setStringAsync(text)) ? t('Message copied.') : t('The message couldn’t be copied.'));
}
