import type { Membership } from '@core/api/club/membership';
import { counted } from '@core/text';
import { dayIn } from '@core/time';
import { differenceInHours } from 'date-fns/differenceInHours';
import { formatFullDate } from '.';
import { formatDayWith, formatTime } from './dates';

export function formatMemberSince({ joinedAt }: Membership, timeZone: string): string {
  return `Since ${formatDayWith(dayIn(timeZone, joinedAt), { month: 'short', year: 'numeric' })}`;
}

/** A membership's state as a sentence, with its dates. */
export function describeMembership(
  { state, expiresAt, graceEndsAt }: Membership,
  timeZone: string,
): string {
  const [expiry, graceEnd] = [expiresAt, graceEndsAt].map((instant) =>
    formatFullDate(instant, timeZone),
  );
  return {
    active: `Active until ${expiry}.`,
    grace: `Your membership ran out on ${expiry}. You keep its benefits until ${graceEnd}, ${formatTime(graceEndsAt, timeZone)}.`,
    expired: `Your membership ran out on ${expiry}, and its benefits ended on ${graceEnd}.`,
  }[state];
}

export function describeWaitingGift(from: string, until: string, timeZone: string): string {
  const days = Math.ceil(differenceInHours(until, from) / 24);
  return `Paid until ${formatFullDate(from, timeZone)}. Your gift of ${counted(days, 'day')} starts whenever the plan ends, so renewing loses none of it.`;
}

/** "45 min" or "7 h 05". */
export function formatMinutes(minutes: number): string {
  return minutes < 60
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')}`;
}
