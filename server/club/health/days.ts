import { day, type Page } from '@core/api/fields';
import type { LinkedDay } from '@core/api/health';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { healthDays } from '../tables';

export async function listHealthDays(
  ctx: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<LinkedDay>> {
  const before = readCursor(cursor, day);
  const days = await ctx.db
    .select()
    .from(healthDays)
    .where(and(eq(healthDays.userId, viewer.id), before ? lt(healthDays.day, before) : undefined))
    .orderBy(desc(healthDays.day))
    .limit(PAGE_LIMIT);
  return toPage(
    days.map((totals) => ({ ...totals, matches: [] })),
    (totals) => totals.day,
  );
}
