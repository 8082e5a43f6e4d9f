/** The capture has no sliced backhands. One is a backhand volley whose arm sweeps on, out to the side. */
import { ELBOW, RIGHT, SHOULDER, WRIST } from '@core/mirror/pose/skeleton';
import { clamp, meanBy } from 'es-toolkit';
import { within } from './random';
import { bodyAt, mixed, type Body, type Take, type Vector } from './motionCapture';

const UPPER_ARM_CM = 23;
const ARM_CM = 47;
const WIDE_FINISH_CM = 30;

/** How far right of its shoulder the racket hand usually is, some frames after the impact. */
function reachAt(take: Take, framesAfter: number): number {
  return meanBy(take.strokes, (frame) => {
    const body = bodyAt(take, frame + framesAfter);
    return body[WRIST + RIGHT][0] - body[SHOULDER + RIGHT][0];
  });
}

export function isBackhandVolley(take: Take): boolean {
  return take.type === 'volley' && take.hand === 'right' && reachAt(take, -4) < 0;
}

/** Such volleys would teach the network to take every slice for one. */
export function looksLikeSlices(take: Take): boolean {
  return isBackhandVolley(take) && reachAt(take, 9) > WIDE_FINISH_CM;
}

/** Draws one finish, and applies it to a body some frames after the impact. */
export function sliceFinish(): (body: Body, framesAfter: number) => Body {
  const rise = within(-0.3, 0.55);
  const [dipFrames, sweepFrames] = [within(0, 4), within(5, 10)];
  return (body, framesAfter) => {
    const [x, y, z] = body[SHOULDER + RIGHT];
    const out = (cm: number): Vector => [x + cm * Math.cos(rise), y + cm * Math.sin(rise), z];
    const share = clamp((framesAfter - dipFrames) / sweepFrames, 0, 1);
    return body
      .with(ELBOW + RIGHT, mixed(body[ELBOW + RIGHT], out(UPPER_ARM_CM), share))
      .with(WRIST + RIGHT, mixed(body[WRIST + RIGHT], out(ARM_CM), share));
  };
}
