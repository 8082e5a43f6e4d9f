/** An event's result that is corrected, disputed, undone or struck out, and what becomes of its match. */
import { rankingApi } from '@core/api/ranking';
import { drawsApi } from '@core/api/tournamentDraws';
import { tournamentsApi } from '@core/api/tournaments';
import { voidMatch } from '@server/matches/answers';
import { removeEventContent } from '@server/moderation/removals';
import { expect, test } from 'vitest';
import { confirm, dispute, historyOf, logWin, matchOf, writeNote } from '../../support/matches';
import { noticesOf } from '../../support/notices';
import { textAt } from '../../support/tournaments';
import { serverAt } from '../club/stoppedClock';
import { drawFinal, NOW, ON_THE_8TH } from './drawFinal';

const server = await serverAt(NOW);

test('a corrected day moves the match and its points, and keeps its note', async () => {
  const { ana, rui, enter } = await drawFinal(server);
  const id = await enter('6-2 7-5');
  await confirm(rui, id);
  await writeNote(ana, id, 'Windy');
  await enter('6-2 7-5', { playedOn: '2027-03-07' });
  expect(await historyOf(ana)).toMatchObject([{ id, playedOn: '2027-03-07', points: 30 }]);
  expect(await matchOf(ana, id)).toMatchObject({ status: 'confirmed', note: 'Windy' });
  expect((await ana.call(rankingApi.pointsHistory)).items).toMatchObject([
    { steps: [{ day: '2027-03-07', total: 30 }] },
  ]);
  expect(await noticesOf(ana)).toContain(
    'An organiser corrected the day of your match. Ana v Rui · 6-2 7-5 · River Open',
  );
});

test('a corrected day keeps the confirmed match, though an unconfirmed log is like it', async () => {
  const { ana, rui, enter, points } = await drawFinal(server);
  const id = await enter('6-2 7-5');
  await confirm(rui, id);
  await logWin(ana, rui, ON_THE_8TH);
  await enter('6-2 7-5', { playedOn: '2027-03-08' });
  expect(await matchOf(ana, id)).toMatchObject({ status: 'confirmed', playedOn: '2027-03-08' });
  expect(await points()).toEqual([30, 5]);
});

test('an undone result leaves the histories, and its players are told', async () => {
  const { ana, rui, enter, points } = await drawFinal(server);
  await confirm(rui, await enter('6-2 7-5'));
  await enter(null);
  expect([await historyOf(ana), await points()]).toEqual([[], [0, 0]]);
  expect(await noticesOf(ana)).toContainEqual(expect.stringContaining('undid your result'));
});

test.each([[[]], [['2-6 5-7']]])(
  'the players’ own match outlasts an undo after the corrections %j',
  async (scores) => {
    const { ana, enter, logAndConfirm, points } = await drawFinal(server);
    const id = await logAndConfirm();
    await enter('6-2 7-5', { isSameMatch: true });
    for (const score of scores) await enter(score);
    await enter(null);
    expect(await historyOf(ana)).toMatchObject([{ id, status: 'confirmed', event: null }]);
    expect(await points()).toEqual([30, 5]);
  },
);

test('an undo leaves no log confirmed on its own sender’s word', async () => {
  const { ana, rui, enter, points } = await drawFinal(server);
  const id = await logWin(ana, rui, { ...ON_THE_8TH, isFixture: true });
  await dispute(rui, id);
  await enter('6-2 7-5');
  await confirm(ana, id, 2);
  await enter(null);
  expect(await matchOf(rui, id)).toMatchObject({ steps: ['confirm', 'dispute'] });
  expect(await points()).toEqual([0, 0]);
});

test.each([
  ['drawn again', drawsApi.make],
  ['opened again', drawsApi.undo],
  ['deleted', tournamentsApi.remove],
])('a log is its players’ alone once its event is %s', async (_, endpoint) => {
  const { organiser, ana, event, logAndConfirm, points } = await drawFinal(server);
  const id = await logAndConfirm({ isFixture: true });
  await organiser.call(endpoint, { params: event.params });
  expect(await historyOf(ana)).toMatchObject([{ id, event: null }]);
  expect(await points()).toEqual([30, 5]);
});

test('a removed event keeps hold of no match', async () => {
  const [flagged, disputed, corrected, undone] = [
    await drawFinal(server),
    await drawFinal(server),
    await drawFinal(server),
    await drawFinal(server),
  ];
  const flaggedId = await flagged.enter('6-2 7-5');
  await confirm(flagged.ana, flaggedId);
  await dispute(flagged.rui, flaggedId);
  await dispute(disputed.rui, await disputed.enter('6-2 7-5'));
  await corrected.logAndConfirm({ isFixture: true });
  await corrected.enter('2-6 5-7');
  await writeNote(undone.ana, await undone.enter('6-2 7-5'), 'Windy');
  await undone.enter(null);
  for (const { event } of [flagged, disputed, corrected, undone]) {
    await server.act((ctx) => removeEventContent(ctx, event.id));
  }
  expect
    .soft(await matchOf(flagged.rui, flaggedId))
    .toMatchObject({ points: 5, event: null, isHeldByEvent: false, disputeReason: null });
  expect.soft(await historyOf(disputed.ana)).toEqual([]);
  expect.soft(await noticesOf(disputed.ana)).toContainEqual(expect.stringContaining('was removed'));
  expect.soft(await corrected.points()).toEqual([30, 5]);
  expect.soft(await historyOf(undone.ana)).toMatchObject([{ hasNote: true, event: null }]);
});

test('a struck-out result is marked in its event and on its public page', async () => {
  const { event, enter } = await drawFinal(server);
  const id = await enter('6-2 7-5');
  const url = await event.share();
  expect(await textAt(url)).not.toContain('Struck out');
  await server.act((ctx) => voidMatch(ctx, id));
  expect((await event.view()).fixtures[0].isStruckOut).toBe(true);
  expect(await textAt(url)).toContain('Struck out');
});

test('no correction brings back a match that was struck out', async () => {
  const { ana, rui, enter, points } = await drawFinal(server);
  const id = await enter('6-2 7-5');
  await confirm(rui, id);
  await server.act((ctx) => voidMatch(ctx, id));
  await enter('6-2 7-5', { playedOn: '2027-03-07' });
  for (const score of ['6-2 7-6', null, '6-0 6-0']) await enter(score);
  expect(await historyOf(ana)).toMatchObject([{ id, status: 'void' }]);
  expect(await points()).toEqual([0, 0]);
});

test('the organiser sees why a result is disputed, for as long as it is, and can send it again', async () => {
  const { rui, event, enter, points } = await drawFinal(server);
  const id = await enter('6-2 7-5');
  await dispute(rui, id, 'details');
  server.clock.set('2027-03-18T12:00:00Z');
  await server.sweep();
  expect(await event.get()).toMatchObject({
    disputed: [0],
    matches: [{ no: 0, status: 'expired', disputeReason: 'details' }],
  });
  await enter('6-2 7-5');
  expect((await event.get()).disputed).toEqual([]);
  await confirm(rui, id, 2);
  expect(await points()).toEqual([30, 5]);
});

test('the loser can flag a result that the winner confirmed, and hears if it is kept', async () => {
  const { organiser, ana, rui, event, enter, points } = await drawFinal(server);
  const id = await enter('6-2 7-5');
  await confirm(ana, id);
  await expect(dispute(ana, id)).rejects.toThrow('already confirmed');
  await dispute(rui, id);
  expect(await noticesOf(organiser)).toContainEqual(expect.stringContaining('is wrong'));
  expect([(await event.get()).disputed, await points()]).toEqual([[0], [30, 5]]);
  await enter('6-2 7-5');
  expect([(await event.get()).disputed, await points()]).toEqual([[], [30, 5]]);
  expect(await noticesOf(rui)).toContain(
    'An organiser checked your result, and kept it. Ana v Rui · 6-2 7-5 · River Open',
  );
});
