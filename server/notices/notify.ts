import { and, eq, inArray } from 'drizzle-orm';
import { chunk, difference, uniq } from 'es-toolkit';
import type { Context } from '../context';
import { enqueue } from '../jobs/queue';
import { blockedWith } from '../visibility/reach';
import type { NoticeContent } from './kinds';
import { mailNoticesJob } from './mail';
import type { Subjects } from './names';
import { quotesSchema } from './quotes';
import { notices } from './tables';

/** A statement takes at most 65,535 values. */
const NOTICES_PER_STATEMENT = 1000;

interface Delivery {
  /** Whose doing it is, where that isn't the actor. Nobody who has a block with them is told. */
  causedBy?: string;
  /** Reaches even those who have such a block. */
  crossesBlocks?: boolean;
  /** A device that has Push raises a reminder by its own clock, so this one isn't raised again. */
  isReminder?: boolean;
  /** Mailed at once, not after the usual wait. */
  isUrgent?: boolean;
  /** The address of the screen that it opens, such as "/matches/…". */
  link: string;
}

export type NoticeDraft = NoticeContent & Partial<Subjects> & Delivery;

type AddressedDraft = NoticeDraft & { userId: string };

async function store(ctx: Context, drafts: AddressedDraft[]): Promise<void> {
  for (const some of chunk(drafts, NOTICES_PER_STATEMENT)) {
    const stored = await ctx.db
      .insert(notices)
      .values(
        some.map((draft) => ({
          ...draft,
          quotes: quotesSchema.parse(draft),
          isMailSettled: draft.isUrgent,
          createdAt: ctx.now,
        })),
      )
      .returning({ id: notices.id, userId: notices.userId, isUrgent: notices.isMailSettled });
    const mails = stored
      .filter(({ isUrgent }) => isUrgent)
      .map(({ id, userId }) => ({ userId, noticeIds: [id] }));
    if (mails.length > 0) await enqueue(ctx, mailNoticesJob, mails);
  }
}

/** The notices have changed, and so has what they are about. */
function tellOfNotices({ tell }: Context, userIds: string[]): void {
  tell(userIds, { type: 'changed', topics: ['notices'] });
  tell(userIds, { type: 'changed' });
}

/** Leaves a notice for each user, and refreshes their open apps. */
export async function notify(ctx: Context, userIds: string[], draft: NoticeDraft): Promise<void> {
  if (userIds.length === 0) return;
  const { causedBy = draft.actorId, crossesBlocks } = draft;
  const spared = causedBy && !crossesBlocks ? await blockedWith(ctx, userIds, [causedBy]) : [];
  await store(
    ctx,
    difference(userIds, spared).map((userId) => ({ ...draft, userId })),
  );
  tellOfNotices(ctx, userIds);
}

/** Many different notices at once. The caller has left out those that a block forbids. */
export async function notifyEach(ctx: Context, drafts: AddressedDraft[]): Promise<void> {
  await store(ctx, drafts);
  tellOfNotices(ctx, uniq(drafts.map(({ userId }) => userId)));
}

/** Takes back these users' notices about something that no longer stands. */
export async function withdrawNotices(
  ctx: Context,
  userIds: string[],
  link: string,
): Promise<void> {
  await ctx.db.delete(notices).where(and(inArray(notices.userId, userIds), eq(notices.link, link)));
  tellOfNotices(ctx, userIds);
}
