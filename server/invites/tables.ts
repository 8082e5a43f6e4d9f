import type { Pool } from '@core/age';
import type { Box } from '@core/api/contacts';
import type { Answer } from '@core/invites';
import type { Discipline, Sport } from '@core/profile';
import type { Side } from '@core/scoring';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  real,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { cityReference } from '../cities/tables';
import { courts } from '../courts/tables';
import { instant } from '../db/columns';

export const HAS_FREE_PLACE = sql`invites.places_left > 0 and not invites.is_cancelled`;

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
    pool: text().$type<Pool>().notNull(),
    courtId: uuid().references(() => courts.id),
    note: text().notNull().default(''),
    isCancelled: boolean().notNull().default(false),
    /** These three are set for an open match only. */
    minLevel: real(),
    maxLevel: real(),
    placesLeft: integer(),
    /** Another time and court for a match that is agreed. */
    proposedStartsAt: instant(),
    proposedCourtId: uuid().references(() => courts.id),
    /** The league fixture that it sets a time for. */
    fixtureId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('invites_open')
      .on(table.cityId, table.pool, table.startsAt, table.id, table.sport)
      .where(HAS_FREE_PLACE),
    index().on(table.hostId, table.startsAt),
    index('invites_at_court')
      .on(table.courtId, table.startsAt)
      .where(sql`court_id is not null`),
    index('invites_of_fixture')
      .on(table.fixtureId)
      .where(sql`fixture_id is not null`),
  ],
);

/** A condition on `invites`. */
export const IS_AGREED_BY_ALL = sql`(not invites.is_cancelled and (
  select bool_and(fellow.answer = 'accepted') from seats fellow where fellow.invite_id = invites.id) is true)`;

/**
 * A condition on `seats` joined to `invites`: a match is agreed, for those who said yes, as soon as
 * two have. A fixture can't be played without any of its players, so it needs them all.
 */
export const IS_AGREED = sql<boolean>`(seats.answer = 'accepted' and not invites.is_cancelled
  and (select true from seats fellow where fellow.invite_id = seats.invite_id
    and fellow.user_id <> seats.user_id and fellow.answer = 'accepted' limit 1) is true
  and (invites.fixture_id is null or ${IS_AGREED_BY_ALL}))`;

export const AWAITS_REMINDER = sql`seats.answer = 'accepted' and not seats.is_reminded`;

/** An invite's participants: each one's answer, and their entry in Contacts. */
export const seats = pgTable(
  'seats',
  {
    inviteId: uuid()
      .notNull()
      .references(() => invites.id),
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
  },
  (table) => [
    primaryKey({ columns: [table.inviteId, table.userId] }),
    index('seats_schedule').on(table.userId, table.startsAt),
    index('seats_listed').on(table.userId, table.box, table.listedAt, table.inviteId),
    index('seats_to_remind').on(table.startsAt).where(AWAITS_REMINDER),
  ],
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
