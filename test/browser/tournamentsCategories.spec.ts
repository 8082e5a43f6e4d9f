import { openEvent } from '../support/tournaments';
import { choose, expect, fill, press, shown, snap, test } from './fixtures';

test('an event gains a category, and the city sees one card for both @tournaments', async ({
  server,
  open,
}) => {
  const [organiser, ana] = [await server.addUser(), await server.addUser()];
  const event = await openEvent(organiser, { name: 'Club Weekend', places: 16 });
  await event.addGuests(['Inês Sá', 'Eva Lind']);
  const page = await open(organiser, `/tournaments/${event.id}`);
  await press(page, 'Add a category');
  await fill(page, 'Name of the first category', 'Women B');
  await fill(page, 'Category name', 'women b');
  await choose(page, 'Doubles');
  await press(page, 'Add category');
  await expect(shown(page, 'Another category has this name.')).toBeVisible();
  await snap(page, 'category-form');
  await fill(page, 'Category name', 'Mixed 40+');
  await press(page, 'Add category');
  await expect(page.getByRole('radio', { name: 'Mixed 40+' })).toBeChecked();
  await snap(page, 'category-event');

  await press(page, 'Add entrants');
  await press(page, 'Paste a list');
  await fill(page, 'Names', 'Rui Neves / Ines Sa\nBo Li / Mia Holm');
  await press(page, 'Add 2 pairs');
  await expect(shown(page, 'Also in Women B')).toBeVisible();
  await snap(page, 'category-entrants');

  const player = await open(ana, '/tournaments');
  const card = player.getByRole('button', { name: /Club Weekend/ });
  await expect(card).toHaveText([/Women B.*Mixed 40\+.*28 places left/]);
  await snap(player, 'category-card');
  await card.click();
  await choose(player, 'Mixed 40+');
  await expect(shown(player, 'Tennis doubles')).toBeVisible();
});
