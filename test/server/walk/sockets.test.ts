/** The walk's other half: what outsiders hear on the socket while every area is used, and what they may say. */
import { liveCall } from '@core/api/live';
import { openSession } from '@server/accounts/sessions';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { listenAs } from '../../support/listener';
import { openSocket } from '../../support/socket';
import { serverForFile } from '../serverForFile';
import { stateExpectations } from './expectations';
import { secretsFrom } from './secrets';
import { buildWorld, SIGNED_OUT } from './world';

const server = await serverForFile();
const world = await buildWorld(server);
const { owner, partner, child, childFriend, outsiders } = world;

const listeners = {};
for (const who of Object.keys(outsiders).filter((who) => !SIGNED_OUT.includes(who))) {
  const token = await server.act((ctx) => openSession(ctx, outsiders[who].id));
  listeners[who] = await listenAs(server, { token });
}
await stateExpectations(world);

async function chat(from, to) {
  const [sender, reader] = [await openSocket(server, from), await openSocket(server, to)];
  const { threadId, number } = await sender.say(to, 'Between us');
  await reader.call({ type: 'read', threadId, number });
  await sender.next('read');
  return { threadId, number };
}
const chats = [await chat(owner, partner), await chat(child, childFriend)];

const send = (to) => ({ type: 'send', id: randomUUID(), to, text: 'Hello' });
/** Each call, with the outsiders who may make it. */
const CALLS: [string, () => { type: string }, string[]][] = [
  ['writing to an adult', () => send({ playerId: owner.id }), ['adult', 'guardian']],
  ['writing to a youth', () => send({ playerId: child.id }), ['youth']],
  ...['pendingYouth', 'revokedYouth', 'suspended', 'deleted'].map((whom) => [
    `writing to ${whom}`,
    () => send({ playerId: outsiders[whom].id }),
    [],
  ]),
  ...chats.flatMap(({ threadId, number }) => [
    ['writing in others’ chat', () => send({ threadId }), []],
    ['marking others’ chat as read', () => ({ type: 'read', threadId, number }), []],
  ]),
  ['a ping', () => ({ type: 'ping' }), Object.keys(listeners)],
];

test('every kind of call has a stated expectation', () => {
  expect(new Set(CALLS.map(([, frame]) => frame().type))).toEqual(
    new Set(liveCall.options.map(({ shape }) => shape.type.value)),
  );
});

test.each(SIGNED_OUT)('%s gets no socket', async (who) => {
  await expect(openSocket(server, outsiders[who])).rejects.toThrow('401');
});

describe.each(Object.entries(listeners))('as %s', (who, socket) => {
  test('nothing that others did is heard', async () => {
    expect(await socket.pushed()).toEqual([]);
  });

  test.each(CALLS)('%s', async (_, frame, allowed) => {
    const outcome = await socket.call(frame()).catch((refusal) => refusal.toJSON());
    const isBlocked = who === 'pendingYouth' || who === 'suspended';
    const refusedAs = isBlocked ? 'account_blocked' : 'not_found';
    expect(outcome?.code).toBe(allowed.includes(who) ? undefined : refusedAs);
    const answer = JSON.stringify(outcome);
    expect(secretsFrom(world, who).filter((secret) => answer.includes(secret))).toEqual([]);
  });
});
