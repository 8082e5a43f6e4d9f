import { dayIn, daysAfter } from '@core/time';
import type { Page } from '@playwright/test';
import { addCourt } from '../server/courts/anyCourt';
import { addOperator } from '../support/operators';
import { openEvent } from '../support/tournaments';
import { expect, fill, openTab, press, shown, snap, test } from './fixtures';
import { clippedText } from './inspect';
import { moveTo } from './moveTo';

const CODE = 'LETCORDMEMBERSWELCOME'.padEnd(40, 'W');

async function fillAll(page: Page, fields: Record<string, string>) {
  for (const [label, value] of Object.entries(fields)) await fill(page, label, value);
}

test('what an operator and partners offer reaches a member @club', async ({ server, open }) => {
  const [ana, rui] = [await server.addUser({ name: 'Ana Silva' }), await server.addUser()];
  await addCourt(rui, {
    name: 'Jamor Courts',
    isPartner: true,
    price: { amount: 1800, currency: 'EUR' },
  });
  await addCourt(rui, {
    name: 'Town Park',
    isPartner: true,
    price: { amount: 0, currency: 'EUR' },
  });
  await openEvent(rui, {
    name: 'River Open',
    isPartner: true,
    hasEarlyAccess: true,
    fee: { amount: 2500, currency: 'EUR' },
  });
  const office = await open(await addOperator(server), '/operator');
  const page = await open(ana, '/club');

  await press(office, 'Brand perks');
  await press(office, 'Add a perk');
  await fillAll(office, {
    Brand: 'Corda Viva',
    Offer: '20% off restringing',
    'Discount code (optional)': CODE,
  });
  await press(office, 'Publish');
  await expect(office.getByRole('button', { name: /Corda Viva/ })).toBeVisible();
  await press(office, 'Back');

  await press(office, 'League fee');
  await fill(office, 'Price per league (EUR)', '40');
  await press(office, 'Save');
  await expect(shown(office, 'Saved for leagues')).toBeVisible();
  await press(office, 'Back');

  await press(office, 'Granted memberships');
  await fill(office, 'Their e-mail or phone', ana.email);
  await press(office, 'Grant');
  await expect(office.getByRole('button', { name: 'Take back from Ana Silva' })).toBeVisible();
  await press(office, 'Back');

  await press(office, 'Members’ events');
  await press(office, 'Add an event');
  await fillAll(office, {
    Title: 'Serve clinic',
    Venue: 'Jamor',
    Day: daysAfter(dayIn('UTC', new Date()), 5),
    Time: '10:00',
    Places: '1',
  });
  await press(office, 'Publish');
  await expect(shown(office, '1 place left')).toBeVisible();

  await press(page, /^Perks/);
  await expect(page.getByRole('button', { name: /Jamor Courts/ })).toContainText('€16.20 an hour');
  await expect(page.getByRole('button', { name: /Town Park/ })).toHaveText(/Free$/);
  await openTab(page, 'Tournaments');
  await expect(page.getByRole('button', { name: /River Open/ })).toContainText(
    /Early access.*€22\.50/,
  );
  await expect(shown(page, '€30')).toBeVisible();
  await snap(page, 'perks-tournaments');
  await press(page, /off organising a league/);
  await expect(page.getByRole('radio', { name: /^League/ })).toBeChecked();
  await press(page, 'Back');
  await openTab(page, 'Brands');
  await expect(shown(page, CODE)).toBeInViewport({ ratio: 1 });
  expect(await clippedText(page)).toEqual([]);
  await snap(page, 'perks-brands');
  for (const step of ['Back', /^Events/, /Serve clinic/, 'Take a place']) await press(page, step);
  await expect(shown(page, '1 of 1 going')).toBeVisible();

  for (const step of [/Serve clinic/, 'Edit']) await press(office, step);
  await fill(office, 'Places', '4');
  await press(office, 'Save');
  await expect(shown(office, '1 of 4 going')).toBeVisible();

  await openEvent(ana, { name: 'Winter League', format: 'league' });
  await moveTo(office, '/operator/league-fee');
  const charge = office.getByRole('switch', { name: 'Winter League' });
  await expect(charge).toContainText('€30 owed');
  await charge.click();
  await expect(charge).toContainText('€30 paid');
  await snap(office, 'league-fee');
});
