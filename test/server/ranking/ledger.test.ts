/** Random seasons against the real server, checked against plain sums and a plain sort. */
import { Refusal } from '@core/api/errors';
import { matchesApi } from '@core/api/matches';
import { historyApi } from '@core/api/matchHistory';
import { profileApi } from '@core/api/profile';
import { seasonOf, seasonTotal } from '@core/ranking';
import { voidMatch } from '@server/matches/answers';
import { ledger } from '@server/ranking/tables';
import { orderBy, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { confirm, logWin, matchBody, matchOf, pointsOf, rankingOf } from '../../support/matches';
import type { TestUser } from '../../support/server';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const PLAYERS = 5;

const step = fc.record({
  kind: fc.constantFrom(
    ...'log log log log confirm confirm confirm confirm dispute edit withdraw void wait move'.split(
      ' ',
    ),
  ),
  pick: fc.nat(999),
  score: fc.constantFrom('6-3 6-4', '3-6 4-6', '6-2 ret.'),
  playedOn: fc.constantFrom('2023-12-31', '2024-05-01', '2024-05-02'),
});

/** Every ranked player of every season so far, as their own history has them. */
const expected: { id: string; cityId: number; points: number; lastWin: string; age: number }[] = [];
const statusesSeen = new Set<string>();

async function playSeason(people: TestUser[], bursts) {
  const logged: { id: string; reporter: TestUser; opponent: TestUser }[] = [];

  async function take({ kind, pick, ...details }) {
    const player = people[pick % PLAYERS];
    if (kind === 'wait') return server.clock.advance({ days: 4 });
    if (kind === 'move') {
      player.city.id = CITIES.porto;
      return player.call(profileApi.update, { body: { cityId: CITIES.porto } });
    }
    if (kind === 'log' || logged.length === 0) {
      const opponent = people.filter((other) => other !== player)[pick % (PLAYERS - 1)];
      const id = await logWin(player, opponent, details);
      return logged.push({ id, reporter: player, opponent });
    }
    const { id, reporter, opponent } = logged.at(-1 - (pick % Math.min(logged.length, 4)))!;
    const { version } = await matchOf(reporter, id);
    const params = { id };
    return {
      confirm: () => confirm(opponent, id, version),
      dispute: () =>
        opponent.call(matchesApi.dispute, { params, body: { version, reason: 'score' } }),
      edit: () =>
        reporter.call(matchesApi.edit, {
          params,
          body: { ...matchBody(opponent, details), version },
        }),
      withdraw: () => reporter.call(matchesApi.withdraw, { params }),
      void: () => server.act((ctx) => voidMatch(ctx, id)),
    }[kind]();
  }

  const unlessOutOfTurn = (error) => {
    if (!(error instanceof Refusal && ['conflict', 'forbidden'].includes(error.code))) throw error;
  };
  for (const burst of bursts)
    await Promise.all(burst.map((each) => take(each).catch(unlessOutOfTurn)));
}

async function checkTotals(player: TestUser) {
  const { items } = await player.call(historyApi.list, { query: {} });
  const ranked = items.filter(
    ({ status, score }) => status === 'confirmed' && score.ending === 'completed',
  );
  const wins = ranked.filter(({ score }) => score.winner === 'a');
  for (const match of items) {
    statusesSeen.add(match.status);
    const possible = wins.includes(match) ? [30, 40] : [ranked.includes(match) ? 5 : null];
    expect(possible).toContain(match.points);
  }
  const points = sumBy(ranked, (match) => match.points!);
  const rows = await server.act(({ db }) => db.select().from(ledger));
  expect(sumBy(rows, (row) => (row.userId === player.id ? row.points : 0))).toBe(points);
  expect((await rankingOf(player)).mine?.points ?? 0).toBe(points);
  for (const season of [2023, 2024]) {
    const results = ranked
      .filter(({ playedOn }) => seasonOf(playedOn) === season)
      .map((match) => ({ ...match, opponentIds: match.opponents.map(({ id }) => id) }));
    expect(await pointsOf([player], { season })).toEqual([seasonTotal(results).points]);
  }
  const lastWin = wins[0]?.playedOn ?? '';
  if (points > 0)
    expected.push({
      id: player.id,
      cityId: player.city.id,
      points,
      lastWin,
      record: [wins.length, ranked.length - wins.length],
      age: -expected.length,
    });
}

async function checkPositions(player: TestUser) {
  const inCity = expected.filter(({ cityId }) => cityId === player.city.id);
  const sorted = orderBy(inCity, ['points', 'lastWin', 'age'], ['desc']);
  const { items, mine } = await rankingOf(player);
  expect(items.map((row) => [row.position, row.player.id, row.won, row.lost])).toEqual(
    sorted.slice(0, 30).map(({ id, record }, index) => [index + 1, id, ...record]),
  );
  expect(mine?.position ?? 0).toBe(sorted.findIndex(({ id }) => id === player.id) + 1);
}

test('totals equal the ledger, and positions equal a plain sort', async () => {
  const season = fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), {
    minLength: 25,
    maxLength: 35,
  });
  await fc.assert(
    fc.asyncProperty(fc.noBias(season), async (bursts) => {
      const people: TestUser[] = [];
      for (const name of range(PLAYERS).map(String)) people.push(await server.addUser({ name }));
      await playSeason(people, bursts);
      for (const player of people) await checkTotals(player);
      await server.sweep();
      for (const player of people) await checkPositions(player);
    }),
    { seed: 11, numRuns: 8, endOnFailure: true },
  );
  expect([...statusesSeen]).toEqual(
    expect.arrayContaining(['confirmed', 'expired', 'pending', 'void']),
  );
  expect(expected.length).toBeGreaterThan(20);
});
