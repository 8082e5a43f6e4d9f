import { careerApi } from '@core/api/club/career';
import { pulseApi } from '@core/api/club/pulse';
import type { Area } from '../area';
import { route } from '../http/route';
import { loadCareer } from './career/loadCareer';
import { eventRoutes } from './events/routes';
import { groupRoutes } from './groups/routes';
import { healthRoutes } from './health/routes';
import { queueDueReviews, reviewMembership } from './membership/review';
import { membershipRoutes } from './membership/routes';
import { leagueFeeRoutes } from './perks/leagueFeeRoutes';
import { perkRoutes } from './perks/routes';
import { loadPulse } from './pulse';
import { travelRoutes } from './travel/routes';
import { forgetPastTrips } from './travel/trips';

export const clubArea: Area = {
  routes: [
    ...membershipRoutes,
    ...perkRoutes,
    ...leagueFeeRoutes,
    ...eventRoutes,
    ...travelRoutes,
    ...healthRoutes,
    ...groupRoutes,
    route(careerApi.get, (ctx, { viewer, query }) => loadCareer(ctx, viewer, query)),
    route(pulseApi.get, (ctx, { viewer }) => loadPulse(ctx, viewer.city)),
  ],
  jobs: [reviewMembership],
  sweeps: [queueDueReviews, forgetPastTrips],
};
