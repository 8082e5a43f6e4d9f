import { addHours } from 'date-fns/addHours';
import { uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { mergeSlots, slotOverlap, type Slot } from '../profile';
import { dayIn, daysAfter, instantAt, weekdayOf, type Day } from '../time';
import { clashWith, type Timed } from './windows';

const MOST_SUGGESTIONS = 4;
const DAYS_SEARCHED = 22;
const SHORTEST_NOTICE_HOURS = 2;

function sharedSlots(weeks: readonly (readonly Slot[])[]): Slot[] {
  return weeks
    .map(mergeSlots)
    .reduce((shared, week) => shared.flatMap((a) => week.flatMap((b) => slotOverlap(a, b) ?? [])));
}

/** The days of a trip, both ends included. */
export interface Stay {
  firstDay: Day;
  lastDay: Day;
}

/** When the players are in the match's city. */
export interface Whereabouts {
  /** For each player who only visits it, their trips there. */
  visits?: Stay[][];
  /** Trips that take a player elsewhere. */
  absences?: Stay[];
}

function daysToSearch(today: Day, { visits = [], absences = [] }: Whereabouts): Day[] {
  const holds = (stays: Stay[], day: Day): boolean =>
    stays.some(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);
  const arrivals = visits.flat().map(({ firstDay }) => firstDay);
  const days = [today, ...arrivals.filter((day) => day > today)].flatMap((first) =>
    range(DAYS_SEARCHED).map((ahead) => daysAfter(first, ahead)),
  );
  return uniq(days)
    .filter((day) => visits.every((stays) => holds(stays, day)) && !holds(absences, day))
    .sort();
}

/** The next times at which everyone is usually free: the first hour of each shared slot that is clear of `agreed`. */
export function suggestTimes(
  weeks: readonly [readonly Slot[], ...(readonly Slot[])[]],
  agreed: readonly Timed[],
  timeZone: string,
  now: Date,
  whereabouts: Whereabouts = {},
): Date[] {
  const shared = sharedSlots(weeks);
  const earliest = addHours(now, SHORTEST_NOTICE_HOURS);
  const found: Date[] = [];
  for (const day of daysToSearch(dayIn(timeZone, now), whereabouts)) {
    if (found.length >= MOST_SUGGESTIONS) break;
    for (const slot of shared.filter(({ weekday }) => weekday === weekdayOf(day))) {
      const start = range(slot.startHour, slot.endHour)
        .map((hour) => instantAt(timeZone, day, `${hour}:00`))
        .find((startsAt) => startsAt >= earliest && !clashWith(agreed, { startsAt }));
      if (start) found.push(start);
    }
  }
  return found.slice(0, MOST_SUGGESTIONS);
}
