import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../db/columns';

export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    actorId: uuid().references(() => users.id),
    wording: text().notNull(),
    link: text().notNull(),
    createdAt: instant().notNull(),
    seenAt: instant(),
  },
  (table) => [index().on(table.userId, table.createdAt)],
);
