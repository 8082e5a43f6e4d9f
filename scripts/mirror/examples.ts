/** Films a movement as a pose model would see it, and cuts training windows from the film. */
import {
  featureReader,
  LEG_FEATURES,
  OUT_OF_SIGHT,
  STEP_MS,
  STEPS_EACH_SIDE,
  type SwingClass,
} from '@core/mirror/swings/features';
import { range } from 'es-toolkit';
import { film } from './camera';
import type { Movement } from './movements';
import { byAnotherPlayer } from './otherBodies';
import { scrambled, withPoseFaults } from './poseFaults';
import { around, happens, within } from './random';

export interface Example extends Pick<Movement, 'label' | 'onMistaken'> {
  /** The features of each step. */
  steps: number[][];
}

/** A window shows a stroke when its middle is this near the impact, and none when it is off time. */
const ON_TIME_STEPS = 2;
const OFF_TIME_STEPS = 5;
const FURTHEST_STEPS = 12;

const wholeWithin = (least: number, most: number): number => Math.floor(within(least, most + 1));

/** Before and after a window's middle. The player may come into sight late, leave it early, or both. */
function stepsInSight(): [number, number] {
  if (happens(0.45)) return [STEPS_EACH_SIDE, STEPS_EACH_SIDE];
  const length = wholeWithin(9, 22);
  const before = wholeWithin(0, length);
  return [before, length - before];
}

function filmedFeatures({ label, motion, side }: Movement, steps: number[]): number[][] {
  const bodyAt = byAnotherPlayer(motion);
  const [height, tilt, phase] = [within(-5, 32), around(4), within(-0.5, 0.5)];
  const [turn, sway] = [around(14), around(happens(0.3) ? 18 : 5)];
  const poses = steps.map((step) => {
    const drift = Math.sin(step / 8);
    return film(bodyAt((step + phase) * STEP_MS), {
      side: side + turn * drift,
      height,
      tilt: tilt + sway * drift,
    });
  });
  const spoil = label === 'none' && happens(0.04) ? scrambled : withPoseFaults;
  const features = spoil(poses).map(featureReader());
  // Without this dropout the network leans on footwork, which differs from court to court.
  return happens(0.5) ? features.map((step) => step.fill(0, -LEG_FEATURES)) : features;
}

/** Two windows at the impact, and one each in the backswing and follow-through, which must not count. */
export function examplesOf(movement: Movement): Example[] {
  const early = -wholeWithin(OFF_TIME_STEPS, FURTHEST_STEPS);
  const late = wholeWithin(OFF_TIME_STEPS, FURTHEST_STEPS);
  const first = early - STEPS_EACH_SIDE;
  const features = filmedFeatures(movement, range(first, late + STEPS_EACH_SIDE + 1));

  function windowAt(middle: number, label: SwingClass): Example {
    const [before, after] = stepsInSight();
    const steps = range(-STEPS_EACH_SIDE, STEPS_EACH_SIDE + 1).map((step) =>
      step < -before || step > after ? OUT_OF_SIGHT : features[middle + step - first],
    );
    return { steps, label, onMistaken: movement.onMistaken };
  }

  return [
    windowAt(early, 'none'),
    windowAt(wholeWithin(-ON_TIME_STEPS, 0), movement.label),
    windowAt(wholeWithin(0, ON_TIME_STEPS), movement.label),
    windowAt(late, 'none'),
  ];
}
