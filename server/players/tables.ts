import type { Pool } from '@core/age';
import type { PlayProfile } from '@core/api/profile';
import {
  HOURS_IN_WEEK,
  type Gender,
  type Goal,
  type Pace,
  type Slot,
  type Sport,
  type Style,
} from '@core/profile';
import { sql } from 'drizzle-orm';
import {
  bigint,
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
import { range } from 'es-toolkit';
import { userReference, users } from '../accounts/tables';
import { instant, lexemes, searchText } from '../db/columns';

export const profiles = pgTable('profiles', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  gender: text().$type<Gender>(),
  style: text().$type<Style>(),
  pace: text().$type<Pace>(),
  /** Read it for another player through `shownTo`, like `gender`. */
  availability: jsonb().$type<Slot[]>().notNull(),
  onlyConnectionsSeeHours: boolean().notNull().default(false),
  goals: text().array().$type<Goal[]>().notNull(),
  about: text().notNull(),
  /** In sports that were taken off the profile, for when they come back. */
  formerLevels: jsonb().$type<PlayProfile['levels']>().notNull().default([]),
});

/** Measured levels that a result or a self-rating has outdated. A change adds a row, so it waits on nobody. */
export const staleLevels = pgTable('stale_levels', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  userId: userReference(),
  sport: text().$type<Sport>().notNull(),
});

/**
 * Each word of the name; its first one and two letters, which as prefixes would match thousands of words;
 * and "+" for someone who has been a member. All follow the city's id, so a search reads only that city's part.
 */
const NAME_WORDS = sql`array_to_tsvector(string_to_array(replace(ltrim(
  regexp_replace(search_name, '(([^ ])[^ ]?)[^ ]*', '_\\2 _\\1 _\\&', 'g')
    || case when member_until > 'epoch' then ' _+' else '' end),
  '_', city_id::text || '_'), ' '))`;

const FREE_DAYS = range(7)
  .map((day) => `${1 << day} * (bit_count(substring(week from ${24 * day + 1} for 24)) > 0)::int`)
  .join(' + ');

export const HAS_BEEN_MEMBER = sql`listings.member_until > 'epoch'`;

/** A player's level in one sport, beside a copy of all that search and the radar filter on. */
export const listings = pgTable(
  'listings',
  {
    userId: uuid().notNull(),
    sport: text().$type<Sport>().notNull(),
    level: real().notNull(),
    gender: text().$type<Gender>(),
    style: text().$type<Style | 'unset'>().notNull(),
    pace: text().$type<Pace | 'unset'>().notNull(),
    week: bit({ dimensions: HOURS_IN_WEEK }).notNull(),
    onlyConnectionsSeeHours: boolean().notNull().default(false),
    goals: text().array().$type<Goal[]>().notNull(),
    cityId: integer().notNull(),
    townId: integer().notNull(),
    pool: text().$type<Pool>().notNull(),
    isFindable: boolean().notNull(),
    memberUntil: instant().notNull(),
    searchName: searchText().notNull(),
    nameWords: lexemes().generatedAlwaysAs(NAME_WORDS),
    /** The hours of the week, counted from 1. */
    freeHours: integer()
      .array()
      .generatedAlwaysAs(sql`array_positions(string_to_array(week::text, null), '1')`),
    /** A bit for each weekday, the first one lowest. */
    freeDays: integer().generatedAlwaysAs(sql.raw(FREE_DAYS)),
    /** One short key is much quicker to look up than six. */
    bucket: searchText().generatedAlwaysAs(
      sql`city_id::text || ' ' || pool || ' ' || sport || ' ' || (2 * level)::int::text || ' ' || style || ' ' || pace`,
    ),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.sport] }),
    foreignKey({
      name: 'listings_follow_user',
      columns: [
        table.userId,
        table.cityId,
        table.townId,
        table.pool,
        table.isFindable,
        table.memberUntil,
        table.searchName,
      ],
      foreignColumns: [
        users.id,
        users.cityId,
        users.townId,
        users.pool,
        users.isFindable,
        users.memberUntil,
        users.searchName,
      ],
    }).onUpdate('cascade'),
    index('listings_radar')
      .on(table.bucket, table.freeDays, table.userId, table.pool, table.level, table.week)
      .where(sql`is_findable`),
    index('listings_by_name')
      .on(table.cityId, table.pool, table.sport, table.searchName, table.userId, table.level)
      .where(sql`is_findable`),
    index('listings_town_radar')
      .on(table.townId, table.bucket, table.freeDays)
      .where(sql`is_findable`),
    index('listings_by_town')
      .on(table.townId, table.pool, table.sport, table.searchName, table.userId, table.level)
      .where(sql`is_findable`),
    index('listings_by_level')
      .on(table.cityId, table.pool, table.sport, table.level)
      .where(sql`is_findable`),
    index('listings_by_gender')
      .on(
        table.cityId,
        table.pool,
        table.sport,
        table.gender,
        table.searchName,
        table.userId,
        table.level,
      )
      .where(sql`is_findable and gender is not null`),
    index('listings_by_town_and_gender')
      .on(
        table.townId,
        table.pool,
        table.sport,
        table.gender,
        table.searchName,
        table.userId,
        table.level,
      )
      .where(sql`is_findable and gender is not null`),
    index('listings_of_members')
      .on(table.cityId, table.pool, table.sport, table.searchName, table.userId, table.level)
      .where(sql`is_findable and ${HAS_BEEN_MEMBER}`),
    index('listings_name_words').using('gin', table.nameWords).with({ fastupdate: false }),
    // With the city, by `btree_gin`: else a rare hour is matched against all of a city's players.
    index('listings_free_hours')
      .using('gin', table.cityId, table.freeHours)
      .with({ fastupdate: false }),
  ],
);
