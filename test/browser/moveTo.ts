import { expect, type Page } from '@playwright/test';

const PATIENTLY = { timeout: 15_000 };

/** As the browser's Forward does, which spares loading the app again. */
export async function moveTo(page: Page, path: string) {
  await page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await page.waitForTimeout(300);
  await expect(page.getByRole('heading').first()).toBeVisible(PATIENTLY);
  const spinner = page.getByRole('progressbar', { name: 'Loading', exact: true });
  await expect(spinner).toHaveCount(0, PATIENTLY);
}
