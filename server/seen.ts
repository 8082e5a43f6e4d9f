/**
 * A thing seen anywhere is seen everywhere: under the bell, in Contacts, and as a card in a chat.
 * It is known by the address of its screen. Several areas keep a mark, so this belongs to none.
 */
import { chatLink } from '@core/chat';
import { inviteLink, playerLink } from '@core/invites';
import { ID_IN_LINK } from '@core/notices';
import { and, eq, gt, inArray, isNotNull, isNull, ne, not, sql, type SQL } from 'drizzle-orm';
import { difference, uniq } from 'es-toolkit';
import { IS_UNREAD } from './chat/reached';
import { messages, threadMembers, threads } from './chat/tables';
import type { Context } from './context';
import { preparedQuery, type Given } from './db/prepared';
import { seats } from './invites/tables';
import { notices } from './notices/tables';
import { connections } from './visibility/tables';

/** Clears one place's marks of these things, and resolves to how many there were. */
type Clear = (ctx: Context, userId: string, ids: string[]) => Promise<number>;

const isUnseenBy = (userId: string | SQL): SQL | undefined =>
  and(eq(notices.userId, userId), isNull(notices.seenAt));

type WhichNotices = { ids?: string[]; links?: string[] };

const setNoticesSeen = preparedQuery(
  (db, { userId, ids, links, now }: Given<WhichNotices & { userId: string; now: Date }>) =>
    db
      .update(notices)
      .set({ seenAt: now })
      .where(
        and(
          isUnseenBy(userId),
          ids ? sql`${notices.id} = any(${ids})` : sql`${notices.link} = any(${links})`,
        ),
      )
      .returning({ link: notices.link }),
);

/** Resolves to their links. */
async function clearNotices(
  { db, now }: Context,
  userId: string,
  which: WhichNotices,
): Promise<string[]> {
  const cleared = await setNoticesSeen(db, { ...which, userId, now });
  return cleared.map(({ link }) => link);
}

const { threadId, readNumber, lastNumber, otherId } = threadMembers;

const setChatsRead = preparedQuery((db, { userId }: Given<{ userId: string }>) =>
  db
    .update(threadMembers)
    // The thread's number is as old as the messages looked at; the member's may have moved since.
    .set({ readNumber: sql`greatest(${readNumber}, ${threads.lastNumber})`, isReminded: false })
    .from(threads)
    .where(
      and(
        eq(threadMembers.userId, userId),
        eq(threads.id, threadId),
        gt(lastNumber, readNumber),
        isNotNull(otherId),
        sql`not exists (select from ${messages} where ${IS_UNREAD})`,
      ),
    )
    .returning({ threadId }),
);

/** A seen invite's card isn't unread, which may leave its chat with nothing to remind of. */
async function catchUpChats(ctx: Context, userId: string): Promise<void> {
  const chats = await setChatsRead(ctx.db, { userId });
  if (chats.length === 0) return;
  const links = chats.map((chat) => chatLink(chat.threadId));
  await clearNotices(ctx, userId, { links });
}

const clearInvites: Clear = async (ctx, userId, inviteIds) => {
  const { rowCount } = await ctx.db
    .update(seats)
    .set({ isSeen: true })
    .where(and(eq(seats.userId, userId), inArray(seats.inviteId, inviteIds), not(seats.isSeen)));
  await catchUpChats(ctx, userId);
  return rowCount ?? 0;
};

const clearRequests: Clear = async ({ db }, userId, playerIds) => {
  const { toId, fromId, seenByTo } = connections;
  const { rowCount } = await db
    .update(connections)
    .set({ seenByTo: true })
    .where(and(eq(toId, userId), inArray(fromId, playerIds), not(seenByTo)));
  return rowCount ?? 0;
};

const clearAnswersToRequests: Clear = async ({ db }, userId, playerIds) => {
  const { toId, fromId, status, answerSeen } = connections;
  const { rowCount } = await db
    .update(connections)
    .set({ answerSeen: true })
    .where(
      and(eq(fromId, userId), inArray(toId, playerIds), ne(status, 'pending'), not(answerSeen)),
    );
  return rowCount ?? 0;
};

/** Whatever is marked as new besides its notices. */
const MARKS: [linkOf: (id: string) => string, Clear][] = [
  [inviteLink, clearInvites],
  [playerLink, clearRequests],
  [playerLink, clearAnswersToRequests],
];

function tellSeen({ tell }: Context, userId: string): void {
  tell([userId], { type: 'changed', topics: ['notices'] });
}

/** For someone who has been shown these things, or has dealt with them. */
export async function markLinksSeen(ctx: Context, userId: string, links: string[]): Promise<void> {
  if (links.length === 0) return;
  let cleared = (await clearNotices(ctx, userId, { links })).length;
  for (const [linkOf, clear] of MARKS) {
    const ids = links
      .flatMap((link) => link.match(ID_IN_LINK) ?? [])
      .filter((id) => links.includes(linkOf(id)));
    if (ids.length > 0) cleared += await clear(ctx, userId, ids);
  }
  if (cleared > 0) tellSeen(ctx, userId);
}

/** A thing that has had another notice since these stays new. */
export async function markNoticesSeen(ctx: Context, userId: string, ids: string[]): Promise<void> {
  const links = uniq(await clearNotices(ctx, userId, { ids }));
  if (links.length === 0) return;
  const stillNew = await ctx.db
    .select({ link: notices.link })
    .from(notices)
    .where(and(isUnseenBy(userId), inArray(notices.link, links)));
  await markLinksSeen(
    ctx,
    userId,
    difference(
      links,
      stillNew.map(({ link }) => link),
    ),
  );
  tellSeen(ctx, userId);
}
