import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { SESSION_COOKIE } from '@server/accounts/credentials';
import { startTestServer, type TestServer } from '../support/server';
import { wholeAppLoaded } from '../support/webLoad';
import { setClock } from './clock';

interface Fixtures {
  serverOptions: Parameters<typeof startTestServer>[0];
  /** What a library is known to write to the console. Any other warning fails the test. */
  expectedNotes: RegExp | null;
  /** A server and database of this test's own. */
  server: TestServer;
  /** Opens the app in a browser of its own, at the server's time, signed in as this user or as nobody. */
  open: (
    user: { token: string } | null,
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  expectedNotes: [null, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer(serverOptions);
    await provide(server);
    await server.stop();
  },

  async open({ browser, server, expectedNotes }, provide) {
    const contexts: BrowserContext[] = [];
    const complaints: string[] = [];
    await provide(async (user, path = '/', options) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      if (user)
        await context.addCookies([
          {
            name: SESSION_COOKIE,
            value: user.token,
            domain: '127.0.0.1',
            path: '/api',
            httpOnly: true,
          },
        ]);
      if (server.clock?.isMoved()) await setClock(context, server.clock.now());
      const page = await context.newPage();
      page.on('pageerror', (error) => complaints.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.text() === 'Service Worker registration blocked by Playwright') return;
        // Without arguments it is the browser's own note of a failed request, which tests cause on purpose.
        if (['warning', 'error'].includes(message.type()) && message.args().length > 0)
          complaints.push(message.text());
      });
      await page.goto(path);
      await wholeAppLoaded(page);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints.filter((text) => !expectedNotes?.test(text))).toEqual([]);
  },
});

export { expect };

export const POSE_RUNTIME_NOTES = /^(INFO|WARNING): |WebGPU device/;

/** Presses the button with exactly this name, or the first that the pattern matches. */
export function press(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

export function openTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function choose(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function fill(page: Page, label: string | RegExp, value: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
}

/** Text on the screen in view; those under it in the stack stay in the document. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Saves a screenshot when `SCREENSHOTS` names a folder. */
export async function snap(page: Page, name: string) {
  if (!process.env.SCREENSHOTS) return;
  await page.waitForTimeout(500);
  await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
}
