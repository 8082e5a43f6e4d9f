import { blocksApi } from '@core/api/blocks';
import { chatApi } from '@core/api/chat';
import { childActivityApi } from '@core/api/childActivity';
import { connectionsApi } from '@core/api/contacts';
import { PAGE_SIZE } from '@core/api/fields';
import { guardianApi, youthApi } from '@core/api/guardians';
import { moderationApi } from '@core/api/moderation';
import { expect, test } from 'vitest';
import { say } from '../../support/chat';
import { agree, invite } from '../../support/invites';
import { playMatch } from '../../support/matches';
import { noticesOf } from '../../support/notices';
import { addOperator } from '../../support/operators';
import { openEvent } from '../../support/tournaments';
import { addCourt } from '../courts/anyCourt';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const addFriends = async () => [
  await server.addYouth({ name: 'Tiago Matos' }),
  await server.addYouth({ name: 'Leo Secretname' }),
];
const read = (child, route, params = {}, query = {}) =>
  child.guardian.call(route, { params: { id: child.id, ...params }, query });

test('a guardian sees all that their child does, and of the other youth only a first name', async () => {
  const [child, friend] = await addFriends();
  await friend.call(connectionsApi.request, { params: { id: child.id } });
  const { threadId } = await say(server, friend, child, 'Saturday?');
  await playMatch(child, friend, { note: 'My own thoughts' });
  await agree(friend, child);

  const { contacts, chats, messages, matches, schedule } = childActivityApi;
  const seen = await Promise.all(
    [contacts, chats, messages, matches, schedule].map((route) => read(child, route, { threadId })),
  );
  const leo = { id: null, name: 'Leo' };
  expect(seen.map(({ items }) => items)).toMatchObject([
    [{ name: 'Leo', state: 'received' }],
    [{ other: leo }],
    [{ sender: leo, text: 'Saturday?' }],
    [{ opponents: [leo], points: 30 }],
    [{ others: [leo] }],
  ]);
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`Secretname|${friend.id}|thoughts`));
  expect(await child.call(chatApi.unread)).toEqual({ count: 1 });
  expect((await noticesOf(child.guardian))[0]).toMatch(
    /^Tiago Matos has agreed a match with Leo on/,
  );
});

test('a guardian reads the note of an invite that their child never took up', async () => {
  const [child, friend] = await addFriends();
  await invite(friend, child, { note: 'Don’t tell your mum' });
  await child.call(blocksApi.block, { params: { id: friend.id } });
  const { items } = await read(child, childActivityApi.invites);
  expect(items).toMatchObject([
    { note: 'Don’t tell your mum', others: [{ id: null, name: 'Leo' }] },
  ]);
});

test('a long chat is read page by page, also after a block and a revocation', async () => {
  const [child, friend] = await addFriends();
  const sent = [];
  for (let n = 0; n <= PAGE_SIZE; n++)
    sent.unshift(await say(server, ...(n % 2 ? [child, friend] : [friend, child]), `No. ${n}`));
  await child.call(blocksApi.block, { params: { id: friend.id } });
  await child.guardian.call(guardianApi.revoke, { params: { id: child.id } });

  const { threadId } = sent[0];
  const first = await read(child, childActivityApi.messages, { threadId });
  const second = await read(child, childActivityApi.messages, { threadId }, { cursor: first.next });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(sent.map(({ id }) => id));
  expect(second.next).toBeNull();
});

test('a guardian reads and reports in their own child’s chats only', async () => {
  const [child, friend] = await addFriends();
  const operator = await addOperator(server);
  const received = await say(server, friend, child, 'Come alone');
  const elsewhere = await say(server, friend, await server.addYouth(), 'Not for them');
  const report = ({ id: messageId }) =>
    child.guardian.call(childActivityApi.reportMessage, {
      params: { id: child.id, messageId },
      body: { reason: 'abuse' },
    });

  await expect(
    read(child, childActivityApi.messages, { threadId: elsewhere.threadId }),
  ).rejects.toMatchObject({ code: 'not_found' });
  await expect(report(elsewhere)).rejects.toMatchObject({ code: 'not_found' });
  await report(received);
  expect((await operator.call(moderationApi.queue)).items).toMatchObject([
    { excerpt: 'Come alone', concernsYouth: true },
  ]);
});

test('asking twice makes one request, which only the guardian can close', async () => {
  const [child, friend] = await addFriends();
  const court = await addCourt(await server.addUser(), { name: 'Jamor Courts' });
  const body = { subject: 'court', subjectId: court.id };
  await Promise.all([1, 2].map(() => child.call(youthApi.askGuardian, { body })));
  const { requests } = await child.guardian.call(guardianApi.dashboard);
  expect(requests).toMatchObject([{ childName: 'Tiago', subjectName: 'Jamor Courts' }]);
  expect(await noticesOf(child.guardian)).toEqual([
    'Tiago Matos asks you to contact Jamor Courts.',
  ]);

  const params = { id: requests[0].id };
  await expect(friend.guardian.call(guardianApi.closeRequest, { params })).rejects.toMatchObject({
    code: 'not_found',
  });
  await child.guardian.call(guardianApi.closeRequest, { params });
  expect((await child.guardian.call(guardianApi.dashboard)).requests).toEqual([]);
});

test('a request to enter an event goes once the child is entered, and stays gone', async () => {
  const child = await server.addYouth();
  const event = await openEvent(await server.addUser(), { ageBand: 'u18' });
  const requests = async () => (await child.guardian.call(guardianApi.dashboard)).requests;
  await child.call(youthApi.askGuardian, { body: { subject: 'tournament', subjectId: event.id } });
  expect(await requests()).toMatchObject([{ subjectName: 'River Open' }]);
  await event.admit(child);
  expect(await requests()).toEqual([]);

  await server.sweep();
  await child.guardian.call(guardianApi.revoke, { params: child });
  expect(await requests()).toEqual([]);
});
