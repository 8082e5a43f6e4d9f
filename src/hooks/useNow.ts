import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_MS = 15_000;

/** The time, by default kept fresh enough for anything that changes on the minute. */
export function useNow(tickMs: number = TICK_MS): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const tick = (): void => setNow(new Date());
    const timer = setInterval(tick, tickMs);
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, [tickMs]);
  return now;
}
