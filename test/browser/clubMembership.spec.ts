import { clubApi } from '@core/api/club/membership';
import type { Page } from '@playwright/test';
import { subMinutes } from 'date-fns';
import { addMember } from '../support/members';
import { savedOnDevice } from './chatting';
import { expect, openTab, press, shown, snap, test } from './fixtures';

async function buy(page: Page, ...answers: string[]) {
  await press(page, /^(Join|Renew) for/);
  for (const answer of answers) await press(page, answer);
}

test('a free user meets the paywall at the career view, and searches in full @club @acceptance', async ({
  server,
  open,
}) => {
  await server.addUser({ name: 'Abel Free' });
  await addMember(server, { name: 'Zara Member' });
  const page = await open(await server.addUser(), '/profile');
  await press(page, /^Career/);
  await expect(page.getByRole('heading', { name: 'Join the Club' })).toBeVisible();

  await press(page, 'Back');
  await openTab(page, 'Players');
  const found = page.getByRole('button', { name: /Abel|Zara/ });
  await expect(found).toHaveText([/Zara Member.*Club member/, /Abel Free/]);
  await page.getByRole('searchbox').fill('abel');
  await expect(found).toHaveCount(1);
  await found.click();
  await expect(shown(page, 'Usually free')).toBeVisible();
});

test('a purchase survives a dropped connection, lapses, expires and is restored @club', async ({
  server,
  open,
}) => {
  const user = await server.addUser();
  const page = await open(user, '/club');
  const home = page.getByRole('button', { name: /Show card/ });

  await test.step('each way of not buying says so', async () => {
    await press(page, 'Restore purchase');
    await expect(shown(page, 'The store has no Club purchase')).toBeVisible();
    await page.getByRole('radio', { name: /Monthly/ }).click();
    await buy(page, 'Cancel');
    await expect(shown(page, 'Purchase cancelled. Nothing was charged.')).toBeVisible();
    await buy(page, 'Subscribe', 'Decline');
    await expect(shown(page, 'Your bank declined the payment.')).toBeVisible();
    await page.context().setOffline(true);
    await buy(page);
    await expect(shown(page, 'Purchases need a connection.')).toBeVisible();
    await snap(page, 'paywall-offline');
    await page.context().setOffline(false);
  });

  await test.step('the signal drops as the payment goes through', async () => {
    await buy(page, 'Subscribe');
    await page.context().setOffline(true);
    await press(page, 'Approve');
    await expect(shown(page, 'Your purchase is safe on this device.')).toBeVisible();
    await page.context().route(`**${clubApi.redeem.path}`, (route) => route.abort());
    await page.context().setOffline(false);
    await page.reload();
    await expect(shown(page, 'Your purchase is safe on this device.')).toBeVisible();
    await page.context().setOffline(true);
    await page.context().unrouteAll();
    await page.context().setOffline(false);
    await expect(home).toBeVisible();
  });

  const { plan, expiresAt, graceEndsAt } = await user.call(clubApi.card);
  expect(plan).toBe('monthly');
  async function travelTo(instant: string | Date) {
    server.clock.set(instant);
    await page.clock.setSystemTime(instant);
  }

  await test.step('grace keeps the benefits for 3 days', async () => {
    await travelTo(expiresAt);
    await press(page, 'Membership');
    await expect(shown(page, 'Grace period')).toBeVisible();
    await expect(
      shown(page, /ran out on .*\d{4}\. You keep its benefits until .*\d{4}/),
    ).toBeVisible();
    await snap(page, 'grace');
    await press(page, 'Back');
    await travelTo(subMinutes(graceEndsAt, 2));
    await press(page, /^Career/);
    await expect(shown(page, '4 wins to Class 4')).toBeVisible();
  });

  await test.step('then the paywall is back, until a restore', async () => {
    await travelTo(graceEndsAt);
    await press(page, 'Back');
    await expect(shown(page, /its benefits ended on .*\d{4}/)).toBeVisible();
    await snap(page, 'expired');
    const json = { code: 'conflict', reason: 'It belongs to another account.' };
    await page.route(`**${clubApi.redeem.path}`, (route) => route.fulfill({ status: 409, json }));
    await buy(page);
    await expect(shown(page, json.reason)).toBeVisible();
    await page.unrouteAll();
    await press(page, 'Restore purchase');
    await press(page, 'It wasn’t');
    await expect(shown(page, 'We found your subscription, but it has run out.')).toBeVisible();
    await press(page, 'Restore purchase');
    await press(page, 'It was renewed');
    await expect(home).toBeVisible();
  });
});

test('the card opens offline, and its code leads to a live check @club', async ({
  server,
  open,
}) => {
  const marta = await addMember(server, { name: 'Marta Reis' });
  const page = await open(marta, '/players', { serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(() => savedOnDevice(page)).toContain('checkUrl');
  await page.context().setOffline(true);
  await page.goto('/club/card');
  await expect(page.getByRole('img', { name: 'The code that a partner scans' })).toBeVisible();

  await page.context().setOffline(false);
  const [check] = await Promise.all([
    page.waitForEvent('popup'),
    press(page, 'See what a partner sees'),
  ]);
  await expect(check.getByRole('heading')).toHaveText(['Valid', 'Marta R.']);
  await snap(check, 'card-check');
});

test('a youth sees no Club @club', async ({ server, open }) => {
  const page = await open(await server.addYouth(), '/club/career');
  await expect(shown(page, 'We can’t find that page.')).toBeVisible();
  await page.goto('/profile');
  await expect(shown(page, 'Settings')).toBeVisible();
  await expect(page.getByText(/Club|Career/)).toHaveCount(0);
});

test.describe('on a server with no purchase check', () => {
  test.use({ serverOptions: { parts: { checkPurchase: undefined } } });

  test('the benefits show, and nothing is sold @club', async ({ server, open }) => {
    const page = await open(await server.addUser(), '/club');
    await expect(shown(page, 'Joining the Club isn’t open yet.')).toBeVisible();
    await expect(shown(page, 'What members get')).toBeVisible();
    await expect(page.getByRole('button', { name: /Join for/ })).toHaveCount(0);
  });
});
