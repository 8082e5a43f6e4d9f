/** What the server learns by asking the store itself, while the app stays closed. */
import { clubApi } from '@core/api/club/membership';
import { addDays } from 'date-fns';
import { expect, test } from 'vitest';
import { serverForFile } from '../serverForFile';

/** When each subscription ends, by its proof. The store is silent about any other. */
const store = new Map<string, Date>();
const server = await serverForFile({
  parts: {
    async checkPurchase(proof) {
      if (!store.has(proof)) throw new Error('timed out');
      return {
        subscriptionId: proof,
        plan: 'monthly',
        expiresAt: store.get(proof),
        statedAt: server.clock.now(),
      };
    },
  },
});

const inDays = (days) => addDays(server.clock.now(), days);

async function addSubscriber(days) {
  const user = await server.addUser();
  store.set(user.id, inDays(days));
  await user.call(clubApi.redeem, { body: { proof: user.id } });
  return user;
}

test.each([
  ['a renewal', 1, 31, 'active'],
  ['a refund', 300, -10, 'expired'],
])('%s is noticed within a day', async (_, boughtDays, laterDays, state) => {
  const user = await addSubscriber(boughtDays);
  const expiresAt = inDays(laterDays);
  store.set(user.id, expiresAt);
  server.clock.advance({ days: 1, seconds: 1 });
  await server.sweep();
  await expect
    .poll(() => user.call(clubApi.standing), { interval: 200 })
    .toMatchObject({ membership: { state, expiresAt: expiresAt.toISOString() } });
});

test('a silent store takes nothing away, and the proof may be sent again', async () => {
  const user = await addSubscriber(30);
  store.delete(user.id);
  await expect(user.call(clubApi.redeem, { body: { proof: user.id } })).rejects.toMatchObject({
    isPassing: true,
  });
  expect(await user.call(clubApi.card)).toMatchObject({ state: 'active' });
});
