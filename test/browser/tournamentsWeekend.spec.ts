import { daysAfter } from '@core/time';
import { range } from 'es-toolkit';
import { orderDesk } from '../support/orderOfPlay';
import { drawnEvent, eventForm } from '../support/tournaments';
import { choose, expect, fill, press, shown, snap, test } from './fixtures';

const SURNAMES = ['Simões', 'Berg', 'Costa', 'Dias', 'Esteves', 'Faria'];
const namesOf = (first: string[]) =>
  SURNAMES.flatMap((last) => first.map((own) => `${own} ${last}`));
const MEN = namesOf(['Rui', 'Ivo', 'Gil', 'Nuno']);
const WOMEN = namesOf(['Inês', 'Eva', 'Lia', 'Marta']);
const PAIRS = range(8).map((at) => `${MEN[at]} / ${WOMEN[at]}`);

test('48 people in 3 categories get a published order of play within 60 taps @tournaments @acceptance', async ({
  server,
  open,
}) => {
  const page = await open(await server.addUser(), '/tournaments');
  let taps = 0;
  const tap = async (...names: (string | RegExp)[]) => {
    for (const name of names) await press(page, name);
    taps += names.length;
  };
  /** A field takes a tap to reach, a paste one more, and a date two more in its picker. */
  const enter = async (label: string, value: string, cost = 1) => {
    await fill(page, label, value);
    taps += cost;
  };
  async function pasteAndDraw(names: string[], add: string) {
    await tap('Add entrants', 'Paste a list');
    await enter('Names', names.join('\n'), 2);
    await tap(add, 'Preview the draw', 'Make the draw');
  }

  await tap('Organise one');
  await enter('Event name', 'Club Weekend');
  await enter('First day', eventForm().startDay, 3);
  await enter('Last day', daysAfter(eventForm().startDay, 1), 3);
  await enter('Venue', 'Riverside Club');
  await enter('E-mail', 'desk@river.test');
  await tap('Save draft');
  await pasteAndDraw(MEN, 'Add 24 players');

  await tap('More', 'Add a category');
  await enter('Name of the first category', 'Men');
  await enter('Category name', 'Women');
  await tap('Add category');
  await pasteAndDraw(WOMEN, 'Add 24 players');

  await tap('More', 'Add a category');
  await enter('Category name', 'Mixed');
  await choose(page, 'Doubles');
  taps++;
  await tap('Add category');
  await pasteAndDraw(PAIRS, 'Add 8 pairs');

  await tap('Order of play A court and a time for every match');
  await expect(shown(page, 'Court 1, Court 2, Court 3, Court 4')).toBeVisible();
  await snap(page, 'order-form');
  await tap('Plan and publish');
  await expect(shown(page, /Play would run .* past the last day’s hours/)).toBeVisible();
  await snap(page, 'order-shortfall');
  await tap(/^Shorten matches to/, 'Public link');
  await page.getByRole('switch', { name: 'Public link' }).click();
  taps++;
  test.info().annotations.push({ type: 'taps', description: String(taps) });
  expect(taps).toBeLessThanOrEqual(60);

  const opened = page.context().waitForEvent('page');
  await press(page, 'Open page');
  const popup = await opened;
  await popup.waitForURL(/\/t\//);
  const visitor = await open(null, popup.url(), { javaScriptEnabled: false });
  await expect(visitor.locator('.order .match')).toHaveCount(47 + 47 + 15);
  await expect(shown(visitor, '09:00 · Court 1')).toBeInViewport();
  await snap(visitor, 'order-page');
  await fill(visitor, 'Find a name', 'ines simoes');
  await press(visitor, 'Search');
  await expect(visitor.locator('.match')).toHaveCount(6);

  await page.reload();
  await press(page, 'Running late');
  await press(page, 'Running 30 minutes late');
  await expect(shown(page, /\d+ matches moved/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^09:30.* Court 1/ })).toBeVisible();
  await snap(page, 'order-grid');
});

test('an organiser moves a match on the grid, and closes a court @tournaments', async ({
  server,
  open,
}) => {
  const organiser = await server.addUser();
  const { id } = await drawnEvent(organiser, ['Ana', 'Bo', 'Cy', 'Di'], { format: 'knockout' });
  await orderDesk(organiser, id, [eventForm().startDay]).plan();
  const page = await open(organiser, `/tournaments/${id}/order-of-play`);
  const tile = (name: RegExp) => page.getByRole('button', { name });
  await press(page, /Ana · Di/);
  await snap(page, 'order-move');
  await press(page, /^Move to Court 2 at 11:00/);
  await expect(shown(page, 'Move 1 other match too?')).toBeVisible();
  await press(page, 'Move');
  await expect(tile(/^12:30.* Final/)).toBeVisible();

  await press(page, 'Close a court');
  await press(page, 'Court 1 is closed');
  await expect(tile(/^12:30.* Final · Court 2/)).toBeVisible();
  await snap(page, 'order-closed');

  await press(page, 'Courts and hours');
  await press(page, 'Least rest: lower');
  await press(page, 'Plan again');
  await expect(tile(/^12:25.* Final/)).toBeVisible();
  await press(page, /^11:00.* Ana · Di .* Moved by you/);
  await press(page, 'See the match');
  await press(page, /11:00.* Court 2$/);
  await fill(page, 'Time', '09:45');
  await expect(shown(page, 'This clashes with Cy v Bo.')).toBeVisible();
});
