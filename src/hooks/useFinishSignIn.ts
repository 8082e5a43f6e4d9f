import type { SignedIn } from '@core/api/accounts';
import { StackActions, useNavigation } from '@react-navigation/native';
import { takeRightWhile } from 'es-toolkit/array';
import { beginSession } from '@/services/accounts/session';

const SIGN_IN_SCREENS = ['SignUp', 'SignIn', 'CodeSignIn', 'UndoAddressChange'];

/** Starts the session, and goes back to the screen that asked for a sign-in. */
export function useFinishSignIn(): (signedIn: SignedIn) => Promise<void> {
  const navigation = useNavigation();
  return async (signedIn) => {
    await beginSession(signedIn);
    const routes = navigation.getState()?.routes ?? [];
    const opened = takeRightWhile(routes, ({ name }) => SIGN_IN_SCREENS.includes(name));
    const { link: code } = (opened[0]?.params ?? {}) as { link?: string };
    navigation.dispatch(StackActions.pop(opened.length));
    // After a reload, only the address still knows of the link that led here.
    if (code && !routes.some(({ name }) => name === 'Join')) navigation.navigate('Join', { code });
  };
}
