/** Gives a movement to a player of another build and style. */
import { ANKLE, ELBOW, HIP, KNEE, RIGHT, SHOULDER, WRIST } from '@core/mirror/pose/skeleton';
import { along, centreOf, minus, mixed, plus, type Body, type Motion, type Vector } from './body';
import { around, happens, within } from './random';

const TRUNK_CM = 50;
/** Each set of captures has its own proportions, which must not give away what it shows. */
const PAIRS = [
  { pair: SHOULDER, least: 32, most: 48 },
  { pair: HIP, least: 20, most: 23 },
];
const LIMBS = [
  { from: SHOULDER, to: ELBOW, least: 24, most: 39 },
  { from: ELBOW, to: WRIST, least: 23, most: 27 },
  { from: HIP, to: KNEE, least: 35, most: 56 },
  { from: KNEE, to: ANKLE, least: 37, most: 55 },
];
const STYLE_CM = 2.5;
const STYLE_DRIFT_MS = 500;

const anyLean = (cm: number): Vector => [around(cm), around(cm), around(cm)];

export function byAnotherPlayer(motion: Motion): Motion {
  const build = within(-0.1, happens(0.25) ? 1.1 : 0.5);
  const anyLength = (least: number, most: number): number =>
    (least + (most - least) * build) * (1 + around(0.07));
  const pairs = PAIRS.map(({ pair, least, most }) => ({ pair, half: anyLength(least, most) / 2 }));
  const limbs = LIMBS.flatMap(({ from, to, least, most }) => {
    const length = anyLength(least, most);
    return [0, RIGHT].map((side) => {
      // Players differ most in what they do with the free arm.
      const cm = side === RIGHT || from >= HIP ? STYLE_CM : 2 * STYLE_CM;
      return { from: from + side, to: to + side, length, early: anyLean(cm), late: anyLean(cm) };
    });
  });

  return (ms) => {
    const body = motion(ms);
    const progress = (1 + Math.sin(ms / STYLE_DRIFT_MS)) / 2;
    const pelvis = centreOf(body, HIP);
    const neck = along(pelvis, minus(centreOf(body, SHOULDER), pelvis), TRUNK_CM);
    const other: Body = [...body];
    for (const { pair, half } of pairs) {
      const centre = pair === HIP ? pelvis : neck;
      const across = minus(body[pair + RIGHT], body[pair]);
      other[pair] = along(centre, across, -half);
      other[pair + RIGHT] = along(centre, across, half);
    }
    for (const { from, to, length, early, late } of limbs) {
      const direction = plus(minus(body[to], body[from]), mixed(early, late, progress));
      other[to] = along(other[from], direction, length);
    }
    return other;
  };
}
