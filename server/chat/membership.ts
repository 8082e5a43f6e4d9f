/** A user's place in a thread, and what it lets them do. */
import type { Pool } from '@core/age';
import { accessRefusal } from '@core/api/access';
import type { Destination } from '@core/api/chat';
import { notFound } from '@core/api/errors';
import { t } from '@core/language';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import {
  VIEWER_PLACEHOLDER,
  onlyConnectionsReason,
  takesMessagesFrom,
  type ViewerRef,
} from '../visibility/reach';
import { otherColumns, type OtherRow } from './other';
import { messages, threadMembers, threads } from './tables';

export interface ThreadMembership {
  threadId: string;
  pool: Pool;
  lastNumber: number;
  readNumber: number;
  isReminded: boolean;
  /** This and what follows are null in a room. */
  other: OtherRow | null;
  otherReadNumber: number | null;
  /** The other player takes the viewer's messages, or has written here themselves. */
  isWelcome: boolean | null;
}

export function pairKeyOf(viewer: ViewerRef, playerId: string): string {
  return [viewer.pool, ...[viewer.id, playerId].sort()].join(' ');
}

const opposite = alias(threadMembers, 'opposite');

const [byThread, byPair] = (['id', 'pairKey'] as const).map((key) =>
  preparedOnce((db) =>
    db
      .select({
        threadId: threads.id,
        pool: threads.pool,
        lastNumber: threads.lastNumber,
        readNumber: threadMembers.readNumber,
        isReminded: threadMembers.isReminded,
        other: otherColumns,
        otherReadNumber: opposite.readNumber,
        isWelcome: sql<boolean | null>`${takesMessagesFrom(VIEWER_PLACEHOLDER)} or exists (
          select from ${messages}
          where ${messages.threadId} = ${threads.id} and ${messages.senderId} = ${users.id})`,
      })
      .from(threads)
      .innerJoin(threadMembers, eq(threadMembers.threadId, threads.id))
      .leftJoin(users, eq(users.id, threadMembers.otherId))
      .leftJoin(opposite, and(eq(opposite.threadId, threads.id), eq(opposite.userId, users.id)))
      .where(
        and(
          eq(threadMembers.userId, VIEWER_PLACEHOLDER.id),
          eq(threads[key], sql.placeholder('key')),
        ),
      )
      .prepare(`thread_membership_by_${key}`),
  ),
);

export async function findMembership(
  { db }: Context,
  viewer: Viewer,
  at: Destination,
): Promise<ThreadMembership | null> {
  const [membership] = await ('threadId' in at
    ? byThread(db).execute({ ...viewer, key: at.threadId })
    : byPair(db).execute({ ...viewer, key: pairKeyOf(viewer, at.playerId) }));
  if (!membership) return null;
  const refusal = membership.other ? null : accessRefusal('member', viewer);
  if (refusal) throw refusal;
  return membership;
}

export async function requireMembership(
  ctx: Context,
  viewer: Viewer,
  at: Destination,
): Promise<ThreadMembership> {
  const membership = await findMembership(ctx, viewer, at);
  if (!membership) throw notFound('chat');
  return membership;
}

/** Why the viewer can't write here, or null. Being blocked reads like any other absence. */
export function closedReason(
  viewer: Viewer,
  { pool, other, isWelcome }: ThreadMembership,
): string | null {
  if (pool !== viewer.pool)
    return t('This chat closed when your age group changed. You can still read it.');
  if (!other) return null;
  if (other.isBlockedByMe) return t('You blocked this player.');
  if (!other.isInReach) return t('This player can’t be messaged any more.');
  return isWelcome ? null : onlyConnectionsReason(other.name);
}
