import { openMatchesApi } from '@core/api/openMatches';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { addBlock } from '../../support/blocks';
import { askToConnect, connect, unseenNotices } from '../../support/contacts';
import { CITIES } from '../../support/database';
import {
  anaAndMarta,
  inHours,
  join,
  postOpen,
  propose,
  scheduleOf,
  seenBy,
  withdraw,
} from '../../support/invites';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const listOf = (player, query = {}) => player.call(openMatchesApi.list, { query });
const isListed = async (player, match, query?) =>
  (await listOf(player, query)).items.some(({ id }) => id === match.id);
const needsTwo = { discipline: 'doubles', playersWanted: 2 };

async function expectUnseen(player, match) {
  expect(await isListed(player, match)).toBe(false);
  await expect(seenBy(player, match)).rejects.toMatchObject({ code: 'not_found' });
  await expect(join(player, match)).rejects.toMatchObject({ code: 'not_found' });
}

test('players join until it is full, and a place that is left opens again', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const [rui, ines] = await Promise.all([server.addUser(), server.addUser()]);
  const match = await postOpen(ana, needsTwo);
  expect(await scheduleOf(ana)).toEqual([]);

  await join(marta, match);
  await join(marta, match);
  expect([await scheduleOf(ana), await scheduleOf(marta)]).toEqual([[match.id], [match.id]]);
  expect(await unseenNotices(ana)).toEqual(['Marta Reis joined the match on ….']);
  expect(await seenBy(rui, match)).toMatchObject({
    others: [{ id: ana.id }],
    opening: { placesLeft: 1 },
  });

  await join(rui, match);
  expect(await isListed(ines, match)).toBe(false);
  await expect(seenBy(ines, match)).rejects.toMatchObject({ code: 'not_found' });

  await withdraw(marta, match);
  expect(await scheduleOf(marta)).toEqual([]);
  expect(await isListed(ines, match)).toBe(true);
  await withdraw(ana, match);
  expect([await isListed(ines, match), await scheduleOf(rui)]).toEqual([false, []]);
});

test('of those who race for the last place, one gets it and the rest a clear no', async () => {
  const [host, ...racers] = await Promise.all(range(5).map(() => server.addUser()));
  for (let round = 0; round < 5; round++) {
    const match = await postOpen(host, { discipline: 'doubles' });
    const tries = await Promise.allSettled(racers.map((racer) => join(racer, match)));
    expect(tries.flatMap((outcome) => outcome.reason?.reason ?? [])).toEqual(
      Array(3).fill('This match is full: the last place has been taken.'),
    );
    expect(await seenBy(host, match)).toMatchObject({ others: [{}], opening: { placesLeft: 0 } });
  }
});

test('only players of its sport and levels may join', async () => {
  const match = await postOpen(await server.addUser(), { minLevel: 3.5, maxLevel: 4 });
  const [low, top, padeller] = await Promise.all(
    [{ level: 3 }, { level: 4 }, { level: 4, sports: ['padel'] }].map(server.addUser),
  );
  for (const player of [low, padeller]) {
    expect([
      await isListed(player, match),
      await isListed(player, match, { fitsMe: true }),
    ]).toEqual([true, false]);
    await expect(join(player, match)).rejects.toMatchObject({ code: 'forbidden' });
  }
  expect(await isListed(top, match, { sport: 'padel' })).toBe(false);
  expect(await isListed(top, match, { fitsMe: true })).toBe(true);
  await join(top, match);
});

test('it isn’t offered in another city or pool, or beside someone who is blocked', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const blocker = await server.addUser();
  const match = await postOpen(ana, needsTwo);
  await join(marta, match);
  await addBlock(server, blocker, marta);
  await expectUnseen(blocker, match);
  await expectUnseen(await server.addUser({ cityId: CITIES.porto }), match);
  await expectUnseen(await server.addYouth(), match);
});

test('a youth’s open match is for their connections only', async () => {
  const [host, friend, asked] = await Promise.all(range(3).map(() => server.addYouth()));
  await connect(friend, host);
  await askToConnect(host, asked);
  const match = await postOpen(host);
  await expectUnseen(asked, match);
  await join(friend, match);
  expect(await unseenNotices(host.guardian)).toHaveLength(1);
});

test('only its host moves it, which they can once whoever is against it has left', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const match = await postOpen(ana);
  await join(marta, match);
  await expect(propose(marta, match, { startsAt: inHours(70) })).rejects.toMatchObject({
    code: 'forbidden',
  });
  const startsAt = inHours(70);
  await propose(ana, match, { startsAt });
  await withdraw(marta, match);
  expect(await seenBy(ana, match)).toMatchObject({
    startsAt,
    status: 'sent',
    others: [],
    opening: { placesLeft: 1 },
  });
  await expect(join(marta, match)).rejects.toMatchObject({ code: 'conflict' });
});

test('an impossible range or number of players is refused', async () => {
  const host = await server.addUser();
  await expect(postOpen(host, { minLevel: 5, maxLevel: 3 })).rejects.toMatchObject({
    field: 'maxLevel',
  });
  await expect(postOpen(host, { playersWanted: 24 })).rejects.toMatchObject({
    field: 'playersWanted',
  });
});

test('the list runs soonest first, in pages, without those that have started', async () => {
  const [host, reader] = await Promise.all(
    range(2).map(() => server.addUser({ cityId: CITIES.madrid })),
  );
  const times = range(33).map((hour) => inHours(hour + 1));
  for (const startsAt of times.toReversed()) await postOpen(host, { startsAt });
  server.clock.set(times[0]);
  const first = await listOf(reader);
  const second = await listOf(reader, { cursor: first.next });
  expect([...first.items, ...second.items].map(({ startsAt }) => startsAt)).toEqual(times.slice(1));
});
