import { DONE } from '@core/api/fields';
import { playersApi } from '@core/api/players';
import type { Area } from '../area';
import { route } from '../http/route';
import { fileReport } from '../reports/fileReport';
import { loadPlayer } from './loadPlayer';
import { profileRoutes } from './profileRoutes';
import { loadRadar } from './radar';
import { searchPlayers } from './search';

export const playersArea: Area = {
  routes: [
    ...profileRoutes,
    route(playersApi.search, (ctx, { viewer, query }) => searchPlayers(ctx, viewer, query)),
    route(playersApi.radar, (ctx, { viewer, query }) => loadRadar(ctx, viewer, query.sport, query)),
    route(playersApi.profile, (ctx, { viewer, params }) =>
      loadPlayer(ctx, viewer, 'approach', params.id),
    ),
    route(playersApi.report, async (ctx, { viewer, params, body }) => {
      // A block must not shield anyone from a report.
      const { id } = await loadPlayer(ctx, viewer, 'record', params.id);
      await fileReport(ctx, viewer, { subject: 'player', subjectId: id, accusedId: id }, body);
      return DONE;
    }),
  ],
};
