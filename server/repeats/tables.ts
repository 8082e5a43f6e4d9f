import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../db/columns';

/** Nothing here can be read, or tied to an account, without the request's id, which isn't stored. */
export const answeredRequests = pgTable(
  'answered_requests',
  {
    keyHash: text().primaryKey(),
    requestHash: text().notNull(),
    sealedAnswer: bytes().notNull(),
    answeredAt: instant().notNull(),
  },
  (table) => [index().on(table.answeredAt)],
);
