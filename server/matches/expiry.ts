import { and, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { moveMatch } from './store';
import { IS_OPEN, matches } from './tables';

const MOST_IN_ONE_SWEEP = 500;

/** It waits for no match and locks no account, so it can't get in the way of other writers. */
export async function expireMatches(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select()
    .from(matches)
    .where(and(IS_OPEN, lte(matches.expiresAt, ctx.now)))
    .limit(MOST_IN_ONE_SWEEP)
    .for('no key update', { skipLocked: true });
  for (const match of due) await moveMatch(ctx, 'expire', { as: 'expiry' }, match);
}
