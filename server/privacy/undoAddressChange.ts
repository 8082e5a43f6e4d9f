/** The old address can take an account back, in case whoever moved it wasn't its owner. */
import { ADDRESS_UNDO_DAYS } from '@core/accounts';
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { subDays } from 'date-fns/subDays';
import { and, arrayContains, eq, gte, lte, not, sql, type SQL } from 'drizzle-orm';
import { inLanguageOf } from '../accounts/accountLanguage';
import { findUserAt } from '../accounts/address';
import { digest, randomToken } from '../accounts/secrets';
import { sendTo } from '../accounts/sendTo';
import { replacePassword } from '../accounts/signIn';
import { challenges, formerAddresses } from '../accounts/tables';
import { loadViewer } from '../accounts/viewer';
import type { Context } from '../context';
import type { Job } from '../jobs/queue';
import { moveToAddress } from './moveToAddress';

const hasLapsed = (now: Date): SQL => lte(formerAddresses.leftAt, subDays(now, ADDRESS_UNDO_DAYS));

/** Makes the link as it sends it. An earlier try's may have arrived, and stays good. */
export const offerUndoJob: Job<{ formerAddressId: number }> = {
  name: 'offer_address_undo',
  async run(ctx, { formerAddressId }) {
    const token = randomToken();
    const [former] = await ctx.db
      .update(formerAddresses)
      .set({ tokenHashes: sql`array_append(${formerAddresses.tokenHashes}, ${digest(token)})` })
      .where(eq(formerAddresses.id, formerAddressId))
      .returning();
    if (!former) return;
    const link = `${ctx.settings.PUBLIC_URL}/account/undo?token=${token}`;
    const wording = inLanguageOf(await loadViewer(ctx, former.userId), () => ({
      subject: t('Your Letcord address was changed'),
      text: t(
        'Your account was moved to another address, and this one no longer signs in.\n\nIf this wasn’t you, take the account back and choose a new password. The link works for {days} days:\n{link}',
        { days: ADDRESS_UNDO_DAYS, link },
      ),
      sms: t('Your Letcord address changed. Not you? Undo within {days} days: {link}', {
        days: ADDRESS_UNDO_DAYS,
        link,
      }),
    }));
    await sendTo(ctx, former.address, wording);
  },
};

/** Returns the user's id. */
export async function undoAddressChange(
  ctx: Context,
  { token, newPassword }: { token: string; newPassword: string },
): Promise<string> {
  const { db, now } = ctx;
  const [former] = await db
    .delete(formerAddresses)
    .where(and(arrayContains(formerAddresses.tokenHashes, [digest(token)]), not(hasLapsed(now))))
    .returning();
  if (!former) {
    throw new Refusal(
      'invalid',
      t('This link has been used, or is over {days} days old. Sign in, or contact us.', {
        days: ADDRESS_UNDO_DAYS,
      }),
    );
  }
  const { id, userId, address } = former;
  const holder = await findUserAt(ctx, address);
  if (holder && holder.id !== userId) {
    throw new Refusal(
      'conflict',
      t('Another account has this address now. Move or delete that one first.'),
    );
  }
  await moveToAddress(ctx, userId, address);
  await replacePassword(ctx, userId, newPassword);
  // Later addresses may be the intruder's, and mustn't undo this in turn.
  await db
    .delete(formerAddresses)
    .where(and(eq(formerAddresses.userId, userId), gte(formerAddresses.id, id)));
  await db.delete(challenges).where(eq(challenges.userId, userId));
  return userId;
}

export function forgetFormerAddresses({ db, now }: Context): Promise<unknown> {
  return db.delete(formerAddresses).where(hasLapsed(now));
}
