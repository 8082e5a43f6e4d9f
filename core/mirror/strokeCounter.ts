/** Decides which swings were strokes. A sound can time a swing or vouch for it, and no more. */
import { minBy } from 'es-toolkit/array';
import type { PoseFrame } from './pose/skeleton';
import type { Hand, Stroke } from './strokes';
import { swingFinder, type SwingFinder } from './swings/swingFinder';

const SURE_EVIDENCE = 1.5;
const DOUBTFUL_EVIDENCE = 0.8;
const IMPACT_REACH_MS = 200;
const IMPACTS_KEPT = 50;

export interface StrokeCounter extends SwingFinder {
  hearImpact: (t: number) => void;
}

export function strokeCounter(hand: Hand, onStroke: (stroke: Stroke) => void): StrokeCounter {
  let impacts: number[] = [];

  const finder = swingFinder(hand, ({ t, type, evidence }) => {
    const gapTo = (impact: number): number => Math.abs(impact - t);
    const heardAt = minBy(
      impacts.filter((impact) => gapTo(impact) <= IMPACT_REACH_MS),
      gapTo,
    );
    const needed = heardAt === undefined ? SURE_EVIDENCE : DOUBTFUL_EVIDENCE;
    if (evidence >= needed) onStroke({ t: Math.round(heardAt ?? t), type });
  });

  return { ...finder, hearImpact: (t) => void (impacts = [...impacts, t].slice(-IMPACTS_KEPT)) };
}

/** The strokes in a recording, found by the code that a live session runs. */
export function findStrokes(frames: PoseFrame[], hand: Hand): Stroke[] {
  const strokes: Stroke[] = [];
  const counter = strokeCounter(hand, (stroke) => strokes.push(stroke));
  for (const frame of frames) counter.see(frame);
  counter.flush();
  return strokes;
}
