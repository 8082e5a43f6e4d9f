/** Who gets into an open match. */
import { gamesApi } from '@core/api/games';
import { invitesApi } from '@core/api/invites';
import { openMatchesApi } from '@core/api/openMatches';
import { profileApi } from '@core/api/profile';
import { expect, test } from 'vitest';
import { unseenNotices } from '../../support/contacts';
import {
  addPlayers,
  addRegular,
  answerOf,
  comingDatesOf,
  judge,
  removePlayer,
  sayIn,
  sayOut,
  weeklyGame,
} from '../../support/games';
import {
  answer,
  join,
  postOpen,
  propose,
  scheduleOf,
  seenBy,
  withdraw,
} from '../../support/invites';
import { follow, linkTo } from '../../support/links';
import { confirm, logWin } from '../../support/matches';
import { serverAt } from '../club/stoppedClock';

const NOW = '2031-03-20T09:00:00.000Z';
const server = await serverAt(NOW);
const startsAt = '2031-03-25T19:00:00Z';
const notFound = { code: 'not_found' };
const isListed = async (player, { id }, query = {}) =>
  (await player.call(openMatchesApi.list, { query })).items.some((match) => match.id === id);

test('a stranger asks to join a group, and sees only its host until approved', async () => {
  const [host, regular, stranger] = await addPlayers(server, 3);
  await confirm(regular, await logWin(stranger, regular, { playedOn: '2031-03-19' }));
  await logWin(stranger, host, { playedOn: '2031-03-19' });
  const date = await weeklyGame(host, [regular], { startsAt });
  await sayIn(regular, date);
  expect(await join(stranger, date)).toMatchObject({ answer: 'requested' });
  await sayIn(stranger, date);
  expect(await seenBy(stranger, date)).toMatchObject({
    me: { answer: 'requested' },
    others: [{ id: host.id }],
    opening: { placesLeft: 2 },
  });
  expect((await seenBy(regular, date)).others).toHaveLength(1);
  await expect(regular.call(gamesApi.requests, { params: date })).rejects.toMatchObject(notFound);
  expect((await host.call(gamesApi.requests, { params: date })).items).toMatchObject([
    { id: stranger.id, joinedAt: NOW, confirmedMatches: 1 },
  ]);

  await judge(host, date, stranger, 'accepted');
  await judge(host, date, stranger, 'accepted');
  expect(await scheduleOf(stranger)).toEqual([date.id]);
  expect((await seenBy(host, date)).opening.placesLeft).toBe(1);
});

test('a declined request holds for its date, and a removal until the host asks them back', async () => {
  const [host, declined, removed] = await addPlayers(server, 3);
  const date = await weeklyGame(host, [removed], { startsAt });
  await join(declined, date);
  await judge(host, date, declined, 'declined');
  await expect(join(declined, date)).rejects.toMatchObject(notFound);
  await removePlayer(host, date, removed);
  expect(await unseenNotices(removed)).toEqual(['Player A took you out of the game on ….']);

  await withdraw(host, date);
  const [next] = await comingDatesOf(host);
  expect([await isListed(declined, next), await isListed(removed, next)]).toEqual([true, false]);
  await expect(follow(removed, await linkTo(host, 'match', next))).rejects.toMatchObject(notFound);
  await host.call(invitesApi.addPlayer, { params: next, body: { playerId: removed.id } });
  await sayOut(removed, next);
  expect(await isListed(removed, next)).toBe(true);
});

test('in a match for four, a request holds no place and has no say in a move', async () => {
  const [host, first, second] = await addPlayers(server, 3);
  const match = await postOpen(host, { startsAt, admission: 'approved' });
  await join(first, match);
  await join(second, match);
  await judge(host, match, first, 'accepted');
  await expect(judge(host, match, second, 'accepted')).rejects.toMatchObject({ code: 'conflict' });
  const later = '2031-03-26T19:00:00.000Z';
  await propose(host, match, { startsAt: later });
  await answer(first, await seenBy(first, match), 'accepted');
  expect(await seenBy(second, match)).toMatchObject({
    startsAt: later,
    me: { answer: 'requested' },
  });
  await withdraw(second, match);
  expect(await seenBy(host, match)).toMatchObject({ others: [{}], opening: { placesLeft: 0 } });
});

test('a game for the invited is offered to nobody, and adds nobody who takes no strangers’ messages', async () => {
  const [host, stranger] = await addPlayers(server, 2);
  const date = await weeklyGame(host, [], { startsAt, admission: 'invited' });
  expect(await isListed(stranger, date)).toBe(false);
  await expect(join(stranger, date)).rejects.toMatchObject(notFound);
  await stranger.call(profileApi.updatePreferences, { body: { onlyConnectionsMessage: true } });
  await expect(addRegular(host, date, stranger)).rejects.toMatchObject({ code: 'forbidden' });
});

test('a match for women is closed to everyone else, by every way in', async () => {
  const [host, woman] = await addPlayers(server, 2, { gender: 'woman' });
  const form = { startsAt, genderRule: 'women', admission: 'anyone' };
  const date = await weeklyGame(host, [], form);
  const link = await linkTo(host, 'match', date);
  for (const gender of ['man', undefined]) {
    const other = await server.addUser({ gender });
    expect(await isListed(other, date)).toBe(false);
    await expect(join(other, date)).rejects.toMatchObject(notFound);
    for (const wayIn of [
      () => follow(other, link),
      () => addRegular(host, date, other),
      () => host.call(invitesApi.addPlayer, { params: date, body: { playerId: other.id } }),
      () => postOpen(other, form),
    ])
      await expect(wayIn()).rejects.toMatchObject({ field: 'genderRule' });
  }
  expect(await isListed(woman, date, { genderRule: 'women' })).toBe(true);
  expect(await isListed(woman, date, { genderRule: 'mixed' })).toBe(false);
  expect(await join(woman, date)).toMatchObject({ answer: 'accepted' });
});

test('a mixed game keeps half its places from each gender', async () => {
  const [host, ...men] = await addPlayers(server, 3, { gender: 'man' });
  const women = await addPlayers(server, 3, { gender: 'woman' });
  const date = await weeklyGame(host, [...men, ...women], { startsAt, genderRule: 'mixed' });
  for (const player of [...men, ...women]) await sayIn(player, date);
  await sayOut(women[0], date);
  expect([await answerOf(men[1], date), await answerOf(women[2], date)]).toEqual([
    'queued',
    'accepted',
  ]);
});
