/** A right-handed player seen from behind, keyed by eye from how strokes are taught. No recording is in it. */
import { JOINT_LANDMARKS } from '@core/mirror/pose/readPose';
import { poseBetween } from '@core/mirror/pose/skeleton';
import { chunk, range } from 'es-toolkit';

/** In centimetres from the hips' middle: half the hips' width, then x and y of shoulders, elbows and wrists. */
const READY = [11, -19, -50, 19, -50, -27, -24, 27, -24, -14, -10, 14, -10];

/** Keyed by milliseconds from the impact. */
const SWINGS: Record<string, [number, number[]][]> = {
  forehand: [
    [-500, [6, -4, -49, 12, -51, 20, -44, 32, -34, 42, -48, 52, -50]],
    [-170, [8, -8, -51, 16, -47, 4, -42, 32, -24, 24, -46, 48, -6]],
    [0, [11, -17, -53, 20, -47, -34, -34, 40, -26, -26, -50, 64, -18]],
    [130, [11, -18, -50, 16, -52, -34, -28, 26, -56, -32, -48, 6, -72]],
    [330, [9, -16, -49, 10, -52, -30, -26, -14, -56, -38, -44, -36, -64]],
  ],
  backhand: [
    [-450, [4, -10, -51, 0, -48, -26, -28, -22, -28, -44, -24, -42, -20]],
    [-150, [4, -12, -50, 2, -48, -24, -24, -18, -24, -40, -2, -38, -4]],
    [0, [8, -16, -48, 10, -52, -32, -26, -16, -30, -48, -16, -42, -18]],
    [150, [11, -16, -52, 17, -50, -6, -58, 32, -46, 16, -74, 22, -72]],
    [350, [10, -12, -53, 18, -49, 16, -56, 42, -44, 32, -70, 34, -68]],
  ],
  serve: [
    [-900, [7, -10, -50, 10, -50, 6, -34, 18, -24, 26, -30, 28, -2]],
    [-450, [7, -8, -58, 12, -46, -8, -86, 34, -42, -2, -112, 38, -66]],
    [-170, [9, -14, -52, 14, -52, -24, -36, 34, -66, -8, -44, 24, -84]],
    [0, [11, -22, -44, 10, -62, -30, -20, 14, -92, -14, -24, 14, -118]],
    [200, [11, -24, -42, 10, -48, -36, -20, 20, -34, -26, -22, 6, -24]],
    [420, [9, -20, -44, 6, -42, -34, -24, -8, -18, -36, -34, -28, 0]],
  ],
  volley: [
    [-250, [10, -12, -49, 18, -51, -6, -28, 38, -32, 14, -36, 56, -52]],
    [0, [11, -17, -50, 19, -50, -26, -28, 38, -32, -12, -32, 54, -38]],
    [250, [11, -18, -50, 18, -49, -32, -28, 26, -28, -26, -28, 18, -24]],
  ],
  lowForehand: [
    [-220, [10, -4, -46, 27, -39, -18, -24, 41, -16, -16, -4, 58, 0]],
    [0, [10, 0, -44, 33, -34, -17, -24, 43, -11, -20, -3, 55, 8]],
    [280, [11, -6, -46, 30, -40, -20, -24, 34, -19, -18, -4, 30, -8]],
  ],
  lowBackhand: [
    [-220, [8, -26, -40, -3, -45, -36, -16, -24, -26, -48, -2, -43, -8]],
    [0, [8, -32, -35, -8, -41, -44, -13, -26, -19, -54, 4, -44, 2]],
    [280, [10, -28, -39, 3, -44, -46, -20, -2, -22, -60, -4, -10, -6]],
  ],
  wave: [-600, -300, 0, 300, 600].map((at, beat) => [
    at,
    [11, -19, -50, 19, -51, -24, -22, 44, -56, -24, 3, beat % 2 ? 58 : 34, -79],
  ]),
  stretch: [
    [-700, [11, -19, -51, 19, -51, -47, -50, 47, -50, -72, -52, 72, -52]],
    [-200, [11, -18, -54, 18, -54, -22, -82, 22, -82, -8, -104, 8, -104]],
    [300, [11, -18, -54, 18, -54, -22, -82, 22, -82, -8, -104, 8, -104]],
  ],
  pickUp: [
    [-250, [11, -17, -8, 20, -2, -26, 16, 21, 26, -22, 38, 20, 51]],
    [150, [11, -17, -4, 20, 4, -26, 20, 21, 32, -22, 40, 19, 57]],
  ],
  rest: [],
};

export const SWING_MS = 3000;
export const IMPACT_MS = 1600;

function poseOf([hip, ...upperBody]: number[]) {
  const legs = [-hip, 0, hip, 0, -hip - 9, 43, hip + 9, 43, -26, 86, 26, 86];
  return chunk([...upperBody, ...legs], 2).map(([x, y]) => ({ x, y }));
}

/** The pose at a moment of an endless round of these swings. */
export function poseAt(swings: string[], t: number) {
  const swing = SWINGS[swings[Math.floor(t / SWING_MS) % swings.length]];
  const keys: typeof swing = [
    [-IMPACT_MS, READY],
    [-1200, READY],
    ...swing,
    [1000, READY],
    [SWING_MS, READY],
  ];
  const at = (t % SWING_MS) - IMPACT_MS;
  const next = keys.findIndex(([keyAt]) => keyAt > at);
  const [[fromAt, from], [toAt, to]] = keys.slice(next - 1);
  return poseBetween(poseOf(from), poseOf(to), (at - fromAt) / (toAt - fromAt));
}

export function play(swings: string[], framesPerSecond = 30) {
  return range((swings.length * SWING_MS * framesPerSecond) / 1000)
    .map((frame) => (frame * 1000) / framesPerSecond)
    .map((t) => ({ t, joints: poseAt(swings, t) }));
}

/** That pose, as the pose model would give it. */
export function landmarksAt(swings: string[], t: number): Float32Array {
  const landmarks = new Float32Array(195).fill(128);
  for (const [joint, { x, y }] of poseAt(swings, t).entries()) {
    landmarks.set([128 + x, 128 + y], 5 * JOINT_LANDMARKS[joint]);
  }
  // The body's edge, placed so that the crop keeps its size.
  landmarks[5 * 34] = 128 + 102.4;
  return landmarks;
}
