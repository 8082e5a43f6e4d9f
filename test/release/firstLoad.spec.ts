/** The production build shows its first list within the budget, with every later script held back. */
import { expect, test } from '@playwright/test';
import { SESSION_COOKIE } from '@server/accounts/credentials';
import { partition, uniqBy } from 'es-toolkit';
import { addCrowd, signInSome, withDatabase } from '../../bench/support/crowd';
import { startServerProcess } from '../../bench/support/serverProcess';
import { CITIES } from '../support/database';
import {
  FIRST_LOAD_KB,
  FIRST_TEXTS_KB,
  kilobytesOf,
  LATER_SCRIPTS,
  recordTransfers,
} from '../support/webLoad';

test.use({ locale: 'pt-BR' });

test('the first load stays within its budget', ({ page }) =>
  withDatabase(async (database) => {
    await addCrowd(database, CITIES.lisbon, 100);
    const [{ token }] = await signInSome(database, CITIES.lisbon, 1);
    const { url, stop } = await startServerProcess(database.url);
    try {
      await page.context().addCookies([{ name: SESSION_COOKIE, value: token, url }]);
      await page.route(LATER_SCRIPTS, (route) => route.abort());
      // The app then asks whether there is a new release.
      await page.route('**/about', (route) => route.abort());
      const transfers = await recordTransfers(page);
      await page.goto(`${url}/players`);
      await expect(page.getByText(/^Nível \d/).first()).toBeVisible();

      // Answers are read again once the socket opens, which may be before or after the list shows.
      const [answers, files] = partition(transfers, ({ path }) => path.startsWith('/api/'));
      const needed = [...files, ...uniqBy(answers, ({ path }) => path)];
      const [texts, app] = partition(needed, ({ path }) => path.includes('/pt-'));
      const listing = app.map(({ path, bytes }) => `${bytes} ${path}`).join('\n');
      expect(listing).toMatch(/index-\w+\.js/);
      expect(kilobytesOf(app), listing).toBeLessThanOrEqual(FIRST_LOAD_KB);
      expect(texts).toHaveLength(1);
      expect(kilobytesOf(texts)).toBeLessThanOrEqual(FIRST_TEXTS_KB);
    } finally {
      await page.close();
      await stop();
    }
  }));
