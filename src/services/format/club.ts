import type { Membership } from '@core/api/club/membership';
import { t } from '@core/language';
import { dayIn } from '@core/time';
import { differenceInHours } from 'date-fns/differenceInHours';
import { formatFullDate } from '.';
import { formatDayWith, formatTime } from './dates';

export function formatMemberSince({ joinedAt }: Membership, timeZone: string): string {
  return t('Since {month}', {
    month: formatDayWith(dayIn(timeZone, joinedAt), { month: 'short', year: 'numeric' }),
  });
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
    active: t('Active until {expiry}.', { expiry }),
    grace: t(
      'Your membership ran out on {expiry}. You keep its benefits until {graceEnd}, {time}.',
      { expiry, graceEnd, time: formatTime(graceEndsAt, timeZone) },
    ),
    expired: t('Your membership ran out on {expiry}, and its benefits ended on {graceEnd}.', {
      expiry,
      graceEnd,
    }),
  }[state];
}

export function describeWaitingGift(from: string, until: string, timeZone: string): string {
  const days = Math.ceil(differenceInHours(until, from) / 24);
  return t(
    'Paid until {date}. Your gift of {days, plural, one {# day} other {# days}} starts whenever the plan ends, so renewing loses none of it.',
    { date: formatFullDate(from, timeZone), days },
  );
}

/** "45 min" or "7 h 05". */
export function formatMinutes(minutes: number): string {
  return minutes < 60
    ? t('{minutes} min', { minutes })
    : `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')}`;
}
