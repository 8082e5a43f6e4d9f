import { invitesApi } from '@core/api/invites';
import { scheduleApi } from '@core/api/schedule';
import type { Area } from '../area';
import { route } from '../http/route';
import { loadSchedule } from '../invites/schedule';
import { loadInviteSetup, loadSuggestedTimes } from './setup';

export const scheduleArea: Area = {
  routes: [
    route(invitesApi.setup, (ctx, { viewer, query }) => loadInviteSetup(ctx, viewer, query)),
    route(invitesApi.suggestions, async (ctx, { viewer, query }) => {
      const times = await loadSuggestedTimes(ctx, viewer, query.playerIds ?? [], query.cityId);
      return { items: times.map((time) => time.toISOString()) };
    }),
    route(scheduleApi.list, async (ctx, { viewer }) => ({
      items: await loadSchedule(ctx, viewer),
    })),
  ],
};
