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
import { seats } from './invites/tables';
import { notices } from './notices/tables';
import { connections } from './visibility/tables';

/** Clears one place's marks of these things, and resolves to how many there were. */
type Clear = (ctx: Context, userId: string, ids: string[]) => Promise<number>;

const isUnseenBy = (userId: string): SQL | undefined =>
  and(eq(notices.userId, userId), isNull(notices.seenAt));

/** Resolves to their links. */
async function clearNotices({ db, now }: Context, userId: string, which: SQL): Promise<string[]> {
  const cleared = await db
    .update(notices)
    .set({ seenAt: now })
    .where(and(isUnseenBy(userId), which))
    .returning({ link: notices.link });
  return cleared.map(({ link }) => link);
}

/** A seen invite's card isn't unread, which may leave its chat with nothing to remind of. */
async function catchUpChats(ctx: Context, userId: string): Promise<void> {
  const { threadId, readNumber, lastNumber, otherId } = threadMembers;
  const chats = await ctx.db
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
    .returning({ threadId });
  if (chats.length === 0) return;
  const links = chats.map((chat) => chatLink(chat.threadId));
  await clearNotices(ctx, userId, inArray(notices.link, links));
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
  let cleared = (await clearNotices(ctx, userId, inArray(notices.link, links))).length;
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
  const links = uniq(await clearNotices(ctx, userId, inArray(notices.id, ids)));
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
