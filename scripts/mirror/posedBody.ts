/** Builds a body from a few angles, and a movement from a few such bodies. */
import { sortBy } from 'es-toolkit';
import {
  along,
  bodyBetween,
  dot,
  minus,
  mixed,
  plus,
  rotation,
  type Body,
  type Motion,
  type Vector,
} from './body';

/** Where the hand is from its shoulder. */
export interface Arm {
  /** Degrees to the right of the net's direction. */
  heading: number;
  /** Degrees above level. */
  rise: number;
  /** 1 is a straight arm. */
  reach: number;
}

export const turned = (arm: Arm, by: number): Arm => ({ ...arm, heading: arm.heading + by });

/** In centimetres. */
export interface Stance {
  width: number;
  /** How far right of the feet's middle the hips are. */
  shift: number;
  /** How much nearer the net the left foot is. */
  stagger: number;
  /** Of the straighter leg. */
  reach: number;
  /** How high the right foot is. */
  kick?: number;
}

/** The trunk's angles are those of `rotation`. */
export interface Posture {
  bend: number;
  turn: number;
  lean: number;
  stance: Stance;
  racketArm: Arm;
  /** Without it, the free hand is on the racket. */
  freeArm?: Arm;
}

export type Keyframe = [ms: number, posture: Posture];

/** A posed movement runs this long to each side of its middle. */
export const POSED_MS = 2200;

const ARM_CM = 54;
const LEG_CM = 84;
const HIPS_SHARE_OF_TURN = 0.65;

export const arm = (heading: number, rise: number, reach: number): Arm => ({
  heading,
  rise,
  reach,
});

/** The elbow or knee between a limb's ends, bent toward a direction. */
function middleJoint(root: Vector, end: Vector, limbCm: number, toward: Vector): Vector {
  const line = minus(end, root);
  const outward = plus(toward, line, -dot(toward, line) / dot(line, line));
  return along(
    mixed(root, end, 0.5),
    outward,
    Math.sqrt(Math.max(0, limbCm ** 2 - dot(line, line))) / 2,
  );
}

function wristOf(shoulder: Vector, { heading, rise, reach }: Arm): Vector {
  return plus(shoulder, rotation(-rise, heading, 0)([0, 0, -ARM_CM]), reach);
}

function anklesOf({ width, shift, stagger, reach, kick = 0 }: Stance): Vector[] {
  const sideways = Math.abs(width) / 2 + Math.abs(shift) - 10;
  const drop = Math.sqrt(
    Math.max(35 ** 2, (reach * LEG_CM) ** 2 - sideways ** 2 - (stagger / 2) ** 2),
  );
  return [
    [-width / 2 - shift, -drop, -stagger / 2],
    [width / 2 - shift, kick - drop, stagger / 2],
  ];
}

function bodyOf({ bend, turn, lean, stance, racketArm, freeArm }: Posture): Body {
  const withTrunk = rotation(bend, turn, lean);
  const withHips = rotation(0, HIPS_SHARE_OF_TURN * turn, lean / 2);
  const sides = [-1, 1];
  const shoulders = sides.map((side) => withTrunk([18 * side, 50, 0]));
  const hips = sides.map((side) => withHips([10 * side, 0, 0]));
  const racketHand = wristOf(shoulders[1], racketArm);
  const freeHand = freeArm
    ? wristOf(shoulders[0], freeArm)
    : plus(racketHand, withTrunk([-9, 3, 0]));
  const wrists = [freeHand, racketHand];
  const ankles = anklesOf(stance);
  const elbows = sides.map((side, at) =>
    middleJoint(shoulders[at], wrists[at], ARM_CM, withTrunk([0.6 * side, -1, 0.4])),
  );
  const knees = sides.map((side, at) =>
    middleJoint(hips[at], ankles[at], LEG_CM, withHips([0.45 * side, 0, -1])),
  );
  return [...shoulders, ...elbows, ...wrists, ...hips, ...knees, ...ankles];
}

export function animate(keyframes: Keyframe[]): Motion {
  const keys = sortBy(keyframes, [([ms]) => ms]).map(([ms, posture]) => ({
    ms,
    body: bodyOf(posture),
  }));
  return (ms) => {
    const next = keys.findIndex((key) => key.ms > ms);
    if (next <= 0) return keys.at(next)!.body;
    const [from, to] = [keys[next - 1], keys[next]];
    const share = (ms - from.ms) / (to.ms - from.ms);
    const eased = share * share * (3 - 2 * share);
    return bodyBetween(from.body, to.body, (share + eased) / 2);
  };
}
