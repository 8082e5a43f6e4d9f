/** Turns a studio's strokes into those of a match: shorter, lower, on the run and at another tempo. */
import { ELBOW, HIP, KNEE, WRIST } from '@core/mirror/pose/skeleton';
import { bodyBetween, centreOf, minus, plus, rotation, type Motion } from './body';
import { anyReadyPosture } from './footwork';
import { animate } from './posedBody';
import { around, happens, within } from './random';

/** 1 at the impact, falling to 0 on both sides of it. */
function anyPulse(): (ms: number) => number {
  const [peakMs, widthMs] = [around(100), within(300, 700)];
  return (ms) => Math.exp(-(((ms - peakMs) / widthMs) ** 2));
}

/** Keeps the swing through the ball, and puts the ready position in place of its two ends. */
export function shortened(motion: Motion): Motion {
  const ready = animate([[0, anyReadyPosture()()]])(0);
  const [backswingMs, finishMs, size] = [within(120, 280), within(40, 150), within(0.75, 1)];
  const pulse = anyPulse();
  return (ms) => {
    const limit = ms < 0 ? backswingMs : finishMs;
    return bodyBetween(
      ready,
      motion(limit * Math.tanh(ms / limit)),
      Math.min(size, 1.5 * pulse(ms)),
    );
  };
}

/** Bends the trunk to a low or wide ball, on the right if `side` is 1 and on the left if it is -1. */
export function reaching(motion: Motion, side: number): Motion {
  const [bend, lean, dropCm] = [within(0, 25), side * within(-8, 30), within(0, 14)];
  const pulse = anyPulse();
  return (ms) => {
    const [body, depth] = [motion(ms), pulse(ms)];
    const pelvis = centreOf(body, HIP);
    const tip = rotation(bend * depth, 0, lean * depth);
    return body.map((place, joint) => {
      if (joint >= HIP) return place;
      const drops = joint >= WRIST ? 2 : joint >= ELBOW ? 1 : 0;
      return plus(plus(pelvis, tip(minus(place, pelvis))), [0, -dropCm, 0], drops);
    });
  };
}

export function onOtherLegs(motion: Motion, footwork: Motion): Motion {
  return (ms) => {
    const [body, other] = [motion(ms), footwork(ms)];
    const apart = minus(centreOf(body, HIP), centreOf(other, HIP));
    return body.map((place, joint) => (joint < KNEE ? place : plus(other[joint], apart)));
  };
}

/** `whipMs` is the most time that the swing gains through the ball. */
export function atAnotherTempo(motion: Motion, whipMs: number): Motion {
  const pace = happens(0.15) ? within(0.5, 1) : 1;
  const [before, after, whip] = [within(0.65, 1.35), within(0.65, 1.35), within(0, whipMs)];
  return (ms) => motion((ms * (ms < 0 ? before : after) + whip * Math.tanh(ms / 130)) * pace);
}
