import { membershipState, PLAN_MONTHS, type SubscriptionPlan } from '@core/club';
import type { PurchaseCheck } from '@server/club/membership/purchaseCheck';
import { addMonths } from 'date-fns';
import { randomUUID } from 'node:crypto';
import type { Billing, StoreSubscription } from '@/services/billing/billing';

interface Subscription {
  subscriptionId: string;
  plan: SubscriptionPlan;
  expiresAt: Date;
  /** One for each payment. The store answers any of them with the subscription as it stands. */
  proofs: string[];
}

/** A store that keeps its own records, behind both the app's `Billing` and the server's `PurchaseCheck`. */
export function openSubscriptionStore(now: () => Date) {
  const customers = new Map<string, Subscription>();

  function charge(customer: string, plan: SubscriptionPlan) {
    const held = customers.get(customer);
    customers.set(customer, {
      subscriptionId: held?.subscriptionId ?? randomUUID(),
      plan,
      expiresAt: addMonths(Math.max(+now(), +(held?.expiresAt ?? 0)), PLAN_MONTHS[plan]),
      proofs: [...(held?.proofs ?? []), randomUUID()],
    });
  }

  const checkPurchase: PurchaseCheck = async (proof) => {
    if (store.isSilent) throw new Error('timed out');
    const held = [...customers.values()].find(({ proofs }) => proofs.includes(proof));
    if (!held) return null;
    const { subscriptionId, plan, expiresAt } = held;
    return { subscriptionId, plan, expiresAt, statedAt: now() };
  };

  /** A device of this customer's, which knows only what it bought or last restored. */
  function billingFor(customer: string): Billing {
    let known: StoreSubscription | null = null;
    async function restore() {
      if (!customers.has(customer)) return null;
      const { plan, expiresAt, proofs } = customers.get(customer)!;
      known = { plan, expiresAt, state: membershipState(expiresAt, now()), proof: proofs.at(-1)! };
      return known;
    }
    return {
      restore,
      getPlans: async () => [],
      status: async () => known,
      async purchase(plan) {
        charge(customer, plan);
        return { outcome: 'purchased', subscription: (await restore())! };
      },
    };
  }

  const store = {
    isSilent: false,
    checkPurchase,
    billingFor,
    paymentsOf: (customer: string) => customers.get(customer)?.proofs.length ?? 0,
    renew: (customer: string) => charge(customer, customers.get(customer)!.plan),
    refund: (customer: string) => void (customers.get(customer)!.expiresAt = now()),
    disown: (customer: string) => void customers.delete(customer),
  };
  return store;
}
