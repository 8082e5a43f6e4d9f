/** Naming a guardian, and the guardian's answers. */
import { isSameMailbox, sharedMailbox } from '@core/accounts';
import { notFound, Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { and, eq, type SQL } from 'drizzle-orm';
import { accountMailJob } from '../accounts/accountMail';
import { askGuardianJob, isChildOf } from '../accounts/guardianship';
import { users } from '../accounts/tables';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { enqueue } from '../jobs/queue';
import { changeAccount } from '../standing/changeAccount';

const GUARDIAN_MAILS: Allowance = {
  // eslint-disable-next-line letcord/translated-text -- a stored key
  name: 'guardian mails',
  uses: 5,
  minutes: MINUTES_IN_DAY,
  reason: () => t('We’ve sent five e-mails for you today. Try again tomorrow.'),
};

export async function nameGuardian(
  ctx: Context,
  youth: Viewer,
  guardianEmail: string,
): Promise<void> {
  if (youth.email && isSameMailbox(guardianEmail, youth.email)) throw sharedMailbox();
  const isAnother = !isSameMailbox(guardianEmail, youth.guardianEmail ?? '');
  const [waiting] = await ctx.db
    .update(users)
    .set({ guardianEmail, ...(isAnother && { askedGuardianId: null, formerGuardianId: null }) })
    .where(and(eq(users.id, youth.id), eq(users.standing, 'awaiting_guardian')))
    .returning({ youthId: users.id });
  if (!waiting) throw new Refusal('conflict', t('Your account isn’t waiting for a guardian.'));
  await spendAllowance(ctx, GUARDIAN_MAILS, youth.id);
  await enqueue(ctx, askGuardianJob, waiting);
}

/** Locks the youth's row, and returns the answer so far. Only their guardian gets past. */
async function lockConsent(
  { db }: Context,
  guardian: Viewer,
  youthId: string,
): Promise<typeof users.$inferSelect.guardianStatus> {
  const [youth] = await db
    .select({ consent: users.guardianStatus })
    .from(users)
    .where(and(eq(users.id, youthId), isChildOf(guardian)))
    .for('no key update');
  if (!youth) throw notFound('child');
  if (!guardian.email)
    throw new Refusal(
      'conflict',
      t('As a guardian you need an e-mail address. Change yours first.'),
    );
  return youth.consent;
}

export async function approveYouth(ctx: Context, guardian: Viewer, youthId: string): Promise<void> {
  if ((await lockConsent(ctx, guardian, youthId)) !== 'approved')
    await changeAccount(ctx, youthId, { kind: 'approved', guardian });
}

export async function revokeYouth(ctx: Context, guardian: Viewer, youthId: string): Promise<void> {
  const consent = await lockConsent(ctx, guardian, youthId);
  if (consent === 'pending') await changeAccount(ctx, youthId, { kind: 'refused', guardian });
  if (consent === 'approved') await changeAccount(ctx, youthId, { kind: 'revoked' });
}

/** Ends requests that wait for this adult, so that each youth can name another. Returns how many. */
export async function dropRequests(ctx: Context, adult: Viewer, only?: SQL): Promise<number> {
  const dropped = await ctx.db
    .update(users)
    .set({ guardianEmail: null, askedGuardianId: null })
    .where(and(eq(users.guardianStatus, 'pending'), isChildOf(adult), only))
    .returning({ userId: users.id });
  await enqueue(
    ctx,
    accountMailJob,
    dropped.map((youth) => ({ ...youth, about: 'requestDropped' as const })),
  );
  ctx.tell(
    dropped.map(({ userId }) => userId),
    { type: 'changed' },
  );
  return dropped.length;
}

/** For a request that went to the wrong address. */
export async function disownRequest(ctx: Context, adult: Viewer, youthId: string): Promise<void> {
  if ((await dropRequests(ctx, adult, eq(users.id, youthId))) === 0) throw notFound('child');
}
