/** Joins specks into flights. Lengths are in pixels of the scaled-down picture. */
import { maxBy, minBy } from 'es-toolkit/array';
import { between, distance, type Point } from '../geometry';

interface Fix extends Point {
  t: number;
}

/** Oldest first. */
export type Flight = Fix[];

const TRAIL_MS = 700;
const LONGEST_MISS_MS = 220;
const LEAST_FIXES = 4;
/** In pixels a millisecond. */
const SLOWEST = 0.03;
const FASTEST = 1;
const LEAST_TRAVEL = 16;

/** The speck that carries the flight on at about its present speed and heading. */
function nextSpeck(flight: Flight, specks: Point[], t: number): Point | undefined {
  const last = flight[flight.length - 1];
  const before = flight[flight.length - 2];
  const elapsed = t - last.t;
  const expected = before ? between(before, last, (t - before.t) / (last.t - before.t)) : last;
  const leeway = before ? 2 + 0.05 * elapsed + 0.4 * distance(last, expected) : FASTEST * elapsed;
  const fits = (speck: Point): boolean =>
    distance(speck, expected) <= leeway &&
    (flight.length >= LEAST_FIXES || distance(speck, last) >= SLOWEST * elapsed);
  return minBy(specks.filter(fits), (speck) => distance(speck, expected));
}

/** Longer flights choose first, and a speck that no sure flight takes may be the start of another. */
export function extendFlights(flights: Flight[], specks: Point[], t: number): Flight[] {
  let free = specks;
  const extended = flights
    .map((flight) => flight.filter((fix) => t - fix.t <= TRAIL_MS))
    .filter((flight) => flight.some((fix) => t - fix.t <= LONGEST_MISS_MS))
    .sort((a, b) => b.length - a.length)
    .flatMap((flight) => {
      const speck = nextSpeck(flight, free, t);
      const isSure = flight.length >= LEAST_FIXES - 1;
      if (!speck) return isSure ? [flight] : [];
      if (isSure) free = free.filter((other) => other !== speck);
      return [[...flight, { ...speck, t }]];
    });
  return [...extended, ...free.map((speck) => [{ ...speck, t }])];
}

/** The ball is what has flown furthest. */
export function ballFlight(flights: Flight[]): Flight {
  const travel = (flight: Flight): number => distance(flight[0], flight[flight.length - 1]);
  const likely = flights.filter(
    (flight) => flight.length >= LEAST_FIXES && travel(flight) >= LEAST_TRAVEL,
  );
  return maxBy(likely, (flight) => flight.length * travel(flight)) ?? [];
}
