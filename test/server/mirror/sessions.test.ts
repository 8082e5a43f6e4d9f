import { mirrorApi } from '@core/api/mirror';
import { LONGEST_SESSION_MS, MOST_STROKES } from '@core/mirror/session';
import { saveSession, UPLOADS } from '@server/mirror/sessions';
import { mirrorSessions } from '@server/mirror/tables';
import { deleteAccount } from '@server/privacy/deletion';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { SESSION } from '../../support/mirror/session';
import { ownDataOf } from '../../support/ownData';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();

async function save(user, change = {}, id = randomUUID()) {
  await user.call(mirrorApi.save, { params: { id }, body: { ...SESSION, ...change } });
  return id;
}
const load = (user, id) => user.call(mirrorApi.get, { params: { id } });

test('a session comes back whole and in order, and is listed with its counts', async () => {
  const player = await server.addUser();
  const id = await save(player, { strokes: SESSION.strokes.toReversed() });
  expect(await load(player, id)).toEqual(SESSION);
  expect((await player.call(mirrorApi.list)).items).toMatchObject([
    { id, counts: { forehand: 2, backhand: 0, serve: 1, volley: 0 } },
  ]);
});

test('a session from an app that times no troubles is saved with none', async () => {
  const player = await server.addUser();
  const id = await save(player, { troubleMs: undefined });
  expect(await load(player, id)).toEqual({ ...SESSION, troubleMs: {} });
});

test('of the copies of one session the longest stays, whichever comes last', async () => {
  const player = await server.addUser();
  const cutShort = { endedAt: '2026-05-04T17:00:05.000Z', strokes: SESSION.strokes.slice(0, 1) };
  const id = await save(player, cutShort);
  await Promise.all([save(player, {}, id), save(player, {}, id)]);
  await save(player, cutShort, id);
  expect(await load(player, id)).toEqual(SESSION);
  expect((await player.call(mirrorApi.list)).items).toHaveLength(1);
});

test('another player who uses the same id touches only their own session', async () => {
  const [player, other] = [await server.addUser(), await server.addUser()];
  const id = await save(player);
  await save(other, { strokes: [] }, id);
  await other.call(mirrorApi.remove, { params: { id } });
  await expect(load(other, id)).rejects.toMatchObject({ code: 'not_found' });
  expect(await load(player, id)).toEqual(SESSION);
});

test('the fullest session fits in one request', async () => {
  const player = await server.addUser();
  const strokes = Array(MOST_STROKES).fill({ t: LONGEST_SESSION_MS, type: 'backhand' });
  const id = await save(player, { endedAt: '2026-05-04T21:00:00.000Z', strokes });
  expect((await load(player, id)).strokes).toHaveLength(MOST_STROKES);
});

test.each([
  ['an end before its start', { endedAt: '2026-05-04T16:00:00.000Z' }],
  ['over four hours', { endedAt: '2026-05-04T21:00:00.001Z' }],
  ['an impossible date', { startedAt: '2026-02-30T17:00:00.000Z' }],
  ['a stroke after its end', { strokes: [{ t: 1_800_001, type: 'serve' }] }],
  ['an unknown stroke', { strokes: [{ t: 1, type: 'lob\0' }] }],
  ['too many strokes', { strokes: Array(MOST_STROKES + 1).fill(SESSION.strokes[0]) }],
  ['an unknown trouble', { troubleMs: { rain: 1000 } }],
  ['a huge count of gaps', { micGaps: 2 ** 31 }],
])('a session with %s is refused', async (_, change) => {
  await expect(save(await server.addUser(), change)).rejects.toMatchObject({ code: 'invalid' });
});

test('a day’s allowance of sessions pages newest first, and one more is refused', async () => {
  const player = await server.addUser();
  await server.act(async (ctx) => {
    for (const index of range(UPLOADS.uses)) {
      await saveSession(ctx, player.id, randomUUID(), {
        ...SESSION,
        startedAt: `2026-05-04T16:0${index % 7}:00.000Z`,
      });
    }
  });
  await expect(save(player)).rejects.toMatchObject({ code: 'too_many' });

  const lines = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await player.call(mirrorApi.list, { query: { cursor } });
    lines.push(...page.items);
    cursor = page.next;
  }
  const starts = lines.map(({ startedAt }) => startedAt);
  expect(starts).toEqual(starts.toSorted().toReversed());
  expect([lines.length, new Set(lines.map(({ id }) => id)).size]).toEqual([
    UPLOADS.uses,
    UPLOADS.uses,
  ]);
});

test('sessions are in a player’s download, and go with their account', async () => {
  const player = await server.addUser();
  await save(player);
  expect((await ownDataOf(player)).mirror_sessions).toMatchObject([{ strokes: SESSION.strokes }]);
  await server.act(async (ctx) => {
    await deleteAccount(ctx, player.id);
    expect(await ctx.db.$count(mirrorSessions, eq(mirrorSessions.userId, player.id))).toBe(0);
  });
});
