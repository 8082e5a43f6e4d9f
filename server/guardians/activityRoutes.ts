import { childActivityApi } from '@core/api/childActivity';
import { DONE } from '@core/api/fields';
import { listYouthChats } from '../chat/oversight';
import { reportMessage } from '../chat/reportMessage';
import { route, type Route } from '../http/route';
import { callOffForChild } from '../invites/callOffForChild';
import { loadSchedule } from '../schedule/loadSchedule';
import {
  listChildAmericanos,
  listChildContacts,
  listChildInvites,
  listMatchesByFirstName,
  readChildChat,
  withFirstNames,
} from './activity';
import { requireChild } from './children';

export const activityRoutes: Route[] = [
  route(childActivityApi.schedule, async (ctx, { viewer, params }) => {
    const agreed = await loadSchedule(ctx, await requireChild(ctx, viewer, params.id));
    return { items: agreed.map(withFirstNames) };
  }),
  route(childActivityApi.callOff, async (ctx, { viewer, params }) => {
    await callOffForChild(ctx, await requireChild(ctx, viewer, params.id), params.inviteId);
    return DONE;
  }),
  route(childActivityApi.invites, async (ctx, { viewer, params, query }) =>
    listChildInvites(ctx, await requireChild(ctx, viewer, params.id), query.cursor),
  ),
  route(childActivityApi.contacts, async (ctx, { viewer, params, query }) =>
    listChildContacts(ctx, await requireChild(ctx, viewer, params.id), query.cursor),
  ),
  route(childActivityApi.matches, async (ctx, { viewer, params, query }) =>
    listMatchesByFirstName(ctx, await requireChild(ctx, viewer, params.id), query.cursor),
  ),
  route(childActivityApi.americanos, async (ctx, { viewer, params, query }) =>
    listChildAmericanos(ctx, await requireChild(ctx, viewer, params.id), query.cursor),
  ),
  route(childActivityApi.chats, async (ctx, { viewer, params, query }) =>
    listYouthChats(ctx, await requireChild(ctx, viewer, params.id), query.cursor),
  ),
  route(childActivityApi.messages, async (ctx, { viewer, params, query }) =>
    readChildChat(ctx, await requireChild(ctx, viewer, params.id), params.threadId, query.cursor),
  ),
  route(childActivityApi.reportMessage, async (ctx, { viewer, params, body }) => {
    const child = await requireChild(ctx, viewer, params.id);
    await reportMessage(ctx, child, params.messageId, body, viewer);
    return DONE;
  }),
];
