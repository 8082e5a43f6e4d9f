import type { Pool } from '@core/age';
import {
  HOURS_IN_WEEK,
  type Goal,
  type Pace,
  type Slot,
  type Sport,
  type Style,
} from '@core/profile';
import { sql } from 'drizzle-orm';
import {
  bit,
  boolean,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, searchText } from '../db/columns';

export const profiles = pgTable('profiles', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  style: text().$type<Style>(),
  pace: text().$type<Pace>(),
  availability: jsonb().$type<Slot[]>().notNull(),
  goals: text().array().$type<Goal[]>().notNull(),
  about: text().notNull(),
});

/** Each word of the name behind its city's id, so that a search reads only that city's part of the index. */
export const NAME_WORDS = sql`array_to_tsvector(string_to_array(
  listings.city_id::text || '_' || replace(listings.search_name, ' ', ' ' || listings.city_id::text || '_'), ' '))`;

export const HAS_BEEN_MEMBER = sql`listings.member_until > 'epoch'`;

/** A player's level in one sport, beside a copy of all that search and the radar filter on. */
export const listings = pgTable(
  'listings',
  {
    userId: uuid().notNull(),
    sport: text().$type<Sport>().notNull(),
    level: real().notNull(),
    style: text().$type<Style | 'unset'>().notNull(),
    pace: text().$type<Pace | 'unset'>().notNull(),
    week: bit({ dimensions: HOURS_IN_WEEK }).notNull(),
    goals: text().array().$type<Goal[]>().notNull(),
    cityId: integer().notNull(),
    pool: text().$type<Pool>().notNull(),
    isFindable: boolean().notNull(),
    memberUntil: instant().notNull(),
    searchName: searchText().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.sport] }),
    foreignKey({
      name: 'listings_follow_user',
      columns: [
        table.userId,
        table.cityId,
        table.pool,
        table.isFindable,
        table.memberUntil,
        table.searchName,
      ],
      foreignColumns: [
        users.id,
        users.cityId,
        users.pool,
        users.isFindable,
        users.memberUntil,
        users.searchName,
      ],
    }).onUpdate('cascade'),
    index('listings_radar')
      .on(
        table.cityId,
        table.pool,
        table.sport,
        table.level,
        table.style,
        table.pace,
        table.userId,
        table.week,
      )
      .where(sql`is_findable`),
    index('listings_by_name')
      .on(table.cityId, table.pool, table.sport, table.searchName, table.userId, table.level)
      .where(sql`is_findable`),
    index('listings_of_members')
      .on(table.cityId, table.pool, table.sport, table.searchName, table.userId, table.level)
      .where(sql`is_findable and ${HAS_BEEN_MEMBER}`),
    index('listings_name_words')
      .using('gin', sql`(${NAME_WORDS})`)
      .with({ fastupdate: false }),
  ],
);
