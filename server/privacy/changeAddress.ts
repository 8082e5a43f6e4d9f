import { isSameMailbox } from '@core/accounts';
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { eq } from 'drizzle-orm';
import { accountMailJob } from '../accounts/accountMail';
import { addressOf, findUserAt, isEmail } from '../accounts/address';
import { redeemCode, startChallenge, wrongCode } from '../accounts/challenges';
import { formerAddresses, users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { enqueue } from '../jobs/queue';
import { moveToAddress } from './moveToAddress';
import { offerUndoJob } from './undoAddressChange';

const unusable = (reason: string): Refusal => new Refusal('invalid', reason, 'address');

/** A guardian and their child never share an inbox, and a guardian always has one. */
async function requireUsable({ db }: Context, viewer: Viewer, address: string): Promise<void> {
  if (address === addressOf(viewer)) throw unusable(t('This is your address already.'));
  const children = await db
    .select({ email: users.email })
    .from(users)
    .where(eq(users.guardianId, viewer.id));
  if (children.length > 0 && !isEmail(address))
    throw unusable(t('As a guardian you need an e-mail address.'));
  const family = [viewer.guardianEmail, ...children.map(({ email }) => email)];
  if (family.some((theirs) => theirs && isSameMailbox(theirs, address)))
    throw unusable(t('A guardian and their child each need an address of their own.'));
}

export async function startAddressChange(
  ctx: Context,
  viewer: Viewer,
  address: string,
): Promise<{ challengeId: string }> {
  await requireUsable(ctx, viewer, address);
  await enqueue(ctx, accountMailJob, { userId: viewer.id, about: 'address' });
  return startChallenge(ctx, {
    purpose: 'new_address',
    address,
    userId: viewer.id,
    language: viewer.language ?? undefined,
  });
}

export function finishAddressChange(
  outer: Context,
  viewer: Viewer,
  answer: { id: string; code: string },
): Promise<void> {
  return redeemCode(
    outer,
    { ...answer, purpose: 'new_address' },
    async (ctx, { userId, address }) => {
      if (userId !== viewer.id || (await findUserAt(ctx, address))) throw wrongCode();
      await requireUsable(ctx, viewer, address);
      await moveToAddress(ctx, viewer.id, address);
      const [former] = await ctx.db
        .insert(formerAddresses)
        .values({ userId, address: addressOf(viewer), leftAt: ctx.now })
        .returning({ formerAddressId: formerAddresses.id });
      await enqueue(ctx, offerUndoJob, former);
    },
  );
}
