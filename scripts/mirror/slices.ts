/** The capture has no sliced backhands. One is a backhand volley whose arm sweeps on, out to the side. */
import { ELBOW, RIGHT, SHOULDER, WRIST } from '@core/mirror/pose/skeleton';
import { clamp, meanBy } from 'es-toolkit';
import { within } from './random';
import { mixed, replay, type Motion, type Vector } from './body';
import type { Take } from './motionCapture';

const UPPER_ARM_CM = 23;
const ARM_CM = 47;
const WIDE_FINISH_CM = 30;

/** How far right of its shoulder the racket hand usually is, some time after the impact. */
function reachAt(take: Take, ms: number): number {
  return meanBy(take.strokes, (frame) => {
    const body = replay(take.frames, frame)(ms);
    return body[WRIST + RIGHT][0] - body[SHOULDER + RIGHT][0];
  });
}

export function isBackhandVolley(take: Take): boolean {
  return take.type === 'volley' && take.hand === 'right' && reachAt(take, -133) < 0;
}

/** Such volleys would teach the network to take every slice for one. */
export function looksLikeSlices(take: Take): boolean {
  return isBackhandVolley(take) && reachAt(take, 300) > WIDE_FINISH_CM;
}

export function sliced(volley: Motion): Motion {
  const rise = within(-0.3, 0.55);
  const [dipMs, sweepMs] = [within(0, 130), within(170, 330)];
  return (ms) => {
    const body = volley(ms);
    const [x, y, z] = body[SHOULDER + RIGHT];
    const out = (cm: number): Vector => [x + cm * Math.cos(rise), y + cm * Math.sin(rise), z];
    const share = clamp((ms - dipMs) / sweepMs, 0, 1);
    return body
      .with(ELBOW + RIGHT, mixed(body[ELBOW + RIGHT], out(UPPER_ARM_CM), share))
      .with(WRIST + RIGHT, mixed(body[WRIST + RIGHT], out(ARM_CM), share));
  };
}
