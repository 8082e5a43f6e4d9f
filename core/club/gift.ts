/** A gift runs only while nothing is paid for, so no purchase or renewal uses it up. */
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { subMonths } from 'date-fns/subMonths';
import { PLAN_MONTHS, type SubscriptionPlan } from './membership';

export interface Gift {
  from: Date;
  until: Date;
}

/** Moves what is left of a gift behind the paid time, or up to now if that was cut short. */
export function placeGift(
  gift: Gift,
  paid: { plan: SubscriptionPlan; expiresAt: Date } | undefined,
  now: Date,
): Gift {
  const restart = (usedUntil: Date, from: Date): Gift =>
    usedUntil < gift.until ? { from, until: new Date(+from + +gift.until - +usedUntil) } : gift;
  if (!paid || paid.expiresAt <= now) return gift.from > now ? restart(gift.from, now) : gift;
  // A renewal that we hear of late has paid for the days in between.
  const paidSince = min([now, subMonths(paid.expiresAt, PLAN_MONTHS[paid.plan])]);
  return restart(max([gift.from, paidSince]), paid.expiresAt);
}
