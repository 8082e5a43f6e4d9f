/** Hears a racket meet a ball: a sudden burst of high frequencies. */

export interface Sound {
  /** When it was delivered, which is some time after its last sample. */
  t: number;
  /** One channel, from -1 to 1. */
  samples: Float32Array;
  sampleRate: number;
}

export interface Impact {
  t: number;
  /** Of its high frequencies, as is that of the background just before it. */
  power: number;
  background: number;
}

/** One delivery of sound, with its mean power. */
export interface Stretch {
  from: number;
  until: number;
  power: number;
}

const SLICE_MS = 5;
/** The background is the mean of about this many slices. */
const BACKGROUND_SLICES = 40;
export const TIMES_BACKGROUND = 10;
const QUIETEST_POWER = 1e-6;
const ECHO_MS = 150;
/** Sound that comes later than this has had a break. */
const LONGEST_DELAY_MS = 400;

export function impactListener(
  onImpact: (impact: Impact) => void,
  onStretch?: (stretch: Stretch) => void,
): (sound: Sound) => void {
  let heardUntil = -Infinity;
  let lastImpact = -Infinity;
  let previous = 0;
  let energy = 0;
  let filled = 0;
  let background = 0;
  let slices = 0;

  function judgeSlice(t: number, power: number): void {
    const isBurst = power > QUIETEST_POWER && power > TIMES_BACKGROUND * background;
    if (isBurst && slices === BACKGROUND_SLICES && t - lastImpact > ECHO_MS) {
      lastImpact = t;
      onImpact({ t, power, background });
    }
    slices = Math.min(slices + 1, BACKGROUND_SLICES);
    background += (power - background) / slices;
  }

  return ({ t, samples, sampleRate }) => {
    const sampleMs = 1000 / sampleRate;
    // Samples keep better time than their delivery, which waits for a busy thread.
    const unbroken = heardUntil + samples.length * sampleMs;
    heardUntil = t - unbroken > LONGEST_DELAY_MS ? t : Math.min(t, unbroken);

    let total = -energy;
    for (let index = 0; index < samples.length; index++) {
      // The change between samples leaves out wind, voices and traffic.
      const change = samples[index] - previous;
      previous = samples[index];
      energy += change * change;
      if (++filled * sampleMs < SLICE_MS) continue;
      judgeSlice(heardUntil - (samples.length - index) * sampleMs, energy / filled);
      total += energy;
      energy = filled = 0;
    }
    const from = heardUntil - samples.length * sampleMs;
    onStretch?.({ from, until: heardUntil, power: (total + energy) / samples.length });
  };
}
