import { blocksApi } from '@core/api/blocks';
import { courtClaimsApi } from '@core/api/courtClaims';
import { courtsApi } from '@core/api/courts';
import { accountModerationApi } from '@core/api/moderationAccounts';
import { importCourts } from '@server/courts/import/importCourts';
import { abandonCourts } from '@server/courts/leaving';
import { handOverCourt } from '@server/courts/oversight';
import { range, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { CITIES, TOWNS } from '../../support/database';
import { agree, invite, seenBy } from '../../support/invites';
import { noticesOf } from '../../support/notices';
import { addOperator } from '../../support/operators';
import { serverForFile } from '../serverForFile';
import { addCourt, anyCourt } from './anyCourt';

const server = await serverForFile();
const adults = (count: number) => Promise.all(range(count).map(() => server.addUser()));
const forbidden = { code: 'forbidden' };

function importRows(rows: string[]) {
  const bytes = Buffer.from(['name,lat,lng', ...rows].join('\n'));
  return server.act((ctx) => importCourts(ctx, { name: 'tennis.csv', bytes, credit: 'The city' }));
}

test('a player’s court is theirs to correct until an operator approves a claim', async () => {
  const operator = await addOperator(server);
  const [player, manager, rival] = await adults(3);
  const params = await player.call(courtsApi.addPublic, { body: anyCourt() });
  const body = anyCourt({ name: 'Park', address: '', surfaces: [], cityId: TOWNS.amadora });
  await player.call(courtsApi.correctPublic, { params, body });
  await expect(player.call(courtsApi.update, { params, body: anyCourt() })).rejects.toMatchObject(
    forbidden,
  );
  for (const user of [manager, rival])
    await user.call(courtClaimsApi.send, { params, body: { details: 'Call the desk' } });
  expect(await manager.call(courtsApi.get, { params })).toMatchObject({
    address: 'Amadora',
    town: { name: 'Amadora' },
    contact: { email: '' },
    hasManager: false,
    isClaimedByMe: true,
  });
  const found = async (onlyMyTown) =>
    (await rival.call(courtsApi.list, { query: { name: 'park', onlyMyTown } })).items.length;
  expect([await found(false), await found(true)]).toEqual([1, 0]);

  const { items } = await operator.call(courtClaimsApi.queue);
  const claim = items.find(({ sender }) => sender.id === manager.id);
  await operator.call(courtClaimsApi.approve, { params: claim, body: { note: 'Called' } });
  expect((await operator.call(courtClaimsApi.queue)).items).toEqual([]);
  expect((await manager.call(courtsApi.get, { params })).isMine).toBe(true);
  expect(await noticesOf(rival)).toEqual(['We couldn’t confirm that you manage Park.']);
  await expect(player.call(courtsApi.correctPublic, { params, body })).rejects.toMatchObject(
    forbidden,
  );
});

test('an added court is its player’s words, and an imported one an unknown adult’s', async () => {
  const [blocker, blocked] = await adults(2);
  await blocker.call(blocksApi.block, { params: blocked });
  await importRows(['Gate 912 345 678,38.74,-9.16']);
  await blocked.call(courtsApi.addPublic, { body: anyCourt({ name: 'Gate, unblock me' }) });
  const namesFor = async (user) =>
    (await user.call(courtsApi.list, { query: { name: 'gate' } })).items
      .map(({ name }) => name)
      .sort();
  expect(await namesFor(blocker)).toEqual(['A court', 'Gate 912 345 678']);
  expect(await namesFor(await server.addYouth())).toContain('Gate •••');
});

test('a claimed court stays listed when its manager leaves, and can be claimed again', async () => {
  const operator = await addOperator(server);
  const [player, manager] = await adults(2);
  const params = await player.call(courtsApi.addPublic, { body: anyCourt() });
  await server.act((ctx) => handOverCourt(ctx, operator, params.id, manager.id));
  const body = anyCourt({ about: 'Ask for me', bookingUrl: 'book.example.org' });
  await manager.call(courtsApi.update, { params, body });
  const own = await addCourt(manager);
  await operator.call(accountModerationApi.erase, {
    params: manager,
    body: { note: 'They asked' },
  });
  expect(await player.call(courtsApi.get, { params })).toMatchObject({
    hasManager: false,
    about: '',
    bookingUrl: '',
    contact: { email: '' },
  });
  await player.call(courtClaimsApi.send, { params, body: { details: 'Call the desk' } });
  await expect(player.call(courtsApi.get, { params: own.params })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('an unlisted place shows in its match alone, and goes with its writer', async () => {
  const [host, guest] = await adults(2);
  const params = await host.call(courtsApi.namePlace, { body: { name: 'My garden' } });
  const match = await agree(host, guest, { courtId: params.id });
  expect((await seenBy(guest, match)).court).toMatchObject({ name: 'My garden', isListed: false });
  for (const list of [courtsApi.list, courtsApi.pins, courtsApi.mine])
    expect(JSON.stringify(await host.call(list))).not.toContain(params.id);
  await expect(guest.call(courtsApi.get, { params })).rejects.toMatchObject({ code: 'not_found' });
  await server.act((ctx) => abandonCourts(ctx, host));
  expect((await seenBy(guest, match)).court.name).toBe('Removed court');
});

test('a manager alone sees how many matches are agreed, and gives only a web address', async () => {
  const [manager, ana, rui, eva] = await adults(4);
  const { id, params } = await addCourt(manager, { bookingUrl: 'book.example.org/jamor' });
  await agree(ana, rui, { courtId: id });
  await invite(manager, eva, { courtId: id });
  expect((await manager.call(courtsApi.get, { params })).plannedMatches).toEqual({
    recent: 0,
    coming: 1,
  });
  expect(await ana.call(courtsApi.get, { params })).toMatchObject({
    plannedMatches: null,
    bookingUrl: 'https://book.example.org/jamor',
  });
  await expect(addCourt(manager, { bookingUrl: 'javascript:void(0)' })).rejects.toMatchObject({
    field: 'bookingUrl',
  });
});

test('the map counts every court of a crowded city, and a closer square names each', async () => {
  const [player] = await adults(1);
  await importRows(
    range(225).map(
      (n) => `Porto ${n},${41.14 + (n % 15) / 500},${-8.63 + Math.floor(n / 15) / 500}`,
    ),
  );
  const pinsOf = async (query) => (await player.call(courtsApi.pins, { query })).items;
  const gathered = await pinsOf({ cityId: CITIES.porto });
  expect(gathered.length).toBeLessThan(200);
  expect(sumBy(gathered, ({ others }) => 1 + others!)).toBe(225);
  const close = await pinsOf({ lat: 41.14, lng: -8.63, metres: 300 });
  expect(close.map(({ name }) => name).sort()).toEqual([
    'Porto 0',
    'Porto 1',
    'Porto 15',
    'Porto 16',
  ]);
});
