/** Results where they meet travel, deletion and growing up. */
import { historyApi } from '@core/api/matchHistory';
import { withdrawUnconfirmedMatches } from '@server/matches/answers';
import { lockPlayers } from '@server/matches/lockPlayers';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { confirm, logWin } from '../../support/matches';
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

test('a deletion and a confirmation take their locks in one order', async () => {
  const [leaver, stayer] = [await server.addUser(), await server.addUser()];
  const id = await logWin(leaver, stayer);
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let confirming;
  await server.act(async (ctx) => {
    await lockPlayers(ctx, [leaver.id]);
    confirming = confirm(stayer, id).catch(({ reason }) => reason);
    await expect
      .poll(() => server.act(async ({ db }) => (await db.execute(waiting)).rowCount))
      .toBe(1);
    // The confirmation waits for the account without holding the match.
    await ctx.db.execute(sql`select from matches where id = ${id} for update nowait`);
    await withdrawUnconfirmedMatches(ctx, leaver.id);
  });
  expect(await confirming).toBe('This match was withdrawn.');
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
