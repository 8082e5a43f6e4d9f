import { matchesApi } from '@core/api/matches';
import { historyApi } from '@core/api/matchHistory';
import { rankingApi } from '@core/api/ranking';
import { daysAfter } from '@core/time';
import { voidMatch } from '@server/matches/answers';
import { deleteAccount } from '@server/privacy/deletion';
import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { parse } from 'papaparse';
import { expect, test } from 'vitest';
import { confirm, logWin, matchOf, playMatch, pointsOf, rankingOf } from '../../support/matches';
import { ownDataOf } from '../../support/ownData';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const players = (count: number) => Promise.all(range(count).map(() => server.addUser()));
const on = (day: number) => ({ playedOn: daysAfter('2024-01-01', day) });

test('streaks follow the days played, and count only results that stand', async () => {
  const [ana, rui, marta] = await players(3);
  const recordOf = (query = {}) => ana.call(historyApi.record, { query });
  for (const day of [1, 2, 4, 5, 6]) await playMatch(ana, rui, on(day));
  await playMatch(marta, ana, { ...on(7), sport: 'padel' });
  await playMatch(marta, ana, { ...on(8), score: 'W/O' });
  const late = await logWin(rui, ana, on(3));
  expect(await recordOf()).toEqual({ played: 6, won: 5, streak: -1, bestStreak: 5 });

  await confirm(ana, late);
  expect(await recordOf({ sport: 'tennis' })).toEqual({
    played: 6,
    won: 5,
    streak: 3,
    bestStreak: 3,
  });
  expect(await recordOf({ opponentId: marta.id })).toMatchObject({ played: 1, won: 0 });
  const { headToHead } = await rui.call(historyApi.playerRecord, { params: ana });
  expect(headToHead).toMatchObject({ played: 6, won: 1 });

  const { items } = await ana.call(rankingApi.pointsHistory);
  expect(items.map(({ sport, steps }) => [sport, steps.map(({ total }) => total)])).toEqual([
    ['tennis', [30, 60, 65, 95, 125, 155]],
    ['padel', [5]],
  ]);
});

test('history pages by day without a gap, and filters by sport and opponent', async () => {
  const [ana, rui, marta] = await players(3);
  const list = (query = {}) => ana.call(historyApi.list, { query });
  const days = range(34).map((n) => n % 9);
  await Promise.all(days.map((day) => logWin(ana, rui, { ...on(day), isRematch: true })));
  const padel = await logWin(marta, ana, { ...on(9), sport: 'padel' });

  const first = await list();
  const all = [...first.items, ...(await list({ cursor: first.next })).items];
  expect(all.map(({ playedOn }) => ({ playedOn }))).toEqual(
    [9, ...days.sort((a, b) => b - a)].map(on),
  );
  expect(new Set(all.map(({ id }) => id)).size).toBe(35);
  expect((await list({ sport: 'padel' })).items).toMatchObject([{ id: padel }]);
  expect((await list({ opponentId: marta.id })).items).toMatchObject([{ id: padel }]);
  await expect(list({ cursor: 'forged' })).rejects.toMatchObject({ code: 'invalid' });
});

test('a note can be edited later, is its writer’s alone, and stays text in the export', async () => {
  const [ana, rui] = [await server.addUser(), await server.addUser({ name: 'Rui "Ace", Neves' })];
  const id = await playMatch(ana, rui, { score: '6-3', note: 'First thought' });
  const note = '=SUM(A1)\nsecond line';
  await ana.call(matchesApi.setNote, { params: { id }, body: { note } });
  expect((await matchOf(ana, id)).note).toBe(note);

  const sheetOf = async (player) =>
    parse((await player.call(historyApi.export, { query: {} })) as string, { header: true }).data;
  expect(await sheetOf(ana)).toMatchObject([
    { Opponents: rui.name, Result: 'Won', Score: '6–3', Points: '30', Note: `'${note}` },
  ]);
  expect(await sheetOf(rui)).toMatchObject([{ Result: 'Lost', Score: '3–6', Note: '' }]);
});

test('someone who leaves takes their notes, guests and rank, and opponents keep their points', async () => {
  const [ana, rui] = await players(2);
  const [kept, voided] = [
    await playMatch(ana, rui, { note: 'Secretnote' }),
    await playMatch(rui, ana),
  ];
  const open = await logWin(ana, rui, on(2));
  await logWin(ana, [], { opponents: [{ guest: 'Secretguest' }] });
  const removed = await logWin(ana, [], { opponents: [{ guest: 'Secretcousin' }] });
  await ana.call(matchesApi.withdraw, { params: { id: removed } });
  const exported = async (player) => JSON.stringify(await ownDataOf(player));
  expect((await exported(ana)).match(/Secret\w+/g)?.sort()).toEqual(['Secretguest', 'Secretnote']);
  expect(await exported(rui)).not.toContain('Secret');

  await server.act((ctx) => deleteAccount(ctx, ana.id));
  expect((await matchOf(rui, kept)).opponents).toMatchObject([{ id: null, name: 'Former user' }]);
  expect((await matchOf(rui, open)).status).toBe('withdrawn');
  expect(await pointsOf([rui])).toEqual([35]);
  const { rows } = await server.act(({ db }) =>
    db.execute(sql`select line_up, note from matches join match_players on match_id = id`),
  );
  expect(JSON.stringify(rows)).not.toContain('Secret');

  await server.act((ctx) => voidMatch(ctx, voided));
  expect(await pointsOf([rui])).toEqual([5]);
  expect(JSON.stringify(await rankingOf(rui))).not.toContain('Former user');
});
