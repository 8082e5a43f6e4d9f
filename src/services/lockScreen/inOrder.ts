import { t, translatedTable } from '@core/language';
import type { LockScreenCard, LockScreenSurface } from './types';

const STATUS = translatedTable(() => ({
  live: t('Court mirror'),
  paused: t('Paused while the camera is off'),
  ended: t('Session over'),
}));

/**
 * Sends cards one at a time, since the system may finish overlapping calls in any order.
 * A card that a newer one overtook while it waited is skipped, and nothing follows the summary.
 */
export function inOrder(
  surface: LockScreenSurface,
  onFailed: (error: unknown) => void,
): (card: LockScreenCard) => Promise<void> {
  let newest: LockScreenCard | undefined;
  let sending = Promise.resolve();

  async function sendIfNewest(card: LockScreenCard): Promise<void> {
    if (card !== newest) return;
    await surface({
      ...card,
      status: STATUS[card.phase],
      headline: t('{count, plural, one {# stroke} other {# strokes}}', { count: card.strokeCount }),
    });
  }

  return (card) => {
    if (newest && (newest.phase === 'ended' || card.sequence < newest.sequence)) return sending;
    newest = card;
    sending = sending.then(() => sendIfNewest(card)).catch(onFailed);
    return sending;
  };
}
