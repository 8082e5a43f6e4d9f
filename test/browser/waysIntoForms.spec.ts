/** A list hands its sport to the form that it leads to. See also waysIntoLog and invitesEntry. */
import type { Page } from '@playwright/test';
import { agree, postOpen } from '../support/invites';
import { playMatch } from '../support/matches';
import { openEvent } from '../support/tournaments';
import { expect, openTab, press, test } from './fixtures';
import { moveTo } from './moveTo';
import { button } from './planning';
import { filterBy } from './tabs';

const sports = ['tennis', 'padel'];

async function expectPadelForm(page: Page, submit: string, ...steps: (string | RegExp)[]) {
  for (const step of steps) await press(page, step);
  await expect(button(page, submit)).toBeVisible();
  await expect(
    page.getByRole('radio', { name: 'Padel', exact: true }),
    String(steps),
  ).toBeChecked();
}

test('a padel list leads to a padel invite, open match and event @contacts', async ({
  server,
  open,
}) => {
  const ana = await server.addUser({ sports });
  const rui = await server.addUser({ name: 'Rui Neves', sports });
  const page = await open(ana);
  const expectInvite = (...steps) =>
    expectPadelForm(page, 'Send invite', /Rui Neves/, ...steps, 'Invite to play');

  await filterBy(page, 'Padel');
  await expectInvite();
  for (const step of ['Back', 'Back']) await press(page, step);
  await openTab(page, 'Radar');
  await expectInvite('Chat', /^View profile/);

  const padel = { sport: 'padel', discipline: 'singles' };
  await moveTo(page, `/matches/${await playMatch(ana, rui, padel)}`);
  await expectInvite();
  await moveTo(page, `/invites/${(await agree(ana, rui, padel)).id}`);
  await expectInvite();
  const event = await openEvent(await server.addUser(), padel);
  await event.admit(rui);
  await moveTo(page, `/tournaments/${event.id}/entrants`);
  await expectInvite(/Open profile/);

  await postOpen(rui, padel);
  await page.goto('/players?view=open');
  await filterBy(page, 'Padel');
  await expect(button(page, 'Join')).toBeVisible();
  await expectPadelForm(page, 'Post match', 'Post a match');

  await moveTo(page, '/tournaments');
  await filterBy(page, 'Padel');
  await expectPadelForm(page, 'Save draft', 'Organise');
});
