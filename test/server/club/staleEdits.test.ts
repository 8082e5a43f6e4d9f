import { clubEventsApi } from '@core/api/club/events';
import { groupsApi } from '@core/api/club/groups';
import { perksApi } from '@core/api/club/perks';
import { courtsApi } from '@core/api/courts';
import { expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { addMember } from '../../support/members';
import { addOperator } from '../../support/operators';
import { addCourt, rate, uploadPhoto } from '../courts/anyCourt';
import { serverAt } from './stoppedClock';

const server = await serverAt('2027-06-01T09:00:00Z');
const [operator, member] = [await addOperator(server), await addMember(server)];
const STALE = { code: 'conflict', field: 'version' };

const GROUP = { name: 'Early birds', about: '' };
const PERK = { brand: 'Cordas', offer: '20% off', details: '', code: '', website: '', lastDay: '' };
const EVENT = {
  title: 'Clinic',
  about: '',
  cityId: CITIES.lisbon,
  venue: 'Jamor',
  day: '2027-06-05',
  time: '10:00',
  places: 8,
};

test.each([
  ['group', member, groupsApi.create, groupsApi.get, groupsApi.edit, GROUP, 'about'],
  ['perk', operator, perksApi.publish, perksApi.inspect, perksApi.edit, PERK, 'details'],
  [
    'event',
    operator,
    clubEventsApi.publish,
    clubEventsApi.inspect,
    clubEventsApi.edit,
    EVENT,
    'venue',
  ],
])(
  'a stale form can’t undo a newer edit of its %s',
  async (_, user, create, read, edit, body, field) => {
    const params = { id: (await user.call(create, { body })).id };
    const { version } = await user.call(read, { params });
    await user.call(edit, { params, body: { ...body, [field]: 'Newer', version } });
    await expect(user.call(edit, { params, body: { ...body, version } })).rejects.toMatchObject(
      STALE,
    );
    expect(await user.call(read, { params })).toMatchObject({ [field]: 'Newer' });
  },
);

test('a court’s form goes stale with a new photo, and not with a new rating', async () => {
  const court = await addCourt(member);
  const { params } = court;
  const body = { ...court.body, version: (await member.call(courtsApi.get, { params })).version };
  await rate(operator, court, 4);
  await member.call(courtsApi.update, {
    params,
    body: { ...body, photoIds: [await uploadPhoto(member)] },
  });
  await expect(member.call(courtsApi.update, { params, body })).rejects.toMatchObject(STALE);
});
