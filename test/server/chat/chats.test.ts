import { chatApi } from '@core/api/chat';
import { PAGE_SIZE } from '@core/api/fields';
import { invitesApi } from '@core/api/invites';
import { markRead } from '@server/chat/readMarks';
import { LONGEST_CATCH_UP } from '@server/chat/readMessages';
import { sendMessage } from '@server/chat/sendMessage';
import { NEW_CHATS } from '@server/chat/startChat';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { say } from '../../support/chat';
import { singles } from '../../support/invites';
import { openSocket } from '../../support/socket';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const pair = () =>
  Promise.all([server.addUser({ name: 'Ana Silva' }), server.addUser({ name: 'Rui Neves' })]);
const read = (user, id, query = {}) => user.call(chatApi.messages, { params: { id }, query });
const numbersOf = ({ items }) => items.map(({ number }) => number);
const unreadOf = async (user) => (await user.call(chatApi.unread)).count;
const mark = (user, threadId, number) => server.act((ctx) => markRead(ctx, user, threadId, number));

test('a chat begins with its first message, not with looking', async () => {
  const [ana, rui] = await pair();
  const look = () => ana.call(chatApi.withPlayer, { params: { id: rui.id } });
  expect(await look()).toMatchObject({
    threadId: null,
    other: { name: 'Rui Neves' },
    closedReason: null,
  });
  expect((await rui.call(chatApi.list)).items).toEqual([]);

  const { threadId } = await say(server, ana, rui, 'Saturday?');
  expect(await look()).toMatchObject({ threadId });
  expect((await rui.call(chatApi.list)).items).toMatchObject([
    {
      threadId,
      other: { name: 'Ana Silva' },
      unread: 1,
      last: { text: 'Saturday?', isMine: false },
    },
  ]);
});

test('a read mark only moves forward, and never past the last message', async () => {
  const [ana, rui] = await pair();
  const { threadId } = await say(server, ana, rui, 'One');
  for (const text of ['Two', 'Three']) await say(server, ana, rui, text);
  expect([await unreadOf(ana), await unreadOf(rui)]).toEqual([0, 3]);

  await mark(rui, threadId, 2);
  await mark(rui, threadId, 1);
  expect([await unreadOf(rui), (await read(ana, threadId)).readByOther]).toEqual([1, 2]);
  await mark(rui, threadId, 1000);
  await say(server, ana, rui, 'Four');
  expect(await unreadOf(rui)).toBe(1);
});

test('a message that was written offline doesn’t mark as read what came meanwhile', async () => {
  const [ana, rui] = await pair();
  const { threadId } = await say(server, rui, ana, 'Court 3 instead');
  await say(server, ana, rui, 'On my way');
  expect([await unreadOf(ana), (await read(rui, threadId)).readByOther]).toEqual([1, 0]);
});

test('a long thread is read in pages, and caught up from a number', async () => {
  const [ana, rui] = await pair();
  const { threadId } = await say(server, ana, rui, 'First');
  await server.act(async (ctx) => {
    for (let count = 1; count < 250; count++)
      await sendMessage(ctx, ana, { id: randomUUID(), to: { threadId }, text: 'More' });
  });
  expect(await unreadOf(rui)).toBe(100);

  let page = await read(rui, threadId);
  const paged = numbersOf(page);
  expect(paged).toHaveLength(PAGE_SIZE);
  while (page.after > 0) {
    page = await read(rui, threadId, { upTo: page.after });
    paged.unshift(...numbersOf(page));
  }
  expect(paged).toEqual(range(1, 251));

  expect(numbersOf(await read(rui, threadId, { after: 180 }))).toEqual(range(181, 251));
  expect(await read(rui, threadId, { after: 9999 })).toMatchObject({
    after: 250,
    upTo: 250,
    items: [],
  });
  expect(await read(rui, threadId, { after: 3 })).toMatchObject({
    after: 250 - LONGEST_CATCH_UP,
    upTo: 250,
  });
  for (const after of [-1, 1.5, 2 ** 31, 'x']) {
    await expect(read(rui, threadId, { after })).rejects.toMatchObject({ code: 'invalid' });
  }
});

test('someone else’s message id reveals nothing of it', async () => {
  const [ana, rui] = await pair();
  const { id } = await say(server, ana, rui, 'Private');
  const snoop = await server.addUser();
  await expect((await openSocket(server, snoop)).say(rui, 'Hi', id)).rejects.toMatchObject({
    code: 'conflict',
  });
  expect((await snoop.call(chatApi.list)).items).toEqual([]);
});

test('nobody writes to themselves, and chats are between players', async () => {
  const [ana, parent] = [await server.addUser(), await server.addUser({ sports: [] })];
  await expect(say(server, ana, ana, 'Hi')).rejects.toMatchObject({ code: 'invalid' });
  await expect(say(server, parent, ana, 'Hi')).rejects.toMatchObject({ code: 'forbidden' });
  await expect(say(server, ana, parent, 'Hi')).rejects.toMatchObject({ code: 'not_found' });
});

test('a proposal is an invite, whose card arrives as a message', async () => {
  const [ana, rui] = await pair();
  const socket = await openSocket(server, rui);
  const propose = (opponent) =>
    ana.call(chatApi.propose, {
      params: { id: rui.id },
      body: { ...singles(), opponentIds: [opponent.id] },
    });
  await expect(propose(await server.addUser())).rejects.toMatchObject({ code: 'invalid' });

  await propose(rui);
  const { inviteId } = (await socket.next('message')).message;
  expect(await rui.call(invitesApi.get, { params: { id: inviteId } })).toMatchObject({
    me: { answer: 'waiting' },
    others: [{ id: ana.id }],
  });
});

test('new chats stop at the day’s limit, old ones go on, and the list pages latest first', async () => {
  const ana = await server.addUser();
  const [extra, ...others] = await Promise.all(
    range(NEW_CHATS.uses + 1).map(() => server.addUser()),
  );
  for (const other of [...others, others[0]]) {
    server.clock.advance({ seconds: 1 });
    await say(server, ana, other, 'Fancy a hit?');
  }
  await expect(say(server, ana, extra, 'Hi')).rejects.toMatchObject({ reason: NEW_CHATS.reason() });
  expect((await extra.call(chatApi.list)).items).toEqual([]);

  const first = await ana.call(chatApi.list);
  const second = await ana.call(chatApi.list, { query: { cursor: first.next } });
  expect([...first.items, ...second.items].map(({ other }) => other.id)).toEqual(
    [others[0], ...others.slice(1).reverse()].map(({ id }) => id),
  );
  await expect(ana.call(chatApi.list, { query: { cursor: 'forged' } })).rejects.toMatchObject({
    code: 'invalid',
  });

  server.clock.advance({ days: 1 });
  expect(await say(server, ana, extra, 'Hi')).toMatchObject({ number: 1 });
});
