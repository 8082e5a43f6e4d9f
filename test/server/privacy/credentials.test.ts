import { accountsApi } from '@core/api/accounts';
import { guardianApi } from '@core/api/guardians';
import { privacyApi } from '@core/api/privacy';
import { expect, test } from 'vitest';
import { DEMO_PASSWORD } from '../../../dev/demo/logins';
import { signInAgain } from '../../support/signIn';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const isSignedIn = async (client) => (await client.send(accountsApi.me)).ok;
const startMove = (user, address) =>
  user.call(privacyApi.changeAddress, { body: { address, password: DEMO_PASSWORD } });
const finishMove = (user, { challengeId }, code) =>
  user.call(privacyApi.finishAddressChange, { params: { id: challengeId }, body: { code } });

test('a new password signs out every other device, and is mailed about', async () => {
  const user = await server.addUser();
  const laptop = await signInAgain(server, user.email);
  await user.call(privacyApi.changePassword, {
    body: { password: DEMO_PASSWORD, newPassword: 'a better one' },
  });
  expect([await isSignedIn(user), await isSignedIn(laptop)]).toEqual([true, false]);
  await expect(signInAgain(server, user.email)).rejects.toMatchObject({ field: 'password' });
  expect(await isSignedIn(await signInAgain(server, user.email, 'a better one'))).toBe(true);
  expect((await server.takeMail(user.email)).subject).toMatch(/password was changed/);
});

test('a borrowed sign-in gets ten guesses at the password', async () => {
  const user = await server.addUser();
  const guess = (password) => user.call(privacyApi.deleteAccount, { body: { password } });
  for (let tries = 0; tries < 10; tries++)
    await expect(guess('wrong')).rejects.toMatchObject({ field: 'password' });
  await expect(guess(DEMO_PASSWORD)).rejects.toMatchObject({ code: 'too_many' });
  expect(await isSignedIn(user)).toBe(true);
});

test('signing out everywhere ends every sign-in', async () => {
  const user = await server.addUser();
  const laptop = await signInAgain(server, user.email);
  await user.call(privacyApi.signOutEverywhere);
  expect([await isSignedIn(user), await isSignedIn(laptop)]).toEqual([false, false]);
});

test('a proved address replaces the old one, which is warned', async () => {
  const user = await server.addUser();
  const move = await startMove(user, '912 345 600');
  expect((await server.takeMail(user.email)).subject).toMatch(/address is being changed/);
  await finishMove(user, move, await server.takeCode('+351912345600'));
  expect(await user.call(accountsApi.me)).toMatchObject({ email: null, phone: '+351912345600' });
  await expect(signInAgain(server, user.email)).rejects.toMatchObject({ field: 'password' });
});

test('a taken address answers like a free one, and a code works only for whoever asked', async () => {
  const [user, other] = [await server.addUser(), await server.addUser()];
  expect(await startMove(user, other.email)).toHaveProperty('challengeId');
  expect((await server.takeMail(other.email)).text).not.toMatch(/\d{6}/);
  const move = await startMove(user, 'free@example.org');
  await expect(
    finishMove(other, move, await server.takeCode('free@example.org')),
  ).rejects.toMatchObject({ field: 'code' });
});

test('a guardian keeps their child through a change of address, but they never share an inbox', async () => {
  const youth = await server.addYouth();
  const { guardian } = youth;
  for (const [user, address] of [
    [youth, guardian.email.replace('@', '+me@')],
    [guardian, youth.email.replace('@', '+dad@')],
    [guardian, '912 345 601'],
  ])
    await expect(startMove(user, address)).rejects.toMatchObject({ field: 'address' });

  const move = await startMove(guardian, 'Dad@Example.org');
  await finishMove(guardian, move, await server.takeCode('dad@example.org'));
  expect((await youth.call(accountsApi.me)).guardianEmail).toBe('dad@example.org');
  expect((await guardian.call(guardianApi.dashboard)).children).toHaveLength(1);
});
