import { sayIn, weeklyGame } from '../support/games';
import { propose } from '../support/invites';
import { choose, expect, fill, press, shown, snap, test } from './fixtures';
import { TUESDAY } from './planning';
import { addPadelPlayers, faces, turn, WEDNESDAY } from './weekly';

test('a host marks a player out, takes a week off, and takes a skip back @weekly', async ({
  server,
  open,
}) => {
  server.clock.set(TUESDAY);
  const [ana, marta] = await addPadelPlayers(server, 2);
  const game = await weeklyGame(ana, [marta], { sport: 'padel', startsAt: WEDNESDAY });
  await sayIn(marta, game);
  const page = await open(ana, `/invites/${game.id}`);

  await press(page, 'Marta Reis');
  await snap(page, 'weekly-mark-out');
  await press(page, 'Can’t come this time');
  await press(page, 'Mark as out');
  await expect(faces(page, 'Out')).toContainText('Marta Reis');

  await press(page, 'Manage the game');
  await press(page, /^Weeks off/);
  await turn(page, 'Wed 12 Mar');
  await expect(page.getByRole('switch', { name: 'Wed 12 Mar' })).not.toBeChecked();
  await snap(page, 'weekly-weeks-off');
  await press(page, 'Close');
  await press(page, 'Skip this week');
  await press(page, 'Skip it');
  await expect(shown(page, /Wed 19 Mar 19:00/)).toBeVisible();
  await snap(page, 'weekly-two-off');

  await press(page, 'Play after all');
  await snap(page, 'weekly-after-all');
  await press(page, 'Ask them');
  await expect(faces(page, 'No answer yet')).toContainText('Marta Reis');
  await expect(shown(page, 'Tomorrow 19:00')).toBeVisible();
  await expect(shown(page, /No game on 12 Mar$/)).toBeVisible();
  await snap(page, 'weekly-back-on');

  await press(page, 'Manage the game');
  await press(page, /^Change the game/);
  await press(page, /^Who can join/);
  await choose(page, 'Women only');
  await press(page, 'Done');
  await press(page, 'Save');
  await expect(shown(page, /wouldn’t fit the game’s gender rule/)).toBeVisible();
  await snap(page, 'weekly-rule-refused');
});

test('a time that was tried for one week is kept @weekly', async ({ server, open }) => {
  server.clock.set(TUESDAY);
  const [ana, marta] = await addPadelPlayers(server, 2);
  const game = await weeklyGame(ana, [marta], { sport: 'padel', startsAt: WEDNESDAY });
  await propose(ana, game, { startsAt: '2031-03-06T19:00:00Z' });
  const page = await open(ana, `/invites/${game.id}`);
  await press(page, 'Manage the game');
  await press(page, /^Change the game/);
  await fill(page, 'Day', '2031-03-06');
  await press(page, 'Save');
  await expect(shown(page, 'Every Thursday at 19:00')).toBeVisible();
});
