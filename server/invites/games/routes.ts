import { gamesApi } from '@core/api/games';
import { finished } from '../../http/finished';
import { route, type Route } from '../../http/route';
import { listOwnOpenMatches } from '../openMatches';
import { editGame } from './edit';
import { addGuest, removeGuest } from './guests';
import { handOver } from './handOver';
import { addRegular, removeRegular } from './regulars';
import { answerJoinRequest, listRequests, markOut, removePlayer } from './requests';
import { setWeekSkipped } from './skippedWeeks';

export const gameRoutes: Route[] = [
  route(gamesApi.mine, async (ctx, { viewer }) => ({
    items: await listOwnOpenMatches(ctx, viewer),
  })),
  route(gamesApi.edit, (ctx, { viewer, params, body }) =>
    finished(editGame(ctx, viewer, params.id, body)),
  ),
  route(gamesApi.setWeek, (ctx, { viewer, params, body }) =>
    finished(setWeekSkipped(ctx, viewer, params.id, params.day, body.isSkipped)),
  ),
  route(gamesApi.requests, async (ctx, { viewer, params }) => ({
    items: await listRequests(ctx, viewer, params.id),
  })),
  route(gamesApi.answerRequest, (ctx, { viewer, params, body }) =>
    finished(answerJoinRequest(ctx, viewer, params.id, params.playerId, body.answer)),
  ),
  route(gamesApi.removePlayer, (ctx, { viewer, params }) =>
    finished(removePlayer(ctx, viewer, params.id, params.playerId)),
  ),
  route(gamesApi.markOut, (ctx, { viewer, params }) =>
    finished(markOut(ctx, viewer, params.id, params.playerId)),
  ),
  route(gamesApi.handOver, (ctx, { viewer, params, body }) =>
    finished(handOver(ctx, viewer, params.id, body.playerId)),
  ),
  route(gamesApi.addRegular, (ctx, { viewer, params }) =>
    finished(addRegular(ctx, viewer, params.id, params.playerId)),
  ),
  route(gamesApi.removeRegular, (ctx, { viewer, params }) =>
    finished(removeRegular(ctx, viewer, params.id, params.playerId)),
  ),
  route(gamesApi.addGuest, (ctx, { viewer, params, body }) =>
    finished(addGuest(ctx, viewer, params.id, body)),
  ),
  route(gamesApi.removeGuest, (ctx, { viewer, params }) =>
    finished(removeGuest(ctx, viewer, params.id, params.guestId)),
  ),
];
