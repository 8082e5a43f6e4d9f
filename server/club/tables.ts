import type { MembershipState, SubscriptionPlan } from '@core/club';
import type { Workout } from '@core/health';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { userReference, users } from '../accounts/tables';
import { threads } from '../chat/tables';
import { cities, cityReference } from '../cities/tables';
import { instant, searchText } from '../db/columns';

/** What the store last said of each subscription. Its key ties a subscription to one account. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    subscriptionId: text().primaryKey(),
    userId: userReference(),
    plan: text().$type<SubscriptionPlan>().notNull(),
    expiresAt: instant().notNull(),
    statedAt: instant().notNull(),
    proof: text().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const memberships = pgTable(
  'memberships',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    number: integer().notNull().generatedAlwaysAsIdentity({ startWith: 1001 }),
    cardCode: text().notNull().unique(),
    joinedAt: instant().notNull(),
    /** A gift starts where the paid time ends, and moves with it. */
    grantedFrom: instant(),
    grantedUntil: instant(),
    /** Of the subscription or grant that lasts longest; null when there is neither. */
    expiresAt: instant(),
    /** Of the subscription that lasts longest. */
    plan: text().$type<SubscriptionPlan>(),
    /** The state that its holder last heard of. */
    announced: text().$type<MembershipState>().notNull().default('active'),
    /** When its state next changes, or the store is next asked. */
    reviewAt: instant(),
  },
  (table) => [
    index()
      .on(table.reviewAt)
      .where(sql`review_at is not null`),
    index()
      .on(table.grantedUntil, table.userId)
      .where(sql`granted_until is not null`),
  ],
);

export const brandPerks = pgTable(
  'brand_perks',
  {
    id: uuid().primaryKey().defaultRandom(),
    brand: text().notNull(),
    offer: text().notNull(),
    details: text().notNull(),
    code: text().notNull(),
    website: text().notNull(),
    lastDay: date(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.createdAt, table.id)],
);

export const clubEvents = pgTable(
  'club_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    cityId: cityReference(),
    townId: cityReference(),
    title: text().notNull(),
    about: text().notNull(),
    venue: text().notNull(),
    startsAt: instant().notNull(),
    places: integer().notNull(),
  },
  (table) => [index().on(table.startsAt, table.id)],
);

export const HOLDS_PLACE = sql`(not event_guests.is_released)`;

export const eventGuests = pgTable(
  'event_guests',
  {
    eventId: uuid()
      .notNull()
      .references(() => clubEvents.id, { onDelete: 'cascade' }),
    userId: userReference(),
    /** Free for others while its guest is no member, and remembered for their return. */
    isReleased: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.userId] }), index().on(table.userId)],
);

export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    cityId: cityReference(),
    firstDay: date().notNull(),
    lastDay: date().notNull(),
    /** The midnight that ends the last day in the city visited. */
    endsAt: instant().notNull(),
    note: text().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.cityId, table.firstDay, table.id),
    index().on(table.endsAt),
  ],
);

/** Its members and messages are those of the room with the same id. */
export const clubGroups = pgTable(
  'club_groups',
  {
    id: uuid()
      .primaryKey()
      .references(() => threads.id, { onDelete: 'cascade' }),
    cityId: cityReference(),
    hostId: userReference(),
    /** The earlier host who wrote its name and description, until the present one edits them. */
    writerId: uuid().references(() => users.id),
    name: text().notNull(),
    searchName: searchText().notNull(),
    about: text().notNull(),
  },
  (table) => [
    unique('club_groups_by_name').on(table.cityId, table.searchName),
    index().on(table.hostId),
    index().on(table.writerId),
  ],
);

export const groupRemovals = pgTable(
  'group_removals',
  {
    groupId: uuid()
      .notNull()
      .references(() => clubGroups.id, { onDelete: 'cascade' }),
    userId: userReference(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.userId] }), index().on(table.userId)],
);

export const cityChannels = pgTable('city_channels', {
  cityId: integer()
    .primaryKey()
    .references(() => cities.id),
  threadId: uuid()
    .notNull()
    .unique('city_channels_thread')
    .references(() => threads.id),
});

/** A member's consent to keep health totals. */
export const healthLinks = pgTable('health_links', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  /** New with each consent, so that a phone can tell that the one it was given has been withdrawn. */
  consentId: uuid().notNull().defaultRandom(),
  storeName: text().notNull(),
  connectedAt: instant().notNull(),
  syncedAt: instant(),
});

export const healthDays = pgTable(
  'health_days',
  {
    userId: userReference(),
    day: date().notNull(),
    steps: integer().notNull(),
    sleepMinutes: integer().notNull(),
    workouts: jsonb().$type<Workout[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.day] })],
);
