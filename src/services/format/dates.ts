/** Dates and times in the reader's locale, on the clock of the city they happen in. */
import { currentLocale, t } from '@core/language';
import { dayIn, daysAfter, knownZone, padHour, type Day, type Instant } from '@core/time';
import { memoize } from 'es-toolkit/function';

// Building a formatter is slow, and lists use the same few for every row.
const formattersIn = memoize((locale: string) =>
  memoize((options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options), {
    getCacheKey: (options) => JSON.stringify(options),
  }),
);
const formatter = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  formattersIn(currentLocale())(options);

export function formatDayWith(day: Day, options: Intl.DateTimeFormatOptions): string {
  return formatter({ ...options, timeZone: 'UTC' }).format(new Date(day));
}

/** "Sun 3 Jan", or "3 Jan 2025" in another year. */
export function formatDay(day: Day): string {
  const isThisYear = Number(day.slice(0, 4)) === new Date().getFullYear();
  return formatDayWith(day, {
    day: 'numeric',
    month: 'short',
    ...(isThisYear ? { weekday: 'short' } : { year: 'numeric' }),
  });
}

/** "Sat 9 Jan – Sun 10 Jan", or one day alone. A line breaks only between the two. */
export function formatDays(first: Day, last: Day): string {
  const days = first === last ? [first] : [first, last];
  return days.map((day) => formatDay(day).replaceAll(' ', '\u00a0')).join(' – ');
}

/** "Today", "Tomorrow", "Yesterday", or the day. */
export function formatNearDay(day: Day, timeZone: string): string {
  const today = dayIn(timeZone, new Date());
  const names = {
    [today]: t('Today'),
    [daysAfter(today, 1)]: t('Tomorrow'),
    [daysAfter(today, -1)]: t('Yesterday'),
  };
  return names[day] ?? formatDay(day);
}

/** "3 Jan 2027". */
export function formatFullDate(instant: string, timeZone: string): string {
  return formatDayWith(dayIn(timeZone, instant), { dateStyle: 'medium' });
}

/** Never "Tomorrow", which a day played on a trip can be at home. */
export function formatDayPlayed(day: Day, timeZone: string): string {
  return day > dayIn(timeZone, new Date()) ? formatDay(day) : formatNearDay(day, timeZone);
}

export function formatTime(instant: Instant, timeZone: string): string {
  const clock = formatter({ hour: 'numeric', minute: '2-digit', timeZone: knownZone(timeZone) });
  return padHour(clock.format(new Date(instant)));
}

/** "Tomorrow 18:00". */
export function formatWhen(instant: Instant, timeZone: string): string {
  return `${formatNearDay(dayIn(timeZone, instant), timeZone)} ${formatTime(instant, timeZone)}`;
}

const A_SUNDAY: Day = '2023-01-01';

export function formatWeekday(
  weekday: number,
  width: 'short' | 'long' | 'narrow' = 'short',
): string {
  return formatDayWith(daysAfter(A_SUNDAY, weekday), { weekday: width });
}

/** An HH:mm as the reader writes it. */
export function formatTimeOfDay(time: string): string {
  return formatTime(`${A_SUNDAY}T${time}Z`, 'UTC');
}

export function formatHour(hour: number): string {
  return formatTime(new Date(Date.UTC(2023, 0, 1, hour)), 'UTC');
}
