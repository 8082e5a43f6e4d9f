import { fillCities } from '@server/cities/fill';
import { worldPlaces } from '@server/cities/worldPlaces';
import { migrateDatabase } from '@server/db/migrate';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { dropDatabase, ensureDatabase } from '../../dev/server/databases';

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

export async function createEmptyDatabase() {
  const name = `letcord_test_${randomUUID().slice(0, 8)}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

/** A new, migrated database that knows the world's large cities. */
export async function createTestDatabase() {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.url, async (db) => fillCities(db, await largeCities()));
  return database;
}
