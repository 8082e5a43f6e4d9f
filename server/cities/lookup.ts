import { type City, type Town } from '@core/api/cities';
import { Refusal } from '@core/api/errors';
import type { Place } from '@core/courts';
import { t } from '@core/language';
import { foldForSearch } from '@core/text';
import { and, desc, eq, getTableColumns, inArray, like, or, sql } from 'drizzle-orm';
import { omit, round, uniqBy } from 'es-toolkit';
import type { Context } from '../context';
import { areaOf } from './columns';
import { countriesStartingWith, nameOfCountry } from './countries';
import { KM_PER_DEGREE } from './findHubs';
import { cities, cityNames } from './tables';

const SUGGESTIONS = 25;
const WHOLE_NAME_BOOST = 20;
const NEARBY_DEGREES = 0.6;
/** A town's radius is taken to grow as the cube root of its population. */
const RADIUS_OF_A_MILLION_KM = 10;

export const cityColumns = {
  ...omit(getTableColumns(cities), ['population', 'areaWords', 'hubId']),
  countryName: sql`${cities.country}`.mapWith(nameOfCountry),
};

const townColumns = {
  ...cityColumns,
  cityId: sql<number>`cities.hub_id`,
  cityName: sql<string>`(select hub.name from cities hub where hub.id = cities.hub_id)`,
};

const notListed = (): Refusal =>
  new Refusal('invalid', t('Choose a city from the list.'), 'cityId');

/** The metro area that a town is in, under its hub's id and name. */
export async function requireCity({ db }: Context, townId: number): Promise<City> {
  const [city] = await db
    .select(cityColumns)
    .from(cities)
    .where(eq(cities.id, areaOf(townId)));
  if (!city) throw notListed();
  return city;
}

export async function requireTown({ db }: Context, townId: number): Promise<Town> {
  const [town] = await db.select(townColumns).from(cities).where(eq(cities.id, townId));
  if (!town) throw notListed();
  return town;
}

/** The columns of a row that is in this town. */
export function placeIn({ id, cityId }: Town): { cityId: number; townId: number } {
  return { cityId, townId: id };
}

function citiesStartingWith({ db }: Context, typed: string): Promise<Town[]> {
  const boost = sql`case when ${cityNames.spelling} = ${typed} then ${WHOLE_NAME_BOOST} else 1 end`;
  const best = db
    .select({
      cityId: cityNames.cityId,
      score: sql`max(${cityNames.weight} * ${boost})`.as('score'),
    })
    .from(cityNames)
    .where(like(cityNames.spelling, `${typed}%`))
    .groupBy(cityNames.cityId)
    .orderBy(sql`score desc`)
    .limit(SUGGESTIONS)
    .as('best');
  return db
    .select(townColumns)
    .from(best)
    .innerJoin(cities, eq(cities.id, best.cityId))
    .orderBy(desc(best.score));
}

function citiesInArea({ db }: Context, name: string, areaWords: string[]): Promise<Town[]> {
  return db
    .select(townColumns)
    .from(cityNames)
    .innerJoin(cities, eq(cities.id, cityNames.cityId))
    .where(
      and(
        eq(cityNames.spelling, name),
        or(
          and(...areaWords.map((word) => like(cities.areaWords, `% ${word}%`))),
          inArray(cities.country, countriesStartingWith(areaWords.join(' '))),
        ),
      ),
    )
    .orderBy(desc(cityNames.weight))
    .limit(SUGGESTIONS);
}

/** Reads the text as the start of a name, or else as a name and then a region: "Springfield, IL". */
export async function searchCities(ctx: Context, text: string): Promise<Town[]> {
  const typed = foldForSearch(text);
  if (typed.length < 2) return [];
  const words = typed.split(' ');
  let found = await citiesStartingWith(ctx, typed);
  for (let cut = Math.min(words.length - 1, 5); cut > 0 && found.length === 0; cut--) {
    found = await citiesInArea(ctx, words.slice(0, cut).join(' '), words.slice(cut));
  }
  return found;
}

/**
 * For each position the town that it lies deepest in, or else whose edge is nearest, taking towns for circles.
 * So a big city wins over its own neighbourhoods, and not over the towns around it.
 * Positions within about a kilometre are looked up once.
 */
export async function nearestTowns(
  { db }: Pick<Context, 'db'>,
  places: Place[],
): Promise<(Town | undefined)[]> {
  const spots = places.map((place) => {
    const [lat, lng] = [round(place.lat, 2), round(place.lng, 2)];
    return { key: `${lat} ${lng}`, lat, lng };
  });
  const degrees = sql.raw(String(NEARBY_DEGREES));
  const found = await db
    .select({ key: sql<string>`spot.key`, town: townColumns })
    .from(cities)
    .innerJoin(
      sql`(select key, (
          select near.id from cities near
          where near.lat between given.lat - ${degrees} and given.lat + ${degrees}
            and near.lng between given.lng - ${degrees} and given.lng + ${degrees}
          order by sqrt((near.lat - given.lat) ^ 2 + ((near.lng - given.lng) * cosd(given.lat)) ^ 2)
            - cbrt(near.population / 1e6::float8) * ${RADIUS_OF_A_MILLION_KM / KM_PER_DEGREE}
          limit 1) as town_id
        from json_to_recordset(${JSON.stringify(uniqBy(spots, ({ key }) => key))}) as given (key text, lat float8, lng float8)
        offset 0) as spot`,
      sql`spot.town_id = cities.id`,
    );
  const towns = new Map(found.map(({ key, town }) => [key, town]));
  return spots.map(({ key }) => towns.get(key));
}

export async function nearestTown(ctx: Context, lat: number, lng: number): Promise<Town> {
  const [town] = await nearestTowns(ctx, [{ lat, lng }]);
  if (!town) throw new Refusal('not_found', t('We found no city near you. Type its name instead.'));
  return town;
}
