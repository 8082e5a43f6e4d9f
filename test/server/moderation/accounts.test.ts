import { accountsApi } from '@core/api/accounts';
import { appealsApi } from '@core/api/appeals';
import { courtsApi } from '@core/api/courts';
import { moderationApi } from '@core/api/moderation';
import { accountModerationApi as api } from '@core/api/moderationAccounts';
import { playersApi } from '@core/api/players';
import { dayOf } from '@core/time';
import { sub } from 'date-fns';
import { expect, test } from 'vitest';
import { playMatch, pointsOf, rankingOf } from '../../support/matches';
import { addMember } from '../../support/members';
import { addOperator } from '../../support/operators';
import { signInAgain } from '../../support/signIn';
import { addCourt } from '../courts/anyCourt';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const operator = await addOperator(server);

const act = (route, { id }, { subjectId, ...body } = {}) =>
  operator.call(route, { params: { id, subjectId }, body: { note: 'Checked', ...body } });
const logOf = async ({ id }) =>
  (await operator.call(api.account, { params: { id } })).actions.map(({ text }) => text);
const canSee = async (viewer, { id }) =>
  (await viewer.send(playersApi.profile, { params: { id } })).ok;
const aged = (years) => ({ birthDate: dayOf(sub(server.clock.now(), { years, days: 100 })) });

test('a suspended user is signed out and hidden, reads why, and comes back whole', async () => {
  const [user, other] = [await server.addUser({ name: 'Sol' }), await server.addUser()];
  await playMatch(user, other);
  await act(api.suspend, user, { note: 'Selling rackets in chats' });
  await expect(user.call(accountsApi.me)).rejects.toMatchObject({ code: 'signed_out' });
  expect((await server.takeMail(user.email)).subject).toMatch(/suspended/);
  expect(await canSee(other, user)).toBe(false);
  const again = await signInAgain(server, user.email);
  expect((await again.call(appealsApi.mine)).suspendedFor).toBe('Selling rackets in chats');

  await act(api.restore, user);
  expect(await canSee(other, user)).toBe(true);
  expect(await pointsOf([again])).toEqual([30]);
  expect(await logOf(user)).toEqual(['Restored Sol', 'Suspended Sol']);
});

test('a second suspension doesn’t show the answer to the first appeal', async () => {
  const user = await server.addUser();
  await act(api.suspend, user);
  const first = await signInAgain(server, user.email);
  await first.call(appealsApi.send, { body: { text: 'It wasn’t me.' } });
  await act(api.restore, user);
  await act(moderationApi.answerAppeal, (await first.call(appealsApi.mine)).appeal, {
    note: 'Sorry.',
  });
  expect((await first.call(appealsApi.mine)).appeal.answer).toBe('Sorry.');

  await act(api.suspend, user, { note: 'Spam' });
  const second = await signInAgain(server, user.email);
  expect(await second.call(appealsApi.mine)).toEqual({ appeal: null, suspendedFor: 'Spam' });
});

test('an operator can’t lock out another operator', async () => {
  const colleague = await addOperator(server);
  for (const route of [api.suspend, api.erase, api.correctBirthDate])
    await expect(act(route, colleague, aged(15))).rejects.toMatchObject({ code: 'forbidden' });
});

test('a youth is out of an operator’s sight until they write in', async () => {
  const youth = await server.addYouth();
  const find = () => operator.call(api.find, { body: { address: youth.email } });
  await expect(find()).rejects.toMatchObject({ code: 'not_found' });
  await expect(logOf(youth)).rejects.toMatchObject({ code: 'not_found' });
  await expect(act(api.suspend, youth)).rejects.toMatchObject({ code: 'not_found' });

  await playMatch(youth, await server.addYouth());
  await youth.call(appealsApi.send, { body: { text: 'I am 17, not 15.' } });
  await expect(act(api.correctBirthDate, await find(), aged(12))).rejects.toMatchObject({
    field: 'birthDate',
  });
  await act(api.correctBirthDate, youth, aged(17));
  expect((await rankingOf(youth, { band: 'u18' })).items).toMatchObject([{ points: 30 }]);
});

test('an adult who turns out to be 16 loses all that only an adult may have', async () => {
  const [teen, adult] = [await addMember(server), await server.addUser()];
  const sibling = await server.addUser({ age: 13, guardian: teen });
  const { params } = await addCourt(teen);
  await playMatch(teen, adult);

  await act(api.correctBirthDate, teen, aged(16));
  expect(await signInAgain(server, teen.email)).toMatchObject({
    pool: 'youth',
    standing: 'awaiting_guardian',
    isMember: false,
  });
  expect((await signInAgain(server, sibling.email)).standing).toBe('awaiting_guardian');
  expect((await adult.send(courtsApi.get, { params })).status).toBe(404);
  expect(JSON.stringify(await rankingOf(adult))).not.toMatch(/Youth player|Mia/);
  expect(await pointsOf([adult])).toEqual([5]);
});

test('voiding a match takes back both players’ points, once', async () => {
  const [winner, loser] = [await server.addUser({ name: 'Vic' }), await server.addUser()];
  await playMatch(winner, loser);
  const subjectId = await playMatch(winner, loser);
  await expect(act(api.voidMatch, operator, { subjectId })).rejects.toMatchObject({
    code: 'not_found',
  });
  const tries = await Promise.allSettled(
    [1, 2].map(() => act(api.voidMatch, winner, { subjectId })),
  );
  expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await expect(act(api.voidMatch, loser, { subjectId })).rejects.toMatchObject({
    code: 'conflict',
  });
  expect(await pointsOf([winner, loser])).toEqual([30, 5]);
  expect(await logOf(winner)).toEqual([
    expect.stringMatching(
      /^Voided a match played by Vic: Vic v Alex, 6-3 6-4, Tennis, \d+ \w+ \d{4}$/,
    ),
  ]);
});

test('a court whose manager left is found and handed on', async () => {
  const [first, newManager] = [await server.addUser(), await server.addUser({ name: 'Hel' })];
  const court = await addCourt(first, { name: 'Quinta da Marinha' });
  await act(api.erase, first);
  const { items } = await operator.call(api.courts, { query: { name: 'MARINHA qui' } });
  expect(items).toMatchObject([{ id: court.id, managerName: expect.stringMatching(/^Former/) }]);
  await act(api.handCourt, newManager, { subjectId: court.id });
  expect((await newManager.call(courtsApi.mine)).items).toMatchObject([{ id: court.id }]);
  expect(await logOf(newManager)).toEqual(['Handed a court to Hel: Quinta da Marinha']);
});

test('a stale screen neither undoes a colleague’s birth date nor answers a message unread', async () => {
  const user = await server.addUser();
  const write = (text) => user.call(appealsApi.send, { body: { text } });
  await write('I am 40.');
  const { version, appeal } = await operator.call(api.account, { params: user });
  await act(api.correctBirthDate, user, { ...aged(40), version });
  await write('Sorry, 41.');

  for (const stale of [
    () => act(api.correctBirthDate, user, { ...aged(34), version }),
    () => act(moderationApi.answerAppeal, appeal, { version: appeal.version }),
  ])
    await expect(stale()).rejects.toMatchObject({ code: 'conflict' });
  expect((await user.call(appealsApi.mine)).appeal.answer).toBeNull();
});
