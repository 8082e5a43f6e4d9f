import { t, translatedTable } from '../language';
import { daysAfter, type Day } from '../time';

export const FORECAST_DAYS = 3;

export const SKY_NAMES = translatedTable(() => ({
  clear: t('sky::Clear'),
  'partly-cloudy': t('sky::Partly cloudy'),
  overcast: t('sky::Overcast'),
  fog: t('sky::Fog'),
  drizzle: t('sky::Drizzle'),
  rain: t('sky::Rain'),
  showers: t('sky::Showers'),
  snow: t('sky::Snow'),
  thunder: t('sky::Thunder'),
}));
export type Sky = keyof typeof SKY_NAMES;
export const SKIES = Object.keys(SKY_NAMES) as Sky[];

/** One day at one place. Temperatures are in °C. */
export interface DayWeather {
  day: Day;
  sky: Sky;
  high: number;
  low: number;
  rainPercent: number | null;
  rainMm: number | null;
  windKmh: number | null;
}

export function forecastDays(today: Day): Day[] {
  return Array.from({ length: FORECAST_DAYS }, (_, ahead) => daysAfter(today, ahead));
}

/** Today and the days after it, or nothing unless every one of them is known. */
export function comingWeather(known: readonly DayWeather[], today: Day): DayWeather[] {
  const coming = forecastDays(today).flatMap(
    (day) => known.find((weather) => weather.day === day) ?? [],
  );
  return coming.length === FORECAST_DAYS ? coming : [];
}
