import { matchesApi } from '@core/api/matches';
import { historyApi } from '@core/api/matchHistory';
import type { Area } from '../area';
import { finished } from '../http/finished';
import { route, type Route } from '../http/route';
import { confirmMatch, disputeMatch, withdrawMatch } from './answers';
import { loadMatch } from './detail';
import { expireMatches } from './expiry';
import { listAwaiting, listMatches } from './history';
import { setNote } from './lines';
import { loadPlayerRecord } from './playerRecord';
import { reportMatch } from './reportMatch';
import { exportMatches } from './sheet';
import { measureLevelsJob, measureStaleLevels } from './strengths';
import { loadWinRecord } from './winRecords';

const matchRoutes: Route[] = [
  route(matchesApi.get, (ctx, { viewer, params }) => loadMatch(ctx, viewer, params.id)),
  route(matchesApi.confirm, (ctx, { viewer, params, body }) =>
    finished(confirmMatch(ctx, viewer, params.id, body.version)),
  ),
  route(matchesApi.dispute, (ctx, { viewer, params, body }) =>
    finished(disputeMatch(ctx, viewer, params.id, body)),
  ),
  route(matchesApi.withdraw, (ctx, { viewer, params }) =>
    finished(withdrawMatch(ctx, viewer, params.id)),
  ),
  route(matchesApi.setNote, (ctx, { viewer, params, body }) =>
    finished(setNote(ctx, viewer.id, params.id, body.note)),
  ),
  route(matchesApi.report, (ctx, { viewer, params, body }) =>
    finished(reportMatch(ctx, viewer, params.id, body)),
  ),
];

const historyRoutes: Route[] = [
  route(historyApi.list, (ctx, { viewer, query }) => listMatches(ctx, viewer, query)),
  route(historyApi.awaitingMe, async (ctx, { viewer }) => ({
    items: await listAwaiting(ctx, viewer),
  })),
  route(historyApi.record, (ctx, { viewer, query }) => loadWinRecord(ctx, viewer.id, query)),
  route(historyApi.export, (ctx, { viewer, query, reply }) =>
    exportMatches(ctx, viewer, query, reply),
  ),
  route(historyApi.playerRecord, (ctx, { viewer, params }) =>
    loadPlayerRecord(ctx, viewer, params.id),
  ),
];

export const matchesArea: Area = {
  routes: [...matchRoutes, ...historyRoutes],
  jobs: [measureLevelsJob],
  sweeps: [expireMatches, measureStaleLevels],
};
