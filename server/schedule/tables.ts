import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { instant } from '../db/columns';
import { fixtures } from '../tournaments/tables';

export const calendarAddresses = pgTable('calendar_addresses', {
  userId: userReference().primaryKey(),
  /** Kept as it is, so that its owner can copy the address again. */
  secret: text().notNull().unique(),
});

const fixtureReference = () =>
  uuid()
    .notNull()
    .references(() => fixtures.id, { onDelete: 'cascade' });

/** An entrant has been reminded of a fixture at this time. */
export const fixtureReminders = pgTable(
  'fixture_reminders',
  {
    fixtureId: fixtureReference(),
    entryId: uuid().notNull(),
    startsAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.fixtureId, table.entryId, table.startsAt] })],
);

/** A player isn't asked for the score of a fixture that is booked for this time. */
export const skippedFixtures = pgTable(
  'skipped_fixtures',
  { userId: userReference(), fixtureId: fixtureReference(), startsAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.fixtureId, table.userId, table.startsAt] })],
);
