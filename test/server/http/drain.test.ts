import { accountsApi } from '@core/api/accounts';
import { Client } from 'pg';
import { expect, test, vi } from 'vitest';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();

test('a request under way is answered before the server stops', async () => {
  const user = await server.addUser();
  const holder = new Client(server.databaseUrl);
  await holder.connect();
  await holder.query('begin; lock table cities');
  const slowAnswer = user.call(accountsApi.me);
  const waiting = `select from pg_locks where relation = 'cities'::regclass and not granted`;
  await vi.waitUntil(async () => (await holder.query(waiting)).rowCount, 20_000);

  const restarted = server.restart();
  await holder.query('select pg_sleep(0.3)');
  await holder.end();

  expect((await slowAnswer).id).toBe(user.id);
  await restarted;
});
