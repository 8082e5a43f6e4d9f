import { blocksApi } from '@core/api/blocks';
import { moderationApi } from '@core/api/moderation';
import { profileApi } from '@core/api/profile';
import { rankingApi } from '@core/api/ranking';
import { describe, expect, test } from 'vitest';
import { clientFor } from '../../support/client';
import { CITIES } from '../../support/database';
import { playMatch, playMatches, pointsOf, rankingOf } from '../../support/matches';
import { addOperator } from '../../support/operators';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const operator = await addOperator(server);
const season = 2024;
const named = (names: string, draft?) =>
  Promise.all(names.split(' ').map((name) => server.addUser({ name, ...draft })));
const rowsFor = async (viewer, query?) =>
  (await rankingOf(viewer, query)).items.map(
    ({ position, player, won, lost, points }) =>
      `${position} ${player.name} ${won}-${lost} ${points}`,
  );
const reportsOn = async (...people) =>
  (await operator.call(moderationApi.queue)).items.filter(({ accused }) =>
    people.some(({ id }) => id === accused.id),
  );

describe('22 one-set wins over one friend in a day', async () => {
  const [nuno, friend, ana, ...others] = await named('Nuno Friend Ana B C D E F', {
    cityId: CITIES.porto,
  });
  for (const other of others) await playMatch(ana, other);
  await playMatches(22, nuno, friend, { score: '6-0' });

  test('lead the ranking, and not the season', async () => {
    expect((await rowsFor(ana)).slice(0, 2)).toEqual(['1 Nuno 22-0 660', '2 Ana 5-0 150']);
    expect((await rowsFor(ana, { season })).slice(0, 3)).toEqual([
      '1 Ana 5-0 150',
      '2 Nuno 22-0 120',
      '3 Friend 0-22 20',
    ]);
    expect((await rankingOf(nuno, { season })).mine).toMatchObject({ position: 2, points: 120 });
  });

  test('show on the public pages with won and lost', async () => {
    const params = { cityId: CITIES.porto, sport: 'tennis', discipline: 'singles' };
    const textOf = async (query) =>
      (await server.nobody.call(rankingApi.publicPage, { params, query })).replace(
        /(<[^>]*>)+/g,
        ' ',
      );
    expect(await textOf({})).toContain('1 Nuno 22 won · 0 lost 1 660');
    expect(await textOf({ season })).toContain(
      '1 Ana 5 won · 0 lost 150 2 Nuno 22 won · 0 lost 120',
    );
  });

  test('are on no public page that a youth may open, and show no new name across a block', async () => {
    const input = {
      params: { cityId: CITIES.porto, sport: 'tennis', discipline: 'singles' },
      query: {},
    };
    await expect((await server.addYouth()).call(rankingApi.publicPage, input)).rejects.toThrow();
    await ana.call(blocksApi.block, { params: others[0] });
    await others[0].call(profileApi.update, { body: { name: 'Renamed' } });
    expect(await nuno.call(rankingApi.publicPage, input)).toContain('Renamed');
    expect(await ana.call(rankingApi.publicPage, input)).toMatch(
      /^(?!.*Renamed).*Nuno.*Private player/s,
    );
  });

  test('are reported in the language of the operator who reads it', async () => {
    const [params] = await reportsOn(nuno);
    const inSpanish = clientFor(server.url, operator.token, 'es');
    expect(params.excerpt).toMatch(/^8 or more ranked wins/);
    expect((await inSpanish.call(moderationApi.report, { params })).excerpt).toMatch(
      /^8 o más victorias/,
    );
  });

  test('reach the operator once, who can strike one out', async () => {
    const [report, ...more] = await reportsOn(nuno, friend, ana);
    expect(more).toEqual([]);
    expect(await operator.call(moderationApi.report, { params: report })).toMatchObject({
      subject: 'match',
      accused: { id: nuno.id },
      reporter: null,
    });
    await operator.call(moderationApi.removeContent, { params: report, body: { note: 'Made up' } });
    expect(await rowsFor(ana, { season })).toContain('2 Nuno 21-0 120');
    await playMatch(nuno, friend);
    expect(await reportsOn(nuno)).toEqual([]);
  });
});

test('a weekly match with one friend is no burst, but eight backdated at once are', async () => {
  const [ana, rui] = await named('Ana Rui');
  for (let week = 0; week < 9; week++) {
    await playMatch(ana, rui);
    server.clock.advance({ days: 7 });
  }
  expect(await reportsOn(ana, rui)).toEqual([]);
  for (let month = 1; month <= 8; month++)
    await playMatch(rui, ana, { playedOn: `2023-0${month}-01` });
  expect(await reportsOn(ana, rui)).toMatchObject([{ accused: { id: rui.id } }]);
});

test('a result belongs to the year in which it was played', async () => {
  const [ana, rui] = await named('Ana Rui');
  await playMatch(ana, rui, { playedOn: '2023-12-31' });
  await playMatch(rui, ana, { playedOn: '2024-01-01' });
  expect(await pointsOf([ana, rui], { season: 2023 })).toEqual([30, 5]);
  expect(await pointsOf([ana, rui], { season: 2024 })).toEqual([5, 30]);
  expect(await rowsFor(ana, { season: 2022 })).toEqual([]);
});

test('a win takes a loss’s place, and each pair is an opponent of its own', async () => {
  const [ana, partner, x, y, z] = await named('Ana P X Y Z');
  const doubles = { season, discipline: 'doubles' };
  await playMatches(4, x, [ana, partner], { partner: { userId: y.id } });
  await playMatch(ana, [y, x], { partner: { userId: partner.id } });
  expect(await pointsOf([ana], doubles)).toEqual([40 + 3 * 5]);
  await playMatch(x, [ana, partner], { partner: { userId: z.id } });
  expect(await pointsOf([ana], doubles)).toEqual([40 + 4 * 5]);
});

test('a season follows a player to a new city, and stays in its pool', async () => {
  const [ana, rui] = await named('Ana Rui');
  const cityId = CITIES.tokyo;
  const youth = await server.addYouth({ name: 'Yan', cityId });
  await playMatch(ana, rui);
  await playMatch(youth, await server.addYouth({ age: 13, cityId }));
  await ana.call(profileApi.update, { body: { cityId } });
  expect(await rowsFor(ana, { season })).toEqual(['1 Ana 1-0 30']);
  expect(await rowsFor(youth, { season })).toEqual(['1 Yan 1-0 30']);
  await expect(rowsFor(ana, { season, band: 'u16' })).rejects.toMatchObject({ code: 'not_found' });
});
