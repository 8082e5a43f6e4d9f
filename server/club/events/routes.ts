import { clubEventsApi } from '@core/api/club/events';
import { DONE } from '@core/api/fields';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { finished } from '../../http/finished';
import { route, type Route } from '../../http/route';
import type { PlainActionKind } from '../../reports/actionKinds';
import { recordAction } from '../../reports/recordAction';
import { listComingEvents, listMyEvents, listPastEvents, loadEvent } from './list';
import { giveUpPlace, takePlace } from './places';
import { cancelEvent, editEvent, publishEvent } from './publish';

function log(
  ctx: Context,
  operator: Viewer,
  kind: PlainActionKind,
  subjectId: string,
  title: string,
): Promise<void> {
  return recordAction(ctx, operator, {
    kind,
    subjectId,
    note: title,
  });
}

export const eventRoutes: Route[] = [
  route(clubEventsApi.list, (ctx, { viewer, query }) => listMyEvents(ctx, viewer, query.cursor)),
  route(clubEventsApi.get, (ctx, { viewer, params }) =>
    loadEvent(ctx, viewer, params.id, 'inReach'),
  ),
  route(clubEventsApi.takePlace, (ctx, { viewer, params }) =>
    finished(takePlace(ctx, viewer.id, params.id)),
  ),
  route(clubEventsApi.giveUpPlace, (ctx, { viewer, params }) =>
    finished(giveUpPlace(ctx, viewer.id, params.id)),
  ),
  route(clubEventsApi.listAll, (ctx, { viewer, query }) =>
    (query.when === 'past' ? listPastEvents : listComingEvents)(ctx, viewer, query.cursor),
  ),
  route(clubEventsApi.inspect, (ctx, { viewer, params }) =>
    loadEvent(ctx, viewer, params.id, 'all'),
  ),
  route(clubEventsApi.publish, async (ctx, { viewer, body }) => {
    const id = await publishEvent(ctx, body);
    await log(ctx, viewer, 'clubEventPublished', id, body.title);
    return { id };
  }),
  route(clubEventsApi.edit, async (ctx, { viewer, params, body }) => {
    await editEvent(ctx, params.id, body);
    await log(ctx, viewer, 'clubEventChanged', params.id, body.title);
    return DONE;
  }),
  route(clubEventsApi.cancel, async (ctx, { viewer, params }) =>
    finished(log(ctx, viewer, 'clubEventCancelled', params.id, await cancelEvent(ctx, params.id))),
  ),
];
