import { chatApi } from '@core/api/chat';
import { LONGEST_MESSAGE } from '@core/chat';
import { revokeYouth } from '@server/guardians/consent';
import { range, retry } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { cutConnections } from '../../support/database';
import { openSocket } from '../../support/socket';
import { serverForFile } from '../serverForFile';

const here = await serverForFile({ settings: { LOG_LEVEL: 'silent' } });
const there = await serverForFile({
  settings: { LOG_LEVEL: 'silent' },
  databaseUrl: here.databaseUrl,
});
const pair = () => Promise.all([here.addUser(), here.addUser()]);
const read = (user, id, query = {}) => user.call(chatApi.messages, { params: { id }, query });
const reopen = (server, user) =>
  retry(() => openSocket(server, user), { retries: 200, delay: 100 });

test('messages and read marks reach the other process and the user’s other device', async () => {
  const [ana, rui] = await pair();
  const [phone, tablet, ruis] = [
    await openSocket(here, ana),
    await openSocket(there, ana),
    await openSocket(there, rui),
  ];
  const message = await phone.say(rui, 'Saturday?');
  for (const socket of [phone, tablet, ruis]) {
    expect(await socket.next('message')).toEqual({ type: 'message', message, isDirect: true });
  }
  await ruis.call({ type: 'read', threadId: message.threadId, number: 1 });
  for (const socket of [phone, tablet, ruis]) {
    expect(await socket.next('read')).toMatchObject({ readerId: rui.id, number: 1 });
  }
});

test.each([
  ['emoji', '🎾'.repeat(LONGEST_MESSAGE / 2)],
  ['control characters', '\x01'.repeat(LONGEST_MESSAGE)],
  ['markup and quotes', `<b>"'\\{$1}`.repeat(LONGEST_MESSAGE / 10)],
])('the longest message of %s crosses whole', async (_, text) => {
  const [ana, rui] = await pair();
  const ruis = await openSocket(there, rui);
  await (await openSocket(here, ana)).say(rui, text);
  expect((await ruis.next('message')).message.text).toBe(text);
});

test('two first messages that cross make one chat, and a reader following along misses none', async () => {
  const [ana, rui] = await pair();
  const [anas, ruis] = [await openSocket(here, ana), await openSocket(there, rui)];
  const sending = range(40).flatMap((index) => [
    anas.say(rui, `a${index}`),
    ruis.say(ana, `r${index}`),
  ]);
  const { threadId } = await sending[0];

  const followed = [];
  for (let after = 0; after < 80;) {
    const slice = await read(ana, threadId, { after });
    followed.push(...slice.items);
    after = slice.upTo;
    await sending[Math.min(after, 79)];
  }
  expect(followed.map(({ number }) => number)).toEqual(range(1, 81));
  const texts = followed.map(({ text }) => text);
  expect(texts.filter((text) => text[0] === 'a')).toEqual(range(40).map((index) => `a${index}`));
  expect((await ana.call(chatApi.list)).items).toHaveLength(1);
});

test('one message sent to both processes at once is stored once', async () => {
  const [ana, rui] = await pair();
  const sockets = [await openSocket(here, ana), await openSocket(there, ana)];
  for (const number of range(1, 11)) {
    const id = randomUUID();
    const [first, second] = await Promise.all(sockets.map((socket) => socket.say(rui, 'Hi', id)));
    expect([first.number, second]).toEqual([number, first]);
  }
});

test('revoking a youth closes their socket on the other process', async () => {
  const yan = await here.addYouth();
  const socket = await openSocket(there, yan);
  await here.act((ctx) => revokeYouth(ctx, yan.guardian, yan.id));
  expect(await socket.closed).toBe(4401);
});

test('each time the database connections are cut, sockets are told to return and chat goes on', async () => {
  const [ana, rui] = await pair();
  for (const number of range(1, 4)) {
    const [anas, ruis] = [await reopen(here, ana), await reopen(there, rui)];
    const id = randomUUID();
    await retry(() => anas.say(rui, 'Still on?', id), { retries: 10 });
    expect((await ruis.next('message')).message).toMatchObject({ id, number });
    if (number === 3) return;
    await cutConnections(here.databaseUrl);
    expect(await Promise.all([anas.closed, ruis.closed])).toEqual([1013, 1013]);
  }
});
