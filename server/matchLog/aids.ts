/** What makes the log quick to fill in. */
import type { ReplyOf } from '@core/api/endpoint';
import type { Person } from '@core/api/fields';
import type { matchesApi } from '@core/api/matches';
import { playerIdsOf } from '@core/matches';
import { SPORTS, type Sport } from '@core/profile';
import { classOfSide, pointsForWin, type RankClass } from '@core/ranking';
import { otherSide } from '@core/scoring';
import { foldForSearch } from '@core/text';
import { and, desc, eq, inArray, ne, or } from 'drizzle-orm';
import { compact, uniq, uniqBy, without } from 'es-toolkit';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { courtRefColumns, courtVisibleTo } from '../courts/lookup';
import { courts } from '../courts/tables';
import { searchPlayers } from '../players/search';
import { loadPoints } from '../ranking/placings';
import { nameOnly } from '../visibility/people';
import { reachable, requireReach, type Purpose } from '../visibility/reach';
import { connections } from '../visibility/tables';
import { loadLines } from '../matches/history';

const MOST_SUGGESTED = 20;

function peopleInReach(
  { db }: Context,
  viewer: Viewer,
  purpose: Purpose,
  userIds: string[],
): Promise<Person[]> {
  return db
    .select({ id: users.id, name: users.name, photoId: users.photoId })
    .from(users)
    .where(
      and(inArray(users.id, uniq(userIds)), ne(users.id, viewer.id), reachable(viewer, purpose)),
    );
}

/** Opponents and partners of the latest matches, guests too, and then connections. */
export async function listUsualPlayers(ctx: Context, viewer: Viewer): Promise<Person[]> {
  const lines = await loadLines(ctx, viewer.id, { limit: MOST_SUGGESTED });
  const { fromId, toId, status, answeredAt } = connections;
  const pairs = await ctx.db
    .select({ fromId, toId })
    .from(connections)
    .where(and(or(eq(fromId, viewer.id), eq(toId, viewer.id)), eq(status, 'accepted')))
    .orderBy(desc(answeredAt))
    .limit(MOST_SUGGESTED);
  const connectedIds = pairs.flatMap((pair) => [pair.fromId, pair.toId]);
  const people = await peopleInReach(ctx, viewer, 'reply', [
    ...lines.flatMap(({ lineUp }) => playerIdsOf(lineUp)),
    ...connectedIds,
  ]);

  const inReach = new Set([viewer.id, ...people.map(({ id }) => id)]);
  const players = [
    ...lines.flatMap(({ lineUp, side, event }) => {
      // Otherwise an organiser, or someone out of reach, may have written the guests' names.
      const offersGuests = !event && playerIdsOf(lineUp).every((id) => inReach.has(id));
      return [...lineUp[otherSide(side)], ...lineUp[side]].filter(
        (player) => offersGuests || 'userId' in player,
      );
    }),
    ...connectedIds.map((userId) => ({ userId })),
  ];
  const inOrder = players.map((player) =>
    'guest' in player ? nameOnly(player.guest) : people.find(({ id }) => id === player.userId),
  );
  return uniqBy(compact(inOrder), ({ id, name }) => id ?? foldForSearch(name)).slice(
    0,
    MOST_SUGGESTED,
  );
}

/** A match is logged with whoever played it, also someone whose profile lacks that sport. */
export async function findInOtherSports(
  ctx: Context,
  viewer: Viewer,
  { sport, name }: { sport: Sport; name: string },
): Promise<Person[]> {
  const pages = await Promise.all(
    [false, true].flatMap((inNeighbours) =>
      without(SPORTS, sport).map((other) =>
        searchPlayers(ctx, viewer, { sport: other, name, inNeighbours }),
      ),
    ),
  );
  return uniqBy(
    pages.flatMap(({ items }) => items),
    ({ id }) => id,
  );
}

export async function loadPrefill(
  ctx: Context,
  viewer: Viewer,
  { playerIds = [], courtId }: { playerIds?: string[]; courtId?: string },
): Promise<ReplyOf<typeof matchesApi.prefill>> {
  const [court = null] = courtId
    ? await ctx.db
        .select(courtRefColumns)
        .from(courts)
        .where(and(eq(courts.id, courtId), courtVisibleTo(null)))
    : [];
  return { people: await peopleInReach(ctx, viewer, 'record', playerIds), court };
}

export async function pointsAtStake(
  ctx: Context,
  viewer: Viewer,
  { sport, partnerId, opponentIds }: { sport: Sport; partnerId?: string; opponentIds: string[] },
): Promise<number> {
  const ownIds = compact([viewer.id, partnerId]);
  const userIds = [...ownIds, ...opponentIds];
  await requireReach(ctx, viewer, 'record', userIds);
  const discipline = partnerId ? 'doubles' : 'singles';
  const pointsOf = await loadPoints(ctx, { pool: viewer.pool, sport, discipline }, userIds);
  const classOf = (ids: string[]): RankClass => classOfSide(ids.map(pointsOf));
  return pointsForWin(classOf(ownIds), classOf(opponentIds));
}
