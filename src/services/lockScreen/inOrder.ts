import type { LockScreenCard, LockScreenSurface } from './types';

const isLast = ({ phase }: LockScreenCard): boolean => phase === 'ended' || phase === 'removed';

/**
 * Sends cards one at a time, since the system may finish overlapping calls in any order.
 * A card that a newer one overtook while it waited is skipped, and nothing follows the last.
 */
export function inOrder(
  surface: LockScreenSurface,
  onFailed: (error: unknown) => void,
): LockScreenSurface {
  let newest: LockScreenCard | undefined;
  let sending = Promise.resolve();

  async function sendIfNewest(card: LockScreenCard): Promise<void> {
    if (card === newest) await surface(card);
  }

  return (card) => {
    if (newest && (isLast(newest) || card.sequence < newest.sequence)) return sending;
    newest = card;
    sending = sending.then(() => sendIfNewest(card)).catch(onFailed);
    return sending;
  };
}
