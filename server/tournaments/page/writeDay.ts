import type { Day } from '@core/time';

const formatter = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' });

const SHORT = formatter({ weekday: 'short', day: 'numeric', month: 'short' });
const LONG = formatter({ dateStyle: 'long' });

/** "Sat 9 Jan". */
export function writeDay(day: Day): string {
  return SHORT.format(new Date(day));
}

/** "31 August 2027", or "9 – 10 January 2027". */
export function writeDays(first: Day, last: Day): string {
  return LONG.formatRange(new Date(first), new Date(last));
}
