import { DONE } from '@core/api/fields';
import { channelApi, groupsApi } from '@core/api/groups';
import { route, type Route } from '../../http/route';
import { fileReport } from '../../reports/fileReport';
import { joinChannel, leaveChannel, loadChannel } from './channel';
import { createGroup, editGroup } from './hosting';
import { describeGroup, findGroups, listMyGroups, requireGroup } from './read';
import { joinGroup, leaveGroup } from './seats';

export const groupRoutes: Route[] = [
  route(groupsApi.mine, async (ctx, { viewer }) => ({ items: await listMyGroups(ctx, viewer) })),
  route(groupsApi.find, (ctx, { viewer, query }) => findGroups(ctx, viewer, query)),
  route(groupsApi.create, async (ctx, { viewer, body }) => ({
    id: await createGroup(ctx, viewer, body),
  })),
  route(groupsApi.get, (ctx, { viewer, params }) => describeGroup(ctx, viewer, params.id)),
  route(groupsApi.edit, async (ctx, { viewer, params, body }) => {
    await editGroup(ctx, viewer, params.id, body);
    return DONE;
  }),
  route(groupsApi.join, async (ctx, { viewer, params }) => {
    await joinGroup(ctx, viewer, params.id);
    return DONE;
  }),
  route(groupsApi.leave, async (ctx, { viewer, params }) => {
    await leaveGroup(ctx, viewer.id, params.id);
    return DONE;
  }),
  route(groupsApi.report, async (ctx, { viewer, params, body }) => {
    const { id, hostId, name, about } = await requireGroup(ctx, viewer, params.id);
    await fileReport(
      ctx,
      viewer,
      { subject: 'group', subjectId: id, accusedId: hostId, excerpt: `${name}\n${about}`.trim() },
      body,
    );
    return DONE;
  }),
  route(channelApi.get, (ctx, { viewer }) => loadChannel(ctx, viewer)),
  route(channelApi.join, async (ctx, { viewer }) => {
    await joinChannel(ctx, viewer);
    return DONE;
  }),
  route(channelApi.leave, async (ctx, { viewer }) => {
    await leaveChannel(ctx, viewer.id);
    return DONE;
  }),
];
