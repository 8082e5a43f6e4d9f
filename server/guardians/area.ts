import { guardianApi, youthApi } from '@core/api/guardians';
import type { Area } from '../area';
import { finished } from '../http/finished';
import { route } from '../http/route';
import { activityRoutes } from './activityRoutes';
import { answerAgeCheck, isAgeCheckDue } from './ageCheck';
import { keepBirthdays } from './birthdays';
import { listChildren, loadChild } from './children';
import { approveYouth, disownRequest, nameGuardian, revokeYouth } from './consent';
import { askGuardian, closeEnteredRequests, closeRequest, listRequests } from './requests';

export const guardiansArea: Area = {
  sweeps: [keepBirthdays, closeEnteredRequests],
  routes: [
    ...activityRoutes,
    route(youthApi.nameGuardian, (ctx, { viewer, body }) =>
      finished(nameGuardian(ctx, viewer, body.guardianEmail)),
    ),
    route(youthApi.askGuardian, (ctx, { viewer, body }) =>
      finished(askGuardian(ctx, viewer, body)),
    ),
    route(youthApi.ageCheck, async (ctx, { viewer }) => ({
      isDue: await isAgeCheckDue(ctx, viewer),
    })),
    route(youthApi.answerAgeCheck, (ctx, { viewer, body }) =>
      finished(answerAgeCheck(ctx, viewer, body)),
    ),
    route(guardianApi.dashboard, async (ctx, { viewer }) => ({
      children: await listChildren(ctx, viewer),
      requests: await listRequests(ctx, viewer),
    })),
    route(guardianApi.child, (ctx, { viewer, params }) => loadChild(ctx, viewer, params.id)),
    route(guardianApi.approve, (ctx, { viewer, params }) =>
      finished(approveYouth(ctx, viewer, params.id)),
    ),
    route(guardianApi.revoke, (ctx, { viewer, params }) =>
      finished(revokeYouth(ctx, viewer, params.id)),
    ),
    route(guardianApi.disown, (ctx, { viewer, params }) =>
      finished(disownRequest(ctx, viewer, params.id)),
    ),
    route(guardianApi.closeRequest, (ctx, { viewer, params }) =>
      finished(closeRequest(ctx, viewer, params.id)),
    ),
  ],
};
