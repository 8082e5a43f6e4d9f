/** A write is safe to repeat, and to send from a stale screen. */
import { groupsApi } from '@core/api/club/groups';
import { courtsApi } from '@core/api/courts';
import { openMatchesApi } from '@core/api/openMatches';
import type { Page } from '@playwright/test';
import { addCourt } from '../server/courts/anyCourt';
import { anaAndMarta, postOpen } from '../support/invites';
import { addMember } from '../support/members';
import { openEvent } from '../support/tournaments';
import { fillEssentials, photoFile, pickFiles } from './courtEditor';
import { expect, fill, press, shown, snap, test } from './fixtures';
import { button, TUESDAY } from './planning';

/** The statuses that the page's writes to this path get. */
function watchWrites(page: Page, path: RegExp) {
  const statuses: number[] = [];
  page.on('response', (response) => {
    if (response.request().method() !== 'GET' && path.test(response.url()))
      statuses.push(response.status());
  });
  return statuses;
}

function loseNextAnswer(page: Page, url: string) {
  return page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

test('Post match, sent again after a lost answer, posts one @contacts', async ({
  server,
  open,
}) => {
  server.clock.set(TUESDAY);
  const [ana, marta] = await anaAndMarta(server, {
    availability: [{ weekday: 3, startHour: 18, endHour: 21 }],
  });
  const page = await open(ana, '/players?view=open');
  await loseNextAnswer(page, '**/api/open-matches');
  await press(page, 'Post a match');
  await page
    .getByRole('radio', { name: /18:00$/ })
    .first()
    .click();
  await press(page, 'Post match');
  await expect(shown(page, 'We can’t reach Letcord. Check')).toBeVisible();
  const posted = await marta.call(openMatchesApi.list);
  expect(posted.items).toHaveLength(1);
  await snap(page, 'post-unanswered');

  await press(page, 'Post match');
  await expect(page).toHaveURL(`/invites/${posted.items[0].id}`);
  expect(await marta.call(openMatchesApi.list)).toEqual(posted);
});

test('a court published while its photo uploads, and again, is listed once @courts', async ({
  server,
  open,
}) => {
  const manager = await server.addUser();
  const page = await open(manager, '/courts/new');
  await fillEssentials(page, 'Jamor Courts');
  await page.getByLabel('Map link or coordinates').fill('38.71, -9.25');
  await loseNextAnswer(page, '**/api/courts');
  await page.route('**/api/court-photos', async (route) => {
    await press(page, 'Publish');
    await route.continue();
  });
  await pickFiles(page, await photoFile('teal'));
  await expect(shown(page, 'We can’t reach Letcord. Check')).toBeVisible();

  await press(page, 'Publish');
  await expect(shown(page, 'Your court is published.')).toBeVisible();
  expect((await manager.call(courtsApi.mine)).items).toHaveLength(1);
});

test('a double click adds pasted entrants once @tournaments', async ({ server, open }) => {
  const organiser = await server.addUser();
  const event = await openEvent(organiser);
  const page = await open(organiser, `/tournaments/${event.id}/import`);
  const statuses = watchWrites(page, /entries$/);
  await fill(page, 'Names', 'Bo Li\nInês Simões');
  await button(page, 'Add 2 players').dblclick();
  await expect(shown(page, '2 of 256 places taken')).toBeVisible();
  expect(statuses).toEqual([200]);
  expect((await event.get()).entries).toHaveLength(2);
});

test('a double tap on Join joins, without an error @contacts', async ({ server, open }) => {
  const [ana, marta] = await anaAndMarta(server);
  const match = await postOpen(ana);
  const page = await open(marta, '/players?view=open');
  const statuses = watchWrites(page, /players$/);
  await button(page, 'Join').dblclick();
  await expect(shown(page, 'You’re in.')).toBeVisible();
  await expect(page).toHaveURL(`/invites/${match.id}`);
  expect(statuses).toEqual([200]);
});

test('the report sheet opens empty after a report @courts', async ({ server, open }) => {
  const court = await addCourt(await server.addUser());
  const page = await open(await server.addUser(), `/courts/${court.id}`);
  await press(page, /^Report/);
  await page.getByRole('radio', { name: /spam/i }).click();
  await press(page, 'Send report');
  await expect(button(page, 'Send report')).toBeHidden();
  await press(page, /^Report/);
  await expect(page.getByRole('radio', { name: /spam/i })).not.toBeChecked();
});

test('a stale form is refused, and then saves both changes @club', async ({ server, open }) => {
  const host = await addMember(server);
  const { id } = await host.call(groupsApi.create, { body: { name: 'Early birds', about: '' } });
  const params = { id };
  const page = await open(host, '/api/health');
  // Without its socket, the page doesn't hear of the other device's edit.
  await page.routeWebSocket(/\/api\//, () => {});
  await page.goto(`/club/groups/${id}/edit`);
  await fill(page, 'Name', 'Night owls');
  await host.call(groupsApi.edit, { params, body: { name: 'Early birds', about: 'Court 3' } });

  await press(page, 'Save');
  await expect(shown(page, 'This changed while you were editing.')).toBeVisible();
  await expect(page.locator('textarea')).toHaveValue('Court 3');
  await snap(page, 'stale-form');
  await press(page, 'Save');
  await expect
    .poll(() => host.call(groupsApi.get, { params }))
    .toMatchObject({ name: 'Night owls', about: 'Court 3' });
});
