/** Strokes that the capture lacks, keyed from how they are played: blocks, lunges, dinks and short drives. */
import type { StrokeType } from '@core/mirror/strokes';
import type { Motion } from './body';
import { amidWaiting, anyReadyPosture, dash, lunge } from './footwork';
import { animate, arm, type Arm, type Keyframe, type Posture } from './posedBody';
import { anyOf, around, happens, within } from './random';

/** At the end of the backswing, at the impact, and at the finish. */
type Phases<Value> = [Value, Value, Value];

interface Technique {
  /** 1 for a ball to the right, and -1 to the left. */
  side: number;
  turns: Phases<number>;
  racketArm: Phases<Arm>;
  freeArm: Phases<Arm | undefined>;
}

function balancingArm(turns: Phases<number>): Phases<Arm> {
  const [out, rise, reach] = [within(-100, 20), within(-70, -15), within(0.55, 0.95)];
  const at = (turn: number): Arm => arm(turn + out + around(15), rise + around(10), reach);
  return [at(turns[0]), at(turns[1]), at(turns[2])];
}

/** `rise` is the racket arm's angle at the impact: the lower the ball, the further below 0. */
function forehandVolley(rise: number): Technique {
  const [turn, heading] = [within(0, happens(0.25) ? 85 : 50), within(20, 85)];
  const turns: Phases<number> = [turn, turn * within(0.4, 1), turn * within(-0.3, 0.7)];
  return {
    side: 1,
    turns,
    racketArm: [
      arm(heading + within(5, 35), rise + within(-5, 30), within(0.6, 0.97)),
      arm(heading, rise, within(0.75, 1)),
      arm(heading - within(25, 75), rise + within(-30, 25), within(0.6, 0.97)),
    ],
    freeArm: balancingArm(turns),
  };
}

function backhandVolley(rise: number): Technique {
  const [turn, heading] = [-within(10, 85), -within(30, 85)];
  const freeRise = within(-70, -5);
  const hasTwoHands = happens(0.25);
  const behind = (degrees: number): Arm | undefined =>
    hasTwoHands ? undefined : arm(degrees + around(20), freeRise + around(8), within(0.7, 1));
  return {
    side: -1,
    turns: [turn, turn * within(0.7, 1.1), turn * within(0, 0.9)],
    racketArm: [
      arm(heading - within(10, 35), rise + within(0, 30), within(0.55, 0.85)),
      arm(heading, rise, within(0.75, 1)),
      arm(heading + within(20, 135), rise + within(-25, 25), within(0.8, 1)),
    ],
    freeArm: [happens(0.7) ? undefined : behind(-70), behind(-95), behind(-120)],
  };
}

function forehand(rise: number): Technique {
  const turns: Phases<number> = [within(35, 110), within(0, 50), within(-65, 15)];
  return {
    side: 1,
    turns,
    racketArm: [
      arm(within(95, 150), within(-60, -15), within(0.8, 1)),
      arm(within(40, 85), rise, within(0.8, 1)),
      arm(within(-80, 25), within(-15, 65), within(0.5, 0.9)),
    ],
    freeArm: balancingArm(turns),
  };
}

function backhand(rise: number): Technique {
  const behind = happens(0.65) ? undefined : arm(-within(90, 160), within(-70, -20), 0.95);
  return {
    side: -1,
    turns: [-within(45, 125), -within(30, 90), behind ? within(-50, 0) : within(-25, 45)],
    racketArm: [
      arm(-within(80, 155), within(-65, -30), within(0.75, 0.97)),
      arm(-within(50, 90), rise, within(0.8, 1)),
      arm(within(-20, 65), within(-10, 45), behind ? within(0.85, 1) : within(0.5, 0.85)),
    ],
    freeArm: [undefined, behind, behind],
  };
}

export type PosedType = Exclude<StrokeType, 'serve'>;
export const POSED_TYPES: PosedType[] = ['forehand', 'backhand', 'volley', 'volley'];

const TECHNIQUES: Record<PosedType, ((rise: number) => Technique)[]> = {
  forehand: [forehand],
  backhand: [backhand],
  volley: [forehandVolley, backhandVolley],
};

function strokeAt(impactMs: number, type: PosedType): Keyframe[] {
  const rise = within(-72, type === 'volley' ? 20 : -15);
  const { side, turns, racketArm, freeArm } = anyOf(TECHNIQUES[type])(rise);
  const effort = happens(0.4) ? within(0, 0.3) : within(0.2, 1);
  const lowness = Math.max(0, -rise / 72);
  const bend = within(3, 22) + lowness * within(0, 20 + 30 * effort);
  const lean = side * (within(-3, 8) + lowness * within(0, 12) + effort * within(0, 22));
  const stance = lunge(side, effort);
  const postureAt = (phase: number, depth: number): Posture => ({
    bend: bend * depth,
    turn: turns[phase],
    lean: lean * depth,
    stance: {
      ...stance,
      width: stance.width + around(12),
      shift: stance.shift * depth + around(4),
    },
    racketArm: racketArm[phase],
    freeArm: freeArm[phase],
  });
  const [backswingMs, finishMs] = [impactMs - within(120, 280), impactMs + within(160, 340)];
  const keys: Keyframe[] = [
    [backswingMs, postureAt(0, within(0.5, 1))],
    [impactMs, postureAt(1, 1)],
    [finishMs, postureAt(2, type === 'volley' ? within(0.6, 1.25) : within(0.2, 0.9))],
  ];
  if (happens(type === 'volley' ? 0.25 : 0.8)) {
    const racketUp = arm(
      racketArm[0].heading * within(0.6, 1),
      racketArm[0].rise + within(0, type === 'volley' || happens(0.5) ? 20 : 50),
      within(0.6, 0.9),
    );
    const readyMs = backswingMs - within(150, type === 'volley' ? 400 : 600);
    keys.unshift([readyMs, { ...postureAt(0, within(0.4, 1.05)), racketArm: racketUp }]);
  }
  if (happens(0.4)) keys.push([finishMs + within(100, 250), postureAt(2, within(0.3, 0.9))]);
  return keys;
}

/** A stroke, with the run to it, the waiting, and at times the next strokes of a quick rally. */
export function posedStroke(type: PosedType): Motion {
  const ready = anyReadyPosture();
  const keys = strokeAt(0, type);
  const side = Math.sign(keys[0][1].turn);
  const startMs = (): number => keys[0][0];
  const endMs = (): number => keys.at(-1)![0];
  if (type !== 'volley' && happens(0.35)) keys.unshift(...dash(ready, side, startMs() - 200));
  keys.unshift([startMs() - within(200, 450), ready()]);
  keys.push([endMs() + within(250, 550), ready()]);
  if (happens(0.25)) keys.unshift(...strokeAt(startMs() - within(1000, 1300), anyOf(POSED_TYPES)));
  if (happens(0.25)) keys.push(...strokeAt(endMs() + within(1000, 1300), anyOf(POSED_TYPES)));
  return animate(amidWaiting(ready, keys));
}
