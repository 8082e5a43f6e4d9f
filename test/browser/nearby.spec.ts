import { importCourts } from '@server/courts/import/importCourts';
import { readFileSync } from 'node:fs';
import { logWin } from '../support/matches';
import { openEvent } from '../support/tournaments';
import { expect, press, shown, snap, test } from './fixtures';
import { fillMatchByLink } from './nearby';
import { fillSignUpForm, finishSignUp } from './signUp';

test(
  'a suburb’s first player fills a doubles by its link',
  { tag: '@nearby' },
  ({ server, open }) => {
    test.slow();
    return fillMatchByLink(server, open, (name) =>
      server.act((ctx) => importCourts(ctx, { name, bytes: readFileSync(name) })),
    );
  },
);

test('a guest’s link outlasts a reload in sign-up, and ends on their result', async ({
  server,
  open,
}) => {
  const ana = await server.addUser({ name: 'Ana Silva' });
  const id = await logWin(ana, [], { sport: 'padel', opponents: [{ guest: 'Rui' }] });
  const anas = await open(ana, `/matches/${id}`);
  await press(anas, /Send Rui a link/);
  const page = await open(null, await shown(anas, /\/j\/\w+$/).innerText());
  await page.getByRole('link', { name: 'Claim my place' }).click();
  await press(page, 'Create account');
  await page.waitForURL(/sign-up/);
  await page.reload();
  await fillSignUpForm(page, { name: 'Rui Neves', email: 'rui@example.org' });
  await expect(page.getByRole('checkbox', { name: 'Padel' })).toBeChecked();
  await finishSignUp(page, server, 'rui@example.org');
  await press(page, 'Start playing');
  await press(page, 'Claim my place');
  await press(page, 'Confirm');
  await expect(shown(page, '+5 points')).toBeVisible();
});

test('an organiser matches a pasted name to an account', async ({ server, open }) => {
  const [olga, rui] = [await server.addUser(), await server.addUser({ name: 'Rui Neves' })];
  const event = await openEvent(olga);
  await event.addGuests(['rui neves', 'Eva Lima']);
  const page = await open(olga, `/tournaments/${event.id}`);
  await press(page, /Match names to accounts/);
  await snap(page, 'link-guests');
  await press(page, 'Invite');
  await expect(shown(page, 'No answer yet')).toBeVisible();

  const ruis = await open(rui, '/notices');
  await press(ruis, /invited you to play in River Open/);
  await press(ruis, 'Claim my place');
  await ruis.waitForURL(`**/tournaments/${event.id}`);
  await expect(page.getByText('rui neves', { exact: true })).toBeHidden();
});
