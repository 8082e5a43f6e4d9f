/** What a player does between strokes, which nobody in the captures does: waits, shuffles and dashes. */
import type { Motion } from './body';
import {
  animate,
  POSED_MS,
  turned,
  type Arm,
  type Keyframe,
  type Posture,
  type Stance,
} from './posedBody';
import { anyOf, around, byWeight, happens, within } from './random';

/** Draws one player's way of waiting for the ball. Each call gives another moment of it. */
export function anyReadyPosture(): () => Posture {
  const [bend, rise, width] = [within(3, 35), within(-80, -30), within(35, 85)];
  const reach = 0.55 + (-30 - rise) / 130 + around(0.04);
  const holdsWithBoth = rise > -65 && happens(0.5);
  const unrest = within(0.2, 1);
  return () => {
    const turn = around(16 * unrest);
    const arm = (side: number): Arm => ({
      heading: turn - side * (holdsWithBoth ? 25 : 10) + around(14 * unrest),
      rise: rise + around(8 * unrest),
      reach: reach + around(0.05 * unrest),
    });
    return {
      bend: bend + around(5 * unrest),
      turn,
      lean: around(6 * unrest),
      stance: {
        width: width + around(20 * unrest),
        shift: around(10 * unrest),
        stagger: around(20 * unrest),
        reach: within(0.9, 1),
      },
      racketArm: arm(1),
      freeArm: holdsWithBoth ? undefined : arm(-1),
    };
  };
}

function waiting(ready: () => Posture, fromMs: number, toMs: number): Keyframe[] {
  const keys: Keyframe[] = [];
  for (let ms = fromMs; ms < toMs - 150; ms += within(200, 450)) keys.push([ms, ready()]);
  return [...keys, [toMs, ready()]];
}

export function amidWaiting(ready: () => Posture, keys: Keyframe[]): Keyframe[] {
  const [startMs, endMs] = [keys[0][0] - 280, keys.at(-1)![0] + 280];
  return [
    ...waiting(ready, -POSED_MS, startMs),
    ...keys,
    ...waiting(ready, endMs, Math.max(endMs, POSED_MS)),
  ];
}

/** `side` is 1 for a ball to the right and -1 to the left. An `effort` of 1 is a full lunge. */
export function lunge(side: number, effort: number): Stance {
  return {
    width: within(30, 75) + 55 * effort,
    shift: side * (within(-4, 10) + within(8, 30) * effort),
    stagger: side * within(-25, 55),
    reach: within(0.86, 1),
  };
}

/** A push to one side and a few running steps, with the arms kept in. */
export function dash(ready: () => Posture, side: number, endMs: number): Keyframe[] {
  const strides = anyOf([3, 4, 6, 8]);
  const [turn, lean, strideMs] = [within(10, 95), within(3, 28), within(140, 200)];
  const pump = happens(0.5) ? within(10, 35) : 0;
  return Array.from({ length: strides }, (_, stride): Keyframe => {
    const posture = ready();
    const swing = Math.cos((stride * Math.PI) / 2);
    const heading = side * turn * (stride === 0 ? 0.5 : 1);
    const arm = (phase: number): Arm => ({
      heading: heading - 15 * phase,
      rise: -55 + phase * pump * swing,
      reach: within(0.5, 0.75),
    });
    return [
      endMs - (strides - 1 - stride) * strideMs,
      {
        bend: posture.bend,
        turn: heading,
        lean: side * lean,
        stance: {
          ...posture.stance,
          width: 45 - turn / 3 + swing * (40 + turn / 3),
          shift: side * lean * within(0.5, 1.5),
        },
        racketArm: arm(1),
        freeArm: pump ? arm(-1) : undefined,
      },
    ];
  });
}

/** A turn to watch a partner's ball, or a free arm put out for balance. */
function glance(ready: () => Posture): Keyframe[] {
  const turn = around(40);
  const balance = happens(0.4)
    ? { heading: -within(30, 110), rise: within(-65, -20), reach: within(0.7, 1) }
    : undefined;
  return [-within(50, 500), within(50, 500)].map((ms) => {
    const { racketArm, freeArm, ...posture } = ready();
    const arms = {
      racketArm: turned(racketArm, turn),
      freeArm: balance ?? (freeArm && turned(freeArm, turn)),
    };
    return [ms, { ...posture, ...arms, bend: posture.bend / 2, turn: posture.turn + turn }];
  });
}

export function posedFootwork(): Motion {
  const ready = anyReadyPosture();
  const keys = byWeight([
    [5, () => dash(ready, anyOf([-1, 1]), within(0, 1000))],
    [3, () => glance(ready)],
    [2, () => waiting(ready, -300, 300)],
  ])();
  return animate(amidWaiting(ready, keys));
}
