import { accountsApi } from '@core/api/accounts';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { clientFor } from './client';
import type { TestServer } from './server';

/** A further sign-in, as on another device. */
export async function signInAgain(server: TestServer, address: string, password = DEMO_PASSWORD) {
  const { account, token } = await server.nobody.call(accountsApi.signIn, {
    body: { address, password },
  });
  return { ...account, token, ...clientFor(server.url, token) };
}
