import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';
import AboutScreen from './AboutScreen';
import ContactScreen from './ContactScreen';
import PrivacyScreen from './PrivacyScreen';
import TermsScreen from './TermsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    About: undefined;
    Privacy: undefined;
    Terms: undefined;
    Contact: undefined;
  }
}

export const legalScreens = {
  About: { path: 'about', title: () => t('About'), access: 'public', screen: AboutScreen },
  Privacy: { path: 'privacy', title: () => t('Privacy'), access: 'public', screen: PrivacyScreen },
  Terms: { path: 'terms', title: () => t('Terms'), access: 'public', screen: TermsScreen },
  Contact: { path: 'contact', title: () => t('Contact'), access: 'public', screen: ContactScreen },
} satisfies ScreenTable;
