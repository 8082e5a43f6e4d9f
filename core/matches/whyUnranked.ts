import { t } from '../language';
import type { MatchEnding, SetFormat } from '../scoring';

interface Terms {
  isFriendly: boolean;
  hasGuest: boolean;
  format: SetFormat;
  ending: MatchEnding;
}

/** Why a match earns no points, or null for one that does. */
export function whyUnranked({ isFriendly, hasGuest, format, ending }: Terms): string | null {
  if (ending === 'walkover') return t('A walkover is no win or loss, and earns no points.');
  if (ending === 'retired') return t('A match that ends in a retirement earns no points.');
  if (ending === 'unfinished') return t('An unfinished match has no winner, and earns no points.');
  if (hasGuest) return t('A match with a guest earns no points.');
  if (format === 'short') return t('Sets to 4 earn no points.');
  if (format === 'pro') return t('A pro set earns no points.');
  return isFriendly ? t('A friendly earns no points.') : null;
}
