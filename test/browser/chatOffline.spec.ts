import { blocksApi } from '@core/api/blocks';
import { chatApi } from '@core/api/chat';
import { historyApi } from '@core/api/matchHistory';
import { range } from 'es-toolkit';
import { say } from '../support/chat';
import { bubble, composer, savedOnDevice, write } from './chatting';
import { expect, openTab, press, shown, snap, test } from './fixtures';
import { keyIn } from './scoring';
import { signIn } from './signUp';

const tag = { tag: '@contacts' };
const banner = (page) => shown(page, 'You’re offline');

test(
  '20 messages and a match made offline outlive a reload, a restart and lost answers',
  tag,
  async ({ server, open }) => {
    const ana = await server.addUser({ name: 'Ana Silva' });
    const rui = await server.addUser({ name: 'Rui Neves' });
    const { threadId } = await say(server, rui, ana, 'How did it end?');
    const texts = range(1, 21).map((number) => `Message ${number}`);

    const page = await open(ana, '/manifest.json', { serviceWorkers: 'allow' });
    /** What reaches the server, repeats included. Its first answers to one message and to the match are lost. */
    const arrivals = [];
    const isFirst = (item) => arrivals.filter((arrived) => arrived === item).length === 1;
    let isOffline = false;
    await page.routeWebSocket(/\/api\/live/, (app) => {
      const line = app.connectToServer();
      app.onMessage((frame) => {
        if (isOffline) return;
        const { type, text } = JSON.parse(frame);
        if (type === 'send') arrivals.push(text);
        line.send(frame);
      });
      line.onMessage((frame) => {
        if (JSON.parse(frame).reply?.text === 'Message 7' && isFirst('Message 7')) void app.close();
        else app.send(frame);
      });
    });
    await page.context().route('**/api/matches', async (route) => {
      if (isOffline || route.request().method() !== 'POST') return route.fallback();
      const response = await route.fetch();
      arrivals.push('match');
      return isFirst('match') ? route.abort() : route.fulfill({ response });
    });

    await page.goto('/chats');
    await press(page, /^Rui Neves/);
    await expect.poll(() => savedOnDevice(page)).toContain('"readByOther"');
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.goto(`/log?opponents=${rui.id}`);
    await expect(shown(page, 'Rui')).toBeVisible();
    await expect.poll(() => savedOnDevice(page)).toContain('/prefill');

    const mirrorFile = () => page.evaluate(async () => (await fetch('/microphoneTap.js')).text());
    const whileOnline = await mirrorFile();

    await page.context().setOffline((isOffline = true));
    await page.goto(`/chats/${threadId}`);
    for (const text of texts.slice(0, 10)) await write(page, text);
    await expect.poll(() => savedOnDevice(page)).toContain('Message 10');
    await page.goto(`/log?opponents=${rui.id}`);
    await keyIn(page, '6364');
    await press(page, 'Send to Rui');
    await expect(shown(page, /waiting to send/i)).toBeVisible();
    await expect.poll(() => savedOnDevice(page)).toContain('"kind":"match"');
    await page.goto('/chats');
    await snap(page, 'offline-chats');
    await press(page, /^Rui Neves.*Waiting: Message 10/);
    for (const text of texts.slice(10)) await write(page, text);
    await expect.poll(() => savedOnDevice(page)).toContain('Message 20');

    await server.restart(async () => {
      await page.reload();
      await expect(bubble(page, 'You: Message 20, Waiting')).toBeVisible();
      await expect(banner(page)).toBeVisible();
      await snap(page, 'offline-waiting');
      expect(await mirrorFile()).toBe(whileOnline);
    });
    expect(arrivals).toEqual([]);
    const his = await open(rui, `/chats/${threadId}`);
    await page.context().setOffline((isOffline = false));

    await expect(bubble(page, /You: Message 20, .*Read/)).toBeVisible({ timeout: 60_000 });
    await expect(banner(page)).toBeHidden();
    await expect(bubble(his, 'Message 7,')).toHaveCount(1);
    expect([isFirst('Message 7'), isFirst('match')]).toEqual([false, false]);
    expect(arrivals.filter((item, index) => item !== arrivals[index - 1])).toEqual(
      texts.toSpliced(10, 0, 'match'),
    );
    const { items } = await rui.call(chatApi.messages, { params: { id: threadId } });
    expect(items.map(({ text }) => text)).toEqual(['How did it end?', ...texts]);
    expect((await rui.call(historyApi.awaitingMe)).items).toHaveLength(1);
  },
);

test(
  'the web app can be installed, and shows what it saved while the server is slow',
  tag,
  async ({ server, open }) => {
    const ana = await server.addUser();
    await server.addUser({ name: 'Rui Neves' });
    const page = await open(ana);
    const browser = await page.context().newCDPSession(page);
    const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
    const { errors, data } = await browser.send('Page.getAppManifest');
    expect([errors, JSON.parse(data)]).toMatchObject([
      [],
      { name: 'Letcord', display: 'standalone' },
    ]);
    await expect.poll(() => savedOnDevice(page)).toContain('Rui Neves');

    const held = [];
    let isSlow = true;
    await page.route('**/api/**', (route) => (isSlow ? void held.push(route) : route.continue()));
    await server.addUser({ name: 'Inês Costa' });
    await page.clock.install();
    const skipTimeUntil = (holds: () => boolean | Promise<boolean>) =>
      expect.poll(() => page.clock.fastForward(1000).then(holds), { intervals: [250] }).toBe(true);
    await page.reload();
    await expect(shown(page, 'Rui Neves')).toBeVisible();
    await skipTimeUntil(() => banner(page).isVisible());
    await snap(page, 'offline-slow');

    await Promise.all(held.splice(0).map((route) => route.abort()));
    await skipTimeUntil(() => held.length > 0);
    isSlow = false;
    await Promise.all(held.map((route) => route.abort()));
    await skipTimeUntil(() => shown(page, 'Inês Costa').isVisible());
    await expect(banner(page)).toBeHidden();
  },
);

test(
  'a refused message holds up nothing, and signing out warns of it and leaves no trace',
  tag,
  async ({ server, open }) => {
    const [ana, rui, hugo, next] = await Promise.all(
      ['Ana Silva', 'Rui Neves', 'Hugo Pinto', 'Nuno Ramos'].map((name) =>
        server.addUser({ name }),
      ),
    );
    await say(server, rui, ana, 'A private word');
    await say(server, hugo, ana, 'Tomorrow?');
    const page = await open(ana, '/chats');
    await expect(shown(page, 'A private word')).toBeVisible();

    await server.restart(() => page.context().setOffline(true));
    await rui.call(blocksApi.block, { params: { id: ana.id } });
    for (const [name, text] of [
      [/^Rui Neves/, 'My long answer to Rui'],
      [/^Hugo Pinto/, 'Yes, tomorrow'],
    ]) {
      await press(page, name);
      await write(page, text);
      await expect(bubble(page, `You: ${text}, Waiting`)).toBeVisible();
      await snap(page, 'offline-unopened-chat');
      await press(page, 'Back');
    }
    await page.context().setOffline(false);
    await expect(shown(page, 'You: Yes, tomorrow')).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'You: My long answer to Rui, Not sent' }),
    ).toBeVisible();
    await expect(page.getByRole('alert')).toHaveText('This player can’t be messaged any more.');
    await snap(page, 'refused-in-list');
    await press(page, /^Hugo Pinto/);
    await composer(page).fill('A draft for Hugo');
    await press(page, 'Back');
    await press(page, 'Back');

    await openTab(page, 'Profile');
    await press(page, 'Sign out');
    await expect(shown(page, 'Sign out with 1 unsent item?')).toBeVisible();
    await snap(page, 'sign-out-warning');
    await press(page, 'Stay signed in');
    expect(await savedOnDevice(page)).toContain('My long answer');
    await press(page, 'Sign out');
    await press(page, 'Delete and sign out');
    await expect
      .poll(() => savedOnDevice(page))
      .not.toMatch(new RegExp(`Rui|Hugo|private word|${ana.id}`));

    await signIn(page, next.email);
    await press(page, 'Chats');
    await expect(shown(page, 'No chats yet')).toBeVisible();
  },
);
