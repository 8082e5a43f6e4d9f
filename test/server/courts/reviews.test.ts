import { courtsApi } from '@core/api/courts';
import { reviewsApi } from '@core/api/reviews';
import { notices } from '@server/notices/tables';
import { reports } from '@server/reports/tables';
import { eq } from 'drizzle-orm';
import { meanBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../serverForFile';
import { addCourt, rate, reviewsOf } from './anyCourt';

const server = await serverForFile();

async function setUp() {
  const [manager, player] = [await server.addUser(), await server.addUser({ name: 'Ana Silva' })];
  return { manager, player, court: await addCourt(manager) };
}
const seenBy = (user, { params }) => user.call(courtsApi.get, { params });
const noticeCount = (user) =>
  server.act(({ db }) => db.$count(notices, eq(notices.userId, user.id)));
const reply = (user, { id }, text: string) =>
  user.call(reviewsApi.reply, { params: { id }, body: { reply: text } });

test('a player has one review of a court, and can change it or take it back', async () => {
  const { manager, player, court } = await setUp();
  await rate(player, court, 2, 'Puddles');
  await rate(player, court, 5, ' Resurfaced! ');
  expect(await seenBy(player, court)).toMatchObject({
    ratingAverage: 5,
    starCounts: [0, 0, 0, 0, 1],
    myReview: { stars: 5, text: 'Resurfaced!' },
  });
  expect(await reviewsOf(manager, court)).toMatchObject([
    { author: { name: 'Ana Silva' }, isMine: false },
  ]);
  expect(await noticeCount(manager)).toBe(1);

  await player.call(reviewsApi.withdraw, { params: court.params });
  await player.call(reviewsApi.withdraw, { params: court.params });
  expect(await seenBy(player, court)).toMatchObject({
    ratingAverage: 0,
    ratingCount: 0,
    myReview: null,
  });
});

test.each([0, 6, 4.5, '5'])('%j is no rating', async (stars) => {
  const { player, court } = await setUp();
  await expect(rate(player, court, stars)).rejects.toMatchObject({
    code: 'invalid',
    field: 'stars',
  });
});

test('a manager can’t rate their court but may reply, which the author is told once', async () => {
  const { manager, player, court } = await setUp();
  await expect(rate(manager, court, 5)).rejects.toThrow('You can’t rate a court that you manage.');
  await rate(player, court, 3, 'The net sags');
  const [review] = await reviewsOf(manager, court);
  await expect(reply(player, review, 'Me again')).rejects.toMatchObject({ code: 'forbidden' });
  for (const text of ['Sorry', '', 'Mended today']) await reply(manager, review, text);
  expect(await reviewsOf(player, court)).toMatchObject([{ reply: 'Mended today', isMine: true }]);
  expect(await noticeCount(player)).toBe(1);
});

test('a rewritten review loses the reply to its old words, and the manager is told', async () => {
  const { manager, player, court } = await setUp();
  await rate(player, court, 5, 'Lovely');
  const [review] = await reviewsOf(manager, court);
  await reply(manager, review, 'Glad you liked it');
  await rate(player, court, 5, 'Lovely ');
  const [answered] = await reviewsOf(manager, court);
  expect(answered).toMatchObject({ reply: 'Glad you liked it', writtenAt: review.writtenAt });

  for (const text of ['I broke my ankle', 'I broke my leg']) await rate(player, court, 1, text);
  const fromStaleScreen = {
    params: review,
    body: { reply: 'Do come again', version: answered.version },
  };
  await expect(manager.call(reviewsApi.reply, fromStaleScreen)).rejects.toMatchObject({
    field: 'version',
  });
  expect(await reviewsOf(player, court)).toMatchObject([{ reply: '' }]);
  await reply(manager, review, 'We are sorry');
  expect([await noticeCount(manager), await noticeCount(player)]).toEqual([2, 2]);
});

test('a youth’s stars count, and nothing else of them shows', async () => {
  const { manager, court } = await setUp();
  const youth = await server.addYouth();
  await expect(rate(youth, court, 4, 'I play here on Mondays')).rejects.toThrow('stars only');
  await rate(youth, court, 4);
  expect(await seenBy(manager, court)).toMatchObject({ ratingAverage: 4, ratingCount: 1 });
  expect(await reviewsOf(manager, court)).toEqual([]);
  expect(await noticeCount(manager)).toBe(0);
});

test('the average stays right when 40 players rate, change and withdraw at once', async () => {
  const { manager, court } = await setUp();
  const players = await Promise.all(Array.from({ length: 40 }, () => server.addUser()));
  await Promise.all(players.map((player, index) => rate(player, court, (index % 4) + 2)));
  expect(await seenBy(manager, court)).toMatchObject({ ratingCount: 40, ratingAverage: 3.5 });
  expect(new Set((await reviewsOf(manager, court)).map(({ id }) => id)).size).toBe(40);

  const moves = fc.sample(fc.tuple(fc.constantFrom(...players), fc.nat(5)), {
    seed: 1,
    numRuns: 150,
  });
  await Promise.all(
    moves.map(([player, stars]) =>
      stars
        ? rate(player, court, stars)
        : player.call(reviewsApi.withdraw, { params: court.params }),
    ),
  );
  const left = await reviewsOf(manager, court);
  expect(await seenBy(manager, court)).toMatchObject({
    ratingCount: left.length,
    ratingAverage: meanBy(left, ({ stars }) => stars),
    starCounts: [1, 2, 3, 4, 5].map((step) => left.filter(({ stars }) => stars === step).length),
  });
});

test('a report keeps the words as they stood, and names who wrote them', async () => {
  const { manager, player, court } = await setUp();
  const body = { reason: 'abuse' } as const;
  await rate(player, court, 1, 'Rude words');
  const [review] = await reviewsOf(manager, court);
  await reply(manager, review, 'Ruder words');
  await manager.call(reviewsApi.report, { params: review, body });
  await player.call(reviewsApi.report, { params: review, body });
  await player.call(courtsApi.report, { params: court.params, body });
  await rate(player, court, 5, 'Kind words');
  expect(
    await server.act(({ db }) => db.select().from(reports).orderBy(reports.excerpt)),
  ).toMatchObject([
    {
      subject: 'court',
      accusedId: manager.id,
      excerpt: `${court.body.name}\nRua do Ouro 1\ndesk@example.org`,
    },
    { subject: 'review', accusedId: player.id, excerpt: 'Rude words' },
    { subject: 'reply', accusedId: manager.id, excerpt: 'Ruder words' },
  ]);
});
