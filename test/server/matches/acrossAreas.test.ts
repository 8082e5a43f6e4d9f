/** Results where they meet travel, blocks and growing up. */
import { blocksApi } from '@core/api/blocks';
import { historyApi } from '@core/api/matchHistory';
import { expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { confirm, logWin, pointsOf } from '../../support/matches';
import { noticesOf } from '../../support/notices';
import { openEvent } from '../../support/tournaments';
import { serverAt } from '../club/stoppedClock';
import { addCourt } from '../courts/anyCourt';

// The evening of 1 June in Los Angeles, and noon of 2 June in Tokyo.
const server = await serverAt('2027-06-02T03:00:00Z');

const awaitedBy = async (player) => (await player.call(historyApi.awaitingMe)).items;

test('a traveller can log the day that it is where they played', async () => {
  const atHome = { cityId: CITIES.losAngeles };
  const [traveller, friend] = [await server.addUser(atHome), await server.addUser(atHome)];
  const host = await server.addUser({ cityId: CITIES.tokyo });
  const court = await addCourt(host, { cityId: CITIES.tokyo, pin: { lat: 35.69, lng: 139.69 } });
  const log = (opponent, details) =>
    logWin(traveller, opponent, { playedOn: '2027-06-02', ...details }).then(
      () => 'logged',
      ({ field }) => field,
    );
  expect(await log(host, {})).toBe('logged');
  expect(await log(friend, { courtId: court.id })).toBe('logged');
  expect(await log(friend, {})).toBe('playedOn');
  expect(await log(host, { playedOn: '2027-06-03' })).toBe('playedOn');
});

test('a result crosses a block, and no notice of it does', async () => {
  const [pest, blocker] = [await server.addUser(), await server.addUser()];
  await blocker.call(blocksApi.block, { params: { id: pest.id } });
  const id = await logWin(pest, blocker);
  expect(await awaitedBy(blocker)).toMatchObject([{ id }]);
  await confirm(blocker, id);
  expect(await pointsOf([pest, blocker])).toEqual([30, 5]);
  expect([await noticesOf(pest), await noticesOf(blocker)]).toEqual([[], []]);
});

test('a youth event’s result, corrected after both turned 18, offers no adult points', async () => {
  const twin = { birthDate: '2009-06-10' };
  const [one, other] = [await server.addYouth(twin), await server.addYouth(twin)];
  const days = { startDay: '2027-06-02', endDay: '2027-06-02' };
  const event = await openEvent(await server.addUser(), {
    ageBand: 'u18',
    format: 'knockout',
    ...days,
  });
  await event.admit(one, other);
  await event.draw();
  await event.enter(0, '6-3 6-4');
  server.clock.set('2027-06-11T12:00:00Z');
  await server.sweep();
  await event.enter(0, '6-3 6-2');
  expect(await awaitedBy(one)).toEqual([]);
});
