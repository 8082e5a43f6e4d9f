import { matchesApi } from '@core/api/matches';
import { historyApi } from '@core/api/matchHistory';
import { profileApi } from '@core/api/profile';
import { dayIn, daysAfter } from '@core/time';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addBlock } from '../../support/blocks';
import { CITIES } from '../../support/database';
import {
  confirm,
  historyOf,
  logWin,
  matchBody,
  matchOf,
  playMatch,
  pointsOf,
  writeNote,
} from '../../support/matches';
import { noticesOf } from '../../support/notices';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const players = (count: number) => Promise.all(range(count).map(() => server.addUser()));
const loss = { score: '3-6 4-6' };

describe('a log is refused', async () => {
  const [ana, rui, joana] = await players(3);
  test.each([
    ['for an invalid set', { score: '6-5' }, 'score'],
    ['for sets to 4 that weren’t chosen', { score: '4-2 4-1' }, 'score'],
    ['against oneself', { opponents: [{ userId: ana.id }] }, 'opponents'],
    [
      'with one against two',
      { opponents: [{ userId: rui.id }, { userId: joana.id }] },
      'opponents',
    ],
    [
      'with a player on both sides',
      { partner: { userId: rui.id }, opponents: [{ userId: rui.id }, { userId: joana.id }] },
      'opponents',
    ],
    ['with a nameless guest', { opponents: [{ guest: ' ' }] }, 'opponents'],
    ['on an impossible day', { playedOn: '2024-02-30' }, 'playedOn'],
    ['at an unknown court', { courtId: randomUUID() }, 'courtId'],
    ['with a note that can’t be stored', { note: 'a\0b' }, 'note'],
  ])('%s', async (_, details, field) => {
    await expect(logWin(ana, rui, details)).rejects.toMatchObject({
      code: 'invalid',
      field: expect.stringContaining(field),
    });
    expect(await historyOf(ana)).toEqual([]);
  });

  test('across the youth line, either way', async () => {
    const youth = await server.addYouth();
    await expect(logWin(ana, youth)).rejects.toMatchObject({ code: 'not_found' });
    await expect(logWin(youth, ana)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('for a day that hasn’t begun in the reporter’s city', async () => {
    const today = daysAfter(dayIn('UTC', server.clock.now()), 1);
    server.clock.set(`${today}T20:00:00Z`);
    const tomorrow = { playedOn: daysAfter(today, 1) };
    await expect(logWin(ana, rui, tomorrow)).rejects.toMatchObject({ field: 'playedOn' });
    await logWin(await server.addUser({ cityId: CITIES.tokyo }), rui, tomorrow);
  });
});

describe('one match told twice', () => {
  test('by both players at once is confirmed, and awarded once', async () => {
    const [ana, rui] = await players(2);
    const [hers, his] = await Promise.all([
      logWin(ana, rui),
      logWin(rui, ana, { score: '3/6, 4/6' }),
    ]);
    expect(hers).toBe(his);
    expect(await pointsOf([ana, rui])).toEqual([30, 5]);
  });

  test('by a device that repeats itself is stored once, even after an edit', async () => {
    const [ana, rui] = await players(2);
    const body = matchBody(rui, { isRematch: true });
    const send = () => ana.call(matchesApi.log, { body });
    const [first, ...repeats] = await Promise.all(range(5).map(send));
    await ana.call(matchesApi.edit, { params: first, body: { ...body, score: '6-0', version: 1 } });
    expect([...repeats, await send()]).toEqual(range(5).map(() => first));
    expect(await historyOf(rui)).toHaveLength(1);
  });

  test('by partners still waits for an opponent', async () => {
    const [ana, rui, marta, joana] = await players(4);
    const id = await logWin(ana, [marta, joana], { partner: { userId: rui.id } });
    expect(await logWin(rui, [joana, marta], { partner: { userId: ana.id } })).toBe(id);
    expect((await matchOf(ana, id)).status).toBe('pending');
  });

  test('weeks later joins it, and keeps both notes', async () => {
    const [ana, rui] = await players(2);
    const id = await logWin(ana, rui, { note: 'Windy' });
    await confirm(rui, id);
    server.clock.advance({ days: 20 });
    expect(await logWin(rui, ana, loss)).toBe(id);
    expect(await logWin(ana, rui, { note: 'New strings' })).toBe(id);
    expect(await pointsOf([ana, rui])).toEqual([30, 5]);
    expect((await matchOf(ana, id)).note).toBe('Windy\nNew strings');
    expect((await matchOf(rui, id)).note).toBe('');
  });

  test('after it expired asks for a confirmation again', async () => {
    const [ana, rui] = await players(2);
    const id = await logWin(ana, rui);
    server.clock.advance({ days: 8 });
    expect(await logWin(rui, ana, loss)).toBe(id);
    expect(await matchOf(ana, id)).toMatchObject({ status: 'pending', isMyTurn: true, version: 2 });
  });

  test('as ranked and as a friendly is not taken for agreed', async () => {
    const [ana, rui] = await players(2);
    const id = await logWin(ana, rui);
    expect(await logWin(rui, ana, { ...loss, isFriendly: true })).toBe(id);
    expect((await matchOf(ana, id)).status).toBe('pending');
    expect(await noticesOf(rui)).toContainEqual(expect.stringContaining('already in as ranked'));
  });

  test('days apart is asked about, and a week apart is not', async () => {
    const [ana, rui] = await players(2);
    const id = await logWin(ana, rui, { playedOn: '2024-05-08' });
    const log = (playedOn, isSameMatch?) => logWin(rui, ana, { ...loss, playedOn, isSameMatch });
    await expect(log('2024-05-09')).rejects.toMatchObject({
      code: 'conflict',
      field: 'isSameMatch',
    });
    expect(await log('2024-05-09', true)).toBe(id);
    expect(await historyOf(ana)).toMatchObject([{ playedOn: '2024-05-08', points: 30 }]);
    expect([await log('2024-05-01'), await log('2024-05-09', false)]).not.toContain(id);
  });

  test('is two matches when marked as a rematch, which both may log', async () => {
    const [ana, rui] = await players(2);
    await confirm(rui, await logWin(ana, rui));
    await logWin(ana, rui, { isRematch: true });
    await logWin(rui, ana, { ...loss, isRematch: true });
    expect(await pointsOf([ana, rui])).toEqual([60, 10]);
  });

  test('never confirms a rematch that only the other side claims', async () => {
    const [ana, rui] = await players(2);
    const id = await logWin(ana, rui);
    await confirm(rui, id);
    await logWin(ana, rui, { isRematch: true });
    expect(await logWin(rui, ana, loss)).toBe(id);
    expect(await pointsOf([ana, rui])).toEqual([30, 5]);
  });

  test('becomes one again when a mistaken rematch is unmarked', async () => {
    const [ana, rui] = await players(2);
    const first = await logWin(ana, rui);
    const id = await logWin(ana, rui, { isRematch: true });
    await ana.call(matchesApi.edit, { params: { id }, body: { ...matchBody(rui), version: 1 } });
    expect(await historyOf(rui)).toMatchObject([{ id: first }]);
  });

  test('with two scores becomes one once the wrong score is corrected', async () => {
    const [ana, rui] = await players(2);
    const id = await logWin(ana, rui, { score: '6-3 6-3' });
    await writeNote(rui, id, 'Slow balls');
    const his = await logWin(rui, ana, { ...loss, note: 'Windy' });
    await ana.call(matchesApi.edit, { params: { id }, body: { ...matchBody(rui), version: 1 } });
    expect(await historyOf(ana)).toMatchObject([{ status: 'confirmed', points: 30 }]);
    expect(await historyOf(rui)).toHaveLength(1);
    expect((await matchOf(rui, his)).note).toBe('Windy\nSlow balls');
  });
});

test.each([
  [{ isFriendly: true }, 'A friendly'],
  [{ format: 'short', score: '4-2 4-1' }, 'Sets to 4'],
  [{ format: 'pro', score: '8-6' }, 'A pro set'],
  [{ score: '6-2 3-1 ret.' }, 'retirement'],
  [{ score: 'W/O' }, 'A walkover'],
])('%j goes into history unranked', async (details, why) => {
  const [ana, rui] = await players(2);
  expect(await matchOf(rui, await playMatch(ana, rui, details))).toMatchObject({
    status: 'confirmed',
    score: { winner: 'b' },
    award: null,
    whyUnranked: expect.stringContaining(why),
  });
  expect(await pointsOf([ana, rui])).toEqual([0, 0]);
});

test('a match that time ran out on is kept, with no winner and no points', async () => {
  const [ana, rui] = await players(2);
  await playMatch(ana, rui, { score: '6-4 5-5 unfinished' });
  expect(await historyOf(rui)).toMatchObject([
    { status: 'confirmed', points: null, score: { ending: 'unfinished', winner: null } },
  ]);
  expect(await rui.call(historyApi.record, { query: {} })).toMatchObject({ played: 0, streak: 0 });
});

test('a match against a guest is saved at once, unless a partner must agree', async () => {
  const [ana, rui] = await players(2);
  const alone = await logWin(ana, [], { opponents: [{ guest: 'Zé' }] });
  expect(await matchOf(ana, alone)).toMatchObject({ status: 'saved', steps: ['edit', 'withdraw'] });
  const guests = [{ guest: 'Zé' }, { guest: 'Bia' }];
  const together = await logWin(ana, [], { partner: { userId: rui.id }, opponents: guests });
  await confirm(rui, together);
  expect(await matchOf(ana, together)).toMatchObject({ status: 'confirmed', points: null });
});

test('a hidden profile stops no result, and a block does, either way', async () => {
  const [ana, rui] = await players(2);
  await rui.call(profileApi.updatePreferences, { body: { isHidden: true } });
  await playMatch(ana, rui);
  expect(await pointsOf([ana, rui])).toEqual([30, 5]);
  await addBlock(server, rui, ana);
  expect((await rui.call(matchesApi.usualPlayers)).items).toEqual([]);
  await expect(logWin(ana, rui, { score: '6-0' })).rejects.toMatchObject({ code: 'not_found' });
  await expect(logWin(rui, ana)).rejects.toMatchObject({ code: 'not_found' });
});

test('the latest opponents are offered first, guests too', async () => {
  const [ana, rui, marta] = await players(3);
  await logWin(ana, rui, { playedOn: '2024-05-01' });
  await logWin(ana, [], { playedOn: '2024-05-02', opponents: [{ guest: 'Zé' }] });
  await logWin(marta, ana, { playedOn: '2024-05-03' });
  const { items } = await ana.call(matchesApi.usualPlayers);
  expect(items.map(({ id, name }) => id ?? name)).toEqual([marta.id, 'Zé', rui.id]);
});

test('a player who lacks the sport is found by name, and earns its points', async () => {
  const [ana, zita] = [
    await server.addUser({ sports: ['padel'] }),
    await server.addUser({ name: 'Zita Mota' }),
  ];
  const query = { sport: 'padel', name: 'zit' } as const;
  expect((await ana.call(matchesApi.playersOfOtherSports, { query })).items).toMatchObject([
    { id: zita.id },
  ]);
  await playMatch(ana, zita, { sport: 'padel' });
  expect(await pointsOf([ana, zita], { sport: 'padel' })).toEqual([30, 5]);
});

test('one account sends at most 100 results a day', async () => {
  const [ana, rui] = await players(2);
  for (let sent = 0; sent < 100; sent++) await logWin(ana, rui);
  await expect(logWin(ana, rui)).rejects.toMatchObject({ code: 'too_many' });
});
