/** The production build, on an empty database, with nothing from dev/ handed in. */
import { execFileSync } from 'node:child_process';
import { openInbox } from '../../dev/server/inbox';
import { startServerProcess } from '../../bench/support/serverProcess';
import { playFirstMatch } from '../browser/firstMatch';
import { expect, test as base } from '../browser/fixtures';
import { fillMatchByLink } from '../browser/nearby';
import { CITIES, createEmptyDatabase } from '../support/database';
import { mailboxOf } from '../support/mailbox';

const test = base.extend({
  async server({ serverOptions: _unused }, provide) {
    const database = await createEmptyDatabase();
    const inbox = await openInbox();
    const start = (settings = {}) =>
      startServerProcess(database.url, { SMTP_URL: inbox.smtpUrl, ...settings });
    // Both find the database empty, and race to migrate it.
    let [first, second] = await Promise.all([start(), start()]);
    await provide({
      ...mailboxOf(inbox),
      url: first.url,
      databaseUrl: database.url,
      async restart() {
        await first.stop();
        first = await start({ PORT: new URL(first.url).port });
      },
    });
    await Promise.all([first.stop(), second.stop()]);
    await inbox.close();
    await database.drop();
  },
});

test('two processes serve the main job and the public ranking', async ({ server, open }) => {
  await playFirstMatch(server, open);
  const page = await open(null, `/r/${CITIES.lisbon}/tennis/singles`);
  await expect(page.getByRole('row', { name: /Ana S\..*30/ })).toBeVisible();
});

test(
  'imported courts and one link make a first doubles',
  { tag: '@nearby' },
  ({ server, open }) => {
    test.slow();
    const env = { ...process.env, DATABASE_URL: server.databaseUrl };
    return fillMatchByLink(server, open, (file) =>
      execFileSync('npm', ['run', 'operator', '--', 'import-courts', file], { env }),
    );
  },
);
