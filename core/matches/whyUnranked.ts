import type { MatchEnding, SetFormat } from '../scoring';

interface Terms {
  isFriendly: boolean;
  hasGuest: boolean;
  format: SetFormat;
  ending: MatchEnding;
}

/** Why a match earns no points, or null for one that does. */
export function whyUnranked({ isFriendly, hasGuest, format, ending }: Terms): string | null {
  if (ending === 'walkover') return 'A walkover is no win or loss, and earns no points.';
  if (ending === 'retired') return 'A match that ends in a retirement earns no points.';
  if (ending === 'unfinished') return 'An unfinished match has no winner, and earns no points.';
  if (hasGuest) return 'A match with a guest earns no points.';
  if (format === 'short') return 'Sets to 4 earn no points.';
  if (format === 'pro') return 'A pro set earns no points.';
  return isFriendly ? 'A friendly earns no points.' : null;
}
