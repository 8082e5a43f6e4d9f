import type { NotNull } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  type PgIntegerBuilderInitial,
} from 'drizzle-orm/pg-core';
import { searchText } from '../db/columns';

/**
 * Towns from GeoNames, under their GeoNames ids. In other tables a `cityId` is always a hub's, and stands
 * for its whole metro area; a `townId` is any town's.
 */
export const cities = pgTable(
  'cities',
  {
    id: integer().primaryKey(),
    name: text().notNull(),
    region: text().notNull(),
    country: text().notNull(),
    countryName: text().notNull(),
    timeZone: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    population: integer().notNull(),
    /** Folded names and codes of the region and country, each after a space. */
    areaWords: text().notNull(),
    /** The town after which its area is named; a hub's is itself. Null only until the server first starts. */
    hubId: integer(),
  },
  (table) => [index().on(table.lat, table.lng)],
);

export function cityReference(): NotNull<PgIntegerBuilderInitial<''>> {
  return integer()
    .notNull()
    .references(() => cities.id);
}

/** Every folded spelling of a city; a heavier one is offered first. */
export const cityNames = pgTable(
  'city_names',
  { spelling: searchText().notNull(), weight: integer().notNull(), cityId: integer().notNull() },
  (table) => [index().on(table.spelling, table.weight, table.cityId)],
);
