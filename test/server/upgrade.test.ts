/** Every migration passes through the databases that earlier releases filled. */
import { migrateDatabase } from '@server/db/migrate';
import { refreshSeason } from '@server/matches/refreshSeason';
import { matches } from '@server/matches/tables';
import { differenceWith, isEqual, pick } from 'es-toolkit';
import { createRequire } from 'node:module';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { CLOSED_READS, MOVED, REWRITTEN } from '../released/changes';
import { RELEASES, restoreDatabase, rowsOf, statusOf, upgradeServer } from '../released/releases';
import { createEmptyDatabase } from '../support/database';
import { READS, requestOf } from '../support/demoTour';
import { measureLevelsNow } from '../support/levels';

// Its ES module build can't load its own dependencies.
const drizzleKit = createRequire(import.meta.url)('drizzle-kit/api');

async function contentOf(url: string, queries: Record<string, string>) {
  const tables = Object.entries(queries).map(
    ([name, query]) =>
      `(select coalesce(jsonb_agg(stored), '[]') from (${query}) as stored) as ${name}`,
  );
  const [content] = await rowsOf(url, `select ${tables.join()}`);
  return content;
}

async function schemaOf(url: string) {
  const rows = await rowsOf(
    url,
    `select concat_ws(' ', table_name, column_name, udt_name, numeric_precision, numeric_scale,
      datetime_precision, character_maximum_length, collation_name, 'nullable', is_nullable,
      column_default, identity_generation, generation_expression) as line
    from information_schema.columns where table_schema = 'public'
    union select indexdef from pg_indexes where schemaname = 'public'
    union select concat_ws(' ', conrelid::regclass, conname, pg_get_constraintdef(oid))
    from pg_constraint where connamespace = 'public'::regnamespace and contype not in ('n', 't')
    order by line`,
  );
  return rows.map(({ line }) => line);
}

async function declaredSchema() {
  const files = Object.values(import.meta.glob('../../server/*/tables.ts', { eager: true }));
  const [nothing, declared] = [[], files.flatMap(Object.values)].map((exported) =>
    drizzleKit.generateDrizzleJson({ ...exported }, undefined, undefined, 'snake_case'),
  );
  const { url, drop } = await createEmptyDatabase();
  onTestFinished(drop);
  // Drizzle has no way to declare an extension.
  await rowsOf(url, 'create extension btree_gin');
  await rowsOf(url, (await drizzleKit.generateMigration(nothing, declared)).join(';'));
  return schemaOf(url);
}

describe.each(RELEASES)('a database of version $version', (release) => {
  let database, wholeTables, released, jobs;

  beforeAll(async () => {
    database = await restoreDatabase(release);
    const tables = await rowsOf(
      database.url,
      `select tablename as name from pg_tables where schemaname = 'public'`,
    );
    wholeTables = Object.fromEntries(tables.map(({ name }) => [name, `table ${name}`]));
    released = await contentOf(database.url, wholeTables);
    jobs = await rowsOf(database.url, 'select id from graphile_worker.jobs');
    await migrateDatabase(database.url, async () => {});
  });
  afterAll(() => database.drop());

  test('keeps every row and value, and doubles none', async () => {
    const migrated = await contentOf(database.url, { ...wholeTables, ...MOVED });
    for (const table in released) {
      const rows = released[table].map((row) => REWRITTEN[table]?.(row, released) ?? row);
      expect(rows, table).not.toEqual([]);
      const now = migrated[table].map((row) => pick(row, Object.keys(rows[0])));
      const lost = differenceWith(rows, now, isEqual);
      if (lost.length > 0) expect.soft(differenceWith(now, rows, isEqual), table).toEqual(lost);
      expect.soft(now.length, table).toBe(rows.length);
    }
  });

  test('ends with the schema that the tables declare', async () => {
    const [migrated, declared] = [await schemaOf(database.url), await declaredSchema()];
    expect({
      onlyMigrated: differenceWith(migrated, declared, isEqual),
      onlyDeclared: differenceWith(declared, migrated, isEqual),
    }).toEqual({ onlyMigrated: [], onlyDeclared: [] });
  });

  describe('under today’s server', () => {
    let server;
    beforeAll(async () => void (server = await upgradeServer(release, database.url)));
    afterAll(() => server.stop());

    test('runs its queued jobs', async () => {
      const waiting = `select task_identifier, last_error from graphile_worker.jobs
        where id in (${jobs.map(({ id }) => id)})`;
      await expect.poll(() => rowsOf(database.url, waiting)).toEqual([]);
      for (const reader of ['ana', 'parent', 'suspended'])
        await server.takeMail(`${reader}@letcord.test`);
    });

    test('has the season tables and levels of its results', async () => {
      const seasons = () =>
        rowsOf(database.url, 'select * from season_entries order by 1, 2, 3, 4, 5');
      const migrated = await seasons();
      await rowsOf(database.url, 'delete from season_entries');
      const tallied = 'select sum(players)::int from rank_tallies where season > 0';
      expect(await rowsOf(database.url, tallied)).toEqual([{ sum: 0 }]);
      await server.act(async (ctx) => {
        for (const match of await ctx.db.select().from(matches)) await refreshSeason(ctx, match);
      });
      expect(await seasons()).toEqual(migrated);

      const records = (table) =>
        rowsOf(
          database.url,
          `select user_id, pool, sport, discipline, sum(won) as won, sum(lost) as lost
          from ${table} group by 1, 2, 3, 4 order by 1, 2, 3, 4`,
        );
      expect(await records('rank_entries')).toEqual(await records('season_entries'));

      await measureLevelsNow(server);
      expect(await rowsOf(database.url, 'select min(opponents) from strengths')).toEqual([
        { min: 1 },
      ]);
    });

    test.each(Object.entries(release.users))('answers %s', async (name, user) => {
      for (const url of user.reads)
        expect
          .soft(await statusOf(server, user, url), url)
          .toBe(CLOSED_READS[name]?.test(url) ? 404 : 200);
      for (const contract of READS) {
        const url = await server.act((ctx) => requestOf(ctx, contract, user.id));
        if (!url || user.reads.includes(url)) continue;
        expect.soft(await statusOf(server, user, url), url).toBeLessThan(500);
      }
    });
  });
});
