import type { LocalInstant } from '@core/notices';
import { and, eq, inArray } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import type { Context } from '../context';
import { blockedWith } from '../visibility/reach';
import { notices } from './tables';

export interface NoticeDraft {
  /** One sentence. "{name}" stands for the actor and is filled in on reading, so no name is stored. */
  wording: string;
  actorId?: string;
  /** Reaches even those who have a block with the actor. */
  crossesBlocks?: boolean;
  /** What "{when}" stands for; it is put into the reader's own words. */
  when?: LocalInstant;
  /** A device that has Push raises a reminder by its own clock, so this one isn't raised again. */
  isReminder?: boolean;
  /** The address of the screen that it opens, such as "/matches/…". */
  link: string;
}

/** Leaves a notice for each user, and refreshes their open apps. */
export async function notify(ctx: Context, userIds: string[], draft: NoticeDraft): Promise<void> {
  if (userIds.length === 0) return;
  const { actorId, crossesBlocks } = draft;
  const spared = actorId && !crossesBlocks ? await blockedWith(ctx, userIds, [actorId]) : [];
  const rows = difference(userIds, spared).map((userId) => ({
    ...draft,
    userId,
    createdAt: ctx.now,
  }));
  if (rows.length > 0) await ctx.db.insert(notices).values(rows);
  ctx.tell(userIds, { type: 'changed' });
}

/** Takes back these users' notices about something that no longer stands. */
export async function withdrawNotices(
  ctx: Context,
  userIds: string[],
  link: string,
): Promise<void> {
  await ctx.db.delete(notices).where(and(inArray(notices.userId, userIds), eq(notices.link, link)));
  ctx.tell(userIds, { type: 'changed' });
}
