import { notFound, Refusal } from '@core/api/errors';
import { type ContextLine, type ReportCase } from '@core/api/moderation';
import { t } from '@core/language';
import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { lockMatch } from '../matches/store';
import { notify } from '../notices/notify';
import { contentOf } from '../reports/content';
import { recordAction } from '../reports/recordAction';
import { reportedPhotos, reports } from '../reports/tables';
import { describeAccounts } from './visibleAccounts';
import { IS_OPEN, isReadableBy, summariseReports, type ReportRow } from './queue';
import { SUBJECTS } from './subjects';

async function requireReport(
  { db }: Context,
  operator: Viewer,
  reportId: string,
): Promise<ReportRow> {
  const [report] = await db
    .select()
    .from(reports)
    .where(and(eq(reports.id, reportId), isReadableBy(operator)))
    .for('update');
  if (!report) throw notFound('report');
  return report;
}

async function requireOpenReport(
  ctx: Context,
  operator: Viewer,
  reportId: string,
): Promise<ReportRow> {
  const report = await requireReport(ctx, operator, reportId);
  if (report.closedAt) throw new Refusal('conflict', t('This report has been dealt with already.'));
  return report;
}

async function contextOf(ctx: Context, report: ReportRow): Promise<ContextLine[]> {
  const { text } = await contentOf(ctx, report);
  const changed =
    !report.reporterId || report.excerpt.endsWith(text)
      ? []
      : [{ label: t('Now'), text, isReported: false }];
  return [...changed, ...((await SUBJECTS[report.subject].context?.(ctx, report.subjectId)) ?? [])];
}

export async function loadReportCase(
  ctx: Context,
  operator: Viewer,
  reportId: string,
): Promise<ReportCase> {
  const report = await requireReport(ctx, operator, reportId);
  const { subjectId, reporterId, accusedId, details, closedAt } = report;
  const [[summary], accounts, context, otherReports] = await Promise.all([
    summariseReports(ctx, [report]),
    describeAccounts(ctx, [reporterId]),
    // A closed report is no longer a reason to read anyone's chat.
    closedAt ? [] : contextOf(ctx, report),
    accusedId
      ? ctx.db.$count(reports, and(eq(reports.accusedId, accusedId), ne(reports.id, reportId)))
      : 0,
  ]);
  const copies = await ctx.db
    .select({ id: reportedPhotos.photoId })
    .from(reportedPhotos)
    .where(eq(reportedPhotos.reportId, reportId));
  return {
    ...summary,
    photoIds: copies.map(({ id }) => id),
    subjectId,
    details,
    context,
    otherReports,
    reporter: reporterId ? accounts[reporterId] : null,
  };
}

export async function loadReportedPhoto(
  ctx: Context,
  operator: Viewer,
  reportId: string,
  photoId: string,
): Promise<Buffer> {
  await requireReport(ctx, operator, reportId);
  const [copy] = await ctx.db
    .select()
    .from(reportedPhotos)
    .where(and(eq(reportedPhotos.reportId, reportId), eq(reportedPhotos.photoId, photoId)));
  if (!copy) throw notFound('photo');
  return copy.picture;
}

/** A former user's words were kept only for as long as the report was open. */
const unlessGone = (author: PgColumn, words: PgColumn): SQL =>
  sql`case when exists (select from ${users} where ${users.id} = ${author} and ${users.standing} = 'deleted')
    then '' else ${words} end`;

async function closeReports(
  ctx: Context,
  which: SQL | undefined,
  kind: 'reportClosed' | 'reportUpheld',
): Promise<void> {
  const closed = await ctx.db
    .update(reports)
    .set({
      closedAt: ctx.now,
      excerpt: unlessGone(reports.accusedId, reports.excerpt),
      details: unlessGone(reports.reporterId, reports.details),
    })
    .where(and(IS_OPEN, which))
    .returning({ id: reports.id, reporterId: reports.reporterId });
  const closedIds = closed.map(({ id }) => id);
  await ctx.db.delete(reportedPhotos).where(inArray(reportedPhotos.reportId, closedIds));
  const reporters = await describeAccounts(
    ctx,
    closed.map(({ reporterId }) => reporterId),
  );
  await notify(
    ctx,
    Object.keys(reporters).filter((id) => reporters[id].standing === 'active'),
    { kind, link: '/terms' },
  );
}

export async function closeReport(
  ctx: Context,
  operator: Viewer,
  reportId: string,
  note: string,
): Promise<void> {
  const { accusedId: userId } = await requireOpenReport(ctx, operator, reportId);
  await closeReports(ctx, eq(reports.id, reportId), 'reportClosed');
  const kind = userId ? 'reportAboutUserClosed' : 'reportClosed';
  await recordAction(ctx, operator, { kind, userId, subjectId: reportId, note });
}

export async function removeReported(
  ctx: Context,
  operator: Viewer,
  reportId: string,
  note: string,
): Promise<void> {
  const {
    subject,
    subjectId,
    accusedId: userId,
  } = await requireOpenReport(ctx, operator, reportId);
  if (subject === 'match' && (await lockMatch(ctx, subjectId)).status === 'void')
    return closeReport(ctx, operator, reportId, note);
  const { remove, logged, toAuthor } = SUBJECTS[subject];
  await remove(ctx, subjectId, operator);
  await closeReports(
    ctx,
    and(eq(reports.subject, subject), eq(reports.subjectId, subjectId)),
    'reportUpheld',
  );
  const author = userId && (await describeAccounts(ctx, [userId]))[userId];
  if (toAuthor && author && author.standing !== 'deleted')
    await notify(ctx, [author.id], { kind: toAuthor, link: '/terms' });
  await recordAction(ctx, operator, { kind: logged, userId, subjectId, note });
}
