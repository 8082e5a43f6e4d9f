import { connectionsApi } from '@core/api/contacts';
import { guardianApi } from '@core/api/guardians';
import { changeAccount } from '@server/standing/changeAccount';
import { omit, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { say } from '../../support/chat';
import { invite } from '../../support/invites';
import { listenAs } from '../../support/listener';
import { logWin } from '../../support/matches';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();

test('a guardian’s open app hears of a request, then of the child’s activity until they are 18', async () => {
  const [guardian, friend] = [await server.addUser(), await server.addYouth()];
  const { pushed } = await listenAs(server, guardian);
  const heard = async () =>
    uniq((await pushed()).map((frame) => JSON.stringify(omit(frame, ['topics']))));
  /** The server looks a guardian's children up again just after a change, so this is polled. */
  const heardOf = ({ id }) =>
    server.act(async ({ tell }) => tell([id], { type: 'changed' })).then(heard);
  const RELOAD = ['{"type":"changed"}'];

  const child = await server.addUser({ age: 15, guardianEmail: guardian.email });
  await server.takeMail(guardian.email);
  expect(await heard()).toEqual(RELOAD);
  await guardian.call(guardianApi.approve, { params: child });
  expect(await heard()).toEqual(RELOAD);
  await expect.poll(() => heardOf(child)).toEqual(RELOAD);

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
  await expect.poll(() => heardOf(child)).toEqual([]);
  await say(server, await server.addUser(), child, 'Welcome');
  expect(await heard()).toEqual([]);
});
