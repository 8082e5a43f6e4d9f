import { profileApi } from '@core/api/profile';
import { expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { playMatch, rankingOf } from '../../support/matches';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const save = (user, body) => user.call(profileApi.update, { body });

test('without a sport a player leaves the tables, and loses nothing', async () => {
  const kept = { about: 'Lefty', availability: [{ weekday: 1, startHour: 18, endHour: 21 }] };
  const levels = [{ sport: 'tennis', level: 4.5 }];
  const ana = await server.addUser({ ...kept, levels, cityId: CITIES.porto });
  const rui = await server.addUser({ cityId: CITIES.porto });
  await playMatch(ana, rui);
  const placesOfRui = async () =>
    [await rankingOf(rui), await rankingOf(rui, { season: 2024 })].map(
      ({ mine, items }) => `${mine.position} of ${items.length}`,
    );

  await save(ana, { levels: [] });
  expect(await ana.call(profileApi.get)).toMatchObject({
    ...kept,
    levels: [],
    formerLevels: levels,
  });
  expect(await placesOfRui()).toEqual(['1 of 1', '1 of 1']);

  await save(ana, { levels });
  expect(await ana.call(profileApi.get)).toMatchObject({ ...kept, levels, formerLevels: [] });
  expect(await placesOfRui()).toEqual(['2 of 2', '2 of 2']);
});

test('a stale form can’t undo a newer level', async () => {
  const ana = await server.addUser();
  const stale = await ana.call(profileApi.get);
  await save(ana, { levels: [{ sport: 'tennis', level: 4 }] });
  await expect(save(ana, { ...stale, about: 'Hello' })).rejects.toMatchObject({ code: 'conflict' });
  await save(ana, { ...(await ana.call(profileApi.get)), about: 'Hello' });
  expect(await ana.call(profileApi.get)).toMatchObject({ about: 'Hello', levels: [{ level: 4 }] });
});
