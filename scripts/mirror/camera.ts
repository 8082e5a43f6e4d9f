import type { Point } from '@core/mirror/geometry';
import type { Body } from './motionCapture';

/** In degrees: round the player from straight behind, above them, and off level. */
export interface CameraAngle {
  side: number;
  height: number;
  tilt: number;
}

function turned(a: number, b: number, degrees: number): [number, number] {
  const sin = Math.sin((degrees * Math.PI) / 180);
  const cos = Math.cos((degrees * Math.PI) / 180);
  return [a * cos - b * sin, a * sin + b * cos];
}

/** The body as a camera some metres away sees it. */
export function film(body: Body, { side, height, tilt }: CameraAngle): Point[] {
  return body.map(([right, up, near]) => {
    const [across, depth] = turned(right, near, side);
    const [raised] = turned(up, depth, height);
    const [x, y] = turned(across, -raised, tilt);
    return { x, y };
  });
}
