/** Draws endless training windows from a few minutes of motion capture. */
import { mirrored } from '@core/mirror/pose/skeleton';
import { STROKE_TYPES } from '@core/mirror/strokes';
import {
  featuresOf,
  STEP_MS,
  STEPS_EACH_SIDE,
  WINDOW_STEPS,
  type SwingClass,
} from '@core/mirror/swings/features';
import { clamp, groupBy, range } from 'es-toolkit';
import { film } from './camera';
import { anyOf, around, happens, within } from './random';
import { bodyAt, FRAME_MS, type Take } from './motionCapture';
import { anotherBody } from './otherBodies';
import { scrambled, withPoseFaults } from './poseFaults';
import { isBackhandVolley, looksLikeSlices, sliceFinish } from './slices';

export interface Example {
  features: Float32Array;
  label: SwingClass;
}

/** A window shows a stroke when its middle is this near the impact, and none from twice as far. */
const ON_TIME_STEPS = 2;
const IDLE_FRAMES = 30;

/** From steps to frames, both counted from the impact. In a match the swing is quicker than in a studio. */
function anyTempo(label: SwingClass): (steps: number) => number {
  const pace = happens(0.1) ? within(0.4, 1) : 1;
  const [before, after] = [within(0.6, 1.4), within(0.6, 1.4)];
  const whip = within(0, label === 'volley' ? 0.5 : 2);
  return (steps) =>
    ((steps * (steps < 0 ? before : after) + whip * Math.tanh(steps / 2)) * pace * STEP_MS) /
    FRAME_MS;
}

/** The window's steps. The player may come into sight late or leave it early. */
function stepsInSight(): number[] {
  const first = happens(0.15) ? -within(0, STEPS_EACH_SIDE) : -STEPS_EACH_SIDE;
  const last = happens(0.15) ? within(0, STEPS_EACH_SIDE) : STEPS_EACH_SIDE;
  return range(WINDOW_STEPS).map((step) => clamp(step - STEPS_EACH_SIDE, first, last));
}

interface Moment {
  take: Take;
  label: SwingClass;
  frame: number;
  /** Steps from that frame to the window's middle. */
  offset: number;
  /** Far from any stroke, so that it may be seen from any side. */
  isIdle?: boolean;
  finish?: ReturnType<typeof sliceFinish>;
}

function exampleOf({
  take,
  label,
  frame,
  offset,
  isIdle,
  finish = (body) => body,
}: Moment): Example {
  const tempo = anyTempo(take.type);
  const reshape = anotherBody();
  const side = isIdle && happens(0.5) ? within(-180, 180) : around(18);
  // Nobody in the capture runs or lunges for a ball.
  const lean = (isIdle || take.type.endsWith('hand')) && happens(0.35) ? 18 : 5;
  const [height, tilt] = [within(-5, 30), around(lean)];
  const [turn, sway] = [around(20), around(1.6 * lean)];
  const isFlipped = isIdle ? happens(0.5) : take.hand === 'left';
  const poses = stepsInSight().map((step) => {
    const drift = step / (WINDOW_STEPS - 1);
    const framesAfter = tempo(step + offset);
    const body = reshape(finish(bodyAt(take, frame + framesAfter), framesAfter), drift + 0.5);
    const joints = film(body, { side: side + turn * drift, height, tilt: tilt + sway * drift });
    return isFlipped ? mirrored(joints) : joints;
  });
  const spoil = isIdle && happens(0.05) ? scrambled : withPoseFaults;
  return { features: featuresOf(spoil(poses)), label };
}

function idleMoments(take: Take): Moment[] {
  const swings = [...take.strokes, ...take.unclear];
  return range(IDLE_FRAMES / 2, take.frames.length - IDLE_FRAMES / 2)
    .filter((frame) => swings.every((swing) => Math.abs(swing - frame) >= IDLE_FRAMES))
    .map((frame) => ({ take, label: 'none', frame, offset: 0, isIdle: true }));
}

/** At a stroke's impact, or in its backswing or follow-through, where nothing must be counted. */
function nearStroke(take: Take, type: SwingClass): Moment {
  const frame = anyOf(take.strokes);
  return happens(0.6)
    ? { take, frame, label: type, offset: within(-ON_TIME_STEPS, ON_TIME_STEPS) }
    : { take, frame, label: 'none', offset: anyOf([-1, 1]) * within(2 * ON_TIME_STEPS, 12) };
}

export function exampleSource(takes: Take[]): () => Example {
  const takesByType = groupBy(
    takes.filter((take) => !looksLikeSlices(take)),
    ({ type }) => type,
  );
  const backhandVolleys = takes.filter(isBackhandVolley);
  const idle = takes.flatMap(idleMoments);

  function anyMoment(): Moment {
    if (happens(0.25)) return anyOf(idle);
    if (happens(0.08))
      return { ...nearStroke(anyOf(backhandVolleys), 'backhand'), finish: sliceFinish() };
    const type = anyOf(STROKE_TYPES);
    return nearStroke(anyOf(takesByType[type]), type);
  }

  return () => exampleOf(anyMoment());
}
