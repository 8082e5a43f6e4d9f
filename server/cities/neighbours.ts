import type { City } from '@core/api/cities';
import { and, between, ne, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { areaOf } from './columns';
import { KM_PER_DEGREE } from './findHubs';
import { cities } from './tables';

const NEIGHBOUR_KM = 60;

/** The other areas that have a town near this one, across a border too. */
export async function neighbouringCityIds(
  { db }: Context,
  { id, lat, lng }: City,
): Promise<number[]> {
  const degrees = NEIGHBOUR_KM / KM_PER_DEGREE;
  const eastward = Math.cos((lat * Math.PI) / 180);
  const found = await db
    .selectDistinct({ cityId: sql<number>`${cities.hubId}` })
    .from(cities)
    .where(
      and(
        between(cities.lat, lat - degrees, lat + degrees),
        between(cities.lng, lng - degrees / eastward, lng + degrees / eastward),
        sql`point((${cities.lng} - ${lng}) * ${eastward}, ${cities.lat}) <-> point(0, ${lat}) <= ${degrees}`,
        ne(cities.hubId, areaOf(id)),
      ),
    );
  return found.map(({ cityId }) => cityId);
}
