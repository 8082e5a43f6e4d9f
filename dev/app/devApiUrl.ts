import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { PORTS } from '../ports';

/** The API is on whichever machine served the app, so a phone on the same network needs no setting. */
export function devApiUrl(): string {
  const servedFrom = new URL(
    Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  const isServedByApi = Platform.OS === 'web' && Number(servedFrom.port) !== PORTS.expo;
  return isServedByApi ? '' : `http://${servedFrom.hostname}:${PORTS.api}`;
}
