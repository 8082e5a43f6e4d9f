/** Notices a microphone that has dropped or gone silent, and has it restarted until it is back. */
import type { Sound } from './impacts';

const SILENCE_MS = 2000;
const RETRY_MS = 4000;

interface WatchdogHandlers {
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
export function microphoneWatchdog({ onGap, restart, onBack }: WatchdogHandlers): Watchdog {
  let msUntilRestart = RETRY_MS;
  let isInGap = false;
  return {
    hear({ samples }) {
      // A muted microphone sends zeros; the quietest court never does.
      if (samples.every((sample) => sample === 0)) return;
      msUntilRestart = SILENCE_MS;
      if (isInGap) onBack();
      isInGap = false;
    },
    check() {
      msUntilRestart -= CHECK_MS;
      if (msUntilRestart > 0) return;
      msUntilRestart = RETRY_MS;
      if (!isInGap) onGap();
      isInGap = true;
      restart();
    },
  };
}
