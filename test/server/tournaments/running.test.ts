import { drawsApi } from '@core/api/tournamentDraws';
import { entriesApi } from '@core/api/tournamentEntries';
import { tournamentsApi } from '@core/api/tournaments';
import { daysAfter } from '@core/time';
import { expect, test } from 'vitest';
import { drawnEvent, eventForm, guestNames, openEvent } from '../../support/tournaments';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const organiser = await server.addUser();
const knockoutOfFour = () => drawnEvent(organiser, guestNames(4), { format: 'knockout' });
const champions = ({ entries }) =>
  entries.filter((entry) => entry.isChampion).map(({ name }) => name);
const seedOf = ({ name }) => Number(name.split(' ')[1]);

test('23 entrants by 4 play through to a champion', async () => {
  const event = await drawnEvent(organiser, guestNames(23));
  const { groups, fixtures } = await event.view();
  expect(groups.map(({ rows }) => rows.length)).toEqual([4, 4, 4, 4, 4, 3]);
  expect(fixtures.filter(({ stage }) => stage === 'group')).toHaveLength(33);
  expect(groups.flatMap(({ rows }) => rows.filter((row) => row.qualifies))).toHaveLength(12);

  let byes = 0;
  for (const { no } of fixtures) {
    const { state, a, b } = (await event.view()).fixtures[no];
    if (state === 'bye') byes += 1;
    else await event.enter(no, seedOf(a) < seedOf(b) ? '6-3 6-4' : '3-6 4-6');
  }
  expect(byes).toBe(4);
  expect(await event.get()).toMatchObject({ status: 'finished', entrantCount: 23 });
  expect(champions(await event.get())).toEqual(['Guest 1']);

  await event.enter(fixtures.length - 1, null);
  expect((await event.get()).status).toBe('running');
  expect(champions(await event.get())).toEqual([]);
});

test('of two devices entering one result, the second is told what the first entered', async () => {
  const event = await knockoutOfFour();
  const inputs = [await event.resultInput(0, '6-1 6-1'), await event.resultInput(0, '2-6 2-6')];
  const outcomes = await Promise.allSettled(
    inputs.map((input) => organiser.call(drawsApi.setResult, input)),
  );
  const { resultText } = (await event.view()).fixtures[0];
  expect(outcomes.flatMap(({ reason }) => reason?.reason ?? [])).toEqual([
    expect.stringContaining(`Someone entered “${resultText}” for Guest`),
  ]);

  const accepted = inputs[outcomes.findIndex(({ status }) => status === 'fulfilled')];
  await organiser.call(drawsApi.setResult, accepted);
  expect((await event.view()).fixtures[0].version).toBe(1);
});

test('a result typed for one finalist is never given to another', async () => {
  const event = await knockoutOfFour();
  await event.enter(0, '6-1 6-1');
  await event.enter(1, '6-1 6-1');
  const stale = await event.resultInput(2, '6-0 6-0');
  await event.enter(0, '1-6 1-6');
  await expect(organiser.call(drawsApi.setResult, stale)).rejects.toThrow('now Guest 4 v Guest 3');
  await event.enter(2, '6-0 6-0');
  await expect(event.enter(0, '6-1 6-1')).rejects.toThrow('Final (Guest 4 v Guest 3) depends');
});

test('scores follow the event’s format, and odd input is refused', async () => {
  const event = await drawnEvent(organiser, guestNames(4), { setFormat: 'short' });
  await expect(event.enter(0, '6-3 6-3')).rejects.toMatchObject({ field: 'score' });
  const { params, body } = await event.resultInput(0, '4-2 4-1');
  const statusOf = async (input) => (await organiser.send(drawsApi.setResult, input)).status;
  expect(await statusOf({ params: { ...params, no: 99_999_999 }, body })).toBe(404);
  expect(await statusOf({ params, body: { ...body, playedOn: '2199-01-01' } })).toBe(400);
  expect(await statusOf({ params, body })).toBe(200);
});

test('a draw can be redone or undone until its first result, and its format is fixed', async () => {
  const event = await drawnEvent(organiser, guestNames(24), { seeding: 'lot' });
  const { params } = event;
  const first = (await event.get()).draw.entrants;
  await event.draw();
  expect((await event.get()).draw.entrants).not.toEqual(first);
  await expect(event.addGuests(['Late'])).rejects.toThrow('The draw is made');
  await expect(
    organiser.call(tournamentsApi.update, {
      params,
      body: eventForm({ seeding: 'lot', groupSize: 5 }),
    }),
  ).rejects.toThrow('format can’t change');

  await organiser.call(drawsApi.undo, { params });
  await event.addGuests(['Late']);
  await event.draw();
  await event.enter(0, 'neither');
  for (const route of [drawsApi.make, drawsApi.undo, tournamentsApi.remove]) {
    await expect(organiser.call(route, { params })).rejects.toMatchObject({ code: 'conflict' });
  }
});

test('seeds set by hand lead the draw', async () => {
  const event = await openEvent(organiser, { format: 'knockout' });
  await event.addGuests(guestNames(5));
  const ids = (await event.get()).entries.map(({ id }) => id);
  await organiser.call(entriesApi.setSeeds, {
    params: event.params,
    body: { entryIds: [ids[4], ids[2]] },
  });
  await event.draw();
  expect((await event.get()).draw.entrants).toEqual([4, 2, 0, 1, 3].map((at) => ids[at]));
});

test('a withdrawal gives walkovers until the entrant is put back', async () => {
  const event = await knockoutOfFour();
  const params = { id: event.id, entryId: (await event.get()).entries[0].id };
  const set = (isWithdrawn) =>
    organiser.call(entriesApi.setWithdrawn, { params, body: { isWithdrawn } });
  await set(true);
  expect((await event.view()).fixtures[2].a.name).toBe('Guest 4');
  await set(false);
  expect((await event.view()).fixtures[0].state).toBe('ready');
});

test('a 10-week league has a date per round, can slip a week, and can end early', async () => {
  const rules = { format: 'league', groupSize: 32, isTwiceRound: true } as const;
  const event = await drawnEvent(organiser, guestNames(6), rules);
  const { startDay, endDay } = await event.get();
  const weeks = (...counts) => counts.map((count) => daysAfter(startDay, 7 * count));
  expect([endDay]).toEqual(weeks(9));

  await organiser.call(drawsApi.setRoundDay, {
    params: { id: event.id, round: 8 },
    body: { day: weeks(9)[0], movesLaterRounds: true },
  });
  expect(await event.get()).toMatchObject({
    endDay: weeks(10)[0],
    draw: { roundDays: weeks(0, 1, 2, 3, 4, 5, 6, 7, 9, 10) },
  });

  await event.enter(0, '0-6 0-6');
  await organiser.call(tournamentsApi.cutShort, {
    params: event.params,
    body: { isCutShort: true },
  });
  expect(champions(await event.get())).toEqual(['Guest 6']);
  await expect(event.enter(1, '6-0 6-0')).rejects.toThrow('ended early');
});

test('256 entrants can be drawn, and neither 257 nor 1', async () => {
  const event = await openEvent(organiser);
  await event.addGuests(['Alone']);
  await expect(event.draw()).rejects.toThrow('at least 2');
  await expect(event.addGuests(guestNames(256))).rejects.toThrow('at most 256');
  await event.addGuests(guestNames(255));
  await event.draw();
  expect((await event.view()).fixtures).toHaveLength(64 * 6 + 127);
});
