import { DONE } from '@core/api/fields';
import { invitesApi } from '@core/api/invites';
import { openMatchesApi } from '@core/api/openMatches';
import type { Area } from '../area';
import { finished } from '../http/finished';
import { route } from '../http/route';
import { loadPlanResults } from '../matches/ofPlan';
import { answerInvite } from './answer';
import { contactRoutes } from './contacts/routes';
import { mailAnswerRoutes } from './games/mailAnswer';
import { gameRoutes } from './games/routes';
import { openDueDates } from './games/series';
import { joinOpenMatch, listOpenMatches, loadInvite, postOpenMatch } from './openMatches';
import { proposeAnotherTime } from './proposals';
import { loadInviteRow } from './load';
import { isParticipant } from './participation';
import { askRegularsAgain, remindPlayers } from './remind';
import { inviteExtraPlayer, sendInvite } from './send';
import { withdrawFromInvite } from './withdraw';

export const invitesArea: Area = {
  sweeps: [remindPlayers, askRegularsAgain, openDueDates],
  routes: [
    ...contactRoutes,
    ...gameRoutes,
    ...mailAnswerRoutes,
    route(invitesApi.send, async (ctx, { viewer, body }) =>
      loadInvite(ctx, viewer, await sendInvite(ctx, viewer, body)),
    ),
    route(invitesApi.get, (ctx, { viewer, params }) => loadInvite(ctx, viewer, params.id)),
    route(invitesApi.results, async (ctx, { viewer, params }) => {
      await loadInviteRow(ctx, params.id, isParticipant(viewer));
      return { items: await loadPlanResults(ctx, viewer, params.id) };
    }),
    route(invitesApi.answer, (ctx, { viewer, params, body }) =>
      finished(answerInvite(ctx, viewer, params.id, body)),
    ),
    route(invitesApi.propose, (ctx, { viewer, params, body }) =>
      finished(proposeAnotherTime(ctx, viewer, params.id, body)),
    ),
    route(invitesApi.addPlayer, (ctx, { viewer, params, body }) =>
      finished(inviteExtraPlayer(ctx, viewer, params.id, body.playerId)),
    ),
    route(invitesApi.withdraw, (ctx, { viewer, params }) =>
      finished(withdrawFromInvite(ctx, viewer, params.id)),
    ),
    route(openMatchesApi.list, (ctx, { viewer, query }) => listOpenMatches(ctx, viewer, query)),
    route(openMatchesApi.post, async (ctx, { viewer, body }) =>
      loadInvite(ctx, viewer, await postOpenMatch(ctx, viewer, body)),
    ),
    route(openMatchesApi.join, async (ctx, { viewer, params, body }) => ({
      ...DONE,
      answer: await joinOpenMatch(ctx, viewer, params.id, body.version),
    })),
  ],
};
