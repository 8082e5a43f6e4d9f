/** A user's place in a thread, and what it lets them do. */
import type { Pool } from '@core/age';
import { accessRefusal } from '@core/api/access';
import type { Destination } from '@core/api/chat';
import { notFound } from '@core/api/errors';
import { and, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import type { Onlooker } from '../visibility/reach';
import { otherColumns, type OtherRow } from './other';
import { threadMembers, threads } from './tables';

export interface Seat {
  threadId: string;
  pool: Pool;
  lastNumber: number;
  readNumber: number;
  /** Null in a room. */
  other: OtherRow | null;
}

export function pairKeyOf(viewer: Onlooker, playerId: string): string {
  return [viewer.pool, ...[viewer.id, playerId].sort()].join(' ');
}

export async function findSeat(
  { db }: Context,
  viewer: Viewer,
  at: Destination,
): Promise<Seat | null> {
  const [row] = await db
    .select({
      threadId: threads.id,
      pool: threads.pool,
      lastNumber: threads.lastNumber,
      readNumber: threadMembers.readNumber,
      other: otherColumns(viewer),
    })
    .from(threads)
    .innerJoin(threadMembers, eq(threadMembers.threadId, threads.id))
    .leftJoin(users, eq(users.id, threadMembers.otherId))
    .where(
      and(
        eq(threadMembers.userId, viewer.id),
        'threadId' in at
          ? eq(threads.id, at.threadId)
          : eq(threads.pairKey, pairKeyOf(viewer, at.playerId)),
      ),
    );
  if (!row) return null;
  const refusal = row.other ? null : accessRefusal('member', viewer);
  if (refusal) throw refusal;
  return row;
}

export async function requireSeat(ctx: Context, viewer: Viewer, at: Destination): Promise<Seat> {
  const seat = await findSeat(ctx, viewer, at);
  if (!seat) throw notFound('chat');
  return seat;
}

/** Why the viewer can't write here, or null. Being blocked reads like any other absence. */
export function closedReason(viewer: Viewer, { pool, other }: Seat): string | null {
  if (pool !== viewer.pool) return 'Youth chats close at 18. You can still read this one.';
  if (other?.isBlockedByMe) return 'You blocked this player.';
  return other && !other.isInReach ? 'This player can’t be messaged any more.' : null;
}
