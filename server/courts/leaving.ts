/** What becomes of courts and reviews when their manager or author is that no longer. */
import { NO_CONTACT } from '@core/api/contactDetails';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { isActiveAdult, type Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { courts, IS_PUBLISHED, reviews } from './tables';
import { unnamePlaces } from './unlistedPlaces';
import { UNMANAGED } from './unmanaged';

/** It was listed before anyone managed it, and still is. */
export const OUTLIVES_MANAGER = sql`(${IS_PUBLISHED}
  and (${courts.importedPin} is not null or ${courts.addedById} is not null))`;

/** Clears what was the manager's own: their contact, their promises and their replies. */
export async function forgetManager({ db }: Context, courtIds: string[]): Promise<void> {
  await db
    .update(courts)
    .set({ contact: NO_CONTACT, bookingUrl: '', offer: null, isPartner: false })
    .where(inArray(courts.id, courtIds));
  await db
    .update(reviews)
    .set({ reply: '' })
    .where(and(inArray(reviews.courtId, courtIds), ne(reviews.reply, '')));
}

/** A public court that they added or claimed stays, without a manager. */
export async function abandonCourts(ctx: Context, user: Viewer): Promise<void> {
  await unnamePlaces(ctx, user.id);
  const isTheirs = eq(courts.managerId, user.id);
  const left = await ctx.db
    .update(courts)
    .set({ about: '' })
    .where(isTheirs)
    .returning({ id: courts.id });
  await ctx.db
    .update(courts)
    .set({ ...UNMANAGED, price: null, managerId: null, addedById: user.id })
    .where(and(isTheirs, OUTLIVES_MANAGER));
  await ctx.db
    .update(courts)
    .set({ status: 'hidden' })
    .where(and(isTheirs, ne(courts.status, 'removed')));
  await forgetManager(
    ctx,
    left.map(({ id }) => id),
  );
}

/** The stars stay, so that no average moves. The reply goes too, since it may name its reviewer. */
export async function keepOnlyStars({ db }: Context, user: Viewer): Promise<void> {
  await db
    .update(reviews)
    .set({ text: '', reply: '', wasAnswered: true })
    .where(eq(reviews.authorId, user.id));
}

/** A court is published only while its manager is an adult in good standing. */
export async function pauseOrResumeCourts({ db }: Context, manager: Viewer): Promise<void> {
  const isListed = isActiveAdult(manager);
  await db
    .update(courts)
    .set({ status: isListed ? 'published' : 'paused' })
    .where(
      and(eq(courts.managerId, manager.id), eq(courts.status, isListed ? 'paused' : 'published')),
    );
}
