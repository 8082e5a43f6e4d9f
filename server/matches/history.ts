import { day, id, instant, PAGE_SIZE, type Page } from '@core/api/fields';
import type { HistoryFilter } from '@core/api/matchHistory';
import type { MatchSummary } from '@core/api/matchShapes';
import { and, desc, eq, gt, inArray, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { preparedOnce } from '../db/prepared';
import type { ViewerRef } from '../visibility/reach';
import { matches, matchPlayers } from './tables';
import { lineColumns, toSummaries, type Line } from './views';

const sortKey = z.object({ playedOn: day, loggedAt: instant, id });
const AFTER_ALL = { playedOn: 'infinity', loggedAt: 'infinity' };

const given = sql.placeholder;
const order = [matchPlayers.playedOn, matchPlayers.loggedAt, matchPlayers.matchId];

const linesQuery = preparedOnce((db) => {
  const isTheirs = eq(matchPlayers.userId, given('userId'));
  const latestFirst = order.map((column) => desc(column));
  // The page is cut before any join, so a long history costs no more than a short one.
  const pageIds = db
    .select({ id: matchPlayers.matchId })
    .from(matchPlayers)
    .where(
      and(
        isTheirs,
        sql`${order} < ${[given('playedOn'), given('loggedAt'), given('id')]}`,
        sql`${matchPlayers.sport} = coalesce(${given('sport')}, ${matchPlayers.sport})`,
        sql`${matchPlayers.opponentIds} @> ${given('opponentIds')}`,
        not(matchPlayers.isWithdrawn),
      ),
    )
    .orderBy(...latestFirst)
    .limit(given('limit'));
  return db
    .select(lineColumns)
    .from(matchPlayers)
    .innerJoin(matches, eq(matches.id, matchPlayers.matchId))
    .where(and(isTheirs, inArray(matchPlayers.matchId, pageIds)))
    .orderBy(...latestFirst)
    .prepare('match_lines');
});

/** A player's lines, the latest first; all of them unless a limit is given. */
export function loadLines(
  { db }: Context,
  userId: string,
  { sport, opponentId, cursor, limit }: HistoryFilter & { cursor?: string; limit?: number },
): Promise<Line[]> {
  return linesQuery(db).execute({
    ...(readCursor(cursor, sortKey) ?? { ...AFTER_ALL, id: userId }),
    userId,
    sport: sport ?? null,
    opponentIds: opponentId ? [opponentId] : [],
    limit: limit ?? null,
  });
}

/** A page of a player's matches as that player sees them, without their notes. */
export async function listMatches(
  ctx: Context,
  player: ViewerRef,
  query: HistoryFilter & { cursor?: string } = {},
): Promise<Page<MatchSummary>> {
  const lines = await loadLines(ctx, player.id, { ...query, limit: PAGE_LIMIT });
  const { items, next } = toPage(lines, (line) => ({
    playedOn: line.playedOn,
    loggedAt: line.loggedAt,
    id: line.id,
  }));
  return { items: await toSummaries(ctx, player, items), next };
}

const awaitingQuery = preparedOnce((db) =>
  db
    .select(lineColumns)
    .from(matchPlayers)
    .innerJoin(matches, eq(matches.id, matchPlayers.matchId))
    .where(
      and(
        eq(matchPlayers.userId, given('userId')),
        sql`${matchPlayers.isAwaited}`,
        gt(matches.expiresAt, given('now')),
      ),
    )
    .orderBy(matches.expiresAt)
    .limit(PAGE_SIZE)
    .prepare('matches_awaiting'),
);

/** The matches in which it is this player's turn, the first to expire first. */
export async function listAwaiting(ctx: Context, player: ViewerRef): Promise<MatchSummary[]> {
  const lines = await awaitingQuery(ctx.db).execute({ userId: player.id, now: ctx.now });
  return toSummaries(ctx, player, lines);
}
