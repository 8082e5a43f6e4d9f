/** Suspending, restoring and deleting an account. */
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { and, desc, eq } from 'drizzle-orm';
import type { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { deleteAccount } from '../privacy/deletion';
import { recordAction } from '../reports/recordAction';
import { operatorActions } from '../reports/tables';
import { changeAccount } from '../standing/changeAccount';
import { requireVisibleAccount } from './visibleAccounts';

/** Operators can't lock each other out: that takes the server command first. */
export async function requireNonOperator(
  ctx: Context,
  userId: string,
): Promise<typeof users.$inferSelect> {
  const user = await requireVisibleAccount(ctx, userId);
  if (user.isOperator)
    throw new Refusal('forbidden', t('Take away their operator role on the server first.'));
  return user;
}

export async function suspendAccount(
  ctx: Context,
  operator: Viewer,
  userId: string,
  note: string,
): Promise<void> {
  const user = await requireNonOperator(ctx, userId);
  if (user.suspendedAt) throw new Refusal('conflict', t('This account is suspended already.'));
  await changeAccount(ctx, userId, { kind: 'suspended' });
  await recordAction(ctx, operator, { kind: 'accountSuspended', userId, note });
}

export async function reasonForSuspension({ db }: Context, user: Viewer): Promise<string | null> {
  if (user.standing !== 'suspended') return null;
  const [latest] = await db
    .select({ note: operatorActions.note })
    .from(operatorActions)
    .where(and(eq(operatorActions.userId, user.id), eq(operatorActions.kind, 'accountSuspended')))
    .orderBy(desc(operatorActions.id))
    .limit(1);
  return latest?.note ?? null;
}

export async function restoreAccount(
  ctx: Context,
  operator: Viewer,
  userId: string,
  note: string,
): Promise<void> {
  const { suspendedAt } = await requireVisibleAccount(ctx, userId);
  if (!suspendedAt) throw new Refusal('conflict', t('This account isn’t suspended.'));
  await changeAccount(ctx, userId, { kind: 'restored' });
  await recordAction(ctx, operator, { kind: 'accountRestored', userId, note });
}

export async function eraseAccount(
  ctx: Context,
  operator: Viewer,
  userId: string,
  note: string,
): Promise<void> {
  await requireNonOperator(ctx, userId);
  // Recorded first, so that the deletion takes the name out of the note.
  await recordAction(ctx, operator, { kind: 'accountDeleted', userId, note });
  await deleteAccount(ctx, userId);
}
