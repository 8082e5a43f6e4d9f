import { email } from '@core/api/accounts';
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { readPhone } from './phones';
import { users } from './tables';
import type { Viewer } from './viewer';

export const isEmail = (address: string): boolean => address.includes('@');

export const addressOf = ({ email, phone }: Pick<Viewer, 'email' | 'phone'>): string =>
  email ?? phone ?? '';

/** An e-mail in lower case, or a phone number in E.164 form. */
export function readAddress(typed: string, country: string = ''): string {
  if (isEmail(typed) || !/\d{2}/.test(typed)) {
    const parsed = email.safeParse(typed);
    if (!parsed.success) throw new Refusal('invalid', parsed.error.issues[0].message, 'address');
    return parsed.data;
  }
  const phone = readPhone(typed, country);
  if (!phone) {
    throw new Refusal(
      'invalid',
      t('Check this number, and start it with + and the country code.'),
      'address',
    );
  }
  return phone.number;
}

export async function findUserAt(
  { db }: Pick<Context, 'db'>,
  address: string,
): Promise<typeof users.$inferSelect | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(eq(isEmail(address) ? users.email : users.phone, address));
  return user;
}
