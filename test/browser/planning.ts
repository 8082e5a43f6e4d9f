import type { Page } from '@playwright/test';

/** A Tuesday morning on which Lisbon keeps UTC. */
export const TUESDAY = '2031-03-04T09:00:00Z';

/**
 * Starts the app again on a device whose clock runs from this instant.
 * `TZDate` can't extend the browser's fake `Date`, so only the device's own zone is right then.
 */
export async function atTime(opening: Page | Promise<Page>, instant: string = TUESDAY) {
  const page = await opening;
  await page.clock.setSystemTime(instant);
  await page.reload();
  return page;
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}
