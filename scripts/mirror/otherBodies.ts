/** Gives a recorded movement to a player of another build and style. */
import { ANKLE, ELBOW, HIP, KNEE, RIGHT, SHOULDER, WRIST } from '@core/mirror/pose/skeleton';
import { around, within } from './random';
import type { Body, Vector } from './motionCapture';

/** The capture's markers make limbs shorter than a pose model does, upper arms most of all. */
const LIMBS = [
  { from: SHOULDER, to: ELBOW, least: 1.05, most: 1.5 },
  { from: ELBOW, to: WRIST, least: 0.9, most: 1.3 },
  { from: HIP, to: KNEE, least: 0.95, most: 1.25 },
  { from: KNEE, to: ANKLE, least: 0.95, most: 1.25 },
];
const STYLE_CM = 3;

const anyLean = (cm: number): Vector => [around(cm), around(cm), around(cm)];

/** Draws one player. Their style drifts through the window, as `progress` goes from 0 to 1. */
export function anotherBody(): (body: Body, progress: number) => Body {
  const build = within(0, 1);
  const limbs = LIMBS.flatMap(({ from, to, least, most }) => {
    const stretch = least + (most - least) * build + around(0.05);
    return [0, RIGHT].map((side) => {
      // Players differ most in what they do with the free arm.
      const cm = side === RIGHT ? STYLE_CM : 2 * STYLE_CM;
      return { from: from + side, to: to + side, stretch, early: anyLean(cm), late: anyLean(cm) };
    });
  });

  return (body, progress) => {
    const other = [...body];
    for (const { from, to, stretch, early, late } of limbs) {
      const along = (axis: number): number =>
        other[from][axis] +
        (body[to][axis] - body[from][axis]) * stretch +
        early[axis] * (1 - progress) +
        late[axis] * progress;
      other[to] = [along(0), along(1), along(2)];
    }
    return other;
  };
}
