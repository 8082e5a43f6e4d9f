import { notFound, Refusal } from '@core/api/errors';
import { text, type Page } from '@core/api/fields';
import type { Group, GroupDetail, MyGroup } from '@core/api/club/groups';
import { t } from '@core/language';
import { searchTerms } from '@core/text';
import { and, eq, getTableColumns, gt, not, or, sql, type SQL } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';
import { users } from '../../accounts/tables';
import type { Viewer } from '../../accounts/viewer';
import { roomActivity } from '../../chat/rooms';
import { threadMembers } from '../../chat/tables';
import type { Context } from '../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { preparedQuery, type Given } from '../../db/prepared';
import { versionOf } from '../../repeats/versions';
import { reachable, unblocked, VIEWER_PLACEHOLDER, type ViewerRef } from '../../visibility/reach';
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

/** One group by its id, or those to join by the words of their name, or else the viewer's own. */
interface Choice {
  groupId?: string;
  patterns?: string[];
  after?: string;
}

const groupsQuery = preparedQuery(
  (db, given: Given<Choice & { id: string; cityId: number }>) => {
    const isJoined = isInGroup(VIEWER_PLACEHOLDER.id);
    const wasRemoved = isRemoved(VIEWER_PLACEHOLDER.id);
    // A block with the host closes a group to someone who isn't in it yet.
    const isOpen = and(
      eq(clubGroups.cityId, given.cityId),
      unblocked(VIEWER_PLACEHOLDER, clubGroups.hostId),
    );
    const byId = given.groupId && and(eq(clubGroups.id, given.groupId), or(isJoined, isOpen));
    const toJoin =
      given.patterns &&
      and(
        isOpen,
        not(isJoined),
        not(wasRemoved),
        given.after && gt(clubGroups.searchName, given.after),
        sql`${clubGroups.searchName} like all(${given.patterns})`,
      );
    return db
      .select({
        ...getTableColumns(clubGroups),
        size: db.$count(threadMembers, eq(threadMembers.threadId, clubGroups.id)),
        version: versionOf(clubGroups.name, clubGroups.about),
        isJoined,
        isRemoved: wasRemoved,
      })
      .from(clubGroups)
      .where(byId ?? toJoin ?? isJoined)
      .orderBy(clubGroups.searchName)
      .limit(PAGE_LIMIT);
  },
  { isPlannedEachTime: true },
);

function selectGroups({ db }: Context, viewer: Viewer, choice: Choice = {}): Promise<GroupRow[]> {
  return groupsQuery(db, { ...choice, id: viewer.id, cityId: viewer.city.id });
}

export async function requireGroup(
  ctx: Context,
  viewer: Viewer,
  groupId: string,
): Promise<GroupRow> {
  const [group] = await selectGroups(ctx, viewer, { groupId });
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
  const groups = await selectGroups(ctx, viewer);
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
  const patterns = searchTerms(name).map((word) => `%${word}%`);
  const groups = await selectGroups(ctx, viewer, { patterns, after });
  return toPage(groups, ({ searchName }) => searchName);
}

type Reading = Given<ViewerRef & { groupId: string; isHost: boolean }>;

const findMembers = preparedQuery((db, { groupId, isHost }: Reading) =>
  db
    .select({
      id: users.id,
      name: users.name,
      photoId: users.photoId,
      hasProfile: reachable(VIEWER_PLACEHOLDER, 'approach').mapWith(Boolean),
    })
    .from(threadMembers)
    .innerJoin(users, eq(users.id, threadMembers.userId))
    .where(
      and(
        eq(threadMembers.threadId, groupId),
        reachable(VIEWER_PLACEHOLDER, isHost ? 'record' : 'approach'),
      ),
    )
    .orderBy(threadMembers.joinedAt, users.searchName),
);

const findRemoved = preparedQuery((db, { groupId }: Reading) =>
  db
    .select({ id: users.id, name: users.name })
    .from(groupRemovals)
    .innerJoin(users, eq(users.id, groupRemovals.userId))
    .where(and(eq(groupRemovals.groupId, groupId), reachable(VIEWER_PLACEHOLDER, 'record')))
    .orderBy(users.searchName),
);

export async function describeGroup(
  ctx: Context,
  viewer: Viewer,
  groupId: string,
): Promise<GroupDetail> {
  const group = await requireGroup(ctx, viewer, groupId);
  const isHost = group.hostId === viewer.id;
  const reading = { id: viewer.id, pool: viewer.pool, groupId, isHost };
  const [members, removed] = await Promise.all([
    findMembers(ctx.db, reading),
    isHost ? findRemoved(ctx.db, reading) : [],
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
