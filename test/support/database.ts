import { fillCities } from '@server/cities/fill';
import { worldPlaces, type Place } from '@server/cities/worldPlaces';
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

/** Amadora and Odivelas are in Lisbon's area. Setúbal is the hub of the next one. */
export const TOWNS = { amadora: 2271772, odivelas: 2265467, setubal: 2262963 };

const KNOWN_PLACES_FILE = '.cache/known-places.json';

const isAroundLisbon = ({ lat, lng }: Place) =>
  Math.abs(lat - 38.72) < 0.3 && Math.abs(lng + 9.13) < 0.4;

/** Reading the whole world list takes seconds, so the part that tests know is kept between runs. */
async function knownPlaces() {
  if (!existsSync(KNOWN_PLACES_FILE)) {
    const known = await Readable.from(worldPlaces())
      .filter((place) => place.population >= 200_000 || isAroundLisbon(place))
      .toArray();
    const draft = `${KNOWN_PLACES_FILE}.${randomUUID()}`;
    mkdirSync('.cache', { recursive: true });
    writeFileSync(draft, JSON.stringify(known));
    renameSync(draft, KNOWN_PLACES_FILE);
  }
  return JSON.parse(readFileSync(KNOWN_PLACES_FILE, 'utf8'));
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

/** A new, migrated database that knows the world's large cities, and the towns around Lisbon. */
export async function createTestDatabase() {
  if (process.env.TEMPLATE_DATABASE) return copyDatabase(process.env.TEMPLATE_DATABASE);
  const database = await createEmptyDatabase();
  await migrateDatabase(database.url, async (db) => fillCities(db, await knownPlaces()));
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
