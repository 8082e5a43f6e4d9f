import type { AccountCase } from '@core/api/moderationAccounts';
import { readName } from '@core/api/texts';
import { eq } from 'drizzle-orm';
import { addressOf } from '../accounts/address';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import { requireTown } from '../cities/lookup';
import type { Context } from '../context';
import { ageChecks } from '../guardians/tables';
import { operatorActions } from '../reports/tables';
import { listActions } from './actionLog';
import { latestAppeal } from './appeals';
import { describeAccounts, requireVisibleAccount } from './visibleAccounts';
import { listReportsAgainst } from './queue';

export async function loadAccountCase(
  ctx: Context,
  operator: Viewer,
  userId: string,
): Promise<AccountCase> {
  const user = await requireVisibleAccount(ctx, userId);
  const [city, [storeAge], family, childCount, appeal, reports, actions] = await Promise.all([
    requireTown(ctx, user.townId),
    ctx.db.select().from(ageChecks).where(eq(ageChecks.userId, userId)),
    describeAccounts(ctx, [user.guardianId]),
    ctx.db.$count(users, eq(users.guardianId, userId)),
    latestAppeal(ctx, userId),
    listReportsAgainst(ctx, operator, userId),
    listActions(ctx, operator, { only: eq(operatorActions.userId, userId) }),
  ]);
  return {
    ...user,
    address: addressOf(user),
    name: readName('player', user.name),
    cityName: city.name,
    hasPhoto: user.photoId !== null,
    isSuspended: user.suspendedAt !== null,
    disputedAge: user.ageMismatchAt && storeAge,
    guardian: user.guardianId ? family[user.guardianId] : null,
    childCount,
    appeal,
    reports,
    actions: actions.items,
  };
}
