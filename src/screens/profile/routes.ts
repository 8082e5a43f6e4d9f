import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';
import EditProfileScreen from './EditProfileScreen';
import SettingsScreen from './SettingsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    EditProfile: undefined;
    Settings: undefined;
  }
}

export const profileScreens = {
  EditProfile: {
    path: 'profile/edit',
    title: () => t('Edit profile'),
    access: 'active',
    screen: EditProfileScreen,
  },
  Settings: {
    path: 'settings',
    title: () => t('Settings'),
    access: 'active',
    screen: SettingsScreen,
  },
} satisfies ScreenTable;
