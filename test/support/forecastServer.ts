import { dayIn, daysAfter } from '@core/time';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';

/** An answer in Open-Meteo's format, for the days from this one on. */
function openMeteoAnswer(firstDay: string, changes: object = {}) {
  return {
    daily_units: { time: 'iso8601', weather_code: 'wmo code', temperature_2m_max: '°C' },
    daily: {
      time: [0, 1, 2, 3].map((ahead) => daysAfter(firstDay, ahead)),
      weather_code: [3, 71, 95, 0],
      temperature_2m_max: [-0.2, -5.3, 8, 9],
      temperature_2m_min: [-9.2, -17.7, 1, 2],
      precipitation_probability_max: [0, 40, 90, 5],
      precipitation_sum: [0, 0.4, 12, 0],
      wind_speed_10m_max: [4.8, 20, 45, 10],
      ...changes,
    },
  };
}

export type Behaviour = (response: ServerResponse, today: string) => unknown;

export const answering =
  (changes?: object): Behaviour =>
  (response, today) =>
    response.end(JSON.stringify(openMeteoAnswer(today, changes)));

/** A forecast source on loopback, whose behaviour a test can change. */
export async function startForecastServer() {
  const http = createServer((request, response) => {
    const query = Object.fromEntries(new URL(request.url, source.url).searchParams);
    source.requests.push(query);
    source.behave(response, dayIn(query.timezone, source.now()));
  }).listen(0, '127.0.0.1');
  await once(http, 'listening');
  const source = {
    url: `http://127.0.0.1:${http.address().port}/v1/forecast`,
    requests: [] as Record<string, string>[],
    behave: answering(),
    now: () => new Date(),
    stop() {
      http.closeAllConnections();
      http.close();
    },
  };
  return source;
}
