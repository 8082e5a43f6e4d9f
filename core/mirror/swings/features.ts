/** What the network is shown: a second of the upper body, free of the player's place and size. */
import { median } from 'es-toolkit/math';
import type { Point } from '../geometry';
import { bodyLength, ELBOW, HIP, middleOf, RIGHT, SHOULDER, WRIST } from '../pose/skeleton';
import { STROKE_TYPES } from '../strokes';

export const STEP_MS = 1000 / 15;
export const STEPS_EACH_SIDE = 7;
export const WINDOW_STEPS = 2 * STEPS_EACH_SIDE + 1;

export const CLASSES = [...STROKE_TYPES, 'none'] as const;
export type SwingClass = (typeof CLASSES)[number];

// The legs are left out: footwork in a studio says nothing of footwork on a court.
const LINES = [
  [SHOULDER, SHOULDER + RIGHT],
  [HIP, HIP + RIGHT],
  [WRIST, WRIST + RIGHT],
  [ELBOW + RIGHT, WRIST + RIGHT],
];
const ARM_JOINTS = [ELBOW, ELBOW + RIGHT, WRIST, WRIST + RIGHT];
export const FEATURES_PER_STEP = 2 * (LINES.length + ARM_JOINTS.length + 1);

const UNITS_PER_BODY = 5;

/** Takes the window's poses, one a step, of a right-handed player. */
export function featuresOf(poses: Point[][]): Float32Array {
  const scale = UNITS_PER_BODY / median(poses.map(bodyLength));
  const features = new Float32Array(poses.length * FEATURES_PER_STEP);
  let next = 0;
  const addLine = (from: Point, to: Point): void => {
    features[next++] = (to.x - from.x) * scale;
    features[next++] = (to.y - from.y) * scale;
  };
  for (const joints of poses) {
    const neck = middleOf(joints, SHOULDER);
    addLine(neck, middleOf(joints, HIP));
    for (const joint of ARM_JOINTS) addLine(neck, joints[joint]);
    for (const [from, to] of LINES) addLine(joints[from], joints[to]);
  }
  return features;
}
