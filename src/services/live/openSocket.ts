import { LIVE_PATH } from '@core/api/live';
import { currentLanguage } from '@core/language';
import { authHeaders } from '../api/client';
import { appParts } from '../parts';

/** React Native's socket takes headers as a third argument, which keeps the token out of the address. */
type PhoneSocket = new (url: string, protocols: undefined, options: object) => WebSocket;

export function openSocket(): WebSocket {
  const url = appParts().apiUrl.replace(/^http/, 'ws') + LIVE_PATH;
  const headers = { ...authHeaders(), 'Accept-Language': currentLanguage() };
  return new (WebSocket as PhoneSocket)(url, undefined, { headers });
}
