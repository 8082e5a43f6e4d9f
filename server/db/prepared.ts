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
