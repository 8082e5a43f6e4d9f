import type { Page } from '@playwright/test';

/** A Tuesday morning on which Lisbon keeps UTC. */
export const TUESDAY = '2031-03-04T09:00:00Z';

/** Starts the app again at a later instant. */
export async function atTime(opening: Page | Promise<Page>, instant: string = TUESDAY) {
  const page = await opening;
  await page.clock.setSystemTime(instant);
  await page.reload();
  return page;
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}
