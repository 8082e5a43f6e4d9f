import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { knownZone } from './knownZone';

export { knownZone };

/** A calendar day, as yyyy-MM-dd. */
export type Day = string;

/** A date, its ISO text, or milliseconds since 1970. */
export type Instant = Date | string | number;

/** What a zone's calendar and clock show, the time as HH:mm. */
export interface WallTime {
  day: Day;
  time: string;
}

/** The day that a date shows in its own zone. */
export function dayOf(date: Date): Day {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function dayIn(timeZone: string, instant: Instant): Day {
  return dayOf(new TZDate(new Date(instant), knownZone(timeZone)));
}

/** The wall clock, as HH:mm. */
export function timeIn(timeZone: string, instant: Instant): string {
  return lightFormat(new TZDate(new Date(instant), knownZone(timeZone)), 'HH:mm');
}

/** Gives a locale's "8:00" the nought that pickers, mail and public pages have. "8:00 AM" stays. */
export function padHour(time: string): string {
  return time.padStart('HH:mm'.length, '0');
}

export function wallTimeIn(timeZone: string, instant: Instant): WallTime {
  return { day: dayIn(timeZone, instant), time: timeIn(timeZone, instant) };
}

/** The instant at which the zone's clocks show this day and HH:mm. */
export function instantAt(timeZone: string, day: Day, time: string = '00:00'): Date {
  const [year, month, date] = day.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return new Date(+new TZDate(year, month - 1, date, hour, minute, knownZone(timeZone)));
}

/** 0 for Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay();
}

export function daysAfter(day: Day, days: number): Day {
  return dayOf(addDays(parseISO(day), days));
}

/** This many days in a row, ending with the one given. */
export function daysUpTo(last: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, index) => daysAfter(last, index + 1 - count));
}
