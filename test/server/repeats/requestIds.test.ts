import { openMatchesApi } from '@core/api/openMatches';
import { privacyApi } from '@core/api/privacy';
import { seats } from '@server/invites/tables';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { DEMO_PASSWORD } from '../../../dev/demo/logins';
import { clientFor } from '../../support/client';
import { inHours, singles } from '../../support/invites';
import { startTestServer } from '../../support/server';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const MATCH = { ...singles(), startsAt: inHours(200), minLevel: 1, maxLevel: 7, playersWanted: 1 };

const post = (client, requestId, changes = {}) =>
  client.call(openMatchesApi.post, { body: { ...MATCH, ...changes } }, requestId);
const countPosts = ({ id }) => server.act(({ db }) => db.$count(seats, eq(seats.userId, id)));

test('repeats that reach two processes at once post one match', async () => {
  const other = await startTestServer({ databaseUrl: server.databaseUrl });
  onTestFinished(other.stop);
  const [ana, id] = [await server.addUser(), randomUUID()];
  const elsewhere = clientFor(other.url, ana.token);
  const answers = await Promise.all([ana, elsewhere, ana, elsewhere].map((to) => post(to, id)));
  expect(answers).toEqual(answers.map(() => answers[0]));
  expect(await countPosts(ana)).toBe(1);
});

test('two at once have one effect on a route that opens its own transaction', async () => {
  const [ana, id] = [await server.addUser(), randomUUID()];
  const body = { address: 'moved@example.org', password: DEMO_PASSWORD };
  const move = () => ana.call(privacyApi.changeAddress, { body }, id);
  const [first, second] = await Promise.all([move(), move()]);
  expect(second).toEqual(first);
});

test('an id that comes back with a changed body is refused', async () => {
  const [ana, id] = [await server.addUser(), randomUUID()];
  await post(ana, id);
  await expect(post(ana, id, { note: 'Bring balls' })).rejects.toMatchObject({ code: 'conflict' });
  expect(await countPosts(ana)).toBe(1);
});

test('a refused write leaves its id free for the corrected one', async () => {
  const [ana, id] = [await server.addUser(), randomUUID()];
  await expect(post(ana, id, { startsAt: inHours(-5) })).rejects.toMatchObject({ code: 'invalid' });
  await post(ana, id);
  expect(await countPosts(ana)).toBe(1);
});

test('an id is its sender’s own', async () => {
  const [ana, rui, id] = [await server.addUser(), await server.addUser(), randomUUID()];
  expect((await post(ana, id)).id).not.toBe((await post(rui, id)).id);
});

test('an id that is no UUID is refused', async () => {
  await expect(post(await server.addUser(), '1')).rejects.toMatchObject({
    reason: 'An Idempotency-Key is a UUID.',
  });
});

test('an answer is kept for three days', async () => {
  const [ana, id] = [await server.addUser(), randomUUID()];
  await post(ana, id);
  for (const [hours, posts] of [
    [71, 1],
    [2, 2],
  ]) {
    server.clock.advance({ hours });
    await server.sweep();
    await post(ana, id);
    expect(await countPosts(ana)).toBe(posts);
  }
});
