/** The trained network's view of a window, and of a run of windows. */
import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { STROKE_TYPES, type Stroke, type StrokeCounts } from '../strokes';
import { CLASSES, OUT_OF_SIGHT } from './features';
import { openNetwork } from './network';
import trained from './weights.json';

export interface Reading {
  t: number;
  /** That the racket meets the ball about now. */
  strokeChance: number;
  chances: number[];
}

export interface Swing extends Stroke {
  /** The sum of its readings' chances: about 7 for a clear stroke. */
  evidence: number;
}

/** Training shows volleys most, but on a court they are the rarer stroke. */
const PRIOR: StrokeCounts = {
  forehand: 1,
  backhand: 1,
  serve: 1,
  volley: 0.4,
};

/** Takes each step's features, with the time of the middle of the window that they end. */
export function stepReader(): (t: number, features: number[]) => Reading {
  const network = openNetwork(trained.layers);
  network(OUT_OF_SIGHT);
  return (t, features) => {
    const chances = network(features);
    return { t, chances, strokeChance: 1 - chances[CLASSES.indexOf('none')] };
  };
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
