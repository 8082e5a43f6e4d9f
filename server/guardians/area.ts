import { DONE } from '@core/api/fields';
import { guardianApi, youthApi } from '@core/api/guardians';
import { approveYouth, revokeYouth } from '../accounts/guardianship';
import type { Area } from '../area';
import { finished } from '../http/finished';
import { route } from '../http/route';
import { withdrawFromAll } from '../invites/withdraw';
import { activityRoutes } from './activityRoutes';
import { answerAgeCheck, isAgeCheckDue } from './ageCheck';
import { keepBirthdays } from './birthdays';
import { listChildren, loadChild } from './children';
import { disownRequest, nameGuardian } from './consent';
import { askGuardian, closeRequest, listRequests } from './requests';

export const guardiansArea: Area = {
  sweeps: [keepBirthdays],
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
    route(guardianApi.revoke, async (ctx, { viewer, params }) => {
      await revokeYouth(ctx, viewer, params.id);
      await withdrawFromAll(ctx, { id: params.id, pool: 'youth' });
      return DONE;
    }),
    route(guardianApi.disown, (ctx, { viewer, params }) =>
      finished(disownRequest(ctx, viewer, params.id)),
    ),
    route(guardianApi.closeRequest, (ctx, { viewer, params }) =>
      finished(closeRequest(ctx, viewer, params.id)),
    ),
  ],
};
