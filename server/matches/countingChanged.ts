import type { Context } from '../context';
import { measureStrengths, restoreStrengths } from './strengths';
import type { Match } from './tables';

/**
 * Runs when a match starts to count (`was` is null), stops (`is` is null), or counts with another
 * score or day. Its rows are already written, and its players' accounts are locked.
 */
export async function countingChanged(
  ctx: Context,
  was: Match | null,
  is: Match | null,
): Promise<void> {
  if (was) await restoreStrengths(ctx, was);
  if (is) await measureStrengths(ctx, is);
}
