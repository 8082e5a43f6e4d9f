/** Turns poses that come at any rate into the network's evenly stepped readings. */
import { poseBetween, type PoseFrame } from '../pose/skeleton';
import { stepReader, type Reading } from './classify';
import { featureReader, OUT_OF_SIGHT, STEP_MS, STEPS_EACH_SIDE } from './features';
import { withSidesKept } from './swappedSides';

export interface PoseTrack {
  add: (frame: PoseFrame) => void;
  /** Reads on to the last pose, which has nothing after it. */
  end: () => void;
}

/** Covers one unbroken sight of the player. A reading comes half a window after its time. */
export function poseTrack(first: PoseFrame, onReading: (reading: Reading) => void): PoseTrack {
  const featuresOf = featureReader();
  const readStep = stepReader();
  let latest = first;
  let step = 0;
  const timeOf = (someStep: number): number => first.t + someStep * STEP_MS;

  function advance(features: number[]): void {
    const reading = readStep(timeOf(step - STEPS_EACH_SIDE), features);
    if (step++ >= STEPS_EACH_SIDE) onReading(reading);
  }

  return {
    add({ t, joints }) {
      const frame = { t, joints: withSidesKept(latest.joints, joints) };
      while (timeOf(step) <= frame.t) {
        const share = (timeOf(step) - latest.t) / (frame.t - latest.t);
        advance(featuresOf(poseBetween(latest.joints, frame.joints, share)));
      }
      latest = frame;
    },
    end() {
      if (step === 0) return;
      for (let added = 0; added < STEPS_EACH_SIDE; added++) advance(OUT_OF_SIGHT);
    },
  };
}
