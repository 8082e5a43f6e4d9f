import { comingWeather, type DayWeather } from '@core/forecast';
import { dayIn } from '@core/time';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { loadCourt } from '../detail';

/** Empty when there is no source, or it fails. */
export async function courtForecast(
  ctx: Context,
  viewer: Viewer,
  courtId: string,
): Promise<DayWeather[]> {
  const { pin, city } = await loadCourt(ctx, viewer, courtId);
  if (!ctx.parts.forecasts) return [];
  try {
    const known = await ctx.parts.forecasts(pin, city.timeZone);
    return comingWeather(known, dayIn(city.timeZone, ctx.now));
  } catch (err) {
    ctx.log.warn({ err }, 'The forecast is unavailable');
    return [];
  }
}
