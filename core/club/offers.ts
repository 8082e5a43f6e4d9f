import type { Money } from '../money';
import { PLAN_MONTHS, PLANS, type SubscriptionPlan } from './membership';

/** What a member saves. `percentOff` in core/money turns these into prices. */
export const PARTNER_DISCOUNT_PERCENT = 10;
export const LEAGUE_FEE_DISCOUNT_PERCENT = 25;

/** How much sooner members see a tournament whose organiser chose early access. */
export const EARLY_ACCESS_HOURS = 48;

/** What a year costs less than twelve months, rounded down so that it is never overstated. */
export function yearlySavingPercent(offers: { plan: SubscriptionPlan; price: Money }[]): number {
  const [monthly, yearly] = PLANS.map(
    (plan) => offers.find((offer) => offer.plan === plan)?.price.amount,
  );
  if (!monthly || !yearly) return 0;
  const byTheMonth = monthly * PLAN_MONTHS.yearly;
  return Math.max(0, Math.floor((100 * (byTheMonth - yearly)) / byTheMonth));
}
