/** The whole mirror, the same on every platform: pictures and sound go in, and strokes come out. */
import { noop } from 'es-toolkit/function';
import { ballTracker } from './ball/ballTracker';
import type { Point, Size } from './geometry';
import type { Picture } from './picture';
import { playerTracker, type PlayerTracker } from './pose/playerTracker';
import type { PoseModel } from './pose/readPose';
import type { Sound } from './sound/impacts';
import { strokeCounter } from './strokeCounter';
import type { Hand, Stroke } from './strokes';
import type { Trouble } from './trouble';
import { troubleWatch, type TroubleWatch } from './troubleWatch';

/** What was made of one picture, in its pixels. */
export interface Detection extends Size {
  joints: Point[] | null;
  ballTrail: Point[];
}

export interface Pipeline
  extends Pick<PlayerTracker, 'aimAt'>, Pick<TroubleWatch, 'start' | 'troubleAt'> {
  /** Takes one picture at a time; the caller skips those that come meanwhile. */
  see: (picture: Picture) => Promise<Detection>;
  hear: (sound: Sound) => void;
  /** For when the camera stops: gives out the swing and the trouble that are still being judged. */
  flush: () => void;
}

export function openPipeline(
  model: PoseModel,
  hand: Hand,
  onStroke: (stroke: Stroke) => void,
  onTrouble: (trouble: Trouble, ms: number) => void = noop,
): Pipeline {
  const player = playerTracker(model);
  const followBall = ballTracker();
  const counter = strokeCounter(hand, onStroke);
  const watch = troubleWatch(onTrouble);
  let flushes = 0;

  async function see(picture: Picture): Promise<Detection> {
    const flushesBefore = flushes;
    const [ballTrail, joints] = await Promise.all([
      watch.hasTimeToSpare() ? followBall(picture) : [],
      player.follow(picture),
    ]);
    // If the camera stopped meanwhile, this frame would make the whole pause look like a stall.
    if (flushes === flushesBefore) {
      watch.note(picture.t, joints !== null);
      counter.see({ t: picture.t, joints: joints ?? [] });
    }
    return { width: picture.width, height: picture.height, joints, ballTrail };
  }

  return {
    see,
    hear: counter.hear,
    aimAt: player.aimAt,
    start: watch.start,
    troubleAt: watch.troubleAt,
    flush() {
      flushes++;
      counter.flush();
      watch.stop();
    },
  };
}
