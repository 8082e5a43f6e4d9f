import { clubApi } from '@core/api/club/membership';
import { clubEventsApi } from '@core/api/club/events';
import { accountModerationApi } from '@core/api/moderationAccounts';
import { profileApi } from '@core/api/profile';
import { travelApi } from '@core/api/club/travel';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { addMember, storeProof } from '../../support/members';
import { addOperator } from '../../support/operators';
import { serverAt } from './stoppedClock';

const server = await serverAt('2027-06-01T09:00:00Z');
const operator = await addOperator(server);

const CLINIC = {
  title: 'Serve clinic',
  about: '',
  cityId: CITIES.lisbon,
  venue: 'Jamor',
  day: '2027-06-05',
  time: '10:00',
  places: 2,
};
const publish = (event = {}) =>
  operator.call(clubEventsApi.publish, { body: { ...CLINIC, ...event } });
const take = (member, params) => member.call(clubEventsApi.takePlace, { params });
const listedFor = async (member) =>
  (await member.call(clubEventsApi.list)).items.map(({ id }) => id);

test('a rush for two places fills two, and one that is given up goes to the next member', async () => {
  const params = await publish();
  const members = await Promise.all(range(5).map(() => addMember(server)));
  const tries = await Promise.allSettled(members.map((member) => take(member, params)));
  const [lucky, unlucky] = ['fulfilled', 'rejected'].map((status) =>
    members.filter((_, index) => tries[index].status === status),
  );
  expect(lucky).toHaveLength(2);
  await take(lucky[0], params);
  await expect(take(unlucky[0], params)).rejects.toThrow('The last place has been taken.');

  await lucky[0].call(clubEventsApi.giveUpPlace, { params });
  await take(unlucky[0], params);
  expect(await unlucky[0].call(clubEventsApi.get, { params })).toMatchObject({
    placesTaken: 2,
    isGoing: true,
  });
});

test('a suspended member’s place goes to the next', async () => {
  const params = await publish({ places: 1 });
  const [first, next] = [await addMember(server), await addMember(server)];
  await take(first, params);
  await operator.call(accountModerationApi.suspend, { params: first, body: { note: 'Spam' } });
  await expect(take(next, params)).resolves.toEqual({ done: true });
});

test('an event starts on its city’s clock, and sign-up closes then', async () => {
  const params = await publish({ cityId: CITIES.saoPaulo });
  const member = await addMember(server, { cityId: CITIES.saoPaulo });
  server.clock.set('2027-06-05T12:59:59Z');
  expect(await listedFor(member)).toEqual([params.id]);
  server.clock.set('2027-06-05T13:00:00Z');
  expect(await listedFor(member)).toEqual([]);
  await expect(take(member, params)).rejects.toThrow('This event has already started.');
});

test('another city’s events show once a trip goes there', async () => {
  const { id } = await publish({ cityId: CITIES.madrid });
  const member = await addMember(server);
  expect(await listedFor(member)).not.toContain(id);
  await member.call(travelApi.plan, {
    body: { cityId: CITIES.madrid, firstDay: '2027-06-04', lastDay: '2027-06-06' },
  });
  expect(await listedFor(member)).toContain(id);
});

test('a hidden guest is counted, and named only to the operator', async () => {
  const params = await publish();
  const [shy, other] = [await addMember(server, { name: 'Shy Guest' }), await addMember(server)];
  await shy.call(profileApi.updatePreferences, { body: { isHidden: true } });
  await take(shy, params);
  expect(await other.call(clubEventsApi.get, { params })).toMatchObject({
    placesTaken: 1,
    guests: [],
  });
  expect(await operator.call(clubEventsApi.inspect, { params })).toMatchObject({
    guests: [{ name: 'Shy Guest' }],
  });
});

test('guests keep their places through an edit, and hear of a move or a cancellation', async () => {
  const params = await publish();
  const guests = [await addMember(server), await addMember(server)];
  for (const guest of guests) await take(guest, params);
  const edit = (change) =>
    operator.call(clubEventsApi.edit, { params, body: { ...CLINIC, ...change } });
  await expect(edit({ places: 1 })).rejects.toMatchObject({ field: 'places' });
  await edit({ about: 'Bring a racket.' });
  await edit({ time: '11:00' });
  await operator.call(clubEventsApi.cancel, { params });
  const aboutIt = (await server.noticesOf(guests[0])).filter((notice) =>
    notice.includes(CLINIC.title),
  );
  expect(aboutIt.sort()).toEqual([
    '“Serve clinic” has a new time or place.',
    '“Serve clinic” has been cancelled.',
  ]);
});

test('a member who lapses is warned, told, and on renewing has the places that are still free', async () => {
  const [roomy, filled, cancelled] = [
    await publish({ day: '2027-06-20' }),
    await publish({ day: '2027-06-21', places: 1 }),
    await publish({ day: '2027-06-22' }),
  ];
  const member = await server.addUser();
  const pay = (receipt) =>
    member.call(clubApi.redeem, {
      body: { proof: storeProof(server, { subscriptionId: member.id, ...receipt }) },
    });
  await pay({ expiresAt: new Date('2027-06-02') });
  for (const params of [roomy, filled, cancelled]) await take(member, params);
  const noticesWith = async (words) =>
    (await server.noticesOf(member)).filter((notice) => notice.includes(words));
  for (const [day, words, count] of [
    ['2027-06-02', 'and your places at events', 1],
    ['2027-06-05', 'was released. Renew', 3],
  ]) {
    server.clock.set(day);
    await server.sweep();
    await expect.poll(() => noticesWith(words)).toHaveLength(count);
  }
  expect(await operator.call(clubEventsApi.inspect, { params: roomy })).toMatchObject({
    placesTaken: 0,
    guests: [],
  });
  await take(await addMember(server), filled);
  await operator.call(clubEventsApi.cancel, { params: cancelled });
  expect(await noticesWith('has been cancelled')).toHaveLength(1);

  await pay();
  await pay();
  const placeAt = (params) => member.call(clubEventsApi.get, { params });
  expect(await placeAt(roomy)).toMatchObject({ isGoing: true, placesTaken: 1 });
  expect(await placeAt(filled)).toMatchObject({ isGoing: false, placesTaken: 1 });
  expect(await noticesWith('is yours again')).toHaveLength(1);
  expect(await noticesWith('has filled up')).toHaveLength(1);
});

test('an event under way stays listed for the operator and its guests, and then is a past one', async () => {
  const params = await publish({ day: '2027-06-02' });
  const guest = await addMember(server);
  await take(guest, params);
  const listed = async (when) =>
    (await operator.call(clubEventsApi.listAll, { query: { when } })).items;
  server.clock.set('2027-06-02T10:00:00Z');
  expect((await listed('coming'))[0]).toMatchObject({ ...params, hasStarted: true });
  expect(await listedFor(guest)).toContain(params.id);
  server.clock.set('2027-06-03T10:00:00Z');
  expect(await listed('past')).toMatchObject([{ ...params, placesTaken: 1 }]);
  expect(await listedFor(guest)).not.toContain(params.id);
});

test('a long list comes in pages, each event once', async () => {
  const cityId = CITIES.tokyo;
  const published = await Promise.all(range(35).map(() => publish({ cityId })));
  const member = await addMember(server, { cityId });
  const first = await member.call(clubEventsApi.list);
  const second = await member.call(clubEventsApi.list, { query: { cursor: first.next } });
  const idsOf = (events) => events.map(({ id }) => id).sort();
  expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(published));
});

test.each([
  [{ day: '2027-05-31' }, 'day'],
  [{ day: '2027-02-30' }, 'day'],
  [{ time: '25:00' }, 'time'],
  [{ places: '' }, 'places'],
  [{ places: 1e12 }, 'places'],
  [{ cityId: 7 }, 'cityId'],
  [{ title: 'a\0b' }, 'title'],
])('%o is refused at its field', async (event, field) => {
  await expect(publish(event)).rejects.toMatchObject({ code: 'invalid', field });
});
