import { once } from 'es-toolkit/function';
import { toast } from '@/stores/prompts';
import { reportCrash } from '../crashes/crashReports';
import { inOrder } from './inOrder';
import { clearSurface, openSurface } from './surface';
import type { CardSettings, LockScreenCard, LockScreenSurface } from './types';

export type { LockScreenCard };

/** Returns the function that shows and updates one card, or null where there is no lock screen. */
export function openLockScreen(settings: CardSettings): LockScreenSurface | null {
  const surface = openSurface(settings);
  const explain = once(() => toast(settings.refusal));
  return surface && inOrder(surface, explain);
}

/** The system keeps a card after its app was killed, so each start takes any such card down. */
export function clearLeftCards(): Promise<void> {
  return clearSurface().catch(reportCrash);
}
