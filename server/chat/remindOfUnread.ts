import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, lte, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { notifyEach } from '../notices/notify';
import { blocks } from '../visibility/tables';
import { chatLink, unreadCount } from './readMarks';
import { AWAITS_REMINDER, threadMembers } from './tables';

export const UNREAD_MINUTES = 10;

/** Leaves one notice for a chat that has lain unread, and no other until it has been read. */
export async function remindOfUnread(ctx: Context): Promise<void> {
  const { userId, otherId, threadId, lastAt } = threadMembers;
  const chats = await ctx.db
    .update(threadMembers)
    .set({ isReminded: true })
    .from(users)
    .where(
      and(AWAITS_REMINDER, lte(lastAt, subMinutes(ctx.now, UNREAD_MINUTES)), eq(users.id, otherId)),
    )
    .returning({
      userId,
      threadId,
      actorId: users.id,
      isDue: sql<boolean>`${unreadCount()} > 0 and ${users.standing} = 'active' and not exists (
        select from ${blocks} where (blocker_id, blocked_id) in ((${userId}, ${otherId}), (${otherId}, ${userId})))`,
    });
  const due = chats.filter(({ isDue }) => isDue);
  await notifyEach(
    ctx,
    due.map((chat) => ({
      userId: chat.userId,
      kind: 'messageUnread',
      actorId: chat.actorId,
      link: chatLink(chat.threadId),
    })),
  );
}
