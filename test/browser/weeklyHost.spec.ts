import { connect } from '../support/contacts';
import { comingDatesOf, sayIn, weeklyGame } from '../support/games';
import { choose, expect, fill, press, shown, snap, test } from './fixtures';
import { accessFaults } from './inspect';
import { button, TUESDAY } from './planning';
import { addPadelPlayers, faces, turn, WEDNESDAY } from './weekly';
import { filterBy } from './tabs';

const PADEL = { sport: 'padel', startsAt: WEDNESDAY };

test.beforeEach(({ server }) => server.clock.set(TUESDAY));

test('a host approves a stranger, keeps a guest’s place, removes a player and hands over @weekly', async ({
  server,
  open,
}) => {
  const [ana, marta, rui] = await addPadelPlayers(server, 3);
  const game = await weeklyGame(ana, [marta], PADEL);
  const anas = await open(ana, `/invites/${game.id}`);
  const ruis = await open(rui, '/players?view=open');

  await expect(shown(ruis, 'Every week')).toBeVisible();
  await snap(ruis, 'weekly-list');
  await press(ruis, 'Ask to join');
  await press(ruis, 'Take back my request');
  await expect(shown(ruis, 'Waiting for the host')).toBeHidden();
  await snap(ruis, 'weekly-stranger');
  await press(ruis, 'Ask to join');
  await expect(shown(ruis, 'Waiting for the host')).toBeVisible();
  await expect(shown(ruis, 'Marta Reis')).toBeHidden();
  await snap(ruis, 'weekly-requested');
  await expect(anas.getByRole('group', { name: 'Rui Neves' })).toContainText(
    /On Letcord since 4 Mar 2031.*No confirmed matches/,
  );
  expect(await accessFaults(anas)).toEqual([]);
  await snap(anas, 'weekly-request');
  await press(anas, 'Approve');
  await expect(faces(ruis, 'No answer yet')).toContainText('Marta Reis');

  await press(anas, 'Add a guest');
  await press(anas, 'Keep a place');
  await expect(shown(anas, 'Enter the guest’s name.')).toBeVisible();
  await fill(anas, 'Guest’s name', 'Teresa Matos');
  await turn(anas, 'Keep their place every week');
  await snap(anas, 'weekly-guest');
  await press(anas, 'Keep a place');
  await press(ruis, /Teresa Matos/);
  await expect(shown(ruis, /whose place is kept every week/)).toBeVisible();
  await expect(button(ruis, 'Free this place')).toBeHidden();

  await press(anas, 'Rui Neves');
  await turn(anas, 'Regular');
  await expect(anas.getByRole('switch', { name: 'Regular' })).toBeChecked();
  await snap(anas, 'weekly-player');
  await press(anas, 'Remove from the game');
  await press(anas, 'Remove');
  await expect(shown(anas, '2 of 4 in')).toBeVisible();
  expect(await comingDatesOf(rui)).toEqual([]);
  await snap(ruis, 'weekly-removed');

  await press(anas, 'Manage the game');
  await snap(anas, 'weekly-manage');
  await press(anas, /^Hand the game over/);
  await press(anas, 'Marta Reis');
  await press(anas, 'Hand over');
  await expect(faces(anas, 'No answer yet')).toContainText('Marta ReisHost');
  await press(anas, 'Stop being a regular');
  await press(anas, 'Leave');
  await expect(shown(anas, 'You’re no longer a regular.')).toBeVisible();
  expect(await comingDatesOf(ana)).toMatchObject([
    { me: { answer: 'accepted', isRegular: false } },
  ]);
});

test('a week is moved and skipped, and the game changed and ended @weekly', async ({
  server,
  open,
}) => {
  const [ana, marta] = await addPadelPlayers(server, 2);
  const game = await weeklyGame(ana, [marta], PADEL);
  await sayIn(marta, game);
  const anas = await open(ana, `/invites/${game.id}`);
  const martas = await open(marta, '/schedule');
  const manage = (row: string | RegExp) =>
    press(anas, 'Manage the game').then(() => press(anas, row));

  await manage(/^Move this week/);
  await fill(anas, 'Day', '2031-03-06');
  await snap(anas, 'weekly-move');
  await press(anas, 'Move match');
  await expect(shown(martas, 'Thu 6 Mar 19:00')).toBeVisible();
  await expect(shown(martas, 'You’re in')).toBeVisible();

  await manage(/^Change the game/);
  await press(anas, 'Places: higher');
  await snap(anas, 'weekly-edit');
  await press(anas, 'Save');
  await expect(shown(anas, '2 of 5 in')).toBeVisible();

  await manage('Skip this week');
  await press(anas, 'Skip it');
  await expect(shown(anas, 'Skipped')).toBeVisible();
  await snap(anas, 'weekly-skipped');
  await expect(shown(martas, 'Wed 12 Mar 19:00')).toBeVisible();
  await snap(martas, 'weekly-schedule');
  await choose(martas, 'I’m out');
  await expect(shown(martas, 'You’re out')).toBeVisible();

  await press(anas, /Next game.*Wed 12 Mar 19:00 · 4 places left/);
  await manage('End the weekly game');
  await press(anas, 'End it');
  await expect(shown(martas, 'Every week')).toBeHidden();
  await manage('Cancel match');
  await press(anas, 'Cancel it');
  await expect(shown(martas, 'No matches planned')).toBeVisible();
});

test('a women-only match asks its host for a gender, and women can filter for it @weekly', async ({
  server,
  open,
}) => {
  const [ana, marta] = await addPadelPlayers(server, 2);
  const ines = await server.addUser({ name: 'Inês Costa', sports: ['padel'], gender: 'woman' });
  await weeklyGame(marta, [], { ...PADEL, startsAt: '2031-03-07T19:00:00Z' });
  const anas = await open(ana, '/open-matches/new');
  await fill(anas, 'Day', '2031-03-05');
  await fill(anas, 'Time', '19:00');
  await press(anas, /^Who can join/);
  await choose(anas, 'Women only');
  await snap(anas, 'weekly-who');
  await press(anas, 'Edit profile');
  await choose(anas, 'Woman');
  await press(anas, /^Save/);
  await press(anas, 'Post match');
  await expect(shown(anas, 'Needs 3 players')).toBeVisible();

  const iness = await open(ines, '/players?view=open');
  await expect(shown(iness, 'Fri 7 Mar 19:00')).toBeVisible();
  await filterBy(iness, 'Women only');
  await expect(button(iness, /19:00/)).toHaveText([/Ana Silva/]);
  await snap(iness, 'weekly-women');
  await press(iness, 'Join');
  await expect(shown(anas, 'Inês Costa')).toBeVisible();
  await snap(anas, 'weekly-single');
});

test('a guardian sees that a game is weekly and who plays, and takes the child out of one date @weekly', async ({
  server,
  open,
}) => {
  const [yan, bia] = await Promise.all(
    ['Yan Youth', 'Bia Melo'].map((name) => server.addYouth({ name })),
  );
  await connect(yan, bia);
  const game = await weeklyGame(bia, [yan], { startsAt: WEDNESDAY });
  await sayIn(yan, game);
  const page = await open(yan.guardian, `/guardian/children/${yan.id}`);
  await expect(shown(page, 'Every Wednesday at 19:00')).toBeVisible();
  await expect(shown(page, 'Tomorrow 19:00 with Bia')).toBeVisible();
  await snap(page, 'weekly-guardian');
  await press(page, 'Call off this match');
  await press(page, 'Call it off');
  await expect(shown(page, 'Match called off.')).toBeVisible();
  expect(await comingDatesOf(yan)).toMatchObject([{ me: { answer: 'declined', isRegular: true } }]);
});
