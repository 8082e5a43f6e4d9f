import { historyApi } from '@core/api/matchHistory';
import { requireScore } from '@core/api/scores';
import { recordFixtureResult, withdrawFixtureResult } from '@server/matches/fixtureResults';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { confirm, logWin, matchOf, pointsOf } from '../../support/matches';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const organiser = await server.addUser({ name: 'Olga Organiser' });

function fixture(a, b) {
  const fixtureId = randomUUID();
  const enter = async (score = '6-3 6-4', enteredBy = organiser) =>
    (await server.act((ctx) =>
      recordFixtureResult(ctx, {
        fixtureId,
        event: { name: 'Lisbon Open', link: '/tournaments' },
        enteredById: enteredBy.id,
        cityId: CITIES.lisbon,
        pool: a.pool,
        sport: 'tennis',
        playedOn: '2024-05-01',
        courtId: null,
        sides: { a: [a.id], b: [b.id] },
        score: requireScore({ score, gaveUp: 'b' }),
        format: 'standard',
      }),
    ))!;
  return { enter, clear: () => server.act((ctx) => withdrawFixtureResult(ctx, fixtureId)) };
}

const twoAdults = () => Promise.all([server.addUser(), server.addUser()]);

test('a result entered twice counts once, and a correction reverses its points', async () => {
  const [ana, rui] = await twoAdults();
  const { enter, clear } = fixture(ana, rui);
  const id = await enter();
  await confirm(ana, id);
  expect(await enter()).toBe(id);
  expect(await pointsOf([ana, rui])).toEqual([30, 5]);

  expect(await enter('3-6 4-6')).toBe(id);
  expect(await pointsOf([ana, rui])).toEqual([0, 0]);
  await confirm(rui, id, 2);
  expect(await pointsOf([ana, rui])).toEqual([5, 30]);

  await clear();
  expect(await pointsOf([ana, rui])).toEqual([0, 0]);
  expect((await ana.call(historyApi.list, { query: {} })).items).toEqual([]);
});

test('a player who enters their own fixture can neither confirm nor edit its match', async () => {
  const [ana, rui] = await twoAdults();
  const id = await fixture(ana, rui).enter('6-3 6-4', rui);
  expect((await matchOf(rui, id)).steps).toEqual([]);
  expect((await matchOf(ana, id)).steps).toEqual(['confirm', 'dispute']);
});

test('a fixture and a player’s log of it are one match, and a second fixture is another', async () => {
  const [ana, rui] = await twoAdults();
  const id = await logWin(ana, rui);
  await confirm(rui, id);
  expect(await fixture(rui, ana).enter('3-6 4-6')).toBe(id);
  expect(await matchOf(ana, id)).toMatchObject({ event: { name: 'Lisbon Open' }, points: 30 });
  expect(await fixture(ana, rui).enter()).not.toBe(id);
});

test('an adult organiser’s entry ranks youths in their own pool, and doesn’t name the organiser', async () => {
  const [tiago, rita] = await Promise.all([server.addYouth(), server.addYouth()]);
  const id = await fixture(tiago, rita).enter();
  await confirm(rita, id);
  expect(await pointsOf([tiago, rita], { band: 'u16' })).toEqual([30, 5]);
  expect(JSON.stringify(await matchOf(rita, id))).not.toMatch(new RegExp(`Olga|${organiser.id}`));
});
