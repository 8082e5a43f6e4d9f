/** Notices a microphone that has dropped or gone silent, and has it restarted until it is back. */
import type { Sound } from './impacts';

const SILENCE_MS = 2000;
const RETRY_MS = 4000;

interface Reactions {
  /** Once for each gap, however many restarts it takes. */
  onGap: () => void;
  restart: () => void;
  onBack: () => void;
}

export interface Watchdog {
  hear: (sound: Sound) => void;
  /** To be called every `CHECK_MS`. */
  check: () => void;
}

export const CHECK_MS = 500;

/** It counts its own checks, not the clock, so an app that stalls is not taken for a dead microphone. */
export function microphoneWatchdog({ onGap, restart, onBack }: Reactions): Watchdog {
  let patienceMs = RETRY_MS;
  let isInGap = false;
  return {
    hear({ samples }) {
      // A muted microphone sends zeros; the quietest court never does.
      if (samples.every((sample) => sample === 0)) return;
      patienceMs = SILENCE_MS;
      if (isInGap) onBack();
      isInGap = false;
    },
    check() {
      patienceMs -= CHECK_MS;
      if (patienceMs > 0) return;
      patienceMs = RETRY_MS;
      if (!isInGap) onGap();
      isInGap = true;
      restart();
    },
  };
}
