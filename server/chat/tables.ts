import type { Pool } from '@core/age';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { userReference, users } from '../accounts/tables';
import { instant } from '../db/columns';

/** A chat between two players, a game's thread, or a room: a Club group or a city's channel. */
export const threads = pgTable('threads', {
  id: uuid().primaryKey().defaultRandom(),
  /** Names a chat's pool and its two players, so that they have only one; otherwise null. */
  pairKey: text().unique('threads_pair'),
  isOfGame: boolean().notNull().default(false),
  /** Only those still in this pool can write, which freezes a youth chat at 18. */
  pool: text().$type<Pool>().notNull(),
  lastNumber: integer().notNull().default(0),
  /** The room that took over this one's members and messages. A device may still hold unsent ones for it. */
  mergedIntoId: uuid(),
});

export const AWAITS_REMINDER = sql`thread_members.last_number > read_number and not is_reminded`;

export const threadMembers = pgTable(
  'thread_members',
  {
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    userId: userReference(),
    joinedAt: instant().notNull(),
    readNumber: integer().notNull().default(0),
    /** A notice has told of what is unread. */
    isReminded: boolean().notNull().default(false),
    /** In a chat between two. */
    otherId: uuid().references(() => users.id),
    /** Of the last message that reached them. Null in a room, so that a message there writes no row per member. */
    lastNumber: integer(),
    lastAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.userId] }),
    index('thread_members_latest').on(table.userId, table.lastAt, table.threadId),
    index('thread_members_unread')
      .on(table.userId)
      .where(sql`last_number > read_number`),
    index('thread_members_to_remind').on(table.lastAt).where(AWAITS_REMINDER),
  ],
);

export const messages = pgTable(
  'messages',
  {
    /** Made by the sender's app, so that a message sent twice is stored once. */
    id: uuid().primaryKey(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    number: integer().notNull(),
    senderId: userReference(),
    text: text().notNull(),
    inviteId: uuid(),
    /** In a game's thread, those whom it went to, with its sender. Elsewhere every member reads it. */
    readerIds: uuid().array(),
    sentAt: instant().notNull(),
  },
  (table) => [
    unique('messages_in_order').on(table.threadId, table.number),
    index().on(table.senderId),
  ],
);
