import { dayIn, daysAfter } from '@core/time';
import { expect, fill, openTab, press, shown, snap } from './fixtures';
import { fillSignUp, finishSignUp } from './signUp';

const COURTS_FILE = 'test/server/courts/files/lisbon.geojson';

const FRIENDS = [
  { name: 'Marta Reis', email: 'marta@example.org', sees: 'Needs 3 players' },
  { name: 'Rui Neves', email: 'rui@example.org', town: 'Odivelas', sees: 'Needs 2 players' },
  { name: 'Eva Lima', email: 'eva@example.org', sees: 'Needs a fourth' },
];

/** Day one in a city: its courts come from a file, and one player's link brings three more. */
export async function fillMatchByLink(server, open, importCourts: (file: string) => unknown) {
  await importCourts(COURTS_FILE);
  const ana = await open(null);
  await fillSignUp(ana, { name: 'Ana Silva', email: 'ana@example.org', town: 'Amadora' });
  await finishSignUp(ana, server, 'ana@example.org');
  await press(ana, 'Start playing');
  await expect(ana.getByRole('button', { name: 'Invite a friend' }).first()).toBeVisible();
  await snap(ana, 'link-first-player');
  await openTab(ana, 'Open matches');
  await press(ana, 'Post a match');
  await openTab(ana, 'Doubles');
  await fill(ana, 'Day', daysAfter(dayIn('Europe/Lisbon', new Date()), 3));
  await fill(ana, 'Time', '18:00');
  await press(ana, /^Court \(optional\)/);
  await press(ana, /Jardim das Tílias/);
  await press(ana, 'Post match');
  await snap(ana, 'link-posted');
  await press(ana, /Share this match/);
  await expect(ana.getByRole('img', { name: 'QR code of this link' })).toBeVisible();
  await snap(ana, 'link-share');
  const link = await shown(ana, /\/j\/\w+$/).innerText();
  await press(ana, 'Back');

  const pages = [ana];
  for (const friend of FRIENDS) {
    const page = await open(null, link);
    await expect(page.getByRole('heading', { name: friend.sees })).toBeVisible();
    await expect(shown(page, /18:00 · Jardim das Tílias/)).toBeVisible();
    await snap(page, 'link-page');
    await page.getByRole('link', { name: 'Join the match' }).click();
    await expect(shown(page, 'Ana S. invites you to a match')).toBeVisible();
    await snap(page, 'link-signed-out');
    await fillSignUp(page, friend);
    await finishSignUp(page, server, friend.email);
    await press(page, 'Start playing');
    await press(page, 'Join the match');
    await expect(shown(page, 'You’re in.')).toBeVisible();
    pages.push(page);
  }

  for (const page of pages) {
    await expect(page).toHaveURL(ana.url());
    await expect(page.getByRole('button', { name: /Said yes/ })).toHaveCount(3);
  }
  await snap(pages.at(-1), 'link-joined');
}
