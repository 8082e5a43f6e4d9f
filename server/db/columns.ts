import { customType, timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Milliseconds, like a JavaScript date, so that a value survives a trip through a cursor. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Text ordered by its bytes, so that an index serves prefix searches under any locale. */
export const searchText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export const lexemes = customType<{ data: string }>({ dataType: () => 'tsvector' });
