/** When a weekly game is played. It keeps its time on the city's clock, through summer time. */
import { union } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { Refusal } from '../api/errors';
import { t } from '../language';
import { dayIn, daysAfter, instantAt, type Day, type WallTime } from '../time';

const WEEK_DAYS = 7;
const WEEKS_OFFERED = 16;

/** Its day and time are when the latest date would be, had nobody moved it. */
export interface Weekly extends WallTime {
  comingId: string;
  skippedDays: Day[];
}

/** Weeks that have passed or are skipped are left out. */
export function nextWeeklyDay(timeZone: string, usual: Omit<Weekly, 'comingId'>, now: Date): Day {
  let day = daysAfter(usual.day, WEEK_DAYS);
  while (instantAt(timeZone, day, usual.time) <= now || usual.skippedDays.includes(day))
    day = daysAfter(day, WEEK_DAYS);
  return day;
}

export function skippedDaysToCome(timeZone: string, usual: Weekly, now: Date): Day[] {
  return usual.skippedDays.filter((day) => instantAt(timeZone, day, usual.time) > now);
}

/** The weeks that a host is offered to turn off or on, besides the coming one. */
export function otherWeeks({ day, skippedDays }: Weekly): Day[] {
  const later = range(1, WEEKS_OFFERED + 1).map((week) => daysAfter(day, week * WEEK_DAYS));
  return union(skippedDays, later).sort();
}

/** One date can't move onto another week's day, or past it. */
export function weekMoveRefusal(timeZone: string, usualDay: Day, startsAt: Date): Refusal | null {
  const day = dayIn(timeZone, startsAt);
  return day > daysAfter(usualDay, -WEEK_DAYS) && day < daysAfter(usualDay, WEEK_DAYS)
    ? null
    : new Refusal('invalid', t('Move it by less than a week, or skip this week.'), 'startsAt');
}
