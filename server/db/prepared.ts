import { sql, type SQL } from 'drizzle-orm';
import { memoize, omitBy } from 'es-toolkit';
import { hash } from 'node:crypto';
import type { Database } from './connect';

/** Builds a hot query once for the pool, and once for each connection's transactions: building costs more than running it. */
export function preparedOnce<Query>(build: (db: Database) => Query): (db: Database) => Query {
  const built = new WeakMap<object, Query>();
  return (db) => {
    const query = built.get(db._.session) ?? build(db);
    built.set(db._.session, query);
    return query;
  };
}

type MissingFor<Value> = Value extends undefined | false ? undefined : never;

/** Stands for each value while a query is built. One that is undefined or false is missing, so that its condition can be left out. */
export type Given<Values> = {
  [Key in keyof Values]: SQL<Values[Key]> | MissingFor<Values[Key]>;
};

interface Preparable<Result> {
  toSQL: () => { sql: string };
  prepare: (name: string) => { execute: (values: Record<string, unknown>) => Promise<Result> };
}

interface Options {
  /** For filters that a few rows pass, or nearly all: no one plan suits every value. */
  isPlannedEachTime?: boolean;
}

/** The same as a function of its values. It is built once for each set of them that is given. */
export function preparedQuery<Values extends object, Result>(
  build: (db: Database, given: Given<Values>) => Preparable<Result>,
  { isPlannedEachTime }: Options = {},
): (db: Database, values: Values) => Promise<Result> {
  const queryFor = memoize((keys: string) =>
    preparedOnce((db) => {
      const given = keys.split(',').map((key) => [key, sql`${sql.placeholder(key)}`]);
      const query = build(db, Object.fromEntries(given));
      return query.prepare(isPlannedEachTime ? '' : hash('sha1', query.toSQL().sql));
    }),
  );
  return (db, values) => {
    const given = omitBy(values, (value) => value === undefined || value === false);
    return queryFor(Object.keys(given).join())(db).execute(given);
  };
}
