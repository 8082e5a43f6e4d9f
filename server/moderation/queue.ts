import { id as uuid, instant, PAGE_SIZE, type Page } from '@core/api/fields';
import type { ReportSummary } from '@core/api/moderation';
import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { courtClaims } from '../courts/tables';
import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { burstExcerpt } from '../matches/flagBurst';
import { appeals, reports } from '../reports/tables';
import { awaitsAnswerBy } from './appeals';
import { isClaimFor } from './courtClaims';
import { describeAccounts, isOthersCase } from './visibleAccounts';

export type ReportRow = typeof reports.$inferSelect;

export const IS_OPEN = isNull(reports.closedAt);
const QUEUE_ORDER = sql`(not ${reports.concernsYouth}), ${reports.createdAt}, ${reports.id}`;

export const isReadableBy = (operator: Viewer): SQL => isOthersCase(operator, reports.accusedId);

export async function summariseReports(ctx: Context, rows: ReportRow[]): Promise<ReportSummary[]> {
  const accounts = await describeAccounts(
    ctx,
    rows.map(({ accusedId }) => accusedId),
  );
  return rows.map((row) => ({
    ...row,
    excerpt: row.reporterId ? row.excerpt : burstExcerpt(),
    accused: row.accusedId ? accounts[row.accusedId] : null,
    createdAt: row.createdAt.toISOString(),
    isOpen: row.closedAt === null,
  }));
}

export async function listQueue(
  ctx: Context,
  operator: Viewer,
  cursor?: string,
): Promise<Page<ReportSummary>> {
  const after = readCursor(cursor, z.tuple([z.boolean(), instant, uuid]));
  const rows = await ctx.db
    .select()
    .from(reports)
    .where(and(IS_OPEN, isReadableBy(operator), after && sql`(${QUEUE_ORDER}) > ${after}`))
    .orderBy(QUEUE_ORDER)
    .limit(PAGE_LIMIT);
  return toPage(await summariseReports(ctx, rows), ({ concernsYouth, createdAt, id }) => [
    !concernsYouth,
    createdAt,
    id,
  ]);
}

export async function listReportsAgainst(
  ctx: Context,
  operator: Viewer,
  userId: string,
): Promise<ReportSummary[]> {
  const rows = await ctx.db
    .select()
    .from(reports)
    .where(and(eq(reports.accusedId, userId), isReadableBy(operator)))
    .orderBy(desc(reports.createdAt))
    .limit(PAGE_SIZE);
  return summariseReports(ctx, rows);
}

export async function countWorkload(
  { db }: Context,
  operator: Viewer,
): Promise<Record<'reports' | 'youthReports' | 'appeals' | 'courtClaims', number>> {
  const [workload] = await db
    .select({
      reports: sql<number>`count(*)::int`,
      youthReports: sql<number>`(count(*) filter (where ${reports.concernsYouth}))::int`,
      appeals: db.$count(appeals, awaitsAnswerBy(operator)),
      courtClaims: db.$count(courtClaims, isClaimFor(operator)),
    })
    .from(reports)
    .where(and(IS_OPEN, isReadableBy(operator)));
  return workload;
}
