import { accountsApi } from '@core/api/accounts';
import { clubApi } from '@core/api/club/membership';
import { healthApi } from '@core/api/club/health';
import { openSession } from '@server/accounts/sessions';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startServerProcess } from '../../../bench/support/serverProcess';
import { clientFor } from '../../support/client';
import { storeProof } from '../../support/members';
import { reservePort } from '../../support/reservePort';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();

test('the production build of the server takes no proof from the test store', async () => {
  // That process has the real date.
  server.clock.set(new Date(vi.getRealSystemTime()));
  const PORT = String(await reservePort());
  const production = await startServerProcess(server.databaseUrl, { LOG_LEVEL: 'error', PORT });
  onTestFinished(() => production.stop());
  const { call } = clientFor(production.url, (await server.addUser()).token);

  await expect(call(clubApi.redeem, { body: { proof: storeProof(server) } })).rejects.toThrow(
    'Joining the Club isn’t open yet.',
  );
  expect(await call(clubApi.standing)).toMatchObject({ membership: null, checksPurchases: false });
  expect(await call(accountsApi.me)).toMatchObject({ isMember: false });
});

test('a free user is sent to the paywall by the Club’s own routes, and by no other', async () => {
  const user = await server.addUser();
  const withStatus = [];
  for (const name of server.routes.filter((route) => route.includes(' /api/'))) {
    const [method, path] = name.split(' ');
    // A sign-in per call, since some routes end theirs.
    const { send } = clientFor(server.url, await server.act((ctx) => openSession(ctx, user.id)));
    withStatus.push({
      name,
      status: (await send({ method, path: path.replace(/:\w+/g, randomUUID()) })).status,
    });
  }
  const openToAll = [clubApi.standing, clubApi.redeem, healthApi.disconnect].map(
    ({ method, path }) => `${method} ${path}`,
  );
  expect(withStatus.filter(({ status }) => status === 402).map(({ name }) => name)).toEqual(
    server.routes.filter((name) => name.includes(' /api/club/') && !openToAll.includes(name)),
  );
  expect(withStatus.filter(({ status }) => [401, 429].includes(status))).toEqual([]);
});
