import { dayOf } from '@core/time';
import { subYears } from 'date-fns/subYears';
import { expect, fill, openTab, press, shown, snap, test } from './fixtures';
import { fillSignUp, finishSignUp, signIn } from './signUp';

const bornYearsAgo = (years) => dayOf(subYears(new Date(), years));

test('a new player signs up, describes their game and finds a partner @first-match', async ({
  server,
  open,
}) => {
  const monday = [{ weekday: 1, startHour: 18, endHour: 21 }];
  await server.addUser({
    name: 'Inês Costa',
    level: 3.5,
    style: 'all-court',
    pace: 'medium',
    availability: monday,
    goals: ['training'],
  });
  await server.addUser({ name: 'Tomás Alves', level: 5, goals: ['competition'] });

  const page = await open(null);
  await expect(shown(page, 'Letcord')).toBeVisible();
  await snap(page, 'welcome');
  await fillSignUp(page, { name: 'Ana Silva', email: 'ana@example.org' });
  await snap(page, 'sign-up');
  await finishSignUp(page, server, 'ana@example.org');

  await press(page, 'Tennis level: higher');
  await page.getByRole('radio', { name: 'Baseline' }).click();
  await page.getByRole('radio', { name: 'Medium' }).click();
  await snap(page, 'first-run');
  await page.getByRole('checkbox', { name: 'Monday 18:00' }).click();
  await press(page, 'Start playing');

  await expect(shown(page, 'Tomás Alves')).toBeVisible();
  await snap(page, 'search');
  await press(page, 'Filters');
  await page.getByRole('radio', { name: 'Training' }).click();
  await snap(page, 'filters');
  await press(page, 'Show players');
  await expect(shown(page, 'Tomás Alves')).toBeHidden();

  await openTab(page, 'Radar');
  await expect(
    page.getByRole('button', { name: /Inês Costa.*100 out of 100.*1 shared slot/ }),
  ).toBeVisible();
  await snap(page, 'radar');
  await press(page, /Inês Costa/);
  await expect(shown(page, '25 of 25')).toBeVisible();
  await snap(page, 'player');
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Radar', selected: true })).toBeVisible();
});

test('a 15-year-old needs a guardian and is then blocked, and a 12-year-old is refused @first-match', async ({
  server,
  open,
}) => {
  const page = await open(null);
  await fillSignUp(page, {
    name: 'Tiago Matos',
    email: 'tiago@example.org',
    birthDate: bornYearsAgo(12),
  });
  await press(page, 'Continue');
  await expect(shown(page, 'You must be at least 13')).toBeVisible();

  await fill(page, 'Date of birth', bornYearsAgo(15));
  await press(page, 'Continue');
  await expect(shown(page, 'you need a guardian’s e-mail')).toBeVisible();

  await fill(page, 'Guardian’s e-mail', 'helena@example.org');
  await finishSignUp(page, server, 'tiago@example.org');
  await expect(shown(page, 'Waiting for your guardian')).toBeVisible();
  await page.goto('/players');
  await expect(shown(page, 'Waiting for your guardian')).toBeVisible();
});

test('a forgotten password is reset by code, and a link survives the sign-in @first-match', async ({
  server,
  open,
}) => {
  const ana = await server.addUser();
  const page = await open(null, '/settings');
  await signIn(page, ana.email, 'not my password');
  await expect(shown(page, 'That address and password don’t match.')).toBeVisible();

  await press(page, 'Use a code instead');
  await expect(shown(page, 'We’ll send a six-digit code')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail or phone' })).toHaveValue(ana.email);
  await press(page, 'Back');
  await press(page, 'Forgot password');
  await press(page, 'Send code');
  await fill(page, 'Six-digit code', await server.takeCode(ana.email));
  await fill(page, 'New password', 'a new password');
  await press(page, 'Save password and sign in');
  await openTab(page, 'Dark');
  await snap(page, 'settings-dark');

  await press(page, 'Back');
  await openTab(page, 'Profile');
  await snap(page, 'profile-dark');
  await press(page, 'Sign out');
  await signIn(page, ana.email, 'a new password');
  await expect(page.getByRole('tab', { name: 'Ranking' })).toBeVisible();
});

test('an edited profile is saved with its photo, and leaving asks first @first-match', async ({
  server,
  open,
}) => {
  const page = await open(await server.addUser(), '/profile');
  await press(page, 'Edit profile');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Add a photo');
  await (await chooser).setFiles('assets/icon.png');
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();

  await fill(page, 'Full name', 'Alexandra Player');
  await press(page, 'Back');
  await snap(page, 'discard');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(shown(page, 'Alexandra Player')).toBeVisible();
  await expect(page.locator('img[src*="/api/portraits/"]')).toHaveJSProperty('naturalWidth', 720);
});
