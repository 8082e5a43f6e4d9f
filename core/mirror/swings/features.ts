/** What the network is shown of each pose, free of the player's place and size. */
import { distance, type Point } from '../geometry';
import {
  ANKLE,
  bodyLength,
  ELBOW,
  HIP,
  KNEE,
  middleOf,
  RIGHT,
  SHOULDER,
  WRIST,
} from '../pose/skeleton';
import { STROKE_TYPES } from '../strokes';

export const STEP_MS = 1000 / 15;
export const STEPS_EACH_SIDE = 13;
export const WINDOW_STEPS = 2 * STEPS_EACH_SIDE + 1;

export const CLASSES = [...STROKE_TYPES, 'none'] as const;
export type SwingClass = (typeof CLASSES)[number];

const LINES = [
  [SHOULDER, SHOULDER + RIGHT],
  [HIP, HIP + RIGHT],
  [WRIST, WRIST + RIGHT],
  [ELBOW, WRIST],
  [ELBOW + RIGHT, WRIST + RIGHT],
  [SHOULDER + RIGHT, WRIST + RIGHT],
];
const ARM_JOINTS = [ELBOW, ELBOW + RIGHT, WRIST, WRIST + RIGHT];
const LEG_JOINTS = [KNEE, KNEE + RIGHT, ANKLE, ANKLE + RIGHT];
/** Those, the trunk, a mark that the player is in sight, and the racket arm's reach. A multiple of 4 trains twice as fast. */
export const FEATURES_PER_STEP = 2 * (LINES.length + ARM_JOINTS.length + LEG_JOINTS.length + 1) + 2;
/** They come last. */
export const LEG_FEATURES = 2 * LEG_JOINTS.length;

export const OUT_OF_SIGHT: number[] = Array(FEATURES_PER_STEP).fill(0);

const UNITS_PER_BODY = 5;
/** The player's size is the mean of about this many steps. */
const SIZE_STEPS = 10;

/** Takes the poses of a right-handed player, one a step. */
export function featureReader(): (joints: Point[]) => number[] {
  let size = 0;
  let steps = 0;
  return (joints) => {
    size += (bodyLength(joints) - size) / Math.min(++steps, SIZE_STEPS);
    const scale = UNITS_PER_BODY / size;
    const features = [1, distance(joints[SHOULDER + RIGHT], joints[WRIST + RIGHT]) * scale];
    const addLine = (from: Point, to: Point): void =>
      void features.push((to.x - from.x) * scale, (to.y - from.y) * scale);
    const [neck, pelvis] = [middleOf(joints, SHOULDER), middleOf(joints, HIP)];
    addLine(neck, pelvis);
    for (const joint of ARM_JOINTS) addLine(neck, joints[joint]);
    for (const [from, to] of LINES) addLine(joints[from], joints[to]);
    for (const joint of LEG_JOINTS) addLine(pelvis, joints[joint]);
    return features;
  };
}
