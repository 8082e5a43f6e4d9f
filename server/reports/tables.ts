import type { ReportReason, ReportSubject } from '@core/api/reports';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../db/columns';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    subject: text().$type<ReportSubject>().notNull(),
    subjectId: uuid().notNull(),
    /** Whose profile, words or listing it is. */
    accusedId: uuid().references(() => users.id),
    /** The reported text as it stood, so that editing or deleting it hides nothing. */
    excerpt: text().notNull(),
    reason: text().$type<ReportReason>().notNull(),
    details: text().notNull(),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  (table) => [index().on(table.reporterId), index().on(table.accusedId)],
);
