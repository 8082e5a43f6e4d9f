import type { ReportReason, ReportSubject } from '@core/api/reports';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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

/** What operators did. Rows are only ever added. */
export const operatorActions = pgTable(
  'operator_actions',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    /** Null for a server command. */
    operatorId: uuid().references(() => users.id),
    /** Such as "Suspended {name}": the name is filled in on reading, so none is stored. */
    wording: text().notNull(),
    /** The account that it concerned. */
    userId: uuid().references(() => users.id),
    /** The match, court, report or other thing that it concerned. */
    subjectId: uuid(),
    /** The operator's reason. */
    note: text().notNull().default(''),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.operatorId)],
);
