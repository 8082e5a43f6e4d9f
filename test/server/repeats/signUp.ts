import { accountsApi } from '@core/api/accounts';
import { DEMO_PASSWORD } from '../../../dev/demo/logins';
import { CITIES } from '../../support/database';
import type { TestServer } from '../../support/server';

export function signUpAs(server: TestServer, address: string) {
  const person = { name: 'Nina New', birthDate: '1990-01-01', cityId: CITIES.lisbon, sports: [] };
  return server.nobody.call(accountsApi.signUp, {
    body: { ...person, address, password: DEMO_PASSWORD },
  });
}

/** The request that answers a challenge with the code that was mailed. */
export async function codeFor(server: TestServer, { challengeId }, address: string) {
  return { params: { id: challengeId }, body: { code: await server.takeCode(address) } };
}
