import { careerApi } from '@core/api/club/career';
import { clubApi } from '@core/api/club/membership';
import { clubEventsApi } from '@core/api/club/events';
import { channelApi, groupsApi } from '@core/api/club/groups';
import { healthApi } from '@core/api/club/health';
import { leagueFeeApi } from '@core/api/club/leagueFee';
import { perksApi } from '@core/api/club/perks';
import { pulseApi } from '@core/api/club/pulse';
import { travelApi } from '@core/api/club/travel';
import { randomUUID } from 'node:crypto';
import type { AreaWalk } from '../world';

const MEMBERS_ONLY = [
  clubApi.card,
  perksApi.list,
  perksApi.tournaments,
  clubEventsApi.list,
  clubEventsApi.get,
  clubEventsApi.takePlace,
  clubEventsApi.giveUpPlace,
  ...Object.values(travelApi),
  healthApi.days,
  healthApi.connect,
  healthApi.sync,
  healthApi.ofMatch,
  careerApi.get,
  pulseApi.get,
  ...Object.values(groupsApi),
  ...Object.values(channelApi),
];

const OPERATORS_ONLY = [
  clubApi.grants,
  clubApi.grant,
  clubApi.withdrawGrant,
  perksApi.listAll,
  perksApi.inspect,
  perksApi.publish,
  perksApi.edit,
  perksApi.remove,
  clubEventsApi.listAll,
  clubEventsApi.inspect,
  clubEventsApi.publish,
  clubEventsApi.edit,
  clubEventsApi.cancel,
  ...Object.values(leagueFeeApi),
];

// The gate answers these before it reads the request.
const input = { params: { id: randomUUID(), userId: randomUUID() } };
const forAdults = { access: 'adult', adult: 200, youth: 403 } as const;

export const walk: AreaWalk = async () => [
  { route: clubApi.standing, ...forAdults },
  { route: clubApi.redeem, input: { body: { proof: 'forged' } }, ...forAdults, adult: 400 },
  { route: healthApi.disconnect, ...forAdults },
  {
    route: clubApi.checkCard,
    input: { params: { code: 'guess' } },
    access: 'public',
    adult: 200,
    youth: 200,
  },
  ...MEMBERS_ONLY.map((route) => ({
    route,
    input,
    access: 'member' as const,
    adult: 402,
    youth: 404,
  })),
  ...OPERATORS_ONLY.map((route) => ({
    route,
    input,
    access: 'operator' as const,
    adult: 404,
    youth: 404,
  })),
];
