import { accountsApi } from '@core/api/accounts';
import { childActivityApi } from '@core/api/childActivity';
import { guardianApi, youthApi } from '@core/api/guardians';
import { playersApi } from '@core/api/players';
import { privacyApi } from '@core/api/privacy';
import { scheduleApi } from '@core/api/schedule';
import { CLOSE_CODES } from '@server/live/connection';
import { expect, onTestFinished, test } from 'vitest';
import { DEMO_PASSWORD } from '../../../dev/demo/logins';
import { clientFor } from '../../support/client';
import { agree } from '../../support/invites';
import { noticesOf } from '../../support/notices';
import { startTestServer } from '../../support/server';
import { openSocket } from '../../support/socket';
import { openEvent } from '../../support/tournaments';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const about = ({ id }) => ({ params: { id } });
const password = { body: { password: DEMO_PASSWORD } };
const name = (youth, guardianEmail) =>
  youth.call(youthApi.nameGuardian, { body: { guardianEmail } });
const childrenOf = async (adult) => (await adult.call(guardianApi.dashboard)).children;
const signIn = ({ email }) =>
  server.nobody.call(accountsApi.signIn, { body: { address: email, password: DEMO_PASSWORD } });

test('a request reaches the named inbox, alias or not, and shows little until it is answered', async () => {
  const mum = await server.addUser({ email: 'mum@example.org' });
  const youth = await server.addUser({
    name: 'Tia Matos',
    age: 15,
    guardianEmail: 'mum+t@example.org',
  });
  expect((await server.takeMail('mum+t@example.org')).text).toContain(`${server.url}/guardian`);
  expect(await childrenOf(mum)).toMatchObject([
    { name: 'Tia M.', consent: 'pending', nextBand: null },
  ]);
  await expect(mum.call(childActivityApi.chats, about(youth))).rejects.toMatchObject({
    code: 'not_found',
  });

  await mum.call(guardianApi.approve, about(youth));
  expect(await childrenOf(mum)).toMatchObject([{ name: 'Tia Matos', standing: 'active' }]);
});

test('a mistyped address is put right, by the youth or by whoever got the mail', async () => {
  const [stranger, dad] = [await server.addUser(), await server.addUser()];
  const youth = await server.addUser({ age: 14, guardianEmail: stranger.email });
  await stranger.call(guardianApi.disown, about(youth));
  expect(await youth.call(accountsApi.me)).toMatchObject({ guardianEmail: null });

  await expect(name(youth, youth.email.replace('@', '+dad@'))).rejects.toMatchObject({
    field: 'guardianEmail',
  });
  await name(youth, ` ${dad.email.toUpperCase()} `);
  await server.takeMail(dad.email);
  await expect(stranger.call(guardianApi.approve, about(youth))).rejects.toMatchObject({
    code: 'not_found',
  });
  for (let sent = 1; sent < 5; sent++) await name(youth, dad.email);
  await expect(name(youth, dad.email)).rejects.toMatchObject({ code: 'too_many' });
});

test('another youth can’t approve, and an approved youth can’t swap guardians', async () => {
  const friend = await server.addYouth({ age: 17 });
  const youth = await server.addUser({ age: 14, guardianEmail: friend.email });
  await expect(friend.call(guardianApi.approve, about(youth))).rejects.toMatchObject({
    code: 'forbidden',
  });
  await expect(name(friend, 'easier@example.org')).rejects.toMatchObject({ code: 'conflict' });
  await expect(friend.guardian.call(guardianApi.disown, about(friend))).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('revoking closes the youth’s socket on another server, hides them and calls off their matches', async () => {
  const [youth, friend] = [await server.addYouth(), await server.addYouth()];
  await agree(youth, friend);
  const other = await startTestServer({ databaseUrl: server.databaseUrl });
  onTestFinished(other.stop);
  const socket = await openSocket(other, youth);

  await youth.guardian.call(guardianApi.revoke, about(youth));
  expect(await socket.closed).toBe(CLOSE_CODES.signedOut);
  expect(socket.frames).toContainEqual({ type: 'account-closed' });
  await expect(youth.call(accountsApi.me)).rejects.toMatchObject({ code: 'signed_out' });
  await expect(signIn(youth)).rejects.toMatchObject({ code: 'account_blocked' });
  await expect(friend.call(playersApi.profile, about(youth))).rejects.toMatchObject({
    code: 'not_found',
  });

  await youth.guardian.call(guardianApi.approve, about(youth));
  expect((await signIn(youth)).account.standing).toBe('active');
  expect((await friend.call(scheduleApi.list)).items).toEqual([]);
});

test('when a guardian leaves, an approved child needs another and a revoked one stays revoked', async () => {
  const ana = await server.addYouth({ name: 'Ana Reis', age: 16 });
  const { guardian } = ana;
  const rui = await server.addUser({ name: 'Rui Reis', age: 13, guardian });
  await guardian.call(guardianApi.revoke, about(rui));
  expect((await guardian.call(privacyApi.deletionWarnings)).warnings.sort()).toEqual([
    expect.stringMatching(/^Ana will be signed out/),
    expect.stringMatching(/^Rui’s account will stay/),
  ]);

  await guardian.call(privacyApi.deleteAccount, password);
  await expect(ana.call(accountsApi.me)).rejects.toMatchObject({ code: 'signed_out' });
  await expect(signIn(rui)).rejects.toMatchObject({ code: 'account_blocked' });
  const { account, token } = await signIn(ana);
  expect(account).toMatchObject({ standing: 'awaiting_guardian', guardianEmail: null });

  const sameAddress = await server.addUser({ email: guardian.email });
  expect(await childrenOf(sameAddress)).toEqual([]);
  await name(clientFor(server.url, token), sameAddress.email);
  expect(await childrenOf(sameAddress)).toMatchObject([{ id: ana.id }]);
});

test('a guardian deletes their child’s account with their own password', async () => {
  const youth = await server.addYouth();
  const remove = (body) => youth.guardian.call(guardianApi.deleteChild, { ...about(youth), body });
  await expect(remove({ password: 'a guess' })).rejects.toMatchObject({ field: 'password' });
  await remove(password.body);
  await expect(signIn(youth)).rejects.toMatchObject({ field: 'password' });
  expect(await childrenOf(youth.guardian)).toEqual([]);
});

test('a youth can leave by themselves, and their guardian is told', async () => {
  const youth = await server.addYouth();
  await youth.call(privacyApi.deleteAccount, password);
  expect(await noticesOf(youth.guardian)).toEqual(['The account of a child of yours was deleted.']);
});

test('revoking takes the child out of a draw', async () => {
  const [youth, ...others] = [
    await server.addYouth(),
    await server.addYouth(),
    await server.addYouth(),
  ];
  const event = await openEvent(await server.addUser(), { ageBand: 'u18', format: 'knockout' });
  await event.admit(youth, ...others);
  await event.draw();
  await youth.guardian.call(guardianApi.revoke, about(youth));
  expect((await event.get()).entries.map(({ state }) => state)).toEqual(['withdrawn', 'in', 'in']);
});

test('a youth is told of each answer and of their guardian’s leaving, by text if they have no e-mail', async () => {
  const guardian = await server.addUser();
  const phone = '+351913000444';
  const youth = await server.addUser({ age: 15, email: phone, guardianEmail: guardian.email });
  for (const [route, told] of [
    [guardianApi.revoke, "didn't approve"],
    [guardianApi.approve, 'approved'],
    [guardianApi.revoke, 'paused'],
    [guardianApi.approve, 'approved'],
  ]) {
    await guardian.call(route, about(youth));
    await guardian.call(route, about(youth));
    expect((await server.takeMail(phone)).text).toContain(`Your guardian ${told}`);
  }
  await guardian.call(privacyApi.deleteAccount, password);
  expect((await server.takeMail(phone)).text).toContain('You need another guardian');
});
