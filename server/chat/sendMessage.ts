import type { Destination, Message } from '@core/api/chat';
import { notFound, Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { and, eq, sql } from 'drizzle-orm';
import { compact, intersection } from 'es-toolkit';
import { spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { preparedQuery, type Given } from '../db/prepared';
import { toPerson } from '../visibility/people';
import { gameAudience } from './gameThreads';
import {
  closedReason,
  findMembership,
  isRoom,
  requireMembership,
  type ThreadMembership,
} from './membership';
import { toMessage } from './readMessages';
import { roomAudience } from './rooms';
import { addReaders, startChat } from './startChat';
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
  if (membership?.game && membership.lastNumber === 0) {
    const { threadId: id, pool } = membership;
    await ctx.db.insert(threads).values({ id, pool, isOfGame: true }).onConflictDoNothing();
  }
  if (membership) return membership;
  if ('threadId' in to) {
    const [thread] = await ctx.db.select().from(threads).where(eq(threads.id, to.threadId));
    return requireMembership(ctx, viewer, { threadId: thread?.mergedIntoId ?? to.threadId });
  }
  await startChat(ctx, viewer, to.playerId);
  return requireMembership(ctx, viewer, to);
}

const lockThread = preparedQuery((db, { threadId }: Given<{ threadId: string }>) =>
  db
    .select({ lastNumber: threads.lastNumber })
    .from(threads)
    .where(eq(threads.id, threadId))
    .for('no key update'),
);

/** The lock lasts until the commit, so a thread's numbers become visible in order. */
async function lockNextNumber({ db }: Context, threadId: string): Promise<number> {
  const [thread] = await lockThread(db, { threadId });
  if (!thread) throw notFound('chat');
  return thread.lastNumber + 1;
}

const findMessage = preparedQuery((db, { id }: Given<{ id: string }>) =>
  db.select().from(messages).where(eq(messages.id, id)),
);

const storeMessage = preparedQuery(
  (
    db,
    { memberIds, isInRoom, ...row }: Given<MessageRow & { memberIds: string[]; isInRoom: boolean }>,
  ) => {
    const { threadId, number, senderId, sentAt } = row;
    const { userId, readNumber, lastNumber } = threadMembers;
    const stored = db.$with('stored').as(db.insert(messages).values(row));
    const counted = db
      .$with('counted')
      .as(db.update(threads).set({ lastNumber: number }).where(eq(threads.id, threadId)));
    return db
      .with(stored, counted)
      .update(threadMembers)
      .set({
        // A message written offline must not mark as read what arrived in the meantime.
        readNumber: sql`case when ${userId} = ${senderId} and ${readNumber} = coalesce(${lastNumber}, ${number} - 1)
          then ${number} else ${readNumber} end`,
        ...(!isInRoom && { lastNumber: number, lastAt: sentAt }),
      })
      .where(and(eq(threadMembers.threadId, threadId), sql`${userId} = any(${memberIds})`));
  },
);

async function append(ctx: Context, membership: ThreadMembership, row: MessageRow): Promise<void> {
  const { senderId, readerIds } = row;
  if (readerIds) await addReaders(ctx, row, readerIds);
  const memberIds = readerIds ?? compact([senderId, membership.other?.id]);
  await storeMessage(ctx.db, { ...row, memberIds, isInRoom: isRoom(membership) });
}

async function audienceOf(
  ctx: Context,
  sender: Viewer,
  { threadId, other, game }: ThreadMembership,
): Promise<string[]> {
  if (other) return [sender.id, other.id];
  return (game ? gameAudience : roomAudience)(ctx, sender, threadId);
}

/** Stores a message once, however often it is sent, and pushes it to its readers. */
export async function sendMessage(
  ctx: Context,
  viewer: Viewer,
  { id, to, text, inviteId }: MessageDraft,
): Promise<Message> {
  const membership = await findOrStartChat(ctx, viewer, to);
  const { threadId, game } = membership;
  const number = await lockNextNumber(ctx, threadId);
  const reason = closedReason(viewer, membership);
  const audience = reason ? [] : await audienceOf(ctx, viewer, membership);

  let [row] = await findMessage(ctx.db, { id });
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
      readerIds: game ? audience : null,
      sentAt: ctx.now,
    };
    await append(ctx, membership, row);
  } else if (row.senderId !== viewer.id || row.threadId !== threadId) {
    throw new Refusal('conflict', t('This message clashes with another. Write it again.'));
  }

  const message = toMessage(row, toPerson(viewer, viewer));
  // A repeat is pushed too: its answer may be missing because the first push never left.
  if (!reason) {
    const readerIds = row.readerIds ? intersection(audience, row.readerIds) : audience;
    ctx.tell(readerIds, { type: 'message', message, isDirect: !isRoom(membership) });
  }
  return message;
}
