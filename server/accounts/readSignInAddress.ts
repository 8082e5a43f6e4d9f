import { inArray } from 'drizzle-orm';
import { without } from 'es-toolkit';
import type { Context } from '../context';
import { isEmail, readAddress } from './address';
import { readPhoneAnywhere } from './phones';
import { users } from './tables';
import { spendAllowance, type Allowance } from './throttle';

/**
 * At sign-up a number without its prefix is read in the city's country, which sign-in doesn't know.
 * So it is read in every country, the device's first, and the reading that has an account is taken.
 */
export async function readSignInAddress(
  ctx: Context,
  { address: typed, phoneCountry = '' }: { address: string; phoneCountry?: string },
  allowance: Allowance,
): Promise<string> {
  const numbers = isEmail(typed) ? [] : readPhoneAnywhere(typed, phoneCountry);
  if (numbers.length === 0) return readAddress(typed, phoneCountry);
  const taken = await ctx.db
    .select({ phone: users.phone })
    .from(users)
    .where(inArray(users.phone, numbers));
  const address =
    numbers.find((number) => taken.some(({ phone }) => phone === number)) ?? numbers[0];
  // The caller counts this try against the address. Were the others spared, limits would tell which has an account.
  if (numbers.length > 1) await spendAllowance(ctx, allowance, ...without(numbers, address).sort());
  return address;
}
