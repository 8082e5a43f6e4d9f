/** Finds swings in a stream of poses. */
import { bodyLength, JOINT_COUNT, mirrored, type PoseFrame } from '../pose/skeleton';
import type { Hand } from '../strokes';
import { swingFrom, type Reading, type Swing } from './classify';
import { poseTrack, type PoseTrack } from './poseTrack';

const LEAST_CHANCE = 0.15;
const LONGEST_RUN = 15;
/** Of two swings closer than this, the weaker is the other's backswing or follow-through. */
const LEAST_SWING_GAP_MS = 800;
const LONGEST_FRAME_GAP_MS = 500;
/** A body that changes size this much from one frame to the next is not the same body. */
const SIZE_JUMP = 2;

export interface SwingFinder {
  see: (frame: PoseFrame) => void;
  /** Gives out what is still undecided. The stream may go on afterwards. */
  flush: () => void;
}

function isWhole({ joints }: PoseFrame): boolean {
  return (
    joints.length === JOINT_COUNT &&
    joints.every(({ x, y }) => Number.isFinite(x + y)) &&
    bodyLength(joints) > 0
  );
}

function isSameBody(a: PoseFrame, b: PoseFrame): boolean {
  const growth = bodyLength(b.joints) / bodyLength(a.joints);
  return growth < SIZE_JUMP && growth > 1 / SIZE_JUMP;
}

export function swingFinder(hand: Hand, onSwing: (swing: Swing) => void): SwingFinder {
  let track: { poses: PoseTrack; latest: PoseFrame } | undefined;
  let run: Reading[] = [];
  let held: Swing | undefined;

  function releaseBefore(t: number): void {
    if (!held || t - held.t < LEAST_SWING_GAP_MS) return;
    onSwing(held);
    held = undefined;
  }

  function closeRun(): void {
    if (run.length === 0) return;
    const swing = swingFrom(run);
    run = [];
    releaseBefore(swing.t);
    if (!held || swing.evidence > held.evidence) held = swing;
  }

  function take(reading: Reading): void {
    if (reading.strokeChance >= LEAST_CHANCE && run.length < LONGEST_RUN) {
      run.push(reading);
    } else {
      closeRun();
      releaseBefore(reading.t);
    }
  }

  function endTrack(): void {
    track?.poses.end();
    track = undefined;
    closeRun();
  }

  function see(seen: PoseFrame): void {
    if (!Number.isFinite(seen.t) || (track && seen.t <= track.latest.t)) return;
    if (track && seen.t - track.latest.t > LONGEST_FRAME_GAP_MS) endTrack();
    if (!track) releaseBefore(seen.t);
    if (!isWhole(seen)) return;

    const frame = hand === 'left' ? { t: seen.t, joints: mirrored(seen.joints) } : seen;
    if (track && !isSameBody(track.latest, frame)) endTrack();
    track?.poses.add(frame);
    track = {
      poses: track?.poses ?? poseTrack(frame, take),
      latest: frame,
    };
  }

  function flush(): void {
    endTrack();
    releaseBefore(Infinity);
  }

  return { see, flush };
}
