/** More waving, stretching and stooping than the everyday captures hold. */
import type { Motion } from './body';
import { animate, POSED_MS, turned, type Arm, type Keyframe, type Posture } from './posedBody';
import { anyOf, around, happens, within } from './random';

const hanging = (): Arm => ({
  heading: around(40),
  rise: within(-90, -65),
  reach: within(0.85, 1),
});
const anyArm = (): Arm => ({
  heading: within(-60, 130),
  rise: within(-85, 85),
  reach: within(0.4, 1),
});
const onLeft = (arm: Arm): Arm => ({ ...arm, heading: -arm.heading });
const near = ({ heading, rise, reach }: Arm): Arm => ({
  heading: heading + around(25),
  rise: rise + around(20),
  reach: Math.min(1, reach + around(0.1)),
});

type UpperBody = Omit<Posture, 'stance'>;

const upright = (): UpperBody => ({
  bend: within(-3, 10),
  turn: around(10),
  lean: around(4),
  racketArm: hanging(),
  freeArm: hanging(),
});

/** Each draws one gesture, which then gives its postures. */
const GESTURES: (() => () => UpperBody)[] = [
  function wave() {
    const raised = { ...anyArm(), rise: within(-35, 80) };
    return () => ({ ...upright(), racketArm: near(raised) });
  },
  function swingBothArms() {
    return () => {
      const arm = anyArm();
      return { ...upright(), racketArm: arm, freeArm: onLeft(arm) };
    };
  },
  function twistAndLean() {
    const [right, turns, leans] = [anyArm(), within(0, 45), within(0, 22)];
    const left = onLeft(happens(0.7) ? right : anyArm());
    return () => {
      const turn = around(turns);
      return {
        bend: within(-8, 20),
        turn,
        lean: around(leans),
        racketArm: turned(right, turn),
        freeArm: turned(left, turn),
      };
    };
  },
  function stoop() {
    return () => ({ ...upright(), bend: happens(0.6) ? within(55, 100) : within(0, 25) });
  },
];

export function posedGesture(): Motion {
  const nextPosture = anyOf(GESTURES)();
  const repeated = happens(0.5) ? [nextPosture(), nextPosture()] : [];
  const stance = {
    width: within(15, 60),
    shift: around(5),
    stagger: around(15),
    reach: within(0.96, 1),
  };
  const [beatMs, startMs, endMs] = [within(250, 900), -within(0, 4000), within(0, 4000)];
  const keys: Keyframe[] = [];
  for (let ms = -POSED_MS; ms < POSED_MS + beatMs; ms += beatMs * within(0.85, 1.15)) {
    const posture =
      ms < startMs || ms > endMs ? upright() : (repeated[keys.length % 2] ?? nextPosture());
    keys.push([ms, { ...posture, stance }]);
  }
  return animate(keys);
}
