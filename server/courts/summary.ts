import type { Offer } from '@core/api/courtShapes';
import { getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';
import { townRefOf } from '../cities/columns';
import { versionOf } from '../repeats/versions';
import { courtRefColumns } from './lookup';
import { courts } from './tables';

export const pinColumns = { ...courtRefColumns, pin: { lat: courts.lat, lng: courts.lng } };

export const PHOTOS_IN_ORDER = sql`select photo_id from court_photos where court_id = courts.id order by position`;

/** Of all that the editor sets, so a new rating is no change. */
export const COURT_VERSION = versionOf(
  ...Object.values(
    omit(getTableColumns(courts), ['starCounts', 'ratingCount', 'ratingAverage', 'createdAt']),
  ),
  sql`array(${PHOTOS_IN_ORDER})`,
);

const lastingColumns = {
  ...pinColumns,
  ...pick(getTableColumns(courts), [
    'address',
    'sports',
    'surfaces',
    'isCovered',
    'isLit',
    'ratingAverage',
    'ratingCount',
    'price',
    'isPartner',
    'status',
  ]),
  town: townRefOf(sql`courts.town_id`),
  coverId: sql<string | null>`(${PHOTOS_IN_ORDER} limit 1)`,
};

/** A `CourtSummary`. An offer ends at midnight in the court's city. */
export function courtSummaryColumns(
  now: Date | Placeholder,
): typeof lastingColumns & { offer: SQL<Offer | null> } {
  const today = sql`(select (${now}::timestamptz at time zone time_zone)::date from cities where cities.id = courts.city_id)`;
  return {
    ...lastingColumns,
    offer: sql`case when courts.offer is not null and (courts.offer->>'lastDay')::date >= ${today} then courts.offer end`,
  };
}
