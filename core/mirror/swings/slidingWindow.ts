/** Turns poses that come at any rate into evenly stepped windows. */
import type { Point } from '../geometry';
import { poseBetween, type PoseFrame } from '../pose/skeleton';
import { STEP_MS, STEPS_EACH_SIDE, WINDOW_STEPS } from './features';

export interface SlidingWindow {
  add: (frame: PoseFrame) => void;
  /** Runs on to the last pose, as if the player had then stood still. */
  end: () => void;
}

/** Covers one unbroken sight of the player. `onWindow` gets the time of each window's middle. */
export function slidingWindow(
  first: PoseFrame,
  onWindow: (t: number, poses: Point[][]) => void,
): SlidingWindow {
  const poses: Point[][] = Array(STEPS_EACH_SIDE + 1).fill(first.joints);
  let latest = first;
  let step = 1;
  const timeOf = (someStep: number): number => first.t + someStep * STEP_MS;

  function advance(joints: Point[]): void {
    poses.push(joints);
    if (poses.length === WINDOW_STEPS) {
      onWindow(timeOf(step - STEPS_EACH_SIDE), poses);
      poses.shift();
    }
    step++;
  }

  return {
    add(frame) {
      while (timeOf(step) <= frame.t) {
        const share = (timeOf(step) - latest.t) / (frame.t - latest.t);
        advance(poseBetween(latest.joints, frame.joints, share));
      }
      latest = frame;
    },
    end() {
      for (let added = 0; added < STEPS_EACH_SIDE; added++) advance(latest.joints);
    },
  };
}
