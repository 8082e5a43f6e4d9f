import type { GuardianRequest } from '@core/api/guardians';
import { pgTable, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';
import { userReference, users } from '../accounts/tables';
import { instant } from '../db/columns';

/** What a youth has asked their guardian to do. A row goes once it is dealt with. */
export const childRequests = pgTable(
  'child_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    childId: userReference(),
    subject: text().$type<GuardianRequest['subject']>().notNull(),
    subjectId: uuid().notNull(),
    askedAt: instant().notNull(),
  },
  (table) => [unique('child_requests_one_each').on(table.childId, table.subjectId)],
);

/** The first answer that an app store gave about an account. */
export const ageChecks = pgTable('age_checks', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  lowerBound: smallint(),
  upperBound: smallint(),
  checkedAt: instant().notNull(),
});
