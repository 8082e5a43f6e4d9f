import { DONE } from '@core/api/fields';
import { mirrorApi } from '@core/api/mirror';
import type { Area } from '../area';
import { route } from '../http/route';
import { listSessions, loadSession, removeSession, saveSession } from './sessions';

export const mirrorArea: Area = {
  routes: [
    route(mirrorApi.list, (ctx, { viewer, query }) => listSessions(ctx, viewer.id, query.cursor)),
    route(mirrorApi.get, (ctx, { viewer, params }) => loadSession(ctx, viewer.id, params.id)),
    route(mirrorApi.save, async (ctx, { viewer, params, body }) => {
      await saveSession(ctx, viewer.id, params.id, body);
      return DONE;
    }),
    route(mirrorApi.remove, async (ctx, { viewer, params }) => {
      await removeSession(ctx, viewer.id, params.id);
      return DONE;
    }),
  ],
};
