import type { SubscriptionPlan } from '@core/club';

export interface CheckedPurchase {
  /** The store's id of the subscription, the same through every renewal. */
  subscriptionId: string;
  plan: SubscriptionPlan;
  expiresAt: Date;
  /** When the store said so. The latest word stands, so an old proof can't undo a refund. */
  statedAt: Date;
}

/** Asks the store about a proof: null if it isn't genuine, and a rejection if the store can't be reached. */
export type PurchaseCheck = (proof: string) => Promise<CheckedPurchase | null>;
