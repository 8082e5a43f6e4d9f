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
  About: { path: 'about', title: 'About', access: 'public', screen: AboutScreen },
  Privacy: { path: 'privacy', title: 'Privacy', access: 'public', screen: PrivacyScreen },
  Terms: { path: 'terms', title: 'Terms', access: 'public', screen: TermsScreen },
  Contact: { path: 'contact', title: 'Contact', access: 'public', screen: ContactScreen },
} satisfies ScreenTable;
