import type { Place } from '@core/courts';
import type { DayWeather } from '@core/forecast';

/** The coming days at a place, cut at that zone's midnights. Rejects when it can't tell. */
export type ForecastSource = (place: Place, timeZone: string) => Promise<DayWeather[]>;
