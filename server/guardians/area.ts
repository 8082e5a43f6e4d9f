import { DONE } from '@core/api/fields';
import { guardianApi, youthApi } from '@core/api/guardians';
import { approveYouth, revokeYouth } from '../accounts/guardianship';
import type { Area } from '../area';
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
    route(youthApi.nameGuardian, async (ctx, { viewer, body }) => {
      await nameGuardian(ctx, viewer, body.guardianEmail);
      return DONE;
    }),
    route(youthApi.askGuardian, async (ctx, { viewer, body }) => {
      await askGuardian(ctx, viewer, body);
      return DONE;
    }),
    route(youthApi.ageCheck, async (ctx, { viewer }) => ({
      isDue: await isAgeCheckDue(ctx, viewer),
    })),
    route(youthApi.answerAgeCheck, async (ctx, { viewer, body }) => {
      await answerAgeCheck(ctx, viewer, body);
      return DONE;
    }),
    route(guardianApi.dashboard, async (ctx, { viewer }) => ({
      children: await listChildren(ctx, viewer),
      requests: await listRequests(ctx, viewer),
    })),
    route(guardianApi.child, (ctx, { viewer, params }) => loadChild(ctx, viewer, params.id)),
    route(guardianApi.approve, async (ctx, { viewer, params }) => {
      await approveYouth(ctx, viewer, params.id);
      return DONE;
    }),
    route(guardianApi.revoke, async (ctx, { viewer, params }) => {
      await revokeYouth(ctx, viewer, params.id);
      await withdrawFromAll(ctx, { id: params.id, pool: 'youth' });
      return DONE;
    }),
    route(guardianApi.disown, async (ctx, { viewer, params }) => {
      await disownRequest(ctx, viewer, params.id);
      return DONE;
    }),
    route(guardianApi.closeRequest, async (ctx, { viewer, params }) => {
      await closeRequest(ctx, viewer, params.id);
      return DONE;
    }),
  ],
};
