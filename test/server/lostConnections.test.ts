import { accountsApi } from '@core/api/accounts';
import { openPool, transactionsOn } from '@server/db/connect';
import { delay, noop } from 'es-toolkit';
import { EventEmitter, once } from 'node:events';
import { expect, test, vi } from 'vitest';
import { whileUnreachable } from '../support/database';
import { serverForFile } from './serverForFile';

const post = new EventEmitter();
const mailer = {
  send: vi.fn(async () => {
    post.emit('handed in');
    await once(post, 'taken');
  }),
};
const server = await serverForFile({ settings: { LOG_LEVEL: 'silent' }, parts: { mailer } });

test('a connection that dies as its transaction begins leaves room for another', async () => {
  const pool = openPool(server.databaseUrl, 2, noop);
  const transact = transactionsOn(pool);
  pool.once('acquire', (client) => client.connection.stream.destroy());

  await expect(transact(async () => 'first')).rejects.toThrow('begin');

  expect(await transact(async () => 'second')).toBe('second');
  expect(pool.totalCount).toBe(1);
  await pool.end();
});

test('a mail that leaves while the database is away is marked as sent once it is back', async () => {
  const { email } = await server.addUser();
  await Promise.all([
    once(post, 'handed in'),
    server.nobody.call(accountsApi.requestCode, { body: { address: email } }),
  ]);

  await whileUnreachable(server.databaseUrl, async () => {
    post.emit('taken');
    await delay(500);
  });

  const unsent = () =>
    server.act(({ db }) =>
      db.execute(`select from graphile_worker.jobs where task_identifier = 'send_code'`),
    );
  await vi.waitFor(async () => expect((await unsent()).rowCount).toBe(0), { timeout: 20_000 });
  expect(mailer.send).toHaveBeenCalledOnce();
});
