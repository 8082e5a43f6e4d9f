import type { Page } from '@playwright/test';
import { press } from './fixtures';

/** Presses these digits on the score keypad. */
export async function keyIn(page: Page, digits: string) {
  for (const digit of digits) await press(page, digit);
}

export function positionOf(page: Page) {
  return page.getByRole('region', { name: 'Your position' });
}
