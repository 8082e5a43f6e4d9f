import type { ChatSummary } from '@core/api/chat';
import type { Page, Person } from '@core/api/fields';
import { MOST_UNREAD } from '@core/chat';
import { and, desc, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { pick, sumBy } from 'es-toolkit';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { instantAndId, PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { preparedOnce } from '../db/prepared';
import { toPerson, type PersonRow } from '../visibility/people';
import { VIEWER_PLACEHOLDER, type ViewerRef } from '../visibility/reach';
import { loadThreadGames } from './gameThreads';
import { isLatestMessage } from './reached';
import { nameChat, otherColumns, toOther, type OtherRow } from './other';
import { unreadCount } from './readMarks';
import { messages, threadMembers } from './tables';

const { userId, otherId, threadId, lastAt, lastNumber, readNumber } = threadMembers;
const { senderId, text, inviteId, sentAt } = messages;
const senders = alias(users, 'senders');
const IS_UNBLOCKED = sql`${otherColumns.isBlockedByMe} is not true`;

const chatsQuery = preparedOnce((db) =>
  db
    .select({
      threadId,
      lastAt,
      unread: unreadCount(),
      other: otherColumns,
      last: { text, inviteId, sentAt },
      sender: pick(getTableColumns(senders), ['id', 'name', 'photoId', 'pool', 'standing']),
    })
    .from(threadMembers)
    .leftJoin(users, eq(users.id, otherId))
    .leftJoin(messages, isLatestMessage())
    .leftJoin(senders, eq(senders.id, senderId))
    .where(
      and(
        eq(userId, VIEWER_PLACEHOLDER.id),
        sql`(${lastAt}, ${threadId}) < (${sql.placeholder('beforeAt')}, ${sql.placeholder('beforeId')})`,
        sql`(${sql.placeholder('withBlocked')} or ${IS_UNBLOCKED})`,
      ),
    )
    .orderBy(desc(lastAt), desc(threadId))
    .limit(PAGE_LIMIT)
    .prepare('chats'),
);

interface Listing {
  withBlocked: boolean;
  nameOther: (other: OtherRow) => Person;
  nameSender: (sender: PersonRow) => Person;
}

export async function loadChats(
  ctx: Context,
  owner: ViewerRef,
  { withBlocked, nameOther, nameSender }: Listing,
  cursor?: string,
): Promise<Page<ChatSummary>> {
  const [beforeAt, beforeId] = readCursor(cursor, instantAndId) ?? ['infinity', owner.id];
  const rows = await chatsQuery(ctx.db).execute({ ...owner, beforeAt, beforeId, withBlocked });
  const { items, next } = toPage(rows, (row) => [row.lastAt, row.threadId]);
  const gameIds = items.flatMap((row) => (row.other ? [] : row.threadId));
  const games = await loadThreadGames(ctx, owner, gameIds);
  return {
    next,
    items: items.map(({ last, sender, ...row }) => {
      const game = games.get(row.threadId) ?? null;
      const other = nameChat({ ...row, game }, nameOther);
      return {
        threadId: row.threadId,
        unread: row.unread,
        game,
        other,
        last: last &&
          sender && {
            ...last,
            sender: sender.id === row.other?.id ? other : nameSender(sender),
            sentAt: last.sentAt.toISOString(),
            isMine: sender.id === owner.id,
          },
      };
    }),
  };
}

/** A chat with someone whom the viewer blocked is left out until the block is lifted. */
export function listChats(
  ctx: Context,
  viewer: ViewerRef,
  cursor?: string,
): Promise<Page<ChatSummary>> {
  const nameOther = (other: OtherRow): Person => toOther(viewer, other);
  const nameSender = (sender: PersonRow): Person => toPerson(viewer, sender);
  return loadChats(ctx, viewer, { withBlocked: false, nameOther, nameSender }, cursor);
}

const unreadQuery = preparedOnce((db) =>
  db
    .select({ unread: unreadCount() })
    .from(threadMembers)
    .leftJoin(users, eq(users.id, otherId))
    .where(and(eq(userId, VIEWER_PLACEHOLDER.id), gt(lastNumber, readNumber), IS_UNBLOCKED))
    .limit(MOST_UNREAD)
    .prepare('unread_messages'),
);

export async function countUnread({ db }: Context, viewer: ViewerRef): Promise<number> {
  const count = sumBy(await unreadQuery(db).execute(viewer), ({ unread }) => unread);
  return Math.min(count, MOST_UNREAD);
}
