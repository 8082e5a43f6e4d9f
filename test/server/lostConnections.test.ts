import { accountsApi } from '@core/api/accounts';
import { accountMailJob } from '@server/accounts/accountMail';
import { openPool, transactionsOn } from '@server/db/connect';
import { enqueue } from '@server/jobs/queue';
import { delay, noop, range } from 'es-toolkit';
import { run } from 'graphile-worker';
import { EventEmitter, once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { whileUnreachable } from '../support/database';
import { countJobs } from './delivery/queued';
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

test('a cut while the job queue starts to listen, and is stopping, doesn’t end the process', async () => {
  const onUnhandled = vi.fn();
  process.on('unhandledRejection', onUnhandled);
  onTestFinished(() => void process.off('unhandledRejection', onUnhandled));
  const events = new EventEmitter().once('pool:listen:success', ({ workerPool, client }) => {
    void workerPool.gracefulShutdown();
    client.connection.stream.destroy();
  });
  const pgPool = openPool(server.databaseUrl, 3, noop);

  const runner = await run({
    pgPool,
    events,
    noHandleSignals: true,
    taskList: { idle: noop },
    parsedCronItems: [],
  });
  await runner.promise;
  await pgPool.end();
  await delay(0);

  expect(onUnhandled).not.toHaveBeenCalled();
});

const requestCode = ({ email }) =>
  server.nobody.call(accountsApi.requestCode, { body: { address: email } });
const tellOfPassword = ({ id }) =>
  server.act((ctx) => enqueue(ctx, accountMailJob, { userId: id, about: 'password' }));

test.each([
  ['codes', 'send_code', requestCode],
  ['other mails', accountMailJob.name, tellOfPassword],
])('%s that leave during an outage are sent once, and jobs go on', async (_, job, queueMail) => {
  mailer.send.mockClear();
  const [later, ...early] = await Promise.all(range(5).map(() => server.addUser()));
  const untilHandedIn = (count) => expect.poll(() => mailer.send).toHaveBeenCalledTimes(count);
  await Promise.all(early.map(queueMail));
  await untilHandedIn(early.length);

  await whileUnreachable(server.databaseUrl, async () => {
    for (const { email } of early) {
      post.emit(`taken for ${email}`);
      await delay(300);
    }
  });

  await expect.poll(() => countJobs(server, job)).toBe(0);
  await queueMail(later);
  await untilHandedIn(early.length + 1);
  post.emit(`taken for ${later.email}`);
});
