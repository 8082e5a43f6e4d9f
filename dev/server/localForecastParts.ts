import { forecastDays, type DayWeather } from '@core/forecast';
import { dayIn } from '@core/time';
import type { ForecastSource } from '@server/courts/forecast/source';
import type { Parts } from '@server/parts';
import type { Settings } from '@server/settings';

const SPELL: Omit<DayWeather, 'day'>[] = [
  { sky: 'clear', high: 23, low: 14, rainPercent: 0, rainMm: 0, windKmh: 11 },
  { sky: 'partly-cloudy', high: 21, low: 14, rainPercent: 15, rainMm: 0, windKmh: 18 },
  { sky: 'showers', high: 17, low: 12, rainPercent: 75, rainMm: 6.4, windKmh: 27 },
];

/** The same three days everywhere, unless the settings name a real source. */
export function localForecastParts(settings: Settings, clock: Parts['clock']): Partial<Parts> {
  const madeUpWeather: ForecastSource = async (_, timeZone) =>
    forecastDays(dayIn(timeZone, clock())).map((day, ahead) => ({ day, ...SPELL[ahead] }));
  return settings.FORECAST_URL ? {} : { forecasts: madeUpWeather };
}
