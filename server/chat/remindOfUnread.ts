import { chatLink } from '@core/chat';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, lte, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { notifyEach } from '../notices/notify';
import { blocks } from '../visibility/tables';
import { IS_UNREAD } from './reached';
import { AWAITS_REMINDER, messages, threadMembers, threads } from './tables';

export const UNREAD_MINUTES = 10;

const { userId, threadId, lastAt } = threadMembers;

const LATEST_WRITER_ID = sql<string | null>`(
  select ${users.id} from ${messages} join ${users} on ${users.id} = ${messages.senderId}
  where ${IS_UNREAD} and ${users.standing} = 'active' and not exists (
    select from ${blocks} where (blocker_id, blocked_id) in ((${userId}, ${users.id}), (${users.id}, ${userId})))
  order by ${messages.number} desc limit 1)`;

/** Leaves one notice for a chat that has lain unread, and no other until it has been read. */
export async function remindOfUnread(ctx: Context): Promise<void> {
  const chats = await ctx.db
    .update(threadMembers)
    .set({ isReminded: true })
    .from(threads)
    .where(
      and(
        AWAITS_REMINDER,
        lte(lastAt, subMinutes(ctx.now, UNREAD_MINUTES)),
        eq(threads.id, threadId),
      ),
    )
    .returning({ userId, threadId, isOfGame: threads.isOfGame, actorId: LATEST_WRITER_ID });
  const due = chats.filter(({ actorId }) => actorId);
  await notifyEach(
    ctx,
    due.map((chat) => ({
      userId: chat.userId,
      kind: chat.isOfGame ? 'gameMessageUnread' : 'messageUnread',
      actorId: chat.actorId!,
      link: chatLink(chat.threadId),
    })),
  );
}
