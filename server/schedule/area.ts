import { invitesApi } from '@core/api/invites';
import { calendarApi, fixturePlansApi, scheduleApi } from '@core/api/schedule';
import type { Area } from '../area';
import { finished } from '../http/finished';
import { route } from '../http/route';
import { loadInvite } from '../invites/openMatches';
import {
  calendarFeed,
  loadCalendarAddress,
  removeCalendarAddress,
  replaceCalendarAddress,
} from './calendar';
import { loadFixturePlan, proposeFixtureTime } from './fixturePlans';
import { loadSchedule } from './loadSchedule';
import { remindOfFixtures } from './remindOfFixtures';
import { loadInviteSetup, loadSuggestedTimes } from './setup';
import { loadUnscored, skipScore } from './unscored';

export const scheduleArea: Area = {
  sweeps: [remindOfFixtures],
  routes: [
    route(invitesApi.setup, (ctx, { viewer, query }) => loadInviteSetup(ctx, viewer, query)),
    route(invitesApi.suggestions, async (ctx, { viewer, query }) => {
      const times = await loadSuggestedTimes(ctx, viewer, query.playerIds ?? [], query.cityId);
      return { items: times.map((time) => time.toISOString()) };
    }),
    route(scheduleApi.list, async (ctx, { viewer }) => ({
      items: await loadSchedule(ctx, viewer),
    })),
    route(scheduleApi.unscored, async (ctx, { viewer }) => ({
      items: await loadUnscored(ctx, viewer),
    })),
    route(scheduleApi.skipScore, (ctx, { viewer, params }) =>
      finished(skipScore(ctx, viewer, params.id)),
    ),
    route(fixturePlansApi.get, async (ctx, { viewer, params }) => ({
      plan: await loadFixturePlan(ctx, viewer, params),
    })),
    route(fixturePlansApi.propose, async (ctx, { viewer, params, body }) =>
      loadInvite(ctx, viewer, await proposeFixtureTime(ctx, viewer, params, body)),
    ),
    route(calendarApi.address, async (ctx, { viewer }) => ({
      url: await loadCalendarAddress(ctx, viewer.id),
    })),
    route(calendarApi.replaceAddress, async (ctx, { viewer }) => ({
      url: await replaceCalendarAddress(ctx, viewer.id),
    })),
    route(calendarApi.removeAddress, async (ctx, { viewer }) => {
      await removeCalendarAddress(ctx, viewer.id);
      return { url: null };
    }),
    route(calendarApi.feed, (ctx, { params }) => calendarFeed(ctx, params.secret)),
  ],
};
