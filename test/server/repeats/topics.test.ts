/** Makes every write, and reads everything before and after it: a changed answer must be one that the app reloads. */
import { accessRefusal } from '@core/api/access';
import { type Endpoint } from '@core/api/endpoint';
import { isOutdatedBy } from '@core/api/topics';
import { difference, mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import { CONTRACTS, everyId, inputsFor, knownValues } from '../../support/everyRead';
import type { TestUser } from '../../support/server';
import { openSocket } from '../../support/socket';
import { serverForFile } from '../serverForFile';
import { ALL_WRITES } from './allWrites';
import { holdJobs, nameOf, writersOn } from './repeater';

const server = await serverForFile();
const READS = CONTRACTS.filter(({ method, reply }) => method === 'GET' && reply);
const TABLE_BY_LINK_KIND = {
  profile: 'users',
  match: 'invites',
  event: 'tournaments',
  result: 'matches',
  draw: 'tournaments',
};
const MARKER = { type: 'read', threadId: '', readerId: '', number: 0 } as const;

let apps: { user: TestUser; socket: Awaited<ReturnType<typeof openSocket>> }[] = [];
let idsOfEarlierTests = await everyId(server);
let stale = new Set<string>();

/** Those of a user's reads that this write's topics leave as they are. */
async function sparedReads(user: TestUser, { topics }: Endpoint, ids) {
  const known = await knownValues(server, user, ids);
  return READS.filter(
    (read) => !isOutdatedBy(topics, read.topics) && !accessRefusal(read.access, user),
  )
    .filter(({ access }) => user.id !== writers.operator.id || access === 'operator')
    .flatMap((read) => inputsFor(read, known).map((input) => ({ read, input })))
    .filter(
      ({ input: { params } }) => ids[TABLE_BY_LINK_KIND[params.kind]]?.includes(params.id) ?? true,
    );
}

async function watch(app: (typeof apps)[number], route: Endpoint, ids) {
  const reads = await sparedReads(app.user, route, ids);
  const ask = ({ read, input }) => app.user.send(read, input);
  const shown = [];
  for (const request of reads) {
    const answer = await ask(request);
    const text = await answer.text();
    if (answer.ok) shown.push({ ...request, text });
  }

  return async function findStale(isWriter: boolean) {
    // It closes if the write ended the sign-in.
    if (!(await app.socket.next('read').catch(() => null))) return;
    const heard = app.socket.frames.splice(0).flatMap(({ topics }) => topics ?? []);
    if (!isWriter && heard.length === 0) return;
    const unheard = route.topics.filter((topic) => !isWriter && !isOutdatedBy(heard, [topic]));
    for (const topic of unheard) stale.add(`${nameOf(route)} tells someone without ${topic}`);
    for (const request of shown.filter(({ read }) => !isOutdatedBy(heard, read.topics))) {
      if ((await (await ask(request)).text()) !== request.text)
        stale.add(`${nameOf(route)} changes ${request.read.path}`);
    }
  };
}

async function write(client, route: Endpoint, input?: object) {
  const ids = mapValues(await everyId(server), (all, table) =>
    difference(all, idsOfEarlierTests[table]),
  );
  const checks = await Promise.all(apps.map((app) => watch(app, route, ids)));
  const answer = await client.send(route, input);
  expect(answer.status, nameOf(route)).toBe(200);
  // Events keep their order, so once the marker is in, all before it are.
  await server.act(async (ctx) =>
    ctx.tell(
      apps.map(({ user }) => user.id),
      MARKER,
    ),
  );
  await Promise.all(checks.map((findStale, at) => findStale(apps[at].user.id === client.id)));
  return route.reply && answer.json();
}

await holdJobs(server);
const writers = await writersOn(server, write, async (user) => {
  apps.push({ user, socket: await openSocket(server, user) });
});

test.each(ALL_WRITES)('%s: no write leaves a stale read', async (_, writes) => {
  idsOfEarlierTests = await everyId(server);
  stale = new Set();
  // The operator stays.
  for (const { socket } of apps.splice(1)) socket.raw.close();
  await writes(writers);
  expect([...stale]).toEqual([]);
});
