import { travelApi } from '@core/api/club/travel';
import { dayIn, daysAfter, daysUpTo } from '@core/time';
import { addCourt } from '../server/courts/anyCourt';
import { CITIES } from '../support/database';
import { playMatch } from '../support/matches';
import { addMember } from '../support/members';
import { expect, fill, press, shown, snap, test } from './fixtures';
import { moveTo } from './moveTo';

const inDays = (days: number) => daysAfter(dayIn('Europe/Lisbon', new Date()), days);

test('a member reads their career, the pulse, and the health of a match @club', async ({
  server,
  open,
}) => {
  const [marta, rui] = [
    await addMember(server, { name: 'Marta Reis' }),
    await server.addUser({ name: 'Rui Neves' }),
  ];
  // The test watch records tennis on Tuesdays and Saturdays.
  const playedOn = daysUpTo(inDays(-2), 4).find((day) =>
    [2, 6].includes(new Date(day).getUTCDay()),
  );
  await playMatch(rui, marta);
  await playMatch(marta, rui);
  await playMatch(marta, rui, { playedOn });
  const page = await open(marta, '/club');

  await press(page, /^Career/);
  await expect(shown(page, '2 wins to Class 4')).toBeVisible();
  await expect(
    shown(page, '35 points to go. 1 win over a higher class would do it.'),
  ).toBeVisible();
  await expect(shown(page, 'You lead after 3 matches.')).toBeVisible();
  await press(page, 'Back');
  await press(page, /^City pulse/);
  await expect(shown(page, '1 more than the week before.')).toBeVisible();
  await press(page, 'Back');

  await press(page, /^Health/);
  await press(page, 'Connect Test watch');
  await press(page, 'Don’t allow');
  await expect(shown(page, 'Nothing was allowed')).toBeVisible();
  await press(page, 'Connect Test watch');
  await press(page, 'Allow');
  await press(page, /Beat Rui Neves/);
  await expect(shown(page, 'Match steps')).toBeVisible();
  await shown(page, 'Match steps').scrollIntoViewIfNeeded();
  await snap(page, 'match-health');

  const desktop = await open(marta, '/club/health');
  await expect(shown(desktop, 'Beat Rui Neves')).toBeVisible();
  await expect(shown(desktop, 'This phone isn’t syncing.')).toBeVisible();
  await snap(desktop, 'health-other-phone');
  for (const step of ['Health settings', 'Disconnect health', 'Disconnect and delete'])
    await press(desktop, step);
  await expect(shown(desktop, 'See what each match took')).toBeVisible();
  await expect(page.getByText('Match steps')).toHaveCount(0);
});

test('a traveller shows as visiting, and arranges a match on that city’s clock @club', async ({
  server,
  open,
}) => {
  const kenji = await addMember(server, { name: 'Kenji Sato', cityId: CITIES.tokyo });
  const page = await open(await addMember(server, { name: 'Marta Reis' }), '/club/travel');
  const day = inDays(10);
  await press(page, 'Plan a trip');
  await press(page, /Destination/);
  await fill(page, 'Search cities', 'tokyo');
  await press(page, /^Tokyo/);
  await fill(page, 'First day', day);
  await fill(page, 'Last day', inDays(8));
  await press(page, 'Save trip');
  await expect(shown(page, 'The last day can’t be before the first.')).toBeVisible();
  await fill(page, 'Last day', inDays(14));
  await press(page, 'Save trip');

  await press(page, 'Invite Kenji Sato');
  await fill(page, 'Day', day);
  await fill(page, 'Time', '18:00');
  const [sent] = await Promise.all([
    page.waitForRequest(
      (request) => request.method() === 'POST' && request.url().endsWith('/api/invites'),
    ),
    press(page, 'Send invite'),
  ]);
  expect(sent.postDataJSON()).toMatchObject({
    cityId: CITIES.tokyo,
    startsAt: `${day}T09:00:00.000Z`,
  });
  expect((await sent.response()).ok()).toBe(true);

  const host = await open(kenji, '/players');
  await press(host, /Marta is visiting/);
  await expect(host.getByRole('button', { name: 'Invite Marta Reis' })).toBeVisible();
});

test('the sport in view reaches the forms behind the career, a trip and a court @club', async ({
  server,
  open,
}) => {
  const sports = ['tennis', 'padel'];
  const marta = await addMember(server, { sports });
  await server.addUser({ name: 'Rui Neves', sports });
  await addMember(server, { name: 'Kenji Sato', cityId: CITIES.tokyo, sports });
  await addCourt(await server.addUser({ sports: [] }), { name: 'Jamor Courts', sports });
  const trip = await marta.call(travelApi.plan, {
    body: { cityId: CITIES.tokyo, firstDay: inDays(3), lastDay: inDays(5) },
  });
  const page = await open(marta, '/club/career');
  const padel = page.getByRole('radio', { name: /^Padel/ });
  async function expectPadelBehind(button) {
    await press(page, button);
    await expect(page).toHaveURL(/\/(invite|log)\?.*sport=padel/);
    await press(page, 'Back');
  }

  await expect(shown(page, 'Your rival')).toBeVisible();
  await page.context().setOffline(true);
  await padel.click();
  await expect(padel).toBeChecked();
  await expect(shown(page, 'Your rival')).toBeHidden();
  await snap(page, 'career-offline');
  await page.context().setOffline(false);
  await page.reload();
  await expectPadelBehind('Invite Rui Neves');
  await expectPadelBehind('Log a match');

  await moveTo(page, `/club/travel/${trip.id}`);
  await padel.click();
  await expectPadelBehind('Invite Kenji Sato');

  await moveTo(page, '/courts');
  await press(page, /^Filters/);
  await padel.click();
  for (const step of ['Show courts', /Jamor Courts/]) await press(page, step);
  await expectPadelBehind('Invite to play here');
});

test('two members meet in a group and in the city channel @club', async ({ server, open }) => {
  const marta = await open(await addMember(server, { name: 'Marta Reis' }), '/club/groups');
  await press(marta, 'Start a group');
  await fill(marta, 'Name', 'Sunday doubles');
  await press(marta, 'Start group');
  await expect(marta.getByRole('heading', { name: 'Sunday doubles' })).toBeVisible();

  const rui = await open(await addMember(server, { name: 'Rui Neves' }), '/club');
  for (const step of [/^Groups/, /Sunday doubles/, 'Join group']) await press(rui, step);
  await fill(rui, 'Message', 'Count me in');
  await press(rui, 'Send');
  await expect(marta.getByRole('log')).toContainText('Count me in');

  for (const step of ['About this group', 'Remove Rui Neves', 'Remove']) await press(marta, step);
  await expect(shown(rui, 'The host removed you from this group.')).toBeVisible();
  await snap(rui, 'group-removed');
  await snap(marta, 'group-host');
  await press(marta, 'Let Rui Neves join again');
  await press(rui, 'Join group');
  for (const step of ['About this group', 'Leave group', 'Leave']) await press(rui, step);
  await expect(rui.getByRole('button', { name: /Sunday doubles 1 member/ })).toBeVisible();

  for (const step of ['Back', /^City channel/, 'Join the channel']) await press(rui, step);
  await expect(shown(rui, 'Nobody has spoken yet')).toBeVisible();
  await press(rui, 'Back');
  await moveTo(marta, '/club/channel');
  await press(marta, 'Join the channel');
  await fill(marta, 'Message', 'Are the courts dry?');
  await press(marta, 'Send');
  await press(rui, /^1 new City channel/);
  await expect(rui.getByRole('log')).toContainText('Are the courts dry?');
});
