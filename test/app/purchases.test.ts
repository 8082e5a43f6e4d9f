/** A subscription's whole life, from the app's billing service through the real server to a store. */
import { clubApi } from '@core/api/club/membership';
import { addHours, subHours } from 'date-fns';
import { afterEach, expect, test } from 'vitest';
import { serverForFile } from '../server/serverForFile';
import { openSubscriptionStore } from '../support/subscriptionStore';
import { startDevice } from './startDevice';

const store = openSubscriptionStore(() => server.clock.now());
const server = await serverForFile({ parts: { checkPurchase: store.checkPurchase } });
afterEach(() => void (store.isSilent = false));

async function deviceOf(user, customer = user.id, saved?) {
  const device = await startDevice(server, { billing: store.billingFor(customer) }, saved);
  await device.signIn(user);
  return device;
}

async function subscribe() {
  const user = await server.addUser();
  const phone = await deviceOf(user);
  expect(await phone.buyPlan(user.id, 'monthly')).toBe('joined');
  return { user, phone, bought: await user.call(clubApi.card) };
}

const membershipOf = async (user) => (await user.call(clubApi.standing)).membership;

async function sweepAt(instant) {
  server.clock.set(instant);
  await server.sweep();
}

test('a renewal keeps the membership with the app closed, and a second device restores it', async () => {
  const { user, phone, bought } = await subscribe();
  server.clock.set(subHours(bought.expiresAt, 8));
  store.renew(user.id);
  await sweepAt(bought.expiresAt);
  await expect.poll(() => membershipOf(user)).toMatchObject({ state: 'active' });
  const renewed = await membershipOf(user);

  const tablet = await deviceOf(user);
  expect(await tablet.restorePurchase(user.id)).toEqual({ ...renewed, number: bought.number });
  // The first phone still holds the proof of the first month.
  await phone.catchUpWithStore(user.id);
  expect(await membershipOf(user)).toEqual(renewed);
  expect(store.paymentsOf(user.id)).toBe(2);
});

test('a refund is noticed within a day, and neither device can undo it', async () => {
  const { user, phone } = await subscribe();
  store.refund(user.id);
  await sweepAt(addHours(server.clock.now(), 24));
  await expect.poll(() => membershipOf(user)).toMatchObject({ state: 'grace' });

  server.clock.set((await membershipOf(user)).graceEndsAt);
  await phone.catchUpWithStore(user.id);
  const tablet = await deviceOf(user);
  expect(await tablet.restorePurchase(user.id)).toMatchObject({ state: 'expired' });
  await expect(user.call(clubApi.card)).rejects.toMatchObject({ code: 'members_only' });

  await tablet.buyPlan(user.id, 'yearly');
  expect(await user.call(clubApi.card)).toMatchObject({ state: 'active', plan: 'yearly' });
});

test('a purchase whose phone was lost before the server heard of it is restored on another', async () => {
  const user = await server.addUser();
  store.isSilent = true;
  expect(await (await deviceOf(user)).buyPlan(user.id, 'yearly')).toBe('waiting');
  store.isSilent = false;
  expect(await membershipOf(user)).toBeNull();
  expect(await (await deviceOf(user)).restorePurchase(user.id)).toMatchObject({ state: 'active' });
});

test('another account on the second device neither restores the subscription nor pays into it', async () => {
  const { user } = await subscribe();
  const other = await server.addUser();
  const tablet = await deviceOf(other, user.id);
  await expect(tablet.restorePurchase(other.id)).rejects.toThrow('another Letcord account');
  await expect(tablet.buyPlan(other.id, 'monthly')).rejects.toThrow('another Letcord account');
  expect([await membershipOf(other), store.paymentsOf(user.id)]).toEqual([null, 1]);
});

test('a waiting purchase that the store then refuses keeps its reason until one is accepted', async () => {
  const user = await server.addUser();
  const phone = await deviceOf(user);
  store.isSilent = true;
  await phone.buyPlan(user.id, 'monthly');
  store.isSilent = false;
  store.disown(user.id);
  await phone.catchUpWithStore(user.id);
  expect(phone.lastToast()).toContain('wasn’t accepted');

  const restarted = await phone.restart();
  expect(restarted.purchases()).toEqual({
    waiting: {},
    refused: { [user.id]: 'The store doesn’t recognise this purchase.' },
  });
  await restarted.signIn(user);
  await restarted.buyPlan(user.id, 'monthly');
  expect(restarted.purchases()).toEqual({ waiting: {}, refused: {} });
});

test('a proof that version 1 of the store left waiting is delivered', async () => {
  const user = await server.addUser();
  const { subscription } = await store.billingFor(user.id).purchase('monthly');
  const released = { version: 1, state: { waiting: { [user.id]: subscription.proof } } };
  const phone = await deviceOf(user, user.id, new Map([['purchases', JSON.stringify(released)]]));
  await phone.catchUpWithStore(user.id);
  expect(await membershipOf(user)).toMatchObject({ state: 'active' });
});
