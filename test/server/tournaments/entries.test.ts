import { entriesApi } from '@core/api/tournamentEntries';
import { tournamentsApi } from '@core/api/tournaments';
import { readEntrants } from '@core/tournament';
import { encode } from 'iconv-lite';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { addBlock } from '../../support/blocks';
import { CITIES } from '../../support/database';
import { eventForm, openEvent } from '../../support/tournaments';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const [organiser, ana, bo, cy] = await Promise.all(
  ['Rui Neves', 'Ana Silva', 'Bo Li', 'Cy Dunn'].map((name) => server.addUser({ name })),
);
const statesIn = ({ entries }) => entries.map(({ name, state }) => `${name}: ${state}`);
const mine = async (user, { id }) =>
  (await user.call(tournamentsApi.mine, { query: {} })).items.find((item) => item.id === id);

test('a request shows only to the organiser and the asker, who can’t accept it themselves', async () => {
  const event = await openEvent(organiser);
  const join = () => ana.call(entriesApi.join, { params: event.params, body: {} });
  await join();
  await expect(join()).rejects.toThrow('only be entered once');
  const params = await event.entryOf(ana);
  await ana.call(entriesApi.accept, { params });
  expect(statesIn(await event.get())).toEqual(['Ana Silva: asked']);
  expect(statesIn(await event.get(bo))).toEqual([]);

  await organiser.call(entriesApi.accept, { params });
  expect(statesIn(await event.get(bo))).toEqual(['Ana Silva: in']);
  expect(await mine(ana, event)).toMatchObject({ entryState: 'in', entrantCount: 1 });
  await ana.call(entriesApi.remove, { params });
  expect((await event.get()).entrantCount).toBe(0);
});

test('an account holder is only drawn once they have agreed', async () => {
  const event = await openEvent(organiser);
  const entrants = [ana, bo, organiser].map(({ id }) => ({ players: [{ id }] }));
  await organiser.call(entriesApi.add, { params: event.params, body: { entrants } });
  expect((await mine(ana, event)).entryState).toBe('invited');
  await ana.call(entriesApi.accept, { params: await event.entryOf(ana) });
  await organiser.call(entriesApi.accept, { params: await event.entryOf(bo) });
  await event.draw();
  const names = (await event.view()).groups[0].rows.map(({ name }) => name);
  expect(names).toEqual(['Ana Silva', 'Rui Neves']);
  expect((await mine(bo, event)).entryState).toBe(null);
});

test('a pair needs two players, and the partner’s yes', async () => {
  const event = await openEvent(organiser, { discipline: 'doubles' });
  const join = (body) => ana.call(entriesApi.join, { params: event.params, body });
  await expect(join({})).rejects.toThrow('is a pair');
  await expect(join({ partner: { id: ana.id } })).rejects.toThrow('only be entered once');
  await join({ partner: { id: bo.id } });
  const params = await event.entryOf(bo);
  await organiser.call(entriesApi.accept, { params });
  expect(statesIn(await event.get())).toEqual(['Ana Silva / Bo Li: invited']);
  await bo.call(entriesApi.accept, { params });
  expect(statesIn(await event.get())).toEqual(['Ana Silva / Bo Li: in']);
});

test('the last place goes to one of two requests accepted at once', async () => {
  const event = await openEvent(organiser, { places: 2 });
  await event.addGuests(['Guest']);
  const join = (user) => user.call(entriesApi.join, { params: event.params, body: {} });
  await Promise.all([ana, bo].map(join));
  const addresses = await Promise.all([ana, bo].map(event.entryOf));
  const answers = await Promise.all(
    addresses.map((params) => organiser.send(entriesApi.accept, { params })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  await expect(join(cy)).rejects.toThrow('This event is full.');
});

test('a block stops requests and invitations', async () => {
  const [event, pest] = [await openEvent(organiser), await server.addUser()];
  const { params } = event;
  await addBlock(server, organiser, pest);
  await expect(pest.call(entriesApi.join, { params, body: {} })).rejects.toThrow('isn’t taking');
  await expect(
    organiser.call(entriesApi.add, {
      params,
      body: { entrants: [{ players: [{ id: pest.id }] }] },
    }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('the list pages through a city’s open events, without drafts or past ones', async () => {
  const locals = await Promise.all([1, 2].map(() => server.addUser({ cityId: CITIES.porto })));
  const opened = await Promise.all(
    Array.from({ length: 32 }, (_, at) => openEvent(locals[at % 2])),
  );
  await locals[0].call(tournamentsApi.create, { body: eventForm() });
  await openEvent(locals[0], { startDay: '2020-01-01', endDay: '2020-01-02' });
  const list = (query) => locals[0].call(tournamentsApi.list, { query });
  const first = await list({});
  const listed = [...first.items, ...(await list({ cursor: first.next })).items];
  expect(listed.map(({ id }) => id)).toEqual(opened.map(({ id }) => id).sort());
  expect((await list({ sport: 'padel' })).items).toEqual([]);
});

const readFile = (bytes) =>
  organiser.call(entriesApi.readFile, { body: { base64: Buffer.from(bytes).toString('base64') } });

test.each(['utf-8', 'windows-1252', 'utf-16'])(
  'a file in %s keeps its accents',
  async (encoding) => {
    const { text } = await readFile(
      encode('Name;Seed\r\nInês Simões;1\r\nJürgen Weiß;\r\n', encoding),
    );
    expect(readEntrants(text).entrants).toEqual([
      { name: 'Inês Simões', seed: 1 },
      { name: 'Jürgen Weiß' },
    ]);
  },
);

test('a file that isn’t text is refused with what to do', async () => {
  await expect(readFile(readFileSync('assets/favicon.png'))).rejects.toThrow('Save it as CSV');
});
