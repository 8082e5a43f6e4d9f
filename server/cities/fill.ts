import { sql } from 'drizzle-orm';
import type { Database } from '../db/connect';
import { formAreas } from './formAreas';
import { cities, cityNames } from './tables';
import type { Place } from './worldPlaces';

const BATCH_SIZE = 5000;
const OTHER_SPELLING_DISCOUNT = 4;

async function insertPlaces(db: Database, places: Place[]): Promise<void> {
  await db.execute(sql`
    with place as (
      select * from json_to_recordset(${JSON.stringify(places)}) as given(
        id int, name text, region text, country text, "countryName" text, "timeZone" text, lat float8,
        lng float8, population int, "areaWords" text, "ownSpellings" text[], "otherSpellings" text[])
    ), added as (
      insert into ${cities} (id, name, region, country, country_name, time_zone, lat, lng, population, area_words)
      select id, name, region, country, "countryName", "timeZone", lat, lng, population, "areaWords" from place
    )
    insert into ${cityNames} (spelling, weight, city_id)
    select unnest("ownSpellings"), population, id from place
    union all
    select unnest("otherSpellings"), population / ${OTHER_SPELLING_DISCOUNT}, id from place`);
}

async function loadOnce(db: Database, places: AsyncIterable<Place> | Place[]): Promise<void> {
  const [existing] = await db.select({ id: cities.id }).from(cities).limit(1);
  if (existing) return;
  await db.transaction(async (transaction) => {
    const batch: Place[] = [];
    for await (const place of places) {
      if (batch.push(place) === BATCH_SIZE) await insertPlaces(transaction, batch.splice(0));
    }
    await insertPlaces(transaction, batch);
  });
}

/** Loads the list of towns into a database that has none, and groups a list that has no areas. */
export async function fillCities(
  db: Database,
  places: AsyncIterable<Place> | Place[],
): Promise<void> {
  await loadOnce(db, places);
  if (await formAreas(db)) await db.execute(sql`vacuum analyze ${cities}, ${cityNames}`);
}
