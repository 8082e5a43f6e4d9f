import { drawsApi } from '@core/api/tournamentDraws';
import { finished } from '../../http/finished';
import { route } from '../../http/route';
import { loadVisible, requireOrganiser } from '../access';
import { setLeaving, startRound, undoRound } from './laterRounds';
import { drawTournament, undoDraw } from './make';
import { setResult } from './results';
import { bookFixture, setRoundDay } from './schedule';
import { seedOrder } from './seeding';

export const drawRoutes = [
  route(drawsApi.preview, async (ctx, { viewer, params }) => {
    const event = requireOrganiser(viewer, await loadVisible(ctx, viewer, params.id));
    return { entryIds: (await seedOrder(ctx, event)).map(({ id }) => id) };
  }),
  route(drawsApi.make, (ctx, { viewer, params, body }) =>
    finished(drawTournament(ctx, viewer, params.id, body?.entryIds)),
  ),
  route(drawsApi.undo, (ctx, { viewer, params }) => finished(undoDraw(ctx, viewer, params.id))),
  route(drawsApi.setResult, (ctx, { viewer, params, body }) =>
    finished(setResult(ctx, viewer, params, body)),
  ),
  route(drawsApi.book, (ctx, { viewer, params, body }) =>
    finished(bookFixture(ctx, viewer, params, body)),
  ),
  route(drawsApi.setRoundDay, (ctx, { viewer, params, body }) =>
    finished(setRoundDay(ctx, viewer, params, body)),
  ),
  route(drawsApi.startRound, (ctx, { viewer, params, body }) =>
    finished(startRound(ctx, viewer, params, body)),
  ),
  route(drawsApi.undoRound, (ctx, { viewer, params }) => finished(undoRound(ctx, viewer, params))),
  route(drawsApi.setLeaving, (ctx, { viewer, params, body }) =>
    finished(setLeaving(ctx, viewer, params, body.isLeaving)),
  ),
];
