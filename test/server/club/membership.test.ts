import { accountsApi } from '@core/api/accounts';
import { clubApi } from '@core/api/club/membership';
import { playersApi } from '@core/api/players';
import { describe, expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { storeProof } from '../../support/members';
import { serverAt } from './stoppedClock';

const server = await serverAt('2027-03-01T12:00:00Z');
const EXPIRY = new Date('2027-03-05T12:00:00Z');

const redeem = (user, proof) => user.call(clubApi.redeem, { body: { proof } });
const isMember = async (user) => (await user.call(accountsApi.me)).isMember;
const stateOf = async (user) => (await user.call(clubApi.standing)).membership?.state;

async function addSubscriber(draft?) {
  const user = await server.addUser(draft);
  await redeem(user, storeProof(server, { subscriptionId: user.id, expiresAt: EXPIRY }));
  return user;
}

describe('a proof', () => {
  test('makes a member once, however often it is sent', async () => {
    const user = await server.addUser();
    const proof = storeProof(server, { plan: 'yearly', expiresAt: EXPIRY });
    const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => redeem(user, proof)));
    expect(first).toMatchObject({
      state: 'active',
      plan: 'yearly',
      graceEndsAt: '2027-03-08T12:00:00.000Z',
    });
    expect(repeats).toEqual([first, first]);
    expect(await isMember(user)).toBe(true);
  });

  test.each([
    ['made up', () => 'paid'],
    ['given a later expiry', (proof) => proof.replace('2027-03-31', '2099-03-31')],
    ['without its signature', (proof) => proof.split('#')[0]],
  ])('that is %s makes no member', async (_, forge) => {
    const user = await server.addUser();
    await expect(redeem(user, forge(storeProof(server)))).rejects.toMatchObject({
      code: 'invalid',
    });
    expect([await isMember(user), await stateOf(user)]).toEqual([false, undefined]);
  });

  test('sent by several accounts at once serves one of them', async () => {
    const users = await Promise.all([1, 2, 3].map(() => server.addUser()));
    const proof = storeProof(server);
    const answers = await Promise.all(
      users.map((user) => user.send(clubApi.redeem, { body: { proof } })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect((await Promise.all(users.map(isMember))).filter(Boolean)).toHaveLength(1);
  });

  test('of a renewal can’t move a subscription to another account', async () => {
    const holder = await addSubscriber();
    const renewal = storeProof(server, { subscriptionId: holder.id });
    await expect(redeem(await server.addUser(), renewal)).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  test('from before a refund doesn’t undo it', async () => {
    const user = await server.addUser();
    const bought = storeProof(server, { subscriptionId: user.id });
    await redeem(user, bought);
    server.clock.set('2027-03-02T12:00:00Z');
    await redeem(
      user,
      storeProof(server, { subscriptionId: user.id, expiresAt: new Date('2027-02-01') }),
    );
    expect(await redeem(user, bought)).toMatchObject({ state: 'expired' });
  });
});

describe('running out', () => {
  test('keeps the benefits for exactly 3 days, and a renewal brings them back', async () => {
    const user = await addSubscriber();
    const { number } = await user.call(clubApi.card);
    for (const [instant, state, status] of [
      ['2027-03-05T11:59:59.999Z', 'active', 200],
      ['2027-03-05T12:00:00.000Z', 'grace', 200],
      ['2027-03-08T11:59:59.999Z', 'grace', 200],
      ['2027-03-08T12:00:00.000Z', 'expired', 402],
    ]) {
      server.clock.set(instant);
      expect([instant, await stateOf(user), (await user.send(clubApi.card)).status]).toEqual([
        instant,
        state,
        status,
      ]);
    }
    await redeem(user, storeProof(server, { subscriptionId: user.id }));
    expect(await user.call(clubApi.card)).toMatchObject({ state: 'active', number });
  });

  test('is announced once at the start of grace and once at its end', async () => {
    const user = await addSubscriber();
    for (const [index, instant] of ['2027-03-05T12:00:00Z', '2027-03-08T12:00:00Z'].entries()) {
      server.clock.set(instant);
      await server.sweep();
      await server.sweep();
      await server.jobsDone();
      expect(await server.noticesOf(user)).toHaveLength(index + 1);
    }
    expect(await server.noticesOf(user)).toEqual([
      expect.stringContaining('Renew within 3 days'),
      expect.stringContaining('has ended'),
    ]);
  });

  test('ends the highlighted spot in search', async () => {
    const cityId = CITIES.tokyo;
    const seeker = await server.addUser({ cityId });
    await server.addUser({ name: 'Aiko Free', cityId });
    await addSubscriber({ name: 'Zen Member', cityId });
    const found = async () =>
      (await seeker.call(playersApi.search, { query: { sport: 'tennis' } })).items.map((player) => [
        player.name,
        player.isMember,
      ]);
    expect(await found()).toEqual([
      ['Zen Member', true],
      ['Aiko Free', false],
    ]);
    server.clock.set('2027-03-08T12:00:00Z');
    expect(await found()).toEqual([
      ['Aiko Free', false],
      ['Zen Member', false],
    ]);
  });
});

test('a scanned card is valid only while its membership is, and gives away little', async () => {
  const user = await addSubscriber({ name: '<b>Marta Reis' });
  const { checkUrl } = await user.call(clubApi.card);
  const scan = async (url) => (await fetch(url)).text();
  const page = await scan(checkUrl);
  expect(page).toContain('<h1>Valid</h1>');
  expect(page).toContain('&lt;b&gt;Marta R.');
  expect([user.id, 'Reis'].filter((secret) => (page + checkUrl).includes(secret))).toEqual([]);

  const unknown = await scan(`${checkUrl}x`);
  expect(unknown).toContain('<h1>Not valid</h1>');
  server.clock.set('2027-03-08T12:00:00Z');
  expect(await scan(checkUrl)).toBe(unknown);
});
