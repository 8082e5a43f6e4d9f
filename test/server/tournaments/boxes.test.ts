import { fixturePlansApi } from '@core/api/schedule';
import { drawsApi } from '@core/api/tournamentDraws';
import { entriesApi } from '@core/api/tournamentEntries';
import { tournamentsApi } from '@core/api/tournaments';
import { playsWith } from '@server/invites/playsWith';
import { deleteAccount } from '@server/privacy/deletion';
import { beforeEach, expect, test } from 'vitest';
import { nextRoundInput, playRound, startNextRound } from '../../support/boxes';
import { logWin } from '../../support/matches';
import { noticesOf } from '../../support/notices';
import { drawnEvent, guestNames, openEvent, textAt } from '../../support/tournaments';
import { serverAt } from '../club/stoppedClock';

const START = '2027-03-01T10:00:00Z';
const server = await serverAt(START);
beforeEach(() => server.clock.set(new Date(START)));

const DAYS = { startDay: '2027-03-01', endDay: '2027-03-01' };

/** Box 1 is Ana, Bo and Cy; Box 2 is Di, Ed and Flo. */
async function boxLeague(changes = {}) {
  const [organiser, ana, bo] = await Promise.all(
    ['Rui Neves', 'Ana Silva', 'Bo Li'].map((name) => server.addUser({ name })),
  );
  const event = await openEvent(organiser, {
    ...DAYS,
    format: 'boxes',
    groupSize: 3,
    daysPerRound: 30,
    places: 7,
    ...changes,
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
const setWithdrawn = (user, params, isWithdrawn) =>
  user.call(entriesApi.setWithdrawn, { params, body: { isWithdrawn } });
const anaAgainstBo = async (event) =>
  (await event.view()).fixtures.filter(({ a, b }) => a.name + b.name === 'Ana SilvaBo Li');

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
  const [{ no }] = await anaAgainstBo(event);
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

test('a late log goes to the round that it was played in, and waits there for the organiser', async () => {
  const { organiser, ana, bo, event } = await boxLeague({ playersEnterResults: true });
  server.clock.set(new Date('2027-03-31T10:00:00Z'));
  await startNextRound(organiser, event);
  server.clock.set(new Date('2027-04-02T10:00:00Z'));
  await logWin(ana, bo, { playedOn: '2027-03-30', isFixture: true });
  const [past, current] = await anaAgainstBo(event);
  expect([past.state, current.state]).toEqual(['lapsed', 'ready']);
  expect((await event.get()).matches).toMatchObject([
    { no: past.no, logged: { playedOn: '2027-03-30' } },
  ]);
  await logWin(ana, bo, { playedOn: '2027-04-02', score: '6-1 6-1', isFixture: true });
  expect((await anaAgainstBo(event))[1].resultText).toBe('6-1 6-1');
});

test('a stale screen neither moves a closed round nor lets a player change its table', async () => {
  const { organiser, ana, event } = await boxLeague({ playersEnterResults: true });
  const [{ no }] = await anaAgainstBo(event);
  await startNextRound(organiser, event);
  await expect(event.enter(no, '6-0 6-0', ana)).rejects.toThrow(/round is closed/);
  const move = { params: { id: event.id, round: 0 }, body: { day: '2027-04-06' } };
  await expect(organiser.call(drawsApi.setRoundDay, move)).rejects.toThrow(/round is closed/);
});

test('a round that is still open takes a result from after its last day', async () => {
  const { organiser, event } = await boxLeague();
  server.clock.set(new Date('2027-04-02T10:00:00Z'));
  const { params, body } = await event.resultInput(0, '6-0 6-0');
  await organiser.call(drawsApi.setResult, { params, body: { ...body, playedOn: '2027-04-01' } });
  expect((await event.view()).fixtures[0].playedOn).toBe('2027-04-01');
});

test('a later deadline leaves booked matches where they are', async () => {
  const { organiser, event } = await boxLeague();
  await organiser.call(drawsApi.book, {
    params: { id: event.id, no: 0 },
    body: { court: 'Court 1', start: { day: '2027-03-10', time: '18:00' } },
  });
  const [{ startsAt }] = (await event.view()).fixtures;
  await organiser.call(drawsApi.setRoundDay, {
    params: { id: event.id, round: 0 },
    body: { day: '2027-04-06' },
  });
  expect((await event.view()).fixtures[0]).toMatchObject({ startsAt, day: '2027-04-06' });
});

test('a withdrawal frees a place for a newcomer, and a returner needs one', async () => {
  const { organiser, ana, event } = await boxLeague({ places: 6 });
  const entry = await event.entryOf(ana);
  await setWithdrawn(ana, entry, true);
  await event.admit(await server.addUser());
  await expect(setWithdrawn(organiser, entry, false)).rejects.toThrow(/0 places left/);
});

test('a deleted account that is put back for a result plays no later round', async () => {
  const { organiser, ana, event } = await boxLeague();
  const params = await event.entryOf(ana);
  await server.act((ctx) => deleteAccount(ctx, ana.id));
  await setWithdrawn(organiser, params, false);
  await expect(
    organiser.call(drawsApi.setLeaving, { params, body: { isLeaving: false } }),
  ).rejects.toThrow(/can’t play another round/);
  await startNextRound(organiser, event);
  expect(namesIn(await event.view())).toEqual(['Bo Li, Cy, Di', 'Ed, Flo']);
});

test('whoever was to leave after a round that is taken back still plays it', async () => {
  const { organiser, event } = await boxLeague();
  const gil = await server.addUser({ name: 'Gil Sá' });
  await event.admit(gil);
  await startNextRound(organiser, event);
  await leave(event, gil);
  await organiser.call(drawsApi.undoRound, { params: { id: event.id, round: 1 } });
  await startNextRound(organiser, event);
  expect(namesIn(await event.view()).at(-1)).toContain('Gil Sá');
});

test('a leaver no longer counts as playing with those who stay', async () => {
  const { organiser, ana, bo, event } = await boxLeague();
  const playsWithBo = () => server.act((ctx) => playsWith(ctx, ana.id, bo.id));
  await leave(event, ana);
  expect(await playsWithBo()).toBe(true);
  await startNextRound(organiser, event);
  expect(await playsWithBo()).toBe(false);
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
