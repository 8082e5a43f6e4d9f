import { accountsApi } from '@core/api/accounts';
import { profileApi } from '@core/api/profile';
import { serviceApi } from '@core/api/service';
import { range } from 'es-toolkit';
import { Client } from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { administer } from '../../../dev/server/databases';
import { whileUnreachable } from '../../support/database';
import { serverForFile } from '../serverForFile';

const server = await serverForFile({
  settings: { LOG_LEVEL: 'silent', DATABASE_CONNECTIONS: '5' },
});

const write = (user) =>
  user.send(profileApi.updatePreferences, { body: { wantsNoticeMail: false } });
const statusesOf = async (answers) => (await Promise.all(answers)).map(({ status }) => status);

async function lockRows(users) {
  const holder = new Client(server.databaseUrl);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query('begin');
  await holder.query('select from users where id = any($1) for update', [
    users.map(({ id }) => id),
  ]);
  const waiting = `select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'`;
  return {
    untilWaiting: (count) =>
      expect
        .poll(async () => (await administer(waiting, [holder.database])).rowCount, {
          timeout: 20_000,
        })
        .toBe(count),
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
  expect(await askAll()).toEqual([200, 200, 200]);
  expect(await server.takeCode(user.email)).toHaveLength(6);
});
