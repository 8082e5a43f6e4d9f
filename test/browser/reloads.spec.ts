import { chatApi } from '@core/api/chat';
import { channelApi } from '@core/api/club/groups';
import { contactsApi } from '@core/api/contacts';
import { noticesApi } from '@core/api/notices';
import { calendarApi } from '@core/api/schedule';
import type { Page } from '@playwright/test';
import { say } from '../support/chat';
import { askToConnect } from '../support/contacts';
import { anaAndMarta, invite, singles } from '../support/invites';
import { logWin } from '../support/matches';
import { addMember } from '../support/members';
import { bubble } from './chatting';
import { expect, press, shown, snap, test } from './fixtures';
import { moveTo } from './moveTo';

/** Opens a screen and lets it load, with the reload that follows the socket's opening. Returns all that it sends from then on. */
async function watch(page: Page, path: string) {
  const sent: string[] = [];
  const underWay = new Set();
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (!pathname.startsWith('/api/')) return;
    sent.push(`${request.method()} ${pathname.replace(/[\da-f-]{36}/, ':id')}`);
    underWay.add(request);
  });
  page.on('requestfinished', (request) => underWay.delete(request));
  page.on('requestfailed', (request) => underWay.delete(request));
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => payload.includes('"read"') && sent.push('read mark')),
  );
  await page.addInitScript(() => {
    window.WebSocket = class extends WebSocket {
      constructor(url) {
        super(url);
        this.addEventListener('message', () => setTimeout(() => (window['isLive'] = true)));
      }
    };
  });
  await page.clock.install();
  await page.goto(path);
  await page.waitForFunction(() => window['isLive']);

  /** Runs the app's timers until they start no further request. */
  return async function takeSent() {
    for (let count = -1; count !== sent.length;) {
      count = sent.length;
      await expect.poll(() => underWay.size).toBe(0);
      await page.clock.runFor(500);
      await page.evaluate(() => fetch('/favicon.ico'));
    }
    return sent.splice(0).sort();
  };
}

const BLANK = '/api/health';

test('confirming a result reloads only what shows it, and once @matches', async ({
  server,
  open,
}) => {
  const [ana, marta] = await anaAndMarta(server);
  const page = await open(ana, BLANK);
  const takeSent = await watch(page, `/matches/${await logWin(marta, ana)}`);
  await expect(page.getByRole('button', { name: 'Confirm', exact: true })).toBeVisible();
  await expect.poll(async () => (await ana.call(noticesApi.unseen)).count).toBe(0);
  await takeSent();

  await press(page, 'Confirm');
  await expect(page.getByRole('button', { name: 'Dispute' })).toBeHidden();
  expect(await takeSent()).toEqual([
    'GET /api/matches/:id',
    'GET /api/schedule',
    'POST /api/matches/:id/confirmation',
  ]);
});

test('copying reloads nothing @contacts', async ({ server, open }) => {
  const ana = await server.addUser();
  await ana.call(calendarApi.replaceAddress);
  const page = await open(ana, BLANK, { permissions: ['clipboard-write'] });
  const takeSent = await watch(page, '/schedule/calendar');
  await expect(page.getByRole('button', { name: /^Copy/ })).toBeVisible();
  await takeSent();

  await press(page, /^Copy/);
  await expect(shown(page, /copied/i)).toBeVisible();
  expect(await takeSent()).toEqual([]);
});

test('an open channel makes no request, and no mark for each message @club', async ({
  server,
  open,
}) => {
  const [ana, marta] = [await addMember(server), await addMember(server, { name: 'Marta Reis' })];
  await marta.call(channelApi.join);
  await ana.call(channelApi.join);
  const { threadId } = await ana.call(channelApi.get);
  const unread = async () => (await ana.call(channelApi.get)).unread;
  await say(server, marta, { threadId }, 'Earlier');
  const page = await open(ana, BLANK);
  const takeSent = await watch(page, '/club/channel');
  await expect.poll(unread).toBe(0);
  await takeSent();

  async function hear(text: string) {
    await say(server, marta, { threadId }, text);
    await expect(bubble(page, text)).toBeVisible();
  }
  const texts = ['One', 'Two', 'Three', 'Four', 'Five', 'Six'];
  for (const text of texts) await hear(text);
  const sent = await takeSent();
  expect(sent.filter((what) => what !== 'read mark')).toEqual([]);
  expect(sent.length).toBeLessThan(texts.length);

  await hear('Last');
  await press(page, 'Back');
  await expect.poll(unread).toBe(0);
});

test('opening an invite or a player clears every badge that it raised @contacts', async ({
  server,
  open,
}) => {
  const [ana, marta] = await anaAndMarta(server);
  const body = { ...singles(), opponentIds: [ana.id] };
  const { inviteId } = await marta.call(chatApi.propose, { params: { id: ana.id }, body });
  await askToConnect(marta, ana);
  const home = await open(ana, '/players');
  const badges = home.getByRole('button', { name: /^(Chats|Notices|Contacts), \d new$/ });
  await expect(badges).toHaveCount(3);
  await snap(home, 'three-badges');

  const otherDevice = await open(ana, `/invites/${inviteId}`);
  await expect(badges).toHaveCount(2);
  expect(await ana.call(contactsApi.badges)).toEqual({ received: 1, sent: 0 });
  await moveTo(otherDevice, `/players/${marta.id}?sport=tennis`);
  await expect(badges).toHaveCount(0);
  await snap(home, 'no-badges');
});

test('an invite that stays open through a lost signal is no longer new @contacts', async ({
  server,
  open,
}) => {
  const [ana, marta] = await anaAndMarta(server);
  const page = await open(ana, BLANK);
  let tries = 0;
  await page.route(`**${noticesApi.markSeen.path}`, (route) => (tries++, route.abort()));
  await page.clock.install();
  await page.goto(`/invites/${(await invite(marta, ana)).id}`);
  await expect.poll(() => tries).toBeGreaterThan(0);
  await page.context().setOffline(true);
  await page.unrouteAll({ behavior: 'wait' });
  // Past the last retry.
  for (let retry = 0; retry < 4; retry++) await page.clock.fastForward(5000);
  await page.context().setOffline(false);
  await expect.poll(() => ana.call(contactsApi.badges)).toEqual({ received: 0, sent: 0 });
});
