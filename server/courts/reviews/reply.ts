import { Refusal } from '@core/api/errors';
import type { ReplyForm } from '@core/api/reviews';
import { t } from '@core/language';
import { eq } from 'drizzle-orm';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../../accounts/throttle';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { notify } from '../../notices/notify';
import { requireVersion } from '../../repeats/versions';
import { courtLink } from '../lookup';
import { courts, reviews } from '../tables';
import { requireListedReview } from './list';

const REPLIES: Allowance = {
  name: 'replies',
  uses: 100,
  minutes: MINUTES_IN_DAY,
  reason: () => t('That’s all the replies we take in a day. Try again tomorrow.'),
};

export async function replyToReview(
  ctx: Context,
  manager: Viewer,
  reviewId: string,
  { reply, version }: ReplyForm,
): Promise<void> {
  const isThisOne = eq(reviews.id, reviewId);
  await ctx.db.select({ id: reviews.id }).from(reviews).where(isThisOne).for('no key update');
  const review = await requireListedReview(ctx, manager, reviewId);
  if (review.managerId !== manager.id)
    throw new Refusal('forbidden', t('Only the court’s manager can reply.'));
  requireVersion(version, review.version);
  await spendAllowance(ctx, REPLIES, manager.id);
  // Told once, or taking a reply back and writing it again would be a way to pester.
  const isNews = reply !== '' && !review.wasAnswered;
  await ctx.db
    .update(reviews)
    .set({ reply, wasAnswered: review.wasAnswered || isNews })
    .where(isThisOne);
  if (isNews) {
    const [court] = await ctx.db
      .select({ id: courts.id, name: courts.name })
      .from(courts)
      .where(eq(courts.id, review.courtId));
    await notify(ctx, [review.authorId], {
      kind: 'reviewAnswered',
      court,
      causedBy: manager.id,
      link: `${courtLink(review.courtId)}/reviews`,
    });
  }
}
