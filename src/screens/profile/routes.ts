import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface ScreenParams {
    EditProfile: undefined;
    Settings: undefined;
  }
}

export const profileScreens = {
  EditProfile: { path: 'profile/edit', title: () => t('Edit profile'), access: 'active' },
  Settings: { path: 'settings', title: () => t('Settings'), access: 'active' },
} satisfies ScreenTable;
