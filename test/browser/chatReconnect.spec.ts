import { chatApi } from '@core/api/chat';
import { say } from '../support/chat';
import { anaAndMarta } from '../support/invites';
import { savedOnDevice } from './chatting';
import { expect, press, shown, test } from './fixtures';

test('a server that answers again wakes the socket, without its wait running out @contacts', async ({
  server,
  open,
}) => {
  const [ana, marta] = await anaAndMarta(server);
  await say(server, marta, ana, 'Hello');
  const page = await open(ana, '/manifest.json');
  const sockets = [];
  page.on('websocket', (socket) => sockets.push(socket));
  await page.clock.install();
  await page.goto('/chats');
  await expect(shown(page, 'Hello')).toBeVisible();

  await server.restart(async () => {
    await expect(shown(page, 'You’re offline')).toBeVisible();
    // From here on no timer fires.
    await page.clock.pauseAt(Date.now() + 60_000);
    await expect.poll(() => sockets.every((socket) => socket.isClosed())).toBe(true);
    sockets.length = 0;
  });
  await press(page, /^Marta Reis/);
  await expect.poll(() => sockets[0]?.url()).toContain('/api/live');
});

/** The saved answers are read only once `window.finishReading` is called. */
function withSlowStorage() {
  const { get } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.get = function (key) {
    const request = get.call(this, key);
    if (key !== 'server-data') return request;
    return Object.defineProperty(request, 'onsuccess', {
      set: (onRead) => request.addEventListener('success', () => (window.finishReading = onRead)),
    });
  };
}

test('a chat read offline counts at the next start, however slow the storage @contacts', async ({
  server,
  open,
}) => {
  const [ana, marta] = await anaAndMarta(server);
  await say(server, marta, ana, 'Hello');
  const page = await open(ana, '/chats');
  await expect.poll(() => savedOnDevice(page)).toContain('"readHere":0');
  await server.restart(async () => {
    await press(page, /^Marta Reis/);
    await expect.poll(() => savedOnDevice(page)).toContain('"readHere":1');
    await page.goto('about:blank');
  });

  await page.addInitScript(withSlowStorage);
  await page.goto('/players');
  await page.waitForFunction(() => 'finishReading' in window);
  // As long as a socket would take to open.
  await page.evaluate(() =>
    fetch('/api/me')
      .then(() => fetch('/api/me'))
      .then(window.finishReading),
  );
  await expect.poll(() => ana.call(chatApi.unread)).toEqual({ count: 0 });
});
