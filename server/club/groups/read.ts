import { notFound, Refusal } from '@core/api/errors';
import { text, type Page } from '@core/api/fields';
import type { Group, GroupDetail, MyGroup } from '@core/api/club/groups';
import { t } from '@core/language';
import { searchTerms } from '@core/text';
import { and, eq, getTableColumns, gt, like, not, or, sql, type SQL } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';
import { users } from '../../accounts/tables';
import type { Viewer } from '../../accounts/viewer';
import { roomActivity } from '../../chat/rooms';
import { threadMembers } from '../../chat/tables';
import type { Context } from '../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { versionOf } from '../../repeats/versions';
import { personColumns } from '../../visibility/people';
import { reachable, unblocked } from '../../visibility/reach';
import { clubGroups, groupRemovals } from '../tables';

type GroupRow = typeof clubGroups.$inferSelect & {
  size: number;
  isJoined: boolean;
  isRemoved: boolean;
  version: number;
};

export const groupLink = (groupId: string): string => `/club/groups/${groupId}`;

export const isInGroup = (userId: string): SQL<boolean> =>
  sql`exists (select from ${threadMembers} where thread_id = ${clubGroups.id} and user_id = ${userId})`;

export const isRemoved = (userId: string): SQL<boolean> =>
  sql`exists (select from ${groupRemovals} where group_id = ${clubGroups.id} and user_id = ${userId})`;

function selectGroups(
  { db }: Context,
  viewer: Viewer,
  which: SQL | undefined,
): Promise<GroupRow[]> {
  return db
    .select({
      ...getTableColumns(clubGroups),
      size: db.$count(threadMembers, eq(threadMembers.threadId, clubGroups.id)),
      version: versionOf(clubGroups.name, clubGroups.about),
      isJoined: isInGroup(viewer.id),
      isRemoved: isRemoved(viewer.id),
    })
    .from(clubGroups)
    .where(which)
    .orderBy(clubGroups.searchName)
    .limit(PAGE_LIMIT);
}

/** A block with the host closes a group to someone who isn't in it yet. */
const isOpenTo = (viewer: Viewer): SQL | undefined =>
  and(eq(clubGroups.cityId, viewer.city.id), unblocked(viewer, clubGroups.hostId));

export async function requireGroup(
  ctx: Context,
  viewer: Viewer,
  groupId: string,
): Promise<GroupRow> {
  const [group] = await selectGroups(
    ctx,
    viewer,
    and(eq(clubGroups.id, groupId), or(isInGroup(viewer.id), isOpenTo(viewer))),
  );
  if (!group) throw notFound('group');
  return group;
}

export async function requireHostedGroup(
  ctx: Context,
  viewer: Viewer,
  groupId: string,
): Promise<GroupRow> {
  const group = await requireGroup(ctx, viewer, groupId);
  if (group.hostId !== viewer.id)
    throw new Refusal('forbidden', t('Only its host can change a group.'));
  return group;
}

export async function listMyGroups(ctx: Context, viewer: Viewer): Promise<MyGroup[]> {
  const groups = await selectGroups(ctx, viewer, isInGroup(viewer.id));
  const activityOf = await roomActivity(
    ctx,
    viewer,
    groups.map(({ id }) => id),
  );
  return orderBy(
    groups.map((group) => ({ ...group, ...activityOf(group.id) })),
    [({ last }) => last?.sentAt ?? ''],
    ['desc'],
  );
}

export async function findGroups(
  ctx: Context,
  viewer: Viewer,
  { name, cursor }: { name: string; cursor?: string },
): Promise<Page<Group>> {
  const after = readCursor(cursor, text(200));
  const words = searchTerms(name);
  const groups = await selectGroups(
    ctx,
    viewer,
    and(
      isOpenTo(viewer),
      not(isInGroup(viewer.id)),
      not(isRemoved(viewer.id)),
      after ? gt(clubGroups.searchName, after) : undefined,
      ...words.map((word) => like(clubGroups.searchName, `%${word}%`)),
    ),
  );
  return toPage(groups, ({ searchName }) => searchName);
}

export async function describeGroup(
  ctx: Context,
  viewer: Viewer,
  groupId: string,
): Promise<GroupDetail> {
  const group = await requireGroup(ctx, viewer, groupId);
  const isHost = group.hostId === viewer.id;
  const [members, removed] = await Promise.all([
    ctx.db
      .select({ ...personColumns, hasProfile: reachable(viewer, 'approach').mapWith(Boolean) })
      .from(threadMembers)
      .innerJoin(users, eq(users.id, threadMembers.userId))
      .where(
        and(eq(threadMembers.threadId, groupId), reachable(viewer, isHost ? 'record' : 'approach')),
      )
      .orderBy(threadMembers.joinedAt, users.searchName),
    isHost
      ? ctx.db
          .select({ id: users.id, name: users.name })
          .from(groupRemovals)
          .innerJoin(users, eq(users.id, groupRemovals.userId))
          .where(and(eq(groupRemovals.groupId, groupId), reachable(viewer, 'record')))
          .orderBy(users.searchName)
      : [],
  ]);
  return {
    ...group,
    isHost,
    members: members.map((member) => ({
      ...member,
      photoId: member.hasProfile ? member.photoId : null,
      isHost: member.id === group.hostId,
    })),
    removed: removed.map((person) => ({ ...person, photoId: null })),
  };
}
