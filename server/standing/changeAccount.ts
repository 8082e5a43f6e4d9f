/** The only writer of what an account's standing and pool are made of. `effects.ts` has its table. */
import { EVERYTHING } from '@core/api/topics';
import { notFound } from '@core/api/errors';
import { and, eq, isNull } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import { users } from '../accounts/tables';
import { loadViewer, toViewer, viewerColumns } from '../accounts/viewer';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import type { AccountChange, ChangeKind, LockedAccount } from './change';
import { EFFECTS, FOLLOWERS } from './effects';

async function lockAccount({ db, now }: Context, userId: string): Promise<LockedAccount> {
  const { guardianId, guardianStatus, formerGuardianId } = users;
  const [row] = await db
    .select({ ...viewerColumns, guardianId, guardianStatus, formerGuardianId })
    .from(users)
    .innerJoin(cities, eq(cities.id, users.cityId))
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('no key update', { of: users });
  if (!row) throw notFound('account');
  return { ...row, ...toViewer(row, now) };
}

/** The caller has checked who may make this change. */
export async function changeAccount<Kind extends ChangeKind>(
  ctx: Context,
  userId: string,
  change: AccountChange<Kind>,
): Promise<void> {
  const { sets, effects, leadsTo } = EFFECTS[change.kind];
  const before = await lockAccount(ctx, userId);
  // These come first. They act in the old pool and tell the old guardian, and the update
  // makes the lock one that holds up others' notices.
  for (const effect of effects) await effect(ctx, before);
  const [{ guardianId, deletedAt }] = await ctx.db
    .update(users)
    .set(sets({ ...change, account: before, now: ctx.now }))
    .where(eq(users.id, userId))
    .returning();

  const after = await loadViewer(ctx, userId);
  if (!deletedAt) for (const follow of FOLLOWERS) await follow(ctx, after);
  const guardianIds = uniq(compact([before.guardianId, guardianId]));
  if (guardianId !== before.guardianId) ctx.tell(guardianIds, { type: 'children-changed' });
  ctx.tell([userId, ...guardianIds], { type: 'changed', topics: EVERYTHING });
  for (const due of (await leadsTo?.(ctx, after)) ?? []) await changeAccount(ctx, ...due);
}
