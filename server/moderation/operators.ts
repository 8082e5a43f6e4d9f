import { notFound, Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { eq } from 'drizzle-orm';
import { findUserAt, readAddress } from '../accounts/address';
import { users } from '../accounts/tables';
import { isActiveAdult } from '../accounts/viewer';
import type { Context } from '../context';
import { recordAction } from '../reports/recordAction';

/** No route calls this: the role is given and taken on the server alone. */
export async function setOperator(
  ctx: Pick<Context, 'db' | 'now'>,
  address: string,
  isOperator: boolean,
): Promise<string> {
  const user = await findUserAt(ctx, readAddress(address));
  if (!user) throw notFound('account');
  if (isOperator && !isActiveAdult(user))
    throw new Refusal('forbidden', t('Only an adult in good standing can be an operator.'));
  if (user.isOperator !== isOperator) {
    await ctx.db.update(users).set({ isOperator }).where(eq(users.id, user.id));
    await recordAction(ctx, null, {
      kind: isOperator ? 'operatorAdded' : 'operatorRemoved',
      userId: user.id,
    });
  }
  return user.name;
}
