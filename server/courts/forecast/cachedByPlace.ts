import type { DayWeather } from '@core/forecast';
import { milliseconds } from 'date-fns/milliseconds';
import { round } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { ForecastSource } from './source';

const KEEP_ANSWER_MS = milliseconds({ minutes: 30 });
const KEEP_FAILURE_MS = milliseconds({ minutes: 1 });
const MOST_PLACES = 10_000;

/**
 * Asks once for each square of about a kilometre. The promise is what is kept, so views that
 * arrive together share a request, and a struggling source is left alone for a minute.
 */
export function cachedByPlace(source: ForecastSource): ForecastSource {
  const kept = new LRUCache<string, Promise<DayWeather[]>>({
    max: MOST_PLACES,
    ttl: KEEP_ANSWER_MS,
  });
  return (place, timeZone) => {
    const square = { lat: round(place.lat, 2), lng: round(place.lng, 2) };
    const key = `${square.lat} ${square.lng} ${timeZone}`;
    const known = kept.get(key);
    if (known) return known;
    const asked = source(square, timeZone);
    kept.set(key, asked);
    asked.catch(() => kept.set(key, asked, { ttl: KEEP_FAILURE_MS }));
    return asked;
  };
}
