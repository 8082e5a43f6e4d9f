import { useEffect } from 'react';

/** Keeps the screen on. Safari refuses until it has once been asked during a tap, so each tap asks. */
export function useStayAwake(): void {
  useEffect(() => {
    if (!('wakeLock' in navigator)) return;
    const locks: Promise<WakeLockSentinel | null>[] = [];
    const ask = (): void => void locks.push(navigator.wakeLock.request('screen').catch(() => null));
    ask();
    document.addEventListener('click', ask, { capture: true });
    return () => {
      document.removeEventListener('click', ask, { capture: true });
      for (const lock of locks) void lock.then((granted) => granted?.release());
    };
  }, []);
}
