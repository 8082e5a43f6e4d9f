import { matchesApi } from '@core/api/matches';
import { historyApi } from '@core/api/matchHistory';
import { noticesApi } from '@core/api/notices';
import { voidMatch } from '@server/matches/answers';
import { notices } from '@server/notices/tables';
import { ledger } from '@server/ranking/tables';
import { reports } from '@server/reports/tables';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  confirm,
  dispute,
  historyOf,
  logWin,
  matchBody,
  matchOf,
  playMatch,
  playMatches,
  pointsOf,
  rankingOf,
  writeNote,
} from '../../support/matches';
import { noticesOf } from '../../support/notices';
import { measureLevelsNow } from '../../support/levels';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const players = (count: number) => Promise.all(range(count).map(() => server.addUser()));
const refusal = (code: string, reason = '') => ({ code, reason: expect.stringContaining(reason) });
const edit = (player, id: string, opponent, score = '6-3 7-5') =>
  player.call(matchesApi.edit, {
    params: { id },
    body: matchBody(opponent, { score, version: 1 }),
  });
const awaiting = async (player) => (await player.call(historyApi.awaitingMe)).items;

test('a match earns nothing until the opponent confirms it', async () => {
  const [ana, rui] = await players(2);
  const id = await logWin(ana, rui);
  await expect(confirm(ana, id)).rejects.toMatchObject(refusal('forbidden'));
  await expect(edit(rui, id, ana)).rejects.toMatchObject(refusal('forbidden'));
  expect((await rankingOf(ana)).mine).toBeNull();

  await confirm(rui, id);
  expect((await matchOf(ana, id)).award).toMatchObject({
    points: 30,
    positionBefore: null,
    positionAfter: 1,
  });
  expect((await matchOf(rui, id)).award).toMatchObject({ points: 5, positionAfter: 2 });
  await expect(edit(ana, id, rui)).rejects.toMatchObject(refusal('conflict', 'already confirmed'));
});

test('50 confirmations at once award the points once', async () => {
  const [ana, rui] = await players(2);
  const id = await logWin(ana, rui);
  await Promise.all(range(50).map(() => confirm(rui, id)));
  expect(await pointsOf([ana, rui])).toEqual([30, 5]);
  expect(await server.act(({ db }) => db.$count(ledger, eq(ledger.matchId, id)))).toBe(2);
});

test('classes are read just before each confirmation, also when several come at once', async () => {
  const [ana, rui, nuno] = await players(3);
  const ids = await Promise.all(range(5).map(() => logWin(ana, rui, { isRematch: true })));
  await playMatches(4, rui, nuno);
  await Promise.all(ids.map((id) => confirm(rui, id)));
  // Three wins with the bonus take her into his class.
  expect(await pointsOf([ana, rui])).toEqual([3 * 40 + 2 * 30, 120 + 5 * 5]);
});

test('in doubles either opponent confirms, and a pair’s class is that of its mean', async () => {
  const [ana, rui, marta, joana, ...others] = await players(7);
  const doubles = (partner) => ({ sport: 'padel', partner: { userId: partner.id } });
  const padel = { sport: 'padel', discipline: 'doubles' };
  await playMatches(7, marta, others.slice(1), doubles(others[0]));

  const id = await logWin(ana, [marta, joana], doubles(rui));
  await expect(confirm(rui, id)).rejects.toMatchObject(refusal('forbidden'));
  await Promise.all([confirm(joana, id), confirm(marta, id)]);
  expect(await pointsOf([ana, rui, marta, joana], padel)).toEqual([40, 40, 215, 5]);
  expect(await pointsOf([ana], { sport: 'padel' })).toEqual([0]);
});

test('a dispute goes back to the reporter, and only the corrected version can be confirmed', async () => {
  const [ana, rui] = await players(2);
  const id = await logWin(ana, rui);
  await dispute(rui, id);
  expect(await awaiting(ana)).toMatchObject([{ id, status: 'disputed' }]);
  expect(await awaiting(rui)).toEqual([]);

  await edit(ana, id, rui, '3-6 4-6');
  await expect(confirm(rui, id, 1)).rejects.toMatchObject(refusal('conflict', 'was changed'));
  await confirm(rui, id, 2);
  expect(await pointsOf([ana, rui])).toEqual([5, 30]);
});

test('an edit that changes the opponent takes the match from the first one', async () => {
  const [ana, rui, marta] = await players(3);
  const id = await logWin(ana, rui);
  const other = await edit(ana, id, marta);
  expect(await historyOf(rui)).toEqual([]);
  expect([...(await awaiting(marta)), ...(await historyOf(ana))]).toMatchObject([
    { id: other.id },
    { id: other.id },
  ]);
});

test('a withdrawal, or a change of opponent, leaves the other player their note and tells them', async () => {
  const [ana, rui, marta] = await players(3);
  const ids = [await logWin(ana, rui, { note: 'Mine' }), await logWin(ana, rui, { score: '6-0' })];
  for (const id of ids) await writeNote(rui, id, 'Serve wide');
  await ana.call(matchesApi.withdraw, { params: { id: ids[0] } });
  await edit(ana, ids[1], marta);
  expect(await historyOf(rui)).toMatchObject(
    ids.map(() => ({ status: 'withdrawn', hasNote: true })),
  );
  expect((await noticesOf(rui)).filter((text) => text.includes('withdrew'))).toHaveLength(2);
  expect(await historyOf(ana)).toHaveLength(1);
  await writeNote(rui, ids[0], '');
  expect(await historyOf(rui)).toMatchObject([{ id: ids[1] }]);
});

test('the 7 days hold without a sweep, restart on an edit, and end a dispute', async () => {
  const [ana, rui] = await players(2);
  const [left, edited, disputed] = await Promise.all(
    ['6-0', '6-1', '6-2'].map((score) => logWin(ana, rui, { score })),
  );
  server.clock.advance({ days: 6, hours: 23 });
  await edit(ana, edited, rui);
  await dispute(rui, disputed);
  expect((await matchOf(rui, left)).status).toBe('pending');

  server.clock.advance({ hours: 1 });
  await expect(confirm(rui, left)).rejects.toMatchObject(refusal('conflict', 'expired'));
  expect((await matchOf(ana, disputed)).status).toBe('expired');
  expect([...(await awaiting(ana)), ...(await awaiting(rui))]).toMatchObject([{ id: edited }]);
  expect(await pointsOf([ana, rui])).toEqual([0, 0]);

  await server.sweep();
  await server.sweep();
  const told = () =>
    server.act(({ db }) => db.select().from(notices).where(eq(notices.userId, ana.id)));
  await expect
    .poll(async () => (await told()).filter(({ kind }) => kind === 'resultExpired'))
    .toHaveLength(2);
});

test('a withdrawn match leaves both histories', async () => {
  const [ana, rui] = await players(2);
  const id = await logWin(ana, rui);
  await ana.call(matchesApi.withdraw, { params: { id } });
  await expect(confirm(rui, id)).rejects.toMatchObject(refusal('conflict', 'withdrawn'));
  expect((await rui.call(historyApi.list, { query: {} })).items).toEqual([]);
});

test('voiding a match takes back its points, record and level, for good', async () => {
  const [ana, rui] = await players(2);
  async function recordOf() {
    await measureLevelsNow(server);
    return (await ana.call(historyApi.playerRecord, { params: ana })).sports;
  }
  await playMatch(rui, ana);
  const before = await recordOf();
  const id = await playMatch(ana, rui);
  expect(await recordOf()).not.toEqual(before);

  await Promise.all(range(2).map(() => server.act((ctx) => voidMatch(ctx, id))));
  expect(await recordOf()).toEqual(before);
  expect(await logWin(ana, rui)).toBe(id);
  expect(await matchOf(ana, id)).toMatchObject({ status: 'void', points: null, award: null });
});

test('each step notifies the side whose turn it is, and answering clears the notice', async () => {
  const [ana, rui] = await players(2);
  const unseen = () =>
    Promise.all(
      [ana, rui].map(async (player) => (await player.call(noticesApi.unseen)).items.length),
    );
  const id = await logWin(ana, rui);
  expect(await unseen()).toEqual([0, 1]);
  await dispute(rui, id);
  expect(await unseen()).toEqual([1, 0]);
  await edit(ana, id, rui);
  expect(await unseen()).toEqual([0, 1]);
  await confirm(rui, id, 2);
  expect(await unseen()).toEqual([1, 0]);
});

test('a report of a match names whoever entered it', async () => {
  const [ana, rui] = await players(2);
  const id = await logWin(ana, rui);
  await rui.call(matchesApi.report, { params: { id }, body: { reason: 'untrue' } });
  expect(await server.act(({ db }) => db.select().from(reports))).toMatchObject([
    { subject: 'match', subjectId: id, accusedId: ana.id, excerpt: '2024-05-01, 6-3 6-4' },
  ]);
});
