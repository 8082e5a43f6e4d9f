import { t } from '@core/language';
import { once } from 'es-toolkit/function';
import { toast } from '@/stores/prompts';
import { reportCrash } from '../crashes/crashReports';
import { inOrder } from './inOrder';
import { clearSurface, openSurface } from './surface';
import type { LockScreenCard } from './types';

export type { LockScreenCard };

/** Returns the function that shows one session's cards, or null where there is no lock screen. */
export function openLockScreen(): ((card: LockScreenCard) => Promise<void>) | null {
  const surface = openSurface();
  const explain = once(() =>
    toast(t('This session can’t show on your lock screen. It is still being counted.')),
  );
  return surface && inOrder(surface, explain);
}

/** The system keeps a card after its app was killed, so each start takes any such card down. */
export function clearLeftCard(): Promise<void> {
  return clearSurface().catch(reportCrash);
}
