/** Opens every screen of the demo city once in each language, the longer two on a small phone. */
import type { Page } from '@playwright/test';
import { groupBy } from 'es-toolkit';
import { addressFor, loginFor, SCREEN_PATTERNS, signInToDemo } from '../support/demoTour';
import { translationsIn } from '../support/translations';
import { expect, POSE_RUNTIME_NOTES, snap, test } from './fixtures';
import { accessFaults, clippedText, shortenedText } from './inspect';
import { moveTo } from './moveTo';

test.use({ expectedNotes: POSE_RUNTIME_NOTES });
test.describe.configure({ mode: 'parallel' });

const SMALL = { width: 320, height: 640 };
const TOURS = [
  { locale: 'en-GB', colorScheme: 'light', axe: {} },
  { locale: 'pt-BR', colorScheme: 'dark', viewport: SMALL, axe: { runOnly: ['color-contrast'] } },
  { locale: 'es-ES', colorScheme: 'light', viewport: SMALL, axe: null },
];

for (const { axe, ...device } of TOURS) {
  const { say, texts } = translationsIn(device.locale);

  async function inspect(page: Page, pattern: string) {
    expect.soft(await page.title(), pattern).not.toContain(say('Not found'));
    expect
      .soft(
        await page
          .getByRole('button', { name: new RegExp(`${say('Try again')}|${say('Back to Home')}`) })
          .count(),
        pattern,
      )
      .toBe(0);
    await snap(page, `screens/${device.locale}/${pattern.slice(1).replace(/\W+/g, '-')}`);
    if (axe) expect.soft(await accessFaults(page, axe), pattern).toEqual([]);
    expect.soft(await clippedText(page), pattern).toEqual([]);
    // What people write may be cut short to fit a row. Our own words may not.
    expect
      .soft(
        (await shortenedText(page)).filter((text) => texts.has(text)),
        pattern,
      )
      .toEqual([]);
  }

  test(`every screen is accessible and fits in ${device.locale} @screens`, async ({
    server,
    open,
  }) => {
    test.setTimeout(900_000);
    await server.loadDemoCity();
    for (const [login, own] of Object.entries(groupBy(SCREEN_PATTERNS, loginFor))) {
      const user = await server.act((ctx) => signInToDemo(ctx, login));
      const page = await open(user, '/profile', device);
      await expect(page.getByRole('heading').first()).toBeVisible();
      for (const pattern of own) {
        await moveTo(page, (await server.act((ctx) => addressFor(ctx, pattern, user.id)))!);
        await inspect(page, pattern);
      }
      await page.close();
    }
  });
}
