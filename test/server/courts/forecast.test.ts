import { courtsApi } from '@core/api/courts';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { answering, startForecastServer, type Behaviour } from '../../support/forecastServer';
import { startTestServer } from '../../support/server';
import { serverForFile } from '../serverForFile';
import { addCourt } from './anyCourt';

const source = await startForecastServer();
afterAll(source.stop);
const server = await serverForFile({
  settings: { FORECAST_URL: `${source.url}?apikey=ours`, FORECAST_CREDIT: 'Weather by IPMA' },
});
source.now = server.clock.now;
const manager = await server.addUser();

let places = 0;
/** Too far from the others to share their forecast. */
const newCourt = () => addCourt(manager, { pin: { lat: 38.5 + ++places * 0.02, lng: -9.14 } });
const daysAt = async ({ params }) => (await manager.call(courtsApi.forecast, { params })).days;

beforeEach(() => {
  source.behave = answering();
  source.requests = [];
  server.clock.set('2026-02-06T12:00Z');
});

test('three days come with their sky, high, low, rain and wind, and the source’s credit', async () => {
  const { params } = await newCourt();
  expect(await manager.call(courtsApi.forecast, { params })).toMatchObject({
    credit: 'Weather by IPMA',
    days: [
      { day: '2026-02-06', sky: 'overcast', high: -0.2, low: -9.2, rainPercent: 0, windKmh: 4.8 },
      { day: '2026-02-07', sky: 'snow', rainMm: 0.4 },
      { day: '2026-02-08', sky: 'thunder' },
    ],
  });
  expect(source.requests).toMatchObject([
    { apikey: 'ours', longitude: '-9.14', timezone: 'Europe/Lisbon' },
  ]);
});

test('rain and wind may be missing', async () => {
  source.behave = answering({
    precipitation_probability_max: undefined,
    wind_speed_10m_max: [null],
  });
  const [today] = await daysAt(await newCourt());
  expect(today).toMatchObject({ sky: 'overcast', rainPercent: null, rainMm: 0, windKmh: null });
});

test('the days are the court’s own, also once its midnight passes', async () => {
  server.clock.set('2026-02-06T14:50Z');
  const court = await addCourt(manager, { cityId: CITIES.tokyo, pin: { lat: 35.68, lng: 139.7 } });
  expect((await daysAt(court))[0].day).toBe('2026-02-06');
  server.clock.set('2026-02-06T15:00Z');
  expect((await daysAt(court)).map(({ day }) => day)).toEqual([
    '2026-02-07',
    '2026-02-08',
    '2026-02-09',
  ]);
  expect(source.requests).toHaveLength(1);
});

test('100 views of a court, and one of its neighbour, make one request', async () => {
  const court = await newCourt();
  const together = await Promise.all(Array.from({ length: 50 }, () => daysAt(court)));
  for (const days of together) expect(await daysAt(court)).toEqual(days);
  const neighbour = await addCourt(manager, { pin: { ...court.body.pin, lng: -9.141 } });
  expect(await daysAt(neighbour)).toHaveLength(3);
  expect(source.requests).toHaveLength(1);
});

test.each<[string, Behaviour]>([
  ['never answers', () => {}],
  ['stalls in mid-answer', (response) => response.write('{"daily":')],
  ['hangs up', (response) => response.destroy()],
  ['answers 429', (response) => response.writeHead(429).end('{"error":true}')],
  ['answers with a page', (response) => response.end('<html>')],
  ['answers with other JSON', (response) => response.end('[1, 2]')],
  ['has nulls', answering({ temperature_2m_max: [18.3, null, null, null] })],
  ['has unknown skies', answering({ weather_code: [7, 'rain', -1, 0] })],
  ['has impossible heat', answering({ temperature_2m_max: [999, 999, 999, 999] })],
  ['is out of date', answering({ time: ['2020-01-01', '2020-01-02', '2020-01-03'] })],
])('a source that %s gives no days, and isn’t asked again at once', async (_, behaviour) => {
  source.behave = behaviour;
  const court = await newCourt();
  await manager.call(courtsApi.get, { params: court.params });
  expect(source.requests).toHaveLength(0);
  expect([await daysAt(court), await daysAt(court)]).toEqual([[], []]);
  expect(source.requests).toHaveLength(1);
});

test('a server without a source gives no days', async () => {
  const bare = await startTestServer({
    databaseUrl: server.databaseUrl,
    parts: { forecasts: undefined },
  });
  try {
    const { params } = await newCourt();
    expect(await (await bare.addUser()).call(courtsApi.forecast, { params })).toEqual({
      days: [],
      credit: '',
    });
  } finally {
    await bare.stop();
  }
});
