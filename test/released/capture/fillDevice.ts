/** Uses the web app until it has saved answers and a waiting item of every kind. */
import { chromium, expect } from '@playwright/test';
import { SESSION_COOKIE } from '@server/accounts/credentials';
import { composer, write } from '../../browser/chatting';
import { openTab, press, shown } from '../../browser/fixtures';
import { moveTo } from '../../browser/moveTo';
import { keyIn } from '../../browser/scoring';
import { storedOnDevice } from '../../browser/storedOnDevice';
import { PHONE } from '../../support/chromium';
import { addressFor, SCREEN_PATTERNS } from '../../support/demoTour';
import { drawFilm } from '../../support/mirror/drawnFilm';
import { chromiumFilming, MAY_FILM } from '../../support/mirror/fakeCamera';
import type { TestServer, TestUser } from '../../support/server';

const FILM = '.cache/made-up-player.mjpeg';
const SAVES_NOTHING = /operator|mirror\/(new|live)|sign-|log\//;

export async function fillDevice(server: TestServer, ana: TestUser, marta: TestUser) {
  await drawFilm(FILM, ['forehand', 'serve']);
  const browser = await chromium.launch(chromiumFilming(FILM));
  const context = await browser.newContext({
    ...PHONE,
    ...MAY_FILM,
    baseURL: server.url,
    serviceWorkers: 'block',
  });
  await context.addCookies([{ name: SESSION_COOKIE, value: ana.token, url: server.url }]);
  const page = await context.newPage();
  await page.goto('/settings');
  await openTab(page, 'Dark');

  const screens = [];
  for (const pattern of SCREEN_PATTERNS.filter((each) => !SAVES_NOTHING.test(each))) {
    const address = await server.act((ctx) => addressFor(ctx, pattern, ana.id));
    if (!address) continue;
    await moveTo(page, address);
    screens.push(address);
  }
  await page.goto(`/log?opponents=${marta.id}`);
  await expect.poll(() => storedOnDevice(page)).toContain(`playerIds=${marta.id}`);

  await moveTo(page, '/mirror');
  await press(page, 'New session');
  await press(page, 'Start session');
  await expect(page.getByRole('img', { name: /^[1-9]\d* forehands?$/ })).toBeVisible({
    timeout: 120_000,
  });
  await server.restart(() => context.setOffline(true));
  await press(page, 'End session');
  await expect(shown(page, 'Longest rally')).toBeVisible();
  await moveTo(page, '/chats');
  await press(page, /^Marta Reis/);
  await write(page, 'Written without a signal');
  await composer(page).fill('Half a thought');
  await moveTo(page, `/log?opponents=${marta.id}`);
  await keyIn(page, '7561');
  await press(page, 'Send to Marta');
  await expect.poll(() => storedOnDevice(page)).toMatch(/kind\W+match\W+ownerId/);

  const { origins } = await context.storageState({ indexedDB: true });
  await browser.close();
  return { screens, storage: origins[0] };
}
