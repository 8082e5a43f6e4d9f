import type { CourtPin, Landmark } from '@core/api/courtShapes';
import { isLikelyDuplicate, metresBetween, SAME_NAME_METRES, type Place } from '@core/courts';
import { and, between, desc, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { minBy, pick, sortBy } from 'es-toolkit';
import { getBoundsOfDistance } from 'geolib';
import type { Viewer } from '../accounts/viewer';
import { cityColumns, requireTown } from '../cities/lookup';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { courtVisibleTo } from './lookup';
import { pinColumns } from './summary';
import { courts } from './tables';

const MOST_LOOKALIKES = 3;
const MOST_LANDMARKS = 40;
const LANDMARK_METRES = 20_000;
const NEIGHBOURHOOD_METRES = 3000;

const landmarkColumns = pick(cityColumns, ['id', 'name', 'lat', 'lng']);

export function inSquareAround(
  centre: Place,
  metres: number,
  row: Record<keyof Place, PgColumn>,
): SQL | undefined {
  const [southWest, northEast] = getBoundsOfDistance(centre, metres);
  return and(
    between(row.lat, southWest.latitude, northEast.latitude),
    between(row.lng, southWest.longitude, northEast.longitude),
  );
}

export async function findLookalikes(
  { db }: Context,
  viewer: Viewer,
  draft: Omit<CourtPin, 'id'>,
): Promise<CourtPin[]> {
  const near = await db
    .select(pinColumns)
    .from(courts)
    .where(and(inSquareAround(draft.pin, SAME_NAME_METRES, courts), courtVisibleTo(viewer)));
  return sortBy(
    near.filter((court) => isLikelyDuplicate(court, draft)),
    [(court) => metresBetween(court.pin, draft.pin)],
  ).slice(0, MOST_LOOKALIKES);
}

/** The largest first. */
export async function findLandmarks(ctx: Context, townId: number): Promise<Landmark[]> {
  const town = await requireTown(ctx, townId);
  return ctx.db
    .select(landmarkColumns)
    .from(cities)
    .where(inSquareAround(town, LANDMARK_METRES, cities))
    .orderBy(desc(cities.population))
    .limit(MOST_LANDMARKS);
}

/** The closest town or neighbourhood of any size, if one is within a walk. */
export async function closestLandmark(
  { db }: Pick<Context, 'db'>,
  pin: Place,
): Promise<Landmark | undefined> {
  const near = await db
    .select(landmarkColumns)
    .from(cities)
    .where(inSquareAround(pin, NEIGHBOURHOOD_METRES, cities));
  return minBy(near, (landmark) => metresBetween(landmark, pin));
}
