import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'session-token';

export function readToken(): Promise<string | null> {
  return getItemAsync(KEY);
}

export function writeToken(token: string | null): Promise<void> {
  // Readable while the phone is locked, which is when the widget refreshes.
  return token
    ? setItemAsync(KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY })
    : deleteItemAsync(KEY);
}
