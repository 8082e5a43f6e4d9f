import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The API is on whichever machine served the app, so a phone on the same network needs no setting. */
export function devApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT;
  // `npm run dev` names the port. A build made without it is served by the API itself.
  if (!port) return '';
  const servedFrom = new URL(
    Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  return `http://${servedFrom.hostname}:${port}`;
}
