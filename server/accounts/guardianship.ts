import { isSameMailbox } from '@core/accounts';
import { notFound } from '@core/api/errors';
import { firstName } from '@core/text';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import type { Job } from '../jobs/queue';
import { endAllSessions } from './sessions';
import { users } from './tables';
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

/** Locks the youth's row; only the adult they named, or who already approved them, gets past. */
async function lockWard({ db }: Context, guardian: Viewer, youthId: string): Promise<void> {
  const [youth] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, youthId), eq(users.pool, 'youth'), isNull(users.deletedAt)))
    .for('update');
  const isNamed =
    youth?.guardianEmail && guardian.email && isSameMailbox(youth.guardianEmail, guardian.email);
  const isTheirs = youth?.guardianId ? youth.guardianId === guardian.id : isNamed;
  if (!isTheirs || guardian.pool !== 'adult') throw notFound('child');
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
  await endAllSessions(ctx, youthId);
}
