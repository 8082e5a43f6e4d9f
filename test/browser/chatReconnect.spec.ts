import { say } from '../support/chat';
import { anaAndMarta } from '../support/invites';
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
