import { and, eq, inArray } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import type { NoticeContent } from './kinds';
import { notify, type NoticeDraft } from './notify';

/** Tells the guardian of each youth among these users; "{name}" is their child. Adults are skipped. */
export async function notifyGuardians(
  ctx: Context,
  userIds: string[],
  draft: NoticeContent<'actorId'> & Pick<NoticeDraft, 'isUrgent'>,
  linkTo: (childId: string) => string = (childId) => `/guardian/children/${childId}`,
): Promise<void> {
  const children = await ctx.db
    .select({ id: users.id, guardianId: users.guardianId })
    .from(users)
    .where(and(inArray(users.id, userIds), eq(users.pool, 'youth')));
  for (const { id, guardianId } of children) {
    if (guardianId) await notify(ctx, [guardianId], { ...draft, actorId: id, link: linkTo(id) });
  }
}
