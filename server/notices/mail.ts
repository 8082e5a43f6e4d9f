/** Mails people what they haven't seen in the app. */
import { PAGE_SIZE } from '@core/api/fields';
import type { Notice } from '@core/api/notices';
import { currentLocale, t } from '@core/language';
import { MAIL_AFTER_MINUTES, noticeText } from '@core/notices';
import { timeIn } from '@core/time';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { compact, groupBy } from 'es-toolkit';
import { inLanguageOf } from '../accounts/accountLanguage';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { enqueue, type Job } from '../jobs/queue';
import { unsubscribeUrlFor } from '../unsubscribe/link';
import { answerUrlsFor } from './answerLink';
import { loadStillUnseen } from './read';
import { AWAITS_MAIL, notices } from './tables';

const NOTICES_PER_SWEEP = 2000;

function formatWhen(at: string, timeZone: string): string {
  const day = new Date(at).toLocaleDateString(currentLocale(), {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone,
  });
  return t('{day} at {time}', { day, time: timeIn(timeZone, at) });
}

async function mailUnseen(
  ctx: Context,
  user: { id: string; email: string },
  noticeIds: string[],
): Promise<void> {
  const missed = await loadStillUnseen(ctx, user, noticeIds);
  if (missed.length === 0) return;
  const { PUBLIC_URL } = ctx.settings;
  const unsubscribeUrl = await unsubscribeUrlFor(ctx, user.id);
  const answerUrls = await answerUrlsFor(ctx, noticeIds);
  const write = (notice: Notice): string =>
    compact([
      noticeText(notice, formatWhen),
      PUBLIC_URL + notice.link,
      answerUrls.has(notice.id) && t('Say In or Out without signing in:'),
      answerUrls.get(notice.id),
    ]).join('\n');
  await ctx.parts.mailer.send({
    to: user.email,
    unsubscribeUrl,
    subject:
      missed.length === 1
        ? noticeText(missed[0], formatWhen)
        : t(
            '{count, plural, one {# thing is waiting for you on Letcord} other {# things are waiting for you on Letcord}}',
            { count: missed.length },
          ),
    text: [
      ...missed.slice(0, PAGE_SIZE).map(write),
      `${t('To stop these messages:')}\n${unsubscribeUrl}`,
    ].join('\n\n'),
  });
}

export const mailNoticesJob: Job<{ userId: string; noticeIds: string[] }> = {
  name: 'mail_notices_at_once',
  async run(ctx, { userId, noticeIds }) {
    const [user] = await ctx.db.select().from(users).where(eq(users.id, userId));
    if (!user?.email || !user.wantsNoticeMail || user.standing !== 'active') return;
    const reader = { id: userId, email: user.email };
    await inLanguageOf(user, () => mailUnseen(ctx, reader, noticeIds));
  },
};

const bulkMailJob: typeof mailNoticesJob = {
  ...mailNoticesJob,
  name: 'mail_notices',
  pace: 'bulk',
};

export const noticeMailJobs = [mailNoticesJob, bulkMailJob];

/** A mail takes along its reader's younger notices too, so nobody gets one per notice. */
export async function queueNoticeMail(ctx: Context): Promise<void> {
  const readers = ctx.db
    .select({ id: notices.userId })
    .from(notices)
    .where(and(AWAITS_MAIL, lte(notices.createdAt, subMinutes(ctx.now, MAIL_AFTER_MINUTES))))
    .orderBy(notices.createdAt)
    .limit(NOTICES_PER_SWEEP);
  const due = await ctx.db
    .update(notices)
    .set({ isMailSettled: true })
    .where(and(AWAITS_MAIL, inArray(notices.userId, readers)))
    .returning({ id: notices.id, userId: notices.userId });
  const mails = Object.entries(groupBy(due, (notice) => notice.userId)).map(([userId, own]) => ({
    userId,
    noticeIds: own.map(({ id }) => id),
  }));
  await enqueue(ctx, bulkMailJob, mails);
}
