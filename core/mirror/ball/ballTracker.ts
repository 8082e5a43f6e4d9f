import type { Point } from '../geometry';
import { readWhole, type Picture, type Pixels } from '../picture';
import { ballFlight, extendFlights, type Flight } from './flights';
import { findCandidates } from './candidates';

const LONGER_SIDE = 480;

/** Follows the ball from frame differences. Each call gives its trail, in the picture's pixels. */
export function ballTracker(): (picture: Picture) => Promise<Point[]> {
  let earlier: Pixels[] = [];
  let flights: Flight[] = [];

  return async (picture) => {
    const { t } = picture;
    const { pixels, scale } = await readWhole(picture, LONGER_SIDE);
    // Turning the phone changes the picture's shape.
    const [first, second] = earlier.filter(
      (other) => other.width === pixels.width && other.height === pixels.height,
    );
    flights = extendFlights(flights, second ? findCandidates(pixels, [first, second]) : [], t);
    earlier = [...earlier.slice(-1), pixels];
    return ballFlight(flights).map(({ x, y }) => ({ x: (x + 0.5) / scale, y: (y + 0.5) / scale }));
  };
}
