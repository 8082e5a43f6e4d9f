import { accountsApi } from '@core/api/accounts';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { serverForFile } from '../serverForFile';

const LIMIT = 20;
const settings = { REQUESTS_PER_MINUTE: String(LIMIT) };
const direct = await serverForFile({ settings });
const proxied = await serverForFile({ settings: { ...settings, TRUSTED_PROXIES: '127.0.0.1' } });

const statusesOf = async (count, request) =>
  (await Promise.all(range(count).map(request))).map(({ status }) => status).sort();

const visit = (server, address) =>
  fetch(`${server.url}/api/about`, { headers: { 'x-forwarded-for': address } });

test('a flooding account is told when to come back, and its club-mates carry on', async () => {
  const [flooder, clubMate] = [await direct.addUser(), await direct.addUser()];
  expect(await statusesOf(LIMIT, () => flooder.send(accountsApi.me))).not.toContain(429);

  const refused = await flooder.send(accountsApi.me);
  expect(await refused.json()).toMatchObject({ code: 'too_many' });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await clubMate.send(accountsApi.me)).status).toBe(200);
});

test('behind a trusted proxy each visitor has an allowance of their own', async () => {
  expect((await statusesOf(LIMIT + 1, () => visit(proxied, '192.0.2.1'))).at(-1)).toBe(429);
  expect((await visit(proxied, '192.0.2.2')).status).toBe(200);
});

test('a forwarded address is ignored unless the proxy is trusted', async () => {
  expect((await statusesOf(LIMIT + 1, (n) => visit(direct, `192.0.2.${n}`))).at(-1)).toBe(429);
});

test('signing in has a smaller allowance, whichever addresses are tried', async () => {
  const statuses = await statusesOf(LIMIT / 4 + 1, (n) =>
    direct.nobody.send(accountsApi.requestCode, { body: { address: `p${n}@letcord.test` } }),
  );
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});
