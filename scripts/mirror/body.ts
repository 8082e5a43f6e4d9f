/** Bodies in space, and the arithmetic on them. */
import { RIGHT, twinOf } from '@core/mirror/pose/skeleton';
import { clamp } from 'es-toolkit';

/** In centimetres: right, up, and toward the camera behind the player. */
export type Vector = [x: number, y: number, z: number];
export type Body = Vector[];
/** A right-handed player, by milliseconds from the impact if there is one. */
export type Motion = (ms: number) => Body;

export const FRAME_MS = 1000 / 30;

export const plus = (a: Vector, b: Vector, times: number = 1): Vector => [
  a[0] + b[0] * times,
  a[1] + b[1] * times,
  a[2] + b[2] * times,
];
export const minus = (a: Vector, b: Vector): Vector => plus(a, b, -1);
export const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const mixed = (from: Vector, to: Vector, share: number): Vector =>
  plus(from, minus(to, from), share);
export const centreOf = (body: Body, pair: number): Vector =>
  mixed(body[pair], body[pair + RIGHT], 0.5);

/** The point that lies so far from another, in a direction of any length. */
export const along = (from: Vector, direction: Vector, cm: number): Vector =>
  plus(from, direction, cm / (Math.sqrt(dot(direction, direction)) || 1));

const sin = (degrees: number): number => Math.sin((degrees * Math.PI) / 180);
const cos = (degrees: number): number => sin(degrees + 90);

/** In degrees: bends forward, then turns to the right, then leans to the right. */
export function rotation(bend: number, turn: number, lean: number): (vector: Vector) => Vector {
  const [sinBend, sinTurn, sinLean] = [sin(bend), sin(turn), sin(lean)];
  const [cosBend, cosTurn, cosLean] = [cos(bend), cos(turn), cos(lean)];
  return (vector) => {
    const up = vector[1] * cosBend + vector[2] * sinBend;
    const near = vector[2] * cosBend - vector[1] * sinBend;
    const right = vector[0] * cosTurn - near * sinTurn;
    return [
      right * cosLean + up * sinLean,
      up * cosLean - right * sinLean,
      vector[0] * sinTurn + near * cosTurn,
    ];
  };
}

export const bodyBetween = (from: Body, to: Body, share: number): Body =>
  from.map((joint, index) => mixed(joint, to[index], share));

export function withOtherHand(motion: Motion): Motion {
  return (ms) =>
    motion(ms).map((_, joint, body) => {
      const twin = body[twinOf(joint)];
      return [-twin[0], twin[1], twin[2]];
    });
}

/** Plays a recording from one of its frames. At either end it turns back, so that it never freezes. */
export function replay(frames: Body[], start: number): Motion {
  const last = frames.length - 1;
  return (ms) => {
    const at = clamp(last - Math.abs(last - Math.abs(start + ms / FRAME_MS)), 0, last);
    return bodyBetween(frames[Math.floor(at)], frames[Math.ceil(at)], at % 1);
  };
}
