import { dayOf, daysAfter } from '@core/time';
import { anaAndMarta } from '../support/invites';
import { addOperator } from '../support/operators';
import { choose } from './courtEditor';
import { expect, fill, press, shown, snap, test } from './fixtures';

test('a player adds a public court, and its manager claims it @nearby', async ({
  server,
  open,
}) => {
  const player = await open(await server.addUser(), '/courts');
  await press(player, 'List the first court');
  await fill(player, 'Name', 'Bela Vista Park');
  await choose(player, 'checkbox', 'Tennis');
  await fill(player, 'Map link or coordinates', 'https://maps.example/Xy12');
  await expect(shown(player, 'No position in this link')).toBeVisible();
  await press(player, 'Publish');
  await expect(player.getByText('This holds no position').nth(1)).toBeInViewport();
  await expect(player.getByRole('button', { name: 'Place the pin' })).toHaveCount(0);
  await snap(player, 'public-court-form');
  await fill(player, 'Map link or coordinates', 'https://maps.example/@38.7489,-9.1247,17z');
  await press(player, 'Publish');
  await expect(player.getByRole('button', { name: 'Edit court' })).toBeVisible();

  const manager = await open(await server.addUser({ name: 'Rui Neves' }), '/courts');
  await snap(manager, 'public-court-list');
  await press(manager, /Bela Vista Park/);
  await press(manager, 'Claim this court');
  await fill(manager, 'How can we check?', 'Call the park’s desk.');
  await snap(manager, 'court-claim');
  await press(manager, 'Send');
  await expect(shown(manager, 'We’re checking your claim')).toBeVisible();

  const operator = await open(await addOperator(server), '/operator');
  await press(operator, /Court claims/);
  await snap(operator, 'court-claims');
  await press(operator, 'Hand over');
  await fill(operator, 'Reason', 'Called');
  await press(operator, 'Confirm');
  await expect(shown(operator, 'No claim is waiting')).toBeVisible();

  await press(manager, 'Edit court');
  await choose(manager, 'checkbox', 'Clay');
  await fill(manager, 'Phone', '21 000 0001');
  await fill(manager, 'Booking page (optional)', 'book.example.org/park');
  await press(manager, 'Save');
  await expect(manager.getByRole('button', { name: 'Book online' })).toBeVisible();
  await expect(shown(manager, 'Matches planned here')).toBeVisible();
  await snap(manager, 'court-claimed');
});

test('an invite names a place that isn’t listed @nearby', async ({ server, open }) => {
  const [ana] = await anaAndMarta(server);
  const page = await open(ana);
  for (const step of [/Marta Reis/, 'Invite to play', /Court \(optional\)/])
    await press(page, step);
  await fill(page, 'Search, or name a place', 'The school yard');
  await snap(page, 'unlisted-place');
  await press(page, /Meet at “The school yard”/);
  await fill(page, 'Day', daysAfter(dayOf(new Date()), 3));
  await fill(page, 'Time', '18:00');
  await press(page, 'Send invite');
  await expect(shown(page, 'Waiting for an answer')).toBeVisible();
  await expect(shown(page, 'The school yard · Lisbon')).toBeVisible();
});
