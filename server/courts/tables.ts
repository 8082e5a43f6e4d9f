import type { Contact } from '@core/api/contactDetails';
import type { Offer } from '@core/api/courtShapes';
import type { CourtStatus, OpeningPeriod, Place, Surface } from '@core/courts';
import type { Money } from '@core/money';
import type { Sport } from '@core/profile';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { userReference, users } from '../accounts/tables';
import { cityReference } from '../cities/tables';
import { instant, searchText } from '../db/columns';
import { photos } from '../photos/tables';

export const IS_PUBLISHED = sql`courts.status = 'published'`;
export const IS_UNLISTED = sql`(courts.status = 'unlisted')`;

const RATING_COUNT = sql`star_counts[1] + star_counts[2] + star_counts[3] + star_counts[4] + star_counts[5]`;
const STAR_TOTAL = sql`star_counts[1] + 2 * star_counts[2] + 3 * star_counts[3] + 4 * star_counts[4] + 5 * star_counts[5]`;

/** A row is never deleted, so that old matches keep their court's name. */
export const courts = pgTable(
  'courts',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for a public court that nobody has claimed. */
    managerId: uuid().references(() => users.id),
    /** Who wrote the name and address of one without a manager. Null if it was imported. */
    addedById: uuid().references(() => users.id),
    /** The source of an imported one, and where that put it. */
    credit: text().notNull().default(''),
    importedPin: jsonb().$type<Place>(),
    status: text().$type<CourtStatus>().notNull(),
    name: text().notNull(),
    /** The folded words of the name and address, each after a space. */
    searchWords: searchText().notNull(),
    about: text().notNull(),
    sports: text().array().$type<Sport[]>().notNull(),
    surfaces: text().array().$type<Surface[]>().notNull(),
    isCovered: boolean().notNull(),
    isLit: boolean().notNull(),
    cityId: cityReference(),
    townId: cityReference(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text().notNull(),
    contact: jsonb().$type<Contact>().notNull(),
    bookingUrl: text().notNull().default(''),
    hours: jsonb().$type<OpeningPeriod[]>().notNull(),
    price: jsonb().$type<Money>(),
    offer: jsonb().$type<Offer>(),
    isPartner: boolean().notNull(),
    /** How many reviews gave one star, two stars, and so on. */
    starCounts: integer().array().notNull().default([0, 0, 0, 0, 0]),
    ratingCount: integer().notNull().generatedAlwaysAs(RATING_COUNT),
    ratingAverage: doublePrecision()
      .notNull()
      .generatedAlwaysAs(sql`(${STAR_TOTAL})::float8 / greatest(${RATING_COUNT}, 1)`),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('courts_by_rating')
      .on(table.cityId, table.ratingAverage, table.ratingCount, table.id)
      .where(IS_PUBLISHED),
    index('courts_in_city').on(table.cityId, table.lat, table.lng, table.id).where(IS_PUBLISHED),
    index().on(table.lat, table.lng),
    index().on(table.managerId),
    index().on(table.addedById),
  ],
);

/** Each waits for an operator, and is deleted once decided. */
export const courtClaims = pgTable(
  'court_claims',
  {
    id: uuid().primaryKey().defaultRandom(),
    courtId: uuid()
      .notNull()
      .references(() => courts.id),
    userId: userReference(),
    details: text().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [
    unique('court_claims_one_each').on(table.courtId, table.userId),
    index().on(table.userId),
    index().on(table.sentAt, table.id),
  ],
);

/** A photo has no court between its upload and the save that names it. */
export const courtPhotos = pgTable(
  'court_photos',
  {
    photoId: uuid()
      .primaryKey()
      .references(() => photos.id, { onDelete: 'cascade' }),
    courtId: uuid().references(() => courts.id),
    position: smallint().notNull().default(0),
  },
  (table) => [index().on(table.courtId, table.position, table.photoId)],
);

export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey().defaultRandom(),
    courtId: uuid()
      .notNull()
      .references(() => courts.id),
    authorId: userReference(),
    /** Given as a youth, so it stays without a name after 18 too. */
    isNameless: boolean().notNull(),
    stars: smallint().notNull(),
    text: text().notNull(),
    reply: text().notNull().default(''),
    /** Once true, no reply sends its author a notice. */
    wasAnswered: boolean().notNull().default(false),
    writtenAt: instant().notNull(),
    /** By an operator. The row stays, so that its author can't put it back. */
    removedAt: instant(),
  },
  (table) => [
    unique('reviews_one_each').on(table.authorId, table.courtId),
    index().on(table.courtId, table.writtenAt, table.id),
  ],
);
