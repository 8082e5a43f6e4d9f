import type { LockScreenSurface } from './types';

/** A browser has no lock screen. */
export function openSurface(): LockScreenSurface | null {
  return null;
}

export async function clearSurface(): Promise<void> {}
