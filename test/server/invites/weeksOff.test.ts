/** What a host changes as the weeks go by: weeks off, absences and the gender rule. */
import { expect, test } from 'vitest';
import { unseenNotices } from '../../support/contacts';
import {
  addGuest,
  addPlayers,
  answerOf,
  comingDatesOf,
  editGame,
  markOut,
  removePlayer,
  sayIn,
  setWeek,
  weeklyGame,
} from '../../support/games';
import { join, scheduleOf, seenBy, withdraw } from '../../support/invites';
import { serverAt } from '../club/stoppedClock';

const server = await serverAt('2031-12-12T09:00:00Z');
const startsAt = '2031-12-18T19:00:00.000Z';
const conflict = { code: 'conflict' };

async function nextDateOf(player) {
  server.clock.set(startsAt);
  await server.sweep();
  return (await comingDatesOf(player))[0];
}

test('later weeks are skipped while this one stands', async () => {
  const [host, regular] = await addPlayers(server, 2);
  const date = await weeklyGame(host, [regular], { startsAt });
  await sayIn(regular, date);
  for (const day of ['2032-01-01', '2031-12-25', '2031-12-25', '2032-01-08'])
    await setWeek(host, date, day, true);
  await setWeek(host, date, '2032-01-08', false);
  await expect(setWeek(host, date, '2031-12-24', true)).rejects.toMatchObject(conflict);
  await expect(setWeek(host, date, '2031-12-11', true)).rejects.toMatchObject({ code: 'invalid' });
  await expect(setWeek(regular, date, '2032-01-08', true)).rejects.toMatchObject({
    code: 'forbidden',
  });
  expect(await seenBy(regular, date)).toMatchObject({
    status: 'accepted',
    opening: { weekly: { skippedDays: ['2031-12-25', '2032-01-01'] } },
  });
  expect(await unseenNotices(regular)).toHaveLength(4);

  const next = await nextDateOf(regular);
  expect(next.startsAt).toBe('2032-01-08T19:00:00.000Z');
  server.clock.set('2031-12-25T19:00:00Z');
  expect((await seenBy(regular, next)).opening.weekly.skippedDays).toEqual(['2032-01-01']);
  await expect(setWeek(host, next, '2031-12-25', false)).rejects.toMatchObject({ code: 'invalid' });
  await editGame(host, next, { startsAt: '2032-01-09T19:00:00Z' });
  expect((await seenBy(regular, next)).opening.weekly.skippedDays).toEqual([]);
});

test('a skipped week is played after all, and no yes to another week counts for it', async () => {
  const [host, regular, removed, joiner] = await addPlayers(server, 4);
  const form = { startsAt, playersWanted: 7, admission: 'anyone' };
  await withdraw(host, await weeklyGame(host, [regular, removed], form));
  const [next] = await comingDatesOf(host);
  await sayIn(regular, next);
  await join(joiner, next);
  await addGuest(host, next, 'Zé', true);
  await addGuest(host, next, 'Bia');
  await removePlayer(host, next, removed);

  await setWeek(host, next, '2031-12-18', false);
  expect(await comingDatesOf(regular)).toMatchObject([
    {
      startsAt,
      me: { answer: 'asked' },
      others: [{ id: host.id }],
      opening: { placesLeft: 6, guests: [{ name: 'Zé' }], weekly: { skippedDays: [] } },
    },
  ]);
  await expect(sayIn(regular, next)).rejects.toMatchObject(conflict);
  expect(await unseenNotices(regular)).toContain('The game on … is on after all. In or out?');
  expect(await unseenNotices(joiner)).toEqual(['Player A cancelled the match on ….']);
  expect(await scheduleOf(joiner)).toEqual([]);
  expect((await nextDateOf(regular)).startsAt).toBe('2031-12-25T19:00:00.000Z');
});

test('a regular whom the host marks Out frees their place, and stays a regular', async () => {
  const [host, ill, waiter] = await addPlayers(server, 3);
  const date = await weeklyGame(host, [ill, waiter], { startsAt, playersWanted: 1 });
  await sayIn(ill, date);
  await sayIn(waiter, date);
  await expect(markOut(waiter, date, ill)).rejects.toMatchObject({ code: 'forbidden' });
  await markOut(host, date, ill);
  expect([await answerOf(ill, date), await answerOf(waiter, date)]).toEqual([
    'declined',
    'accepted',
  ]);
  expect(await unseenNotices(ill)).toEqual(['Player A marked you as out for the game on ….']);
  expect((await nextDateOf(ill)).me.answer).toBe('asked');
});

test('an earlier date doesn’t tell a removed player when the game is played now', async () => {
  const [host, removed] = await addPlayers(server, 2);
  const date = await weeklyGame(host, [removed], { startsAt });
  await sayIn(removed, date);
  await removePlayer(host, await nextDateOf(host), removed);
  expect((await seenBy(removed, date)).opening.weekly).toBeNull();
  expect((await seenBy(host, date)).opening.weekly).toMatchObject({ time: '19:00' });
});

test('the gender rule and the places change only to what the players fit', async () => {
  const [host, second, third] = await addPlayers(server, 3, { gender: 'man' });
  const date = await weeklyGame(host, [second, third], { startsAt, genderRule: 'mixed' });
  await sayIn(second, date);
  await sayIn(third, date);
  await expect(editGame(host, date, { places: 2 })).rejects.toMatchObject(conflict);
  await expect(editGame(host, date, { genderRule: 'women' })).rejects.toMatchObject(conflict);
  expect(await answerOf(third, date)).toBe('queued');

  await editGame(host, date, { genderRule: 'any' });
  expect(await answerOf(third, date)).toBe('accepted');
  await expect(editGame(host, date, { genderRule: 'mixed' })).rejects.toMatchObject(conflict);
  await editGame(host, date, { genderRule: 'mixed', places: 6 });
  expect((await nextDateOf(host)).opening).toMatchObject({ genderRule: 'mixed', places: 6 });
});
