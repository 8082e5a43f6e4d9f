import type { Stroke, StrokeCounts } from '@core/mirror/strokes';
import type { TroubleTimes } from '@core/mirror/trouble';
import { boolean, index, integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../db/columns';

export const mirrorSessions = pgTable(
  'mirror_sessions',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Made on the device, so it means something only beside its user. */
    id: uuid().notNull(),
    startedAt: instant().notNull(),
    endedAt: instant().notNull(),
    strokes: jsonb().$type<Stroke[]>().notNull(),
    /** So that a list never reads the strokes. */
    counts: jsonb().$type<StrokeCounts>().notNull(),
    hadMicrophone: boolean().notNull(),
    micGaps: integer().notNull(),
    troubleMs: jsonb().$type<TroubleTimes>().notNull().default({}),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.startedAt, table.id),
  ],
);
