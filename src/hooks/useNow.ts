import { useEffect, useState } from 'react';
import { onAppStateChange } from '@/services/device/appState';

const TICK_MS = 15_000;

/** The time, by default kept fresh enough for anything that changes on the minute. */
export function useNow(tickMs: number = TICK_MS): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const tick = (): void => setNow(new Date());
    const timer = setInterval(tick, tickMs);
    const stopListening = onAppStateChange(tick);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [tickMs]);
  return now;
}
