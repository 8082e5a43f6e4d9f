import { DONE } from '@core/api/fields';
import { invitesApi, openMatchesApi } from '@core/api/invites';
import { scheduleApi } from '@core/api/schedule';
import type { Area } from '../area';
import { route } from '../http/route';
import { answerInvite, proposeAnotherTime } from './answer';
import { contactRoutes } from './contactRoutes';
import { joinOpenMatch, listOpenMatches, loadInvite, postOpenMatch } from './openMatches';
import { remindPlayers } from './remind';
import { loadSchedule } from './schedule';
import { inviteExtraPlayer, sendInvite } from './send';
import { loadInviteSetup, loadSuggestedTimes } from './setup';
import { loadUnscored, skipScore } from './unscored';
import { withdrawFromInvite } from './withdraw';

export const invitesArea: Area = {
  sweeps: [remindPlayers],
  routes: [
    ...contactRoutes,
    route(invitesApi.setup, (ctx, { viewer, query }) => loadInviteSetup(ctx, viewer, query)),
    route(invitesApi.suggestions, async (ctx, { viewer, query }) => {
      const times = await loadSuggestedTimes(ctx, viewer, query.playerIds ?? [], query.cityId);
      return { items: times.map((time) => time.toISOString()) };
    }),
    route(invitesApi.send, async (ctx, { viewer, body }) =>
      loadInvite(ctx, viewer, await sendInvite(ctx, viewer, body)),
    ),
    route(invitesApi.get, (ctx, { viewer, params }) => loadInvite(ctx, viewer, params.id)),
    route(invitesApi.answer, async (ctx, { viewer, params, body }) => {
      await answerInvite(ctx, viewer, params.id, body);
      return DONE;
    }),
    route(invitesApi.propose, async (ctx, { viewer, params, body }) => {
      await proposeAnotherTime(ctx, viewer, params.id, body);
      return DONE;
    }),
    route(invitesApi.addPlayer, async (ctx, { viewer, params, body }) => {
      await inviteExtraPlayer(ctx, viewer, params.id, body.playerId);
      return DONE;
    }),
    route(invitesApi.withdraw, async (ctx, { viewer, params }) => {
      await withdrawFromInvite(ctx, viewer, params.id);
      return DONE;
    }),
    route(openMatchesApi.list, (ctx, { viewer, query }) => listOpenMatches(ctx, viewer, query)),
    route(openMatchesApi.post, async (ctx, { viewer, body }) =>
      loadInvite(ctx, viewer, await postOpenMatch(ctx, viewer, body)),
    ),
    route(openMatchesApi.join, async (ctx, { viewer, params, body }) => {
      await joinOpenMatch(ctx, viewer, params.id, body.version);
      return DONE;
    }),
    route(scheduleApi.list, async (ctx, { viewer }) => ({
      items: await loadSchedule(ctx, viewer),
    })),
    route(scheduleApi.unscored, async (ctx, { viewer }) => ({
      items: await loadUnscored(ctx, viewer),
    })),
    route(scheduleApi.skipScore, async (ctx, { viewer, params }) => {
      await skipScore(ctx, viewer, params.id);
      return DONE;
    }),
  ],
};
