import { isOpenAt } from '@core/courts/hours';
import { instantAt, wallTimeIn } from '@core/time';
import { expect, test, vi } from 'vitest';
import { formatTime, formatTimeOfDay } from '@/services/format/dates';
import { dateTimeFormatWithout } from '../support/oldZoneList';

const NOON = new Date('2026-07-01T12:00Z');
const CLOCKS = {
  'Europe/Kyiv': '15:00',
  'Asia/Qostanay': '17:00',
  'America/Ciudad_Juarez': '06:00',
  'America/Coyhaique': '09:00',
  'Europe/Not_Yet_Named': NOON.toTimeString().slice(0, 5),
};

vi.stubGlobal('Intl', { DateTimeFormat: dateTimeFormatWithout(...Object.keys(CLOCKS)) });

test.each(Object.entries(CLOCKS))('a device that lacks %s shows noon UTC as %s', (zone, clock) => {
  const { day, time } = wallTimeIn(zone, NOON);
  expect(time).toBe(clock);
  expect(instantAt(zone, day, time)).toEqual(NOON);
  expect(formatTime(NOON, zone)).toBe(formatTimeOfDay(clock));
  const weekdays = [new Date(day).getUTCDay()];
  expect(isOpenAt([{ weekdays, opens: clock, closes: '23:59' }], zone, NOON)).toBe(true);
});
