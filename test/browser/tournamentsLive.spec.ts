import { range } from 'es-toolkit';
import { orderDesk } from '../support/orderOfPlay';
import { drawnEvent, eventForm, guestNames, openEvent } from '../support/tournaments';
import { expect, shown, snap, test } from './fixtures';

test('among 64 groups a player’s own comes first, results arrive, and the rest is drawn on scrolling @tournaments', async ({
  server,
  open,
}) => {
  const [organiser, ana] = [await server.addUser(), await server.addUser({ name: 'Ana Silva' })];
  const event = await openEvent(organiser);
  await event.addGuests(guestNames(255).slice(0, 40));
  await event.admit(ana);
  await event.addGuests(guestNames(255).slice(40));
  await event.draw();

  const page = await open(ana, `/tournaments/${event.id}?view=groups`);
  const tables = page.getByRole('table');
  await expect(tables.first()).toContainText('Ana Silva');
  const wins = (name: string) =>
    page
      .getByRole('row')
      .filter({ has: page.getByText(name, { exact: true }) })
      .getByRole('cell')
      .first();
  await event.enter(0, '6-4 6-3');
  await expect(wins('Guest 1')).toHaveText('1');
  await snap(page, 'event-64-groups');

  await expect(page.getByRole('table', { name: 'Group BL' })).toHaveCount(0);
  await expect(async () => {
    await tables.last().scrollIntoViewIfNeeded();
    expect(await tables.count()).toBe(64);
  }).toPass({ intervals: [50] });
});

test('a doubles bracket names every partner in full @tournaments', async ({ server, open }) => {
  const organiser = await server.addUser();
  const pairs = range(1, 9).map(
    (at) => `Margarida Vasconcelos ${at} / Constança Albuquerque ${at}`,
  );
  const event = await drawnEvent(organiser, pairs, { format: 'knockout', discipline: 'doubles' });
  await event.enter(0, '6-4 3-6 10-8');
  const page = await open(organiser, `/tournaments/${event.id}?view=bracket`);
  const partner = shown(page, /^Constança Albuquerque 1$/);
  await expect(partner).toBeInViewport({ ratio: 1 });
  expect(await partner.evaluate((line) => line.scrollWidth - line.clientWidth)).toBe(0);
  await snap(page, 'event-bracket-doubles');
});

test('a full order of play draws its far courts once they are in view @tournaments', async ({
  server,
  open,
}) => {
  const organiser = await server.addUser();
  const { id } = await drawnEvent(organiser, guestNames(64), { format: 'knockout' });
  const courts = range(1, 13).map((number) => `Court ${number}`);
  await orderDesk(organiser, id, [eventForm().startDay]).plan({ courts });
  const page = await open(organiser, `/tournaments/${id}/order-of-play`);
  const firstOn = (court: number) =>
    page.getByRole('button', { name: new RegExp(`^09:00.* Court ${court}$`) });
  await expect(firstOn(1)).toBeVisible();
  await expect(firstOn(12)).toHaveCount(0);
  await shown(page, 'Court 12').scrollIntoViewIfNeeded();
  await expect(firstOn(12)).toBeInViewport();
  await snap(page, 'order-far-courts');
});
