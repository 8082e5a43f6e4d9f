import { invitesApi } from '@core/api/invites';
import { profileApi } from '@core/api/profile';
import { INVITES_PER_DAY } from '@core/invites';
import { timeIn } from '@core/time';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { boxOf } from '../../support/contacts';
import { CITIES } from '../../support/database';
import { agree, anaAndMarta, inHours, invite } from '../../support/invites';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();

test('a wrong invite is refused at its field, and leaves nothing behind', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const rui = await server.addUser();
  for (const [form, field] of [
    [{ startsAt: inHours(-1) }, 'startsAt'],
    [{ startsAt: inHours(24 * 400) }, 'startsAt'],
    [{ startsAt: '2027-02-30T18:00:00Z' }, 'startsAt'],
    [{ opponentIds: [] }, 'opponentIds'],
    [{ opponentIds: [ana.id] }, 'opponentIds'],
    [{ opponentIds: [marta.id, rui.id] }, 'opponentIds'],
    [{ discipline: 'doubles', partnerId: marta.id }, 'opponentIds'],
    [{ courtId: randomUUID() }, 'courtId'],
    [{ cityId: 1 }, 'cityId'],
    [{ note: 'a\0b' }, 'note'],
  ]) {
    await expect(invite(ana, marta, form)).rejects.toMatchObject({ code: 'invalid', field });
  }
  expect(await boxOf(ana, 'sent')).toEqual([]);
});

test('no invite crosses between pools, even as one of three', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const youth = await server.addYouth();
  const missing = { code: 'not_found' };
  await expect(invite(youth, ana)).rejects.toMatchObject(missing);
  await expect(
    invite(ana, marta, { discipline: 'doubles', partnerId: youth.id }),
  ).rejects.toMatchObject(missing);
  expect(await ana.call(invitesApi.setup, { query: { playerId: youth.id } })).toEqual(
    await ana.call(invitesApi.setup, { query: { playerId: randomUUID() } }),
  );
});

test('an invite sent twice at once arrives once', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const form = { startsAt: inHours(40) };
  const tries = await Promise.allSettled([invite(ana, marta, form), invite(ana, marta, form)]);
  expect(tries.map((outcome) => outcome.reason?.reason).sort()).toEqual([
    'You’ve already invited Marta for this time.',
    undefined,
  ]);
  expect(await boxOf(marta, 'received')).toHaveLength(1);
});

test('someone who takes messages only from connections gets no stranger’s note', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await marta.call(profileApi.updatePreferences, { body: { onlyConnectionsMessage: true } });
  await expect(invite(ana, marta, { note: 'Hello' })).rejects.toMatchObject({
    code: 'forbidden',
    field: 'note',
  });
  expect(await invite(ana, marta)).toMatchObject({ status: 'sent' });
});

test('invites are limited by the day', async () => {
  const [ana, marta] = await anaAndMarta(server);
  for (const hours of range(INVITES_PER_DAY))
    await invite(ana, marta, { startsAt: inHours(30 + hours) });
  await expect(invite(ana, marta)).rejects.toMatchObject({ code: 'too_many' });
});

test('an invite to someone of another city can be in either, on that city’s clock', async () => {
  const availability = [{ weekday: 2, startHour: 18, endHour: 20 }];
  const ana = await server.addUser({ availability, sports: ['tennis', 'padel'] });
  const kenji = await server.addUser({ availability, sports: ['padel'], cityId: CITIES.tokyo });
  expect(await ana.call(invitesApi.setup, { query: { playerId: kenji.id } })).toMatchObject({
    sport: 'padel',
    cities: [{ name: 'Lisbon' }, { name: 'Tokyo' }],
  });
  const query = { playerIds: [kenji.id], cityId: CITIES.tokyo };
  const [startsAt] = (await ana.call(invitesApi.suggestions, { query })).items;
  expect(timeIn('Asia/Tokyo', new Date(startsAt))).toBe('18:00');
  const sent = await invite(ana, kenji, { startsAt, cityId: CITIES.tokyo });
  expect(sent.city.timeZone).toBe('Asia/Tokyo');
});

test('suggestions avoid my agreed matches, and give away nobody else’s', async () => {
  const availability = [{ weekday: 2, startHour: 18, endHour: 20 }];
  const [ana, marta, rui] = await Promise.all(range(3).map(() => server.addUser({ availability })));
  const suggested = async (player, { id }) =>
    (await player.call(invitesApi.suggestions, { query: { playerIds: [id] } })).items;
  const [, second] = await suggested(ana, marta);
  await agree(marta, rui, { startsAt: second });
  expect(await suggested(marta, ana)).not.toContain(second);
  expect(await suggested(ana, marta)).toContain(second);
});
