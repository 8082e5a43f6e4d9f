import { citiesApi } from '@core/api/cities';
import { afterAll, expect, test } from 'vitest';
import { createEmptyDatabase } from '../../support/database';
import { startTestServer } from '../../support/server';

const database = await createEmptyDatabase();
const servers = await Promise.all([1, 2].map(() => startTestServer({ databaseUrl: database.url })));
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await database.drop();
});

const search = async (name, server = servers[0]) =>
  (await server.nobody.call(citiesApi.search, { query: { name } })).items;

test('two servers that start together on an empty database load the cities once', async () => {
  for (const server of servers) expect(await search('Springfield, Oregon', server)).toHaveLength(1);
});

test.each([
  ['sao paulo', { name: 'São Paulo', timeZone: 'America/Sao_Paulo' }],
  ['Lisboa', { name: 'Lisbon', country: 'PT' }],
  ['  MÜNCHEN ', { name: 'Munich' }],
  ['Zurich', { country: 'CH', timeZone: 'Europe/Zurich' }],
  ['porto', { name: 'Porto', country: 'PT' }],
  ['springfield, IL', { name: 'Springfield', region: 'Illinois' }],
  ['Springfield Massachusetts', { region: 'Massachusetts' }],
  ['london canada', { name: 'London', country: 'CA' }],
  ['東京', { name: 'Tokyo' }],
])('"%s" finds its city first', async (typed, city) => {
  expect((await search(typed))[0]).toMatchObject(city);
});

test('wildcards are only text', async () => {
  expect(await search('%%_')).toEqual([]);
});

test.each([
  [38.76, -9.16, 'Lisbon'],
  [38.7, -9.42, 'Cascais'],
  [-23.6, -46.68, 'São Paulo'],
])('%f, %f suggests %s', async (lat, lng, name) => {
  expect(await servers[0].nobody.call(citiesApi.nearest, { query: { lat, lng } })).toMatchObject({
    name,
  });
});

test.each([
  ['Amadora', 'Lisbon'],
  ['Brooklyn', 'New York City'],
  ['Croydon', 'London'],
  ['Santos', 'Santos'],
  ['Setúbal', 'Setúbal'],
])('%s is in the area of %s @nearby', async (name, cityName) => {
  expect((await search(name))[0]).toMatchObject({ name, cityName });
});
