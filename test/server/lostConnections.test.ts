import { accountsApi } from '@core/api/accounts';
import { openPool, transactionsOn } from '@server/db/connect';
import { delay, noop, range } from 'es-toolkit';
import { EventEmitter, once } from 'node:events';
import { expect, test, vi } from 'vitest';
import { whileUnreachable } from '../support/database';
import { countJobs, PATIENTLY } from './delivery/queued';
import { serverForFile } from './serverForFile';

const post = new EventEmitter();
const mailer = { send: vi.fn(({ to }) => once(post, `taken for ${to}`)) };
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

test('mails that leave while the database is away are marked as sent once it is back, and jobs go on', async () => {
  const [later, ...early] = await Promise.all(range(5).map(() => server.addUser()));
  const requestCode = ({ email }) =>
    server.nobody.call(accountsApi.requestCode, { body: { address: email } });
  const untilHandedIn = (count) =>
    expect.poll(() => mailer.send, PATIENTLY).toHaveBeenCalledTimes(count);
  await Promise.all(early.map(requestCode));
  await untilHandedIn(early.length);

  await whileUnreachable(server.databaseUrl, async () => {
    for (const { email } of early) {
      post.emit(`taken for ${email}`);
      await delay(300);
    }
  });

  await expect.poll(() => countJobs(server, 'send_code'), PATIENTLY).toBe(0);
  await requestCode(later);
  await untilHandedIn(early.length + 1);
  post.emit(`taken for ${later.email}`);
});
