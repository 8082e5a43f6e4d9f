import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface ScreenParams {
    /** `link` is the code of the link to go on to. */
    SignUp: { as?: 'guardian'; link?: string; sport?: string } | undefined;
    SignIn: { link?: string } | undefined;
    CodeSignIn: { to?: 'reset'; address?: string; link?: string } | undefined;
  }
}

export const accountsScreens = {
  SignUp: { path: 'sign-up', title: () => t('Create account'), access: 'public' },
  SignIn: { path: 'sign-in', title: () => t('Sign in'), access: 'public' },
  CodeSignIn: { path: 'sign-in/code', title: () => t('Sign in with a code'), access: 'public' },
} satisfies ScreenTable;
