import type { LinkKind } from '@core/links';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { userReference, users } from '../accounts/tables';
import { instant, searchText } from '../db/columns';

export const blocks = pgTable(
  'blocks',
  {
    blockerId: userReference(),
    blockedId: userReference(),
    /** As it was then, for the blocker's list. */
    blockedName: text().notNull().default(''),
    /** The names, addresses and photos' ids that either had in print then. No newer ones cross the block. */
    knownNames: text().array().notNull().default([]),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
  ],
);

export const CHANGED_AT = sql`coalesce(connections.answered_at, connections.created_at)`;

export const connections = pgTable(
  'connections',
  {
    id: uuid().primaryKey().defaultRandom(),
    fromId: userReference(),
    toId: userReference(),
    status: text().$type<'pending' | 'accepted' | 'declined'>().notNull(),
    seenByTo: boolean().notNull().default(false),
    answerSeen: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    answeredAt: instant(),
    /** Both players' search names, kept by triggers, so that a search reads only the accounts that it finds. */
    fromName: searchText().notNull().default(''),
    toName: searchText().notNull().default(''),
  },
  (table) => [
    uniqueIndex('connections_pair').on(sql`least(from_id, to_id)`, sql`greatest(from_id, to_id)`),
    index('connections_sent').on(table.fromId, CHANGED_AT, table.id),
    index('connections_received').on(table.toId, table.createdAt, table.id),
    index('connections_accepted')
      .on(table.toId, CHANGED_AT, table.id)
      .where(sql`status = 'accepted'`),
  ],
);

/** Each lets whoever holds its code reach one thing. */
export const links = pgTable(
  'links',
  {
    /** Kept as it is, so that its sender can share it again. */
    code: text().primaryKey(),
    senderId: userReference(),
    kind: text().$type<LinkKind>().notNull(),
    /** By its kind: an account, an invite, an event, a match or an entry. */
    subjectId: uuid().notNull(),
    /** Which guest of a match or an entry. */
    position: smallint().notNull().default(0),
    /** Of the guest's name, so that the link ends when the place becomes someone else's. */
    guestDigest: text().notNull().default(''),
    showsName: boolean().notNull().default(true),
    showsPlace: boolean().notNull().default(true),
    /** The account that was sent it in a notice. */
    recipientId: uuid().references(() => users.id),
  },
  (table) => [
    unique('links_once').on(table.senderId, table.kind, table.subjectId, table.position),
    index()
      .on(table.recipientId)
      .where(sql`recipient_id is not null`),
  ],
);
export type Link = typeof links.$inferSelect;
