import type { Page } from '@playwright/test';
import { choose, press } from './fixtures';

/** Makes these choices in a list's filter sheet, and closes it. */
export async function filterBy(page: Page, ...choices: string[]) {
  await press(page, /^Filters/);
  for (const choice of choices) await choose(page, choice);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Show / })
    .click();
}

/** Opens the header's sheet of everything that is pending. */
export function openPending(page: Page) {
  return press(page, /^Waiting for you/);
}
