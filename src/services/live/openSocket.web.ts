import { LIVE_PATH } from '@core/api/live';
import { appParts } from '../parts';

/** The browser adds the sign-in's cookie. */
export function openSocket(): WebSocket {
  return new WebSocket((appParts().apiUrl || location.origin).replace(/^http/, 'ws') + LIVE_PATH);
}
