import { notFound } from '@core/api/errors';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { loadViewer, type Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { addressOf } from './confirmPassword';
import type { AreaTreatments } from './treatment';
import { TREATMENTS } from './treatments';

export async function listDeletionWarnings(ctx: Context, user: Viewer): Promise<string[]> {
  const warnings: string[] = [];
  for (const area of TREATMENTS) warnings.push(...((await area.warnings?.(ctx, user)) ?? []));
  return warnings;
}

/** A payload never holds an address, but a mail server's refusal, kept with its job, quotes one. */
async function dropBouncedJobs({ db }: Context, address: string): Promise<void> {
  await db.execute(sql`select graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs where strpos(lower(last_error), ${address}) > 0))`);
}

export async function clearTables(
  ctx: Context,
  user: Viewer,
  areas: AreaTreatments[],
): Promise<void> {
  for (const { onDeletion } of areas.flatMap(({ tables }) => tables)) {
    if (typeof onDeletion === 'function') await onDeletion(ctx, user);
  }
}

/** Applies every table's treatment, in the caller's transaction. */
export async function deleteAccount(ctx: Context, userId: string): Promise<void> {
  const [living] = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('update');
  if (!living) throw notFound('account');
  const user = await loadViewer(ctx, userId);
  ctx.tell([userId], { type: 'account-closed' });
  await clearTables(ctx, user, TREATMENTS);
  await dropBouncedJobs(ctx, addressOf(user));
}
