import type { CardSettings, LockScreenSurface } from './types';

/** A browser has no lock screen. */
export function openSurface(_settings: CardSettings): LockScreenSurface | null {
  return null;
}

export async function clearSurface(): Promise<void> {}
