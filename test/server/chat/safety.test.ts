import { blocksApi } from '@core/api/blocks';
import { chatApi } from '@core/api/chat';
import { playersApi } from '@core/api/players';
import { profileApi } from '@core/api/profile';
import { openSession } from '@server/accounts/sessions';
import { loadViewer } from '@server/accounts/viewer';
import { removeMessage } from '@server/chat/oversight';
import { messages } from '@server/chat/tables';
import { loadSchedule } from '@server/schedule/loadSchedule';
import { invites } from '@server/invites/tables';
import { suspendAccount } from '@server/moderation/standing';
import { deleteAccount } from '@server/privacy/deletion';
import { reports } from '@server/reports/tables';
import { connections } from '@server/visibility/tables';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { say } from '../../support/chat';
import { clientFor } from '../../support/client';
import { agree, singles } from '../../support/invites';
import { listenAs } from '../../support/listener';
import { addOperator } from '../../support/operators';
import { openSocket } from '../../support/socket';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const at = (id) => ({ params: { id } });
const chatsOf = async (user) => (await user.call(chatApi.list)).items;
const textsIn = async (user, threadId) =>
  (await user.call(chatApi.messages, at(threadId))).items.map(({ text }) => text);
const prefer = (user, body) => user.call(profileApi.updatePreferences, { body });

/** Rui has written to Ana. */
async function chatting() {
  const [ana, rui] = [
    await server.addUser({ name: 'Ana Silva' }),
    await server.addUser({ name: 'Rui Neves' }),
  ];
  const { id, threadId } = await say(server, rui, ana, 'You play like a lamp post');
  return { ana, rui, threadId, messageId: id };
}

test('a block closes the chat both ways, calls off the match, and can be undone', async () => {
  const { ana, rui, threadId } = await chatting();
  await agree(ana, rui);
  await ana.call(blocksApi.block, at(rui.id));
  await ana.call(blocksApi.block, at(rui.id));
  for (const [from, to] of [
    [ana, rui],
    [rui, ana],
  ]) {
    await expect(say(server, from, { threadId }, 'Hi')).rejects.toMatchObject({
      code: 'forbidden',
    });
    await expect(from.call(playersApi.profile, at(to.id))).rejects.toMatchObject({
      code: 'not_found',
    });
  }
  expect(await server.act((ctx) => loadSchedule(ctx, ana))).toEqual([]);
  expect([await chatsOf(ana), await ana.call(chatApi.unread)]).toEqual([[], { count: 0 }]);
  expect((await ana.call(blocksApi.list)).items).toMatchObject([{ id: rui.id, name: 'Rui Neves' }]);
  expect((await rui.call(blocksApi.list)).items).toEqual([]);

  await rui.call(blocksApi.unblock, at(ana.id));
  await expect(say(server, rui, ana, 'Hi')).rejects.toMatchObject({ code: 'forbidden' });
  await ana.call(blocksApi.unblock, at(rui.id));
  await say(server, rui, ana, 'Sorry');
  expect(await chatsOf(ana)).toMatchObject([{ threadId, unread: 2 }]);
});

test('being blocked looks exactly like the other being suspended, and sends no sign', async () => {
  const [blocked, suspended] = [await chatting(), await chatting()];
  const { pushed } = await listenAs(server, blocked.rui);
  const operator = await addOperator(server);
  await blocked.ana.call(blocksApi.block, at(blocked.rui.id));
  await server.act((ctx) => suspendAccount(ctx, operator, suspended.ana.id, 'Spam'));
  await (
    await openSocket(server, blocked.ana)
  ).call({ type: 'read', threadId: blocked.threadId, number: 1 });

  const seenBy = async ({ rui, threadId }) => [
    { ...(await rui.call(chatApi.get, at(threadId))), threadId: null, blockableId: null },
    (await chatsOf(rui))[0].other,
    (await rui.call(chatApi.messages, at(threadId))).readByOther,
    await say(server, rui, { threadId }, 'Hello?').catch((refusal) => refusal.toJSON()),
  ];
  expect(await seenBy(blocked)).toEqual(await seenBy(suspended));
  expect(await pushed()).toEqual([]);

  // Or Ana could lift her block for a moment, write, and be out of reach again.
  for (const { rui, threadId } of [blocked, suspended]) {
    await rui.call(blocksApi.block, at((await rui.call(chatApi.get, at(threadId))).blockableId));
  }
  await blocked.ana.call(blocksApi.unblock, at(blocked.rui.id));
  await expect(say(server, blocked.ana, blocked.rui, 'Hi')).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('a message can be reported by its reader, even after its writer blocks them', async () => {
  const { ana, rui, threadId, messageId } = await chatting();
  await rui.call(blocksApi.block, at(ana.id));
  const report = (user) =>
    user.call(chatApi.report, { ...at(messageId), body: { reason: 'abuse' } });
  await expect(report(rui)).rejects.toMatchObject({ code: 'not_found' });
  await report(ana);

  await server.act((ctx) => removeMessage(ctx, messageId));
  expect(await textsIn(ana, threadId)).toEqual([]);
  expect(await chatsOf(ana)).toMatchObject([{ unread: 0, last: null }]);
  expect(
    await server.act(({ db }) => db.select().from(reports).where(eq(reports.subjectId, messageId))),
  ).toMatchObject([
    { subject: 'message', accusedId: rui.id, excerpt: 'You play like a lamp post' },
  ]);
});

test('“only connections” stops strangers whom one hasn’t answered, with or without a card', async () => {
  const { ana, rui } = await chatting();
  const [answered, stranger, friend] = [
    await server.addUser(),
    await server.addUser(),
    await server.addUser(),
  ];
  await say(server, ana, answered, 'Hi');
  await server.act(({ db, now }) =>
    db.insert(connections).values([
      { fromId: friend.id, toId: ana.id, status: 'accepted', createdAt: now },
      { fromId: stranger.id, toId: ana.id, status: 'pending', createdAt: now },
    ]),
  );
  await prefer(ana, { onlyConnectionsMessage: true });

  const reason = 'Ana only takes messages from connections.';
  for (const user of [stranger, rui]) {
    const body = { ...singles(), opponentIds: [ana.id], note: 'Read this' };
    await expect(say(server, user, ana, 'Hi')).rejects.toMatchObject({ reason });
    await expect(user.call(chatApi.propose, { ...at(ana.id), body })).rejects.toMatchObject({
      reason,
    });
    expect(await server.act(({ db }) => db.$count(invites, eq(invites.hostId, user.id)))).toBe(0);
    expect(await user.call(chatApi.withPlayer, at(ana.id))).toMatchObject({ closedReason: reason });
  }
  for (const user of [friend, answered])
    expect(await say(server, user, ana, 'Hi')).toMatchObject({ text: 'Hi' });
});

test('a hidden player keeps their chats, and no stranger can start one', async () => {
  const { ana, rui } = await chatting();
  await prefer(ana, { isHidden: true });
  await expect(say(server, await server.addUser(), ana, 'Hi')).rejects.toMatchObject({
    code: 'not_found',
  });
  expect(await say(server, rui, ana, 'Hi')).toMatchObject({ number: 2 });
});

test('deleting an account removes its chats for both players', async () => {
  const { ana, rui, threadId } = await chatting();
  await say(server, ana, rui, 'Goodbye');
  await server.act((ctx) => deleteAccount(ctx, ana.id));
  expect(await chatsOf(rui)).toEqual([]);
  expect(await server.act(({ db }) => db.$count(messages, eq(messages.threadId, threadId)))).toBe(
    0,
  );
  await expect(say(server, rui, { threadId }, 'Hi')).rejects.toMatchObject({ code: 'not_found' });
});

test('a youth chat freezes at 18, and two who have both come of age start afresh', async () => {
  const youths = [await server.addYouth({ age: 17 }), await server.addYouth({ age: 16 })];
  const { threadId } = await say(server, youths[1], youths[0], 'After school?');
  async function aYearLater() {
    server.clock.advance({ years: 1 });
    await server.sweep();
    return Promise.all(
      youths.map(({ id }) =>
        server.act(async (ctx) => ({
          ...(await loadViewer(ctx, id)),
          ...clientFor(server.url, await openSession(ctx, id)),
        })),
      ),
    );
  }

  const [adult, youth] = await aYearLater();
  for (const [from, to] of [
    [adult, youth],
    [youth, adult],
  ]) {
    await expect(say(server, from, to, 'Hi')).rejects.toMatchObject({ isPassing: false });
    await expect(say(server, from, { threadId }, 'Hi')).rejects.toMatchObject({
      code: 'forbidden',
    });
    expect(await textsIn(from, threadId)).toEqual(['After school?']);
    expect(await from.call(chatApi.get, at(threadId))).toMatchObject({
      other: { id: null },
      blockableId: null,
    });
  }

  const [older, younger] = await aYearLater();
  expect((await say(server, older, younger, 'Hi')).threadId).not.toBe(threadId);
  await expect(say(server, older, { threadId }, 'Hi')).rejects.toMatchObject({ code: 'forbidden' });
});
