import type { City } from '@core/api/cities';
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { foldForSearch } from '@core/text';
import { and, between, desc, eq, getTableColumns, inArray, like, or, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Context } from '../context';
import { countriesStartingWith, nameOfCountry } from './countries';
import { cities, cityNames } from './tables';

const SUGGESTIONS = 25;
const WHOLE_NAME_BOOST = 20;
const NEARBY_DEGREES = 0.6;

export const cityColumns = {
  ...omit(getTableColumns(cities), ['population', 'areaWords']),
  countryName: sql`${cities.country}`.mapWith(nameOfCountry),
};

export async function requireCity({ db }: Context, cityId: number): Promise<City> {
  const [city] = await db.select(cityColumns).from(cities).where(eq(cities.id, cityId));
  if (!city) throw new Refusal('invalid', t('Choose a city from the list.'), 'cityId');
  return city;
}

function citiesStartingWith({ db }: Context, typed: string): Promise<City[]> {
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
    .select(cityColumns)
    .from(best)
    .innerJoin(cities, eq(cities.id, best.cityId))
    .orderBy(desc(best.score));
}

function citiesInArea({ db }: Context, name: string, areaWords: string[]): Promise<City[]> {
  return db
    .select(cityColumns)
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
export async function searchCities(ctx: Context, text: string): Promise<City[]> {
  const typed = foldForSearch(text);
  if (typed.length < 2) return [];
  const words = typed.split(' ');
  let found = await citiesStartingWith(ctx, typed);
  for (let cut = Math.min(words.length - 1, 5); cut > 0 && found.length === 0; cut--) {
    found = await citiesInArea(ctx, words.slice(0, cut).join(' '), words.slice(cut));
  }
  return found;
}

/** The place with the strongest pull, so that a big city wins over its own neighbourhoods. */
export async function nearestCity({ db }: Context, lat: number, lng: number): Promise<City> {
  const eastward = Math.cos((lat * Math.PI) / 180);
  const distanceSquared = sql`(${cities.lat} - ${lat}) ^ 2 + ((${cities.lng} - ${lng}) * ${eastward}) ^ 2`;
  const [city] = await db
    .select(cityColumns)
    .from(cities)
    .where(
      and(
        between(cities.lat, lat - NEARBY_DEGREES, lat + NEARBY_DEGREES),
        between(cities.lng, lng - NEARBY_DEGREES, lng + NEARBY_DEGREES),
      ),
    )
    .orderBy(sql`(${cities.population} + 1) / (${distanceSquared} + 0.002) desc`)
    .limit(1);
  if (!city) throw new Refusal('not_found', t('We found no city near you. Type its name instead.'));
  return city;
}
