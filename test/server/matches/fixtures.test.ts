/** An event's results where they meet the players' own logs. */
import { matchesApi } from '@core/api/matches';
import { rankingApi } from '@core/api/ranking';
import { fixturePlansApi } from '@core/api/schedule';
import { drawsApi } from '@core/api/tournamentDraws';
import { tournamentsApi } from '@core/api/tournaments';
import { voidMatch } from '@server/matches/answers';
import { removeEventContent } from '@server/moderation/removals';
import { expect, test } from 'vitest';
import { addBlock } from '../../support/blocks';
import { answer } from '../../support/invites';
import {
  confirm,
  dispute,
  historyOf,
  logWin,
  matchBody,
  matchOf,
  pointsOf,
  writeNote,
} from '../../support/matches';
import { noticesOf } from '../../support/notices';
import { openEvent, textAt } from '../../support/tournaments';
import { serverAt } from '../club/stoppedClock';

const server = await serverAt('2027-03-09T12:00:00Z');
const DATES = { startDay: '2027-03-06', endDay: '2027-03-20' };
const ASKED = { isSameMatch: undefined, isFixture: undefined };
const ON_THE_8TH = { playedOn: '2027-03-08', score: '6-2 7-5' };

/** A final between Ana and Rui. */
async function final(settings = {}, addPlayer = server.addUser) {
  const organiser = await server.addUser({ name: 'Olga Organiser' });
  const [ana, rui] = [await addPlayer({ name: 'Ana' }), await addPlayer({ name: 'Rui' })];
  const event = await openEvent(organiser, { format: 'knockout', ...DATES, ...settings });
  await event.admit(ana, rui);
  await event.draw();
  async function enter(score: string | null, more = {}) {
    const { params, body } = await event.resultInput(0, score);
    await organiser.call(drawsApi.setResult, {
      params,
      body: { ...body, canAnswer: true, ...more },
    });
    return (await historyOf(ana))[0]?.id;
  }
  async function logAndConfirm(details = {}) {
    const id = await logWin(ana, rui, { ...ON_THE_8TH, ...details });
    await confirm(rui, id);
    return id;
  }
  return { organiser, ana, rui, event, enter, logAndConfirm, points: () => pointsOf([ana, rui]) };
}

test('a result that its players logged for another day is asked about, and counts once', async () => {
  const { ana, event, enter, logAndConfirm, points } = await final();
  const id = await logAndConfirm();
  await expect(enter('6-2 7-5')).rejects.toMatchObject({ code: 'conflict', field: 'isSameMatch' });
  expect((await event.view()).fixtures[0].state).toBe('ready');
  await enter('6-2 7-5', { isSameMatch: true });
  expect(await historyOf(ana)).toMatchObject([{ id, event: { name: 'River Open' } }]);
  expect((await event.view()).fixtures[0].playedOn).toBe('2027-03-08');
  expect(await points()).toEqual([30, 5]);
});

test('callers that can answer no question get one match too', async () => {
  const { ana, enter, logAndConfirm, points } = await final();
  const id = await logAndConfirm({ ...ASKED, canAnswer: undefined });
  await enter('6-2 7-5', { playedOn: '2027-03-09', canAnswer: undefined });
  expect(await historyOf(ana)).toMatchObject([{ id, event: { name: 'River Open' } }]);
  expect(await points()).toEqual([30, 5]);
});

test('a mistyped result that is corrected joins the players’ own match, with its notes', async () => {
  const { ana, enter, logAndConfirm, points } = await final();
  const id = await logAndConfirm();
  await writeNote(ana, await enter('6-2 7-6'), 'Windy');
  await expect(enter('6-2 7-5')).rejects.toMatchObject({ field: 'isSameMatch' });
  await enter('6-2 7-5', { isSameMatch: true });
  expect(await historyOf(ana)).toMatchObject([{ id, hasNote: true }]);
  expect(await points()).toEqual([30, 5]);
});

test('the same result in two fixtures is two matches', async () => {
  const { ana, event } = await final({ format: 'league', isTwiceRound: true });
  await event.enter(0, '6-2 7-5');
  await event.enter(1, '2-6 5-7');
  expect(await historyOf(ana)).toMatchObject([
    { score: { winner: 'a' } },
    { score: { winner: 'a' } },
  ]);
});

test('a corrected day moves the match and its points, and keeps its note', async () => {
  const { ana, rui, enter } = await final();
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
  const { ana, rui, enter, points } = await final();
  const id = await enter('6-2 7-5');
  await confirm(rui, id);
  await logWin(ana, rui, ON_THE_8TH);
  await enter('6-2 7-5', { playedOn: '2027-03-08' });
  expect(await matchOf(ana, id)).toMatchObject({ status: 'confirmed', playedOn: '2027-03-08' });
  expect(await points()).toEqual([30, 5]);
});

test('an undone result leaves the histories, and its players are told', async () => {
  const { ana, rui, enter, points } = await final();
  await confirm(rui, await enter('6-2 7-5'));
  await enter(null);
  expect([await historyOf(ana), await points()]).toEqual([[], [0, 0]]);
  expect(await noticesOf(ana)).toContainEqual(expect.stringContaining('undid your result'));
});

test.each([[[]], [['2-6 5-7']]])(
  'the players’ own match outlasts an undo after the corrections %j',
  async (scores) => {
    const { ana, enter, logAndConfirm, points } = await final();
    const id = await logAndConfirm();
    await enter('6-2 7-5', { isSameMatch: true });
    for (const score of scores) await enter(score);
    await enter(null);
    expect(await historyOf(ana)).toMatchObject([{ id, status: 'confirmed', event: null }]);
    expect(await points()).toEqual([30, 5]);
  },
);

test('an undo leaves no log confirmed on its own sender’s word', async () => {
  const { ana, rui, enter, points } = await final();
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
  const { organiser, ana, event, logAndConfirm, points } = await final();
  const id = await logAndConfirm({ isFixture: true });
  await organiser.call(endpoint, { params: event.params });
  expect(await historyOf(ana)).toMatchObject([{ id, event: null }]);
  expect(await points()).toEqual([30, 5]);
});

test('a removed event keeps hold of no match', async () => {
  const [flagged, disputed, corrected, undone] = [
    await final(),
    await final(),
    await final(),
    await final(),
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

test('a player who sends an expired result again can’t make it a friendly', async () => {
  const { ana, rui, enter, points } = await final();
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

test('a struck-out result is marked in its event and on its public page', async () => {
  const { event, enter } = await final();
  const id = await enter('6-2 7-5');
  const url = await event.share();
  expect(await textAt(url)).not.toContain('Struck out');
  await server.act((ctx) => voidMatch(ctx, id));
  expect((await event.view()).fixtures[0].isStruckOut).toBe(true);
  expect(await textAt(url)).toContain('Struck out');
});

test('a log that differs from that day’s event result, or repeats it weeks off, is asked about', async () => {
  const { ana, rui, enter } = await final();
  await enter('6-2 7-5', { playedOn: '2027-03-08' });
  server.clock.set('2027-03-20T12:00:00Z');
  for (const told of [{ score: '6-2 7-6' }, { playedOn: '2027-03-19' }]) {
    await expect(logWin(ana, rui, { ...ON_THE_8TH, ...ASKED, ...told })).rejects.toMatchObject({
      field: 'isSameMatch',
    });
  }
});

test('no correction brings back a match that was struck out', async () => {
  const { ana, rui, enter, points } = await final();
  const id = await enter('6-2 7-5');
  await confirm(rui, id);
  await server.act((ctx) => voidMatch(ctx, id));
  await enter('6-2 7-5', { playedOn: '2027-03-07' });
  for (const score of ['6-2 7-6', null, '6-0 6-0']) await enter(score);
  expect(await historyOf(ana)).toMatchObject([{ id, status: 'void' }]);
  expect(await points()).toEqual([0, 0]);
});

test('a retirement, and a result against a guest, reach the history without points', async () => {
  const { organiser, ana, enter } = await final();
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

test('the organiser sees why a result is disputed, for as long as it is, and can send it again', async () => {
  const { rui, event, enter, points } = await final();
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
  const { organiser, ana, rui, event, enter, points } = await final();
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

test('a log between entrants is asked about, and becomes the result where players enter them', async () => {
  const { ana, rui, event } = await final({ playersEnterResults: true });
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
  const { ana, rui, event, enter } = await final();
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
  const { enter } = await final();
  for (const playedOn of ['2020-03-08', '2027-03-05', '2027-03-10']) {
    await expect(enter('6-2 7-5', { playedOn })).rejects.toMatchObject({ field: 'playedOn' });
  }
});

test('nor by an edit of the players’ log', async () => {
  const { ana, rui } = await final();
  const id = await logWin(ana, rui, { ...ON_THE_8TH, isFixture: true });
  const moveTo = (playedOn: string) =>
    ana.call(matchesApi.edit, { params: { id }, body: matchBody(rui, { playedOn, version: 1 }) });
  await expect(moveTo('2020-03-08')).rejects.toMatchObject({ field: 'playedOn' });
  await moveTo('2027-03-07');
});

test('it does take the day that a league’s players agreed on', async () => {
  const { ana, rui, event, enter } = await final({ format: 'league' });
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
  const { organiser, rui, enter, points } = await final({ ageBand: 'u16' }, server.addYouth);
  const id = await enter('6-3 6-4');
  await confirm(rui, id);
  expect(await points()).toEqual([30, 5]);
  expect(JSON.stringify(await matchOf(rui, id))).not.toMatch(new RegExp(`Olga|${organiser.id}`));
});
