import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface ScreenParams {
    About: undefined;
    Privacy: undefined;
    Terms: undefined;
    Contact: undefined;
  }
}

export const legalScreens = {
  About: { path: 'about', title: () => t('About'), access: 'public' },
  Privacy: { path: 'privacy', title: () => t('Privacy'), access: 'public' },
  Terms: { path: 'terms', title: () => t('Terms'), access: 'public' },
  Contact: { path: 'contact', title: () => t('Contact'), access: 'public' },
} satisfies ScreenTable;
