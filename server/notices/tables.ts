import type { LocalInstant } from '@core/notices';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userReference, users } from '../accounts/tables';
import { instant } from '../db/columns';
import type { StoredKind } from './kinds';
import type { Quotes } from './quotes';

export const IS_UNSEEN = sql`notices.seen_at is null`;
export const AWAITS_MAIL = sql`${IS_UNSEEN} and not notices.is_mail_settled`;

export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    actorId: uuid().references(() => users.id),
    kind: text().$type<StoredKind>().notNull(),
    /** Our own values. Users' text goes in `quotes`. */
    values: jsonb().$type<object>().notNull().default({}),
    quotes: jsonb().$type<Quotes>().notNull().default({}),
    when: jsonb().$type<LocalInstant>(),
    link: text().notNull(),
    isReminder: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    seenAt: instant(),
    /** Its mail is queued, or wasn't wanted. */
    isMailSettled: boolean().notNull().default(false),
  },
  (table) => [
    index('notices_listed').on(table.userId, table.createdAt, table.id),
    index('notices_unseen').on(table.userId, table.createdAt, table.id).where(IS_UNSEEN),
    index('notices_to_mail').on(table.createdAt).where(AWAITS_MAIL),
    index().on(table.createdAt),
    index('notices_quoting')
      .using('gin', table.quotes.op('jsonb_path_ops'))
      .where(sql`quotes <> '{}'`),
  ],
);
