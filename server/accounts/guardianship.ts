import { mailboxOf } from '@core/accounts';
import { notFound } from '@core/api/errors';
import { firstName } from '@core/text';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Job } from '../jobs/queue';
import { endAllSessions } from './sessions';
import { GUARDIAN_MAILBOX, users } from './tables';
import type { Viewer } from './viewer';

/** The link only opens the dashboard: approving takes a sign-in at this address and a press. */
export const askGuardianJob: Job<{ youthId: string }> = {
  name: 'ask_guardian',
  async run({ db, parts, settings }, { youthId }) {
    const [youth] = await db.select().from(users).where(eq(users.id, youthId));
    if (youth?.guardianStatus !== 'pending' || !youth.guardianEmail) return;
    await parts.mailer.send({
      to: youth.guardianEmail,
      subject: 'Your approval is needed on Letcord',
      text: [
        `${firstName(youth.name)} named you as their guardian on Letcord, the app for amateur tennis, padel and beach tennis. Their account does nothing until you approve it.`,
        `Sign in or make an account with this address, then press Approve:\n${settings.PUBLIC_URL}/guardian`,
        'If you don’t know them, ignore this message.',
      ].join('\n\n'),
    });
  },
};

/** A condition on `users`: the youths whom this adult answered for, or who wait for their answer. */
export function isChildOf({ id, email }: Pick<Viewer, 'id' | 'email'>): SQL {
  return sql`(${users.guardianId} = ${id}
    or (${users.guardianStatus} = 'pending' and ${GUARDIAN_MAILBOX} = ${mailboxOf(email ?? '')}))`;
}

/** Locks the youth's row; only their guardian gets past. */
async function lockWard({ db }: Context, guardian: Viewer, youthId: string): Promise<void> {
  const [youth] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, youthId), isChildOf(guardian)))
    .for('update');
  if (!youth || guardian.pool !== 'adult') throw notFound('child');
}

export async function approveYouth(ctx: Context, guardian: Viewer, youthId: string): Promise<void> {
  await lockWard(ctx, guardian, youthId);
  await ctx.db
    .update(users)
    .set({ guardianId: guardian.id, guardianStatus: 'approved' })
    .where(eq(users.id, youthId));
  ctx.tell([youthId], { type: 'changed' });
}

export async function revokeYouth(ctx: Context, guardian: Viewer, youthId: string): Promise<void> {
  await lockWard(ctx, guardian, youthId);
  await ctx.db
    .update(users)
    .set({ guardianId: guardian.id, guardianStatus: 'revoked' })
    .where(eq(users.id, youthId));
  ctx.tell([youthId], { type: 'account-closed' });
  await endAllSessions(ctx, youthId);
}
