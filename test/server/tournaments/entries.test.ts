import { entriesApi } from '@core/api/tournamentEntries';
import { tournamentsApi } from '@core/api/tournaments';
import { daysAfter } from '@core/time';
import { entryPlayers } from '@server/tournaments/tables';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addBlock } from '../../support/blocks';
import { CITIES } from '../../support/database';
import { eventForm, guestNames, openEvent, textAt } from '../../support/tournaments';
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
  await join();
  const params = await event.entryOf(ana);
  await ana.call(entriesApi.accept, { params });
  expect(statesIn(await event.get())).toEqual(['Ana Silva: asked']);
  expect(statesIn(await event.get(bo))).toEqual([]);

  await organiser.call(entriesApi.accept, { params });
  expect(statesIn(await event.get(bo))).toEqual(['Ana Silva: in']);
  expect(await mine(ana, event)).toMatchObject({ entryState: 'in', entrantCount: 1 });
  await ana.call(entriesApi.remove, { params });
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
  expect((await mine(ana, event)).entryState).toBe('waiting');
  expect((await mine(bo, event)).entryState).toBe('invited');
  await bo.call(entriesApi.accept, { params });
  expect(statesIn(await event.get())).toEqual(['Ana Silva / Bo Li: in']);
  expect((await mine(ana, event)).entryState).toBe('in');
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
  const soon = daysAfter(eventForm().startDay, -8);
  await openEvent(locals[0], { startDay: soon, endDay: soon });
  server.clock.advance({ days: 4 });
  const list = (query) => locals[0].call(tournamentsApi.list, { query });
  const first = await list({});
  const listed = [...first.items, ...(await list({ cursor: first.next })).items];
  expect(listed.map(({ id }) => id)).toEqual(opened.map(({ id }) => id).sort());
  expect((await list({ sport: 'padel' })).items).toEqual([]);
});

test('seeds 5 and 8 stay 5 and 8, and are drawn there', async () => {
  const event = await openEvent(organiser, { format: 'knockout' });
  await event.addGuests(guestNames(8));
  const ids = (await event.get()).entries.map(({ id }) => id);
  const entryIds = [null, null, null, null, ids[0], null, null, ids[1]];
  await organiser.call(entriesApi.setSeeds, { params: event.params, body: { entryIds } });
  await event.draw();
  const { entries, draw } = await event.get();
  expect(entries.flatMap(({ seed }) => seed ?? [])).toEqual([5, 8]);
  expect([draw.entrants[4], draw.entrants[7]]).toEqual(ids.slice(0, 2));
});

test('a phone number is left out of a name, and one stored earlier stays off the public page', async () => {
  const event = await openEvent(organiser);
  await event.addGuests(['Hugo 912 000 111']);
  expect((await event.get()).entries).toMatchObject([{ name: 'Hugo' }]);
  await server.act(({ db }) =>
    db
      .update(entryPlayers)
      .set({ name: 'Hugo 912 000 111' })
      .where(eq(entryPlayers.tournamentId, event.id)),
  );
  expect(await textAt(await event.share())).toContain('<li>Hugo</li>');
});
