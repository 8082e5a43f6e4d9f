import { pgTable, text } from 'drizzle-orm/pg-core';

/** One row, made by the migration, so that every process signs alike. */
export const unsubscribeKey = pgTable('unsubscribe_key', { secret: text().primaryKey() });
