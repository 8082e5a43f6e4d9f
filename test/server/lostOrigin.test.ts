/** A proxy or an extension may take `Origin` off a browser's requests. */
import { SOCKET_PROOF_COOKIE } from '@core/api/live';
import { SESSION_COOKIE } from '@server/accounts/credentials';
import { once } from 'node:events';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { serverForFile } from './serverForFile';

const server = await serverForFile();

const signIn = (address: string, headers: object) =>
  fetch(`${server.url}/api/sessions`, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify({ address, password: DEMO_PASSWORD }),
  });

const signOut = (cookie: string, headers: object) =>
  fetch(`${server.url}/api/sessions/current`, {
    method: 'DELETE',
    headers: { ...headers, cookie },
  });

test.each([
  ['Sec-Fetch-Site', 'same-origin'],
  ['Referer', `${server.url}/`],
])('our own page is known by its %s, gets a cookie and may write', async (name, value) => {
  const signedIn = await signIn((await server.addUser()).email, { [name]: value });
  expect((await signedIn.json()).token).toBeNull();
  const [cookie] = signedIn.headers.get('set-cookie').split('; ');
  expect((await signOut(cookie, { [name]: value })).status).toBe(200);
});

test.each([
  ['another site', { 'sec-fetch-site': 'cross-site' }],
  ['a neighbouring host', { 'sec-fetch-site': 'same-site' }],
  ['an address that begins like ours', { referer: `${server.url}0/` }],
])('%s can neither sign in nor write', async (_, headers) => {
  const { email, token } = await server.addUser();
  expect((await signIn(email, headers)).status).toBe(403);
  expect((await signOut(`${SESSION_COOKIE}=${token}`, headers)).status).toBe(403);
});

test.each([
  ['1-2', '1-2', true],
  ['1-2', '3-4', false],
  ['', '', false],
])('a socket with the proof %j and the cookie %j opens: %s', async (proof, kept, opens) => {
  const { token } = await server.addUser();
  const socket = new WebSocket(`${server.url}/api/live?proof=${proof}`, {
    headers: { cookie: `${SESSION_COOKIE}=${token}; ${SOCKET_PROOF_COOKIE}=${kept}` },
  });
  const outcome = await once(socket, 'message').then(String, String);
  socket.close();
  expect(outcome).toMatch(opens ? /"ready"/ : /response: 403/);
});
