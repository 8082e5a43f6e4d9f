import type { Sound } from '@core/mirror/sound/impacts';
import { CHECK_MS, microphoneWatchdog } from '@core/mirror/sound/watchdog';
import { asyncNoop, noop } from 'es-toolkit/function';

type Close = () => void | Promise<void>;
type Work = () => Promise<void>;

/** Starts listening, and resolves to the way to stop. */
export type OpenMicrophone = (onSound: (sound: Sound) => void) => Promise<Close>;

interface Listeners {
  onSound: (sound: Sound) => void;
  onGap: () => void;
  onBack: () => void;
}

let closeLatestFor = (work: Work): void => void work();
let working: Promise<void> = Promise.resolve();

/** Does the work once the microphone is closed, then reopens it if it is still wanted. That is no gap. */
export function withMicrophoneClosed(work: Work): void {
  closeLatestFor(() => (working = work().catch(noop)));
}

/** Listens until the returned function is called, and reopens a microphone that drops. */
export function keepListening(
  open: OpenMicrophone,
  { onSound, onGap, onBack }: Listeners,
): () => void {
  let isWanted = true;
  let opened: Promise<Close | void> = working;
  let closures = 0;

  function hear(sound: Sound): void {
    watchdog.hear(sound);
    onSound(sound);
  }

  // A failure to close or open shows as silence, which the watchdog reports and retries.
  function restart(meanwhile: Work = asyncNoop): void {
    opened = opened
      .then((close) => close?.())
      .catch(noop)
      .then(meanwhile)
      .then(() => (isWanted ? open(hear) : undefined))
      .catch(noop);
  }

  const watchdog = microphoneWatchdog({ onGap, onBack, restart });
  const timer = setInterval(() => closures === 0 && watchdog.check(), CHECK_MS);
  restart();

  closeLatestFor = (work) => {
    closures++;
    restart(work);
    void opened.then(() => closures--);
  };

  return () => {
    isWanted = false;
    clearInterval(timer);
    restart();
  };
}
