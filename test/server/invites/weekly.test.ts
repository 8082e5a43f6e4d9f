/** A game that repeats: its dates, regulars, waiting list and mail. */
import { americanosApi } from '@core/api/americanos';
import { calendarApi, scheduleApi } from '@core/api/schedule';
import { MOST_EMPTY_WEEKS } from '@core/invites';
import { expect, test } from 'vitest';
import { nextRoundOf, scoreOf, send, startWith } from '../../support/americanos';
import { unseenNotices } from '../../support/contacts';
import {
  addGuest,
  addPlayers,
  answerOf,
  comingDatesOf,
  editGame,
  removeGuest,
  removeRegular,
  sayIn,
  sayOut,
  weeklyGame,
} from '../../support/games';
import { join, propose, scheduleOf, seenBy, withdraw } from '../../support/invites';
import { follow, linkTo } from '../../support/links';
import { serverAt } from '../club/stoppedClock';
import { addCourt } from '../courts/anyCourt';

// Lisbon's summer time begins on 30 March.
const server = await serverAt('2031-03-20T09:00:00Z');
const startsAt = '2031-03-25T19:00:00.000Z';
const A_WEEK_LATER = '2031-04-01T18:00:00.000Z';

function sweepAt(instant: string) {
  server.clock.set(instant);
  return server.sweep();
}
const startsOf = async (player) => (await comingDatesOf(player)).map((date) => date.startsAt);

test('ten regulars for eight places: the next is in for a dropout, they play an Americano, and next week asks @weekly', async () => {
  const [host, ...regulars] = await addPlayers(server, 10);
  const [dropout, first, second] = [regulars[0], regulars[7], regulars[8]];
  const date = await weeklyGame(host, regulars, { startsAt, playersWanted: 7 });
  for (const regular of regulars) await sayIn(regular, date);
  expect(await seenBy(second, date)).toMatchObject({
    me: { answer: 'queued', queueNo: 2 },
    opening: { places: 8, placesLeft: 0, queueLength: 2 },
  });
  expect([await scheduleOf(first), await unseenNotices(host)]).toEqual([[], []]);

  server.clock.set('2031-03-25T18:00:00Z');
  await sayOut(dropout, date);
  expect((await server.takeMail(first.email)).subject).toBe(
    'A place came free: you’re in for the game on Tuesday 25 March at 19:00.',
  );
  expect([await scheduleOf(first), await scheduleOf(dropout)]).toEqual([[date.id], []]);
  expect((await seenBy(second, date)).me.queueNo).toBe(1);
  expect(await unseenNotices(host)).toEqual(['Player B left the match on ….']);
  expect(await unseenNotices(regulars[1])).toEqual([]);
  await server.sweep();
  expect(await unseenNotices(first)).toContain('Your match is coming up: ….');
  expect(await unseenNotices(second)).toEqual([]);

  await sweepAt(startsAt);
  const onCourt = [host, ...regulars.slice(1, 8)];
  const { players } = await first.call(americanosApi.ofGame, { params: date });
  expect(players.map(({ person }) => person.id).sort()).toEqual(onCourt.map(({ id }) => id).sort());
  let americano = await startWith(host, onCourt, {
    gameId: date.id,
    sport: date.sport,
    roundCount: 3,
  });
  for (const round of [0, 1, 2]) {
    if (round > 0) americano = await send(host, americano, nextRoundOf(americano));
    for (const court of [0, 1])
      americano = await send(first, americano, scoreOf(americano, court, 15));
  }
  const historyOf = async (player) => (await player.call(americanosApi.mine, { query: {} })).items;
  expect(await historyOf(first)).toMatchObject([{ playerCount: 8, isOver: true }]);
  expect(await historyOf(dropout)).toEqual([]);

  await sweepAt('2031-03-25T21:00:00Z');
  expect((await host.call(scheduleApi.unscored)).items).toEqual([]);
  for (const regular of regulars)
    expect(await comingDatesOf(regular)).toMatchObject([
      { startsAt: A_WEEK_LATER, me: { answer: 'asked' }, opening: { placesLeft: 7 } },
    ]);
  expect(await unseenNotices(dropout)).toEqual(['In or out? Your weekly game is on ….']);
});

test('a race for a freed place has one winner, and the rest wait in turn @weekly', async () => {
  const [host, holder, ...racers] = await addPlayers(server, 7);
  const form = { startsAt, playersWanted: 1, admission: 'anyone' };
  const date = await weeklyGame(host, [holder, ...racers.slice(0, 2)], form);
  await sayIn(holder, date);
  const link = await linkTo(host, 'match', date);
  await Promise.all([
    sayIn(racers[0], date),
    follow(racers[3], link),
    sayOut(holder, date),
    sayIn(racers[1], date),
    join(racers[2], date),
    follow(racers[4], link),
  ]);
  const stands = await Promise.all(racers.map(async (racer) => (await seenBy(racer, date)).me));
  expect(stands.map(({ answer, queueNo }) => queueNo ?? answer).sort()).toEqual([
    1,
    2,
    3,
    4,
    'accepted',
  ]);
});

test('a regular answers from the mail, whose link changes nothing until a button is pressed', async () => {
  const [host, regular] = await addPlayers(server, 2);
  const date = await weeklyGame(host, [regular], { startsAt });
  await sweepAt('2031-03-20T09:16:00Z');
  const [url] = (await server.takeMail(regular.email)).text.match(/\S+\/answer\/\S+/)!;
  const press = async (page: string, answer: string) => {
    const [, action] = page.match(new RegExp(`action="([^"]+=${answer}[^"]+)"`))!;
    return (await fetch(server.url + action.replace('&amp;', '&'), { method: 'POST' })).text();
  };
  const asking = await (await fetch(url)).text();
  expect(asking).not.toContain('Player');
  expect(await answerOf(regular, date)).toBe('asked');
  expect((await fetch(url.replace(regular.id, host.id))).status).toBe(404);

  await propose(host, date, { startsAt: '2031-03-25T20:00:00Z' });
  const moved = await press(asking, 'accepted');
  expect(moved).toMatch(/20:00.*This match has just changed/);
  expect(await answerOf(regular, date)).toBe('asked');
  const confirmed = await press(moved, 'accepted');
  expect(await answerOf(regular, date)).toBe('accepted');
  expect(await press(confirmed, 'declined')).toContain('You’re out');

  server.clock.set('2031-03-25T20:00:00Z');
  expect(await press(moved, 'accepted')).not.toContain('<button');
  expect(await answerOf(regular, date)).toBe('declined');
});

test('a regular who hasn’t answered is asked once more, and still reminded once In', async () => {
  const [host, silent, away] = await addPlayers(server, 3);
  const date = await weeklyGame(host, [silent, away], { startsAt });
  await sayOut(away, date);
  await sweepAt('2031-03-23T18:59:00Z');
  expect(await unseenNotices(silent)).toHaveLength(1);
  await sweepAt('2031-03-23T19:00:00Z');
  await sweepAt('2031-03-24T19:00:00Z');
  expect(await unseenNotices(silent)).toEqual([
    'In or out? Your weekly game is on ….',
    expect.any(String),
  ]);
  await sayIn(silent, date);
  await sweepAt('2031-03-25T18:00:00Z');
  expect([await unseenNotices(silent), await unseenNotices(away)]).toEqual([
    ['Your match is coming up: ….'],
    [],
  ]);
});

test('one week is moved or skipped, and the next is as usual', async () => {
  const [host, regular] = await addPlayers(server, 2);
  const court = await addCourt(host);
  const date = await weeklyGame(host, [regular], { startsAt, courtId: court.id });
  await sayIn(regular, date);
  await expect(propose(host, date, { startsAt: A_WEEK_LATER })).rejects.toMatchObject({
    field: 'startsAt',
  });
  const thursday = '2031-03-27T21:00:00.000Z';
  await propose(host, date, { startsAt: thursday, courtId: null });
  expect(await seenBy(regular, date)).toMatchObject({ startsAt: thursday, status: 'accepted' });
  expect(await unseenNotices(regular)).toEqual(['Your match has moved to ….']);

  await sweepAt(thursday);
  const [next] = await comingDatesOf(regular);
  expect(next).toMatchObject({ startsAt: A_WEEK_LATER, court: { id: court.id } });
  await sayOut(host, next);
  await withdraw(host, next);
  await withdraw(host, next);
  expect(await startsOf(regular)).toEqual(['2031-04-08T18:00:00.000Z']);
  expect(await unseenNotices(regular)).toContain(
    'There is no game on …: Player A skipped that week.',
  );
  await expect(sayIn(regular, next)).rejects.toMatchObject({ code: 'conflict' });
});

test('an edit holds for later weeks, and an ended game plays its last date', async () => {
  const [host, early, late] = await addPlayers(server, 3);
  const date = await weeklyGame(host, [early, late], { startsAt, playersWanted: 1 });
  await sayIn(early, date);
  await sayIn(late, date);
  const wednesday = '2031-03-26T20:30:00Z';
  await editGame(host, date, { places: 6, startsAt: wednesday, note: 'Bring balls' });
  expect(await answerOf(late, date)).toBe('accepted');
  await expect(editGame(host, date, { places: 2 })).rejects.toMatchObject({ field: 'places' });
  await expect(editGame(host, date, { note: '', version: 1 })).rejects.toMatchObject({
    code: 'conflict',
  });
  await expect(editGame(early, date, { places: 8 })).rejects.toMatchObject({ code: 'forbidden' });

  await sweepAt(wednesday);
  const [next] = await comingDatesOf(late);
  expect(next).toMatchObject({
    startsAt: '2031-04-02T19:30:00.000Z',
    note: 'Bring balls',
    opening: { places: 6, weekly: { weekday: 3, time: '20:30' } },
  });
  await editGame(host, next, { isWeekly: false });
  expect(await unseenNotices(late)).toContain('Your weekly game doesn’t repeat after ….');
  await sayIn(late, next);
  await sweepAt(next.startsAt);
  expect([await startsOf(host), await scheduleOf(late)]).toEqual([[], [next.id]]);
});

test('guests take places, and only a regular guest comes back', async () => {
  const [host, regular] = await addPlayers(server, 2);
  const date = await weeklyGame(host, [regular], { startsAt });
  await addGuest(host, date, 'Zé', true);
  await expect(addGuest(host, date, ' zé ')).rejects.toMatchObject({ field: 'name' });
  await addGuest(host, date, 'Bia');
  await addGuest(host, date, 'Caio');
  await expect(addGuest(host, date, 'Duda')).rejects.toMatchObject({ code: 'conflict' });
  const { url } = await host.call(calendarApi.replaceAddress);
  expect(await (await fetch(url)).text()).toContain('Tennis doubles with Bia');

  await sayIn(regular, date);
  await removeGuest(host, date, (await seenBy(host, date)).opening.guests[0]);
  expect(await answerOf(regular, date)).toBe('accepted');
  await sweepAt(startsAt);
  const [next] = await comingDatesOf(host);
  expect(next.opening).toMatchObject({ placesLeft: 2, guests: [{ name: 'Zé' }] });
  expect((await seenBy(await server.addUser(), next)).opening.guests).toEqual([]);
});

test('its one link follows it from week to week, and makes regulars who can leave', async () => {
  const [host, friend] = await addPlayers(server, 2);
  const old = await linkTo(host, 'match', await weeklyGame(host, [], { startsAt }));
  await sweepAt(startsAt);
  const [next] = await comingDatesOf(host);
  const link = await linkTo(host, 'match', next);
  expect(link.url).toBe(old.url);
  await expect(follow(friend, old)).rejects.toMatchObject({ code: 'conflict' });
  expect(await follow(friend, link)).toEqual({ opensId: next.id });
  expect((await seenBy(friend, next)).me).toMatchObject({ answer: 'accepted', isRegular: true });

  await expect(removeRegular(host, next, host)).rejects.toMatchObject({ code: 'conflict' });
  await expect(removeRegular(friend, next, host)).rejects.toMatchObject({ code: 'forbidden' });
  await removeRegular(friend, next, friend);
  await sweepAt(next.startsAt);
  expect([await scheduleOf(friend), await startsOf(friend)]).toEqual([[next.id], []]);
});

test('a game that nobody comes to ends by itself', async () => {
  const [host, regular] = await addPlayers(server, 2);
  await weeklyGame(host, [regular], { startsAt });
  for (let week = 0; week < MOST_EMPTY_WEEKS; week++) await sweepAt((await startsOf(host))[0]);
  expect(await startsOf(host)).toEqual([]);
  expect(await unseenNotices(host)).toEqual(['Your weekly game doesn’t repeat after ….']);
});
