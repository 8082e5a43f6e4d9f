import { entriesApi } from '@core/api/tournamentEntries';
import { tournamentsApi } from '@core/api/tournaments';
import { expect, test } from 'vitest';
import { eventForm, openEvent, textAt } from '../../support/tournaments';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const [organiser, stranger] = [await server.addUser({ name: 'Rui Neves' }), await server.addUser()];
const tiago = await server.addYouth({ name: 'Tiago Matos' });
const lena = await server.addYouth({ name: 'Lena Braun', age: 13 });
const junior = await openEvent(organiser, { ageBand: 'u16', about: 'Ring me on 912 345 678' });
const senior = await openEvent(organiser, { name: 'Senior Cup' });
await junior.admit(tiago, lena);
await junior.addGuests(['Kim Guest']);

const namesFor = async (viewer) => (await junior.get(viewer)).entries.map(({ name }) => name);
const listedFor = async (viewer, pool) =>
  (await viewer.call(tournamentsApi.list, { query: { pool } })).items.map(({ id }) => id);

test('each pool lists its own events, and guardians may list youth ones', async () => {
  expect(await listedFor(tiago)).toEqual([junior.id]);
  expect(await listedFor(tiago, 'adult')).toEqual([]);
  expect(await listedFor(stranger, 'youth')).toEqual([]);
  expect(await listedFor(tiago.guardian, 'youth')).toEqual([junior.id]);
  await expect(senior.get(tiago)).rejects.toMatchObject({ code: 'not_found' });
  await expect(junior.get(stranger)).rejects.toMatchObject({ code: 'not_found' });
});

test('adults get no child’s account, and only the names that they need', async () => {
  expect(await namesFor(organiser)).toEqual(['Tiago Matos', 'Lena Braun', 'Kim Guest']);
  expect(await namesFor(tiago.guardian)).toEqual(['Tiago Matos', 'L.B.', 'K.G.']);
  expect(JSON.stringify(await junior.get())).not.toContain(tiago.id);
  const page = await textAt(await junior.share());
  expect(page).toContain('T.M.');
  expect(page).toContain('K.G.');
  expect(page).not.toMatch(/Tiago|Kim|912 345/);
});

test('a youth gets nothing by which to reach the organiser', async () => {
  expect(JSON.stringify(await junior.get(tiago))).not.toMatch(
    new RegExp(`Rui|desk@|912 345|${organiser.id}`),
  );
});

test('only their own guardian enters a child, and only one who is young enough', async () => {
  const older = await server.addYouth({ age: 17 });
  const { params } = await openEvent(organiser, { ageBand: 'u16' });
  const child = ({ id, name }) => ({ child: { id, name } });
  const attempts = [
    [tiago, entriesApi.join, { params, body: {} }, 403],
    [tiago, tournamentsApi.create, { body: eventForm() }, 403],
    [lena.guardian, entriesApi.join, { params, body: child(tiago) }, 400],
    [older.guardian, entriesApi.join, { params, body: child(older) }, 400],
    [organiser, entriesApi.join, { params, body: {} }, 400],
    [
      organiser,
      entriesApi.add,
      { params, body: { entrants: [{ players: [{ id: tiago.id }] }] } },
      403,
    ],
    [
      organiser,
      entriesApi.add,
      { params: senior.params, body: { entrants: [{ players: [{ id: tiago.id }] }] } },
      404,
    ],
    [tiago.guardian, entriesApi.join, { params: senior.params, body: child(tiago) }, 400],
    [organiser, tournamentsApi.update, { params: junior.params, body: eventForm() }, 409],
  ];
  for (const [caller, route, input, status] of attempts) {
    expect((await caller.send(route, input)).status, JSON.stringify(input)).toBe(status);
  }
});

test('two guardians who name each other’s child make one pair', async () => {
  const event = await openEvent(organiser, { ageBand: 'u16', discipline: 'doubles' });
  const enter = ({ id, name, guardian }, partner) =>
    guardian.call(entriesApi.join, {
      params: event.params,
      body: { child: { id, name }, partner },
    });
  await enter(tiago, { name: 'lena braun' });
  await enter(lena, { name: 'Tiago Matos' });
  expect((await event.get()).entries).toMatchObject([
    { name: 'Tiago Matos / Lena Braun', players: [{ isGuest: false }, { isGuest: false }] },
  ]);
});
