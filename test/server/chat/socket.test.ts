import { accountsApi } from '@core/api/accounts';
import { blocksApi } from '@core/api/blocks';
import { chatApi } from '@core/api/chat';
import { LARGEST_FRAME_BYTES } from '@core/api/live';
import { LONGEST_MESSAGE } from '@core/chat';
import { SESSION_COOKIE } from '@server/accounts/credentials';
import { approveYouth } from '@server/guardians/consent';
import { endAllSessions, openSession } from '@server/accounts/sessions';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { listenAs } from '../../support/listener';
import { openSocket } from '../../support/socket';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();

async function connected(user) {
  return { ...user, socket: await listenAs(server, user) };
}
const adult = async (draft?) => connected(await server.addUser(draft));
const youth = async () => connected(await server.addYouth());

/** The socket still works and, since events keep their order, nothing else has reached it. */
async function expectOnlyHears(listener, speaker) {
  await speaker.socket.say(listener, 'Still there?');
  expect((await listener.socket.next('message')).message.text).toBe('Still there?');
  expect(await listener.socket.call({ type: 'ping' })).toBeNull();
}

describe('opening', () => {
  test('needs a sign-in', async () => {
    await expect(openSocket(server, null)).rejects.toThrow('401');
    await expect(openSocket(server, { token: 'made-up' })).rejects.toThrow('401');
  });

  test('takes the cookie from our own site only', async () => {
    const cookie = `${SESSION_COOKIE}=${(await server.addUser()).token}`;
    const from = (origin) => openSocket(server, null, { cookie, ...(origin && { origin }) });
    await expect(from('https://elsewhere.test')).rejects.toThrow('403');
    await expect(from(null)).rejects.toThrow('403');
    expect(await (await from(server.url)).call({ type: 'ping' })).toBeNull();
  });

  test('stops at 20 sockets for one user', async () => {
    const user = await server.addUser();
    await Promise.all(range(20).map(() => openSocket(server, user)));
    await expect(openSocket(server, user)).rejects.toThrow('closed with 1008');
  });
});

describe('a send is refused, and the socket stays healthy', () => {
  test('between an approved youth and an adult, either way', async () => {
    const [ana, bea, yan, zoe] = [await adult(), await adult(), await youth(), await youth()];
    const nobody = await ana.socket.say({ id: randomUUID() }, 'Hi').catch((refusal) => refusal);
    expect(nobody.code).toBe('not_found');
    await expect(ana.socket.say(yan, 'Hi')).rejects.toEqual(nobody);
    await expect(yan.socket.say(ana, 'Hi')).rejects.toEqual(nobody);
    await expect(yan.socket.say(yan.guardian, 'Hi')).rejects.toEqual(nobody);
    await expectOnlyHears(ana, bea);
    await expectOnlyHears(yan, zoe);

    const [{ threadId }] = (await yan.call(chatApi.list)).items;
    await expect(ana.socket.say({ threadId }, 'Hi')).rejects.toMatchObject({ code: 'not_found' });
    await expect(ana.socket.call({ type: 'read', threadId, number: 1 })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('across a block, either way', async () => {
    const [ana, bea, caro] = [await adult(), await adult(), await adult()];
    await ana.call(blocksApi.block, { params: { id: bea.id } });
    await expect(bea.socket.say(ana, 'Hi')).rejects.toMatchObject({ code: 'not_found' });
    await expect(ana.socket.say(bea, 'Hi')).rejects.toMatchObject({ code: 'not_found' });
    await expectOnlyHears(ana, caro);
    await expectOnlyHears(bea, caro);
    expect(bea.socket.frames).toEqual([]);
  });

  test('from a youth who awaits approval, until the guardian gives it', async () => {
    const guardian = await server.addUser();
    const pending = await connected(
      await server.addUser({ age: 15, guardianEmail: guardian.email }),
    );
    const zoe = await youth();
    await expect(pending.socket.say(zoe, 'Hi')).rejects.toMatchObject({ code: 'account_blocked' });
    await server.act((ctx) => approveYouth(ctx, guardian, pending.id));
    await pending.socket.next('changed');
    await expectOnlyHears(zoe, pending);
  });

  test.each([
    ['an empty text', { text: ' \n ' }, 'Write a message.'],
    ['a long text', { text: 'a'.repeat(LONGEST_MESSAGE + 1) }, 'Use at most 2000 characters.'],
    ['a NUL', { text: 'a\0b' }, 'can’t save'],
    ['half an emoji', { text: '\ud83c' }, 'can’t save'],
    ['a text that is no text', { text: { $ne: 1 } }, 'Check this value.'],
    ['a bad id', { id: '1; drop table' }, 'can’t find that'],
    ['no destination', { to: {} }, 'Check this value.'],
    ['an unknown type', { type: 'shout' }, 'Check this value.'],
    [
      'a huge number',
      { type: 'read', threadId: randomUUID(), number: 2 ** 40 },
      'That number is too large.',
    ],
  ])('with %s', async (_, fault, reason) => {
    const [ana, bea] = [await adult(), await adult()];
    const frame = {
      type: 'send',
      id: randomUUID(),
      to: { playerId: bea.id },
      text: 'Hi',
      ...fault,
    };
    await expect(ana.socket.call(frame)).rejects.toMatchObject({
      code: 'invalid',
      reason: expect.stringContaining(reason),
    });
    await expectOnlyHears(bea, ana);
  });
});

describe('a frame that can’t be read', () => {
  test.each([
    ['broken JSON', '{"ref":', 'invalid'],
    ['null', 'null', 'invalid'],
    ['no ref', '{"type":"ping"}', 'invalid'],
    ['deep nesting', '['.repeat(5000) + ']'.repeat(5000), 'invalid'],
    ['bytes', Buffer.from([0xff, 0, 1]), 'invalid'],
  ])('is refused, and the socket stays healthy: %s', async (_, frame, code) => {
    const [ana, bea] = [await adult(), await adult()];
    ana.socket.raw.send(frame);
    expect(await ana.socket.next('refused')).toMatchObject({ ref: 0, error: { code } });
    await expectOnlyHears(bea, ana);
  });

  test('for its size closes that socket alone', async () => {
    const [ana, bea] = [await adult(), await adult()];
    ana.socket.raw.send('a'.repeat(LARGEST_FRAME_BYTES + 1));
    expect(await ana.socket.closed).toBe(1009);
    await expectOnlyHears(bea, await connected(ana));
  });
});

test('a flood of frames closes that socket alone', async () => {
  const [ana, bea, caro] = [await adult(), await adult(), await adult()];
  for (const ref of range(5000)) ana.socket.raw.send(JSON.stringify({ type: 'ping', ref }));
  expect(await ana.socket.closed).toBe(1008);
  await expectOnlyHears(bea, caro);
});

test('calls sent without waiting are answered in order', async () => {
  const [ana, bea] = [await adult(), await adult()];
  const sent = await Promise.all(range(30).map((index) => ana.socket.say(bea, `${index + 1}`)));
  expect(sent.map(({ number }) => number)).toEqual(range(1, 31));
});

test('signing out closes that device’s socket and no other', async () => {
  const [ana, bea] = [await adult(), await adult()];
  const tablet = await connected({
    ...ana,
    token: await server.act((ctx) => openSession(ctx, ana.id)),
  });
  await ana.call(accountsApi.signOut);
  expect(await ana.socket.closed).toBe(4401);
  await expectOnlyHears(tablet, bea);
});

test('an event that follows the end of a sign-in reaches only the sign-in that stays', async () => {
  const ana = await adult();
  const token = await server.act((ctx) => openSession(ctx, ana.id));
  const tablet = await connected({ ...ana, token });
  await ana.socket.pushed();
  await server.act(async (ctx) => {
    await endAllSessions(ctx, ana.id, token);
    ctx.tell([ana.id], { type: 'changed', topics: ['chat'] });
  });
  expect(await ana.socket.closed).toBe(4401);
  expect(ana.socket.frames).toEqual([]);
  expect(await tablet.socket.next('changed')).toMatchObject({ topics: ['chat'] });
});

test('a sign-in that runs out takes its socket with it', async () => {
  const ana = await adult();
  server.clock.advance({ days: 181 });
  await server.sweep();
  expect(await ana.socket.closed).toBe(4401);
});
