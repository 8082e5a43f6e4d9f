import type { CourtFilters, CourtSearch, CourtSummary } from '@core/api/courtShapes';
import { id, type Page } from '@core/api/fields';
import { PIN_DECIMALS, type Place } from '@core/courts';
import { searchTerms } from '@core/text';
import { and, arrayContains, desc, eq, like, sql, type SQL } from 'drizzle-orm';
import { round } from 'es-toolkit';
import { z } from 'zod';
import type { Viewer } from '../accounts/viewer';
import { areaOf } from '../cities/columns';
import type { Context } from '../context';
import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { isEditorOf } from './lookup';
import { courtSummaryColumns } from './summary';
import { courts, IS_PUBLISHED } from './tables';

export const BEST_FIRST = [desc(courts.ratingAverage), desc(courts.ratingCount), desc(courts.id)];

const ratingKey = z.object({ ratingAverage: z.number(), ratingCount: z.int32(), id });
const distanceKey = z.object({ remoteness: z.number(), id });

/** In the city, unless a square is given. */
export function courtsMatching(
  viewer: Viewer,
  filters: CourtFilters,
  square?: SQL,
): SQL | undefined {
  const { cityId = viewer.city.id, name = '', sport, surface } = filters;
  const words = searchTerms(name);
  return and(
    IS_PUBLISHED,
    square ?? eq(courts.cityId, areaOf(cityId)),
    filters.onlyMyTown ? eq(courts.townId, viewer.town.id) : undefined,
    sport && arrayContains(courts.sports, [sport]),
    surface && arrayContains(courts.surfaces, [surface]),
    ...(['isCovered', 'isLit', 'isPartner'] as const)
      .filter((flag) => filters[flag])
      .map((flag) => eq(courts[flag], true)),
    ...words.map((word) => like(courts.searchWords, `% ${word}%`)),
  );
}

async function bestRated(
  { db, now }: Context,
  wanted: SQL | undefined,
  cursor: string | undefined,
): Promise<Page<CourtSummary>> {
  const after = readCursor(cursor, ratingKey);
  const isPastCursor =
    after &&
    sql`(${courts.ratingAverage}, ${courts.ratingCount}, ${courts.id})
      < (${after.ratingAverage}, ${after.ratingCount}, ${after.id})`;
  const rows = await db
    .select(courtSummaryColumns(now))
    .from(courts)
    .where(and(wanted, isPastCursor))
    .orderBy(...BEST_FIRST)
    .limit(PAGE_LIMIT);
  return toPage(rows, (row) => ratingKey.parse(row));
}

/** Grows with the distance. Across one city the earth is flat enough. */
function remotenessFrom(place: Place): SQL<number> {
  const [lat, lng] = [round(place.lat, PIN_DECIMALS), round(place.lng, PIN_DECIMALS)];
  const eastward = Math.cos((lat * Math.PI) / 180);
  return sql`point((${courts.lng} - ${lng}) * ${eastward}, ${courts.lat}) <-> point(0, ${lat})`;
}

async function nearest(
  { db, now }: Context,
  wanted: SQL | undefined,
  cursor: string | undefined,
  from: Place,
): Promise<Page<CourtSummary>> {
  const after = readCursor(cursor, distanceKey);
  const remoteness = remotenessFrom(from);
  const page = db
    .select({ id: courts.id, remoteness: remoteness.as('remoteness') })
    .from(courts)
    .where(
      and(wanted, after && sql`(${remoteness}, ${courts.id}) > (${after.remoteness}, ${after.id})`),
    )
    .orderBy(sql`remoteness`, courts.id)
    .limit(PAGE_LIMIT)
    .as('page');
  const rows = await db
    .select({ ...courtSummaryColumns(now), remoteness: page.remoteness })
    .from(page)
    .innerJoin(courts, eq(courts.id, page.id))
    .orderBy(sql`remoteness`, courts.id);
  return toPage(rows, (row) => distanceKey.parse(row));
}

export function searchCourts(
  ctx: Context,
  viewer: Viewer,
  { cursor, lat, lng, ...filters }: CourtSearch,
): Promise<Page<CourtSummary>> {
  const wanted = courtsMatching(viewer, filters);
  return lat === undefined || lng === undefined
    ? bestRated(ctx, wanted, cursor)
    : nearest(ctx, wanted, cursor, { lat, lng });
}

export function courtsEditedBy({ db, now }: Context, userId: string): Promise<CourtSummary[]> {
  return db
    .select(courtSummaryColumns(now))
    .from(courts)
    .where(isEditorOf(userId))
    .orderBy(courts.searchWords);
}
