import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface ScreenParams {
    ChangeAddress: undefined;
    ChangePassword: undefined;
    DeleteAccount: undefined;
    UndoAddressChange: { token?: string } | undefined;
  }
}

const access = 'account';

export const privacyScreens = {
  ChangeAddress: { path: 'account/address', title: () => t('New address'), access },
  UndoAddressChange: {
    path: 'account/undo',
    title: () => t('Take back your account'),
    access: 'public',
  },
  ChangePassword: { path: 'account/password', title: () => t('Change password'), access },
  DeleteAccount: { path: 'account/delete', title: () => t('Delete account'), access },
} satisfies ScreenTable;
