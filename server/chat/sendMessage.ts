import type { Destination, Message } from '@core/api/chat';
import { notFound, Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { and, eq, sql } from 'drizzle-orm';
import { spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { toPerson } from '../visibility/people';
import { toMessage } from './readMessages';
import { roomAudience } from './rooms';
import {
  closedReason,
  findMembership,
  requireMembership,
  type ThreadMembership,
} from './membership';
import { startChat } from './startChat';
import { messages, threadMembers, threads } from './tables';

const MESSAGES: Allowance = {
  name: 'messages',
  uses: 1000,
  minutes: 60,
  reason: () => t('You’ve sent a great many messages. Try again in an hour.'),
};

export interface MessageDraft {
  id: string;
  to: Destination;
  text: string;
  inviteId?: string;
}

type MessageRow = typeof messages.$inferSelect;

async function findOrStartChat(
  ctx: Context,
  viewer: Viewer,
  to: Destination,
): Promise<ThreadMembership> {
  const membership = await findMembership(ctx, viewer, to);
  if (membership) return membership;
  if ('threadId' in to) {
    const [thread] = await ctx.db.select().from(threads).where(eq(threads.id, to.threadId));
    return requireMembership(ctx, viewer, { threadId: thread?.mergedIntoId ?? to.threadId });
  }
  await startChat(ctx, viewer, to.playerId);
  return requireMembership(ctx, viewer, to);
}

/** The lock lasts until the commit, so a thread's numbers become visible in order. */
async function lockNextNumber({ db }: Context, threadId: string): Promise<number> {
  const [thread] = await db
    .select({ lastNumber: threads.lastNumber })
    .from(threads)
    .where(eq(threads.id, threadId))
    .for('no key update');
  if (!thread) throw notFound('chat');
  return thread.lastNumber + 1;
}

async function append(
  { db }: Context,
  { other }: ThreadMembership,
  row: MessageRow,
): Promise<void> {
  const { threadId, number, senderId, sentAt } = row;
  const { userId, readNumber } = threadMembers;
  const stored = db.$with('stored').as(db.insert(messages).values(row));
  const counted = db
    .$with('counted')
    .as(db.update(threads).set({ lastNumber: number }).where(eq(threads.id, threadId)));
  await db
    .with(stored, counted)
    .update(threadMembers)
    .set({
      // A message written offline must not mark as read what arrived in the meantime.
      readNumber: sql`case when ${userId} = ${senderId} and ${readNumber} = ${number - 1}
        then ${number} else ${readNumber} end`,
      ...(other && { lastNumber: number, lastAt: sentAt }),
    })
    .where(and(eq(threadMembers.threadId, threadId), other ? undefined : eq(userId, senderId)));
}

/** Stores a message once, however often it is sent, and pushes it to everyone in the thread. */
export async function sendMessage(
  ctx: Context,
  viewer: Viewer,
  { id, to, text, inviteId }: MessageDraft,
): Promise<Message> {
  const membership = await findOrStartChat(ctx, viewer, to);
  const { threadId, other } = membership;
  const number = await lockNextNumber(ctx, threadId);
  const reason = closedReason(viewer, membership);

  let [row] = await ctx.db.select().from(messages).where(eq(messages.id, id));
  if (!row) {
    if (reason) throw new Refusal('forbidden', reason);
    await spendAllowance(ctx, MESSAGES, viewer.id);
    row = {
      id,
      threadId,
      number,
      text,
      inviteId: inviteId ?? null,
      senderId: viewer.id,
      sentAt: ctx.now,
    };
    await append(ctx, membership, row);
  } else if (row.senderId !== viewer.id || row.threadId !== threadId) {
    throw new Refusal('conflict', t('This message clashes with another. Write it again.'));
  }

  const message = toMessage(row, toPerson(viewer, viewer));
  // A repeat is pushed too: its answer may be missing because the first push never left.
  if (!reason) {
    const audience = other ? [viewer.id, other.id] : await roomAudience(ctx, viewer, threadId);
    ctx.tell(audience, { type: 'message', message, isDirect: other !== null });
  }
  return message;
}
