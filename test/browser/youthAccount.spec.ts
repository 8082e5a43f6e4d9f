import { privacyApi } from '@core/api/privacy';
import { readFile } from 'node:fs/promises';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { addCourt } from '../server/courts/anyCourt';
import { playMatch } from '../support/matches';
import { expect, fill, press, shown, snap, test } from './fixtures';
import { signIn } from './signUp';
import { storedOnDevice } from './storedOnDevice';

test('a player leaves, and their opponent keeps the match and its points @youth @acceptance', async ({
  server,
  open,
}) => {
  const ana = await server.addUser({ name: 'Ana Silva' });
  const rui = await server.addUser({ name: 'Rui Neves' });
  await server.addUser({ name: 'Tiago Silva', age: 15, guardian: ana });
  await addCourt(ana);
  await playMatch(rui, ana);

  const page = await open(ana, '/profile/edit');
  await press(page, 'Delete account');
  await expect(shown(page, 'The court that you manage will be hidden')).toBeVisible();
  await expect(shown(page, 'Tiago will be signed out')).toBeVisible();
  await snap(page, 'delete');
  await fill(page, 'Your password', DEMO_PASSWORD);
  await press(page, 'Delete account');
  await press(page, 'Delete for good');
  await expect(shown(page, 'Your account is deleted.')).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).not.toContain('Silva');
  await signIn(page, ana.email);
  await expect(shown(page, 'That address and password don’t match.')).toBeVisible();

  const opponent = await open(rui, '/history');
  await expect(opponent.getByRole('button', { name: /Former user.*6-3 6-4.*\+30/ })).toBeVisible();
});

test('a player changes password and address, takes their data and reads the terms @youth', async ({
  server,
  open,
}) => {
  const page = await open(await server.addUser({ name: 'Ana Silva' }), '/settings');
  await press(page, 'Change password');
  await fill(page, 'Your password', 'a guess');
  await fill(page, 'New password', 'a better password');
  await press(page, 'Save password');
  await expect(shown(page, 'That isn’t your password.')).toBeVisible();
  await snap(page, 'password');
  await fill(page, 'Your password', DEMO_PASSWORD);
  await press(page, 'Save password');

  await press(page, /Change e-mail/);
  await fill(page, 'E-mail or phone', 'ana@example.org');
  await fill(page, 'Your password', 'a better password');
  await snap(page, 'address');
  await press(page, 'Send code');
  await fill(page, 'Six-digit code', await server.takeCode('ana@example.org'));
  await press(page, 'Save address');

  const saved = page.waitForEvent('download');
  await press(page, /Download my data/);
  const { tables } = JSON.parse(await readFile(await (await saved).path(), 'utf8'));
  expect(tables.users).toMatchObject([{ name: 'Ana Silva', email: 'ana@example.org' }]);
  await snap(page, 'settings');

  await press(page, 'Sign out everywhere');
  await press(page, 'Sign out');
  await expect(shown(page, 'Create account')).toBeVisible();
  await page.goto('/about');
  await expect(shown(page, 'GeoNames')).toBeVisible();
  await snap(page, 'about');
  for (const title of ['Privacy', 'Terms', 'Contact']) {
    await press(page, title);
    await expect(shown(page, '1 Baseline Road, Lisbon')).toBeVisible();
    await snap(page, title);
    await press(page, 'Back');
  }
});

test('the old address takes back an account that someone else moved @youth', async ({
  server,
  open,
}) => {
  const ana = await server.addUser();
  const address = 'intruder@example.org';
  const move = await ana.call(privacyApi.changeAddress, {
    body: { address, password: DEMO_PASSWORD },
  });
  await server.takeMail(ana.email);
  await ana.call(privacyApi.finishAddressChange, {
    params: { id: move.challengeId },
    body: { code: await server.takeCode(address) },
  });

  const [link] = (await server.takeMail(ana.email)).text.match(/http\S+/);
  const page = await open(null, link);
  await fill(page, 'New password', 'mine again');
  await snap(page, 'undo-address');
  await press(page, 'Undo the change');
  await expect(page.getByRole('tab', { name: 'Ranking' })).toBeVisible();

  await page.goto(link);
  await fill(page, 'New password', 'and again');
  await press(page, 'Undo the change');
  await expect(shown(page, 'This link has been used')).toBeVisible();
  await snap(page, 'undo-address-spent');
});
