/** The mistakes that a pose model makes when it sees a player from behind. Lengths are in centimetres. */
import { between, type Point } from '@core/mirror/geometry';
import {
  ELBOW,
  HIP,
  KNEE,
  middleOf,
  poseBetween,
  RIGHT,
  SHOULDER,
  twinOf,
  WRIST,
} from '@core/mirror/pose/skeleton';
import { around, happens, within } from './random';

type Fault = (poses: Point[][]) => Point[][];

const nudged = ({ x, y }: Point, spread: number): Point => ({
  x: x + around(spread),
  y: y + around(spread),
});
const lowered = ({ x, y }: Point, cm: number): Point => ({ x, y: y + cm });
const isArm = (joint: number): boolean => joint >= ELBOW && joint < HIP;
const isWrist = (joint: number): boolean => joint >= WRIST && joint < HIP;

/** A wrist that the trunk hides is guessed to be near its elbow, or to hang below it. */
const guessHiddenWrists: Fault = (poses) => {
  const [pull, hangCm] = [within(0, 0.9), happens(0.5) ? within(0, 22) : 0];
  return poses.map((joints) => {
    const neck = middleOf(joints, SHOULDER);
    return joints.map((point, joint) =>
      isWrist(joint) && Math.abs(point.x - neck.x) < 22 && point.y > neck.y - 20
        ? between(point, lowered(joints[joint - WRIST + ELBOW], hangCm), pull)
        : point,
    );
  });
};

/** Side on, left and right are swapped, or both arms are drawn on the one in sight. */
const confuseSides: Fault = (poses) => {
  const rate = within(0, 0.5);
  const sideInSight = happens(0.5) ? RIGHT : 0;
  return poses.map((joints) => {
    const isSideOn = joints[SHOULDER + RIGHT].x - joints[SHOULDER].x < 20;
    if (!happens(isSideOn ? rate : rate / 10)) return joints;
    return happens(0.5)
      ? joints.map((_, joint) => joints[twinOf(joint)])
      : joints.map((point, joint) =>
          isArm(joint) ? joints[joint - (joint % 2) + sideInSight] : point,
        );
  });
};

/** One stretch of the film, of at most so many steps. */
function anyStretch(poses: Point[][], longest: number): [first: number, last: number] {
  const first = Math.floor(within(0, poses.length));
  return [first, Math.min(poses.length - 1, first + Math.floor(within(1, longest)))];
}

/** For a while the player is taken to face the camera, or their legs are swapped. */
const swapForAWhile: Fault = (poses) => {
  const [first, last] = anyStretch(poses, 12);
  const from = happens(0.6) ? SHOULDER : KNEE;
  return poses.map((joints, step) =>
    step < first || step > last
      ? joints
      : joints.map((point, joint) => (joint < from ? point : joints[twinOf(joint)])),
  );
};

/** A short loss of the player is bridged by a straight line. */
const loseForAWhile: Fault = (poses) => {
  const [first, last] = anyStretch(poses, 7);
  return poses.map((joints, step) =>
    step <= first || step >= last
      ? joints
      : poseBetween(poses[first], poses[last], (step - first) / (last - first)),
  );
};

const jitter: Fault = (poses) => {
  const spread = within(0.2, 3);
  const wildRate = within(0, 0.04);
  return poses.map((joints) =>
    joints.map((point, joint) => {
      if (!isArm(joint)) return nudged(point, spread);
      return nudged(point, happens(wildRate) ? 18 : 1.6 * spread);
    }),
  );
};

const dropFrames: Fault = (poses) => {
  const rate = within(0, 0.5);
  return poses.map((joints, step) =>
    step > 0 && step < poses.length - 1 && happens(rate)
      ? poseBetween(poses[step - 1], poses[step + 1], 0.5)
      : joints,
  );
};

const FAULTS: [Fault, chance: number][] = [
  [guessHiddenWrists, 0.6],
  [confuseSides, 0.55],
  [swapForAWhile, 0.3],
  [jitter, 0.9],
  [loseForAWhile, 0.2],
  [dropFrames, 0.3],
];

export const withPoseFaults: Fault = (poses) =>
  FAULTS.reduce((faulty, [fault, chance]) => (happens(chance) ? fault(faulty) : faulty), poses);

/** What comes out when the model has lost the player. */
export const scrambled: Fault = (poses) => {
  const spread = within(10, 60);
  const tangle = poses[0].map((point) => nudged(point, spread));
  return poses.map(() => tangle.map((point) => nudged(point, spread / 2)));
};
