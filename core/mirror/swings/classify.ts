/** The trained network's view of a window, and of a run of windows. */
import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Point } from '../geometry';
import { STROKE_TYPES, type Stroke, type StrokeCounts } from '../strokes';
import { CLASSES, featuresOf } from './features';
import { runNetwork, type Layer } from './network';
import trained from './weights.json';

export interface Reading {
  t: number;
  /** That the racket meets the ball about now. */
  strokeChance: number;
  chances: Float32Array;
}

export interface Swing extends Stroke {
  /** The sum of its readings' chances: about 5 for a clear stroke. */
  evidence: number;
}

const LAYERS: Layer[] = trained.layers.map(({ unit, weights, ...shape }) => ({
  ...shape,
  weights: Float32Array.from(weights, (weight) => weight * unit),
}));

/** Training shows every type equally often, but on a court a short swing is seldom a volley. */
const PRIOR: StrokeCounts = {
  forehand: 1,
  backhand: 1,
  serve: 1,
  volley: 0.3,
};

export function readWindow(t: number, poses: Point[][]): Reading {
  const chances = runNetwork(LAYERS, featuresOf(poses))[LAYERS.length];
  return { t, chances, strokeChance: 1 - chances[CLASSES.indexOf('none')] };
}

export function swingFrom(readings: Reading[]): Swing {
  const evidence = sumBy(readings, ({ strokeChance }) => strokeChance);
  return {
    t: sumBy(readings, ({ t, strokeChance }) => t * strokeChance) / evidence,
    type: maxBy(
      STROKE_TYPES,
      (type) => PRIOR[type] * sumBy(readings, ({ chances }) => chances[CLASSES.indexOf(type)]),
    ),
    evidence,
  };
}
