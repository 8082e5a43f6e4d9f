import { profileApi } from '@core/api/profile';
import { rankingApi } from '@core/api/ranking';
import { classForPoints, RANK_CLASSES } from '@core/ranking';
import { changeAccount } from '@server/standing/changeAccount';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { playMatch, playMatches, rankingOf } from '../../support/matches';
import type { TestUser } from '../../support/server';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const namesIn = async (viewer, query?) =>
  (await rankingOf(viewer, query)).items.map(({ player }) => player.name);
const publicPage = (cityId: number) =>
  server.nobody.call(rankingApi.publicPage, {
    params: { cityId, sport: 'tennis', discipline: 'singles' },
    query: {},
  });

async function addInOrder(cityId: number, names: string[]) {
  const added: TestUser[] = [];
  for (const name of names) added.push(await server.addUser({ name, cityId }));
  return added;
}

test('ties go to the latest win by day played, then to the older account', async () => {
  const [a, b, c, x, y, z] = await addInOrder(CITIES.porto, [...'ABCXYZ']);
  await playMatch(c, x, { playedOn: '2024-05-09' });
  await playMatch(b, z, { playedOn: '2024-05-01' });
  await playMatch(a, y, { playedOn: '2024-05-01' });
  expect(await namesIn(a)).toEqual([...'CABXYZ']);
});

describe('in a city longer than a page', async () => {
  const people = await addInOrder(CITIES.madrid, range(36).map(String));
  for (const pair of range(18)) {
    await playMatches(pair < 8 ? 4 + (pair % 2) : 1, people[pair], people[pair + 18]);
  }
  const first = await rankingOf(people[0]);
  const all = [...first.items, ...(await rankingOf(people[0], { cursor: first.next })).items];

  test('positions run on across pages', () => {
    expect(all.map(({ position }) => position)).toEqual(range(1, 37));
  });

  test.each(RANK_CLASSES)('Class %i keeps the city’s positions', async (rankClass) => {
    expect((await rankingOf(people[0], { rankClass })).items).toEqual(
      all.filter(({ points }) => classForPoints(points) === rankClass),
    );
  });

  test('each player’s own page begins two above them, or at the top when that is near', async () => {
    for (const person of people) {
      const { mine, items, skipsTop } = await rankingOf(person, { from: 'me' });
      const index = all.findIndex(({ player }) => player.id === person.id);
      const start = index < 5 ? 0 : index - 2;
      expect([mine?.position, skipsTop, items]).toEqual([
        index + 1,
        start > 0,
        all.slice(start, start + 30),
      ]);
    }
  });
});

test('points follow a player to a new city', async () => {
  const [ana, rui] = await addInOrder(CITIES.tokyo, ['Ana', 'Rui']);
  await playMatch(ana, rui);
  await ana.call(profileApi.update, { body: { cityId: CITIES.losAngeles } });
  expect(await rankingOf(ana)).toMatchObject({ mine: { points: 30 }, items: [{ points: 30 }] });
  expect(await rankingOf(rui)).toMatchObject({ mine: { position: 1 }, items: [{ points: 5 }] });
});

test('a hidden player is private, and the public page shortens names and lists no youth', async () => {
  const cityId = CITIES.saoPaulo;
  const [ana, rui] = await addInOrder(cityId, ['<b>Ana Maria Silva', 'Rui Neves']);
  await playMatch(ana, rui);
  await playMatch(await server.addYouth({ cityId }), await server.addYouth({ cityId }));
  await rui.call(profileApi.updatePreferences, { body: { isHidden: true } });
  const page = await publicPage(cityId);
  expect(page).toMatch(/&lt;b&gt;Ana S\..*Private player/);
  expect(page).not.toMatch(/Silva|Rui|Yan/);
  expect(await namesIn(ana)).toEqual([ana.name, 'Private player']);
  expect(await namesIn(rui)).toEqual([ana.name, rui.name]);
});

test('a youth’s points move up a band at midnight on their birthday', async () => {
  server.clock.set('2042-02-28T23:00:00Z');
  const leapling = await server.addYouth({ name: 'Leapling', birthDate: '2028-02-29' });
  const older = await server.addYouth({ name: 'Older' });
  await playMatch(leapling, older);
  expect(await namesIn(older, { band: 'u14' })).toEqual(['Leapling']);
  expect(await namesIn(older)).toEqual(['Older']);

  server.clock.set('2042-03-01T00:00:00Z');
  await server.sweep();
  expect(await namesIn(older)).toEqual(['Leapling', 'Older']);
  expect(await namesIn(older, { band: 'u14' })).toEqual([]);
});

test('adult points start at 0', async () => {
  const [grown, friend] = await Promise.all(
    ['Grown', 'Friend'].map((name) => server.addYouth({ name, age: 17 })),
  );
  await playMatch(grown, friend);
  await server.act((ctx) => changeAccount(ctx, grown.id, { kind: 'cameOfAge' }));
  expect((await rankingOf(grown)).mine).toBeNull();
  expect(await rankingOf(friend)).toMatchObject({ mine: { position: 1 }, items: [{ points: 5 }] });

  await playMatch(await server.addUser(), grown);
  expect((await rankingOf(grown)).mine?.points).toBe(5);
});
