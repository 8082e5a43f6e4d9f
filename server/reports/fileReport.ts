import type { ReportForm } from '@core/api/reports';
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

/** The caller has checked that the viewer can see what they report. */
export async function fileReport(
  ctx: Context,
  viewer: Viewer,
  reported: Reported,
  form: ReportForm,
): Promise<void> {
  await spendAllowance(ctx, REPORTS, viewer.id);
  await ctx.db
    .insert(reports)
    .values({ ...reported, ...form, reporterId: viewer.id, createdAt: ctx.now });
}
