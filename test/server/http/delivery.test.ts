import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { serverForFile } from '../serverForFile';

const SCRIPT = 'console.log("ace");'.repeat(200);
const root = mkdtempSync(join(tmpdir(), 'letcord-web-'));
mkdirSync(join(root, '_expo/static'), { recursive: true });
writeFileSync(join(root, 'index.html'), '<title>Letcord</title>');
writeFileSync(join(root, '_expo/static/app-1a2b.js'), SCRIPT);
writeFileSync(join(root, '_expo/static/app-1a2b.js.br'), brotliCompressSync(SCRIPT));
afterAll(() => rmSync(root, { recursive: true }));

const server = await serverForFile({ settings: { WEB_ROOT: root } });
const get = (path) => fetch(server.url + path, { headers: { 'accept-encoding': 'br, gzip' } });

test('a hashed file is sent compressed once, and kept for good', async () => {
  const response = await get('/_expo/static/app-1a2b.js');
  expect(response.headers.get('content-encoding')).toBe('br');
  expect(response.headers.get('cache-control')).toContain('immutable');
  expect(await response.text()).toBe(SCRIPT);
});

test('every screen’s address gets the page, which is never kept stale', async () => {
  const response = await get('/players/anyone');
  expect(await response.text()).toBe('<title>Letcord</title>');
  expect(response.headers.get('cache-control')).toContain('max-age=0');
  expect(response.headers.get('content-security-policy')).toContain("frame-ancestors 'self'");
  expect(response.headers.get('x-content-type-options')).toBe('nosniff');
});

test('a long answer of the API is compressed, and no cache may keep it', async () => {
  const { headers } = await get('/api/openapi.json');
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(headers.get('cache-control')).toBe('no-store');
});

test.each(['/api/nothing', '/_expo/static/gone.js'])('%s is not found', async (path) => {
  expect((await get(path)).status).toBe(404);
});
