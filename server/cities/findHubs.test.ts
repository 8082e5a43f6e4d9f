import fc from 'fast-check';
import { getDistance } from 'geolib';
import { expect, test } from 'vitest';
import { findHubs, KM_PER_DEGREE } from './findHubs';

const town = (id, population, kmNorth, rest = {}) => ({
  id,
  population,
  lat: kmNorth / KM_PER_DEGREE,
  lng: 0,
  country: 'PT',
  timeZone: 'Europe/Lisbon',
  ...rest,
});

test.each([
  [99_999, 18],
  [100_000, 22],
  [500_000, 28],
  [5_000_000, 35],
])('a hub of %i people covers %i km', (population, km) => {
  const hubs = findHubs([town(1, population, 0), town(2, 900, km - 0.1), town(3, 900, -km - 0.1)]);
  expect([hubs.get(2), hubs.get(3)]).toEqual([1, 3]);
});

test('a town between two hubs joins the one with more people over distance squared', () => {
  const hubs = findHubs([
    town(1, 900_000, 0),
    town(2, 100_000, 32),
    town(3, 900, 23),
    town(4, 900, 25),
  ]);
  expect([hubs.get(3), hubs.get(4)]).toEqual([1, 2]);
});

test('in any order, every town joins a hub in reach, in its own country and time zone', () => {
  const degrees = fc.integer({ min: 0, max: 1500 }).map((step) => 50 + step / 1000);
  const place = fc.record({
    lat: degrees,
    lng: degrees,
    population: fc.constantFrom(0, 900, 150_000, 6_000_000),
    country: fc.constantFrom('PT', 'ES'),
    timeZone: fc.constantFrom('Europe/Lisbon', 'Europe/Madrid'),
  });
  fc.assert(
    fc.property(fc.array(place, { minLength: 40 }), (drawn) => {
      const places = drawn.map((one, id) => ({ ...one, id }));
      const hubs = findHubs(places);
      expect(findHubs(places.toReversed())).toEqual(hubs);
      const misplaced = places.filter((own) => {
        const hub = places[hubs.get(own.id)];
        return (
          hubs.get(hub.id) !== hub.id ||
          hub.country !== own.country ||
          hub.timeZone !== own.timeZone ||
          getDistance(hub, own) > 35_200
        );
      });
      expect(misplaced).toEqual([]);
    }),
    { seed: 18, numRuns: 50 },
  );
});
