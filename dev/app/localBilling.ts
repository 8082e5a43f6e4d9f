/** A store on this device. Its prompts stand where a real store's sheets would, and nothing is charged. */
import { membershipState, PLAN_MONTHS, PLAN_NAMES, PLANS, type SubscriptionPlan } from '@core/club';
import { formatMoney, type Money } from '@core/money';
import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';
import { getRandomBytes } from 'expo-crypto';
import type { Billing, StoreSubscription } from '@/services/billing/billing';
import { deviceStorage } from '@/services/storage/deviceStorage';
import { ask } from '@/stores/prompts';
import { useSession } from '@/stores/session';
import { readLocalProof, writeLocalProof, type LocalReceipt } from '../localProof';

const PRICES: Record<SubscriptionPlan, Money> = {
  monthly: { amount: 699, currency: 'EUR' },
  yearly: { amount: 5999, currency: 'EUR' },
};

/** Each login has a store account of its own, so that one browser can try them all. */
const receiptKey = (): string => `test-store-receipt-${useSession.getState().ownerId}`;

async function heldReceipt(): Promise<LocalReceipt | null> {
  return readLocalProof((await deviceStorage.getItem(receiptKey())) ?? '');
}

function toSubscription(receipt: LocalReceipt): StoreSubscription {
  const { plan, expiresAt } = receipt;
  return {
    plan,
    expiresAt,
    state: membershipState(expiresAt, new Date()),
    proof: writeLocalProof(receipt),
  };
}

async function charge(plan: SubscriptionPlan): Promise<StoreSubscription> {
  const held = await heldReceipt();
  const now = new Date();
  const subscription = toSubscription({
    subscriptionId: held?.subscriptionId ?? getRandomBytes(12).join(''),
    plan,
    expiresAt: addMonths(max([now, held?.expiresAt ?? now]), PLAN_MONTHS[plan]),
    statedAt: now,
  });
  await deviceStorage.setItem(receiptKey(), subscription.proof);
  return subscription;
}

async function status(): Promise<StoreSubscription | null> {
  const held = await heldReceipt();
  return held && toSubscription(held);
}

export const localBilling: Billing = {
  status,

  getPlans: async () => PLANS.map((plan) => ({ plan, price: PRICES[plan] })),

  async purchase(plan) {
    const isWanted = await ask({
      title: 'Test store',
      message: `Letcord Club, ${PLAN_NAMES[plan]}: ${formatMoney(PRICES[plan])}. Nothing is charged.`,
      confirmLabel: 'Subscribe',
    });
    if (!isWanted) return { outcome: 'cancelled' };
    const isPaid = await ask({
      title: 'Test bank',
      message: 'What should happen to this payment?',
      confirmLabel: 'Approve',
      cancelLabel: 'Decline',
    });
    return isPaid
      ? { outcome: 'purchased', subscription: await charge(plan) }
      : { outcome: 'failed', reason: 'Your bank declined the payment.' };
  },

  async restore() {
    const held = await status();
    if (!held || held.state === 'active') return held;
    const wasRenewed = await ask({
      title: 'Test store',
      message: 'This subscription has run out. Was it renewed on another device?',
      confirmLabel: 'It was renewed',
      cancelLabel: 'It wasn’t',
    });
    return wasRenewed ? charge(held.plan) : held;
  },
};
