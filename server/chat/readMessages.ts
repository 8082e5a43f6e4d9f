import type { Message, MessageRange, ThreadWindow } from '@core/api/chat';
import { PAGE_SIZE, type Person } from '@core/api/fields';
import { newestOf, type ThreadSlice } from '@core/chat';
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { personColumns, toPerson, type PersonRow } from '../visibility/people';
import { VIEWER_PLACEHOLDER, unblocked } from '../visibility/reach';
import { toOther } from './other';
import { isRoom, requireMembership } from './membership';
import { reached } from './reached';
import { messages } from './tables';

/** Someone further behind than this gets the newest, and pages back from there. */
export const LONGEST_CATCH_UP = 200;

export function toMessage(
  { id, threadId, number, text, inviteId, sentAt }: typeof messages.$inferSelect,
  sender: Person,
): Message {
  return { id, threadId, number, sender, text, inviteId, sentAt: sentAt.toISOString() };
}

interface Reading {
  threadId: string;
  readerId: string;
  /** Read before the messages are, so that every number up to it has been committed. */
  lastNumber: number;
  nameSender: (sender: PersonRow) => Person;
  /** Leaves out the senders who have a block with this user. */
  blocksOf?: string;
}

const sliceQuery = preparedOnce((db) =>
  db
    .select({ message: messages, sender: personColumns })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(
      and(
        eq(messages.threadId, sql.placeholder('threadId')),
        gt(messages.number, sql.placeholder('after')),
        lte(messages.number, sql.placeholder('upTo')),
        reached(sql.placeholder('readerId')),
        unblocked(VIEWER_PLACEHOLDER, messages.senderId),
      ),
    )
    .orderBy(desc(messages.number))
    .limit(sql.placeholder('limit'))
    .prepare('thread_slice'),
);

/** The caller has checked that the reader is in the thread. */
export async function loadSlice(
  { db }: Context,
  { threadId, readerId, lastNumber, nameSender, blocksOf }: Reading,
  range: MessageRange,
): Promise<ThreadSlice<Message>> {
  const upTo = Math.min(range.upTo ?? lastNumber, lastNumber);
  const after = Math.min(range.after ?? 0, upTo);
  const most = range.after === undefined ? PAGE_SIZE : LONGEST_CATCH_UP;
  const rows = await sliceQuery(db).execute({
    threadId,
    readerId,
    after,
    upTo,
    id: blocksOf,
    limit: most + 1,
  });
  const items = rows.reverse().map(({ message, sender }) => toMessage(message, nameSender(sender)));
  return newestOf({ after, upTo, items }, most);
}

export async function readMessages(
  ctx: Context,
  viewer: Viewer,
  threadId: string,
  range: MessageRange,
): Promise<ThreadWindow> {
  const membership = await requireMembership(ctx, viewer, { threadId });
  const { lastNumber, readNumber, other, otherReadNumber } = membership;
  const reading: Reading = {
    threadId,
    readerId: viewer.id,
    lastNumber,
    nameSender: (sender) =>
      sender.id === other?.id ? toOther(viewer, other) : toPerson(viewer, sender),
    blocksOf: isRoom(membership) ? viewer.id : undefined,
  };
  return {
    ...(await loadSlice(ctx, reading, range)),
    readByMe: readNumber,
    readByOther: other?.isInReach ? otherReadNumber! : 0,
  };
}
