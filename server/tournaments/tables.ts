import type { AgeBand, Pool } from '@core/age';
import type { Contact } from '@core/api/contactDetails';
import type { Money } from '@core/money';
import type { Discipline, Sport } from '@core/profile';
import type { SetFormat } from '@core/scoring';
import type { Format, DrawPlan, Result, Seeding, Status } from '@core/tournament';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { userReference, users } from '../accounts/tables';
import { cityReference } from '../cities/tables';
import { courts } from '../courts/tables';
import { instant } from '../db/columns';
import type { StoredOrder } from './order/storedOrder';

export const HAS_DEADLINE = sql`status = 'running' and reminded_on is not null`;

/** A row is one category of an event. `saveEvent` writes what they share to all of them. */
export const tournaments = pgTable(
  'tournaments',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null in the first category itself. */
    firstCategoryId: uuid().references((): AnyPgColumn => tournaments.id),
    /** The id of the event's first category, which stands for the whole. */
    eventId: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(first_category_id, id)`),
    /** May be empty while the event has no other category. */
    categoryName: text().notNull().default(''),
    /** "Spring Open · Women B", wherever a category is named outside its event. */
    fullName: text()
      .notNull()
      .generatedAlwaysAs(sql`name || coalesce(' · ' || nullif(category_name, ''), '')`),
    /** Rises in the order they were added. */
    categoryNo: smallint().notNull().default(0),
    organiserId: userReference(),
    cityId: cityReference(),
    status: text().$type<Status>().notNull(),
    name: text().notNull(),
    about: text().notNull(),
    sport: text().$type<Sport>().notNull(),
    discipline: text().$type<Discipline>().notNull(),
    ageBand: text().$type<AgeBand>().notNull(),
    pool: text()
      .$type<Pool>()
      .notNull()
      .generatedAlwaysAs(sql`case when age_band = 'adult' then 'adult' else 'youth' end`),
    startDay: date().notNull(),
    endDay: date().notNull(),
    /** HH:mm on the city's clock, or empty. */
    startTime: text().notNull(),
    endTime: text().notNull(),
    venue: text().notNull(),
    courtId: uuid().references(() => courts.id),
    fee: jsonb().$type<Money>(),
    minLevel: real().notNull(),
    maxLevel: real().notNull(),
    places: smallint().notNull(),
    /** Entries that hold a place. Counted again whenever one changes, so that lists needn't. */
    entrantCount: smallint().notNull().default(0),
    contact: jsonb().$type<Contact>().notNull(),
    format: text().$type<Format>().notNull(),
    groupSize: smallint().notNull(),
    advancing: smallint().notNull(),
    isTwiceRound: boolean().notNull(),
    hasThirdPlace: boolean().notNull(),
    hasConsolation: boolean().notNull().default(false),
    promoted: smallint().notNull().default(2),
    daysPerRound: smallint().notNull(),
    setFormat: text().$type<SetFormat>().notNull(),
    seeding: text().$type<Seeding>().notNull(),
    playersEnterResults: boolean().notNull(),
    isPartner: boolean().notNull(),
    hasEarlyAccess: boolean().notNull(),
    plan: jsonb().$type<DrawPlan>(),
    /** A trigger renews it whenever the plan is written, as it is whenever fixtures are deleted. */
    drawId: uuid().notNull().defaultRandom(),
    /** A league's day for each round. */
    roundDays: text().array().notNull().default([]),
    /** The day of the round's start or its last reminder. Null where rounds have no deadline. */
    remindedOn: date(),
    orderOfPlay: jsonb().$type<StoredOrder>(),
    /** Finished with fixtures still to play. */
    isCutShort: boolean().notNull().default(false),
    publicSlug: text(),
    /** What organising it costs, as the builder showed. Owed once it is published. */
    leagueFee: jsonb().$type<Money>(),
    leagueFeePaidAt: instant(),
    /** In the first category, new with every change to the event or its entries. */
    revision: uuid().notNull().defaultRandom(),
    createdAt: instant().notNull(),
    publishedAt: instant(),
  },
  (table) => [
    index('tournaments_in_city').on(
      table.cityId,
      table.pool,
      table.status,
      table.startDay,
      table.id,
    ),
    index('tournaments_of_organiser').on(table.organiserId, table.startDay, table.id),
    index('tournaments_of_event').on(table.eventId, table.categoryNo),
    uniqueIndex('tournaments_by_link')
      .on(table.publicSlug)
      .where(sql`first_category_id is null`),
    index('tournaments_to_remind').on(table.remindedOn).where(HAS_DEADLINE),
    index('tournaments_with_fee')
      .on(table.publishedAt, table.id)
      .where(sql`league_fee is not null`),
  ],
);

const tournamentId = () =>
  uuid()
    .notNull()
    .references(() => tournaments.id, { onDelete: 'cascade' });

export const entries = pgTable(
  'entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    tournamentId: tournamentId(),
    /** The order of arrival. */
    position: integer().notNull().generatedAlwaysAsIdentity(),
    /** By the organiser. */
    isAccepted: boolean().notNull(),
    seed: smallint(),
    /** 1 for the first to withdraw. */
    withdrawalOrder: smallint(),
    /** Withdrew after a match was played on the strength of their place in the group. */
    keptPlace: boolean().notNull().default(false),
    /** After the current round. */
    isLeaving: boolean().notNull().default(false),
    isChampion: boolean().notNull().default(false),
  },
  (table) => [index().on(table.tournamentId, table.position)],
);

/** The one or two people of an entry. */
export const entryPlayers = pgTable(
  'entry_players',
  {
    entryId: uuid()
      .notNull()
      .references(() => entries.id, { onDelete: 'cascade' }),
    /** 0, or 1 for the second of a pair. */
    seat: smallint().notNull(),
    tournamentId: tournamentId(),
    /** The same for one person in every category of the event. */
    personId: uuid().notNull().defaultRandom(),
    /** Null for a guest. */
    userId: uuid().references(() => users.id),
    /** A guest's name, or a child's as their guardian entered it. Empty for an adult's account. */
    name: text().notNull(),
    hasAgreed: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.entryId, table.seat] }),
    unique('entry_players_once').on(table.userId, table.tournamentId),
    index().on(table.tournamentId),
  ],
);

/** What was entered for a fixture of the plan. One that nobody has touched has no row. */
export const fixtures = pgTable(
  'fixtures',
  {
    id: uuid().primaryKey().defaultRandom(),
    tournamentId: tournamentId(),
    no: smallint().notNull(),
    result: jsonb().$type<Result>(),
    /** Counts the changes of its result. A change names the version that it saw. */
    version: integer().notNull().default(0),
    playedOn: date(),
    court: text().notNull().default(''),
    startsAt: instant(),
    /** Its own day, while it has no time. */
    plannedOn: date(),
    /** Its organiser chose its time, so the order of play is planned around it. */
    isPinned: boolean().notNull().default(false),
    /** A trigger raises it with every change. Those take turns in an event, so they commit in this order. */
    changeNo: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
  },
  (table) => [
    unique('fixtures_in_plan').on(table.tournamentId, table.no),
    index('fixtures_changed').on(table.tournamentId, table.changeNo),
    index('fixtures_booked')
      .on(table.startsAt)
      .where(sql`starts_at is not null`),
  ],
);

/** The operator's price for organising a league: one row, or none while it is free. */
export const leaguePrice = pgTable('league_price', {
  isCurrent: boolean().primaryKey().default(true),
  price: jsonb().$type<Money>().notNull(),
});
