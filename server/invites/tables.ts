import type { Pool } from '@core/age';
import type { Box } from '@core/api/contacts';
import type { Admission, Answer, GenderRule } from '@core/invites';
import type { Discipline, Sport } from '@core/profile';
import type { Side } from '@core/scoring';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  real,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { userReference, users } from '../accounts/tables';
import { cityReference } from '../cities/tables';
import { courts } from '../courts/tables';
import { instant } from '../db/columns';

export const HAS_FREE_PLACE = sql`invites.places_left > 0 and not invites.is_cancelled and invites.admission <> 'invited'`;

/** The id of a game's first date, which a weekly game's later dates share. */
export const GAME_ID = sql<string>`coalesce(invites.series_id, invites.id)`;

export const NOTE_AUTHOR_ID = sql<string>`coalesce(invites.note_by_id, invites.host_id)`;

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    hostId: userReference(),
    version: integer().notNull().default(1),
    sport: text().$type<Sport>().notNull(),
    discipline: text().$type<Discipline>().notNull(),
    startsAt: instant().notNull(),
    cityId: cityReference(),
    /** An open match's `townIdOfPlan`, for its index. `db/triggers.sql` keeps it. */
    listedTownId: integer(),
    pool: text().$type<Pool>().notNull(),
    courtId: uuid().references(() => courts.id),
    note: text().notNull().default(''),
    /** Who wrote the note, if the match has been handed over since. */
    noteById: uuid().references(() => users.id),
    isCancelled: boolean().notNull().default(false),
    /** These three are set for an open match only. */
    minLevel: real(),
    maxLevel: real(),
    placesLeft: integer(),
    isGroup: boolean().notNull().default(false),
    admission: text().$type<Admission>().notNull().default('anyone'),
    genderRule: text().$type<GenderRule>().notNull().default('any'),
    /** The weekly game that it is a date of. It stays once that has ended. */
    seriesId: uuid(),
    hasNextDate: boolean().notNull().default(false),
    /** Another time and court for a match that is agreed. */
    proposedStartsAt: instant(),
    proposedCourtId: uuid().references(() => courts.id),
    /** The league fixture that it sets a time for. */
    fixtureId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('invites_open')
      .on(table.cityId, table.pool, table.startsAt, table.id, table.sport, table.genderRule)
      .where(HAS_FREE_PLACE),
    index('invites_open_in_town')
      .on(table.listedTownId, table.cityId, table.pool, table.startsAt, table.id)
      .where(HAS_FREE_PLACE),
    index().on(table.hostId, table.startsAt),
    index('invites_at_court')
      .on(table.courtId, table.startsAt)
      .where(sql`court_id is not null`),
    index('invites_of_fixture')
      .on(table.fixtureId)
      .where(sql`fixture_id is not null`),
    index('invites_of_series')
      .on(table.seriesId, table.startsAt)
      .where(sql`series_id is not null`),
    uniqueIndex('invites_latest_date')
      .on(table.seriesId)
      .where(sql`series_id is not null and not has_next_date`),
    index('invites_noted_by')
      .on(table.noteById)
      .where(sql`note_by_id is not null`),
  ],
);

const inviteReference = () =>
  uuid()
    .notNull()
    .references(() => invites.id);

/** A condition on `invites`. */
export const IS_AGREED_BY_ALL = sql`(not invites.is_cancelled and (
  select bool_and(fellow.answer = 'accepted') from seats fellow where fellow.invite_id = invites.id) is true)`;

/**
 * A condition on `seats` joined to `invites`: a match is agreed, for those who said yes, as soon as
 * two have, or one and a guest. A fixture can't be played without any of its players, so it needs all.
 */
export const IS_AGREED = sql<boolean>`(seats.answer = 'accepted' and not invites.is_cancelled
  and ((select true from seats fellow where fellow.invite_id = seats.invite_id
    and fellow.user_id <> seats.user_id and fellow.answer = 'accepted' limit 1) is true
    or (select true from game_guests where game_guests.invite_id = seats.invite_id limit 1) is true)
  and (invites.fixture_id is null or ${IS_AGREED_BY_ALL}))`;

export const AWAITS_REMINDER = sql`seats.answer = 'accepted' and not seats.is_reminded`;
export const AWAITS_SECOND_ASKING = sql`seats.answer = 'asked' and not seats.is_reminded`;

/** An invite's participants: each one's answer, and their entry in Contacts. */
export const seats = pgTable(
  'seats',
  {
    inviteId: inviteReference(),
    userId: userReference(),
    side: text().$type<Side>().notNull(),
    answer: text().$type<Answer>().notNull(),
    /** The invite's, so that a schedule is one range of an index. */
    startsAt: instant().notNull(),
    /** Sent for whoever last proposed a time. */
    box: text().$type<Box>().notNull(),
    listedAt: instant().notNull(),
    isSeen: boolean().notNull(),
    wantsMove: boolean().notNull().default(false),
    isReminded: boolean().notNull().default(false),
    isScoreSkipped: boolean().notNull().default(false),
    /** Orders the waiting list, and the requests. */
    turn: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.inviteId, table.userId] }),
    index('seats_schedule').on(table.userId, table.startsAt),
    index('seats_listed').on(table.userId, table.box, table.listedAt, table.inviteId),
    index('seats_to_remind').on(table.startsAt).where(AWAITS_REMINDER),
    index('seats_to_ask_again').on(table.startsAt).where(AWAITS_SECOND_ASKING),
  ],
);

/** A game that still repeats. What it doesn't state, each date takes from the one before. */
export const weeklyGames = pgTable('weekly_games', {
  id: inviteReference().primaryKey(),
  /** When and where its latest date would be, had nobody moved that. The time is on the city's clock. */
  day: date().notNull(),
  time: text().notNull(),
  courtId: uuid().references(() => courts.id),
  places: integer().notNull(),
  emptyWeeks: integer().notNull().default(0),
  skippedDays: date().array().notNull().default([]),
});

/** Each has a seat in the game's latest date. Its host is one of them. */
export const regulars = pgTable(
  'regulars',
  {
    gameId: uuid()
      .notNull()
      .references(() => weeklyGames.id, { onDelete: 'cascade' }),
    userId: userReference(),
    since: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.gameId, table.userId] }), index().on(table.userId)],
);

/** People without an account, who each have a place in one date. */
export const gameGuests = pgTable(
  'game_guests',
  {
    id: uuid().primaryKey().defaultRandom(),
    inviteId: inviteReference(),
    /** Empty once its writer's words have been taken down. */
    name: text().notNull(),
    addedById: userReference(),
    isRegular: boolean().notNull().default(false),
  },
  (table) => [index().on(table.inviteId), index().on(table.addedById)],
);

/** Those whom a host removed or declined. */
export const turnedAway = pgTable(
  'turned_away',
  {
    userId: userReference(),
    gameId: inviteReference(),
    /** Set for a declined request, which holds for that date alone. */
    inviteId: uuid().references(() => invites.id),
  },
  (table) => [primaryKey({ columns: [table.userId, table.gameId] })],
);

/** How far each of a player's Contacts tabs had got when they last opened it. */
export const boxOpenings = pgTable(
  'box_openings',
  {
    userId: userReference(),
    box: text().$type<Box>().notNull(),
    shownUpTo: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.box] })],
);
