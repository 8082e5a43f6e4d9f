import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';
import ChangeAddressScreen from './ChangeAddressScreen';
import ChangePasswordScreen from './ChangePasswordScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import UndoAddressChangeScreen from './UndoAddressChangeScreen';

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
  ChangeAddress: {
    path: 'account/address',
    title: () => t('New address'),
    access,
    screen: ChangeAddressScreen,
  },
  UndoAddressChange: {
    path: 'account/undo',
    title: () => t('Take back your account'),
    access: 'public',
    screen: UndoAddressChangeScreen,
  },
  ChangePassword: {
    path: 'account/password',
    title: () => t('Change password'),
    access,
    screen: ChangePasswordScreen,
  },
  DeleteAccount: {
    path: 'account/delete',
    title: () => t('Delete account'),
    access,
    screen: DeleteAccountScreen,
  },
} satisfies ScreenTable;
