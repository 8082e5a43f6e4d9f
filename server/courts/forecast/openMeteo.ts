/** Reads forecasts from any server that speaks Open-Meteo's format. */
import { FORECAST_DAYS, SKIES, type DayWeather, type Sky } from '@core/forecast';
import { z } from 'zod';
import type { ForecastSource } from './source';

const TIMEOUT_MS = 2500;

const WMO_CODES: Record<Sky, number[]> = {
  clear: [0, 1],
  'partly-cloudy': [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55, 56, 57],
  rain: [61, 63, 65, 66, 67],
  showers: [80, 81, 82],
  snow: [71, 73, 75, 77, 85, 86],
  thunder: [95, 96, 99],
};

/** A value per day. One that is missing or impossible is null. */
const series = (least: number, most: number): z.ZodType<(number | null)[]> =>
  z.array(z.number().min(least).max(most).nullable().catch(null)).default([]);

const VARIABLES = {
  weather_code: series(0, 99),
  temperature_2m_max: series(-90, 60),
  temperature_2m_min: series(-90, 60),
  precipitation_probability_max: series(0, 100),
  precipitation_sum: series(0, 2000),
  wind_speed_10m_max: series(0, 500),
};

const answer = z.object({ daily: z.object({ time: z.array(z.iso.date()), ...VARIABLES }) });

/** The days that have a sky, a high and a low. Throws on anything that isn't a forecast. */
function readOpenMeteo(json: unknown): DayWeather[] {
  const { daily } = answer.parse(json);
  return daily.time.flatMap((day, index) => {
    const value = (name: keyof typeof VARIABLES): number | null => daily[name][index] ?? null;
    const sky = SKIES.find((kind) =>
      WMO_CODES[kind].some((code) => code === value('weather_code')),
    );
    const high = value('temperature_2m_max');
    const low = value('temperature_2m_min');
    if (!sky || high === null || low === null) return [];
    return {
      day,
      sky,
      high,
      low,
      rainPercent: value('precipitation_probability_max'),
      rainMm: value('precipitation_sum'),
      windKmh: value('wind_speed_10m_max'),
    };
  });
}

/** The address is that of `/v1/forecast`. Its own query, such as a key, is kept. */
export function openMeteo(address: string): ForecastSource {
  return async ({ lat, lng }, timeZone) => {
    const url = new URL(address);
    const query = {
      latitude: lat,
      longitude: lng,
      timezone: timeZone,
      daily: Object.keys(VARIABLES).join(','),
      // One more, for an answer that is still in the cache after midnight.
      forecast_days: FORECAST_DAYS + 1,
      temperature_unit: 'celsius',
      precipitation_unit: 'mm',
      wind_speed_unit: 'kmh',
    };
    for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value));
    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (response.ok) return readOpenMeteo(await response.json());
    await response.body?.cancel();
    throw new Error(`The forecast server answered ${response.status}`);
  };
}
