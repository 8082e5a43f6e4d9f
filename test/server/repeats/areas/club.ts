import { clubEventsApi } from '@core/api/club/events';
import { channelApi, groupsApi } from '@core/api/club/groups';
import { healthApi } from '@core/api/club/health';
import { leagueFeeApi } from '@core/api/club/leagueFee';
import { clubApi } from '@core/api/club/membership';
import { perksApi } from '@core/api/club/perks';
import { travelApi } from '@core/api/club/travel';
import { dayIn, daysAfter } from '@core/time';
import { CITIES } from '../../../support/database';
import { storeProof } from '../../../support/members';
import { openEvent } from '../../../support/tournaments';
import { at, REPORT, type Writes } from '../repeater';

const inDays = (days) => daysAfter(dayIn('UTC', new Date()), days);

export const membership: Writes = async ({ server, operator, adult }) => {
  const ana = await adult();
  await ana.call(clubApi.redeem, { body: { proof: storeProof(server) } });
  await operator.call(clubApi.grant, { body: { address: ana.email, months: 2 } });
  await operator.call(clubApi.withdrawGrant, at(ana));
};

export const perks: Writes = async ({ operator, member }) => {
  const body = {
    brand: 'Cordas',
    offer: '20% off',
    details: '',
    code: '',
    website: '',
    lastDay: '',
  };
  const perk = await operator.call(perksApi.publish, { body });
  await operator.call(perksApi.edit, at(perk, { ...body, code: 'LET20' }));
  await operator.call(perksApi.remove, at(perk));

  await operator.call(leagueFeeApi.set, { body: { price: { amount: 4000, currency: 'EUR' } } });
  const league = await openEvent(await member(), { format: 'league' });
  await operator.call(leagueFeeApi.markPaid, at(league, { isPaid: true }));
};

export const events: Writes = async ({ operator, member }) => {
  const ana = await member();
  const when = { day: inDays(5), time: '10:00', cityId: CITIES.lisbon };
  const body = { ...when, title: 'Clinic', about: '', venue: 'Jamor', places: 8 };
  const event = await operator.call(clubEventsApi.publish, { body });
  await ana.call(clubEventsApi.takePlace, at(event));
  await operator.call(clubEventsApi.edit, at(event, { ...body, time: '11:00' }));
  await ana.call(clubEventsApi.giveUpPlace, at(event));
  await operator.call(clubEventsApi.cancel, at(event));
};

export const groups: Writes = async ({ member }) => {
  const [host, ana] = [await member(), await member()];
  const group = await host.call(groupsApi.create, { body: { name: 'Early birds', about: '' } });
  const params = { id: group.id, userId: ana.id };
  await host.call(groupsApi.edit, at(group, { name: 'Night owls', about: '' }));
  await ana.call(groupsApi.join, at(group));
  await ana.call(groupsApi.report, at(group, REPORT));
  await host.call(groupsApi.remove, { params });
  await host.call(groupsApi.readmit, { params });
  await host.call(groupsApi.leave, at(group));
  await ana.call(channelApi.join);
  await ana.call(channelApi.leave);
};

export const travel: Writes = async ({ member }) => {
  const ana = await member();
  const body = { cityId: CITIES.madrid, firstDay: inDays(5), lastDay: inDays(6) };
  await ana.call(travelApi.cancel, at(await ana.call(travelApi.plan, { body })));
};

export const health: Writes = async ({ member }) => {
  const ana = await member();
  await ana.call(healthApi.connect, { body: { storeName: 'Health' } });
  const { consentId } = (await ana.call(healthApi.days)).link;
  const days = [{ day: inDays(-2), steps: 9000, sleepMinutes: 420, workouts: [] }];
  await ana.call(healthApi.sync, { body: { consentId, days } });
  await ana.call(healthApi.disconnect);
};
