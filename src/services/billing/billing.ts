import type { MembershipState, SubscriptionPlan } from '@core/club';
import type { Money } from '@core/money';

export interface PlanOffer {
  plan: SubscriptionPlan;
  price: Money;
}

export interface StoreSubscription {
  plan: SubscriptionPlan;
  state: MembershipState;
  expiresAt: Date;
  /** What the server's purchase check takes. Only this makes a member. */
  proof: string;
}

export type PurchaseResult =
  | { outcome: 'purchased'; subscription: StoreSubscription }
  | { outcome: 'cancelled' }
  /** Nothing was charged. The reason is a sentence for the buyer. */
  | { outcome: 'failed'; reason: string };

/** The store that sells the Club. */
export interface Billing {
  getPlans: () => Promise<PlanOffer[]>;
  purchase: (plan: SubscriptionPlan) => Promise<PurchaseResult>;
  /** Asks the store afresh, and may prompt for its sign-in. */
  restore: () => Promise<StoreSubscription | null>;
  /** What the device knows of the subscription, without any prompt. */
  status: () => Promise<StoreSubscription | null>;
}
