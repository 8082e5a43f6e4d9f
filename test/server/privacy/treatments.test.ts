import { TREATMENTS } from '@server/privacy/treatments';
import { getTableName, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import { expect, test } from 'vitest';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const treated = TREATMENTS.flatMap(({ tables }) => tables.map(({ table }) => getTableName(table)));

/** By a foreign key, or by a column's name where there is none. */
async function untreatedTables() {
  const { rows } = await server.act(({ db }) =>
    db.execute(sql`
      select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass
      union select table_name from information_schema.columns
      where table_schema = 'public' and column_name ~ '(user|player|owner|author|member)_ids?$'`),
  );
  return difference(
    rows.map(({ name }) => name),
    treated,
  ).sort();
}

test('every table that refers to a user states its treatment on deletion and export', async () => {
  expect(await untreatedTables()).toEqual([]);
});

test('a table added later is caught', async () => {
  await server.act(({ db }) =>
    db.execute(
      sql`create table diaries (writer uuid references users); create table hunches (user_id uuid)`,
    ),
  );
  expect(await untreatedTables()).toEqual(expect.arrayContaining(['diaries', 'hunches']));
});
