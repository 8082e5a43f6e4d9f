import type { ReportForm } from '@core/api/reports';
import { and, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { reports } from './tables';

const REPORTS: Allowance = {
  name: 'reports',
  uses: 30,
  minutes: MINUTES_IN_DAY,
  reason: 'You’ve sent many reports today. Write to us from the Contact page instead.',
};

type Reported = Pick<
  typeof reports.$inferInsert,
  'subject' | 'subjectId' | 'accusedId' | 'excerpt'
>;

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
  const concernsYouth =
    viewer.pool === 'youth' || form.reason === 'safety' || (await isYouth(ctx, reported.accusedId));
  await ctx.db
    .insert(reports)
    .values({ ...reported, ...form, concernsYouth, reporterId: viewer.id, createdAt: ctx.now });
}
