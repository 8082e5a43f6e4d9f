/** Asking to manage a court that has no manager. An operator decides. */
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { and, eq } from 'drizzle-orm';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { notify } from '../notices/notify';
import { courtLink, lockCourt, type LockedCourt } from './lookup';
import { courtClaims } from './tables';

const CLAIMS: Allowance = {
  name: 'court-claims',
  uses: 10,
  minutes: MINUTES_IN_DAY,
  reason: () => t('That’s all the courts we take in a day. Try again tomorrow.'),
};

export async function claimCourt(
  ctx: Context,
  viewer: Viewer,
  courtId: string,
  details: string,
): Promise<void> {
  await spendAllowance(ctx, CLAIMS, viewer.id);
  const court = await lockCourt(ctx, viewer, courtId);
  if (court.managerId)
    throw new Refusal('conflict', t('This court has a manager. Report it if that is wrong.'));
  const [added] = await ctx.db
    .insert(courtClaims)
    .values({ courtId, userId: viewer.id, details, sentAt: ctx.now })
    .onConflictDoNothing()
    .returning();
  if (!added) throw new Refusal('conflict', t('We’re checking your claim, and will let you know.'));
}

/** One sender's, or else everyone's. */
export async function declineClaims(
  ctx: Context,
  court: LockedCourt,
  senderId?: string,
): Promise<void> {
  const declined = await ctx.db
    .delete(courtClaims)
    .where(
      and(
        eq(courtClaims.courtId, court.id),
        senderId ? eq(courtClaims.userId, senderId) : undefined,
      ),
    )
    .returning();
  await notify(
    ctx,
    declined.map(({ userId }) => userId),
    { kind: 'courtClaimDeclined', court, link: courtLink(court.id) },
  );
}
