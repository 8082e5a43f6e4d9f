import type { Page } from '@playwright/test';
import { expect, shown } from './fixtures';

/** Just long enough for the app to notice. */
export async function loseSignalBriefly(page: Page) {
  await page.context().setOffline(true);
  await expect(shown(page, 'You’re offline')).toBeVisible();
  await page.context().setOffline(false);
}
