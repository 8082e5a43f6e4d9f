import { blocksApi } from '@core/api/blocks';
import { noticesApi } from '@core/api/notices';
import { removeMessage } from '@server/chat/oversight';
import { markRead } from '@server/chat/readMarks';
import { UNREAD_MINUTES } from '@server/chat/remindOfUnread';
import { expect, test } from 'vitest';
import { say } from '../../support/chat';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const unseenOf = async (user) => (await user.call(noticesApi.unseen)).items;

async function after(minutes) {
  server.clock.advance({ minutes });
  await server.sweep();
}

test('a chat left unread brings one notice, which reading it clears', async () => {
  const [ana, rui] = [await server.addUser(), await server.addUser()];
  const { threadId } = await say(server, rui, ana, 'Saturday?');
  await after(1);
  expect(await unseenOf(ana)).toEqual([]);

  await after(UNREAD_MINUTES);
  await say(server, rui, ana, 'Or Sunday?');
  await after(UNREAD_MINUTES);
  expect([await unseenOf(ana), await unseenOf(rui)]).toMatchObject([
    [{ link: `/chats/${threadId}` }],
    [],
  ]);

  await server.act((ctx) => markRead(ctx, ana, threadId, 2));
  expect(await unseenOf(ana)).toEqual([]);
  await say(server, rui, ana, 'Monday, then?');
  await after(UNREAD_MINUTES);
  expect(await unseenOf(ana)).toHaveLength(1);
});

test.each([
  ['was read', (ana, { threadId }) => server.act((ctx) => markRead(ctx, ana, threadId, 1))],
  ['was removed', (_, { id }) => server.act((ctx) => removeMessage(ctx, id))],
  ['led to a block', (ana, { sender }) => ana.call(blocksApi.block, { params: { id: sender.id } })],
])('a message that %s brings none', async (_, settle) => {
  const [ana, rui] = [await server.addUser(), await server.addUser()];
  await settle(ana, await say(server, rui, ana, 'Saturday?'));
  await after(UNREAD_MINUTES);
  expect(await unseenOf(ana)).toEqual([]);
});
