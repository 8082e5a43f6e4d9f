import { appealsApi } from '@core/api/appeals';
import { courtClaimsApi } from '@core/api/courtClaims';
import type { Endpoint } from '@core/api/endpoint';
import { notFound } from '@core/api/errors';
import { moderationApi, type operatorWrite } from '@core/api/moderation';
import { accountModerationApi } from '@core/api/moderationAccounts';
import { findUserAt, readAddress } from '../accounts/address';
import type { Viewer } from '../accounts/viewer';
import type { Area } from '../area';
import type { Context } from '../context';
import { listMatchesByFirstName } from '../guardians/activity';
import { finished } from '../http/finished';
import { route, type Route } from '../http/route';
import { servePhoto } from '../photos/storage';
import { loadAccountCase } from './accountCase';
import { listActions } from './actionLog';
import { answerAppeal, latestAppeal, listAppeals, sendAppeal } from './appeals';
import { correctBirthDate } from './birthDate';
import { findCourts, handCourtTo, voidMatchOf } from './corrections';
import { approveCourtClaim, declineCourtClaim, listCourtClaims } from './courtClaims';
import { requireVisibleAccount } from './visibleAccounts';
import { countWorkload, listQueue } from './queue';
import { closeReport, loadReportCase, loadReportedPhoto, removeReported } from './reportCase';
import { eraseAccount, reasonForSuspension, restoreAccount, suspendAccount } from './standing';

/** A route that takes an operator's decision about one thing, with their reason. */
function decision(
  contract: Pick<Endpoint, 'path' | 'summary' | 'topics'> & typeof operatorWrite,
  decide: (ctx: Context, operator: Viewer, id: string, note: string) => Promise<void>,
): Route {
  return route(contract, (ctx, { viewer, params, body }) =>
    finished(decide(ctx, viewer, params.id, body.note)),
  );
}

export const moderationArea: Area = {
  routes: [
    route(appealsApi.mine, async (ctx, { viewer }) => ({
      appeal: await latestAppeal(ctx, viewer.id),
      suspendedFor: await reasonForSuspension(ctx, viewer),
    })),
    route(appealsApi.send, (ctx, { viewer, body }) => finished(sendAppeal(ctx, viewer, body.text))),

    route(moderationApi.workload, (ctx, { viewer }) => countWorkload(ctx, viewer)),
    route(moderationApi.queue, (ctx, { viewer, query }) => listQueue(ctx, viewer, query.cursor)),
    route(moderationApi.report, (ctx, { viewer, params }) =>
      loadReportCase(ctx, viewer, params.id),
    ),
    route(moderationApi.reportedPhoto, (ctx, { viewer, params }) =>
      loadReportedPhoto(ctx, viewer, params.id, params.photoId),
    ),
    decision(moderationApi.removeContent, removeReported),
    decision(moderationApi.closeReport, closeReport),
    route(moderationApi.appeals, (ctx, { viewer, query }) =>
      listAppeals(ctx, viewer, query.cursor),
    ),
    route(moderationApi.answerAppeal, (ctx, { viewer, params, body }) =>
      finished(answerAppeal(ctx, viewer, params.id, body)),
    ),
    route(courtClaimsApi.queue, (ctx, { viewer, query }) =>
      listCourtClaims(ctx, viewer, query.cursor),
    ),
    decision(courtClaimsApi.approve, approveCourtClaim),
    decision(courtClaimsApi.decline, declineCourtClaim),
    route(moderationApi.log, (ctx, { viewer, query }) => listActions(ctx, viewer, query)),

    route(accountModerationApi.find, async (ctx, { viewer, body }) => {
      const user = await findUserAt(ctx, readAddress(body.address, viewer.city.country));
      if (!user) throw notFound('account');
      return requireVisibleAccount(ctx, user.id);
    }),
    route(accountModerationApi.account, (ctx, { viewer, params }) =>
      loadAccountCase(ctx, viewer, params.id),
    ),
    route(accountModerationApi.photo, async (ctx, { params, reply }) => {
      const { photoId } = await requireVisibleAccount(ctx, params.id);
      if (!photoId) throw notFound('photo');
      const photo = await servePhoto(ctx, reply, photoId, 'medium');
      reply.header('cache-control', 'no-store');
      return photo;
    }),
    decision(accountModerationApi.suspend, suspendAccount),
    decision(accountModerationApi.restore, restoreAccount),
    route(accountModerationApi.correctBirthDate, (ctx, { viewer, params, body }) =>
      finished(correctBirthDate(ctx, viewer, params.id, body)),
    ),
    route(accountModerationApi.matches, async (ctx, { params, query }) =>
      listMatchesByFirstName(ctx, await requireVisibleAccount(ctx, params.id), query.cursor),
    ),
    route(accountModerationApi.voidMatch, (ctx, { viewer, params: { id, subjectId }, body }) =>
      finished(voidMatchOf(ctx, viewer, { userId: id, subjectId, ...body })),
    ),
    route(accountModerationApi.courts, async (ctx, { query }) => ({
      items: await findCourts(ctx, query.name),
    })),
    route(accountModerationApi.handCourt, (ctx, { viewer, params: { id, subjectId }, body }) =>
      finished(handCourtTo(ctx, viewer, { userId: id, subjectId, ...body })),
    ),
    decision(accountModerationApi.erase, eraseAccount),
  ],
};
