/** A serve with the arch, the jump and the landing that the studio's serves lack. */
import type { Motion } from './body';
import { amidWaiting, anyReadyPosture } from './footwork';
import { animate, arm, type Posture, type Stance } from './posedBody';
import { around, within } from './random';

export function posedServe(): Motion {
  const [turn, arch, effort] = [within(65, 125), -within(0, 28), within(0.2, 1)];
  const feet: Stance = {
    width: within(-15, 25),
    shift: around(8),
    stagger: within(10, 50),
    reach: 1,
  };
  const withTrunk = (bend: number, turned: number, lean: number): Omit<Posture, 'racketArm'> => ({
    bend,
    turn: turned,
    lean,
    stance: feet,
  });

  const start: Posture = {
    ...withTrunk(within(0, 25), 0.8 * turn, 0),
    racketArm: arm(within(40, 120), within(-85, -45), 0.9),
    freeArm: arm(within(40, 90), within(-70, -30), 0.9),
  };
  const toss: Posture = {
    ...withTrunk(0, turn, arch / 2),
    stance: { ...feet, reach: 1 - 0.2 * effort },
    racketArm: arm(within(110, 210), within(-25, 30), within(0.55, 0.85)),
    freeArm: arm(within(0, 100), within(60, 105), 1),
  };
  const racketDrop: Posture = {
    ...withTrunk(0, turn * within(0.6, 1), arch),
    racketArm: arm(within(150, 280), within(10, 60), within(0.4, 0.7)),
    freeArm: arm(around(60), within(-35, 45), within(0.5, 0.9)),
  };
  const impact: Posture = {
    ...withTrunk(within(0, 20), within(0, 60), arch - within(5, 20)),
    stance: { ...feet, shift: -25 * effort },
    racketArm: arm(90, within(60, 110), 1),
    freeArm: arm(within(-20, 60), within(-80, -40), within(0.45, 0.8)),
  };
  const landing: Posture = {
    ...withTrunk(15 + 50 * effort, within(-40, 15), -within(0, 25)),
    stance: {
      width: 25 + 60 * effort,
      shift: -25 * effort,
      stagger: 50,
      reach: 0.95,
      kick: within(0, 70) * effort,
    },
    racketArm: arm(within(-60, 40), within(-80, -35), within(0.7, 1)),
    freeArm: arm(-within(40, 150), within(-80, -20), within(0.6, 1)),
  };

  const ready = anyReadyPosture();
  return animate(
    amidWaiting(ready, [
      [-within(1200, 1600), start],
      [
        -within(650, 850),
        { ...toss, stance: feet, racketArm: arm(within(100, 190), within(-60, 0), 0.9) },
      ],
      [-within(260, 400), toss],
      [-within(90, 150), racketDrop],
      [0, impact],
      [within(140, 300), landing],
      [within(550, 900), ready()],
    ]),
  );
}
