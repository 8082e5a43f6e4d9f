import { TZDate } from '@date-fns/tz';
import { currentLocale, t } from '../language';
import { knownZone, padHour, timeIn } from '../time';

/** Times are HH:mm on the city's clock. One that closes no later than it opens runs past midnight. */
export interface OpeningPeriod {
  /** 0 is Sunday. */
  weekdays: number[];
  opens: string;
  closes: string;
}

export const MOST_OPENING_PERIODS = 7;

/** The order in which opening hours are written on a door. */
export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function isOpenAt(
  hours: readonly OpeningPeriod[],
  timeZone: string,
  instant: Date,
): boolean {
  const today = new TZDate(instant, knownZone(timeZone)).getDay();
  const time = timeIn(timeZone, instant);
  return hours.some(({ weekdays, opens, closes }) => {
    const hasOpened = weekdays.includes(today) && time >= opens;
    if (opens < closes) return hasOpened && time < closes;
    return hasOpened || (weekdays.includes((today + 6) % 7) && time < closes);
  });
}

// The year 2023 began on a Sunday.
const onWeekday = (weekday: number, time: string = '00:00'): Date =>
  new Date(`2023-01-0${weekday + 1}T${time}Z`);

function writeWeekdays(weekdays: number[], locale: string): string {
  const name = (weekday: number): string =>
    onWeekday(weekday).toLocaleDateString(locale, { weekday: 'short', timeZone: 'UTC' });
  const runs: number[][] = [[]];
  for (const weekday of WEEK_FROM_MONDAY) {
    if (weekdays.includes(weekday)) runs[runs.length - 1].push(weekday);
    else runs.push([]);
  }
  if (runs.length === 1) return t('Every day');
  return runs
    .flatMap((run) =>
      run.length > 2 ? `${name(run[0])}–${name(run[run.length - 1])}` : run.map(name),
    )
    .join(', ');
}

/** "Mon–Fri" and "08:00–22:00", in the reader's locale unless one is given. */
export function writePeriod(
  { weekdays, opens, closes }: OpeningPeriod,
  locale: string = currentLocale(),
): { days: string; times: string } {
  const clock = (time: string): string =>
    padHour(onWeekday(0, time).toLocaleTimeString(locale, { timeStyle: 'short', timeZone: 'UTC' }));
  return {
    days: writeWeekdays(weekdays, locale),
    times: opens === closes ? t('24 hours') : `${clock(opens)} – ${clock(closes)}`,
  };
}
