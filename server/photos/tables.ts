import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { bytes, instant } from '../db/columns';

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: userReference(),
    small: bytes().notNull(),
    medium: bytes().notNull(),
    large: bytes().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
