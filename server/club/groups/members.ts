import { removedFromGroupText } from '@core/api/club/groups';
import { notFound, Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { desc, eq, gt } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Viewer } from '../../accounts/viewer';
import { closeRoom, joinRoom, leaveRoom } from '../../chat/rooms';
import { threadMembers } from '../../chat/tables';
import type { Context } from '../../context';
import { notify } from '../../notices/notify';
import { clubGroups } from '../tables';
import { groupLink, isInGroup, requireGroup } from './read';

const MOST_MEMBERS = 200;
const MOST_GROUPS_JOINED = 20;

/** Joining and leaving lock the group, so that nobody joins a group as it closes. */
export async function lockGroup(
  { db }: Context,
  groupId: string,
): Promise<typeof clubGroups.$inferSelect> {
  const [group] = await db
    .select()
    .from(clubGroups)
    .where(eq(clubGroups.id, groupId))
    .for('update');
  if (!group) throw notFound('group');
  return group;
}

export async function joinGroup(ctx: Context, viewer: Viewer, groupId: string): Promise<void> {
  await lockGroup(ctx, groupId);
  const { isJoined, isRemoved, size } = await requireGroup(ctx, viewer, groupId);
  if (isJoined) return;
  if (isRemoved) throw new Refusal('forbidden', removedFromGroupText());
  if (size >= MOST_MEMBERS)
    throw new Refusal(
      'conflict',
      t('This group is full, at {most} members.', { most: MOST_MEMBERS }),
    );
  if ((await ctx.db.$count(clubGroups, isInGroup(viewer.id))) >= MOST_GROUPS_JOINED)
    throw new Refusal(
      'conflict',
      t('You’re in {most} groups. Leave one first.', { most: MOST_GROUPS_JOINED }),
    );
  await joinRoom(ctx, groupId, viewer.id);
}

/** A host who leaves hands over to whoever has been there longest, a current Club member if there is one. */
export async function leaveGroup(ctx: Context, userId: string, groupId: string): Promise<void> {
  const group = await lockGroup(ctx, groupId);
  await leaveRoom(ctx, groupId, userId);
  if (group.hostId !== userId) return;
  const [nextHost] = await ctx.db
    .select({ id: users.id })
    .from(threadMembers)
    .innerJoin(users, eq(users.id, threadMembers.userId))
    .where(eq(threadMembers.threadId, groupId))
    .orderBy(desc(gt(users.memberUntil, ctx.now)), threadMembers.joinedAt)
    .limit(1);
  if (!nextHost) return closeRoom(ctx, groupId);
  await ctx.db
    .update(clubGroups)
    .set({ hostId: nextHost.id, writerId: group.writerId ?? userId })
    .where(eq(clubGroups.id, groupId));
  await notify(ctx, [nextHost.id], {
    kind: 'madeGroupHost',
    group,
    causedBy: userId,
    link: groupLink(groupId),
  });
}

export async function leaveAllGroups(ctx: Context, userId: string): Promise<void> {
  const groups = await ctx.db.select().from(clubGroups).where(isInGroup(userId));
  for (const { id } of groups) await leaveGroup(ctx, userId, id);
}
