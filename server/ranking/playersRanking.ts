/** A city's ranking as one of its players sees it. */
import type { ReplyOf } from '@core/api/endpoint';
import { notFound } from '@core/api/errors';
import type { rankingApi, RankingQuery } from '@core/api/ranking';
import { t } from '@core/language';
import { and, inArray, not } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { toAccount, type Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { nameOnly, toPerson } from '../visibility/people';
import { reachable } from '../visibility/reach';
import { loadPlacings } from './placings';
import { readRankingRows, type RankingRow } from './rankingRows';
import { ALL_TIME } from './tables';

/** A hidden player keeps their place, and only their contacts see who holds it. */
async function hiddenFrom({ db }: Context, viewer: Viewer, rows: RankingRow[]): Promise<string[]> {
  const hiddenIds = rows.filter(({ user }) => user.isHidden).map(({ userId }) => userId);
  if (hiddenIds.length === 0) return [];
  const strangers = await db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, hiddenIds), not(reachable(viewer, 'approach'))));
  return strangers.map(({ id }) => id);
}

export async function loadRanking(
  ctx: Context,
  viewer: Viewer,
  query: RankingQuery,
): Promise<ReplyOf<typeof rankingApi.list>> {
  const { sport, discipline, season = ALL_TIME, band = toAccount(viewer, ctx.now).ageBand } = query;
  if ((band === 'adult') !== (viewer.pool === 'adult')) throw notFound('ranking');

  const mine = (await loadPlacings(ctx, viewer.id, season)).find(
    (entry) => entry.sport === sport && entry.discipline === discipline,
  );
  const page = await readRankingRows(
    ctx,
    { cityId: viewer.city.id, band, sport, discipline, season },
    {
      ...query,
      around: query.from === 'me' && mine?.band === band ? mine : undefined,
      inTownOf: query.onlyMyTown ? viewer : undefined,
    },
  );
  const hiddenIds = await hiddenFrom(ctx, viewer, page.items);
  return {
    ...page,
    mine: mine ?? null,
    items: page.items.map(({ position, points, won, lost, user, town }) => {
      const player = hiddenIds.includes(user.id)
        ? nameOnly(t('Private player'))
        : toPerson(viewer, user);
      return { position, points, won, lost, player, town: player.id ? town : null };
    }),
  };
}
