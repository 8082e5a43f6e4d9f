import { CODE_TRIES, CODES_PER_DAY } from '@core/accounts';
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { and, eq, sql } from 'drizzle-orm';
import { inTransaction, type Context } from '../context';
import { isEmail } from './address';
import { secretMatchesAny } from './secrets';
import { queueCode } from './sendCode';
import { challenges } from './tables';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from './throttle';

type Challenge = typeof challenges.$inferSelect;
type ChallengeRequest = Pick<
  typeof challenges.$inferInsert,
  'purpose' | 'address' | 'userId' | 'signUp' | 'language'
>;

export const CODES: Allowance = {
  name: 'codes',
  uses: CODES_PER_DAY,
  minutes: MINUTES_IN_DAY,
  reason: () => t('We’ve sent this address too many codes today. Try again tomorrow.'),
};

export const wrongCode = (): Refusal =>
  new Refusal('invalid', t('That code is wrong or has expired.'), 'code');

export async function startChallenge(
  ctx: Context,
  request: ChallengeRequest,
): Promise<{ challengeId: string }> {
  if (!isEmail(request.address) && !ctx.parts.sms) {
    throw new Refusal(
      'invalid',
      t('We can’t send text messages. Use an e-mail address.'),
      'address',
    );
  }
  await spendAllowance(ctx, CODES, request.address);
  const [started] = await ctx.db
    .insert(challenges)
    .values({ ...request, createdAt: ctx.now })
    .returning({ challengeId: challenges.id });
  await queueCode(ctx, started.challengeId);
  return started;
}

/**
 * Checks a code, then spends it and runs `onProved` in one transaction.
 * Call it outside a transaction, so that a wrong try stays counted.
 */
export async function redeemCode<Result>(
  ctx: Context,
  { id, purpose, code }: Pick<Challenge, 'id' | 'purpose'> & { code: string },
  onProved: (ctx: Context, challenge: Challenge) => Promise<Result>,
): Promise<Result> {
  const [tried] = await ctx.db
    .update(challenges)
    .set({ tries: sql`${challenges.tries} + 1` })
    .where(and(eq(challenges.id, id), eq(challenges.purpose, purpose)))
    .returning();
  if (!tried) throw wrongCode();
  if (tried.tries > CODE_TRIES)
    throw new Refusal('too_many', t('Too many tries. Ask for a new code.'), 'code');
  const isFresh = tried.codeExpiresAt !== null && tried.codeExpiresAt > ctx.now;
  // An address without an account was sent no code, and must take as long to refuse.
  const hashes = tried.codeHashes.length > 0 ? tried.codeHashes : [null];
  if (!(await secretMatchesAny(code, hashes)) || !isFresh) throw wrongCode();

  return inTransaction(ctx, async (transaction) => {
    const [spent] = await transaction.db
      .delete(challenges)
      .where(eq(challenges.id, id))
      .returning();
    if (!spent) throw wrongCode();
    return onProved(transaction, spent);
  });
}
