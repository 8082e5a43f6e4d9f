import { connectionsApi, contactsApi } from '@core/api/contacts';
import { DONE } from '@core/api/fields';
import { route, type Route } from '../http/route';
import { loadBadges, markShown } from './badges';
import { listBox } from './boxes';
import { answerRequest, disconnect, loadTie, requestConnection } from './connect';
import { listConnections } from './connectionList';

export const contactRoutes: Route[] = [
  route(contactsApi.badges, (ctx, { viewer }) => loadBadges(ctx, viewer)),
  route(contactsApi.list, (ctx, { viewer, params, query }) =>
    listBox(ctx, viewer, params.box, query.cursor),
  ),
  route(contactsApi.markSeen, async (ctx, { viewer, params, body }) => {
    await markShown(ctx, viewer, params.box, body.entries);
    return DONE;
  }),
  route(connectionsApi.list, (ctx, { viewer, query }) => listConnections(ctx, viewer, query)),
  route(connectionsApi.get, async (ctx, { viewer, params }) => ({
    tie: await loadTie(ctx, viewer, params.id),
  })),
  route(connectionsApi.request, async (ctx, { viewer, params }) => ({
    tie: await requestConnection(ctx, viewer, params.id),
  })),
  route(connectionsApi.answer, async (ctx, { viewer, params, body }) => {
    await answerRequest(ctx, viewer, params.id, body.answer);
    return DONE;
  }),
  route(connectionsApi.remove, async (ctx, { viewer, params }) => {
    await disconnect(ctx, viewer, params.id);
    return DONE;
  }),
];
