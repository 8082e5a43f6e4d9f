import { blocksApi } from '@core/api/blocks';
import { chatApi } from '@core/api/chat';
import { users } from '@server/accounts/tables';
import { closeRoom, joinRoom, leaveRoom, openRoom, roomActivity } from '@server/chat/rooms';
import { deleteAccount } from '@server/privacy/deletion';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addMember } from '../../support/members';
import { openSocket } from '../../support/socket';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();

async function roomOfThree() {
  const threadId = await server.act(openRoom);
  async function join() {
    const member = await addMember(server);
    await server.act((ctx) => joinRoom(ctx, threadId, member.id));
    const socket = await openSocket(server, member);
    return {
      ...member,
      socket,
      say: (text) => socket.say({ threadId }, text),
      hear: async () => (await socket.next('message')).message.text,
      read: async () =>
        (await member.call(chatApi.messages, { params: { id: threadId } })).items.map(
          ({ text }) => text,
        ),
      activity: () =>
        server.act(async (ctx) => (await roomActivity(ctx, member, [threadId]))(threadId)),
    };
  }
  return { threadId, join, ana: await join(), bea: await join(), rui: await join() };
}

test('everyone in a room hears a message, and it stays out of their chats', async () => {
  const { ana, bea, rui, join } = await roomOfThree();
  await ana.say('Padel tonight?');
  for (const member of [ana, bea, rui]) expect(await member.hear()).toBe('Padel tonight?');
  expect(await bea.activity()).toMatchObject({ unread: 1, last: { sender: { id: ana.id } } });
  expect([await bea.call(chatApi.list), await bea.call(chatApi.unread)]).toMatchObject([
    { items: [] },
    { count: 0 },
  ]);

  const newcomer = await join();
  expect([await newcomer.read(), (await newcomer.activity()).unread]).toEqual([
    ['Padel tonight?'],
    0,
  ]);
});

test('two with a block between them neither hear nor read each other', async () => {
  const { ana, bea, rui } = await roomOfThree();
  await ana.call(blocksApi.block, { params: { id: rui.id } });
  await rui.say('From Rui');
  expect(await ana.activity()).toEqual({ unread: 0, last: null });
  await ana.say('From Ana');
  expect(await ana.hear()).toBe('From Ana');
  expect([await ana.read(), await rui.read(), await bea.read()]).toEqual([
    ['From Ana'],
    ['From Rui'],
    ['From Rui', 'From Ana'],
  ]);
});

test.each([
  ['has left', 'not_found', (ctx, threadId, id) => leaveRoom(ctx, threadId, id)],
  [
    'is no longer in the Club',
    'members_only',
    ({ db }, _, id) =>
      db
        .update(users)
        .set({ memberUntil: new Date(1) })
        .where(eq(users.id, id)),
  ],
])('someone who %s can’t read, write or hear', async (_, code, leave) => {
  const { threadId, ana, rui } = await roomOfThree();
  await server.act((ctx) => leave(ctx, threadId, rui.id));
  await expect(rui.say('Hi')).rejects.toMatchObject({ code });
  await expect(rui.read()).rejects.toMatchObject({ code });
  await ana.say('In the room');
  await ana.socket.say(rui, 'In private');
  expect(await rui.hear()).toBe('In private');
});

test('a deleted account takes only its own messages, and a closed room takes all', async () => {
  const { threadId, ana, bea, rui } = await roomOfThree();
  await ana.say('From Ana');
  await rui.say('From Rui');
  await server.act((ctx) => deleteAccount(ctx, rui.id));
  expect(await bea.read()).toEqual(['From Ana']);
  await server.act((ctx) => closeRoom(ctx, threadId));
  await expect(bea.read()).rejects.toMatchObject({ code: 'not_found' });
});
