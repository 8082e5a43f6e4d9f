import { Refusal } from '@core/api/errors';
import type { Page, Person } from '@core/api/fields';
import { t } from '@core/language';
import { and, desc, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { olderThan, PAGE_LIMIT, toPage } from '../db/paging';
import { applyBlock } from '../invites/applyBlock';
import { addBlock } from '../visibility/addBlock';
import { personColumns, toPerson } from '../visibility/people';
import { requireReach } from '../visibility/reach';
import { blocks } from '../visibility/tables';
import { findMembership } from './membership';

export async function blockPlayer(ctx: Context, viewer: Viewer, playerId: string): Promise<void> {
  if (playerId === viewer.id) throw new Refusal('invalid', t('You can’t block yourself.'));
  const haveChat = (await findMembership(ctx, viewer, { playerId }))?.other?.pool === viewer.pool;
  if (!haveChat) await requireReach(ctx, viewer, 'record', [playerId]);
  await addBlock(ctx, viewer.id, playerId);
  await applyBlock(ctx, viewer, playerId);
  ctx.tell([viewer.id], { type: 'changed' });
}

export async function unblockPlayer(ctx: Context, viewer: Viewer, playerId: string): Promise<void> {
  await ctx.db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, viewer.id), eq(blocks.blockedId, playerId)));
  ctx.tell([viewer.id], { type: 'changed' });
}

/** Someone who has left the viewer's pool stays blocked, and is listed again once they share one. */
export async function listBlocked(
  { db }: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<Person & { id: string }>> {
  const rows = await db
    .select({ ...personColumns, name: blocks.blockedName, blockedAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, viewer.id),
        eq(users.pool, viewer.pool),
        olderThan(cursor, blocks.createdAt, blocks.blockedId),
      ),
    )
    .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
    .limit(PAGE_LIMIT);
  const { items, next } = toPage(rows, (row) => [row.blockedAt, row.id]);
  return { next, items: items.map((row) => ({ ...toPerson(viewer, row), id: row.id })) };
}
