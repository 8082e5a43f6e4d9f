import type { Page } from '@playwright/test';

/** Everything in the browser's local storage and IndexedDB, as one text. */
export async function storedOnDevice(page: Page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(origins);
}
