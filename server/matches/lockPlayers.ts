import { inArray } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';

/**
 * Locks are taken in one order: accounts by id, then an event, then a match. So whatever may change
 * a match starts here, and one player's results are settled one at a time.
 */
export async function lockPlayers({ db }: Context, userIds: string[]): Promise<void> {
  await db
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
}
