import { drawsApi } from '@core/api/tournamentDraws';
import { entriesApi } from '@core/api/tournamentEntries';
import { tournamentsApi } from '@core/api/tournaments';
import { expect, test } from 'vitest';
import { noticesOf } from '../../support/notices';
import { drawnEvent, guestNames, openEvent } from '../../support/tournaments';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();

async function eventOfThree(changes = {}) {
  const [organiser, ana, bo, cy] = await Promise.all(
    ['Rui Neves', 'Ana Silva', 'Bo Li', 'Cy Dunn'].map((name) => server.addUser({ name })),
  );
  const event = await openEvent(organiser, changes);
  await event.admit(ana, bo, cy);
  return { organiser, ana, bo, cy, event };
}

const heardBy = async (user) => (await noticesOf(user)).join('\n');
const withdraw = (user, params, isWithdrawn = true) =>
  user.call(entriesApi.setWithdrawn, { params, body: { isWithdrawn } });

/** The earlier name in the alphabet wins. */
async function play(event, ...numbers) {
  for (const no of numbers) {
    const { a, b } = (await event.view()).fixtures[no];
    await event.enter(no, a.name < b.name ? '6-0 6-0' : '0-6 0-6');
  }
}

test('a withdrawal names who, and opponents hear of the walkover and of its undoing', async () => {
  const { organiser, ana, bo, event } = await eventOfThree({ format: 'league' });
  await event.draw();
  const entry = await event.entryOf(ana);
  await withdraw(ana, entry);
  expect(await heardBy(organiser)).toContain('Ana Silva withdrew from River Open.');
  expect(await heardBy(bo)).toContain('You have a walkover in River Open');
  expect(await heardBy(ana)).not.toMatch(/walkover|turn up/);
  await withdraw(organiser, entry, false);
  expect(await heardBy(bo)).toContain('your match is on again');
});

test('an organiser who plays hears of the walkover that a withdrawal gives them', async () => {
  const { organiser, ana, event } = await eventOfThree({ format: 'league' });
  await organiser.call(entriesApi.add, {
    params: { id: event.id },
    body: { entrants: [{ players: [{ id: organiser.id }] }] },
  });
  await event.draw();
  await withdraw(ana, await event.entryOf(ana));
  expect(await heardBy(organiser)).toContain('You have a walkover in River Open');
});

test('both sides hear of a walkover that the organiser enters', async () => {
  const { bo, cy, event } = await eventOfThree({ format: 'knockout' });
  await event.draw();
  await event.enter(1, 'W/O');
  expect(await heardBy(cy)).toContain('You have a walkover');
  expect(await heardBy(bo)).toContain('didn’t turn up');
});

test('the third of a group takes a withdrawn winner’s place, and is told', async () => {
  const { organiser, ana, bo, cy, event } = await eventOfThree();
  await event.draw();
  await play(event, 0, 1, 2);
  await withdraw(ana, await event.entryOf(ana));
  expect((await event.view()).fixtures[3]).toMatchObject({
    a: { name: 'Bo Li' },
    b: { name: 'Cy Dunn' },
  });
  expect(await heardBy(cy)).toContain('you go through');
  expect(await heardBy(bo)).toContain('has changed for you');
  expect(await heardBy(cy)).not.toContain('has changed for you');
  await withdraw(organiser, await event.entryOf(ana), false);
  expect(await heardBy(cy)).toContain('has changed for you');
});

test('a place that a played semi-final rests on is kept, and the final decides the title before third place', async () => {
  const organiser = await server.addUser();
  const event = await drawnEvent(organiser, guestNames(6), { groupSize: 3, hasThirdPlace: true });
  await play(event, 0, 1, 2, 3, 4, 5, 7);
  const entry = { id: event.id, entryId: (await event.get()).entries[0].id };
  await withdraw(organiser, entry);
  expect((await event.view()).fixtures[6]).toMatchObject({
    a: { name: 'Guest 1' },
    resultText: 'Walkover',
  });
  await withdraw(organiser, entry, false);

  const champions = async () => (await event.get()).entries.filter(({ isChampion }) => isChampion);
  await play(event, 6, 9);
  expect([(await event.get()).status, await champions()]).toMatchObject([
    'running',
    [{ name: 'Guest 1' }],
  ]);
  await event.enter(9, null);
  expect(await champions()).toEqual([]);
});

test('those whom the draw leaves out are told why, once', async () => {
  const { organiser, event } = await eventOfThree();
  const { params } = event;
  const [asker, invited] = [await server.addUser(), await server.addUser()];
  await asker.call(entriesApi.join, { params, body: {} });
  await organiser.call(entriesApi.add, {
    params,
    body: { entrants: [{ players: [{ id: invited.id }] }] },
  });
  await event.draw();
  await event.draw();
  expect(await heardBy(asker)).toBe(
    'The draw for River Open was made without you, because your request wasn’t answered.',
  );
  expect(await heardBy(invited)).toContain('not everyone in your entry had agreed');
});

test('entrants hear of a new fee, a draw taken back and an early end', async () => {
  const { organiser, ana, event } = await eventOfThree();
  const { params } = event;
  const body = { ...(await event.get()), fee: { amount: 900, currency: 'EUR' } };
  await organiser.call(tournamentsApi.update, { params, body });
  await event.draw();
  await organiser.call(drawsApi.undo, { params });
  await event.draw();
  await organiser.call(tournamentsApi.cutShort, { params, body: { isCutShort: true } });
  for (const news of ['new entry fee', 'was taken back', 'was ended early']) {
    expect(await heardBy(ana)).toContain(news);
  }
});
