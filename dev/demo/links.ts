/** A link to each of the adults' open matches. */
import { loadViewer } from '@server/accounts/viewer';
import type { Context } from '@server/context';
import { HAS_FREE_PLACE, invites } from '@server/invites/tables';
import { loadOwnLink } from '@server/links/own';
import { and, eq } from 'drizzle-orm';

export async function addDemoLinks(ctx: Context): Promise<void> {
  const open = await ctx.db
    .select()
    .from(invites)
    .where(and(HAS_FREE_PLACE, eq(invites.pool, 'adult')));
  for (const { id, hostId } of open) {
    await loadOwnLink(ctx, await loadViewer(ctx, hostId), {
      kind: 'match',
      subjectId: id,
      position: 0,
    });
  }
}
