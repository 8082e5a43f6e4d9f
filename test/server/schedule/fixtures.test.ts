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
import { logWin } from '../../support/matches';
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
      'After a change in Winter League, the match that you planned for … is off.',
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

const LATE_CHANGES = {
  'a later time': [(league) => league.book(SUNDAY), 'Sunday 9 March at 10:00'],
  'another court': [(league) => league.book(TONIGHT, 'Court 5'), 'Court 5'],
  'the loss of its time': [(league) => league.book(null), 'no time yet'],
  'a postponed round': [
    async ({ organiser, id, view, fixture }) =>
      organiser.call(drawsApi.setRoundDay, {
        params: { id, round: (await view()).fixtures[fixture.no].round },
        body: { day: '2031-06-01' },
      }),
    'has a new date',
  ],
  'an undone draw': [ENDINGS['an undone draw'], 'Winter League'],
  'an early end': [ENDINGS['an early end'], 'Winter League'],
  'calling the event off': [ENDINGS['calling the event off'], 'off'],
};

test.each(Object.entries(LATE_CHANGES))(
  'a booking for tonight is mailed at once, and then %s',
  async (_, [change, words]) => {
    const [ana, marta] = await anaAndMarta(server);
    const league = await leagueOf(server, [ana, marta]);
    await league.book(FRIDAY);
    await league.book(TONIGHT);
    expect((await server.takeMail(ana.email)).subject).toContain('Tuesday 4 March at 18:00');
    await change(league);
    expect((await server.takeMail(ana.email)).subject).toContain(words);
  },
);

const bookingSeenBy = async (viewer, { params, fixture }) =>
  (await viewer.call(tournamentsApi.get, { params })).draw.bookings.find(
    ({ no }) => no === fixture.no,
  );

test('the event shows an agreed time to its organiser and its players, and to nobody else', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const rui = await server.addUser();
  const league = await leagueOf(server, [ana, marta, rui]);
  await league.book(FRIDAY);
  const plan = await league.propose(ana, SUNDAY);
  const booked = await bookingSeenBy(league.organiser, league);
  expect(booked.startsAt).toMatch('2031-03-07');

  await answer(marta, plan, 'accepted');
  for (const viewer of [league.organiser, ana, marta])
    expect(await bookingSeenBy(viewer, league)).toMatchObject({
      startsAt: SUNDAY,
      court: '',
      isAgreed: true,
    });
  expect(await bookingSeenBy(rui, league)).toEqual(booked);
  await expect(
    league.organiser.call(drawsApi.book, {
      params: league.fixture,
      body: { court: '', start: null, version: booked.bookingVersion },
    }),
  ).rejects.toMatchObject({ code: 'conflict' });
});

test('the organiser gives an agreed time a court, or puts the match back at their own time', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const league = await leagueOf(server, [ana, marta]);
  await league.book(FRIDAY);
  const plan = await league.propose(ana, SUNDAY);
  await answer(marta, plan, 'accepted');
  await league.book(FRIDAY);
  expect(await timesOf(ana)).toEqual([FRIDAY]);

  const second = await league.propose(ana, SUNDAY);
  await answer(marta, second, 'accepted');
  await league.book(SUNDAY, 'Court 5');
  expect(await plannedFor(ana)).toMatchObject([
    { id: second.id, fixture: { venue: 'Riverside Club', court: 'Court 5' } },
  ]);
  expect(await bookingSeenBy(ana, league)).toMatchObject({ court: 'Court 5', isAgreed: true });
});

test('a doubles fixture keeps its one booked time until all four accept another', async () => {
  const [ana, marta, rui, ines] = await Promise.all([1, 2, 3, 4].map(() => server.addUser()));
  const league = await leagueOf(
    server,
    [
      [ana, marta],
      [rui, ines],
    ],
    { discipline: 'doubles' },
    ['Gil Guest / Gus Guest'],
  );
  await league.book(FRIDAY);
  const plan = await league.propose(ana, SUNDAY);
  for (const player of [marta, rui, ines]) {
    expect(await timesOf(ana)).toEqual([FRIDAY]);
    await answer(player, plan, 'accepted');
    await answer(player, plan, 'accepted');
  }
  expect(await timesOf(ana)).toEqual([SUNDAY]);
});

const unscoredOf = async (player) => (await player.call(scheduleApi.unscored)).items;

test('a booked fixture’s score is asked for until it is skipped or entered', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const rui = await server.addUser();
  const league = await leagueOf(server, [ana, marta, rui]);
  await league.book(TONIGHT);
  server.clock.set('2031-03-05T09:00:00Z');
  const asked = await unscoredOf(ana);
  expect(asked).toMatchObject([{ startsAt: TONIGHT, fixture: { isBooked: true } }]);

  const skip = (player) => player.call(scheduleApi.skipScore, { params: asked[0] });
  await expect(skip(rui)).rejects.toMatchObject({ code: 'not_found' });
  await skip(ana);
  await skip(ana);
  expect([await unscoredOf(ana), await unscoredOf(marta)]).toMatchObject([[], [{}]]);
  await league.book('2031-03-05T18:00:00Z');
  expect(await unscoredOf(ana)).toHaveLength(1);
  server.clock.set('2031-03-06T09:00:00Z');
  await league.enter(league.fixture.no, '6-1 6-1');
  expect(await unscoredOf(marta)).toEqual([]);
});

test('nobody is asked for a booked score that only the organiser may enter', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await (await leagueOf(server, [ana, marta], { playersEnterResults: false })).book(TONIGHT);
  expect(await unscoredOf(ana)).toEqual([]);
});

test.each(['booked', 'agreed'])(
  'a log that waits for the organiser ends the question for a time that was %s',
  async (how) => {
    const [ana, marta] = await anaAndMarta(server);
    const league = await leagueOf(server, [ana, marta]);
    if (how === 'booked') await league.book(TONIGHT);
    else await answer(marta, await league.propose(ana, TONIGHT), 'accepted');
    server.clock.set('2031-03-05T21:00:00Z');
    expect(await unscoredOf(marta)).toHaveLength(1);
    await logWin(ana, marta, { playedOn: '2031-03-05', score: '6-1 3-0 ret.', isFixture: true });
    expect(await unscoredOf(marta)).toEqual([]);
  },
);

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
