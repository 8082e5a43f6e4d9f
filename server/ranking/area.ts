import { rankingApi } from '@core/api/ranking';
import type { Area } from '../area';
import { route } from '../http/route';
import { loadRanking } from './playersRanking';
import { renderPublicRanking } from './publicRanking';
import { loadPointsHistory } from './pointsHistory';

export const rankingArea: Area = {
  routes: [
    route(rankingApi.list, (ctx, { viewer, query }) => loadRanking(ctx, viewer, query)),
    route(rankingApi.pointsHistory, async (ctx, { viewer }) => ({
      items: await loadPointsHistory(ctx, viewer.id),
    })),
    route(rankingApi.publicPage, (ctx, { viewer, params, query }) =>
      renderPublicRanking(ctx, viewer, { ...params, season: query.season }, query.cursor),
    ),
  ],
};
