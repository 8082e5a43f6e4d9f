import { drawnEvent, guestNames, openEvent } from '../support/tournaments';
import { expect, fill, openTab, press, shown, snap, test } from './fixtures';
import { filterBy } from './tabs';

test('a player asks to join, is accepted, and finds their match in a bracket of 64 @tournaments', async ({
  server,
  open,
}) => {
  const [organiser, ana] = [
    await server.addUser({ name: 'Rui Neves' }),
    await server.addUser({ name: 'Ana Silva' }),
  ];
  const fee = { amount: 1800, currency: 'EUR' };
  const event = await openEvent(organiser, {
    format: 'knockout',
    places: 64,
    fee,
    isPartner: true,
  });
  await event.addGuests(guestNames(63));

  const page = await open(ana, '/tournaments');
  await expect(shown(page, '1 place left')).toBeVisible();
  await press(page, /River Open/);
  await expect(shown(page, '€16.20 for Club members')).toBeVisible();
  await expect(shown(page, 'desk@river.test')).toBeVisible();
  await press(page, 'Ask to join');
  await expect(shown(page, 'Waiting for the organiser')).toBeVisible();

  const desk = await open(organiser, `/tournaments/${event.id}`);
  await press(desk, /1 request/);
  await press(desk, 'Accept');
  await expect(shown(page, 'Entry confirmed')).toBeVisible();

  await event.draw();
  await press(page, 'Back');
  await press(page, /Against Guest 1.*River Open/);
  await openTab(page, 'Bracket');
  await expect(page.getByRole('button', { name: 'Guest 1 Ana Silva' })).toBeInViewport({
    ratio: 1,
  });
  await snap(page, 'event-bracket-64');
  await page.getByRole('radio', { name: 'Section 4' }).click();
  await expect(page.getByRole('button', { name: /^Guest \d+ Guest \d+$/ })).toHaveCount(8);
  await expect(page.getByRole('button', { name: 'Guest 63 Guest 2' })).toBeVisible();
});

test('the events that I run share one row above the city’s @tournaments', async ({
  server,
  open,
}) => {
  const organiser = await server.addUser();
  for (const name of ['Spring Cup', 'Summer Cup'])
    await drawnEvent(organiser, guestNames(2), { name, format: 'knockout' });
  const page = await open(organiser, '/tournaments');
  const cards = page.getByRole('button', { name: /You are running this event/ });
  await expect(cards).toHaveCount(2);
  const [first, second] = await cards.evaluateAll((all) =>
    all.map((card) => card.getBoundingClientRect().top),
  );
  expect(second).toBe(first);
});

test('a youth asks, and their guardian makes the entry @tournaments @youth', async ({
  server,
  open,
}) => {
  const tiago = await server.addYouth({ name: 'Tiago Matos' });
  const event = await openEvent(await server.addUser(), { name: 'Junior Cup', ageBand: 'u16' });

  const page = await open(tiago, '/tournaments');
  await press(page, /Junior Cup/);
  await press(page, 'Ask my guardian');
  await expect(shown(page, 'Guardian asked')).toBeVisible();
  await expect(page.getByText('desk@river.test')).toHaveCount(0);

  const parent = await open(tiago.guardian, '/tournaments');
  await filterBy(parent, 'Youth');
  await press(parent, /Junior Cup/);
  await press(parent, 'Enter my child');
  await fill(parent, 'Name for the organiser', 'Tiago M');
  await snap(parent, 'event-child');
  await press(parent, 'Send the entry');
  await expect(shown(page, 'Waiting for the organiser')).toBeVisible();
  await snap(page, 'event-youth');
  expect((await event.get()).entries).toMatchObject([{ name: 'Tiago M', players: [{ id: null }] }]);
});
