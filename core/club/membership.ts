import { addHours } from 'date-fns/addHours';
import { t, translatedTable } from '../language';

export const PLANS = ['monthly', 'yearly'] as const;
export type SubscriptionPlan = (typeof PLANS)[number];
export const PLAN_NAMES: Record<SubscriptionPlan, string> = translatedTable(() => ({
  monthly: t('plan::Monthly'),
  yearly: t('plan::Yearly'),
}));
export const PLAN_MONTHS: Record<SubscriptionPlan, number> = { monthly: 1, yearly: 12 };

export const MEMBERSHIP_STATES = ['active', 'grace', 'expired'] as const;
export type MembershipState = (typeof MEMBERSHIP_STATES)[number];

export const GRACE_DAYS = 3;
/** Grace is counted in hours, so that a change of the clocks doesn't move its end. */
export const GRACE_HOURS = GRACE_DAYS * 24;

export const joiningClosedText = (): string => t('Joining the Club isn’t open yet.');

/** When member features end. */
export function graceEnd(expiresAt: Date): Date {
  return addHours(expiresAt, GRACE_HOURS);
}

export function membershipState(expiresAt: Date, now: Date): MembershipState {
  if (now < expiresAt) return 'active';
  return now < graceEnd(expiresAt) ? 'grace' : 'expired';
}

export function formatMemberNumber(number: number): string {
  return t('No. {number}', { number: String(number).padStart(6, '0') });
}
