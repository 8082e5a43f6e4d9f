import { accountsApi } from '@core/api/accounts';
import { guardianApi, youthApi } from '@core/api/guardians';
import { privacyApi } from '@core/api/privacy';
import { calendarApi } from '@core/api/schedule';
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
const undo = (token) =>
  server.nobody.call(privacyApi.undoAddressChange, { body: { token, newPassword: 'mine again' } });

/** Returns the token in the link that the old address gets. */
async function moveAway(user, from, to) {
  const move = await startMove(user, to);
  await server.takeMail(from);
  await finishMove(user, move, await server.takeCode(to));
  return (await server.takeMail(from)).text.match(/account\/undo\?token=(\S+)/)[1];
}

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

test.each([
  [
    'a new password',
    privacyApi.changePassword,
    { password: DEMO_PASSWORD, newPassword: 'a better one' },
  ],
  ['signing out everywhere', privacyApi.signOutEverywhere, undefined],
])('%s ends the calendar address', async (_, contract, body) => {
  const user = await server.addUser();
  const { url } = await user.call(calendarApi.replaceAddress);
  expect((await fetch(url)).status).toBe(200);
  await user.call(contract, { body });
  expect((await fetch(url)).status).toBe(404);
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

test('the old address takes the account back, once, and the intruder’s addresses can’t', async () => {
  const user = await server.addUser();
  const token = await moveAway(user, user.email, '+351912345602');
  const intruders = await moveAway(user, '+351912345602', 'intruder@example.org');

  expect((await undo(token)).account).toMatchObject({
    id: user.id,
    email: user.email,
    phone: null,
  });
  expect(await isSignedIn(user)).toBe(false);
  await expect(signInAgain(server, user.email)).rejects.toMatchObject({ field: 'password' });
  expect(await isSignedIn(await signInAgain(server, user.email, 'mine again'))).toBe(true);
  for (const spent of [token, intruders])
    await expect(undo(spent)).rejects.toMatchObject({ code: 'invalid' });
});

test('a waiting request follows its guardian to a new address, which the youth isn’t shown', async () => {
  const mum = await server.addUser();
  const youth = await server.addUser({ age: 14, guardianEmail: mum.email });
  await server.takeMail(mum.email);
  await moveAway(mum, mum.email, 'mum@example.org');
  expect((await youth.call(accountsApi.me)).guardianEmail).toBe(mum.email);

  await youth.call(youthApi.nameGuardian, { body: { guardianEmail: mum.email } });
  expect((await server.takeMail('mum@example.org')).subject).toMatch(/approval is needed/);
  await mum.call(guardianApi.approve, { params: youth });
  expect(await youth.call(accountsApi.me)).toMatchObject({
    standing: 'active',
    guardianEmail: 'mum@example.org',
  });
});

test('a change of address can be undone for seven days', async () => {
  const [early, late] = [await server.addUser(), await server.addUser()];
  const tokens = [
    await moveAway(early, early.email, 'early@example.org'),
    await moveAway(late, late.email, 'late@example.org'),
  ];
  server.clock.advance({ days: 6, hours: 22 });
  expect((await undo(tokens[0])).account.email).toBe(early.email);
  server.clock.advance({ hours: 4 });
  await expect(undo(tokens[1])).rejects.toMatchObject({ code: 'invalid' });
});
