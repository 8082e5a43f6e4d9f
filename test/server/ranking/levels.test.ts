import { historyApi } from '@core/api/matchHistory';
import { privacyApi } from '@core/api/privacy';
import { profileApi } from '@core/api/profile';
import { measureLevels } from '@core/level';
import { voidMatch } from '@server/matches/answers';
import { strengths } from '@server/matches/tables';
import { markLevelsStale } from '@server/players/markLevelsStale';
import { staleLevels } from '@server/players/tables';
import { range } from 'es-toolkit';
import { Random } from 'random';
import { expect, test } from 'vitest';
import { DEMO_PASSWORD } from '../../../dev/demo/logins';
import { measureLevelsNow } from '../../support/levels';
import { logWin, playMatch } from '../../support/matches';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const players = (count, draft?) => Promise.all(range(count).map(() => server.addUser(draft)));

async function measuredOf(people) {
  await measureLevelsNow(server);
  const records = people.map((player) => player.call(historyApi.playerRecord, { params: player }));
  return (await Promise.all(records)).map(({ sports }) => sports[0].measured);
}

const THREE_MATCHES = [
  [1, 0, { playedOn: '2024-05-01', score: '6-0 6-1' }],
  [2, 1, { playedOn: '2024-06-01', score: '6-2 6-3' }],
  [0, 2, { playedOn: '2024-07-01', score: '7-6 7-5' }],
];

async function played(matches) {
  const [people, ids] = [await players(3), []];
  for (const [winner, loser, details] of matches) {
    ids.push(await playMatch(people[winner], people[loser], details));
    await measureLevelsNow(server);
  }
  return { people, ids };
}

test('the order of logging changes no level', async () => {
  const [forwards, backwards] = [
    await played(THREE_MATCHES),
    await played(THREE_MATCHES.toReversed()),
  ];
  const levels = await measuredOf(forwards.people);
  expect(levels).toMatchObject([{ level: 2.9 }, { level: 3.1 }, { level: 3.1 }]);
  expect(await measuredOf(backwards.people)).toEqual(levels);
});

test('a struck-out match leaves the levels as if it had never been logged', async () => {
  const { people, ids } = await played(THREE_MATCHES);
  const strikeOut = (id) => server.act((ctx) => voidMatch(ctx, id));
  await strikeOut(ids[0]);
  expect(await measuredOf(people)).toEqual(
    await measuredOf((await played(THREE_MATCHES.slice(1))).people),
  );
  await strikeOut(ids[2]);
  expect(await measuredOf(people)).toMatchObject([null, { matches: 1 }, { matches: 1 }]);
});

test('a friendly is measured; a retirement, a guest and an unconfirmed match are not', async () => {
  const [ana, rui] = await players(2);
  await playMatch(ana, rui, { score: '6-0 3-0 ret.' });
  await logWin(ana, [], { opponents: [{ guest: 'Gil' }] });
  await logWin(ana, rui, { score: '6-1 6-1' });
  expect(await measuredOf([ana])).toEqual([null]);
  await playMatch(ana, rui, { isFriendly: true });
  expect(await measuredOf([ana])).toMatchObject([{ matches: 1 }]);
});

test('levels follow a self-rating, and a former user is not taken for a beginner', async () => {
  const [ana, rui] = await players(2, { level: 5 });
  await playMatch(rui, ana);
  const [before] = await measuredOf([ana]);
  await rui.call(profileApi.update, { body: { levels: [{ sport: 'tennis', level: 6 }] } });
  expect((await measuredOf([ana]))[0].level).toBeGreaterThan(before.level);

  await rui.call(privacyApi.deleteAccount, { body: { password: DEMO_PASSWORD } });
  expect((await measuredOf([ana]))[0].level).toBe(4.9);
  const stored = await server.act(({ db }) => db.select().from(strengths));
  expect(stored.map(({ userId }) => userId)).not.toContain(rui.id);
});

test('where more players are linked than a circle holds, levels stay near the whole fit', async () => {
  const [people, chance, results] = [await players(24), new Random('circles'), []];
  for (let left = 60; left > 0; left--) {
    const [winner, loser] = chance.shuffle(people);
    const lost = chance.int(1, 4);
    await playMatch(winner, loser, { score: `6-${lost} 6-4` });
    results.push({
      day: '2024-05-01',
      a: [winner.id],
      b: [loser.id],
      games: { a: 12, b: lost + 4 },
    });
    await measureLevelsNow(server, 30);
  }
  const whole = measureLevels(results, () => 3);
  const stored = await server.act(({ db }) => db.select().from(strengths));
  for (const [id, { level, matches }] of whole) {
    expect(stored.find(({ userId }) => userId === id)).toMatchObject({
      mu: expect.closeTo(level, 1),
      matches,
    });
  }
});

test('a backlog is worked off without waiting for further sweeps', async () => {
  const [ana, rui] = await players(2);
  await playMatch(ana, rui);
  await server.act((ctx) =>
    markLevelsStale(ctx, Array(1200).fill({ userId: ana.id, sport: 'padel' })),
  );
  await server.sweep();
  await expect.poll(() => server.act(({ db }) => db.$count(staleLevels))).toBe(0);
  expect(await measuredOf([ana])).toMatchObject([{ matches: 1 }]);
});
