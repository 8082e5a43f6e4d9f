/** Remembers the last seconds of sound: its impacts, and when one could have been heard. */
import { minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { impactListener, TIMES_BACKGROUND, type Impact, type Sound, type Stretch } from './impacts';

/** A swing is judged a few seconds after it. */
const MEMORY_MS = 8000;
/** A hit a third as loud as the one compared with must still stand out. */
const SOFTER_HIT = 3;
/** A background that falls this far means that something covers the microphone. */
const MUFFLED = 10;
const LEAST_SHARE_HEARD = 0.95;

export interface Hearing {
  hear: (sound: Sound) => void;
  impactNear: (t: number, reachMs: number) => Impact | undefined;
  /** Whether a hit like an earlier one would have been heard, at any moment within reach. */
  wouldHear: (like: Impact, t: number, reachMs: number) => boolean;
}

export function openHearing(): Hearing {
  const impacts: Impact[] = [];
  const stretches: Stretch[] = [];

  const hear = impactListener(
    (impact) => impacts.push(impact),
    (stretch) => {
      stretches.push(stretch);
      const oldest = stretch.until - MEMORY_MS;
      while (stretches[0].until < oldest) stretches.shift();
      while (impacts.length > 0 && impacts[0].t < oldest) impacts.shift();
    },
  );

  function impactNear(t: number, reachMs: number): Impact | undefined {
    const gapTo = (impact: Impact): number => Math.abs(impact.t - t);
    return minBy(
      impacts.filter((impact) => gapTo(impact) <= reachMs),
      gapTo,
    );
  }

  function wouldHear(like: Impact, t: number, reachMs: number): boolean {
    const clear = stretches.filter(
      ({ power }) =>
        power > like.background / MUFFLED && power * TIMES_BACKGROUND < like.power / SOFTER_HIT,
    );
    const heardMs = sumBy(clear, ({ from, until }) =>
      Math.max(0, Math.min(until, t + reachMs) - Math.max(from, t - reachMs)),
    );
    return heardMs >= LEAST_SHARE_HEARD * 2 * reachMs;
  }

  return { hear, impactNear, wouldHear };
}
