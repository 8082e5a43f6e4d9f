import { addHours } from 'date-fns/addHours';
import { range } from 'es-toolkit/math';
import { mergeSlots, slotOverlap, type Slot } from '../profile';
import { dayIn, daysAfter, instantAt } from '../time';
import { clashWith, type Timed } from './windows';

const MOST_SUGGESTIONS = 4;
const DAYS_SEARCHED = 22;
const SHORTEST_NOTICE_HOURS = 2;

function sharedSlots(weeks: readonly (readonly Slot[])[]): Slot[] {
  return weeks
    .map(mergeSlots)
    .reduce((shared, week) => shared.flatMap((a) => week.flatMap((b) => slotOverlap(a, b) ?? [])));
}

/** The next times at which everyone is usually free: the first hour of each shared slot that is clear of `agreed`. */
export function suggestTimes(
  weeks: readonly [readonly Slot[], ...(readonly Slot[])[]],
  agreed: readonly Timed[],
  timeZone: string,
  now: Date,
): Date[] {
  const shared = sharedSlots(weeks);
  const earliest = addHours(now, SHORTEST_NOTICE_HOURS);
  const today = dayIn(timeZone, now);
  const found: Date[] = [];
  for (let ahead = 0; ahead < DAYS_SEARCHED && found.length < MOST_SUGGESTIONS; ahead++) {
    const day = daysAfter(today, ahead);
    for (const slot of shared.filter(({ weekday }) => weekday === new Date(day).getUTCDay())) {
      const start = range(slot.startHour, slot.endHour)
        .map((hour) => instantAt(timeZone, day, `${hour}:00`))
        .find((startsAt) => startsAt >= earliest && !clashWith(agreed, { startsAt }));
      if (start) found.push(start);
    }
  }
  return found.slice(0, MOST_SUGGESTIONS);
}
