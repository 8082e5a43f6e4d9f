import { useSyncExternalStore } from 'react';
import { SHORT_WINDOW } from '@/theme';

// The window's dimensions shrink under a browser's keyboard, which would move the field being typed in.
const short = matchMedia(`(max-height: ${SHORT_WINDOW - 1}px)`);

function subscribe(onChange: () => void): () => void {
  short.addEventListener('change', onChange);
  return () => short.removeEventListener('change', onChange);
}

/** True on a small phone. */
export function useIsShort(): boolean {
  return useSyncExternalStore(subscribe, () => short.matches);
}
