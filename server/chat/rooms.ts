/** Threads with many members. Only Club members can read or write in one. */
import type { Message } from '@core/api/chat';
import { notFound } from '@core/api/errors';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { personColumns, toPerson } from '../visibility/people';
import { reachable, unblocked } from '../visibility/reach';
import { isLatestMessage } from './reached';
import { isMemberRow, unreadCount } from './readMarks';
import { toMessage } from './readMessages';
import { messages, threadMembers, threads } from './tables';

/** Returns the new room's thread id. */
export async function openRoom({ db }: Context): Promise<string> {
  const [{ id }] = await db.insert(threads).values({ pool: 'adult' }).returning();
  return id;
}

/** Its members and messages go with it. */
export async function closeRoom(ctx: Context, threadId: string): Promise<void> {
  await tellThreadChanged(ctx, threadId);
  await ctx.db.delete(threads).where(eq(threads.id, threadId));
}

/** A newcomer can read what was said before, but none of it counts as unread. */
export async function joinRoom(
  { db, now }: Context,
  threadId: string,
  userId: string,
): Promise<void> {
  const [room] = await db.select().from(threads).where(eq(threads.id, threadId)).for('key share');
  if (!room) throw notFound('chat');
  await db
    .insert(threadMembers)
    .values({ threadId, userId, joinedAt: now, readNumber: room.lastNumber })
    .onConflictDoNothing();
}

export async function leaveRoom({ db }: Context, threadId: string, userId: string): Promise<void> {
  await db.delete(threadMembers).where(isMemberRow(threadId, userId));
}

export async function tellThreadChanged(ctx: Context, threadId: string): Promise<void> {
  const members = await ctx.db
    .select({ id: threadMembers.userId })
    .from(threadMembers)
    .where(eq(threadMembers.threadId, threadId));
  ctx.tell(
    members.map(({ id }) => id),
    { type: 'changed' },
  );
}

/** Who hears what this member says. */
export async function roomAudience(
  { db, now }: Context,
  sender: Viewer,
  threadId: string,
): Promise<string[]> {
  const listeners = await db
    .select({ id: users.id })
    .from(threadMembers)
    .innerJoin(users, eq(users.id, threadMembers.userId))
    .where(
      and(
        eq(threadMembers.threadId, threadId),
        gt(users.memberUntil, now),
        reachable(sender, 'reply'),
      ),
    );
  return listeners.map(({ id }) => id);
}

export interface RoomActivity {
  unread: number;
  last: Message | null;
}

/** Loads many rooms in one query, and returns a look-up. A room that the viewer isn't in is silent. */
export async function roomActivity(
  { db }: Context,
  viewer: Viewer,
  threadIds: string[],
): Promise<(threadId: string) => RoomActivity> {
  const isHeard = unblocked(viewer, messages.senderId);
  const rows = await db
    .select({ unread: unreadCount(isHeard), message: messages, sender: personColumns })
    .from(threadMembers)
    .innerJoin(messages, isLatestMessage(isHeard))
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(and(eq(threadMembers.userId, viewer.id), inArray(threadMembers.threadId, threadIds)));
  const rooms = new Map(
    rows.map(({ unread, message, sender }) => [
      message.threadId,
      { unread, last: toMessage(message, toPerson(viewer, sender)) },
    ]),
  );
  return (threadId) => rooms.get(threadId) ?? { unread: 0, last: null };
}
