import { drawsApi } from '@core/api/tournamentDraws';
import { entriesApi } from '@core/api/tournamentEntries';
import { tournamentsApi } from '@core/api/tournaments';
import { memberFee } from '@core/tournament';
import { grantMembership } from '@server/club/membership/grants';
import { listLeagueCharges, markLeagueFeePaid, setLeagueFee } from '@server/tournaments/leagueFee';
import { partnerTournaments } from '@server/tournaments/lookup';
import { expect, test } from 'vitest';
import { addMember } from '../../support/members';
import { eventForm, openEvent } from '../../support/tournaments';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const [organiser, free, member] = [
  await server.addUser(),
  await server.addUser(),
  await addMember(server),
];
const euros = (amount) => ({ amount, currency: 'EUR' });

test('a partner event costs members 10% less', async () => {
  const { id } = await openEvent(organiser, { fee: euros(1800), isPartner: true });
  await openEvent(organiser, { fee: euros(1800) });
  const partners = await server.act((ctx) => partnerTournaments(ctx, organiser.city.id));
  expect(partners.map((event) => [event.id, memberFee(event)])).toEqual([[id, euros(1620)]]);
});

test('a league is free until the operator sets a fee; then it is owed at the price shown', async () => {
  const league = { format: 'league' } as const;
  expect((await (await openEvent(organiser, league)).get()).leagueFee).toBe(null);
  await server.act((ctx) => setLeagueFee(ctx, euros(4000)));
  expect((await member.call(tournamentsApi.leagueFee)).quote).toEqual({
    full: euros(4000),
    mine: euros(3000),
  });

  const [full, reduced] = [await openEvent(organiser, league), await openEvent(member, league)];
  await openEvent(organiser);
  await organiser.call(tournamentsApi.create, { body: eventForm(league) });
  await server.act((ctx) => setLeagueFee(ctx, euros(9000)));
  await organiser.call(tournamentsApi.update, { params: full.params, body: eventForm(league) });
  await server.act((ctx) => markLeagueFeePaid(ctx, full.id, true));
  expect((await server.act((ctx) => listLeagueCharges(ctx))).items).toMatchObject([
    { id: reduced.id, owed: euros(3000), isPaid: false },
    { id: full.id, owed: euros(4000), isPaid: true },
  ]);
  expect((await reduced.get(free)).leagueFee).toBe(null);
});

test.each([tournamentsApi.publish, drawsApi.make])(
  'a league drafted before joining the Club has 25 per cent off by $path',
  async (goPublic) => {
    await server.act((ctx) => setLeagueFee(ctx, euros(4000)));
    const joiner = await server.addUser();
    const params = await joiner.call(tournamentsApi.create, {
      body: eventForm({ format: 'league' }),
    });
    const entrants = ['Bo', 'Cy'].map((name) => ({ players: [{ name }] }));
    await joiner.call(entriesApi.add, { params, body: { entrants } });
    const owed = async () => (await joiner.call(tournamentsApi.get, { params })).leagueFee.owed;
    expect(await owed()).toEqual(euros(4000));
    await server.act((ctx) => grantMembership(ctx, joiner.email, 1));
    expect(await owed()).toEqual(euros(3000));
    await joiner.call(goPublic, { params });
    expect(await owed()).toEqual(euros(3000));
  },
);

test('with early access, members see and enter an event 48 hours sooner', async () => {
  const { id, params } = await openEvent(organiser, { hasEarlyAccess: true });
  const sees = async (user) =>
    (await user.call(tournamentsApi.list, { query: {} })).items.some((item) => item.id === id);
  const joins = async (user) => (await user.send(entriesApi.join, { params, body: {} })).status;
  server.clock.advance({ hours: 47, minutes: 50 });
  expect([await sees(member), await joins(member)]).toEqual([true, 200]);
  expect([await sees(free), await joins(free)]).toEqual([false, 404]);
  server.clock.advance({ minutes: 10 });
  expect([await sees(free), await joins(free)]).toEqual([true, 200]);
});
