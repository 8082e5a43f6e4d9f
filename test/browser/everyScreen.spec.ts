/** Opens every screen in the demo city: light at 390 wide, then dark at 320. */
import type { Page } from '@playwright/test';
import { chunk, groupBy } from 'es-toolkit';
import { addressFor, loginFor, SCREEN_PATTERNS, signInToDemo } from '../support/demoTour';
import { expect, POSE_RUNTIME_NOTES, snap, test } from './fixtures';
import { accessFaults, clippedText } from './inspect';
import { moveTo } from './moveTo';

test.use({ expectedNotes: POSE_RUNTIME_NOTES });

async function inspect(page: Page, pattern: string) {
  const name = pattern.slice(1).replace(/\W+/g, '-');
  expect.soft(await page.title(), pattern).not.toContain('Not found');
  expect.soft(await page.getByRole('button', { name: 'Try again' }).count(), pattern).toBe(0);
  await snap(page, `screens/light/${name}`);
  expect.soft(await accessFaults(page), pattern).toEqual([]);

  await page.setViewportSize({ width: 320, height: 640 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.waitForTimeout(300);
  await snap(page, `screens/dark/${name}`);
  expect.soft(await accessFaults(page, { runOnly: ['color-contrast'] }), pattern).toEqual([]);
  expect.soft(await clippedText(page), pattern).toEqual([]);
}

// In two halves, so that both workers take a share.
for (const patterns of chunk(SCREEN_PATTERNS, Math.ceil(SCREEN_PATTERNS.length / 2))) {
  test(`screens from ${patterns[0]} to ${patterns.at(-1)} are accessible and fit @screens`, async ({
    server,
    open,
  }) => {
    test.setTimeout(900_000);
    await server.loadDemoCity();
    for (const [login, own] of Object.entries(groupBy(patterns, loginFor))) {
      const user = await server.act((ctx) => signInToDemo(ctx, login));
      const page = await open(user, '/profile');
      await expect(page.getByRole('heading').first()).toBeVisible();
      for (const pattern of own) {
        await page.setViewportSize({ width: 390, height: 844 });
        await page.emulateMedia({ colorScheme: 'light' });
        await moveTo(page, (await server.act((ctx) => addressFor(ctx, pattern, user.id)))!);
        await inspect(page, pattern);
      }
      await page.close();
    }
  });
}
