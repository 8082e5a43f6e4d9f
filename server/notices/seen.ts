import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { notices } from './tables';

async function markSeen({ db, now, tell }: Context, userId: string, which: SQL): Promise<void> {
  const { rowCount } = await db
    .update(notices)
    .set({ seenAt: now })
    .where(and(eq(notices.userId, userId), isNull(notices.seenAt), which));
  if (rowCount) tell([userId], { type: 'changed', topics: ['notices'] });
}

export function markNoticesSeen(ctx: Context, userId: string, ids: string[]): Promise<void> {
  return markSeen(ctx, userId, inArray(notices.id, ids));
}

/** Someone who has dealt with a thing has seen the notices that lead to it. */
export function markLinksSeen(ctx: Context, userId: string, links: string[]): Promise<void> {
  return markSeen(ctx, userId, inArray(notices.link, links));
}
