import { openSettings } from 'expo-linking';

/** How a refusal is undone. */
export const permissionHelp: { steps: string; openSettings?: () => void } = {
  steps: 'Turn it on for Letcord in Settings.',
  openSettings,
};
