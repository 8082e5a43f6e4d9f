/** An event's fixtures on its players' schedules. */
import { childActivityApi } from '@core/api/childActivity';
import { invitesApi } from '@core/api/invites';
import { fixturePlansApi, scheduleApi } from '@core/api/schedule';
import { drawsApi } from '@core/api/tournamentDraws';
import { entriesApi } from '@core/api/tournamentEntries';
import { tournamentsApi } from '@core/api/tournaments';
import { expect, test } from 'vitest';
import { unseenNotices } from '../../support/contacts';
import { agree, anaAndMarta, answer, scheduleOf, seenBy, withdraw } from '../../support/invites';
import { leagueOf } from '../../support/leagues';
import { serverAt } from '../club/stoppedClock';

const server = await serverAt('2031-03-04T09:00:00Z');
const TONIGHT = '2031-03-04T18:00:00.000Z';
const FRIDAY = '2031-03-07T18:00:00.000Z';
const SUNDAY = '2031-03-09T10:00:00.000Z';

const plannedFor = async (player) => (await player.call(scheduleApi.list)).items;
const timesOf = async (player) => (await plannedFor(player)).map(({ startsAt }) => startsAt);

test('a booked fixture is on its two players’ schedules, in order among their invites', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const rui = await server.addUser();
  const league = await leagueOf(server, [ana, marta, rui]);
  await agree(ana, marta, { startsAt: SUNDAY });
  await agree(ana, marta, { startsAt: TONIGHT });
  await league.book(FRIDAY);

  expect(await timesOf(marta)).toEqual([TONIGHT, FRIDAY, SUNDAY]);
  expect((await plannedFor(ana))[1]).toMatchObject({
    others: [{ id: marta.id }],
    fixture: {
      isBooked: true,
      eventName: 'Winter League',
      venue: 'Riverside Club',
      court: 'Court 2',
    },
  });
  expect(await scheduleOf(rui)).toEqual([]);
});

test('its players are reminded once, and again of a new time', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const league = await leagueOf(server, [ana, marta]);
  async function remindersAt(now) {
    server.clock.set(now);
    await server.sweep();
    return (await unseenNotices(marta)).filter((text) => text.includes('coming up')).length;
  }
  await league.book(TONIGHT);
  expect(await remindersAt('2031-03-04T15:59:00Z')).toBe(0);
  expect(await remindersAt('2031-03-04T16:00:00Z')).toBe(1);
  expect(await remindersAt('2031-03-04T16:01:00Z')).toBe(1);
  await league.book('2031-03-04T19:00:00Z');
  expect(await remindersAt('2031-03-04T17:00:00Z')).toBe(2);
});

const ENDINGS = {
  'a result': (league) => league.enter(league.fixture.no, '6-1 6-1'),
  'a withdrawal': async (league, player) =>
    player.call(entriesApi.setWithdrawn, {
      params: await league.entryOf(player),
      body: { isWithdrawn: true },
    }),
  'an undone draw': ({ organiser, params }) => organiser.call(drawsApi.undo, { params }),
  'an early end': ({ organiser, params }) =>
    organiser.call(tournamentsApi.cutShort, { params, body: { isCutShort: true } }),
  'calling the event off': ({ organiser, params }) =>
    organiser.call(tournamentsApi.remove, { params }),
};

test.each(Object.entries(ENDINGS))(
  '%s takes its booked and its agreed time off the schedule',
  async (_, end) => {
    const [ana, marta] = await anaAndMarta(server);
    const league = await leagueOf(server, [ana, marta]);
    await league.book(FRIDAY);
    await answer(marta, await league.propose(ana, SUNDAY), 'accepted');
    await end(league, marta);
    expect(await scheduleOf(ana)).toEqual([]);
    expect(await unseenNotices(ana)).toContain(
      'After a change in your league, the match that you planned for … is off.',
    );
  },
);

test('a fixture has one time: whichever its players or the organiser set last', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const league = await leagueOf(server, [ana, marta]);
  await league.book(FRIDAY);
  const plan = await league.propose(ana, SUNDAY);
  await expect(league.propose(marta, TONIGHT)).rejects.toMatchObject({ code: 'conflict' });
  expect(await timesOf(marta)).toEqual([FRIDAY]);
  await answer(marta, plan, 'accepted');
  expect(await timesOf(marta)).toEqual([SUNDAY]);
  await withdraw(marta, plan);
  expect(await timesOf(marta)).toEqual([FRIDAY]);

  const second = await league.propose(marta, SUNDAY);
  await answer(ana, second, 'accepted');
  expect(await ana.call(fixturePlansApi.get, { params: league.fixture })).toMatchObject({
    plan: { id: second.id },
  });
  await league.book(TONIGHT);
  expect(await timesOf(ana)).toEqual([TONIGHT]);
});

test('a match that was rained off shows at the time that the organiser then books', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const league = await leagueOf(server, [ana, marta]);
  await answer(marta, await league.propose(ana, TONIGHT), 'accepted');
  server.clock.set('2031-03-05T09:00:00Z');
  await league.book(SUNDAY);
  expect(await timesOf(ana)).toEqual([SUNDAY]);
});

test('a booking moved to or from the next 24 hours is mailed at once', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const league = await leagueOf(server, [ana, marta]);
  await league.book(FRIDAY);
  await league.book(TONIGHT);
  expect((await server.takeMail(ana.email)).subject).toContain('Tuesday 4 March at 18:00');
  await league.book(SUNDAY);
  expect((await server.takeMail(ana.email)).subject).toContain('Sunday 9 March at 10:00');
});

test('only its players arrange a fixture, and its result becomes their plan’s', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const rui = await server.addUser();
  const league = await leagueOf(server, [ana, marta, rui]);
  await expect(league.propose(rui, TONIGHT)).rejects.toMatchObject({ code: 'forbidden' });
  const plan = await league.propose(ana, TONIGHT);
  await answer(marta, plan, 'accepted');
  expect(await rui.call(fixturePlansApi.get, { params: league.fixture })).toEqual({ plan: null });

  server.clock.set('2031-03-06T09:00:00Z');
  expect((await ana.call(scheduleApi.unscored)).items).toMatchObject([{ id: plan.id }]);
  await league.enter(league.fixture.no, '6-1 6-1');
  expect((await ana.call(scheduleApi.unscored)).items).toEqual([]);
  expect((await seenBy(marta, plan)).hasResult).toBe(true);
  expect((await marta.call(invitesApi.results, { params: plan })).items).toMatchObject([
    { opponents: [{ id: ana.id }] },
  ]);
});

test('a child’s fixture reaches their guardian, and none of the organiser’s words reach the child', async () => {
  const child = await server.addYouth();
  const league = await leagueOf(server, [child], { ageBand: 'u16' }, ['Message Me', 'Gil Guest']);
  await league.book(FRIDAY, 'Court 2, message me on 912 345 678');
  const planned = await plannedFor(child);
  expect(planned).toMatchObject([{ others: [{ name: 'M.M.' }], fixture: { court: 'Court 2' } }]);
  expect(JSON.stringify(planned)).not.toMatch(/message/i);
  expect(await child.guardian.call(childActivityApi.schedule, { params: child })).toMatchObject({
    items: [{ startsAt: FRIDAY, fixture: { court: 'Court 2, message me on 912 345 678' } }],
  });
});
