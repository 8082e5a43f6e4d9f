import type { ChatSummary } from '@core/api/chat';
import type { Page, Person } from '@core/api/fields';
import { MOST_UNREAD } from '@core/chat';
import { and, desc, eq, gt, not, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { instantAndId, PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { preparedOnce } from '../db/prepared';
import { VIEWER_PLACEHOLDER, type ViewerRef } from '../visibility/reach';
import { isLatestMessage } from './latest';
import { otherColumns, toOther, type OtherRow } from './other';
import { unreadCount } from './readMarks';
import { messages, threadMembers } from './tables';

const { userId, otherId, threadId, lastAt, lastNumber, readNumber } = threadMembers;
const { senderId, text, inviteId, sentAt } = messages;

const chatsQuery = preparedOnce((db) =>
  db
    .select({
      threadId,
      lastAt,
      unread: unreadCount(),
      other: otherColumns,
      last: { senderId, text, inviteId, sentAt },
    })
    .from(threadMembers)
    .innerJoin(users, eq(users.id, otherId))
    .leftJoin(messages, isLatestMessage())
    .where(
      and(
        eq(userId, VIEWER_PLACEHOLDER.id),
        sql`(${lastAt}, ${threadId}) < (${sql.placeholder('beforeAt')}, ${sql.placeholder('beforeId')})`,
        sql`(${sql.placeholder('withBlocked')} or not ${otherColumns.isBlockedByMe})`,
      ),
    )
    .orderBy(desc(lastAt), desc(threadId))
    .limit(PAGE_LIMIT)
    .prepare('chats'),
);

interface Listing {
  withBlocked: boolean;
  nameOther: (other: OtherRow) => Person;
}

export async function loadChats(
  { db }: Context,
  owner: ViewerRef,
  { withBlocked, nameOther }: Listing,
  cursor?: string,
): Promise<Page<ChatSummary>> {
  const [beforeAt, beforeId] = readCursor(cursor, instantAndId) ?? ['infinity', owner.id];
  const rows = await chatsQuery(db).execute({ ...owner, beforeAt, beforeId, withBlocked });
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
  viewer: ViewerRef,
  cursor?: string,
): Promise<Page<ChatSummary>> {
  const nameOther = (other: OtherRow): Person => toOther(viewer, other);
  return loadChats(ctx, viewer, { withBlocked: false, nameOther }, cursor);
}

const unreadQuery = preparedOnce((db) =>
  db
    .select({ unread: unreadCount() })
    .from(threadMembers)
    .innerJoin(users, eq(users.id, otherId))
    .where(
      and(
        eq(userId, VIEWER_PLACEHOLDER.id),
        gt(lastNumber, readNumber),
        not(otherColumns.isBlockedByMe),
      ),
    )
    .limit(MOST_UNREAD)
    .prepare('unread_messages'),
);

export async function countUnread({ db }: Context, viewer: ViewerRef): Promise<number> {
  const count = sumBy(await unreadQuery(db).execute(viewer), ({ unread }) => unread);
  return Math.min(count, MOST_UNREAD);
}
