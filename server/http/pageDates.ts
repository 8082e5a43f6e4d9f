/** Dates on public pages, which are drawn without knowing their reader's locale. */
import type { Day } from '@core/time';

export const PAGE_LOCALE = 'en-GB';

const formatter = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(PAGE_LOCALE, { ...options, timeZone: 'UTC' });

const SHORT = formatter({ weekday: 'short', day: 'numeric', month: 'short' });
const MEDIUM = formatter({ day: 'numeric', month: 'long' });
const LONG = formatter({ dateStyle: 'long' });

/** "Sat 9 Jan". */
export function writeDay(day: Day): string {
  return SHORT.format(new Date(day));
}

/** "9 January". */
export function writeDayAndMonth(day: Day): string {
  return MEDIUM.format(new Date(day));
}

/** "31 August 2027", or "9 – 10 January 2027". */
export function writeDays(first: Day, last: Day): string {
  return LONG.formatRange(new Date(first), new Date(last));
}
