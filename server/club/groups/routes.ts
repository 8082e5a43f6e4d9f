import { DONE } from '@core/api/fields';
import { channelApi, groupsApi } from '@core/api/club/groups';
import { finished } from '../../http/finished';
import { route, type Route } from '../../http/route';
import { fileReport } from '../../reports/fileReport';
import { joinChannel, leaveChannel, loadChannel } from './channel';
import { createGroup, editGroup } from './hosting';
import { describeGroup, findGroups, listMyGroups, requireGroup } from './read';
import { readmitMember, removeMember } from './removals';
import { joinGroup, leaveGroup } from './members';

export const groupRoutes: Route[] = [
  route(groupsApi.mine, async (ctx, { viewer }) => ({ items: await listMyGroups(ctx, viewer) })),
  route(groupsApi.find, (ctx, { viewer, query }) => findGroups(ctx, viewer, query)),
  route(groupsApi.create, async (ctx, { viewer, body }) => ({
    id: await createGroup(ctx, viewer, body),
  })),
  route(groupsApi.get, (ctx, { viewer, params }) => describeGroup(ctx, viewer, params.id)),
  route(groupsApi.edit, (ctx, { viewer, params, body }) =>
    finished(editGroup(ctx, viewer, params.id, body)),
  ),
  route(groupsApi.join, (ctx, { viewer, params }) => finished(joinGroup(ctx, viewer, params.id))),
  route(groupsApi.leave, (ctx, { viewer, params }) =>
    finished(leaveGroup(ctx, viewer.id, params.id)),
  ),
  route(groupsApi.remove, (ctx, { viewer, params }) =>
    finished(removeMember(ctx, viewer, params.id, params.userId)),
  ),
  route(groupsApi.readmit, (ctx, { viewer, params }) =>
    finished(readmitMember(ctx, viewer, params.id, params.userId)),
  ),
  route(groupsApi.report, async (ctx, { viewer, params, body }) => {
    const { id, hostId, writerId } = await requireGroup(ctx, viewer, params.id);
    const accusedId = writerId ?? hostId;
    await fileReport(ctx, viewer, { subject: 'group', subjectId: id, accusedId }, body);
    return DONE;
  }),
  route(channelApi.get, (ctx, { viewer }) => loadChannel(ctx, viewer)),
  route(channelApi.join, (ctx, { viewer }) => finished(joinChannel(ctx, viewer))),
  route(channelApi.leave, (ctx, { viewer }) => finished(leaveChannel(ctx, viewer.id))),
];
