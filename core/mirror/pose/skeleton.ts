import { between, distance, type Point } from '../geometry';

/** Where each pair of joints starts in a pose: the left one, then the right. */
export const SHOULDER = 0;
export const ELBOW = 2;
export const WRIST = 4;
export const HIP = 6;
export const KNEE = 8;
export const ANKLE = 10;
export const JOINT_COUNT = 12;
export const RIGHT = 1;

export interface PoseFrame {
  /** In milliseconds. */
  t: number;
  joints: Point[];
}

type Bone = [from: number, to: number];

const onBothSides = (from: number, to: number): Bone[] => [
  [from, to],
  [from + RIGHT, to + RIGHT],
];

const UPRIGHT_BONES = [
  ...onBothSides(SHOULDER, HIP),
  ...onBothSides(HIP, KNEE),
  ...onBothSides(KNEE, ANKLE),
];

export const BONES: Bone[] = [
  [SHOULDER, SHOULDER + RIGHT],
  [HIP, HIP + RIGHT],
  ...onBothSides(SHOULDER, ELBOW),
  ...onBothSides(ELBOW, WRIST),
  ...UPRIGHT_BONES,
];

export function twinOf(joint: number): number {
  return joint ^ RIGHT;
}

export function middleOf(joints: Point[], pair: number): Point {
  return between(joints[pair], joints[pair + RIGHT]);
}

/** From shoulder to ankle along the body, which turning and crouching hardly change. */
export function bodyLength(joints: Point[]): number {
  return UPRIGHT_BONES.reduce((sum, [from, to]) => sum + distance(joints[from], joints[to]), 0) / 2;
}

/** The same movement, made with the other hand. */
export function mirrored(joints: Point[]): Point[] {
  return joints.map((_, joint) => ({ x: -joints[twinOf(joint)].x, y: joints[twinOf(joint)].y }));
}

export function poseBetween(from: Point[], to: Point[], share: number): Point[] {
  return from.map((joint, index) => between(joint, to[index], share));
}
