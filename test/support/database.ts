import { fillCities } from '@server/cities/fill';
import { worldPlaces } from '@server/cities/worldPlaces';
import { migrateDatabase } from '@server/db/migrate';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { escapeIdentifier } from 'pg';
import { administer, dropDatabase, ensureDatabase } from '../../dev/server/databases';

export const CITIES = {
  lisbon: 2267057,
  porto: 2735943,
  madrid: 3117735,
  losAngeles: 5368361,
  saoPaulo: 3448439,
  tokyo: 1850147,
};

const LARGE_CITIES_FILE = '.cache/large-cities.json';

/** Reading the whole world list takes seconds, so its large cities are kept between runs. */
async function largeCities() {
  if (!existsSync(LARGE_CITIES_FILE)) {
    const large = await Readable.from(worldPlaces())
      .filter(({ population }) => population >= 200_000)
      .toArray();
    const draft = `${LARGE_CITIES_FILE}.${randomUUID()}`;
    mkdirSync('.cache', { recursive: true });
    writeFileSync(draft, JSON.stringify(large));
    renameSync(draft, LARGE_CITIES_FILE);
  }
  return JSON.parse(readFileSync(LARGE_CITIES_FILE, 'utf8'));
}

const newName = () => `letcord_test_${randomUUID().slice(0, 8)}`;

export async function createEmptyDatabase() {
  const name = newName();
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

async function copyDatabase(template: string) {
  const name = newName();
  await administer(`create database ${name} template ${template}`);
  // No test stops PostgreSQL itself, so a commit needn't wait for the disk.
  await administer(`alter database ${name} set synchronous_commit = off`);
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

/** A new, migrated database that knows the world's large cities. */
export async function createTestDatabase() {
  if (process.env.TEMPLATE_DATABASE) return copyDatabase(process.env.TEMPLATE_DATABASE);
  const database = await createEmptyDatabase();
  await migrateDatabase(database.url, async (db) => fillCities(db, await largeCities()));
  return database;
}

export const nameIn = (url: string) => new URL(url).pathname.slice(1);

/** A connection with this application name outlives a cut. */
export const OBSERVER = 'letcord_observer';

/** Ends the connections to this one database. */
export function cutConnections(url: string) {
  return administer(
    `select pg_terminate_backend(pid) from pg_stat_activity
    where datname = $1 and backend_type = 'client backend' and application_name <> $2`,
    [nameIn(url), OBSERVER],
  );
}

/** The same, and turns new ones away until the work is done. */
export async function whileUnreachable(url: string, work: () => Promise<unknown>) {
  const allow = (isAllowed: boolean) =>
    administer(`alter database ${escapeIdentifier(nameIn(url))} allow_connections ${isAllowed}`);
  await allow(false);
  await cutConnections(url)
    .then(work)
    .finally(() => allow(true));
}
