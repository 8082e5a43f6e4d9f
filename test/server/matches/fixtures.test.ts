/** An event's results where they meet the players' own logs. */
import { matchesApi } from '@core/api/matches';
import { fixturePlansApi } from '@core/api/schedule';
import { expect, test } from 'vitest';
import { addBlock } from '../../support/blocks';
import { answer } from '../../support/invites';
import { confirm, historyOf, logWin, matchBody, matchOf, writeNote } from '../../support/matches';
import { openEvent } from '../../support/tournaments';
import { serverAt } from '../club/stoppedClock';
import { ASKED, DATES, drawFinal, NOW, ON_THE_8TH } from './drawFinal';

const server = await serverAt(NOW);

test('a result that its players logged for another day is asked about, and counts once', async () => {
  const { ana, event, enter, logAndConfirm, points } = await drawFinal(server);
  const id = await logAndConfirm();
  await expect(enter('6-2 7-5')).rejects.toMatchObject({ code: 'conflict', field: 'isSameMatch' });
  expect((await event.view()).fixtures[0].state).toBe('ready');
  await enter('6-2 7-5', { isSameMatch: true });
  expect(await historyOf(ana)).toMatchObject([{ id, event: { name: 'River Open' } }]);
  expect((await event.view()).fixtures[0].playedOn).toBe('2027-03-08');
  expect(await points()).toEqual([30, 5]);
});

test('callers that can answer no question get one match too', async () => {
  const { ana, enter, logAndConfirm, points } = await drawFinal(server);
  const id = await logAndConfirm({ ...ASKED, canAnswer: undefined });
  await enter('6-2 7-5', { playedOn: '2027-03-09', canAnswer: undefined });
  expect(await historyOf(ana)).toMatchObject([{ id, event: { name: 'River Open' } }]);
  expect(await points()).toEqual([30, 5]);
});

test('a mistyped result that is corrected joins the players’ own match, with its notes', async () => {
  const { ana, enter, logAndConfirm, points } = await drawFinal(server);
  const id = await logAndConfirm();
  await writeNote(ana, await enter('6-2 7-6'), 'Windy');
  await expect(enter('6-2 7-5')).rejects.toMatchObject({ field: 'isSameMatch' });
  await enter('6-2 7-5', { isSameMatch: true });
  expect(await historyOf(ana)).toMatchObject([{ id, hasNote: true }]);
  expect(await points()).toEqual([30, 5]);
});

test('the same result in two fixtures is two matches', async () => {
  const { ana, event } = await drawFinal(server, { format: 'league', isTwiceRound: true });
  await event.enter(0, '6-2 7-5');
  await event.enter(1, '2-6 5-7');
  expect(await historyOf(ana)).toMatchObject([
    { score: { winner: 'a' } },
    { score: { winner: 'a' } },
  ]);
});

test('a player who sends an expired result again can’t make it a friendly', async () => {
  const { ana, rui, enter, points } = await drawFinal(server);
  const id = await enter('6-2 7-5');
  server.clock.set('2027-03-18T12:00:00Z');
  await logWin(rui, ana, {
    playedOn: '2027-03-09',
    score: '2-6 5-7',
    isFriendly: true,
    isSameMatch: true,
  });
  await confirm(ana, id, 2);
  expect(await points()).toEqual([30, 5]);
});

test('a log that differs from that day’s event result, or repeats it weeks off, is asked about', async () => {
  const { ana, rui, enter } = await drawFinal(server);
  await enter('6-2 7-5', { playedOn: '2027-03-08' });
  server.clock.set('2027-03-20T12:00:00Z');
  for (const told of [{ score: '6-2 7-6' }, { playedOn: '2027-03-19' }]) {
    await expect(logWin(ana, rui, { ...ON_THE_8TH, ...ASKED, ...told })).rejects.toMatchObject({
      field: 'isSameMatch',
    });
  }
});

test('a retirement, and a result against a guest, reach the history without points', async () => {
  const { organiser, ana, enter } = await drawFinal(server);
  await confirm(ana, await enter('6-2 3-1 ret.'));
  const withGuest = await openEvent(organiser, { format: 'knockout', ...DATES });
  await withGuest.admit(ana);
  await withGuest.addGuests(['Zé']);
  await withGuest.draw();
  server.clock.set('2027-03-10T12:00:00Z');
  await withGuest.enter(0, '6-1 6-1');
  expect(await historyOf(ana)).toMatchObject([
    { opponents: [{ name: 'Zé', isGuest: true }], isMyTurn: true },
    { score: { ending: 'retired' }, status: 'confirmed', points: null },
  ]);
});

test('a log between entrants is asked about, and becomes the result where players enter them', async () => {
  const { ana, rui, event } = await drawFinal(server, { playersEnterResults: true });
  const log = (answer = {}) => logWin(rui, ana, { ...ON_THE_8TH, ...ASKED, ...answer });
  await expect(log()).rejects.toMatchObject({ code: 'conflict', field: 'isFixture' });
  const id = await log({ isFixture: true });
  expect((await event.view()).fixtures[0]).toMatchObject({
    b: { name: 'Rui', hasWon: true },
    playedOn: '2027-03-08',
  });
  expect(await historyOf(ana)).toMatchObject([{ id, isMyTurn: true }]);
  expect((await matchOf(rui, id)).steps).toEqual([]);
});

test('elsewhere such a log waits for the organiser, also across a block', async () => {
  const { ana, rui, event, enter } = await drawFinal(server);
  await addBlock(server, ana, rui);
  await expect(logWin(rui, ana, ON_THE_8TH)).rejects.toMatchObject({ code: 'not_found' });
  const id = await logWin(rui, ana, { ...ON_THE_8TH, isFixture: true });
  expect((await event.get()).matches).toMatchObject([
    { matchId: null, logged: { playedOn: '2027-03-08', score: { winner: 'b' } } },
  ]);
  await enter('2-6 5-7');
  expect(await historyOf(ana)).toMatchObject([{ id, playedOn: '2027-03-08' }]);
  await expect(rui.call(matchesApi.withdraw, { params: { id } })).rejects.toThrow('organiser');
});

test('an event takes no result from outside its dates', async () => {
  const { enter } = await drawFinal(server);
  for (const playedOn of ['2020-03-08', '2027-03-05', '2027-03-10']) {
    await expect(enter('6-2 7-5', { playedOn })).rejects.toMatchObject({ field: 'playedOn' });
  }
});

test('nor by an edit of the players’ log', async () => {
  const { ana, rui } = await drawFinal(server);
  const id = await logWin(ana, rui, { ...ON_THE_8TH, isFixture: true });
  const moveTo = (playedOn: string) =>
    ana.call(matchesApi.edit, { params: { id }, body: matchBody(rui, { playedOn, version: 1 }) });
  await expect(moveTo('2020-03-08')).rejects.toMatchObject({ field: 'playedOn' });
  await moveTo('2027-03-07');
});

test('it does take the day that a league’s players agreed on', async () => {
  const { ana, rui, event, enter } = await drawFinal(server, { format: 'league' });
  const params = { id: event.id, no: 0 };
  const plan = await ana.call(fixturePlansApi.propose, {
    params,
    body: { startsAt: '2027-03-22T18:00:00Z' },
  });
  await answer(rui, plan, 'accepted');
  server.clock.set('2027-03-24T12:00:00Z');
  await expect(enter('6-2 7-5', { playedOn: '2027-03-23' })).rejects.toThrow('outside');
  await enter('6-2 7-5', { playedOn: '2027-03-22' });
  expect(await historyOf(ana)).toMatchObject([{ playedOn: '2027-03-22' }]);
});

test('an adult organiser’s entry ranks youths in their own pool, and doesn’t name the organiser', async () => {
  const { organiser, rui, enter, points } = await drawFinal(
    server,
    { ageBand: 'u16' },
    server.addYouth,
  );
  const id = await enter('6-3 6-4');
  await confirm(rui, id);
  expect(await points()).toEqual([30, 5]);
  expect(JSON.stringify(await matchOf(rui, id))).not.toMatch(new RegExp(`Olga|${organiser.id}`));
});
