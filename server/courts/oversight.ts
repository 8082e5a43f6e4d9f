/** What an operator does to courts and reviews. The caller records it. */
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { and, eq, isNull } from 'drizzle-orm';
import { compact, without } from 'es-toolkit';
import { isActiveAdult, loadViewer, type Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { notify } from '../notices/notify';
import { declineClaims } from './claims';
import { forgetManager } from './leaving';
import { courtLink, lockCourt } from './lookup';
import { requireListedReview } from './reviews/list';
import { moveStars, withdrawReview } from './reviews/rate';
import { courtClaims, courts, reviews } from './tables';

/** A removed or paused court comes back hidden, for its new manager to publish. */
export async function handOverCourt(
  ctx: Context,
  operator: Viewer,
  courtId: string,
  managerId: string,
): Promise<void> {
  const court = await lockCourt(ctx, operator, courtId);
  if (!isActiveAdult(await loadViewer(ctx, managerId)))
    throw new Refusal('invalid', t('Only an active adult account can manage a court.'));
  if (managerId === court.managerId)
    throw new Refusal('conflict', t('They manage this court already.'));

  const hadRated = await withdrawReview(ctx, court, managerId);
  await forgetManager(ctx, [courtId]);
  await ctx.db
    .delete(courtClaims)
    .where(and(eq(courtClaims.courtId, courtId), eq(courtClaims.userId, managerId)));
  await declineClaims(ctx, court);
  await ctx.db
    .update(courts)
    .set({ managerId, status: court.status === 'published' ? 'published' : 'hidden' })
    .where(eq(courts.id, courtId));
  await notify(ctx, [managerId], {
    kind: hadRated ? 'ratedCourtReceived' : 'courtReceived',
    court,
    link: `${courtLink(courtId)}/edit`,
  });
  await notify(ctx, without(compact([court.managerId ?? court.addedById]), managerId), {
    kind: 'courtHandedOver',
    court,
    link: '/my-courts',
  });
}

export async function removeCourt(ctx: Context, operator: Viewer, courtId: string): Promise<void> {
  const court = await lockCourt(ctx, operator, courtId);
  if (court.status === 'removed') return;
  await ctx.db.update(courts).set({ status: 'removed' }).where(eq(courts.id, courtId));
  await declineClaims(ctx, court);
  await notify(ctx, compact([court.managerId ?? court.addedById]), {
    kind: 'courtRemoved',
    link: courtLink(courtId),
  });
}

/** Refuses as not found when the review is gone already. */
export async function removeReview(
  ctx: Context,
  operator: Viewer,
  reviewId: string,
): Promise<void> {
  const { courtId, authorId } = await requireListedReview(ctx, operator, reviewId);
  const court = await lockCourt(ctx, operator, courtId);
  const [removed] = await ctx.db
    .update(reviews)
    .set({ removedAt: ctx.now, text: '', reply: '' })
    .where(and(eq(reviews.id, reviewId), isNull(reviews.removedAt)))
    .returning({ stars: reviews.stars });
  if (!removed) return;
  await moveStars(ctx, court, { from: removed.stars });
  await notify(ctx, [authorId], {
    kind: 'reviewRemoved',
    court,
    link: courtLink(courtId),
  });
}
