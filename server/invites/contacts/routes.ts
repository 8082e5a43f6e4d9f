import { connectionsApi, contactsApi } from '@core/api/contacts';
import { finished } from '../../http/finished';
import { route, type Route } from '../../http/route';
import { loadBadges, markShown } from './badges';
import { listBox } from './boxes';
import { answerRequest, disconnect, loadConnectionState, requestConnection } from './connect';
import { listConnections } from './connectionList';

export const contactRoutes: Route[] = [
  route(contactsApi.badges, (ctx, { viewer }) => loadBadges(ctx, viewer)),
  route(contactsApi.list, (ctx, { viewer, params, query }) =>
    listBox(ctx, viewer, params.box, query.cursor),
  ),
  route(contactsApi.markSeen, (ctx, { viewer, params, body }) =>
    finished(markShown(ctx, viewer, params.box, body.entries)),
  ),
  route(connectionsApi.list, (ctx, { viewer, query }) => listConnections(ctx, viewer, query)),
  route(connectionsApi.get, async (ctx, { viewer, params }) => ({
    tie: await loadConnectionState(ctx, viewer, params.id),
  })),
  route(connectionsApi.request, async (ctx, { viewer, params }) => ({
    tie: await requestConnection(ctx, viewer, params.id),
  })),
  route(connectionsApi.answer, (ctx, { viewer, params, body }) =>
    finished(answerRequest(ctx, viewer, params.id, body.answer)),
  ),
  route(connectionsApi.remove, (ctx, { viewer, params }) =>
    finished(disconnect(ctx, viewer, params.id)),
  ),
];
