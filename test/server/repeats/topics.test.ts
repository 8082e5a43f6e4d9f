/** Makes every write, and reads everything before and after it: a changed answer must be one that the app reloads. */
import { accessRefusal } from '@core/api/access';
import { type Endpoint } from '@core/api/endpoint';
import { isOutdatedBy } from '@core/api/topics';
import { difference, mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import { CONTRACTS, everyId, inputsFor, knownValues } from '../../support/everyRead';
import { listenAs, type Listener } from '../../support/listener';
import type { TestUser } from '../../support/server';
import { serverForFile } from '../serverForFile';
import { ALL_WRITES } from './allWrites';
import { keepingAnswers } from './keptAnswers';
import { holdJobs, nameOf, writersOn } from './repeater';

const server = await serverForFile();
const READS = CONTRACTS.filter(({ method, reply }) => method === 'GET' && reply);
const answersTo = await keepingAnswers(server);

let apps: { user: TestUser; socket: Listener }[] = [];
let idsOfEarlierTests = await everyId(server);
let stale = new Set<string>();

/** Those of a user's reads that this write's topics leave as they are. */
async function sparedReads(user: TestUser, { topics }: Endpoint, ids) {
  const known = await knownValues(server, user, ids);
  return READS.filter(
    (read) => !isOutdatedBy(topics, read.topics) && !accessRefusal(read.access, user),
  )
    .filter(({ access }) => user.id !== writers.operator.id || access === 'operator')
    .flatMap((read) => inputsFor(read, known).map((input) => ({ read, input })));
}

async function watch(app: (typeof apps)[number], route: Endpoint, ids) {
  const answers = await answersTo(app.user, await sparedReads(app.user, route, ids));

  return async function findStale(isWriter: boolean) {
    // It closes if the write ended the sign-in.
    const frames = await app.socket.pushed().catch(() => null);
    if (!frames) return;
    const heard = frames.flatMap(({ topics }) => topics ?? []);
    if (!isWriter && heard.length === 0) return;
    const unheard = route.topics.filter((topic) => !isWriter && !isOutdatedBy(heard, [topic]));
    for (const topic of unheard) stale.add(`${nameOf(route)} tells someone without ${topic}`);
    const shown = answers.filter(({ ok, read }) => ok && !isOutdatedBy(heard, read.topics));
    for (const [at, { read, text }] of (await answersTo(app.user, shown)).entries())
      if (text !== shown[at].text) stale.add(`${nameOf(route)} changes ${read.path}`);
  };
}

async function write(client, route: Endpoint, input?: object) {
  const ids = mapValues(await everyId(server), (all, table) =>
    difference(all, idsOfEarlierTests[table]),
  );
  const checks = [];
  for (const app of apps) checks.push(await watch(app, route, ids));
  const answer = await client.send(route, input);
  expect(answer.status, nameOf(route)).toBe(200);
  for (const [at, findStale] of checks.entries()) await findStale(apps[at].user.id === client.id);
  return route.reply && answer.json();
}

await holdJobs(server);
const writers = await writersOn(server, write, async (user) => {
  apps.push({ user, socket: await listenAs(server, user) });
});

test.each(ALL_WRITES)('%s: no write leaves a stale read', async (_, writes) => {
  idsOfEarlierTests = await everyId(server);
  stale = new Set();
  // The operator stays.
  for (const { socket } of apps.splice(1)) socket.raw.close();
  await writes(writers);
  expect([...stale]).toEqual([]);
});
