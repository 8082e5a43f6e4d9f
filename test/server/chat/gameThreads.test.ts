import { blocksApi } from '@core/api/blocks';
import { chatApi } from '@core/api/chat';
import { childActivityApi } from '@core/api/childActivity';
import { gamesApi } from '@core/api/games';
import { profileApi } from '@core/api/profile';
import { OPEN_DAYS_AFTER_GAME } from '@server/chat/gameThreads';
import { UNREAD_MINUTES } from '@server/chat/remindOfUnread';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { addBlock } from '../../support/blocks';
import { say } from '../../support/chat';
import { connect, unseenNotices } from '../../support/contacts';
import { agree, answer, join, postOpen, seenBy, withdraw } from '../../support/invites';
import { openSocket } from '../../support/socket';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
beforeEach(() => server.clock.set(new Date()));

const NAMES = ['Ana Silva', 'Rui Neves', 'Marta Reis'];
const threeAdults = () => Promise.all(NAMES.map((name) => server.addUser({ name })));
const chatsOf = async (user) => (await user.call(chatApi.list, { query: {} })).items;
const chatOf = (user, { threadId }) => user.call(chatApi.get, { params: { id: threadId } });
const report = (user, { id }) =>
  user.call(chatApi.report, { params: { id }, body: { reason: 'abuse' } });
const NOT_FOUND = { code: 'not_found' };

async function textsOf(user, { threadId }) {
  const { items } = await user.call(chatApi.messages, { params: { id: threadId }, query: {} });
  return items.map(({ text }) => text);
}

async function gameOf(host, joiners, form = {}) {
  const game = await postOpen(host, {
    discipline: 'doubles',
    playersWanted: 7,
    admission: 'anyone',
    ...form,
  });
  for (const joiner of joiners) await join(joiner, game);
  return { ...game, threadId: game.id };
}

test('a game’s players talk live, in their chat lists, without being members', async () => {
  const [ana, rui, marta] = await threeAdults();
  const game = await gameOf(ana, [rui, marta]);
  expect(await chatOf(rui, game)).toMatchObject({
    game: { inviteId: game.id },
    closedReason: null,
  });
  expect([await textsOf(rui, game), await chatsOf(rui)]).toEqual([[], []]);

  const [hers, his] = [await openSocket(server, ana), await openSocket(server, rui)];
  const id = randomUUID();
  await hers.say(game, 'Who has balls?', id);
  await hers.say(game, 'Who has balls?', id);
  expect(await his.next('message')).toMatchObject({ message: { id }, isDirect: true });
  await say(server, marta, game, 'I do');
  expect(await chatsOf(rui)).toMatchObject([
    {
      other: { id: null, name: expect.stringMatching(/^Tennis · \w+,? \d+ \w+$/) },
      unread: 2,
      last: { text: 'I do', sender: { name: 'Marta Reis' }, isMine: false },
    },
  ]);
  expect(await rui.call(chatApi.unread)).toEqual({ count: 2 });

  await his.call({ type: 'read', threadId: game.threadId, number: 2 });
  expect(await rui.call(chatApi.unread)).toEqual({ count: 0 });
  server.clock.advance({ minutes: UNREAD_MINUTES });
  await server.sweep();
  const reminder = 'Marta Reis wrote in your game’s chat.';
  expect(await unseenNotices(ana)).toContain(reminder);
  expect(await unseenNotices(rui)).not.toContain(reminder);
});

test('first messages sent at once make one thread', async () => {
  const [ana, ...others] = await threeAdults();
  const game = await gameOf(ana, others);
  const sent = await Promise.all([ana, ...others].map((player) => say(server, player, game, 'Hi')));
  expect(sent.map(({ number }) => number).sort()).toEqual([1, 2, 3]);
  expect(await chatsOf(ana)).toMatchObject([{ unread: 2 }]);
});

test('neither a stranger, a request nor a plain invite has a thread', async () => {
  const [ana, rui, marta] = await threeAdults();
  const game = await gameOf(ana, [rui], { admission: 'approved' });
  const message = await say(server, ana, game, 'The gate code is 1234');
  for (const outsider of [rui, marta]) {
    await expect(chatOf(outsider, game)).rejects.toMatchObject(NOT_FOUND);
    await expect(textsOf(outsider, game)).rejects.toMatchObject(NOT_FOUND);
    await expect(say(server, outsider, game, 'Hi')).rejects.toMatchObject(NOT_FOUND);
    await expect(report(outsider, message)).rejects.toMatchObject(NOT_FOUND);
  }
  const { id: threadId } = await agree(ana, marta);
  await expect(chatOf(ana, { threadId })).rejects.toMatchObject(NOT_FOUND);
});

test('each player reads just what was sent while they were in the game', async () => {
  const anyStep = fc.record({ who: fc.nat(2), moves: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 10, maxLength: 16 }), async (steps) => {
      const [host, ...others] = await threeAdults();
      const game = await gameOf(host, others, { playersWanted: 3 });
      await say(server, host, game, 'Welcome');
      const model = [host, ...others].map((user) => ({ user, isIn: true, texts: ['Welcome'] }));
      for (const [index, { who, moves }] of steps.entries()) {
        const player = model[who];
        const text = `${who}: ${index}`;
        if (moves && player.user !== host) {
          await (player.isIn ? withdraw : join)(player.user, game);
          player.isIn = !player.isIn;
        } else if (player.isIn) {
          await say(server, player.user, game, text);
          for (const { isIn, texts } of model) if (isIn) texts.push(text);
        } else {
          await expect(say(server, player.user, game, text)).rejects.toThrow(
            'no longer in this game',
          );
        }
      }
      for (const who of [1, 2]) {
        const { user, texts } = model[who];
        const unread = texts.filter((text) => !text.startsWith(`${who}:`)).length;
        expect(await textsOf(user, game)).toEqual(texts);
        expect(await chatsOf(user)).toMatchObject([{ unread, last: { text: texts.at(-1) } }]);
      }
    }),
    { seed: 3, numRuns: 8 },
  );
});

test('a removed player keeps what they got, to report it, and learns nothing more', async () => {
  const [ana, rui, marta] = await threeAdults();
  const game = await gameOf(ana, [rui, marta]);
  const insult = await say(server, marta, game, 'Learn to serve');
  await ana.call(gamesApi.handOver, { params: { id: game.id }, body: { playerId: marta.id } });
  await marta.call(gamesApi.removePlayer, { params: { id: game.id, playerId: rui.id } });
  const later = await say(server, ana, game, 'Court 3');

  expect(await textsOf(marta, game)).toEqual(['Learn to serve', 'Court 3']);
  expect(await textsOf(rui, game)).toEqual(['Learn to serve']);
  expect(await chatOf(rui, game)).toMatchObject({
    other: { name: 'Tennis · Earlier game' },
    game: { inviteId: null },
  });
  await report(rui, insult);
  await expect(report(rui, later)).rejects.toMatchObject(NOT_FOUND);
});

test('a weekly game keeps its thread and its regulars, and lets a one-week joiner go', async () => {
  const [ana, rui, marta] = await threeAdults();
  const game = await gameOf(ana, [rui, marta], { isWeekly: true });
  await ana.call(gamesApi.addRegular, { params: { id: game.id, playerId: rui.id } });
  await answer(rui, await seenBy(rui, game), 'declined');
  server.clock.advance({ hours: 34 });
  await server.sweep();
  await say(server, marta, game, 'Thanks for having me');
  server.clock.advance({ days: 1 });
  await say(server, ana, game, 'Same again?');

  expect(await textsOf(rui, game)).toEqual(['Thanks for having me', 'Same again?']);
  expect(await textsOf(marta, game)).toEqual(['Thanks for having me']);
  const { comingId } = (await seenBy(ana, game)).opening.weekly;
  expect(comingId).not.toBe(game.id);
  expect(await chatOf(rui, game)).toMatchObject({
    other: { name: expect.stringMatching(/^Tennis · \w+days \d\d:\d\d$/) },
    game: { inviteId: comingId },
  });
  await expect(chatOf(ana, { threadId: comingId })).rejects.toMatchObject(NOT_FOUND);
});

test('a thread stays open for a week after its game, even one that was called off', async () => {
  const [ana, rui] = await threeAdults();
  const game = await gameOf(ana, [rui]);
  await withdraw(ana, game);
  server.clock.advance({ days: OPEN_DAYS_AFTER_GAME });
  await say(server, rui, game, 'Another day?');
  server.clock.advance({ days: 2 });
  await expect(say(server, ana, game, 'Yes')).rejects.toThrow('This game is over');
  expect(await textsOf(ana, game)).toEqual(['Another day?']);
});

test('nothing crosses a block, also once it is lifted', async () => {
  const [ana, rui, marta] = await threeAdults();
  const game = await gameOf(ana, [rui, marta]);
  const [his, hers] = [await openSocket(server, rui), await openSocket(server, marta)];
  await addBlock(server, marta, rui);
  const hidden = await his.say(game, 'From Rui');
  await say(server, ana, game, 'From Ana');
  expect(await chatsOf(marta)).toMatchObject([{ unread: 1 }]);
  await hers.say(game, 'From Marta');
  await marta.call(blocksApi.unblock, { params: { id: rui.id } });
  await his.say(game, 'From Rui', hidden.id);
  await his.say(game, 'Friends again');

  const hersToRead = ['From Ana', 'From Marta', 'Friends again'];
  const pushed = [
    await hers.next('message'),
    await hers.next('message'),
    await hers.next('message'),
  ];
  expect(pushed.map(({ message }) => message.text).sort()).toEqual(hersToRead.toSorted());
  expect(await textsOf(marta, game)).toEqual(hersToRead);
  expect(await textsOf(rui, game)).toEqual(['From Rui', 'From Ana', 'Friends again']);
});

test('“only connections may message me” holds until the player writes to the others', async () => {
  const [ana, rui, marta] = await threeAdults();
  await connect(ana, marta);
  await marta.call(profileApi.updatePreferences, { body: { onlyConnectionsMessage: true } });
  const game = await gameOf(ana, [rui, marta]);
  for (const [player, text] of [
    [rui, 'Hi'],
    [ana, 'Hello'],
    [marta, 'Who drives?'],
    [rui, 'I do'],
  ] as const)
    await say(server, player, game, text);
  expect(await textsOf(marta, game)).toEqual(['Hello', 'Who drives?', 'I do']);
});

test('youths hear only their connections, and a guardian reads what their child does', async () => {
  const [ana, rui, marta] = await Promise.all(NAMES.map((name) => server.addYouth({ name })));
  for (const friend of [rui, marta]) await connect(ana, friend);
  const game = await gameOf(ana, [rui, marta]);
  const unheard = await say(server, rui, game, 'From Rui');
  const newChat = 'Marta Reis has a new chat.';
  expect(await unseenNotices(marta.guardian)).not.toContain(newChat);
  const heard = await say(server, ana, game, 'From Ana');
  await say(server, marta, game, 'From Marta');
  expect(await textsOf(ana, game)).toEqual(['From Rui', 'From Ana', 'From Marta']);
  expect(await textsOf(rui, game)).toEqual(['From Rui', 'From Ana']);

  const { id, guardian } = marta;
  expect(await unseenNotices(guardian)).toContain(newChat);
  const read = (route, params = {}) =>
    guardian.call(route, { params: { id, ...params }, query: {} });
  expect(await read(childActivityApi.chats)).toMatchObject({ items: [{ threadId: game.id }] });
  expect(await read(childActivityApi.messages, { threadId: game.id })).toMatchObject({
    isOfGame: true,
    items: [{ text: 'From Marta' }, { text: 'From Ana', sender: { id: null, name: 'Ana' } }],
  });
  const reportForChild = (message) =>
    guardian.call(childActivityApi.reportMessage, {
      params: { id, messageId: message.id },
      body: { reason: 'abuse' },
    });
  await reportForChild(heard);
  await expect(reportForChild(unheard)).rejects.toMatchObject(NOT_FOUND);
});
