import { day, type Page } from '@core/api/fields';
import type { LinkedDay } from '@core/api/club/health';
import { daysAfter, type Day } from '@core/time';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { preparedQuery, type Given } from '../../db/prepared';
import { matchPlayers } from '../../matches/tables';
import { healthDays } from '../tables';
import { daysWithMatches, MOST_DAYS_MOVED } from './daysWithMatches';

const findDays = preparedQuery((db, { userId, before }: Given<{ userId: string; before?: Day }>) =>
  db
    .select({ day: healthDays.day })
    .from(healthDays)
    .where(and(eq(healthDays.userId, userId), before && lt(healthDays.day, before)))
    .orderBy(desc(healthDays.day))
    .limit(PAGE_LIMIT),
);

export async function listHealthDays(
  ctx: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<LinkedDay>> {
  const before = readCursor(cursor, day);
  const rows = await findDays(ctx.db, { userId: viewer.id, before });
  const { items, next } = toPage(rows, (stored) => stored.day);
  if (items.length === 0) return { items: [], next };
  // Pages leave no gap, since a match abroad can take its workout to a day that has no totals.
  const first = daysAfter(items.at(-1)!.day, next ? 0 : -MOST_DAYS_MOVED);
  const last = before ? daysAfter(before, -1) : daysAfter(items[0].day, MOST_DAYS_MOVED);
  return { items: await daysWithMatches(ctx, viewer, first, last), next };
}

/** Always the viewer's own totals, and none for a match that isn't theirs. */
export async function healthOnMatchDay(
  ctx: Context,
  viewer: Viewer,
  matchId: string,
): Promise<LinkedDay | null> {
  const [match] = await ctx.db
    .select({ playedOn: matchPlayers.playedOn })
    .from(matchPlayers)
    .where(and(eq(matchPlayers.userId, viewer.id), eq(matchPlayers.matchId, matchId)));
  if (!match) return null;
  return (await daysWithMatches(ctx, viewer, match.playedOn, match.playedOn)).at(0) ?? null;
}
