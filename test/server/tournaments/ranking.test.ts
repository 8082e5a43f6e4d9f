import { matchesApi } from '@core/api/matches';
import { listMatches } from '@server/matches/history';
import { titlesOf } from '@server/tournaments/lookup';
import { expect, test } from 'vitest';
import { confirm, playMatch, pointsOf } from '../../support/matches';
import { openEvent } from '../../support/tournaments';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const organiser = await server.addUser();
const historyOf = async (user) => (await server.act((ctx) => listMatches(ctx, user, {}))).items;
const addTwo = () => Promise.all([server.addUser(), server.addUser()]);

async function finalBetween(players, changes = {}) {
  const event = await openEvent(organiser, { format: 'knockout', ...changes });
  await event.admit(...players);
  await event.draw();
  return event;
}

test('a result becomes one pending match, and correcting it reverses its points', async () => {
  const [ana, bo] = await addTwo();
  const event = await finalBetween([ana, bo]);
  await event.enter(0, '6-3 6-4');
  await event.enter(0, '6/3, 6/4');
  const [match, ...others] = await historyOf(ana);
  expect([match.status, others]).toEqual(['pending', []]);
  expect(await server.act((ctx) => titlesOf(ctx, ana.id))).toMatchObject([{ id: event.id }]);
  await confirm(bo, match.id);
  expect(await pointsOf([ana, bo])).toEqual([30, 5]);

  await event.enter(0, '3-6 4-6');
  expect(await pointsOf([ana, bo])).toEqual([0, 0]);
  expect(await server.act((ctx) => titlesOf(ctx, ana.id))).toEqual([]);
  await confirm(ana, match.id, 2);
  expect(await pointsOf([ana, bo])).toEqual([5, 30]);

  await event.enter(0, 'W/O');
  expect(await pointsOf([ana, bo])).toEqual([0, 0]);
  expect(await historyOf(ana)).toEqual([]);
});

test('an organiser who plays can’t confirm the result that they entered, and hears of a dispute', async () => {
  const rival = await server.addUser();
  const event = await finalBetween([organiser, rival]);
  await event.enter(0, '6-0 6-0');
  const [{ id }] = await historyOf(rival);
  await expect(confirm(organiser, id)).rejects.toThrow();
  await rival.call(matchesApi.dispute, { params: { id }, body: { version: 1, reason: 'score' } });
  expect(await event.get()).toMatchObject({ status: 'finished', disputed: [0] });
});

test('players enter their own result only where allowed, and never correct one', async () => {
  const [ana, bo] = await addTwo();
  const closed = await finalBetween([ana, bo]);
  await expect(closed.enter(0, '6-1 6-1', ana)).rejects.toThrow('Only the organiser');
  const event = await finalBetween([ana, bo], { playersEnterResults: true });
  await expect(event.enter(0, 'W/O', ana)).rejects.toThrow('Ask the organiser');
  await event.enter(0, '6-1 6-1', ana);
  await expect(event.enter(0, '1-6 1-6', bo)).rejects.toThrow('Ask the organiser');
  await confirm(bo, (await historyOf(bo))[0].id);
  expect(await pointsOf([ana, bo])).toEqual([30, 5]);
});

test('a youth event’s result earns youth points', async () => {
  const [one, other] = [await server.addYouth(), await server.addYouth()];
  await (await finalBetween([one, other], { ageBand: 'u16' })).enter(0, '6-2 6-2');
  await confirm(other, (await historyOf(other))[0].id);
  expect(await pointsOf([one, other])).toEqual([30, 5]);
});

test('seeding by ranking puts the most points first, and guests after', async () => {
  const [ana, bo] = await addTwo();
  await playMatch(bo, ana);
  const event = await openEvent(organiser);
  await event.addGuests(['Guest']);
  await event.admit(ana, bo);
  await event.draw();
  const { entries, draw } = await event.get();
  expect(draw.entrants).toEqual(entries.map(({ id }) => id).reverse());
});
