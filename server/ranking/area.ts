import type { ReplyOf } from '@core/api/endpoint';
import { notFound } from '@core/api/errors';
import { rankingApi, type RankingQuery } from '@core/api/ranking';
import { toAccount, type Viewer } from '../accounts/viewer';
import type { Area } from '../area';
import type { Context } from '../context';
import { route } from '../http/route';
import { toPerson } from '../visibility/people';
import { moveBands } from './bands';
import { readLadder } from './ladder';
import { loadPlacings } from './placings';
import { renderPublicRanking } from './publicRanking';
import { loadTrails } from './trails';

async function loadRanking(
  ctx: Context,
  viewer: Viewer,
  query: RankingQuery,
): Promise<ReplyOf<typeof rankingApi.list>> {
  const { sport, discipline, band = toAccount(viewer, ctx.now).ageBand } = query;
  const { cityId = viewer.city.id } = query;
  if ((band === 'adult') !== (viewer.pool === 'adult')) throw notFound('ranking');
  if (viewer.pool === 'youth') {
    if (cityId !== viewer.city.id) throw notFound('ranking');
    await moveBands(ctx);
  }

  const mine = (await loadPlacings(ctx, viewer.id)).find(
    (entry) => entry.sport === sport && entry.discipline === discipline,
  );
  const isAroundMe = query.from === 'me' && mine?.band === band && mine.cityId === cityId;
  const page = await readLadder(
    ctx,
    { cityId, band, sport, discipline },
    { ...query, around: isAroundMe ? mine : undefined },
  );
  return {
    ...page,
    mine: mine ?? null,
    items: page.items.map(({ position, points, user }) => ({
      position,
      points,
      player: toPerson(viewer, user),
    })),
  };
}

export const rankingArea: Area = {
  routes: [
    route(rankingApi.list, (ctx, { viewer, query }) => loadRanking(ctx, viewer, query)),
    route(rankingApi.trails, async (ctx, { viewer }) => ({
      items: await loadTrails(ctx, viewer.id),
    })),
    route(rankingApi.publicPage, (ctx, { params, query }) =>
      renderPublicRanking(ctx, params, query.cursor),
    ),
  ],
  sweeps: [moveBands],
};
