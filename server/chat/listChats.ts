import type { ChatSummary } from '@core/api/chat';
import { id, instant, type Page, type Person } from '@core/api/fields';
import { MOST_UNREAD } from '@core/chat';
import { and, desc, eq, gt, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import type { Onlooker } from '../visibility/reach';
import { isLatestMessage } from './latest';
import { blockedBy, otherColumns, toOther, type OtherRow } from './other';
import { unreadCount } from './readMarks';
import { messages, threadMembers } from './tables';

const { userId, otherId, threadId, lastAt, lastNumber, readNumber } = threadMembers;
const sortKey = z.tuple([instant, id]);

interface Listing {
  only?: SQL;
  nameOther: (other: OtherRow) => Person;
}

export async function loadChats(
  { db }: Context,
  owner: Onlooker,
  { only, nameOther }: Listing,
  cursor?: string,
): Promise<Page<ChatSummary>> {
  const before = readCursor(cursor, sortKey);
  const rows = await db
    .select({ threadId, lastAt, unread: unreadCount(), other: otherColumns(owner), last: messages })
    .from(threadMembers)
    .innerJoin(users, eq(users.id, otherId))
    .leftJoin(messages, isLatestMessage())
    .where(
      and(
        eq(userId, owner.id),
        isNotNull(lastAt),
        before && sql`(${lastAt}, ${threadId}) < (${before[0]}, ${before[1]})`,
        only,
      ),
    )
    .orderBy(desc(lastAt), desc(threadId))
    .limit(PAGE_LIMIT);
  const { items, next } = toPage(rows, (row) => [row.lastAt, row.threadId]);
  return {
    next,
    items: items.map(({ last, ...row }) => ({
      threadId: row.threadId,
      unread: row.unread,
      other: nameOther(row.other),
      last: last && {
        text: last.text,
        inviteId: last.inviteId,
        sentAt: last.sentAt.toISOString(),
        isMine: last.senderId === owner.id,
      },
    })),
  };
}

/** A chat with someone whom the viewer blocked is left out until the block is lifted. */
export function listChats(
  ctx: Context,
  viewer: Onlooker,
  cursor?: string,
): Promise<Page<ChatSummary>> {
  const only = not(blockedBy(viewer, otherId));
  return loadChats(ctx, viewer, { only, nameOther: (other) => toOther(viewer, other) }, cursor);
}

export async function countUnread({ db }: Context, viewer: Onlooker): Promise<number> {
  const chats = await db
    .select({ unread: unreadCount() })
    .from(threadMembers)
    .innerJoin(users, eq(users.id, otherId))
    .where(and(eq(userId, viewer.id), gt(lastNumber, readNumber), not(blockedBy(viewer, users.id))))
    .limit(MOST_UNREAD);
  return Math.min(
    sumBy(chats, ({ unread }) => unread),
    MOST_UNREAD,
  );
}
