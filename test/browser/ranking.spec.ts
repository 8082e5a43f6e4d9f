import { profileApi } from '@core/api/profile';
import type { Page } from '@playwright/test';
import { CITIES } from '../support/database';
import { playMatch, playMatches } from '../support/matches';
import { choose, expect, fill, openTab, press, shown, snap, test } from './fixtures';
import { positionOf } from './scoring';
import { filterBy } from './tabs';

const tag = { tag: '@matches' };
const rowsOf = (page: Page) => page.getByRole('button', { name: /\d+ won · \d+ lost/ });

test(
  'the season stands beside the ranking, and my place is a tap away',
  tag,
  async ({ server, open }) => {
    const [ana, nuno, friend, rui, marta] = await Promise.all(
      ['Ana Silva', 'Nuno Ramos', 'Filipe Dias', 'Rui Neves', 'Marta Reis'].map((name) =>
        server.addUser({ name }),
      ),
    );
    const season = new Date().getUTCFullYear() - 1;
    const details = { playedOn: `${season}-06-01` };
    await playMatches(3, ana, rui, details);
    await playMatches(2, ana, marta, details);
    await playMatches(7, nuno, friend, details);

    const page = await open(ana, '/ranking');
    await expect(rowsOf(page).first()).toHaveAccessibleName('1 Nuno Ramos 7 won · 0 lost 210');
    await snap(page, 'ranking-all-time');
    await choose(page, 'Class 5');
    await expect(rowsOf(page)).toHaveCount(3);
    await press(page, 'Show my place');
    await expect(rowsOf(page).nth(1)).toContainText('You');
    await expect(shown(page, 'Show my place')).toBeHidden();

    await filterBy(page, `${season} season`);
    await expect(positionOf(page)).toContainText(
      `Your ${season} position in tennis singles#1150 pts`,
    );
    await expect(rowsOf(page).nth(1)).toHaveAccessibleName('2 Nuno Ramos 7 won · 0 lost 120');
    await snap(page, 'ranking-season');

    await page.goto(`/r/${CITIES.lisbon}/tennis/singles`);
    await snap(page, 'ranking-public');
    await page.getByRole('link', { name: `${season} season` }).click();
    await expect(page.getByRole('row', { name: '1 Ana S. 5 won · 0 lost 150' })).toBeVisible();
  },
);

test(
  'a stalled Ranking or History never shows the last sport’s figures',
  tag,
  async ({ server, open }) => {
    const ana = await server.addUser({ sports: ['tennis', 'padel'] });
    await playMatch(ana, await server.addUser({ name: 'Rui Neves' }));
    const page = await open(ana, '/ranking');
    await page.route(/\/api\/.*sport=padel/, () => {});
    await expect(shown(page, '30 pts')).toBeVisible();
    await openTab(page, 'Padel');
    await expect(shown(page, /30 pts|Rui Neves/)).toBeHidden();

    await page.goto('/history?sport=tennis');
    await expect(shown(page, '100%')).toBeVisible();
    await choose(page, 'Padel');
    await expect(shown(page, /100%|Rui Neves/)).toBeHidden();
  },
);

test('saving without a sport asks first, and a sport brings everything back', async ({
  server,
  open,
}) => {
  const ana = await server.addUser({ level: 4.5, about: 'Lefty' });
  const page = await open(ana, '/profile');
  const tennis = page.getByRole('checkbox', { name: 'Tennis', exact: true });
  await press(page, 'Edit profile');
  await tennis.click();
  await press(page, 'Save');
  await snap(page, 'profile-no-sport');
  await press(page, 'Keep editing');
  expect((await ana.call(profileApi.get)).levels).toHaveLength(1);
  await press(page, 'Save');
  await press(page, 'Save without a sport');

  await press(page, 'Edit profile');
  await tennis.click();
  await expect(page.getByLabel('About you')).toHaveValue('Lefty');
  await fill(page, 'About you', 'Lefty, back again');
  await ana.call(profileApi.update, { body: { name: 'Ana Sá' } });
  await press(page, 'Save');
  await expect(page.getByLabel('Full name')).toHaveValue('Ana Sá');
  await snap(page, 'profile-stale');
  await press(page, 'Save');
  await expect
    .poll(() => ana.call(profileApi.get))
    .toMatchObject({
      name: 'Ana Sá',
      about: 'Lefty, back again',
      levels: [{ sport: 'tennis', level: 4.5 }],
    });
});
