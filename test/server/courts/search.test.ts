import { courtsApi } from '@core/api/courts';
import { reviewsApi } from '@core/api/reviews';
import { metresBetween, SURFACES } from '@core/courts';
import { SPORTS } from '@core/profile';
import { writeCursor } from '@server/db/paging';
import { orderBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { serverForFile } from '../serverForFile';
import { addCourt } from './anyCourt';

const server = await serverForFile();
const player = await server.addUser();

const around = (middle: number) =>
  fc.integer({ min: -4, max: 4 }).map((step) => middle + step / 50);
const place = fc.record({ lat: around(38.72), lng: around(-9.14) });
const flags = { isCovered: fc.boolean(), isLit: fc.boolean(), isPartner: fc.boolean() };
const drafts = fc.sample(
  fc.record({
    ...flags,
    pin: place,
    sports: fc.subarray([...SPORTS], { minLength: 1 }),
    surfaces: fc.subarray(SURFACES, { minLength: 1 }),
  }),
  { seed: 1, numRuns: 80 },
);

const managers = await Promise.all([1, 2, 3, 4, 5].map(() => server.addUser()));
const published = [];
for (const [index, draft] of drafts.entries()) {
  const isPublished = index % 10 > 0;
  const { id, params } = await addCourt(managers[index % 5], { ...draft, isPublished });
  if (isPublished) published.push({ ...draft, id });
  if (isPublished && index % 3 === 0)
    await player.call(reviewsApi.write, { params, body: { stars: (index % 5) + 1, text: '' } });
}

const inPorto = { cityId: CITIES.porto };
await addCourt(player, {
  ...inPorto,
  name: 'Ténis da Foz',
  address: 'Rua de São João 4',
  pin: { lat: 41.15, lng: -8.67 },
});

async function everyPage(query: object, cursor?: string) {
  const { items, next } = await player.call(courtsApi.list, { query: { ...query, cursor } });
  return next ? [...items, ...(await everyPage(query, next))] : items;
}
const idsOf = (courts) => courts.map(({ id }) => id).sort();

test('the list and the map hold exactly the published courts that match', async () => {
  const filters = fc.record(
    { ...flags, sport: fc.constantFrom(...SPORTS), surface: fc.constantFrom(...SURFACES) },
    { requiredKeys: [] },
  );
  await fc.assert(
    fc.asyncProperty(filters, fc.option(place), async (query, from) => {
      const matching = published.filter(
        (court) =>
          (!query.sport || court.sports.includes(query.sport)) &&
          (!query.surface || court.surfaces.includes(query.surface)) &&
          Object.keys(flags).every((flag) => !query[flag] || court[flag]),
      );
      expect(idsOf(await everyPage({ ...query, ...from }))).toEqual(idsOf(matching));
      expect(idsOf((await player.call(courtsApi.pins, { query })).items)).toEqual(idsOf(matching));
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('the best rated come first, across pages', async () => {
  const courts = await everyPage({});
  expect(idsOf(courts)).toEqual(idsOf(published));
  expect(courts).toEqual(orderBy(courts, ['ratingAverage'], ['desc']));
  expect(courts[0].ratingAverage).toBe(5);
});

test('given a position the nearest come first, across pages and ties', async () => {
  const from = { lat: 38.7013, lng: -9.1777 };
  const courts = await everyPage(from);
  expect(idsOf(courts)).toEqual(idsOf(published));
  const metres = courts.map(({ pin }) => metresBetween(from, pin));
  expect(metres.filter((distance, index) => distance < metres[index - 1] * 0.999)).toEqual([]);
});

test.each([
  ['tenis', 1],
  ['  FOZ ténis ', 1],
  ['sao jo', 1],
  ['%', 1],
  ['enis', 0],
  ['foz padel', 0],
])('searching another city for %j finds %i', async (name, count) => {
  expect(await everyPage({ ...inPorto, name })).toHaveLength(count);
});

test.each([
  { cursor: 'nonsense' },
  { cursor: writeCursor({ ratingAverage: 1, ratingCount: 2 ** 40, id: player.id }) },
  { lat: 38.7 },
  { lat: 91, lng: 0 },
  { cityId: 2 ** 40 },
  { surface: 'ice' },
])('the query %j is refused', async (query) => {
  await expect(player.call(courtsApi.list, { query })).rejects.toMatchObject({ code: 'invalid' });
});
