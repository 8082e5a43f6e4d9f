import { notFound } from '@core/api/errors';
import { comingWeather, type DayWeather } from '@core/forecast';
import { dayIn } from '@core/time';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import { cities } from '../../cities/tables';
import type { Context } from '../../context';
import { courtVisibleTo } from '../lookup';
import { pinColumns } from '../summary';
import { courts } from '../tables';

/** Empty when there is no source, or it fails. */
export async function courtForecast(
  { db, parts, log, now }: Context,
  viewer: Viewer,
  courtId: string,
): Promise<DayWeather[]> {
  const [court] = await db
    .select({ pin: pinColumns.pin, timeZone: cities.timeZone })
    .from(courts)
    .innerJoin(cities, eq(cities.id, courts.cityId))
    .where(and(eq(courts.id, courtId), courtVisibleTo(viewer)));
  if (!court) throw notFound('court');
  if (!parts.forecasts) return [];
  try {
    const known = await parts.forecasts(court.pin, court.timeZone);
    return comingWeather(known, dayIn(court.timeZone, now));
  } catch (err) {
    log.warn({ err }, 'The forecast is unavailable');
    return [];
  }
}
