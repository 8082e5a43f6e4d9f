import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { instant } from '../db/columns';
import { fixtures } from '../tournaments/tables';

export const calendarAddresses = pgTable('calendar_addresses', {
  userId: userReference().primaryKey(),
  /** Kept as it is, so that its owner can copy the address again. */
  secret: text().notNull().unique(),
});

/** An entrant has been reminded of a fixture at this time. */
export const fixtureReminders = pgTable(
  'fixture_reminders',
  {
    fixtureId: uuid()
      .notNull()
      .references(() => fixtures.id, { onDelete: 'cascade' }),
    entryId: uuid().notNull(),
    startsAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.fixtureId, table.entryId, table.startsAt] })],
);
