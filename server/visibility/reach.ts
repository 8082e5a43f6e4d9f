/** The one place that decides who may see or reach whom. */
import { notFound, Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { firstName } from '@core/text';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { memoize } from 'es-toolkit';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { preparedOnce, preparedQuery, type Given } from '../db/prepared';
import { blocks, connections } from './tables';

export type ViewerRef = Pick<Viewer, 'id' | 'pool'>;

/** Stands for the viewer in the conditions of a prepared query, which is then executed with the real one. */
export const VIEWER_PLACEHOLDER = {
  id: sql.placeholder('id'),
  pool: sql.placeholder('pool'),
} as unknown as ViewerRef;

/**
 * What the viewer wants with someone. Each asks for all that the one before it does, and more:
 * - `record` them in a result or draw: an active account in the same pool;
 * - `reply` in a chat or invite that already exists: no block either way;
 * - `approach` them (profile, request, invite): not hidden, unless they are a contact;
 * - `message` them first: open to strangers' messages, unless they are a contact.
 */
export type Purpose = 'record' | 'reply' | 'approach' | 'message';

/** Holds unless the viewer and this user have a block between them, either way. */
export function unblocked(viewer: Pick<ViewerRef, 'id'>, userId: SQLWrapper): SQL {
  return sql`${userId} not in (
    select blocked_id from ${blocks} where blocker_id = ${viewer.id}
    union all select blocker_id from ${blocks} where blocked_id = ${viewer.id})`;
}

const findBlocked = preparedQuery(
  (db, { userIds, otherIds }: Given<Record<'userIds' | 'otherIds', string[]>>) => {
    const side = (own: PgColumn, other: PgColumn) =>
      db
        .select({ id: sql<string>`${own}` })
        .from(blocks)
        .where(sql`${own} = any(${userIds}) and ${other} = any(${otherIds})`);
    return side(blocks.blockerId, blocks.blockedId).union(side(blocks.blockedId, blocks.blockerId));
  },
);

/** Those of these users who have a block with one of the others, either way. */
export async function blockedWith(
  { db }: Context,
  userIds: string[],
  otherIds: string[],
): Promise<string[]> {
  const rows = await findBlocked(db, { userIds, otherIds });
  return rows.map(({ id }) => id);
}

/** One look-up for each user asked about, however many connections the viewer has. */
function hasConnection({ id }: Pick<ViewerRef, 'id'>, userId: SQLWrapper, test: SQL): SQL {
  return sql`((select ${test} from ${connections} as pair
    where least(pair.from_id, pair.to_id) = least(${id}::uuid, ${userId})
      and greatest(pair.from_id, pair.to_id) = greatest(${id}::uuid, ${userId})) is true)`;
}

/** Holds once one of the two has accepted the other's request. */
export function connectedTo(viewer: Pick<ViewerRef, 'id'>, userId: SQLWrapper): SQL {
  return hasConnection(viewer, userId, sql`pair.status = 'accepted'`);
}

/** The viewer, someone connected to them, or someone asking to be. */
function isContact(viewer: ViewerRef): SQL {
  const counts = sql`pair.status = 'accepted' or (pair.status = 'pending' and pair.to_id = ${viewer.id})`;
  return sql`(users.id = ${viewer.id} or ${hasConnection(viewer, sql`users.id`, counts)})`;
}

export function takesMessagesFrom(viewer: ViewerRef): SQL {
  return sql`(not ${users.onlyConnectionsMessage} or ${isContact(viewer)})`;
}

export function onlyConnectionsReason(name: string): string {
  return t('{name} only takes messages from connections.', { name: firstName(name) });
}

/** A condition on the `users` table. */
export function reachable(viewer: ViewerRef, purpose: Purpose): SQL {
  switch (purpose) {
    case 'record':
      return sql`(${users.pool} = ${viewer.pool} and ${users.standing} = 'active')`;
    case 'reply':
      return sql`(${reachable(viewer, 'record')} and ${unblocked(viewer, users.id)})`;
    case 'approach':
      return sql`(${reachable(viewer, 'reply')} and (not ${users.isHidden} or ${isContact(viewer)}))`;
    case 'message':
      return sql`(${reachable(viewer, 'approach')} and ${takesMessagesFrom(viewer)})`;
  }
}

/** Who shows up in search and on the radar, for any table that carries these columns of `users`. */
export function findable(
  viewer: ViewerRef,
  row: Record<'userId' | 'pool' | 'isFindable', SQLWrapper>,
): SQL {
  return sql`(${row.isFindable} and ${row.pool} = ${viewer.pool} and ${row.userId} <> ${viewer.id}
    and ${unblocked(viewer, row.userId)})`;
}

const reachQueryFor = memoize((purpose: Purpose) =>
  preparedOnce((db) =>
    db
      .select({ name: users.name, isOpen: sql<boolean>`${reachable(VIEWER_PLACEHOLDER, purpose)}` })
      .from(users)
      .where(
        and(
          sql`${users.id} = any(${sql.placeholder('userIds')})`,
          reachable(VIEWER_PLACEHOLDER, purpose === 'message' ? 'approach' : purpose),
        ),
      )
      .prepare(`reach_to_${purpose}`),
  ),
);

/** Anyone out of reach looks as if they did not exist. */
export async function requireReach(
  { db }: Context,
  viewer: ViewerRef,
  purpose: Purpose,
  userIds: string[],
): Promise<void> {
  const found = await reachQueryFor(purpose)(db).execute({ ...viewer, userIds });
  if (found.length < new Set(userIds).size) throw notFound('player');
  const closed = found.find(({ isOpen }) => !isOpen);
  if (closed) throw new Refusal('forbidden', onlyConnectionsReason(closed.name));
}
