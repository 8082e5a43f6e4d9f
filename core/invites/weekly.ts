/** When a weekly game is played. It keeps its time on the city's clock, through summer time. */
import { Refusal } from '../api/errors';
import { t } from '../language';
import { dayIn, daysAfter, instantAt, type Day, type WallTime } from '../time';

const WEEK_DAYS = 7;

/** `usual` is when the latest date would be had nobody moved it. Weeks that have passed are left out. */
export function nextWeeklyDay(timeZone: string, usual: WallTime, now: Date): Day {
  let day = daysAfter(usual.day, WEEK_DAYS);
  while (instantAt(timeZone, day, usual.time) <= now) day = daysAfter(day, WEEK_DAYS);
  return day;
}

/** One date can't move onto another week's day, or past it. */
export function weekMoveRefusal(timeZone: string, usualDay: Day, startsAt: Date): Refusal | null {
  const day = dayIn(timeZone, startsAt);
  return day > daysAfter(usualDay, -WEEK_DAYS) && day < daysAfter(usualDay, WEEK_DAYS)
    ? null
    : new Refusal('invalid', t('Move it by less than a week, or skip this week.'), 'startsAt');
}
