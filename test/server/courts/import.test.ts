import { courtsApi } from '@core/api/courts';
import { importCourts } from '@server/courts/import/importCourts';
import { readVenues } from '@server/courts/import/readVenues';
import { writeReport } from '@server/courts/import/writeReport';
import { handOverCourt, removeCourt } from '@server/courts/oversight';
import { metresBetween } from '@core/courts';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { addOperator } from '../../support/operators';
import { serverForFile } from '../serverForFile';
import { anyCourt } from './anyCourt';

const server = await serverForFile();
const LISBON = {
  name: 'lisbon.geojson',
  bytes: readFileSync('test/server/courts/files/lisbon.geojson'),
};
const csv = (text: string, encoding?: BufferEncoding) => ({
  name: 'city.csv',
  bytes: Buffer.from(text, encoding),
});

test('pitches become venues once, whatever is done to them afterwards', async () => {
  const [operator, player] = [await addOperator(server), await server.addUser()];
  const report = writeReport(await server.act((ctx) => importCourts(ctx, LISBON)));
  expect(report).toContain('Courts added: 3, from 5 of');
  expect(report).toContain('Skipped feature 5 (private)');
  expect(report).toContain('Skipped feature 6: Parque do Rio (another sport');

  const find = async (name: string) =>
    (await player.call(courtsApi.list, { query: { name } })).items;
  const [[garden], [nameless], [beach]] = await Promise.all(['tilias', 'km', 'rio'].map(find));
  expect(beach.sports).toEqual(['beach-tennis']);
  expect(nameless.name).toMatch(/, 0,6 km .*(south-west|sudoeste).* Alvalade$/);
  expect(await player.call(courtsApi.get, { params: garden })).toMatchObject({
    name: 'Jardim das Tílias',
    sports: ['tennis', 'padel'],
    surfaces: ['clay', 'turf'],
    isLit: true,
    pin: { lat: 38.7307, lng: -9.15 },
  });

  await server.act((ctx) => handOverCourt(ctx, operator, garden.id, player.id));
  await player.call(courtsApi.update, { params: garden, body: anyCourt({ name: 'Moved' }) });
  await server.act((ctx) => removeCourt(ctx, operator, beach.id));
  expect((await server.act((ctx) => importCourts(ctx, LISBON))).added).toEqual([]);
  expect((await find('')).map(({ name }) => name).sort()).toEqual(['Moved', nameless.name]);
});

test.each([
  ['commas', csv('name,sport,lat,lon\nPraça Sul,tennis,38.7,-9.1')],
  [
    'a title, semicolons and decimal commas',
    csv('Campos\r\n\r\nNOME;Modalidade;Y;X\r\n;;;\r\nPraça Sul;Ténis;38,7;-9,1\r\n', 'latin1'),
  ],
  [
    'a point',
    csv(
      'the_geom,Park Name,Facility Type\nPOINT (-9.1 38.7),Praça Sul,Tennis Court\nPOINT (-9 38),Pool,Swimming',
    ),
  ],
])('a sheet with %s', (_, file) => {
  expect(readVenues(file).venues).toMatchObject([
    { name: 'Praça Sul', sports: ['tennis'], pin: { lat: 38.7, lng: -9.1 } },
  ]);
});

test.each([
  [csv('name,sport,x,y\nA,tennis,-9.1,38.7\nB,tennis,-87000,105000'), /row 3 .* WGS 84/],
  [csv('name,sport,x,y\n"A,tennis,-9.1,38.7'), /Row 2: Quoted field/],
  [csv('sport,x,y,name\ntennis,-9.1,38.7,A\ntennis,-9.1,38'), /middle of row 3/],
  [csv('name,sport\nA,tennis'), /No heading names a position/],
  [csv('name,x,y\nOak Park,-9.1,38.7'), /--sport/],
  [{ ...LISBON, bytes: LISBON.bytes.subarray(0, 500) }, /not whole GeoJSON/],
  [{ ...LISBON, bytes: Buffer.from('{"elements":[]}') }, /not a GeoJSON FeatureCollection/],
])('bad file %# is refused whole', (file, reason) => {
  expect(() => readVenues(file)).toThrow(reason);
});

test('every pitch is in one venue, and no two venues come within 100 m', () => {
  const offset = fc.integer({ min: -300, max: 300 }).map((step) => step / 100_000);
  const origin = fc.tuple(fc.integer({ min: -70, max: 70 }), fc.integer({ min: -179, max: 179 }));
  fc.assert(
    fc.property(
      origin,
      fc.array(fc.tuple(offset, offset), { minLength: 1, maxLength: 30 }),
      ([lat, lng], offsets) => {
        const rows = offsets.map(([north, east]) => `tennis,${lat + north},${lng + east}`);
        const pitches = readVenues(csv(['sport,lat,lng', ...rows].join('\n'))).venues.flatMap(
          (venue) => venue.pitches.map((pin) => ({ venue, pin })),
        );
        expect(pitches).toHaveLength(rows.length);
        return pitches.every((a) =>
          pitches.every((b) => a.venue === b.venue || metresBetween(a.pin, b.pin) > 100),
        );
      },
    ),
    { seed: 18 },
  );
});
