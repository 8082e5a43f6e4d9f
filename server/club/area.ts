import type { Area } from '../area';
import { eventRoutes } from './events/routes';
import { healthRoutes } from './health/routes';
import { queueDueReviews, reviewMembership } from './membership/review';
import { membershipRoutes } from './membership/routes';
import { leagueFeeRoutes } from './perks/leagueFeeRoutes';
import { perkRoutes } from './perks/routes';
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
  ],
  jobs: [reviewMembership],
  sweeps: [queueDueReviews, forgetPastTrips],
};
