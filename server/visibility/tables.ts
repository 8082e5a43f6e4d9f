import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../db/columns';

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id),
    blockedId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
  ],
);

export const connections = pgTable(
  'connections',
  {
    id: uuid().primaryKey().defaultRandom(),
    fromId: uuid()
      .notNull()
      .references(() => users.id),
    toId: uuid()
      .notNull()
      .references(() => users.id),
    status: text().$type<'pending' | 'accepted' | 'declined'>().notNull(),
    seenByTo: boolean().notNull().default(false),
    answerSeen: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    answeredAt: instant(),
  },
  (table) => [
    uniqueIndex('connections_pair').on(sql`least(from_id, to_id)`, sql`greatest(from_id, to_id)`),
    index().on(table.fromId),
    index().on(table.toId),
  ],
);
