import { clubApi } from '@core/api/club/membership';
import { leagueFeeApi } from '@core/api/club/leagueFee';
import { perksApi } from '@core/api/club/perks';
import { operatorActions } from '@server/reports/tables';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { addMember, storeProof } from '../../support/members';
import { addOperator } from '../../support/operators';
import { serverAt } from './stoppedClock';

const server = await serverAt('2027-02-01T20:00:00Z');
const operator = await addOperator(server);

describe('a granted membership', () => {
  const grant = (address, months = 1) =>
    operator.call(clubApi.grant, { body: { address, months } });

  test('adds to paid time, and taking it back leaves that time', async () => {
    const user = await server.addUser();
    await user.call(clubApi.redeem, {
      body: { proof: storeProof(server, { expiresAt: new Date('2027-02-10T12:00Z') }) },
    });
    await grant(` ${user.email.toUpperCase()} `);
    expect(await user.call(clubApi.card)).toMatchObject({
      plan: 'monthly',
      giftStartsAt: '2027-02-10T12:00:00.000Z',
      expiresAt: '2027-03-10T12:00:00.000Z',
    });
    expect((await operator.call(clubApi.grants)).items).toContainEqual(
      expect.objectContaining({ userId: user.id }),
    );

    await operator.call(clubApi.withdrawGrant, { params: user });
    expect(await user.call(clubApi.card)).toMatchObject({
      plan: 'monthly',
      expiresAt: '2027-02-10T12:00:00.000Z',
    });
    expect(
      await server.act(({ db }) => db.$count(operatorActions, eq(operatorActions.userId, user.id))),
    ).toBe(2);
  });

  test('waits behind every renewal, and runs whole once the plan ends', async () => {
    const user = await server.addUser();
    const payUntil = (day) =>
      user.call(clubApi.redeem, {
        body: { proof: storeProof(server, { subscriptionId: user.id, expiresAt: new Date(day) }) },
      });
    server.clock.set('2027-05-01');
    await payUntil('2027-06-01');
    expect(await grant(user.email)).toMatchObject({ isWaiting: true });
    await grant(user.email);
    server.clock.set('2027-06-02');
    expect(await payUntil('2027-07-01')).toMatchObject({
      plan: 'monthly',
      giftStartsAt: '2027-07-01T00:00:00.000Z',
      expiresAt: '2027-08-31T00:00:00.000Z',
    });
    server.clock.set('2027-07-20');
    expect(await user.call(clubApi.card)).toMatchObject({
      state: 'active',
      plan: null,
      giftStartsAt: null,
    });
  });

  test('that is taken back ends without grace', async () => {
    const member = await addMember(server);
    await operator.call(clubApi.withdrawGrant, { params: member });
    await expect(member.call(clubApi.card)).rejects.toMatchObject({ code: 'members_only' });
    await expect(operator.call(clubApi.withdrawGrant, { params: member })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('can’t go to a youth, who looks like nobody at all', async () => {
    const youth = await server.addYouth();
    const [forYouth, forNobody] = await Promise.allSettled([
      grant(youth.email),
      grant('nobody@letcord.test'),
    ]);
    expect(forYouth.reason).toMatchObject({ code: 'invalid', reason: forNobody.reason.reason });
  });
});

describe('a brand perk', () => {
  const PERK = {
    brand: 'Cordas',
    offer: '20% off',
    details: '',
    code: 'LET20',
    website: '',
    lastDay: '',
  };
  const publish = (perk) => operator.call(perksApi.publish, { body: { ...PERK, ...perk } });
  const seenBy = async (member, { id }) =>
    (await member.call(perksApi.list)).items.find((perk) => perk.id === id);

  test('is published, changed and removed', async () => {
    const member = await addMember(server);
    const params = await publish({});
    await operator.call(perksApi.edit, { params, body: { ...PERK, code: 'LET25' } });
    expect(await seenBy(member, params)).toMatchObject({ code: 'LET25', lastDay: null });
    await operator.call(perksApi.remove, { params });
    expect(await seenBy(member, params)).toBeUndefined();
    await expect(operator.call(perksApi.edit, { params, body: PERK })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('lasts through its last day in each member’s own city', async () => {
    const perk = await publish({ lastDay: '2027-02-01' });
    expect(await seenBy(await addMember(server), perk)).toEqual(perk);
    expect(await seenBy(await addMember(server, { cityId: CITIES.tokyo }), perk)).toBeUndefined();
  });

  test('can’t be given a last day that has passed', async () => {
    const ended = { ...PERK, lastDay: '2027-01-31' };
    const atLastDay = { code: 'invalid', field: 'lastDay' };
    await expect(publish(ended)).rejects.toMatchObject(atLastDay);
    const params = await publish({});
    await expect(operator.call(perksApi.edit, { params, body: ended })).rejects.toMatchObject(
      atLastDay,
    );
  });

  test.each([
    ['cordas.example/club', 'https://cordas.example/club'],
    [' http://cordas.example ', 'http://cordas.example'],
  ])('takes the website %s', async (website, stored) => {
    expect(await publish({ website })).toMatchObject({ website: stored });
  });

  test.each(['javascript:alert(1)', 'tel:123', 'not a site'])(
    'refuses the website %s',
    async (website) => {
      await expect(publish({ website })).rejects.toMatchObject({
        field: 'website',
        reason: 'Check this web address.',
      });
    },
  );
});

test('the league fee is whole minor units, and zero makes leagues free again', async () => {
  const member = await addMember(server);
  const set = (amount) =>
    operator.call(leagueFeeApi.set, { body: { price: { amount, currency: 'EUR' } } });
  await set(4000);
  await expect(set(40.5)).rejects.toMatchObject({ code: 'invalid' });
  expect((await member.call(perksApi.tournaments)).leagueFee).toEqual({
    amount: 4000,
    currency: 'EUR',
  });
  await set(0);
  expect(await operator.call(leagueFeeApi.get)).toEqual({ price: null });
});
