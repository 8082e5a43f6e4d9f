/** The capture has no sliced backhands. One is a backhand volley whose arm sweeps on, out to the side. */
import { ELBOW, RIGHT, SHOULDER, WRIST } from '@core/mirror/pose/skeleton';
import { clamp, meanBy } from 'es-toolkit';
import { within } from './dice';
import { bodyAt, mixed, type Body, type Take, type Vector } from './motionCapture';

const UPPER_ARM_CM = 23;
const ARM_CM = 47;

export function isBackhandVolley(take: Take): boolean {
  const reach = meanBy(take.strokes, (frame) => {
    const body = bodyAt(take, frame - 4);
    return body[WRIST + RIGHT][0] - body[SHOULDER + RIGHT][0];
  });
  return take.type === 'volley' && take.hand === 'right' && reach < 0;
}

/** Draws one finish, and applies it to a body some frames after the impact. */
export function sliceFinish(): (body: Body, framesAfter: number) => Body {
  const rise = within(-0.35, 0.45);
  const sweepFrames = within(7, 13);
  return (body, framesAfter) => {
    const [x, y, z] = body[SHOULDER + RIGHT];
    const out = (cm: number): Vector => [x + cm * Math.cos(rise), y + cm * Math.sin(rise), z];
    const share = clamp(framesAfter / sweepFrames, 0, 1);
    return body
      .with(ELBOW + RIGHT, mixed(body[ELBOW + RIGHT], out(UPPER_ARM_CM), share))
      .with(WRIST + RIGHT, mixed(body[WRIST + RIGHT], out(ARM_CM), share));
  };
}
