/** What a hand-over, a block or a change to an account does to a group's game. */
import { blocksApi } from '@core/api/blocks';
import { childActivityApi } from '@core/api/childActivity';
import { connectionsApi } from '@core/api/contacts';
import { deleteAccount } from '@server/privacy/deletion';
import { changeAccount } from '@server/standing/changeAccount';
import { expect, test } from 'vitest';
import { connect, unseenNotices } from '../../support/contacts';
import {
  addGuest,
  addPlayers,
  addRegular,
  answerOf,
  comingDatesOf,
  handOver,
  sayIn,
  weeklyGame,
} from '../../support/games';
import { join, seenBy, withdraw } from '../../support/invites';
import { ownDataOf } from '../../support/ownData';
import { serverAt } from '../club/stoppedClock';

const server = await serverAt('2031-03-20T09:00:00Z');
const startsAt = '2031-03-25T17:00:00Z';
const block = (player, { id }) => player.call(blocksApi.block, { params: { id } });
const change = ({ id }, kind) => server.act((ctx) => changeAccount(ctx, id, { kind }));

async function youthGame() {
  const [host, ...friends] = await Promise.all(
    ['Tiago Matos', 'Lara Pinto', 'Nuno Reis'].map((name) => server.addYouth({ name })),
  );
  for (const friend of friends) await connect(host, friend);
  return { host, friends, date: await weeklyGame(host, friends, { startsAt }) };
}

test('a game that is handed over keeps its former host’s words theirs', async () => {
  const [host, heir] = await addPlayers(server, 2);
  const date = await weeklyGame(host, [], {
    startsAt,
    note: 'Gate code 1234',
    admission: 'anyone',
  });
  await addGuest(host, date, 'Zé Guest', true);
  await expect(handOver(host, date, heir)).rejects.toMatchObject({ field: 'playerId' });
  await join(heir, date);
  await handOver(host, date, heir);
  await withdraw(heir, date);
  expect(await comingDatesOf(host)).toMatchObject([
    { note: 'Gate code 1234', me: { isHost: false, answer: 'asked' } },
  ]);
  expect(JSON.stringify(await ownDataOf(heir))).not.toMatch(/Gate code|Zé Guest/);
  expect(JSON.stringify(await ownDataOf(host))).toMatch(/Zé Guest.*Gate code/);

  await server.act((ctx) => deleteAccount(ctx, host.id));
  expect(await comingDatesOf(heir)).toMatchObject([
    { note: '', others: [], opening: { guests: [{ name: 'Guest' }] } },
  ]);
});

test.each(['deleted', 'suspended', 'revoked', 'cameOfAge'])(
  'when its host is %s, even in the minute after a start, a regular who has played takes over',
  async (kind) => {
    const { host, friends, date } = await youthGame();
    await sayIn(friends[1], date);
    server.clock.set(startsAt);
    await change(host, kind);
    expect(await comingDatesOf(friends[1])).toMatchObject([
      {
        me: { isHost: true },
        others: [{ id: friends[0].id }],
        opening: { placesLeft: 4, weekly: {} },
      },
    ]);
    expect(await unseenNotices(friends[0])).toContain('Nuno Reis now hosts the game on ….');
  },
);

test('with no regular to take it over, a joiner hosts its last date, or it is called off', async () => {
  const [host, regular, joiner] = await addPlayers(server, 3);
  const joined = await weeklyGame(host, [], { startsAt, admission: 'anyone' });
  const unwanted = await weeklyGame(host, [regular], { startsAt });
  await join(joiner, joined);
  await change(host, 'suspended');
  expect(await seenBy(joiner, joined)).toMatchObject({
    me: { isHost: true },
    opening: { weekly: null },
  });
  expect(await seenBy(regular, unwanted)).toMatchObject({
    status: 'cancelled',
    opening: { weekly: null },
  });
});

test('a block takes one of two regulars out for good, and the place goes to the next', async () => {
  const [host, blocked, blocker, waiter] = await addPlayers(server, 4);
  const date = await weeklyGame(host, [blocked, blocker, waiter], { startsAt, playersWanted: 1 });
  await sayIn(blocked, date);
  await sayIn(waiter, date);
  await block(host, blocked);
  await block(blocker, waiter);
  expect(await answerOf(waiter, date)).toBe('accepted');
  expect(await unseenNotices(blocked)).toEqual(['Player A cancelled the match on ….']);
  await withdraw(host, date);
  expect(await comingDatesOf(host)).toMatchObject([{ others: [{ id: waiter.id }] }]);
});

test('a former host’s note and guests don’t cross a block', async () => {
  const [host, heir] = await addPlayers(server, 2);
  const date = await weeklyGame(host, [heir], { startsAt, note: 'Gate code 1234' });
  await addGuest(host, date, 'Zé Guest');
  await handOver(host, date, heir);
  await block(heir, host);
  expect(await seenBy(heir, date)).toMatchObject({
    note: '',
    opening: { guests: [{ name: 'Z.G.' }] },
  });
});

test('a regular who blocks one week’s joiner misses only that week', async () => {
  const [host, regular, joiner] = await addPlayers(server, 3);
  const date = await weeklyGame(host, [regular], { startsAt, admission: 'anyone' });
  await sayIn(regular, date);
  await join(joiner, date);
  await block(regular, joiner);
  await expect(sayIn(regular, date)).rejects.toMatchObject({ code: 'conflict' });
  await expect(addRegular(host, date, joiner)).rejects.toMatchObject({ code: 'conflict' });
  await withdraw(host, date);
  expect(await comingDatesOf(regular)).toMatchObject([{ me: { answer: 'asked' } }]);
});

test('a youth’s game has connections only and no guests, and guardians follow each date', async () => {
  const { host, friends, date } = await youthGame();
  const [lara, nuno] = friends;
  const forbidden = { code: 'forbidden' };
  await expect(addRegular(host, date, await server.addYouth())).rejects.toMatchObject(forbidden);
  await expect(addRegular(host, date, await server.addUser())).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(addGuest(host, date, 'Uncle')).rejects.toMatchObject(forbidden);

  await sayIn(lara, date);
  expect((await server.takeMail(lara.guardian.email)).subject).toContain(
    'Lara Pinto has agreed a match with Tiago',
  );
  const { items } = await lara.guardian.call(childActivityApi.schedule, { params: lara });
  expect(items).toMatchObject([{ opening: { weekly: { weekday: 2, time: '17:00' } } }]);
  expect(JSON.stringify(items)).not.toMatch(new RegExp(`Matos|${host.id}`));
  await lara.guardian.call(childActivityApi.callOff, {
    params: { id: lara.id, inviteId: date.id },
  });
  expect(await answerOf(lara, date)).toBe('declined');

  await nuno.call(connectionsApi.remove, { params: host });
  await withdraw(host, date);
  expect(await comingDatesOf(host)).toMatchObject([{ others: [{ id: lara.id }] }]);
});
