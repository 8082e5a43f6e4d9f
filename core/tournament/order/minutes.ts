/** Bookings as the planner counts them: minutes since 1970, and courts by their place in a list. */
import { foldForSearch } from '../../text';
import { instantAt, type Day, type Instant } from '../../time';
import { MINUTES_STEP } from './limits';
import type { Period } from './types';

const MINUTE_MS = 60_000;

export const minuteOf = (instant: Instant): number => +new Date(instant) / MINUTE_MS;

export const instantOfMinute = (minute: number): Date => new Date(minute * MINUTE_MS);

/** The first round time at which a match can still be called. */
export const nextStartAfter = (now: Date): number =>
  (Math.floor(minuteOf(now) / MINUTES_STEP) + 1) * MINUTES_STEP;

export function periodOf(timeZone: string, hours: { day: Day; from: string; to: string }): Period {
  const minuteAt = (time: string): number => minuteOf(instantAt(timeZone, hours.day, time));
  return { from: minuteAt(hours.from), to: minuteAt(hours.to) };
}

/** Which of the courts a booking names, or -1. "2" is "Court 2". */
export function courtIndexIn(courts: string[], booked: string): number {
  if (courts.includes(booked)) return courts.indexOf(booked);
  const [name, names] = [foldForSearch(booked), courts.map(foldForSearch)];
  return names.includes(name)
    ? names.indexOf(name)
    : names.findIndex((own) => own.endsWith(` ${name}`));
}
