import type { LinkKind } from '@core/links';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';
import { userReference, users } from '../accounts/tables';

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
