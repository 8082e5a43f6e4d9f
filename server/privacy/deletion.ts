import { loadViewer, type Viewer } from '../accounts/viewer';
import { inTransaction, type Context } from '../context';
import { enqueue, type Job } from '../jobs/queue';
import { changeAccount } from '../standing/changeAccount';
import { TREATMENTS } from './treatments';

const LONGEST_REQUEST_SECONDS = 300;

export async function listDeletionWarnings(ctx: Context, user: Viewer): Promise<string[]> {
  const warnings: string[] = [];
  for (const area of TREATMENTS) warnings.push(...((await area.warnings?.(ctx, user)) ?? []));
  return warnings;
}

async function clearTables(ctx: Context, user: Viewer): Promise<void> {
  for (const { onDeletion } of TREATMENTS.flatMap(({ tables }) => tables)) {
    if (typeof onDeletion === 'function') await onDeletion(ctx, user);
  }
}

/** A request that was under way during a deletion can commit after it. This clears what it wrote. */
export const clearLateWritesJob: Job<{ userId: string }> = {
  name: 'clear_late_writes',
  run: (outer, { userId }) =>
    inTransaction(outer, async (ctx) => clearTables(ctx, await loadViewer(ctx, userId))),
};

/** Closes the account and applies every table's treatment, in the caller's transaction. */
export async function deleteAccount(ctx: Context, userId: string): Promise<void> {
  await changeAccount(ctx, userId, { kind: 'deleted' });
  await clearTables(ctx, await loadViewer(ctx, userId));
  await enqueue(ctx, clearLateWritesJob, { userId }, LONGEST_REQUEST_SECONDS);
}
