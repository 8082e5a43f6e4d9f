import { sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { blocks } from './tables';
import { namesWrittenBy } from './text/authors';

/** Stores a block, unless it is there already. */
export async function addBlock(
  { db, now }: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .insert(blocks)
    .values({
      blockerId,
      blockedId,
      blockedName: sql`(select name from ${users} where id = ${blockedId})`,
      knownNames: namesWrittenBy([blockerId, blockedId]),
      createdAt: now,
    })
    .onConflictDoNothing();
}
