import { signUpRefusal } from '@core/accounts';
import { ageOn, poolForAge } from '@core/age';
import type { SignUpForm } from '@core/api/accounts';
import { Refusal } from '@core/api/errors';
import { currentLanguage, t } from '@core/language';
import { foldForSearch } from '@core/text';
import { dayIn } from '@core/time';
import { uniq } from 'es-toolkit';
import { placeIn, requireCity, requireTown } from '../cities/lookup';
import { inTransaction, type Context } from '../context';
import { enqueue } from '../jobs/queue';
import { isEmail, readAddress } from './address';
import { startChallenge } from './challenges';
import { askGuardianJob } from './guardianship';
import { hashSecret } from './secrets';
import { users, type PendingSignUp } from './tables';

/** Nothing but the challenge exists until the address is proved. */
export async function startSignUp(
  ctx: Context,
  form: SignUpForm,
): Promise<{ challengeId: string }> {
  const city = await requireCity(ctx, form.cityId);
  const refusal = signUpRefusal(form, dayIn(city.timeZone, ctx.now));
  if (refusal) throw refusal;
  const { address, password, ...details } = form;
  const request = {
    purpose: 'sign_up' as const,
    address: readAddress(address, city.country),
    // Hashing has a queue, which is no place to hold a transaction.
    signUp: { ...details, passwordHash: await hashSecret(password) },
  };
  return inTransaction(ctx, (transaction) => startChallenge(transaction, request));
}

/** Creates the account of a proved address, and returns its id. */
export async function createUser(
  ctx: Context,
  address: string,
  { guardianEmail, ...details }: PendingSignUp,
): Promise<string> {
  const town = await requireTown(ctx, details.cityId);
  const pool = poolForAge(ageOn(dayIn(town.timeZone, ctx.now), details.birthDate));
  const [user] = await ctx.db
    .insert(users)
    .values({
      ...details,
      ...placeIn(town),
      ...(isEmail(address) ? { email: address } : { phone: address }),
      ...(pool === 'youth' && { guardianEmail, guardianStatus: 'pending' as const }),
      pool,
      language: currentLanguage(),
      sports: uniq(details.sports),
      searchName: foldForSearch(details.name),
      needsFirstRun: details.sports.length > 0,
      createdAt: ctx.now,
    })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (!user) throw new Refusal('conflict', t('You already have an account. Sign in instead.'));
  if (pool === 'youth') await enqueue(ctx, askGuardianJob, { youthId: user.id });
  return user.id;
}
