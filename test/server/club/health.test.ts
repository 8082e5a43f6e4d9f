import { clubApi } from '@core/api/club/membership';
import { healthApi } from '@core/api/club/health';
import { pulseApi } from '@core/api/club/pulse';
import { travelApi } from '@core/api/club/travel';
import { summarise } from '@core/health';
import { daysUpTo } from '@core/time';
import { healthDays } from '@server/club/tables';
import { voidMatch } from '@server/matches/answers';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { agree } from '../../support/invites';
import { dispute, logWin, playMatch } from '../../support/matches';
import { addMember } from '../../support/members';
import { addOperator } from '../../support/operators';
import { serverAt } from './stoppedClock';

const server = await serverAt('2027-02-10T08:00:00Z');

const MORNING_HIT = {
  startsAt: '2027-02-10T07:00:00.000Z',
  minutes: 50,
  steps: 3000,
  isRacketSport: true,
};
const EVENING = {
  startsAt: '2027-02-10T18:05:00.000Z',
  minutes: 85,
  steps: 5200,
  isRacketSport: false,
};
const TODAY = {
  day: '2027-02-10',
  steps: 12_000,
  sleepMinutes: 440,
  workouts: [MORNING_HIT, EVENING],
};

async function connect(member) {
  const { consentId } = await member.call(healthApi.connect, {
    body: { storeName: 'Apple Health' },
  });
  return (...days) => member.call(healthApi.sync, { body: { consentId, days } });
}
const storedDays = ({ id }) =>
  server.act(({ db }) => db.$count(healthDays, eq(healthDays.userId, id)));

test('syncing a day again replaces it', async () => {
  const member = await addMember(server);
  const sync = await connect(member);
  await sync({ ...TODAY, steps: 4000 }, { ...TODAY, day: '2027-02-09' });
  await sync(TODAY, TODAY);
  expect(await member.call(healthApi.days)).toMatchObject({
    link: { storeName: 'Apple Health', syncedAt: '2027-02-10T08:00:00.000Z' },
    items: [TODAY, { day: '2027-02-09' }],
  });
});

test('a phone that may no longer read anything, or one kind, takes nothing away', async () => {
  const member = await addMember(server);
  const sync = await connect(member);
  await sync(TODAY);
  await sync(
    ...summarise({ steps: [], sleep: [], workouts: [] }, ['2027-02-09', TODAY.day], 'UTC'),
  );
  expect((await member.call(healthApi.days)).items).toMatchObject([TODAY]);
  await sync({ ...TODAY, steps: 13_000, sleepMinutes: 0, workouts: [] });
  expect((await member.call(healthApi.days)).items).toMatchObject([{ ...TODAY, steps: 13_000 }]);
});

test('a workout that another time zone puts on the day before is kept once', async () => {
  const member = await addMember(server);
  const sync = await connect(member);
  await sync({ ...TODAY, workouts: [MORNING_HIT] });
  await sync({ ...TODAY, workouts: [] }, { ...TODAY, day: '2027-02-09', workouts: [MORNING_HIT] });
  const { items } = await member.call(healthApi.days);
  expect(items.map(({ workouts }) => workouts)).toEqual([[], [MORNING_HIT]]);
});

test('each match gets the workout of its time, which only its owner sees', async () => {
  const [member, invited] = [
    await addMember(server),
    await addMember(server, { name: 'Ivo Invited' }),
  ];
  await agree(member, invited, { startsAt: '2027-02-10T18:00:00Z' });
  server.clock.set('2027-02-10T21:00:00Z');
  const evening = await playMatch(invited, member, { playedOn: TODAY.day });
  server.clock.set('2027-02-10T21:05:00Z');
  const morning = await playMatch(member, await server.addUser(), { playedOn: TODAY.day });
  await (
    await connect(member)
  )(TODAY);

  const { day } = await member.call(healthApi.ofMatch, { params: { id: evening } });
  expect(day.matches).toMatchObject([
    { id: evening, opponents: 'Ivo Invited', hasWon: false, workoutIndex: 1 },
    { id: morning, hasWon: true, workoutIndex: 0 },
  ]);
  expect((await member.call(healthApi.days)).items).toEqual([day]);
  expect(await invited.call(healthApi.ofMatch, { params: { id: evening } })).toEqual({ day: null });
  expect(await invited.call(healthApi.days)).toMatchObject({ items: [], link: null });
});

test('only a match that counts is listed or takes a workout', async () => {
  const member = await addMember(server);
  const details = { playedOn: TODAY.day };
  const objector = await server.addUser();
  await (
    await connect(member)
  )(TODAY);
  await dispute(objector, await logWin(member, objector, details));
  await logWin(member, await server.addUser(), details);
  const struckOut = await playMatch(member, await server.addUser(), details);
  await server.act((ctx) => voidMatch(ctx, struckOut));
  server.clock.set('2027-02-10T09:00:00Z');
  const played = await playMatch(member, await server.addUser(), details);

  // By the second look, the unanswered and the disputed one have expired.
  for (const day of ['2027-02-11', '2027-02-20']) {
    server.clock.set(day);
    const { items } = await member.call(healthApi.days);
    expect(items[0].matches).toMatchObject([{ id: played, workoutIndex: 0 }]);
  }
});

test('a morning match on a trip takes its workout from the evening before at home, and joins that city’s pulse', async () => {
  const [traveller, local] = [
    await addMember(server, { cityId: CITIES.saoPaulo }),
    await addMember(server, { cityId: CITIES.tokyo }),
  ];
  const { day } = TODAY;
  await traveller.call(travelApi.plan, {
    body: { cityId: CITIES.tokyo, firstDay: day, lastDay: day },
  });
  const inTokyo = { ...MORNING_HIT, startsAt: '2027-02-09T23:00:00.000Z' };
  await (
    await connect(traveller)
  )({ ...TODAY, day: '2027-02-09', workouts: [inTokyo] });
  // Logged back at home.
  server.clock.set('2027-02-13');
  await server.sweep();
  const id = await playMatch(traveller, local, { playedOn: day });

  const { items } = await traveller.call(healthApi.days);
  expect(items).toMatchObject([
    { day, workouts: [inTokyo], matches: [{ id, workoutIndex: 0, timeZone: 'Asia/Tokyo' }] },
    { day: '2027-02-09', workouts: [], steps: TODAY.steps },
  ]);
  expect(await traveller.call(healthApi.ofMatch, { params: { id } })).toEqual({ day: items[0] });
  expect(await local.call(pulseApi.get)).toMatchObject({ players: 2 });
  expect(await traveller.call(pulseApi.get)).toMatchObject({ players: 0 });
});

test('a long history comes in pages, each day once', async () => {
  const member = await addMember(server);
  const days = daysUpTo(TODAY.day, 45);
  const rows = days.map((day) => ({ ...TODAY, day, workouts: [], userId: member.id }));
  await server.act(({ db }) => db.insert(healthDays).values(rows));
  const first = await member.call(healthApi.days);
  const second = await member.call(healthApi.days, { query: { cursor: first.next } });
  expect([...first.items, ...second.items].map(({ day }) => day)).toEqual(days.toReversed());
});

test('disconnecting deletes everything, even a sync that is under way', async () => {
  const member = await addMember(server);
  const sync = await connect(member);
  await sync(TODAY);
  await Promise.allSettled([
    sync(TODAY),
    member.call(healthApi.disconnect),
    sync({ ...TODAY, day: '2027-02-09' }),
  ]);
  await expect(sync(TODAY)).rejects.toMatchObject({ code: 'conflict' });
  expect(await storedDays(member)).toBe(0);
});

test('a second phone takes over from the first', async () => {
  const member = await addMember(server);
  const [first, second] = [await connect(member), await connect(member)];
  await expect(first(TODAY)).rejects.toMatchObject({ code: 'conflict' });
  await second(TODAY);
  expect(await storedDays(member)).toBe(1);
});

test('someone whose membership has ended can still delete their totals', async () => {
  const member = await addMember(server);
  await (
    await connect(member)
  )(TODAY);
  await (await addOperator(server)).call(clubApi.withdrawGrant, { params: member });
  expect(await member.call(clubApi.standing)).toMatchObject({ keepsHealthData: true });
  await member.call(healthApi.disconnect);
  expect(await storedDays(member)).toBe(0);
});

test.each([
  { day: '2027-03-01' },
  { day: '2020-01-01' },
  { steps: -1 },
  { steps: 1e12 },
  { sleepMinutes: 1.5 },
])('%o is refused, and nothing is kept', async (change) => {
  const member = await addMember(server);
  await expect((await connect(member))(TODAY, { ...TODAY, ...change })).rejects.toMatchObject({
    code: 'invalid',
  });
  expect(await storedDays(member)).toBe(0);
});
