/** Today's app opens what earlier releases left in a browser. */
import { chatApi } from '@core/api/chat';
import { historyApi } from '@core/api/matchHistory';
import { mirrorApi } from '@core/api/mirror';
import { writeScore } from '@core/scoring';
import { version } from '../../package.json';
import { RELEASES, restoreDatabase, upgradeServer } from '../released/releases';
import { clientFor } from '../support/client';
import { bubble, composer, savedOnDevice } from './chatting';
import { test as base, expect, press, shown } from './fixtures';
import { moveTo } from './moveTo';

for (const release of RELEASES) {
  const { users, device } = release;
  const test = base.extend({
    async server({ serverOptions: _ }, provide) {
      const database = await restoreDatabase(release);
      const server = await upgradeServer(release, database.url);
      await provide(server);
      await server.stop();
      await database.drop();
    },
  });

  test(`a device of version ${release.version} opens, and sends its outbox once`, async ({
    server,
    open,
  }) => {
    test.slow();
    const ana = clientFor(server.url, users.ana.token);
    const { threadId } = await ana.call(chatApi.withPlayer, { params: users.marta });
    const page = await open(users.ana, '/manifest.json', {
      storageState: { cookies: [], origins: [{ ...device.storage, origin: server.url }] },
    });
    await page.clock.setSystemTime(release.capturedAt);
    let hasSignal = false;
    await page.route('**/api/**', (route) => (hasSignal ? route.continue() : route.abort()));
    await page.routeWebSocket(/\/api\//, (app) =>
      hasSignal ? app.connectToServer() : app.close(),
    );

    await test.step('without a signal', async () => {
      await page.goto('/settings');
      await expect(page.getByRole('tab', { name: 'Dark', selected: true })).toBeVisible();
      await moveTo(page, '/history');
      await expect(shown(page, '7-5 6-1')).toBeVisible();
      // Saved answers are only copies, and a new version number starts without them.
      if (release.version === version) {
        await moveTo(page, `/chats/${threadId}`);
        await expect(bubble(page, 'You: Written without a signal, Waiting')).toBeVisible();
        await moveTo(page, '/ranking');
        await expect(shown(page, 'Marta Reis')).toBeVisible();
      }
      for (const address of device.screens) {
        await moveTo(page, address);
        await expect(shown(page, 'Something broke'), address).toBeHidden();
      }
    });

    hasSignal = true;
    await page.goto(`/chats/${threadId}`);
    await expect(composer(page)).toHaveValue('Half a thought');
    // The two have an event's result on that day and an unplayed fixture, so the server asks.
    await moveTo(page, '/history');
    for (const yes of ['Yes, the same match', 'Yes, it’s that match']) {
      await expect(shown(page, yes)).toBeVisible();
      await press(page, 'No, another match');
    }
    await expect.poll(() => savedOnDevice(page)).not.toContain('"queuedAt"');

    const { items: messages } = await ana.call(chatApi.messages, { params: { id: threadId } });
    expect(messages.filter(({ text }) => text === 'Written without a signal')).toHaveLength(1);
    const { items: matches } = await ana.call(historyApi.list);
    expect(matches.filter(({ score }) => writeScore(score) === '7-5 6-1')).toHaveLength(1);
    expect((await ana.call(mirrorApi.list)).items).toHaveLength(2);
  });
}
