import { sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { preparedQuery, type Given } from '../db/prepared';

const lockAccounts = preparedQuery((db, { userIds }: Given<{ userIds: string[] }>) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(sql`${users.id} = any(${userIds})`)
    .orderBy(users.id)
    .for('no key update'),
);

/**
 * Locks are taken in one order: accounts by id, then an event, then a match. So whatever may change
 * a match starts here, and one player's results are settled one at a time.
 */
export async function lockPlayers({ db }: Context, userIds: string[]): Promise<void> {
  await lockAccounts(db, { userIds });
}
