import { courtsApi } from '@core/api/courts';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { logWin, matchOf } from '../../support/matches';
import { serverForFile } from '../serverForFile';
import { addCourt, anyCourt, uploadPhoto } from './anyCourt';

const server = await serverForFile();
server.clock.set('2026-06-01T12:00Z');
const [manager, player] = [await server.addUser(), await server.addUser()];
const seenBy = (user, { params }) => user.call(courtsApi.get, { params });

test('a court reads back as it was listed, with its phone in international form', async () => {
  const facts = {
    name: 'Jamor Courts',
    hours: [{ weekdays: [1, 2], opens: '08:00', closes: '01:00' }],
    price: { amount: 1800, currency: 'EUR' },
    offer: { text: 'Second hour free', lastDay: '2026-06-30' },
    isPartner: true,
  };
  const court = await addCourt(manager, {
    ...facts,
    sports: ['padel', 'tennis', 'padel'],
    contact: { phone: '(21) 000-0001', email: ' Desk@Example.org ' },
  });
  expect(await seenBy(player, court)).toMatchObject({
    ...facts,
    sports: ['tennis', 'padel'],
    contact: { phone: '+351 21 000 0001', email: 'desk@example.org' },
    isMine: false,
  });
  expect(JSON.stringify(await seenBy(player, court))).not.toContain(manager.id);
  expect((await seenBy(await server.addYouth(), court)).contact).toBeNull();
});

test.each([
  ['name', { name: '  ' }],
  ['name', { name: 'A\0B' }],
  ['sports', { sports: [] }],
  ['cityId', { cityId: 7 }],
  ['pin', { pin: undefined }],
  ['pin', { pin: { lat: 41.15, lng: -8.61 } }],
  ['pin.lat', { pin: { lat: 1e300, lng: 0 } }],
  ['contact.phone', { contact: { phone: '', email: '' } }],
  ['contact.phone', { contact: { phone: '12', email: '' } }],
  ['contact.email', { contact: { phone: '', email: 'a@b.org?bcc=c@d.org' } }],
  ['hours.0.opens', { hours: [{ weekdays: [1], opens: '25:00', closes: '10:00' }] }],
  ['price.amount', { price: { amount: 17.5, currency: 'EUR' } }],
  ['price.currency', { price: { amount: 1, currency: 'ABC' } }],
  ['offer.lastDay', { offer: { text: 'Gone', lastDay: '2026-05-31' } }],
  ['offer.lastDay', { offer: { text: 'Endless', lastDay: '2030-01-01' } }],
  ['offer.lastDay', { offer: { text: 'Odd', lastDay: '2027-02-30' } }],
  ['photoIds', { photoIds: [randomUUID()] }],
])('a wrong %s is refused at its field, and nothing is listed', async (field, changes) => {
  await expect(addCourt(player, changes)).rejects.toMatchObject({ code: 'invalid', field });
  expect((await player.call(courtsApi.mine)).items).toEqual([]);
});

test('an edit by someone else is refused, and changes nothing', async () => {
  const court = await addCourt(manager, { photoIds: [await uploadPhoto(manager)] });
  const before = await seenBy(manager, court);
  await expect(
    player.call(courtsApi.update, { params: court.params, body: anyCourt() }),
  ).rejects.toThrow('Only its manager can change this court.');
  expect(await seenBy(manager, court)).toEqual(before);
});

test('a form that is sent twice lists one court', async () => {
  const eager = await server.addUser();
  const body = anyCourt();
  await Promise.allSettled([1, 2, 3].map(() => eager.call(courtsApi.create, { body })));
  expect((await eager.call(courtsApi.mine)).items).toHaveLength(1);
});

test('a hidden court is its manager’s alone, and stays named in old matches', async () => {
  const court = await addCourt(manager, { name: 'Quiet Corner' });
  const { id, params, body } = court;
  const matchId = await logWin(player, manager, { courtId: id });
  await manager.call(courtsApi.update, { params, body: { ...body, isPublished: false } });

  expect((await player.call(courtsApi.list, { query: { name: 'quiet' } })).items).toEqual([]);
  await expect(seenBy(player, court)).rejects.toMatchObject({ code: 'not_found' });
  expect((await manager.send(courtsApi.publicPage, { params })).status).toBe(404);
  expect((await seenBy(manager, court)).status).toBe('hidden');
  expect((await matchOf(player, matchId)).court).toMatchObject({ name: 'Quiet Corner' });
  await expect(logWin(player, manager, { courtId: id, score: '6-0' })).rejects.toMatchObject({
    field: 'courtId',
  });
});

test('a likely duplicate is named, unless someone else has hidden it', async () => {
  const pin = { lat: 38.9, lng: -9.3 };
  await addCourt(manager, { name: 'Mafra Padel', pin });
  await addCourt(manager, { name: 'Secret Garden', pin, isPublished: false });
  const namesFor = async (name: string, lat: number) =>
    (await player.call(courtsApi.lookalikes, { query: { name, ...pin, lat } })).items.map(
      (court) => court.name,
    );
  expect(await namesFor('', 38.9005)).toEqual(['Mafra Padel']);
  expect(await namesFor('Clube de Mafra', 38.915)).toEqual(['Mafra Padel']);
  expect(await namesFor('Ericeira Padel', 38.915)).toEqual([]);
});

test('the public page keeps text as text, previews its cover, and gives no contact', async () => {
  const photoId = await uploadPhoto(manager);
  const { params } = await addCourt(manager, {
    name: '<b>Ace</b> & "Co"',
    about: '<script>1</script>',
    photoIds: [photoId],
  });
  const page = await server.nobody.call(courtsApi.publicPage, { params });
  expect(page).toContain('<h1>&lt;b&gt;Ace&lt;/b&gt; &amp; &quot;Co&quot;</h1>');
  expect(page).toContain(`property="og:image" content="${server.url}/api/court-photos/${photoId}`);
  expect(page).not.toMatch(/<script|desk@example/);
});

test('the public page writes its price and hours as each reader does', async () => {
  const { id } = await addCourt(manager, {
    name: 'Three Readers',
    price: { amount: 1620, currency: 'EUR' },
    hours: [{ weekdays: [1, 2, 3, 4, 5], opens: '08:00', closes: '22:00' }],
  });
  const [english, portuguese, spanish] = await Promise.all(
    ['en', 'pt', 'es'].map(async (language) =>
      (await fetch(`${server.url}/c/${id}`, { headers: { 'accept-language': language } })).text(),
    ),
  );
  expect(english).toMatch(/€16\.20.*Mon–Fri/);
  expect(portuguese).toMatch(/€\s16,20.*seg\.–sex\./);
  expect(spanish).toMatch(/16,20\s€.*lun–vie/);
});

test('an offer ends at midnight in the court’s city', async () => {
  const offer = { text: 'Half price', lastDay: '2026-06-01' };
  const court = await addCourt(manager, {
    offer,
    cityId: CITIES.losAngeles,
    pin: { lat: 34.05, lng: -118.24 },
  });
  server.clock.set('2026-06-01T23:55-07:00');
  expect((await seenBy(player, court)).offer).toEqual(offer);
  server.clock.set('2026-06-02T00:00-07:00');
  expect((await seenBy(player, court)).offer).toBeNull();
});

test('the 21st new court of a day is refused', async () => {
  const busy = await server.addUser();
  for (let count = 0; count < 20; count++) await addCourt(busy);
  await expect(addCourt(busy)).rejects.toMatchObject({ code: 'too_many' });
});
