import { fixturePlansApi } from '@core/api/schedule';
import { drawsApi } from '@core/api/tournamentDraws';
import { entriesApi } from '@core/api/tournamentEntries';
import { tournamentsApi } from '@core/api/tournaments';
import { beforeEach, expect, test } from 'vitest';
import { nextRoundInput, playRound, startNextRound } from '../../support/boxes';
import { noticesOf } from '../../support/notices';
import { drawnEvent, guestNames, openEvent, textAt } from '../../support/tournaments';
import { serverAt } from '../club/stoppedClock';

const START = '2027-03-01T10:00:00Z';
const server = await serverAt(START);
beforeEach(() => server.clock.set(new Date(START)));

const DAYS = { startDay: '2027-03-01', endDay: '2027-03-01' };

/** Box 1 is Ana, Bo and Cy; Box 2 is Di, Ed and Flo. */
async function boxLeague() {
  const [organiser, ana, bo] = await Promise.all(
    ['Rui Neves', 'Ana Silva', 'Bo Li'].map((name) => server.addUser({ name })),
  );
  const event = await openEvent(organiser, {
    ...DAYS,
    format: 'boxes',
    groupSize: 3,
    daysPerRound: 30,
    places: 7,
  });
  await event.admit(ana, bo);
  await event.addGuests(['Cy', 'Di', 'Ed', 'Flo']);
  await event.draw();
  return { organiser, ana, bo, event };
}

const namesIn = ({ groups }) => groups.map(({ rows }) => rows.map(({ name }) => name).join(', '));
const heardBy = async (user) => (await noticesOf(user)).join('\n');
const leave = async (event, user) =>
  user.call(drawsApi.setLeaving, { params: await event.entryOf(user), body: { isLeaving: true } });

test('the next round moves people, lets a leaver go and a newcomer in, and can be taken back', async () => {
  const { organiser, ana, bo, event } = await boxLeague();
  const gil = await server.addUser({ name: 'Gil Sá' });
  await playRound(event);
  await leave(event, ana);
  const stale = await nextRoundInput(event);
  await event.admit(gil);
  await expect(organiser.call(drawsApi.startRound, stale)).rejects.toThrow(/entrants have changed/);

  const before = await event.get();
  await startNextRound(organiser, event);
  await expect(organiser.call(drawsApi.startRound, stale)).rejects.toThrow(/started already/);
  const view = await event.view();
  expect(namesIn(view)).toEqual(['Bo Li, Di, Cy', 'Ed, Flo, Gil Sá']);
  expect(namesIn(view.pastRounds[0])).toEqual(['Ana Silva, Bo Li, Cy', 'Di, Ed, Flo']);
  expect(await event.get()).toMatchObject({
    status: 'running',
    entrantCount: 6,
    endDay: '2027-04-29',
  });
  expect(await heardBy(gil)).toContain('Round 2 of River Open has started.');
  expect(await heardBy(ana)).toContain('has started without you');
  expect(await organiser.call(tournamentsApi.resultsSheet, event)).toMatch(/Round 2\W+Box 2/);
  const page = await textAt(await event.share());
  expect(page).toContain('Box 2');
  expect(page).not.toMatch(/Group [A-D]/);

  await organiser.call(drawsApi.undoRound, { params: stale.params });
  expect(await event.get()).toMatchObject({
    entries: before.entries,
    draw: { ...before.draw, bookings: expect.anything() },
  });
  expect(await heardBy(bo)).toContain('Round 2 of River Open was taken back.');

  await startNextRound(organiser, event);
  await event.addGuests(['Hu']);
  await event.enter(6, '6-0 6-0');
  await expect(organiser.call(drawsApi.undoRound, { params: stale.params })).rejects.toThrow(
    /without results/,
  );
  await organiser.call(tournamentsApi.cutShort, {
    params: event.params,
    body: { isCutShort: true },
  });
  expect((await event.get()).entries.filter(({ isChampion }) => isChampion)).toMatchObject([
    { name: view.fixtures[6].a.name },
  ]);
  await expect(event.addGuests(['Ivo'])).rejects.toThrow(/entries can’t change/);
});

test('a match that its round closes on is called off, and its result can still be entered', async () => {
  const { organiser, ana, bo, event } = await boxLeague();
  const { no } = (await event.view()).fixtures.find(
    ({ a, b }) => a.name + b.name === 'Ana SilvaBo Li',
  );
  const proposal = { params: { id: event.id, no }, body: { startsAt: '2027-03-20T10:00:00Z' } };
  await ana.call(fixturePlansApi.propose, proposal);
  await startNextRound(organiser, event);
  expect(await heardBy(bo)).toContain('is off');
  expect((await event.view()).fixtures[no]).toMatchObject({
    state: 'lapsed',
    resultText: 'Not played',
  });
  await expect(ana.call(fixturePlansApi.propose, proposal)).rejects.toThrow(/already settled/);
  await event.enter(no, '0-6 0-6');
  expect(namesIn((await event.view()).pastRounds[0])[0]).toMatch(/^Bo Li/);
});

test('players are reminded a week and two days before the deadline, and the organiser after it', async () => {
  const { organiser, ana, event } = await boxLeague();
  async function remindersAt(time: string, user = ana) {
    server.clock.set(new Date(time));
    await server.sweep();
    return (await noticesOf(user)).filter((text) =>
      /to play in .* by|past its last day/.test(text),
    );
  }
  expect(await remindersAt('2027-03-23T08:00:00Z')).toEqual([]);
  const first = [expect.stringMatching(/^You have 2 matches to play in River Open by 30 Mar/)];
  expect(await remindersAt('2027-03-23T09:00:00Z')).toEqual(first);
  expect(await remindersAt('2027-03-27T12:00:00Z')).toEqual(first);
  const cy = (await event.get()).entries.find(({ name }) => name === 'Cy');
  await organiser.call(entriesApi.setWithdrawn, {
    params: { id: event.id, entryId: cy.id },
    body: { isWithdrawn: true },
  });
  expect((await remindersAt('2027-03-29T12:00:00Z'))[0]).toMatch(/^You have 1 match to play/);
  expect(await remindersAt('2027-03-30T12:00:00Z', organiser)).toEqual([]);
  expect(await remindersAt('2027-03-31T12:00:00Z', organiser)).toHaveLength(1);
  expect(await remindersAt('2027-04-01T12:00:00Z', organiser)).toHaveLength(1);
});

test('a guardian enters a child in running boxes, and hears of their round', async () => {
  const [organiser, child] = [await server.addUser(), await server.addYouth()];
  const event = await drawnEvent(organiser, guestNames(3), {
    ...DAYS,
    format: 'boxes',
    ageBand: 'u18',
  });
  await event.admit(child);
  await startNextRound(organiser, event);
  expect((await event.view()).groups[0].rows).toHaveLength(4);
  expect(await heardBy(child.guardian)).toMatch(/Round 2 of .* has started/);
});

test('a draw takes the order of its preview, if that holds every entrant once', async () => {
  const organiser = await server.addUser();
  const event = await openEvent(organiser, {
    ...DAYS,
    format: 'knockout',
    hasConsolation: true,
    seeding: 'lot',
  });
  await event.addGuests(guestNames(6));
  const entryIds = (await event.get()).entries.map(({ id }) => id).reverse();
  const make = (ids) =>
    organiser.call(drawsApi.make, { params: event.params, body: { entryIds: ids } });
  for (const wrong of [entryIds.slice(1), [entryIds[1], ...entryIds.slice(1)]])
    await expect(make(wrong)).rejects.toThrow(/entrants have changed/);
  await make(entryIds);
  expect((await event.get()).draw.entrants).toEqual(entryIds);
  expect(await textAt(await event.share())).toContain('Consolation final');
  await expect(startNextRound(organiser, event)).rejects.toThrow(/no further rounds/);
});
