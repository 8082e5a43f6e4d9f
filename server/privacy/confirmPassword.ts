import { t } from '@core/language';
import { addressOf } from '../accounts/address';
import { provePassword } from '../accounts/signIn';
import type { Viewer } from '../accounts/viewer';
import { inTransaction, type Context } from '../context';

/**
 * Runs the work in a transaction if this is the viewer's password. Guesses share the sign-in's
 * allowance, so the route must not open a transaction of its own.
 */
export async function withPassword<Result>(
  ctx: Context,
  viewer: Viewer,
  password: string,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  await provePassword(ctx, addressOf(viewer), password, t('That isn’t your password.'));
  return inTransaction(ctx, work);
}
