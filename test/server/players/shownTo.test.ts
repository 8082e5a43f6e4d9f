import { connectionsApi } from '@core/api/contacts';
import { invitesApi } from '@core/api/invites';
import { playersApi } from '@core/api/players';
import { profileApi } from '@core/api/profile';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { askToConnect, connect } from '../../support/contacts';
import { CITIES } from '../../support/database';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const availability = [{ weekday: 1, startHour: 18, endHour: 21 }];
const profileOf = (viewer, { id }) => viewer.call(playersApi.profile, { params: { id } });
const search = (viewer, query) =>
  viewer.call(playersApi.search, { query: { sport: 'tennis', ...query } });

/** Every answer that a player's hours go into. */
async function learnAbout(viewer, player) {
  const findIn = ({ items }) => items.find(({ id }) => id === player.id);
  const radar = await viewer.call(playersApi.radar, { query: { sport: 'tennis' } });
  const suggested = await viewer.call(invitesApi.suggestions, {
    query: { playerIds: [player.id] },
  });
  return {
    profile: await profileOf(viewer, player),
    isFoundByHour: findIn(await search(viewer, { slots: ['1-18-21'] })) !== undefined,
    hasSuggestions: suggested.items.length > 0,
    reasons: findIn(radar).reasons.map(({ part }) => part),
    score: findIn(radar).score,
  };
}

const SHOWN = {
  profile: { availability, hidesHours: false },
  isFoundByHour: true,
  hasSuggestions: true,
  reasons: ['level', 'schedule'],
  score: 65,
};
const HIDDEN = {
  profile: { availability: [], hidesHours: true },
  isFoundByHour: false,
  hasSuggestions: false,
  reasons: ['level'],
  score: 65,
};

test('hidden hours show while two are connected, and count in the radar’s score all along', async () => {
  const add = () => server.addUser({ availability });
  const [ana, rui] = [await add(), await add()];
  expect(await learnAbout(rui, ana)).toMatchObject(SHOWN);

  await ana.call(profileApi.update, { body: { onlyConnectionsSeeHours: true } });
  await ana.call(profileApi.update, { body: { about: 'Lefty' } });
  await askToConnect(rui, ana);
  expect(await learnAbout(rui, ana)).toMatchObject(HIDDEN);
  expect(await learnAbout(ana, rui)).toMatchObject(SHOWN);
  expect(await profileOf(ana, ana)).toMatchObject(SHOWN.profile);

  await connect(rui, ana);
  expect(await learnAbout(rui, ana)).toMatchObject(SHOWN);
  await ana.call(connectionsApi.remove, { params: { id: rui.id } });
  expect(await learnAbout(rui, ana)).toMatchObject(HIDDEN);
});

test('whatever the hidden hours are, only the score tells a stranger anything of them', async () => {
  const cityId = CITIES.porto;
  const ana = await server.addUser({ cityId, onlyConnectionsSeeHours: true });
  const rui = await server.addUser({ cityId, availability });
  const withNoHours = await learnAbout(rui, ana);
  const anySlot = fc
    .tuple(fc.nat(2), fc.integer({ min: 15, max: 21 }))
    .map(([weekday, startHour]) => ({ weekday, startHour, endHour: startHour + 3 }));
  await fc.assert(
    fc.asyncProperty(fc.array(anySlot), async (slots) => {
      await ana.call(profileApi.update, { body: { availability: slots } });
      expect(await learnAbout(rui, ana)).toEqual({ ...withNoHours, score: expect.any(Number) });
    }),
    { seed: 5, numRuns: 12 },
  );
});

test('a youth’s gender shows only to connections, and no youth can search by one', async () => {
  const girl = await server.addYouth({ gender: 'woman' });
  const [friend, stranger] = [await server.addYouth(), await server.addYouth()];
  await connect(friend, girl);
  const seen = await Promise.all([girl, friend, stranger].map((viewer) => profileOf(viewer, girl)));
  expect(seen.map(({ gender }) => gender)).toEqual(['woman', 'woman', null]);
  await expect(search(stranger, { gender: 'woman' })).rejects.toMatchObject({ field: 'gender' });
});

test('an adult’s gender shows to everyone, until they take it back', async () => {
  const cityId = CITIES.madrid;
  const ana = await server.addUser({ cityId, gender: 'woman' });
  const rui = await server.addUser({ cityId });
  const seen = async () => [
    (await profileOf(rui, ana)).gender,
    (await search(rui, { gender: 'woman' })).items.length,
  ];
  expect(await seen()).toEqual(['woman', 1]);
  await ana.call(profileApi.update, { body: { gender: null } });
  expect(await seen()).toEqual([null, 0]);
});
