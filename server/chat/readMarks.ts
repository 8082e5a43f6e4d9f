import { MOST_UNREAD } from '@core/chat';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { markLinksSeen } from '../notices/seen';
import { requireMembership } from './membership';
import { REACHED_MEMBER } from './reached';
import { messages, threadMembers } from './tables';

export const chatLink = (threadId: string): string => `/chats/${threadId}`;

export function isMemberRow(threadId: string, userId: string): SQL | undefined {
  return and(eq(threadMembers.threadId, threadId), eq(threadMembers.userId, userId));
}

/** Joins a row of `threadMembers` to others' messages past its read mark. */
export const IS_UNREAD = sql`(${REACHED_MEMBER} and ${messages.number} > ${threadMembers.readNumber}
  and ${messages.senderId} <> ${threadMembers.userId})`;

/** For a row of `threadMembers` in a query with a join. */
export function unreadCount(only: SQL = sql`true`): SQL<number> {
  return sql`(select count(*)::int from (
    select from ${messages} where ${IS_UNREAD} and ${only}
    order by ${messages.number} limit ${sql.raw(String(MOST_UNREAD))}) as unread)`;
}

/** A mark only moves forward. The reader's other devices hear of it, and in a chat so does the writer. */
export async function markRead(
  ctx: Context,
  viewer: Viewer,
  threadId: string,
  upTo: number,
): Promise<void> {
  const { lastNumber, isReminded, other } = await requireMembership(ctx, viewer, { threadId });
  const number = Math.min(upTo, lastNumber);
  await ctx.db
    .update(threadMembers)
    .set({ readNumber: number, isReminded: false })
    .where(and(isMemberRow(threadId, viewer.id), lt(threadMembers.readNumber, number)));
  if (isReminded) await markLinksSeen(ctx, viewer.id, [chatLink(threadId)]);
  const audience = other?.isInReach ? [viewer.id, other.id] : [viewer.id];
  ctx.tell(audience, { type: 'read', threadId, readerId: viewer.id, number });
}
