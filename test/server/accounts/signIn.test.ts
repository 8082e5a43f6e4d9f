import { accountsApi } from '@core/api/accounts';
import { expect, test } from 'vitest';
import { DEMO_PASSWORD } from '../../../dev/demo/logins';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const { call } = server.nobody;
const signIn = (address, password = DEMO_PASSWORD) =>
  call(accountsApi.signIn, { body: { address, password } });

async function signInByCode(address, newPassword?) {
  const { challengeId } = await call(accountsApi.requestCode, { body: { address } });
  return call(accountsApi.signInWithCode, {
    params: { id: challengeId },
    body: { code: await server.takeCode(address), newPassword },
  });
}

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await server.addUser();
  const refusalFor = (address) =>
    signIn(address, 'a wrong guess').catch((refusal) => refusal.toJSON());
  expect(await refusalFor(email)).toEqual(await refusalFor('unknown@example.org'));
  expect(await refusalFor(email)).toMatchObject({ code: 'invalid' });
});

test('guessing stops after ten tries, and the owner still gets in by code', async () => {
  const { email, id } = await server.addUser();
  await Promise.allSettled(Array.from({ length: 10 }, () => signIn(email, 'a wrong guess')));
  await expect(signIn(email)).rejects.toMatchObject({ code: 'too_many' });
  expect((await signInByCode(email)).account.id).toBe(id);
});

test('a new password ends the other sign-ins', async () => {
  const user = await server.addUser();
  await signInByCode(user.email, 'a new password');
  await expect(user.call(accountsApi.me)).rejects.toMatchObject({ code: 'signed_out' });
  await expect(signIn(user.email)).rejects.toMatchObject({ field: 'password' });
  expect((await signIn(user.email, 'a new password')).account.id).toBe(user.id);
});

test('a browser holds its token in a cookie that other sites can’t use', async () => {
  const { email } = await server.addUser();
  const signedIn = await fetch(`${server.url}/api/sessions`, {
    method: 'POST',
    headers: { origin: server.url, 'content-type': 'application/json' },
    body: JSON.stringify({ address: email, password: DEMO_PASSWORD }),
  });
  expect((await signedIn.json()).token).toBeNull();
  const [cookie, ...attributes] = signedIn.headers.get('set-cookie').split('; ');
  expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'SameSite=Lax']));

  const signOut = async (headers) =>
    (
      await fetch(`${server.url}/api/sessions/current`, {
        method: 'DELETE',
        headers: { cookie, ...headers },
      })
    ).status;
  expect(await signOut({ origin: 'https://elsewhere.example' })).toBe(403);
  expect(await signOut({})).toBe(403);
  expect(await signOut({ origin: server.url })).toBe(200);
  expect(await signOut({ origin: server.url })).toBe(401);
});

test('a sign-in ends after 180 days', async () => {
  const user = await server.addUser();
  server.clock.advance({ days: 181 });
  await expect(user.call(accountsApi.me)).rejects.toMatchObject({ code: 'signed_out' });
});

test.each([
  ['+351913000111', '913 000 111'],
  ['+447400123456', '07400 123456'],
  ['+5511961234567', '(11) 96123-4567'],
])('%s signs in as %s, wherever the device is', async (phone, address) => {
  const { id } = await server.addUser({ email: phone });
  for (const phoneCountry of [undefined, 'US', 'ES']) {
    const body = { address, phoneCountry, password: DEMO_PASSWORD };
    expect((await call(accountsApi.signIn, { body })).account.id).toBe(id);
  }
  await call(accountsApi.requestCode, { body: { address, phoneCountry: 'US' } });
  expect(await server.takeCode(phone)).toMatch(/^\d{6}$/);
});

test('a number without its prefix doesn’t reveal which country has its account', async () => {
  await server.addUser({ email: '+351913000222' });
  const refusalFor = (address) =>
    signIn(address, 'a wrong guess').catch((refusal) => refusal.toJSON());
  for (let tries = 0; tries < 10; tries++)
    expect(await refusalFor('913 000 222')).toEqual(await refusalFor('913 000 333'));
  for (const address of ['+351913000222', '+351913000333'])
    expect(await refusalFor(address)).toMatchObject({ code: 'too_many' });
});
