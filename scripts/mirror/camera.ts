import type { Point } from '@core/mirror/geometry';
import { rotation, type Body } from './body';

/** In degrees: round the player from straight behind, above them, and off level. */
export interface CameraAngle {
  side: number;
  height: number;
  tilt: number;
}

/** The body as a camera some metres away sees it. */
export function film(body: Body, { side, height, tilt }: CameraAngle): Point[] {
  const [circle, lookDown] = [rotation(0, side, 0), rotation(-height, 0, tilt)];
  return body.map((joint) => {
    const seen = lookDown(circle(joint));
    return { x: seen[0], y: -seen[1] };
  });
}
