/** Asks the store about a membership, and tells its holder of a change. The gate waits for neither. */
import { Refusal } from '@core/api/errors';
import { GRACE_DAYS } from '@core/club';
import { eq, lte } from 'drizzle-orm';
import { inTransaction, type Context } from '../../context';
import { enqueue, type Job } from '../../jobs/queue';
import { notify } from '../../notices/notify';
import { comingPlaces } from '../events/releasedPlaces';
import { memberships, subscriptions } from '../tables';
import { redeemProof } from './purchases';
import { findMembership, lockMembership, settleMembership, toMembership } from './settle';

/** The store may have renewed or refunded it while the app was closed. */
async function askStoreAgain(ctx: Context, userId: string): Promise<void> {
  const held = await ctx.db.select().from(subscriptions).where(eq(subscriptions.userId, userId));
  for (const { proof } of held) {
    await redeemProof(ctx, userId, proof).catch((error: unknown) => {
      // A store that is silent or says no changes nothing.
      if (!(error instanceof Refusal)) throw error;
    });
  }
}

async function announceState(ctx: Context, userId: string): Promise<void> {
  const settled = await settleMembership(ctx, await lockMembership(ctx, userId));
  const state = toMembership(settled, ctx.now)?.state ?? 'expired';
  if (state === settled.announced) return;
  await ctx.db.update(memberships).set({ announced: state }).where(eq(memberships.userId, userId));
  const hasPlaces = (await comingPlaces(ctx, userId)).length > 0;
  const link = '/club/membership';
  await notify(
    ctx,
    [userId],
    state === 'grace'
      ? { kind: 'membershipRanOut', values: { days: GRACE_DAYS, hasPlaces }, link }
      : { kind: 'membershipEnded', link },
  );
}

export const reviewMembership: Job<{ userId: string }> = {
  name: 'review-membership',
  pace: 'bulk',
  async run(ctx, { userId }) {
    // The account may have been deleted since the job was queued.
    if (!(await findMembership(ctx, userId))) return;
    await askStoreAgain(ctx, userId);
    await inTransaction(ctx, (within) => announceState(within, userId));
  },
};

export async function queueDueReviews(ctx: Context): Promise<void> {
  const due = await ctx.db
    .update(memberships)
    .set({ reviewAt: null })
    .where(lte(memberships.reviewAt, ctx.now))
    .returning({ userId: memberships.userId });
  await enqueue(ctx, reviewMembership, due);
}
