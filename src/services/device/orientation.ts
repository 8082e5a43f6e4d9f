import { lockAsync, OrientationLock } from 'expo-screen-orientation';

/** Lets the app turn with the phone, or puts it upright again. */
export function allowTurning(isAllowed: boolean): void {
  void lockAsync(isAllowed ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP);
}
