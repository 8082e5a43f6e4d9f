/** Every change of a court's stars runs under that court's lock, so its tally equals its reviews. */
import type { ReviewForm } from '@core/api/reviews';
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../../accounts/throttle';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { notify } from '../../notices/notify';
import { courtLink, lockCourt, type LockedCourt } from '../lookup';
import { courts, reviews } from '../tables';

const RATINGS: Allowance = {
  name: 'reviews',
  uses: 30,
  minutes: MINUTES_IN_DAY,
  reason: () => t('That’s all the ratings we take in a day. Try again tomorrow.'),
};

const writtenBy = (authorId: string, courtId: string): SQL | undefined =>
  and(eq(reviews.authorId, authorId), eq(reviews.courtId, courtId));

export async function moveStars(
  { db }: Context,
  court: LockedCourt,
  { from, to }: { from?: number; to?: number },
): Promise<void> {
  const starCounts = [...court.starCounts];
  if (from) starCounts[from - 1]--;
  if (to) starCounts[to - 1]++;
  await db.update(courts).set({ starCounts }).where(eq(courts.id, court.id));
}

export async function rateCourt(
  ctx: Context,
  author: Viewer,
  courtId: string,
  form: ReviewForm,
): Promise<void> {
  const isNameless = author.pool === 'youth';
  if (isNameless && form.text)
    throw new Refusal('invalid', t('Players under 18 rate with stars only.'), 'text');
  await spendAllowance(ctx, RATINGS, author.id);
  const court = await lockCourt(ctx, author, courtId);
  if (court.managerId === author.id)
    throw new Refusal('forbidden', t('You can’t rate a court that you manage.'));
  const [earlier] = await ctx.db.select().from(reviews).where(writtenBy(author.id, courtId));
  if (earlier?.removedAt)
    throw new Refusal(
      'forbidden',
      t('We took down your review, so you can’t rate this court again.'),
    );

  if (
    earlier?.stars === form.stars &&
    earlier.text === form.text &&
    earlier.isNameless === isNameless
  )
    return;

  // A reply answered the old words, so it goes with them.
  const review = { ...form, isNameless, writtenAt: ctx.now, reply: '', wasAnswered: false };
  await ctx.db
    .insert(reviews)
    .values({ ...review, courtId, authorId: author.id })
    .onConflictDoUpdate({ target: [reviews.authorId, reviews.courtId], set: review });
  await moveStars(ctx, court, { from: earlier?.stars, to: form.stars });
  if (!earlier && !isNameless) {
    await notify(ctx, compact([court.managerId]), {
      kind: 'courtReviewed',
      court,
      causedBy: author.id,
      link: courtLink(courtId),
    });
  } else if (earlier?.reply && !isNameless) {
    await notify(ctx, compact([court.managerId]), {
      kind: 'reviewRewritten',
      court,
      causedBy: author.id,
      link: `${courtLink(courtId)}/reviews`,
    });
  }
}

/** Returns whether there was one. */
export async function withdrawReview(
  ctx: Context,
  court: LockedCourt,
  authorId: string,
): Promise<boolean> {
  const [withdrawn] = await ctx.db
    .delete(reviews)
    .where(and(writtenBy(authorId, court.id), isNull(reviews.removedAt)))
    .returning({ stars: reviews.stars });
  if (withdrawn) await moveStars(ctx, court, { from: withdrawn.stars });
  return withdrawn !== undefined;
}
