/** What Safari and some proxies do, acted out in Chromium. */
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { connect } from 'node:net';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { expect, fill, press, test } from './fixtures';

/** Passes everything on to the server, without its `Origin`. */
async function startProxy(serverUrl: string) {
  const { hostname: host, port } = new URL(serverUrl);
  const proxy = createServer((incoming, outgoing) => {
    const {
      method,
      url: path,
      headers: { origin: _, ...headers },
    } = incoming;
    const onward = request({ host, port, method, path, headers }, (answer) =>
      answer.pipe(outgoing.writeHead(answer.statusCode, answer.headers)),
    );
    incoming.pipe(onward).on('error', () => outgoing.destroy());
  });
  proxy.on('upgrade', ({ url, headers: { origin: _, ...headers } }, socket) => {
    const onward = connect(Number(port), host);
    const lines = Object.entries(headers).map((header) => header.join(': '));
    onward.write([`GET ${url} HTTP/1.1`, ...lines, '', ''].join('\r\n'));
    socket.on('error', () => onward.destroy()).pipe(onward);
    onward.on('error', () => socket.destroy()).pipe(socket);
  });
  await once(proxy.listen(0, host), 'listening');
  return { url: `http://${host}:${proxy.address().port}`, close: () => proxy.close() };
}

test('behind a proxy that drops Origin, a sign-in lasts, is kept and has its socket', async ({
  server,
  open,
}) => {
  const { email } = await server.addUser();
  const proxy = await startProxy(server.url);
  const page = await open(null, '/sign-in', { baseURL: proxy.url });
  await page.evaluate(() => void (navigator.storage.persist = async () => (window.isKept = true)));
  await fill(page, 'E-mail or phone', email);
  await fill(page, 'Password', DEMO_PASSWORD);
  await press(page, 'Sign in');
  await expect.poll(() => page.evaluate(() => window.isKept)).toBe(true);

  const frames = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frames.push(payload)),
  );
  await page.goto('/players');
  await expect(page.getByRole('tab', { name: 'Ranking' })).toBeVisible();
  await expect.poll(() => frames.join()).toContain('"ready"');
  proxy.close();
});
