import { matchesApi } from '@core/api/matches';
import { scheduleApi } from '@core/api/schedule';
import { dayIn, daysAfter, instantAt } from '@core/time';
import { afterEach, expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { agree, anaAndMarta } from '../../support/invites';
import { logWin } from '../../support/matches';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const unscoredOf = async (player) =>
  (await player.call(scheduleApi.unscored)).items.map(({ id }) => id);
afterEach(() => server.clock.set(new Date()));

test('both are asked for the score until either logs that match', async () => {
  const addUser = () => server.addUser({ cityId: CITIES.losAngeles });
  const [ana, marta, rui] = await Promise.all([addUser(), addUser(), addUser()]);
  // An evening there is already the next day in UTC.
  const playedOn = daysAfter(dayIn(ana.city.timeZone, new Date()), 2);
  const match = await agree(ana, marta, {
    startsAt: instantAt(ana.city.timeZone, playedOn, '19:00').toISOString(),
  });
  server.clock.set(match.startsAt);
  server.clock.advance({ hours: 3 });

  await logWin(ana, rui, { playedOn });
  await logWin(ana, marta, { playedOn: daysAfter(playedOn, -1) });
  expect(await unscoredOf(ana)).toEqual([match.id]);
  const id = await logWin(marta, ana, { playedOn });
  expect([await unscoredOf(ana), await unscoredOf(marta)]).toEqual([[], []]);
  await marta.call(matchesApi.withdraw, { params: { id } });
  expect(await unscoredOf(ana)).toEqual([match.id]);
});

test('one player’s skip leaves the other asked, for a week', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const { id, startsAt } = await agree(ana, marta);
  server.clock.set(startsAt);
  await ana.call(scheduleApi.skipScore, { params: { id } });
  expect([await unscoredOf(ana), await unscoredOf(marta)]).toEqual([[], [id]]);
  server.clock.advance({ days: 8 });
  expect(await unscoredOf(marta)).toEqual([]);
});
