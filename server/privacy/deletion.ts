import { notFound } from '@core/api/errors';
import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { loadViewer, type Viewer } from '../accounts/viewer';
import { inTransaction, type Context } from '../context';
import { enqueue, type Job } from '../jobs/queue';
import { notifyGuardians } from '../notices/notifyGuardians';
import type { AreaTreatments } from './treatment';
import { TREATMENTS } from './treatments';

const LONGEST_REQUEST_SECONDS = 300;

export async function listDeletionWarnings(ctx: Context, user: Viewer): Promise<string[]> {
  const warnings: string[] = [];
  for (const area of TREATMENTS) warnings.push(...((await area.warnings?.(ctx, user)) ?? []));
  return warnings;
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

/** A request that was under way during a deletion can commit after it. This clears what it wrote. */
export const clearLateWritesJob: Job<{ userId: string }> = {
  name: 'clear_late_writes',
  run: (outer, { userId }) =>
    inTransaction(outer, async (ctx) =>
      clearTables(ctx, await loadViewer(ctx, userId), TREATMENTS),
    ),
};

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
  await enqueue(ctx, clearLateWritesJob, { userId }, LONGEST_REQUEST_SECONDS);
}

/** For a deletion that isn't a guardian's doing. No name is left to put in their notice. */
export async function deleteAndTellGuardian(ctx: Context, userId: string): Promise<void> {
  await notifyGuardians(
    ctx,
    [userId],
    'The account of a child of yours was deleted.',
    () => '/guardian',
  );
  await deleteAccount(ctx, userId);
}
