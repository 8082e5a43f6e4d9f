import { courtsApi } from '@core/api/courts';
import { reviewsApi } from '@core/api/reviews';
import { handOverCourt, removeCourt, removeReview } from '@server/courts/oversight';
import { deleteAccount } from '@server/privacy/deletion';
import { courtsTreatments } from '@server/privacy/treatments/courts';
import { describe, expect, test } from 'vitest';
import { addOperator } from '../../support/operators';
import { ownDataOf } from '../../support/ownData';
import { serverForFile } from '../serverForFile';
import { addCourt, rate, reviewsOf, uploadPhoto } from './anyCourt';

const server = await serverForFile();
const operator = await addOperator(server);
const NO_CONTACT = { phone: '', email: '' };

/** A partner court with a photo, and a review that its manager has answered. */
async function setUp() {
  const [manager, player] = [await server.addUser(), await server.addUser()];
  const court = await addCourt(manager, {
    about: 'Ask for Rui',
    isPartner: true,
    photoIds: [await uploadPhoto(manager)],
  });
  await rate(player, court, 2, 'Puddles');
  const [review] = await reviewsOf(manager, court);
  await manager.call(reviewsApi.reply, { params: review, body: { reply: 'Sorry, Alex' } });
  return {
    manager,
    player,
    court,
    review,
    current: () => operator.call(courtsApi.get, { params: court.params }),
  };
}

describe('an operator', () => {
  test('hands a court over, without the old manager’s contact or the new one’s review', async () => {
    const { manager, player, court, current } = await setUp();
    await server.act((ctx) => handOverCourt(ctx, operator, court.id, player.id));
    expect(await current()).toMatchObject({
      status: 'published',
      contact: NO_CONTACT,
      isPartner: false,
      ratingCount: 0,
    });
    await expect(manager.call(courtsApi.update, court)).rejects.toMatchObject({
      code: 'forbidden',
    });
    await player.call(courtsApi.update, court);
    expect((await current()).photoIds).toEqual(court.body.photoIds);
  });

  test('can’t hand a court to a youth', async () => {
    const [{ court }, youth] = [await setUp(), await server.addYouth()];
    await expect(
      server.act((ctx) => handOverCourt(ctx, operator, court.id, youth.id)),
    ).rejects.toThrow('active adult');
  });

  test('takes a court down, and its manager can’t publish it again', async () => {
    const { manager, player, court } = await setUp();
    await server.act((ctx) => removeCourt(ctx, operator, court.id));
    await expect(manager.call(courtsApi.update, court)).rejects.toThrow('We took this court down');
    expect((await player.send(courtsApi.get, { params: court.params })).status).toBe(404);
  });

  test('takes a review down with its stars, and its author can’t put it back', async () => {
    const { player, court, review, current } = await setUp();
    await server.act((ctx) => removeReview(ctx, operator, review.id));
    await player.call(reviewsApi.withdraw, { params: court.params });
    await expect(rate(player, court, 1, 'Puddles')).rejects.toMatchObject({ code: 'forbidden' });
    expect((await current()).starCounts).toEqual([0, 0, 0, 0, 0]);
    expect(await reviewsOf(player, court)).toEqual([]);
  });
});

describe('a deleted account', () => {
  test('leaves its stars, from a former user and without words', async () => {
    const { manager, player, court, current } = await setUp();
    await server.act((ctx) => deleteAccount(ctx, player.id));
    expect(await reviewsOf(manager, court)).toMatchObject([
      { author: { id: null, name: 'Former user' }, stars: 2, text: '', reply: '' },
    ]);
    expect((await current()).ratingAverage).toBe(2);
  });

  test('is warned of its courts, which are then hidden and keep nothing personal', async () => {
    const { manager, court, current } = await setUp();
    expect(await server.act((ctx) => courtsTreatments.warnings(ctx, manager))).toEqual([
      expect.stringContaining('will be hidden'),
    ]);
    await server.act((ctx) => deleteAccount(ctx, manager.id));
    expect(await current()).toMatchObject({
      name: court.body.name,
      status: 'hidden',
      about: '',
      contact: NO_CONTACT,
      photoIds: [],
    });
    expect(await reviewsOf(operator, court)).toMatchObject([{ text: 'Puddles', reply: '' }]);
  });
});

test('a download holds one’s own words, and not the other side’s', async () => {
  const { manager, player } = await setUp();
  const wordsOf = async (user) =>
    JSON.stringify(await ownDataOf(user))
      .match(/Puddles|Sorry, Alex|Ask for Rui/g)
      .sort();
  expect(await wordsOf(player)).toEqual(['Puddles']);
  expect(await wordsOf(manager)).toEqual(['Ask for Rui', 'Sorry, Alex']);
});
