import type { ReportForm } from '@core/api/reports';
import { t } from '@core/language';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { users } from '../accounts/tables';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { photos } from '../photos/tables';
import { contentOf } from './content';
import { reportedPhotos, reports } from './tables';

const REPORTS: Allowance = {
  name: 'reports',
  uses: 30,
  minutes: MINUTES_IN_DAY,
  reason: () => t('You’ve sent many reports today. Write to us from the Contact page instead.'),
};

type Reported = Pick<typeof reports.$inferInsert, 'subject' | 'subjectId' | 'accusedId'> & {
  /** Says what it is, above its own text. */
  heading?: string;
};

async function isYouth({ db }: Context, userId: string | null | undefined): Promise<boolean> {
  return (
    !!userId && (await db.$count(users, and(eq(users.id, userId), eq(users.pool, 'youth')))) > 0
  );
}

/** The caller has checked that the viewer can see what they report. */
export async function fileReport(
  ctx: Context,
  viewer: Viewer,
  reported: Reported,
  form: ReportForm,
): Promise<void> {
  await spendAllowance(ctx, REPORTS, viewer.id);
  const { text, photoIds, isForYouth } = await contentOf(ctx, {
    ...reported,
    reporterId: viewer.id,
  });
  const concernsYouth =
    isForYouth ||
    viewer.pool === 'youth' ||
    form.reason === 'safety' ||
    (await isYouth(ctx, reported.accusedId));
  const excerpt = compact([reported.heading, text]).join('\n');
  const [{ id }] = await ctx.db
    .insert(reports)
    .values({
      ...reported,
      ...form,
      excerpt,
      concernsYouth,
      reporterId: viewer.id,
      createdAt: ctx.now,
    })
    .returning({ id: reports.id });
  await ctx.db
    .insert(reportedPhotos)
    .select(
      sql`select ${id}::uuid, id, large from ${photos} where ${inArray(photos.id, photoIds)}`,
    );
}
