import { travelApi } from '@core/api/club/travel';
import { finished } from '../../http/finished';
import { route, type Route } from '../../http/route';
import { listMembersOf, listVisitors } from './people';
import { cancelTrip, listTrips, planTrip, requireTrip } from './trips';

export const travelRoutes: Route[] = [
  route(travelApi.trips, async (ctx, { viewer }) => ({ items: await listTrips(ctx, viewer) })),
  route(travelApi.plan, async (ctx, { viewer, body }) => ({
    id: await planTrip(ctx, viewer, body),
  })),
  route(travelApi.trip, (ctx, { viewer, params }) => requireTrip(ctx, viewer, params.id)),
  route(travelApi.cancel, (ctx, { viewer, params }) =>
    finished(cancelTrip(ctx, viewer, params.id)),
  ),
  route(travelApi.hosts, async (ctx, { viewer, params, query }) => {
    const { city } = await requireTrip(ctx, viewer, params.id);
    return listMembersOf(ctx, viewer, city, query);
  }),
  route(travelApi.visitors, (ctx, { viewer, query }) => listVisitors(ctx, viewer, query.cursor)),
];
