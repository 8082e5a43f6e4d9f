import { healthApi } from '@core/api/club/health';
import { expect, test, vi } from 'vitest';
import { serverForFile } from '../server/serverForFile';
import { addMember } from '../support/members';
import { startDevice } from './startDevice';

const server = await serverForFile();
const ZONE = 'Europe/Lisbon';
const NOTHING = { steps: [], sleep: [], workouts: [] };

function watchWith(steps) {
  const end = Date.now() - 60_000;
  return {
    name: 'Test watch',
    requestAccess: async () => {},
    read: vi.fn(async () => ({ ...NOTHING, steps: [{ start: end - 1, end, steps }] })),
  };
}
const stepsOf = async (member) =>
  (await member.call(healthApi.days)).items.map(({ steps }) => steps);

async function connected(watch) {
  const member = await addMember(server);
  const phone = await startDevice(server);
  await phone.signIn(member);
  await phone.connectHealth(watch, ZONE);
  return { member, phone };
}

test('syncing resumes after signing out and in, and reads nothing for an account in between', async () => {
  const { member, phone } = await connected(watchWith(100));
  const watch = watchWith(900);
  const borrower = await addMember(server);
  await borrower.call(healthApi.connect, { body: { storeName: 'Their own phone' } });
  await phone.signOut();
  await phone.signIn(borrower);
  expect(await phone.syncHealth(watch, ZONE)).toBe('notConnected');
  expect(watch.read).not.toHaveBeenCalled();

  await phone.signOut();
  const restarted = await phone.restart();
  await restarted.signIn(member);
  expect(await restarted.syncHealth(watch, ZONE)).toBe('synced');
  expect([(await stepsOf(member))[0], await stepsOf(borrower)]).toEqual([900, []]);
});

test('a phone whose permission was taken away says so, and the totals stay', async () => {
  const watch = watchWith(100);
  const { member, phone } = await connected(watch);
  watch.read.mockResolvedValue(NOTHING);
  expect(await phone.syncHealth(watch, ZONE)).toBe('empty');
  expect(await stepsOf(member)).toEqual([100]);
});

test('a consent kept by version 1 of the store still syncs', async () => {
  const member = await addMember(server);
  const { consentId } = await member.call(healthApi.connect, { body: { storeName: 'Watch' } });
  const released = JSON.stringify({ version: 1, state: { consentId } });
  const phone = await startDevice(server, {}, new Map([['health-consent', released]]));
  await phone.signIn(member);
  expect(await phone.syncHealth(watchWith(100), ZONE)).toBe('synced');
});
