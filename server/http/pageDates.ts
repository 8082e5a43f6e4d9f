/** Dates on public pages and in mail, in their reader's language. */
import { currentLocale } from '@core/language';
import type { Day } from '@core/time';
import { memoize } from 'es-toolkit';

const byLocale = (options: Intl.DateTimeFormatOptions): ((locale: string) => Intl.DateTimeFormat) =>
  memoize((locale: string) => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));

const short = byLocale({ weekday: 'short', day: 'numeric', month: 'short' });
const medium = byLocale({ day: 'numeric', month: 'long' });
const long = byLocale({ dateStyle: 'long' });

/** "Sat 9 Jan". */
export function writeDay(day: Day): string {
  return short(currentLocale()).format(new Date(day));
}

/** "9 January". */
export function writeDayAndMonth(day: Day): string {
  return medium(currentLocale()).format(new Date(day));
}

/** "31 August 2027", or "9 – 10 January 2027". */
export function writeDays(first: Day, last: Day): string {
  return long(currentLocale()).formatRange(new Date(first), new Date(last));
}
