import { day, type Page } from '@core/api/fields';
import type { LinkedDay } from '@core/api/club/health';
import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { matchPlayers } from '../../matches/tables';
import { healthDays } from '../tables';
import { withMatches } from './matchesOfDays';

export async function listHealthDays(
  ctx: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<LinkedDay>> {
  const before = readCursor(cursor, day);
  const rows = await ctx.db
    .select()
    .from(healthDays)
    .where(and(eq(healthDays.userId, viewer.id), before ? lt(healthDays.day, before) : undefined))
    .orderBy(desc(healthDays.day))
    .limit(PAGE_LIMIT);
  const { items, next } = toPage(rows, (totals) => totals.day);
  return { items: await withMatches(ctx, viewer, items), next };
}

/** Always the viewer's own totals, and none for a match that isn't theirs. */
export async function healthOnMatchDay(
  ctx: Context,
  viewer: Viewer,
  matchId: string,
): Promise<LinkedDay | null> {
  const rows = await ctx.db
    .select(getTableColumns(healthDays))
    .from(healthDays)
    .innerJoin(
      matchPlayers,
      and(eq(matchPlayers.userId, healthDays.userId), eq(matchPlayers.playedOn, healthDays.day)),
    )
    .where(and(eq(healthDays.userId, viewer.id), eq(matchPlayers.matchId, matchId)));
  return (await withMatches(ctx, viewer, rows)).at(0) ?? null;
}
