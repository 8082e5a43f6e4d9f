import { t } from '@core/language';
import { openSettings } from 'expo-linking';

/** How a refusal is undone. */
export const permissionHelp: { steps: () => string; openSettings?: () => void } = {
  steps: () => t('Turn it on for Letcord in Settings.'),
  openSettings,
};
