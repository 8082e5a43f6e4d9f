import { accountsApi } from '@core/api/accounts';
import { profileApi } from '@core/api/profile';
import { serviceApi } from '@core/api/service';
import { entriesApi } from '@core/api/tournamentEntries';
import * as secrets from '@server/accounts/secrets';
import { delay, range } from 'es-toolkit';
import { EventEmitter, once } from 'node:events';
import { Client } from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { administer } from '../../../dev/server/databases';
import { CITIES, whileUnreachable } from '../../support/database';
import { openSocket } from '../../support/socket';
import { openEvent } from '../../support/tournaments';
import { serverForFile } from '../serverForFile';

const server = await serverForFile({
  settings: { LOG_LEVEL: 'silent', DATABASE_CONNECTIONS: '5', TRUSTED_PROXIES: '127.0.0.1' },
});

const write = (user) =>
  user.send(profileApi.updatePreferences, { body: { wantsNoticeMail: false } });
const statusesOf = async (answers) => (await Promise.all(answers)).map(({ status }) => status);

/** Nothing shows that a request has reached a queue, so this gives them the time to. */
const untilQueued = () => delay(500);

async function lockRows(rows, table = 'users') {
  const holder = new Client(server.databaseUrl);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query('begin');
  await holder.query(`select from ${table} where id = any($1) for update`, [
    rows.map(({ id }) => id),
  ]);
  const waiting = `select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'`;
  return {
    untilWaiting: (count) =>
      expect.poll(async () => (await administer(waiting, [holder.database])).rowCount).toBe(count),
    release: () => holder.query('rollback'),
  };
}

test('twelve writes on one locked row leave room for other people’s writes', async () => {
  const [stuck, other] = [await server.addUser(), await server.addUser()];
  const lock = await lockRows([stuck]);
  const writes = range(12).map(() => write(stuck));
  await lock.untilWaiting(2);

  expect((await write(other)).status).toBe(200);

  await lock.release();
  expect(await statusesOf(writes)).toEqual(writes.map(() => 200));
});

test('so do twelve people’s requests to join one event', async () => {
  const [other, ...joiners] = await Promise.all(range(13).map(() => server.addUser()));
  const { id } = await openEvent(other);
  const lock = await lockRows([{ id }], 'tournaments');
  const joins = joiners.map((user) => user.send(entriesApi.join, { params: { id }, body: {} }));
  await untilQueued();

  expect((await write(other)).status).toBe(200);

  await lock.release();
  expect(await statusesOf(joins)).toEqual(joins.map(() => 200));
});

test('so do one person’s messages from twelve sockets', async () => {
  const [stuck, other] = [await server.addUser(), await server.addUser()];
  const sockets = await Promise.all(range(12).map(() => openSocket(server, stuck)));
  const { threadId } = await sockets[0].say(await server.addUser(), 'Hi');
  const lock = await lockRows([{ id: threadId }], 'threads');
  const sent = Promise.allSettled(sockets.map((socket) => socket.say({ threadId }, 'Hi again')));
  await untilQueued();

  expect((await write(other)).status).toBe(200);

  await lock.release();
  expect(await statusesOf(await sent)).toEqual(sockets.map(() => 'fulfilled'));
});

test('so do sign-ups that wait for their passwords to be hashed', async () => {
  const other = await server.addUser();
  const hasher = new EventEmitter();
  const hashed = once(hasher, 'free').then(() => 'a hash');
  const hash = vi.spyOn(secrets, 'hashSecret').mockReturnValue(hashed);
  onTestFinished(() => hash.mockRestore());
  const signUps = range(6).map((index) =>
    fetch(server.url + accountsApi.signUp.path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': `127.0.1.${index}` },
      body: JSON.stringify({
        address: `newcomer${index}@example.org`,
        password: 'a long forehand',
        name: 'Nina Newcomer',
        birthDate: '1990-05-01',
        cityId: CITIES.lisbon,
        sports: ['tennis'],
      }),
    }),
  );
  await expect.poll(() => hash).toHaveBeenCalledTimes(signUps.length);
  const { status } = await write(other);

  hasher.emit('free');
  expect(status).toBe(200);
  expect(await statusesOf(signUps)).toEqual(signUps.map(() => 200));
});

test('however many people’s writes wait on locks, reads are answered', async () => {
  const stuck = await Promise.all(range(8).map(() => server.addUser()));
  const lock = await lockRows(stuck);
  const writes = stuck.map(write);
  await lock.untilWaiting(4);

  expect(
    await statusesOf([stuck[0].send(accountsApi.me), server.nobody.send(serviceApi.health)]),
  ).toEqual([200, 200]);

  await lock.release();
  expect(await statusesOf(writes)).toEqual(writes.map(() => 200));
});

test('a write gives up on a lock that is never released, and changes nothing', async () => {
  const stuck = await server.addUser();
  const lock = await lockRows([stuck]);
  const answer = await write(stuck);
  await lock.release();
  expect([answer.status, answer.headers.get('retry-after')]).toEqual([503, '5']);
  expect((await stuck.call(profileApi.preferences)).wantsNoticeMail).toBe(true);
});

test('without the database every kind of request gets 503, and 200 once it is back', async () => {
  const user = await server.addUser();
  const askAll = () =>
    statusesOf([
      server.nobody.send(serviceApi.health),
      user.send(accountsApi.me),
      server.nobody.send(accountsApi.requestCode, { body: { address: user.email } }),
    ]);
  await whileUnreachable(server.databaseUrl, async () =>
    expect(await askAll()).toEqual([503, 503, 503]),
  );
  // The server may not have seen every connection end yet.
  await expect.poll(askAll).toEqual([200, 200, 200]);
  expect(await server.takeCode(user.email)).toHaveLength(6);
});
