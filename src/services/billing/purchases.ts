/** Carries the store's proofs to the server, which alone decides who is a member. */
import { clubApi, type Membership } from '@core/api/club/membership';
import { Refusal } from '@core/api/errors';
import { JOINING_CLOSED, type Plan } from '@core/club';
import { usePurchases, purchasesRestored } from '@/stores/purchases';
import { refreshServerData } from '../api/cache';
import { call } from '../api/client';
import { appParts } from '../parts';
import type { Billing } from './billing';

function setWaiting(buyerId: string, proof: string | undefined): void {
  usePurchases.setState(({ waiting }) => ({ waiting: { ...waiting, [buyerId]: proof } }));
}

/** The server has judged the proof itself, so sending it again can't help. */
const isRejection = (error: unknown): boolean =>
  error instanceof Refusal && ['invalid', 'conflict'].includes(error.code);

/** Keeps the proof on the device until the server has judged it. */
async function deliver(buyerId: string, proof: string): Promise<void> {
  setWaiting(buyerId, proof);
  try {
    await call(clubApi.redeem, { body: { proof } });
    setWaiting(buyerId, undefined);
  } catch (error) {
    if (isRejection(error)) setWaiting(buyerId, undefined);
    throw error;
  }
}

/** Nobody is sent to pay unless the server is there to honour it. */
async function requireOpenShop(): Promise<Billing> {
  const { billing } = appParts();
  const { checksPurchases } = await call(clubApi.standing, {}).catch((error: unknown) => {
    if (!(error instanceof Refusal && error.code === 'unavailable')) throw error;
    throw new Refusal('unavailable', 'Purchases need a connection. Nothing was charged.');
  });
  if (!billing || !checksPurchases) throw new Refusal('forbidden', JOINING_CLOSED);
  return billing;
}

/** Paying would renew a subscription that is another account's, so the server's refusal must come first. */
async function requireOwnSubscription(billing: Billing): Promise<void> {
  const held = await billing.status();
  if (!held) return;
  await call(clubApi.redeem, { body: { proof: held.proof } }).catch((error: unknown) => {
    // An old proof that the store has forgotten is no reason not to buy.
    if (!(error instanceof Refusal && error.code === 'invalid')) throw error;
  });
}

export async function buyPlan(
  buyerId: string,
  plan: Plan,
): Promise<'joined' | 'waiting' | 'cancelled'> {
  const billing = await requireOpenShop();
  await requireOwnSubscription(billing);
  const result = await billing.purchase(plan);
  if (result.outcome === 'cancelled') return 'cancelled';
  if (result.outcome === 'failed')
    throw new Refusal('invalid', `${result.reason} Nothing was charged.`);
  try {
    await deliver(buyerId, result.subscription.proof);
    return 'joined';
  } catch (error) {
    if (isRejection(error)) throw error;
    return 'waiting';
  }
}

export async function restorePurchase(): Promise<Membership> {
  const billing = await requireOpenShop();
  const subscription = await billing.restore();
  if (!subscription)
    throw new Refusal('not_found', 'The store has no Club purchase for this store account.');
  return call(clubApi.redeem, { body: { proof: subscription.proof } });
}

let lastOffered: string | undefined;

/** Sends a proof that is still waiting, or else one that is new in the store: a renewal, or a purchase cut short. */
export async function catchUpWithStore(accountId: string): Promise<void> {
  await purchasesRestored;
  const { waiting } = usePurchases.getState();
  if (waiting[accountId]) {
    await deliver(accountId, waiting[accountId]);
  } else {
    const subscription = await appParts().billing?.status();
    const isAnothers = Object.values(waiting).some(Boolean);
    const offer = `${accountId} ${subscription?.proof}`;
    if (!subscription || isAnothers || offer === lastOffered) return;
    await call(clubApi.redeem, { body: { proof: subscription.proof } }).catch((error: unknown) => {
      // On a shared phone the store's subscription may be another account's.
      if (!isRejection(error)) throw error;
    });
    lastOffered = offer;
  }
  await refreshServerData();
}
