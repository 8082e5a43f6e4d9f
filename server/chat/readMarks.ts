import { chatLink, MOST_UNREAD } from '@core/chat';
import { inviteLink } from '@core/invites';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { markLinksSeen } from '../seen';
import { requireMembership } from './membership';
import { IS_UNREAD } from './reached';
import { messages, threadMembers } from './tables';

export function isMemberRow(threadId: string, userId: string): SQL | undefined {
  return and(eq(threadMembers.threadId, threadId), eq(threadMembers.userId, userId));
}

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
  const { lastNumber, readNumber, isReminded, other } = await requireMembership(ctx, viewer, {
    threadId,
  });
  const number = Math.min(upTo, lastNumber);
  const [passed] = await ctx.db
    .update(threadMembers)
    .set({ readNumber: number, isReminded: false })
    .where(and(isMemberRow(threadId, viewer.id), lt(threadMembers.readNumber, number)))
    .returning({
      inviteIds: sql<string[]>`array(select invite_id from ${messages} where thread_id = ${threadId}
        and number > ${readNumber} and number <= ${number} and invite_id is not null
        and sender_id <> ${viewer.id})`,
    });
  await markLinksSeen(ctx, viewer.id, [
    ...(passed?.inviteIds ?? []).map(inviteLink),
    ...(isReminded ? [chatLink(threadId)] : []),
  ]);
  const audience = other?.isInReach ? [viewer.id, other.id] : [viewer.id];
  ctx.tell(audience, { type: 'read', threadId, readerId: viewer.id, number });
}
