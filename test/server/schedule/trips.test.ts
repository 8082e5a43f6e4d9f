/** What a new invite starts from. */
import { travelApi } from '@core/api/club/travel';
import { invitesApi } from '@core/api/invites';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { addMember } from '../../support/members';
import { serverAt } from '../club/stoppedClock';

const server = await serverAt('2031-03-04T09:00:00Z');
const availability = range(7).map((weekday) => ({ weekday, startHour: 18, endHour: 21 }));

async function travellerAndLocal(firstDay, lastDay) {
  const traveller = await addMember(server, { availability });
  const local = await addMember(server, { availability, cityId: CITIES.tokyo });
  const trip = await traveller.call(travelApi.plan, {
    body: { cityId: CITIES.tokyo, firstDay, lastDay },
  });
  return { traveller, local, trip };
}

const suggested = async (asker, other, cityId) =>
  (await asker.call(invitesApi.suggestions, { query: { playerIds: [other.id], cityId } })).items;

test('an invite between a traveller and a local is in the trip’s city, and within its days', async () => {
  const { traveller, local, trip } = await travellerAndLocal('2031-05-10', '2031-05-11');
  const setupOf = (asker, { id }) => asker.call(invitesApi.setup, { query: { playerId: id } });
  expect((await setupOf(traveller, local)).cities).toMatchObject([
    { name: 'Tokyo', trip },
    { name: 'Lisbon', trip: null },
  ]);
  expect((await setupOf(local, traveller)).cities[0].name).toBe('Tokyo');

  const sixInTokyo = ['2031-05-10T09:00:00.000Z', '2031-05-11T09:00:00.000Z'];
  expect(await suggested(traveller, local, CITIES.tokyo)).toEqual(sixInTokyo);
  expect(await suggested(local, traveller, CITIES.tokyo)).toEqual(sixInTokyo);
});

test('times at home skip the asker’s own trip, and reveal nobody else’s', async () => {
  const { traveller } = await travellerAndLocal('2031-03-04', '2031-03-09');
  const neighbour = await addMember(server, { availability });
  expect((await suggested(traveller, neighbour, CITIES.lisbon))[0]).toBe(
    '2031-03-10T18:00:00.000Z',
  );
  expect((await suggested(neighbour, traveller, CITIES.lisbon))[0]).toBe(
    '2031-03-04T18:00:00.000Z',
  );
});
