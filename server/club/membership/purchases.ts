import type { Membership } from '@core/api/club/membership';
import { Refusal } from '@core/api/errors';
import { joiningClosedText } from '@core/club';
import { t } from '@core/language';
import { and, eq, lte } from 'drizzle-orm';
import { inTransaction, type Context } from '../../context';
import { subscriptions } from '../tables';
import type { CheckedPurchase } from './purchaseCheck';
import { lockMembership, settleMembership, toMembership } from './settle';

async function askStore({ parts, log }: Context, proof: string): Promise<CheckedPurchase> {
  if (!parts.checkPurchase) throw new Refusal('forbidden', joiningClosedText());
  const purchase = await parts.checkPurchase(proof).catch((err: unknown) => {
    log.warn({ err }, 'The store didn’t answer a purchase check');
    throw new Refusal('unavailable', t('The store isn’t answering. We’ll try again shortly.'));
  });
  if (!purchase) throw new Refusal('invalid', t('The store doesn’t recognise this purchase.'));
  return purchase;
}

/** Makes or keeps a member on the store's word. Handing in the same proof again changes nothing. */
export async function redeemProof(
  outer: Context,
  userId: string,
  proof: string,
): Promise<Membership> {
  const purchase = await askStore(outer, proof);
  return inTransaction(outer, async (ctx) => {
    const membership = await lockMembership(ctx, userId);
    const isThisOne = eq(subscriptions.subscriptionId, purchase.subscriptionId);
    await ctx.db
      .insert(subscriptions)
      .values({ ...purchase, userId, proof })
      .onConflictDoNothing();
    const [holder] = await ctx.db.select().from(subscriptions).where(isThisOne);
    if (holder.userId !== userId)
      throw new Refusal(
        'conflict',
        t('This store account’s subscription belongs to another Letcord account.'),
      );
    await ctx.db
      .update(subscriptions)
      .set({ ...purchase, proof })
      .where(and(isThisOne, lte(subscriptions.statedAt, purchase.statedAt)));
    return toMembership(await settleMembership(ctx, membership), ctx.now)!;
  });
}
