import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { findUserAt } from './address';
import { redeemCode, wrongCode } from './challenges';
import { hashSecret, secretMatches } from './secrets';
import { endAllSessions } from './sessions';
import { users } from './tables';
import { resetAllowance, spendAllowance, type Allowance } from './throttle';

export const PASSWORD_TRIES: Allowance = {
  name: 'passwords',
  uses: 10,
  minutes: 15,
  reason: () => t('Too many tries. Wait 15 minutes, or sign in with a code.'),
};

/** Returns the user's id. Call it outside a transaction, so that a wrong try stays counted. */
export async function provePassword(
  ctx: Context,
  address: string,
  password: string,
  whenWrong: string = t('That address and password don’t match.'),
): Promise<string> {
  await spendAllowance(ctx, PASSWORD_TRIES, address);
  const user = await findUserAt(ctx, address);
  if (!(await secretMatches(password, user?.passwordHash)) || !user) {
    throw new Refusal('invalid', whenWrong, 'password');
  }
  await resetAllowance(ctx, PASSWORD_TRIES, address);
  return user.id;
}

/** Ends each way in that an intruder may have kept. Plain SQL, since calendars belong to a later area. */
export async function endAllAccess(
  ctx: Context,
  userId: string,
  keptToken?: string,
): Promise<void> {
  await endAllSessions(ctx, userId, keptToken);
  await ctx.db.execute(sql`delete from calendar_addresses where user_id = ${userId}`);
}

/** Also ends all other access, in case the old password was known to someone else. */
export async function replacePassword(
  ctx: Context,
  userId: string,
  password: string,
  keptToken?: string,
): Promise<void> {
  await ctx.db
    .update(users)
    .set({ passwordHash: await hashSecret(password) })
    .where(eq(users.id, userId));
  await endAllAccess(ctx, userId, keptToken);
}

/** Returns the user's id. */
export function proveCode(
  outer: Context,
  id: string,
  code: string,
  newPassword?: string,
): Promise<string> {
  return redeemCode(outer, { id, purpose: 'sign_in', code }, async (ctx, { address }) => {
    const user = await findUserAt(ctx, address);
    if (!user) throw wrongCode();
    if (newPassword) await replacePassword(ctx, user.id, newPassword);
    await resetAllowance(ctx, PASSWORD_TRIES, address);
    return user.id;
  });
}
