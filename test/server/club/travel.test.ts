import { clubApi } from '@core/api/club/membership';
import { profileApi } from '@core/api/profile';
import { travelApi } from '@core/api/club/travel';
import { expect, test } from 'vitest';
import { addBlock } from '../../support/blocks';
import { CITIES } from '../../support/database';
import { addMember } from '../../support/members';
import { addOperator } from '../../support/operators';
import { serverAt } from './stoppedClock';

const server = await serverAt('2027-06-01T09:00:00Z');

const plan = (member, trip) =>
  member.call(travelApi.plan, {
    body: { cityId: CITIES.porto, firstDay: '2027-06-04', lastDay: '2027-06-06', ...trip },
  });
const visitorsFor = async (member) => (await member.call(travelApi.visitors)).items;

test('a traveller sees the city’s members, and shows to them until the last day ends there', async () => {
  const cityId = CITIES.losAngeles;
  const host = await addMember(server, { name: 'Hal Host', cityId });
  await server.addUser({ name: 'Fay Free', cityId });
  await server.addYouth({ cityId });
  const traveller = await addMember(server, { name: 'Tia Traveller' });
  const params = await plan(traveller, { cityId, note: 'Mornings' });

  expect(
    await traveller.call(travelApi.hosts, { params, query: { sport: 'tennis' } }),
  ).toMatchObject({ items: [{ name: 'Hal Host' }], next: null });
  server.clock.set('2027-06-07T06:59:59Z');
  expect(await visitorsFor(host)).toMatchObject([
    { firstDay: '2027-06-04', note: 'Mornings', player: { id: traveller.id } },
  ]);
  server.clock.set('2027-06-07T07:00:00Z');
  expect(await visitorsFor(host)).toEqual([]);
  expect(await traveller.call(travelApi.trips)).toEqual({ items: [] });
});

test('nobody shows as visiting who is hidden, blocked, lapsed or has cancelled', async () => {
  const cityId = CITIES.madrid;
  const host = await addMember(server, { cityId });
  const travellers = await Promise.all([1, 2, 3, 4].map(() => addMember(server)));
  const trips = await Promise.all(travellers.map((traveller) => plan(traveller, { cityId })));
  expect(await visitorsFor(host)).toHaveLength(4);

  const [hidden, blocker, lapsed, homebody] = travellers;
  await hidden.call(profileApi.updatePreferences, { body: { isHidden: true } });
  await addBlock(server, blocker, host);
  await (await addOperator(server)).call(clubApi.withdrawGrant, { params: lapsed });
  await homebody.call(travelApi.cancel, { params: trips[3] });
  expect(await visitorsFor(host)).toEqual([]);
});

test('a trip can be read and cancelled only by its traveller', async () => {
  const params = await plan(await addMember(server), {});
  const other = await addMember(server);
  for (const route of [travelApi.trip, travelApi.hosts, travelApi.cancel])
    await expect(other.call(route, { params, query: { sport: 'tennis' } })).rejects.toMatchObject({
      code: 'not_found',
    });
});

test('trips can’t overlap, except on the day of going from one city to the next', async () => {
  const member = await addMember(server);
  await plan(member, {});
  await expect(plan(member, { cityId: CITIES.tokyo, firstDay: '2027-06-05' })).rejects.toThrow(
    'You’re already in Porto on those days.',
  );
  await plan(member, { cityId: CITIES.tokyo, firstDay: '2027-06-06', lastDay: '2027-06-09' });
  expect((await member.call(travelApi.trips)).items.map(({ city }) => city.name)).toEqual([
    'Porto',
    'Tokyo',
  ]);
});

test.each([
  [{ cityId: CITIES.lisbon }, 'cityId'],
  [{ firstDay: '' }, 'firstDay'],
  [{ lastDay: '2027-06-03' }, 'lastDay'],
  [{ lastDay: '2027-12-01' }, 'lastDay'],
  [{ firstDay: '2027-05-01', lastDay: '2027-05-31' }, 'lastDay'],
  [{ firstDay: '2029-01-01', lastDay: '2029-01-02' }, 'firstDay'],
])('%o is refused at its field', async (trip, field) => {
  await expect(plan(await addMember(server), trip)).rejects.toMatchObject({
    code: 'invalid',
    field,
  });
});

test('someone who moves to the city of their trip is no visitor there', async () => {
  const cityId = CITIES.tokyo;
  const [host, mover] = [await addMember(server, { cityId }), await addMember(server)];
  await plan(mover, { cityId });
  await mover.call(profileApi.update, { body: { cityId } });
  expect((await visitorsFor(host)).map(({ player }) => player.id)).not.toContain(mover.id);
});
