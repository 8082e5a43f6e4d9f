/** A host removes a member, who then stays out until a host lets them back. */
import { notFound, Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import { leaveRoom, tellThreadChanged } from '../../chat/rooms';
import type { Context } from '../../context';
import { notify } from '../../notices/notify';
import { clubGroups, groupRemovals } from '../tables';
import { groupLink, isInGroup, isRemoved, requireHostedGroup } from './read';
import { lockGroup } from './members';

export async function removeMember(
  ctx: Context,
  host: Viewer,
  groupId: string,
  userId: string,
): Promise<void> {
  await lockGroup(ctx, groupId);
  const group = await requireHostedGroup(ctx, host, groupId);
  if (userId === host.id) throw new Refusal('invalid', t('To go yourself, leave the group.'));
  const [member] = await ctx.db
    .select({ isJoined: isInGroup(userId), isRemoved: isRemoved(userId) })
    .from(clubGroups)
    .where(eq(clubGroups.id, groupId));
  if (member.isRemoved) return;
  if (!member.isJoined) throw notFound('member');
  await ctx.db.insert(groupRemovals).values({ groupId, userId });
  await leaveRoom(ctx, groupId, userId);
  await tellThreadChanged(ctx, groupId);
  await notify(ctx, [userId], {
    kind: 'removedFromGroup',
    group,
    causedBy: host.id,
    link: groupLink(groupId),
  });
}

export async function readmitMember(
  ctx: Context,
  host: Viewer,
  groupId: string,
  userId: string,
): Promise<void> {
  const group = await requireHostedGroup(ctx, host, groupId);
  const readmitted = await ctx.db
    .delete(groupRemovals)
    .where(and(eq(groupRemovals.groupId, groupId), eq(groupRemovals.userId, userId)))
    .returning();
  if (readmitted.length === 0) return;
  await notify(ctx, [userId], {
    kind: 'readmittedToGroup',
    group,
    causedBy: host.id,
    link: groupLink(groupId),
  });
}
