/** Decides which swings were strokes, from how sure the network is, the rally so far and the sound. */
import type { PoseFrame } from './pose/skeleton';
import { openHearing } from './sound/hearing';
import type { Sound } from './sound/impacts';
import { withoutPracticeSwings } from './sound/practiceSwings';
import type { Hand, Stroke } from './strokes';
import { swingFinder, type SwingFinder } from './swings/swingFinder';

const SURE_EVIDENCE = 2.5;
/** Less is enough for a swing that was heard to hit, or that comes when the ball is due back. */
const EVIDENCE_IF_HEARD = 1.2;
const EVIDENCE_IF_DUE = 0.5;
const IMPACT_REACH_MS = 200;
const SOONEST_RETURN_MS = 1100;
const LATEST_RETURN_MS = 3500;

export interface StrokeCounter extends SwingFinder {
  hear: (sound: Sound) => void;
}

export function strokeCounter(hand: Hand, onStroke: (stroke: Stroke) => void): StrokeCounter {
  const hearing = openHearing();
  const count = withoutPracticeSwings(hearing, onStroke);
  let lastSureT = -Infinity;

  const finder = swingFinder(hand, ({ t, type, evidence }) => {
    const impact = hearing.impactNear(t, IMPACT_REACH_MS);
    const isBallDue = t - lastSureT >= SOONEST_RETURN_MS && t - lastSureT <= LATEST_RETURN_MS;
    const isSure = evidence >= SURE_EVIDENCE;
    const isVouchedFor =
      (isBallDue && evidence >= EVIDENCE_IF_DUE) || (impact && evidence >= EVIDENCE_IF_HEARD);
    if (!isSure && !isVouchedFor) return;
    const wasCounted = count({ t: Math.round(impact?.t ?? t), type });
    if (isSure && wasCounted) lastSureT = t;
  });

  return { ...finder, hear: hearing.hear };
}

/** The strokes in a recording, found by the code that a live session runs. */
export function findStrokes(frames: PoseFrame[], hand: Hand): Stroke[] {
  const strokes: Stroke[] = [];
  const counter = strokeCounter(hand, (stroke) => strokes.push(stroke));
  for (const frame of frames) counter.see(frame);
  counter.flush();
  return strokes;
}
