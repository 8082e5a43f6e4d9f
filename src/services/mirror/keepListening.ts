import type { Sound } from '@core/mirror/sound/impacts';
import { CHECK_MS, microphoneWatchdog } from '@core/mirror/sound/watchdog';
import { noop } from 'es-toolkit/function';

/** Starts listening, and resolves to the way to stop. */
export type OpenMicrophone = (onSound: (sound: Sound) => void) => Promise<() => void>;

interface Listeners {
  onSound: (sound: Sound) => void;
  onGap: () => void;
  onBack: () => void;
}

/** Listens until the returned function is called, and reopens a microphone that drops. */
export function keepListening(
  open: OpenMicrophone,
  { onSound, onGap, onBack }: Listeners,
): () => void {
  let isWanted = true;
  let opened: Promise<(() => void) | void> = Promise.resolve();

  function hear(sound: Sound): void {
    watchdog.hear(sound);
    onSound(sound);
  }

  // A failure to close or open shows as silence, which the watchdog reports and retries.
  function restart(): void {
    opened = opened
      .then((close) => close?.())
      .then(() => (isWanted ? open(hear) : undefined))
      .catch(noop);
  }

  const watchdog = microphoneWatchdog({ onGap, onBack, restart });
  const timer = setInterval(watchdog.check, CHECK_MS);
  restart();

  return () => {
    isWanted = false;
    clearInterval(timer);
    restart();
  };
}
