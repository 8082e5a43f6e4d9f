import { playerIdsOf } from '@core/matches';
import { compact } from 'es-toolkit';
import type { Context } from '../context';
import { markLevelsStale } from '../players/markLevelsStale';
import { flagBurst } from './flagBurst';
import { refreshSeason } from './refreshSeason';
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
  for (const match of compact([was, is])) {
    const { lineUp, sport } = match;
    await markLevelsStale(
      ctx,
      playerIdsOf(lineUp).map((userId) => ({ userId, sport })),
    );
    await refreshSeason(ctx, match);
  }
  if (is?.score.winner) await flagBurst(ctx, is, is.score.winner);
}
