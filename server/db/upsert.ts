import { sql, type SQL } from 'drizzle-orm';
import { snakeCase } from 'es-toolkit';

/** The `set` of an upsert that takes these columns from the row it tried to insert. */
export function proposed<Name extends string>(...names: Name[]): Record<Name, SQL> {
  return Object.fromEntries(
    names.map((name) => [name, sql`excluded.${sql.identifier(snakeCase(name))}`]),
  ) as Record<Name, SQL>;
}
