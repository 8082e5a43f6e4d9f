import { DONE } from '@core/api/fields';
import { matchesApi } from '@core/api/matches';
import { historyApi } from '@core/api/matchHistory';
import type { Area } from '../area';
import { route, type Route } from '../http/route';
import { confirmMatch, disputeMatch, withdrawMatch } from './answers';
import { loadMatch } from './detail';
import { expireMatches } from './expiry';
import { listAwaiting, listMatches } from './history';
import { editMatch, logMatchOnce, setNote } from './log';
import { listUsualPlayers, loadPrefill, pointsAtStake } from './logAids';
import { loadPlayerRecord } from './playerRecord';
import { reportMatch } from './reportMatch';
import { exportMatches } from './sheet';
import { loadWinRecord } from './winRecords';

const logRoutes: Route[] = [
  route(matchesApi.log, (ctx, { viewer, body }) => logMatchOnce(ctx, viewer, body)),
  route(matchesApi.edit, (ctx, { viewer, params, body }) =>
    editMatch(ctx, viewer, params.id, body),
  ),
  route(matchesApi.usualPlayers, async (ctx, { viewer }) => ({
    items: await listUsualPlayers(ctx, viewer),
  })),
  route(matchesApi.prefill, (ctx, { viewer, query }) => loadPrefill(ctx, viewer, query)),
  route(matchesApi.stakes, async (ctx, { viewer, query }) => ({
    pointsForWin: await pointsAtStake(ctx, viewer, query),
  })),
];

const matchRoutes: Route[] = [
  route(matchesApi.get, (ctx, { viewer, params }) => loadMatch(ctx, viewer, params.id)),
  route(matchesApi.confirm, async (ctx, { viewer, params, body }) => {
    await confirmMatch(ctx, viewer, params.id, body.version);
    return DONE;
  }),
  route(matchesApi.dispute, async (ctx, { viewer, params, body }) => {
    await disputeMatch(ctx, viewer, params.id, body);
    return DONE;
  }),
  route(matchesApi.withdraw, async (ctx, { viewer, params }) => {
    await withdrawMatch(ctx, viewer, params.id);
    return DONE;
  }),
  route(matchesApi.setNote, async (ctx, { viewer, params, body }) => {
    await setNote(ctx, viewer, params.id, body.note);
    return DONE;
  }),
  route(matchesApi.report, async (ctx, { viewer, params, body }) => {
    await reportMatch(ctx, viewer, params.id, body);
    return DONE;
  }),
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
  routes: [...logRoutes, ...matchRoutes, ...historyRoutes],
  sweeps: [expireMatches],
};
