/** Logging a match. It comes after the areas of the plans, fixtures and trips that a log is tied to. */
import { matchesApi } from '@core/api/matches';
import type { Area } from '../area';
import { route, type Route } from '../http/route';
import { findInOtherSports, listUsualPlayers, loadPrefill, pointsAtStake } from './aids';
import { editMatch } from './edit';
import { logMatchOnce } from './log';

const routes: Route[] = [
  route(matchesApi.log, (ctx, { viewer, body }) => logMatchOnce(ctx, viewer, body)),
  route(matchesApi.edit, (ctx, { viewer, params, body }) =>
    editMatch(ctx, viewer, params.id, body),
  ),
  route(matchesApi.usualPlayers, async (ctx, { viewer }) => ({
    items: await listUsualPlayers(ctx, viewer),
  })),
  route(matchesApi.playersOfOtherSports, async (ctx, { viewer, query }) => ({
    items: await findInOtherSports(ctx, viewer, query),
  })),
  route(matchesApi.prefill, (ctx, { viewer, query }) => loadPrefill(ctx, viewer, query)),
  route(matchesApi.stakes, async (ctx, { viewer, query }) => ({
    pointsForWin: await pointsAtStake(ctx, viewer, query),
  })),
];

export const matchLogArea: Area = { routes };
