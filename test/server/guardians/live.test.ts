import { connectionsApi } from '@core/api/contacts';
import { guardianApi } from '@core/api/guardians';
import { changeAccount } from '@server/standing/changeAccount';
import { omit } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { say } from '../../support/chat';
import { invite } from '../../support/invites';
import { logWin } from '../../support/matches';
import { openSocket } from '../../support/socket';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();

test('a guardian’s open app hears of a request, then of the child’s activity until they are 18', async () => {
  const [guardian, friend] = [await server.addUser(), await server.addYouth()];
  const socket = await openSocket(server, guardian);
  /** Events keep their order, so once the marker is in, all before it are. */
  async function heard() {
    const marker = { type: 'read', threadId: randomUUID(), readerId: '', number: 0 } as const;
    await server.act(async (ctx) => ctx.tell([guardian.id], marker));
    await socket.next('read');
    return [
      ...new Set(socket.frames.splice(0).map((frame) => JSON.stringify(omit(frame, ['topics'])))),
    ];
  }
  const RELOAD = ['{"type":"changed"}'];

  const child = await server.addUser({ age: 15, guardianEmail: guardian.email });
  await server.takeMail(guardian.email);
  expect(await heard()).toEqual(RELOAD);
  await guardian.call(guardianApi.approve, { params: child });
  expect(await heard()).toEqual(RELOAD);

  for (const act of [
    () => say(server, friend, child, 'Hi'),
    () => say(server, child, friend, 'Hello'),
    () => child.call(connectionsApi.request, { params: friend }),
    () => invite(child, friend),
    () => logWin(child, friend),
  ]) {
    await act();
    expect(await heard(), String(act)).toEqual(RELOAD);
  }

  await server.act((ctx) => changeAccount(ctx, child.id, { kind: 'cameOfAge' }));
  await heard();
  await say(server, await server.addUser(), child, 'Welcome');
  expect(await heard()).toEqual([]);
});
