import { sideOf } from '@core/matches';
import { and, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { notify } from '../notices/notify';
import { changeMatch, matchLink } from './store';
import { IS_OPEN, matches } from './tables';

const MOST_IN_ONE_SWEEP = 500;

/** Writes down what the clock has already decided, and tells the reporter. */
export async function expireMatches(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select()
    .from(matches)
    .where(and(IS_OPEN, lte(matches.expiresAt, ctx.now)))
    .limit(MOST_IN_ONE_SWEEP)
    .for('no key update', { skipLocked: true });
  for (const match of due) {
    await changeMatch(ctx, match, { status: 'expired' });
    if (!sideOf(match.lineUp, match.reporterId)) continue;
    await notify(ctx, [match.reporterId], {
      wording: 'A match that you logged expired without a confirmation.',
      link: matchLink(match.id),
    });
  }
}
