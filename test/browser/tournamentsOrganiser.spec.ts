import { daysAfter } from '@core/time';
import { encode } from 'iconv-lite';
import { readFileSync } from 'node:fs';
import { drawnEvent, eventForm, guestNames, openEvent } from '../support/tournaments';
import { workbook } from '../support/workbook';
import { expect, fill, openTab, press, shown, snap, test } from './fixtures';
import { moveTo } from './moveTo';
import { keyIn } from './scoring';
import { filterBy } from './tabs';

test('8 entrants in fours give two groups and semi-finals, on a public link too @tournaments @acceptance', async ({
  server,
  open,
}) => {
  const page = await open(await server.addUser(), '/tournaments');
  await press(page, 'Organise one');
  await press(page, 'Save draft');
  await expect(shown(page, 'Give the event a name.')).toBeVisible();
  await fill(page, 'Event name', 'Spring Open');
  await fill(page, 'First day', eventForm().startDay);
  await fill(page, 'Venue', 'Riverside Club');
  await fill(page, 'Entry fee (EUR)', '12,50');
  await fill(page, 'E-mail', 'desk@river.test');
  await press(page, 'Save draft');
  await expect(shown(page, '€12.50')).toBeVisible();
  await snap(page, 'event-draft');

  await press(page, 'Add entrants');
  await press(page, 'Paste a list');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Pick an Excel or CSV file');
  const buffer = encode('Name;Seed\r\nInês Simões;1\r\nJürgen Weiß;2\r\n', 'windows-1252');
  await (await chooser).setFiles({ name: 'seeds.csv', mimeType: 'text/csv', buffer });
  await press(page, 'Add 2 players');
  await press(page, 'Paste a list');
  await fill(
    page,
    'Names',
    'Who is in?\n1. Bo Li\n2. Bo Li\n3. Inês Simões\n4. A / B\n5. <b>x</b>\n6. Cy\n7. Di\n8. Ed',
  );
  for (const doubt of [
    'Line 1 is left out',
    'listed twice',
    'in the event already',
    'This is a pair',
  ]) {
    await expect(shown(page, doubt)).toBeVisible();
  }
  await snap(page, 'event-import');
  await press(page, 'Add 6 players');

  await expect(shown(page, '8 of 32 places taken')).toBeVisible();
  await press(page, 'Preview the draw');
  await expect(shown(page, '2 groups of 4: 12 matches in 3 rounds.')).toBeVisible();
  await snap(page, 'event-preview');
  await press(page, 'Make the draw');
  for (const [name, count] of [
    [/Group A Enter result/, 6],
    [/Group B Enter result/, 6],
    [/Winner of Group.* Semi-final \d/, 2],
  ]) {
    await expect(page.getByRole('button', { name })).toHaveCount(count);
  }

  await openTab(page, 'Details');
  await page.getByRole('switch', { name: 'Public link' }).click();
  const opened = page.context().waitForEvent('page');
  await press(page, 'Open page');
  const popup = await opened;
  await popup.waitForURL(/\/t\//);
  const visitor = await open(null, popup.url(), { javaScriptEnabled: false });
  for (const group of ['Group A', 'Group B']) {
    await expect(visitor.locator('.match small', { hasText: group })).toHaveCount(6);
  }
  for (const text of ['Semi-finals', 'Winner of Group A', 'Jürgen Weiß', '<b>x</b>']) {
    await expect(shown(visitor, text)).toBeVisible();
  }
});

test('an organiser books, scores and corrects a knockout through to its champion @tournaments', async ({
  server,
  open,
}) => {
  const organiser = await server.addUser();
  const event = await drawnEvent(organiser, ['Ana', 'Bo', 'Cy', 'Di'], { format: 'knockout' });
  const page = await open(organiser, `/tournaments/${event.id}`);

  await press(page, /Semi-final 1/);
  await press(page, 'Set a court and time');
  await fill(page, 'Time', '17:30');
  await fill(page, 'Court', 'Centre');
  await snap(page, 'event-booking');
  await press(page, 'Save court and time');
  await expect(shown(page, '17:30 · Centre')).toBeVisible();
  await keyIn(page, '6364');
  await press(page, 'Save result');

  await press(page, /Semi-final 2/);
  await keyIn(page, '2626');
  await event.enter(1, '6-0 6-0');
  await expect(shown(page, 'Someone entered “6-0 6-0” for Cy in the meantime.')).toBeVisible();
  await snap(page, 'event-conflict');
  await press(page, 'Save result');
  await press(page, 'Save mine');

  await press(page, 'Ana Bo Enter result');
  await keyIn(page, '6436108');
  await press(page, 'Save result');
  await expect(shown(page, 'Champion')).toBeVisible();

  await press(page, 'More');
  const download = page.waitForEvent('download');
  await press(page, 'Export results as CSV');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('Ana,Bo,Ana,6-4 3-6 10-8');

  await press(page, /Semi-final 1/);
  await press(page, 'Undo result');
  await press(page, 'Undo');
  await expect(shown(page, 'Final (Ana v Bo) depends on this and was played.')).toBeVisible();
});

test('a league’s organiser pairs, seeds and withdraws entrants, and moves a round @tournaments', async ({
  server,
  open,
}) => {
  const organiser = await server.addUser({ name: 'Rui Neves' });
  const event = await openEvent(organiser, { format: 'league', discipline: 'doubles' });
  await event.addGuests(guestNames(3).map((name) => `${name} / Partner`));
  const page = await open(organiser, `/tournaments/${event.id}/entrants`);
  await press(page, 'Add a pair');
  await press(page, /Rui Neves/);
  await press(page, 'Choose partner');
  await fill(page, 'Search by name', 'Kim');
  await press(page, /as a guest/);
  await press(page, /Rui Neves \/ Kim/);
  await page.getByRole('radio', { name: '1' }).click();
  await expect(page.getByRole('radio', { name: '1' })).toBeChecked();
  await snap(page, 'event-entry');
  await fill(page, 'Guest’s name', 'Kim  Lee');
  await press(page, 'Save name');
  await expect(page.getByRole('heading', { name: 'Rui Neves / Kim Lee' })).toBeVisible();
  await expect(shown(page, 'Save name')).toBeHidden();
  await press(page, 'Close');
  await press(page, 'Preview the draw');
  await press(page, 'Make the draw');

  await press(page, 'Move Round 3');
  await fill(page, 'Date', '2099-05-04');
  await press(page, 'Save date');
  await expect(shown(page, 'Round 3 · 4 May 2099')).toBeVisible();

  await press(page, 'More');
  await snap(page, 'event-menu');
  await press(page, 'Entrants and withdrawals');
  await press(page, /Guest 3/);
  await press(page, 'Withdraw from the event');
  await press(page, 'Withdraw');
  await expect(shown(page, 'Withdrew')).toBeVisible();
  await moveTo(page, `/tournaments/${event.id}`);
  await page.getByRole('radio', { name: 'Results' }).click();
  await expect(page.getByRole('button', { name: /Walkover$/ })).toHaveCount(3);
});

test('an organiser picks a workbook’s sheet and columns, and its seeds stay as given @tournaments', async ({
  server,
  open,
}) => {
  const organiser = await server.addUser();
  const event = await openEvent(organiser, { format: 'knockout' });
  const page = await open(organiser, `/tournaments/${event.id}/entrants`);
  await press(page, 'Paste a list');
  await fill(page, 'Names', 'Ana, Porto\nRui, Braga');
  await expect(shown(page, '“Ana, Porto” was read as “Porto Ana”.')).toBeVisible();
  await snap(page, 'event-import-comma');
  await page.getByRole('radio', { name: 'Ana' }).first().click();
  await expect(page.getByRole('checkbox', { name: 'Rui', exact: true })).toBeChecked();

  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Pick an Excel or CSV file');
  const buffer = workbook({
    Men: [
      ['Nom', 'Prénom'],
      ['Roy', 'Luc'],
    ],
    Women: [
      ['Nazwisko', 'Imię', 'Telefon', 'Seed'],
      ['Nowak', 'Ewa', 600100200, 3],
      ['Lis', 'Ola', 600100201],
      ['Bąk', 'Iga', 600100202],
    ],
  });
  await (await chooser).setFiles({ name: 'list.xlsx', mimeType: 'application/zip', buffer });
  await expect(page.getByRole('checkbox', { name: 'Luc Roy' })).toBeChecked();
  await snap(page, 'event-import-sheet');
  await page.getByRole('radio', { name: 'Women' }).click();
  await expect(shown(page, 'It isn’t clear what each column holds.')).toBeVisible();
  for (const [role, name] of [
    ['Name or first name', 'Imię'],
    ['Surname', 'Nazwisko'],
  ]) {
    await page.getByRole('radiogroup', { name: role }).getByRole('radio', { name }).click();
  }
  await snap(page, 'event-import-columns');
  await press(page, 'Add 3 players');

  await press(page, /Iga Bąk/);
  await page.getByRole('radio', { name: '1' }).click();
  await expect(page.getByRole('radio', { name: '1' })).toBeChecked();
  await press(page, 'Close');
  await press(page, 'Preview the draw');
  await expect(shown(page, 'Nobody has seed 2.')).toBeVisible();
  await expect(shown(page, 'Ewa Nowak').locator('..')).toContainText('Seed 3');
  await snap(page, 'event-preview-seeds');
});

test('a fixture keeps a date without a time, and moves with its postponed league @tournaments', async ({
  server,
  open,
}) => {
  const organiser = await server.addUser();
  const startDay = '2099-05-04';
  const event = await drawnEvent(organiser, guestNames(3), {
    format: 'league',
    startDay,
    endDay: startDay,
  });
  const page = await open(organiser, `/tournaments/${event.id}/matches/0`);
  await press(page, /4 May/);
  await fill(page, 'Date', daysAfter(startDay, 2));
  await snap(page, 'event-booking-day');
  await press(page, 'Save court and time');
  await expect(page.getByRole('button', { name: /6 May/ })).toBeVisible();

  await moveTo(page, `/tournaments/${event.id}`);
  await press(page, 'More');
  await press(page, 'Edit event');
  await fill(page, 'First day', daysAfter(startDay, 10));
  await snap(page, 'event-postponing');
  await press(page, 'Save');
  await expect(shown(page, 'Round 3 · 28 May 2099')).toBeVisible();
  await expect(page.getByRole('button', { name: /16 May/ })).toBeVisible();
  await snap(page, 'event-postponed');
});

test('a new event takes the list’s sport, and a draft with past dates says so @tournaments', async ({
  server,
  open,
}) => {
  const page = await open(await server.addUser(), '/tournaments');
  await filterBy(page, 'Padel');
  await press(page, /^Organise$/);
  await fill(page, 'Event name', 'Old Cup');
  await fill(page, 'First day', '2024-03-02');
  await fill(page, 'Venue', 'Riverside Club');
  await fill(page, 'E-mail', 'desk@river.test');
  await press(page, 'Save draft');
  await expect(shown(page, 'Padel doubles')).toBeVisible();
  await expect(shown(page, 'Its last day has passed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Publish' })).toHaveCount(0);
  await snap(page, 'event-past');
});
