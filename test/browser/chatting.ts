import type { Page } from '@playwright/test';

export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message', exact: true });

export async function write(page: Page, text: string) {
  await composer(page).fill(text);
  await composer(page).press('Enter');
}

/** A message is named "Sender: text, time, progress". */
export const bubble = (page: Page, name: string | RegExp) =>
  page.getByRole('log').getByRole('button', { name });

/** Everything that the app keeps in the browser, as one text. */
export async function savedOnDevice(page: Page) {
  // The app draws nothing until it has opened its storage.
  await page.locator('main').waitFor({ state: 'attached' });
  return page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('letcord'));
    const values = await resultOf(
      database.transaction('keyvaluepairs').objectStore('keyvaluepairs').getAll(),
    );
    database.close();
    return values.join() + JSON.stringify(localStorage);
  });
}
