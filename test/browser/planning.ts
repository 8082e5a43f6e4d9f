import type { Page } from '@playwright/test';

/** A Tuesday morning on which Lisbon keeps UTC. */
export const TUESDAY = '2031-03-04T09:00:00Z';

/** Starts the app again at a later instant. */
export async function reopenAt(page: Page, instant: string) {
  await page.clock.setSystemTime(instant);
  await page.reload();
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}
