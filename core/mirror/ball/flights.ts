/** Joins candidates into flights. Lengths are in pixels of the scaled-down picture. */
import { maxBy, minBy } from 'es-toolkit/array';
import { between, distance, type Point } from '../geometry';

interface TimedPoint extends Point {
  t: number;
}

/** Oldest first. */
export type Flight = TimedPoint[];

const TRAIL_MS = 700;
const LONGEST_MISS_MS = 220;
const LEAST_POINTS = 4;
/** In pixels a millisecond. */
const SLOWEST = 0.03;
const FASTEST = 1;
const LEAST_TRAVEL = 16;

/** The candidate that carries the flight on at about its present speed and heading. */
function nextCandidate(flight: Flight, candidates: Point[], t: number): Point | undefined {
  const last = flight[flight.length - 1];
  const before = flight[flight.length - 2];
  const elapsed = t - last.t;
  const expected = before ? between(before, last, (t - before.t) / (last.t - before.t)) : last;
  const leeway = before ? 2 + 0.05 * elapsed + 0.4 * distance(last, expected) : FASTEST * elapsed;
  const fits = (candidate: Point): boolean =>
    distance(candidate, expected) <= leeway &&
    (flight.length >= LEAST_POINTS || distance(candidate, last) >= SLOWEST * elapsed);
  return minBy(candidates.filter(fits), (candidate) => distance(candidate, expected));
}

/** Longer flights choose first, and a candidate that no sure flight takes may be the start of another. */
export function extendFlights(flights: Flight[], candidates: Point[], t: number): Flight[] {
  let free = candidates;
  const extended = flights
    .map((flight) => flight.filter((point) => t - point.t <= TRAIL_MS))
    .filter((flight) => flight.some((point) => t - point.t <= LONGEST_MISS_MS))
    .sort((a, b) => b.length - a.length)
    .flatMap((flight) => {
      const candidate = nextCandidate(flight, free, t);
      const isSure = flight.length >= LEAST_POINTS - 1;
      if (!candidate) return isSure ? [flight] : [];
      if (isSure) free = free.filter((other) => other !== candidate);
      return [[...flight, { ...candidate, t }]];
    });
  return [...extended, ...free.map((candidate) => [{ ...candidate, t }])];
}

/** The ball is what has flown furthest. */
export function ballFlight(flights: Flight[]): Flight {
  const travel = (flight: Flight): number => distance(flight[0], flight[flight.length - 1]);
  const likely = flights.filter(
    (flight) => flight.length >= LEAST_POINTS && travel(flight) >= LEAST_TRAVEL,
  );
  return maxBy(likely, (flight) => flight.length * travel(flight)) ?? [];
}
