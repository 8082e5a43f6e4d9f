import { accountsApi } from '@core/api/accounts';
import { citiesApi } from '@core/api/cities';
import { travelApi } from '@core/api/club/travel';
import { courtsApi } from '@core/api/courts';
import { invitesApi } from '@core/api/invites';
import { openMatchesApi } from '@core/api/openMatches';
import { playersApi } from '@core/api/players';
import { profileApi } from '@core/api/profile';
import { tournamentsApi } from '@core/api/tournaments';
import { dayIn, daysAfter } from '@core/time';
import { nearestTowns } from '@server/cities/lookup';
import { afterAll, describe, expect, test } from 'vitest';
import { CITIES, TOWNS } from '../../support/database';
import { postOpen } from '../../support/invites';
import { playMatch, playMatches, rankingOf } from '../../support/matches';
import { addMember } from '../../support/members';
import { startTestServer } from '../../support/server';
import { openEvent } from '../../support/tournaments';

const server = await startTestServer();
afterAll(() => server.stop());

const [ana, rui, marta, sara] = await Promise.all(
  [
    { name: 'Ana Silva', cityId: TOWNS.amadora },
    { name: 'Rui Neves', cityId: TOWNS.amadora },
    { name: 'Marta Reis', cityId: CITIES.lisbon },
    { name: 'Sara Reis', cityId: TOWNS.setubal },
    { name: 'Paula Reis', cityId: CITIES.porto },
  ].map(server.addUser),
);
await playMatches(2, ana, rui);
await playMatch(marta, rui);

async function found(contract, query = {}, viewer = ana) {
  const { items } = await viewer.call(contract, { query: { sport: 'tennis', ...query } });
  return items.map(({ name, town }) => `${name}, ${town.name}`).sort();
}

async function ranked(viewer, query = {}) {
  const { items } = await rankingOf(viewer, query);
  return items.map(({ position, player, town }) => [position, player.name, town?.name]);
}

describe('a metro area @nearby', () => {
  test.each(['search', 'radar'])('has one %s, which narrows to my town', async (list) => {
    expect(await found(playersApi[list])).toEqual(['Marta Reis, Lisbon', 'Rui Neves, Amadora']);
    expect(await found(playersApi[list], { onlyMyTown: true })).toEqual(['Rui Neves, Amadora']);
  });

  test('shares open matches and events, each in its host’s town', async () => {
    await Promise.all([rui, marta].flatMap((host) => [postOpen(host), openEvent(host)]));
    for (const list of [openMatchesApi.list, tournamentsApi.list]) {
      const towns = async (viewer, query = {}) =>
        (await viewer.call(list, { query })).items.map(({ town }) => town.name).sort();
      expect(await towns(ana)).toEqual(['Amadora', 'Lisbon']);
      expect(await towns(ana, { onlyMyTown: true })).toEqual(['Amadora']);
      expect(await towns(sara)).toEqual([]);
    }
  });

  test('finds its neighbours’ players by name alone, and no youth', async () => {
    await server.addYouth({ name: 'Yara Reis', cityId: TOWNS.setubal });
    const nearby = (name, viewer = ana) =>
      found(playersApi.search, { inNeighbours: true, name }, viewer);
    expect(await nearby('reis')).toEqual(['Sara Reis, Setúbal']);
    expect(await nearby('reis', sara)).toEqual(['Marta Reis, Lisbon']);
    expect(await nearby(' - ')).toEqual([]);
  });

  test.each([undefined, 2024])(
    'has one table (season %s), whose positions hold in a town',
    async (season) => {
      const rows = [
        [1, 'Ana Silva', 'Amadora'],
        [2, 'Marta Reis', 'Lisbon'],
        [3, 'Rui Neves', 'Amadora'],
      ];
      expect(await ranked(ana, { season })).toEqual(rows);
      expect(await ranked(ana, { season, onlyMyTown: true, from: 'me' })).toEqual([
        rows[0],
        rows[2],
      ]);
    },
  );

  test('doesn’t tell a hidden player’s town', async () => {
    const draft = { cityId: TOWNS.odivelas, sports: ['padel'] };
    const [hidden, other, stranger] = await Promise.all([draft, draft, draft].map(server.addUser));
    await playMatch(hidden, other, { sport: 'padel' });
    await hidden.call(profileApi.updatePreferences, { body: { isHidden: true } });
    const shown = [2, other.name, 'Odivelas'];
    expect(await ranked(stranger, { sport: 'padel' })).toEqual([
      [1, 'Private player', undefined],
      shown,
    ]);
    expect(await ranked(stranger, { sport: 'padel', onlyMyTown: true })).toEqual([shown]);
  });

  test('lists a player’s points and open matches in the town that they move to', async () => {
    const draft = { cityId: TOWNS.odivelas, sports: ['beach-tennis'] };
    const [mover, stayer] = await Promise.all([draft, draft].map(server.addUser));
    const sport = 'beach-tennis';
    await playMatch(mover, stayer, { sport });
    const { id } = await postOpen(mover, { sport });
    await mover.call(profileApi.update, { body: { cityId: TOWNS.amadora } });
    const query = { sport, onlyMyTown: true };
    expect(await ranked(mover, query)).toEqual([[1, mover.name, 'Amadora']]);
    expect(await ranked(stayer, query)).toEqual([[2, stayer.name, 'Odivelas']]);
    expect((await mover.call(openMatchesApi.list, { query })).items).toMatchObject([{ id }]);
    expect((await stayer.call(openMatchesApi.list, { query })).items).toEqual([]);
  });

  test('shows its ranking at any of its towns’ addresses', async () => {
    const pageOf = async (id) => (await fetch(`${server.url}/r/${id}/tennis/singles`)).text();
    expect(await pageOf(TOWNS.amadora)).toMatch(/in Lisbon.*Ana S\..*Marta R\./s);
  });

  test('keeps my town when my profile is saved as it was read', async () => {
    await rui.call(profileApi.update, { body: await rui.call(profileApi.get) });
    expect(await rui.call(accountsApi.me)).toMatchObject({
      city: { id: CITIES.lisbon },
      town: { id: TOWNS.amadora },
    });
  });

  test('is where a trip to one of its towns goes', async () => {
    const [host, guest] = await Promise.all(
      [TOWNS.odivelas, CITIES.madrid].map((cityId) =>
        addMember(server, { cityId, sports: ['padel'] }),
      ),
    );
    const firstDay = daysAfter(dayIn('UTC', new Date()), 5);
    const body = { cityId: TOWNS.amadora, firstDay, lastDay: firstDay };
    await expect(host.call(travelApi.plan, { body })).rejects.toThrow('Lisbon is your own city');
    await guest.call(travelApi.plan, { body });
    await expect(guest.call(travelApi.plan, { body })).rejects.toThrow('already in Lisbon');
    const { items } = await host.call(travelApi.visitors, { query: {} });
    expect(items.map(({ player }) => player.id)).toEqual([guest.id]);
    const { cities } = await guest.call(invitesApi.setup, { query: { cityId: TOWNS.amadora } });
    expect(cities).toMatchObject([{ id: CITIES.lisbon, trip: { firstDay } }]);
  });
});

test('positions get their towns in order, and none at sea', async () => {
  const inAmadora = { lat: 38.754, lng: -9.231 };
  const inOdivelas = { lat: 38.793, lng: -9.184 };
  const towns = await server.act((ctx) =>
    nearestTowns(ctx, [inAmadora, { lat: 30, lng: -40 }, inAmadora, inOdivelas]),
  );
  expect(towns.map((town) => town?.name)).toEqual(['Amadora', undefined, 'Amadora', 'Odivelas']);
});

test('the map of an outer town has the landmarks around that town', async () => {
  const town = await ana.call(citiesApi.nearest, { query: { lat: 38.7, lng: -9.42 } });
  expect(town).toMatchObject({ name: 'Cascais', cityId: CITIES.lisbon });
  const { items } = await ana.call(courtsApi.landmarks, { query: { cityId: town.id } });
  expect(items.map(({ name }) => name)).toContain('Cascais');
});
