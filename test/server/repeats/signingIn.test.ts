import { accountsApi } from '@core/api/accounts';
import { users } from '@server/accounts/tables';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { signInAgain } from '../../support/signIn';
import { serverForFile } from '../serverForFile';
import { codeFor, signUpAs } from './signUp';

const server = await serverForFile();
const { nobody } = server;

test('a sign-up sent twice makes one account, though both codes are used', async () => {
  const address = 'nina@example.org';
  const signUp = async () => codeFor(server, await signUpAs(server, address), address);
  const [first, second] = [await signUp(), await signUp()];
  await nobody.call(accountsApi.finishSignUp, second);
  expect((await nobody.send(accountsApi.finishSignUp, first)).status).toBe(409);
  expect(await server.act(({ db }) => db.$count(users, eq(users.email, address)))).toBe(1);
});

test('a code asked for twice signs in by the later mail', async () => {
  const { id, email: address } = await server.addUser();
  const ask = async () =>
    codeFor(server, await nobody.call(accountsApi.requestCode, { body: { address } }), address);
  await ask();
  expect(await nobody.call(accountsApi.signInWithCode, await ask())).toMatchObject({
    account: { id },
  });
});

test('a sign-in sent twice leaves both answers good', async () => {
  const { id, email } = await server.addUser();
  for (const device of [await signInAgain(server, email), await signInAgain(server, email)])
    expect(await device.call(accountsApi.me)).toMatchObject({ id });
});
