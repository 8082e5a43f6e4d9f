import type { ReportReason, ReportSubject } from '@core/api/reports';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { userReference, users } from '../accounts/tables';
import { bytes, instant } from '../db/columns';
import type { StoredActionKind } from './actionKinds';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for a burst of wins, which the server reports itself. */
    reporterId: uuid().references(() => users.id),
    subject: text().$type<ReportSubject>().notNull(),
    subjectId: uuid().notNull(),
    /** Whose profile, words or listing it is. */
    accusedId: uuid().references(() => users.id),
    /** The reported text as it stood, so that editing or deleting it hides nothing. */
    excerpt: text().notNull(),
    reason: text().$type<ReportReason>().notNull(),
    details: text().notNull(),
    /** By or about a youth or a youth event, or saying that a child is at risk. These are dealt with first. */
    concernsYouth: boolean().notNull(),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  (table) => [
    index().on(table.reporterId),
    index().on(table.accusedId),
    index('reports_queue')
      .on(sql`(not concerns_youth)`, table.createdAt, table.id)
      .where(sql`closed_at is null`),
  ],
);

/** Copies of what an open report is about, so that replacing a photo hides nothing. */
export const reportedPhotos = pgTable(
  'reported_photos',
  {
    reportId: uuid()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    photoId: uuid().notNull(),
    picture: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.reportId, table.photoId] })],
);

/** A message to the operators: against a block, or asking for a correction. */
export const appeals = pgTable(
  'appeals',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    text: text().notNull(),
    sentAt: instant().notNull(),
    answer: text(),
    answeredAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.sentAt),
    uniqueIndex('appeals_one_open')
      .on(table.userId)
      .where(sql`answer is null`),
    index('appeals_queue')
      .on(table.sentAt, table.id)
      .where(sql`answer is null`),
  ],
);

/** What operators did. Rows are only ever added. */
export const operatorActions = pgTable(
  'operator_actions',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    /** Null for a server command. */
    operatorId: uuid().references(() => users.id),
    /** It is worded on reading, so no sentence and no name is stored. */
    kind: text().$type<StoredActionKind>().notNull(),
    values: jsonb().$type<object>().notNull().default({}),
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
