import { LIVE_PATH, SOCKET_PROOF_COOKIE } from '@core/api/live';
import { currentLanguage } from '@core/language';
import { appParts } from '../parts';

/** The browser adds the sign-in's cookie. */
export function openSocket(): WebSocket {
  const proof = crypto.getRandomValues(new Uint32Array(4)).join('-');
  // eslint-disable-next-line letcord/translated-text -- a cookie
  document.cookie = `${SOCKET_PROOF_COOKIE}=${proof}; Path=/; Secure; SameSite=Lax; Max-Age=30`;
  const server = (appParts().apiUrl || location.origin).replace(/^http/, 'ws');
  return new WebSocket(`${server}${LIVE_PATH}?proof=${proof}&language=${currentLanguage()}`);
}
