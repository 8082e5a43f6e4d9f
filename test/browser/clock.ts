import type { BrowserContext } from '@playwright/test';

/**
 * Lets a browser's clock run from this instant.
 * `TZDate` can't extend the fake `Date`, so only the device's own zone is right then.
 */
export async function setClock(context: BrowserContext, instant: Date | string) {
  await context.clock.setSystemTime(instant);
  // The fake clock drops marks, and the app sets one once it has loaded.
  await context.addInitScript(() => {
    const marks = [];
    performance.mark = (name) => marks.push({ name });
    performance.getEntriesByName = (wanted) => marks.filter(({ name }) => name === wanted);
  });
}
