/** Tells the player from others on court, by the colour of their shirt and their size in the picture. */
import { sum } from 'es-toolkit/math';

export interface Look {
  /** Red, green and blue, from 0 to 255. */
  shirt: number[];
  /** Of the crop that frames them. */
  side: number;
}

// Wide enough for one shirt in sun and shade, and for one player at the baseline and the net.
const MOST_TINT_CHANGE = 0.15;
const MOST_LIGHT_RATIO = 2.5;
const LEAST_SIZE_RATIO = 0.4;
/** Added to each channel, since a dark shirt's tint is mostly noise. */
const HAZE = 30;
const SHIRT_EASING = 0.1;
const SIZE_EASING = 0.02;

export function couldBe(known: Look, seen: Look): boolean {
  const [a, b] = [known, seen].map(({ shirt }) => shirt.map((value) => value + HAZE));
  const [lightA, lightB] = [sum(a), sum(b)];
  return (
    seen.side >= LEAST_SIZE_RATIO * known.side &&
    Math.max(lightA / lightB, lightB / lightA) <= MOST_LIGHT_RATIO &&
    a.every((value, channel) => Math.abs(value / lightA - b[channel] / lightB) <= MOST_TINT_CHANGE)
  );
}

/** Follows the light as it changes. */
export function updatedLook(known: Look, seen: Look): Look {
  return {
    shirt: known.shirt.map(
      (value, channel) => value + (seen.shirt[channel] - value) * SHIRT_EASING,
    ),
    side: known.side + (seen.side - known.side) * SIZE_EASING,
  };
}
