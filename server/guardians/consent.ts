/** Naming a guardian, and the ways in which that tie ends. */
import { isSameMailbox, sharedMailbox } from '@core/accounts';
import { notFound, Refusal } from '@core/api/errors';
import { and, eq, sql } from 'drizzle-orm';
import { askGuardianJob, isChildOf } from '../accounts/guardianship';
import { endAllSessions } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { withdrawFromAll } from '../invites/withdraw';
import { enqueue } from '../jobs/queue';

const GUARDIAN_MAILS: Allowance = {
  name: 'guardian mails',
  uses: 5,
  minutes: MINUTES_IN_DAY,
  reason: 'We’ve sent five e-mails for you today. Try again tomorrow.',
};

const IS_UNANSWERED = eq(users.guardianStatus, 'pending');

export async function nameGuardian(
  ctx: Context,
  youth: Viewer,
  guardianEmail: string,
): Promise<void> {
  if (youth.email && isSameMailbox(guardianEmail, youth.email)) throw sharedMailbox();
  const [waiting] = await ctx.db
    .update(users)
    .set({ guardianEmail })
    .where(and(eq(users.id, youth.id), eq(users.standing, 'awaiting_guardian')))
    .returning({ youthId: users.id });
  if (!waiting) throw new Refusal('conflict', 'Your account isn’t waiting for a guardian.');
  await spendAllowance(ctx, GUARDIAN_MAILS, youth.id);
  await enqueue(ctx, askGuardianJob, waiting);
}

/** For a request that went to the wrong address. Unlike a refusal, it lets the youth name another. */
export async function disownRequest(ctx: Context, adult: Viewer, youthId: string): Promise<void> {
  const [disowned] = await ctx.db
    .update(users)
    .set({ guardianEmail: null })
    .where(and(eq(users.id, youthId), IS_UNANSWERED, isChildOf(adult)))
    .returning({ id: users.id });
  if (!disowned) throw notFound('child');
  ctx.tell([youthId], { type: 'changed' });
}

/** An approved child must find another guardian; a revoked one stays revoked. */
export async function releaseChildren(ctx: Context, guardian: Viewer): Promise<void> {
  const answered = await ctx.db
    .select({ id: users.id, pool: users.pool })
    .from(users)
    .where(eq(users.guardianId, guardian.id));
  await ctx.db
    .update(users)
    .set({
      guardianId: null,
      guardianEmail: null,
      guardianStatus: sql`case ${users.guardianStatus} when 'revoked' then 'revoked' else 'pending' end`,
    })
    .where(isChildOf(guardian));
  for (const child of answered) {
    await withdrawFromAll(ctx, child);
    await endAllSessions(ctx, child.id);
  }
}
