import { connectionsApi } from '@core/api/contacts';
import { profileApi } from '@core/api/profile';
import { REQUESTS_PER_DAY } from '@core/invites';
import { applyBlock } from '@server/invites/applyBlock';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { answerRequest, askToConnect, boxOf, connect, unseenNotices } from '../../support/contacts';
import { anaAndMarta } from '../../support/invites';
import { ownDataOf } from '../../support/ownData';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const tieOf = async (player, { id }) =>
  (await player.call(connectionsApi.get, { params: { id } })).tie;
const remove = (player, { id }) => player.call(connectionsApi.remove, { params: { id } });
const listOf = (player, query = {}) => player.call(connectionsApi.list, { query });

test('an accepted request is a connection for both, until either ends it', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await askToConnect(ana, marta);
  await askToConnect(ana, marta);
  expect([await tieOf(ana, marta), await tieOf(marta, ana)]).toEqual(['asked', 'asking']);
  expect(await unseenNotices(marta)).toEqual(['Ana Silva wants to connect.']);
  await expect(answerRequest(ana, marta, 'accepted')).rejects.toMatchObject({ code: 'not_found' });

  await answerRequest(marta, ana, 'accepted');
  expect((await listOf(ana)).items).toMatchObject([{ id: marta.id }]);
  expect((await listOf(marta)).items).toMatchObject([{ id: ana.id }]);
  expect(await unseenNotices(marta)).toEqual([]);
  expect(await unseenNotices(ana)).toEqual(['You and Marta Reis are now connected.']);

  await remove(marta, ana);
  expect((await listOf(ana)).items).toEqual([]);
});

test('requests that cross make one connection', async () => {
  for (let round = 0; round < 5; round++) {
    const [ana, marta] = await anaAndMarta(server);
    const ties = await Promise.all([askToConnect(ana, marta), askToConnect(marta, ana)]);
    expect(ties.sort()).toEqual(['asked', 'connected']);
    expect((await listOf(ana)).items).toHaveLength(1);
  }
});

test('a request that is taken back leaves no trace', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await askToConnect(ana, marta);
  await remove(ana, marta);
  expect([await boxOf(marta, 'received'), await unseenNotices(marta)]).toEqual([[], []]);
});

test('a declined request can’t be repeated for 30 days, whatever the asker tries', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await askToConnect(ana, marta);
  await answerRequest(marta, ana, 'declined');
  await remove(ana, marta);
  await server.act((ctx) => applyBlock(ctx, ana, marta.id));
  server.clock.advance({ days: 29 });
  await expect(askToConnect(ana, marta)).rejects.toMatchObject({ code: 'conflict' });
  server.clock.advance({ days: 1, hours: 1 });
  expect(await askToConnect(ana, marta)).toBe('asked');
});

test('whoever declined may change their mind', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await askToConnect(ana, marta);
  await answerRequest(marta, ana, 'declined');
  expect(await askToConnect(marta, ana)).toBe('asked');
});

test('a youth, a hidden player and someone who doesn’t play can’t be asked', async () => {
  const [ana, hidden] = await anaAndMarta(server);
  const youth = await server.addYouth();
  await hidden.call(profileApi.updatePreferences, { body: { isHidden: true } });
  for (const [from, to] of [
    [ana, youth],
    [youth, ana],
    [ana, hidden],
    [ana, youth.guardian],
  ]) {
    await expect(askToConnect(from, to)).rejects.toMatchObject({ code: 'not_found' });
  }
  await expect(askToConnect(ana, ana)).rejects.toMatchObject({ code: 'invalid' });
});

test('requests are limited by the day, and taking one back earns none', async () => {
  const [ana, marta] = await anaAndMarta(server);
  for (let round = 0; round < REQUESTS_PER_DAY; round++) {
    await askToConnect(ana, marta);
    await remove(ana, marta);
  }
  await expect(askToConnect(ana, marta)).rejects.toMatchObject({ code: 'too_many' });
  server.clock.advance({ days: 1 });
  expect(await askToConnect(ana, marta)).toBe('asked');
});

test('connections come newest first, in pages, and are found by any part of the name', async () => {
  const ana = await server.addUser();
  const names = ['Inês Conceição', ...range(34).map((number) => `Friend ${number}`)];
  for (const [index, name] of names.entries()) {
    const friend = await server.addUser({ name });
    await (index % 2 ? connect(ana, friend) : connect(friend, ana));
  }
  const first = await listOf(ana);
  const second = await listOf(ana, { cursor: first.next });
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(names.toReversed());
  expect((await listOf(ana, { name: ' CONCEI ines%' })).items).toMatchObject([{ name: names[0] }]);
  await expect(listOf(ana, { cursor: 'forged' })).rejects.toMatchObject({ code: 'invalid' });
});

test('a connection is found by their new name, and has it in my data export', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await connect(ana, marta);
  await ana.call(profileApi.update, { body: { name: 'Ana Quintela' } });
  await marta.call(profileApi.update, { body: { name: 'Marta Xavier' } });

  expect((await listOf(ana, { name: 'xav' })).items).toMatchObject([{ id: marta.id }]);
  expect((await listOf(marta, { name: 'qui' })).items).toMatchObject([{ id: ana.id }]);
  expect((await listOf(ana, { name: 'reis' })).items).toEqual([]);
  expect((await ownDataOf(ana)).connections).toMatchObject([{ name: 'Marta Xavier' }]);
});
