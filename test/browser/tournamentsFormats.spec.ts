import { playRound } from '../support/boxes';
import { guestNames, openEvent } from '../support/tournaments';
import { expect, openTab, press, shown, snap, test } from './fixtures';

test('boxes go by strength, and the next round moves people up and down @tournaments', async ({
  server,
  open,
}) => {
  const [organiser, zoe] = [await server.addUser(), await server.addUser({ name: 'Zoe Lima' })];
  const event = await openEvent(organiser, { format: 'boxes', groupSize: 4, daysPerRound: 30 });
  await event.addGuests(guestNames(8));
  const desk = await open(organiser, `/tournaments/${event.id}`);
  const entrant = (name: string) => desk.getByRole('checkbox', { name });
  const box = (name: string) => desk.getByRole('group', { name }).getByRole('checkbox');

  await press(desk, 'Preview the draw');
  await entrant('Guest 4').click();
  await snap(desk, 'boxes-preview');
  await entrant('Guest 5').click();
  await expect(box('Box 1')).toHaveText([/Guest 1/, /Guest 2/, /Guest 3/, /Guest 5/]);
  await press(desk, 'Make the draw');
  await expect(shown(desk, 'Matches left: 12 of 12')).toBeVisible();
  await playRound(event);

  const page = await open(zoe, `/tournaments/${event.id}`);
  await press(page, 'Ask to join');
  await press(desk, 'Start the next round');
  await press(desk, /Add newcomers/);
  await press(desk, 'Accept');
  await expect(shown(page, 'Your entry starts with the next round.')).toBeVisible();
  await press(desk, 'Back');
  await entrant('Guest 8').click();
  await press(desk, 'Leave out');
  await expect(box('Box 1')).toHaveText([/Guest 1/, /Guest 2/, /Guest 4Up/, /Guest 6Up/]);
  await expect(box('Box 2')).toHaveText([/Guest 3Down/, /Guest 5Down/, /Guest 7/, /Zoe LimaNew/]);
  await snap(desk, 'boxes-next-round');
  await press(desk, 'Start round 2');

  await expect(shown(page, 'Your next match')).toBeVisible();
  await snap(page, 'boxes-player');
  await desk.getByRole('radio', { name: 'Round 1' }).click();
  await expect(desk.getByRole('table', { name: 'Box 2' })).toContainText('Guest 8');
  await snap(desk, 'boxes-past-round');
});

test('whoever loses their first match, after a bye too, is in the consolation @tournaments', async ({
  server,
  open,
}) => {
  const organiser = await server.addUser();
  const event = await openEvent(organiser, { format: 'knockout' });
  await event.addGuests(guestNames(6));
  const desk = await open(organiser, `/tournaments/${event.id}`);
  await press(desk, 'Preview the draw');
  await press(desk, /Change the format/);
  await desk.getByRole('switch', { name: /Consolation draw/ }).click();
  await snap(desk, 'consolation-builder');
  await press(desk, 'Save');
  await expect(shown(desk, 'A consolation draw of up to 3 matches.')).toBeVisible();
  await press(desk, 'Make the draw');
  await openTab(desk, 'Bracket');
  await event.enter(1, '6-1 6-1');
  await event.enter(4, '1-6 1-6');
  await desk.getByRole('radio', { name: 'Consolation' }).click();
  await expect(desk.getByRole('button', { name: 'Guest 1 Guest 4' })).toBeVisible();
  await snap(desk, 'consolation');
});
