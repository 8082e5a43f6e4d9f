/** The main job on a desktop, without a mouse. */
import type { Page } from '@playwright/test';
import { expect, shown, test } from './fixtures';

const DESKTOP = { viewport: { width: 1280, height: 720 }, isMobile: false, hasTouch: false };

function keysOn(page: Page) {
  const control = (role, name: string | RegExp) => page.getByRole(role, { name, exact: true });
  async function tabTo(target) {
    await expect(target).toBeVisible();
    for (let stops = 0; stops < 80; stops++) {
      if (await target.evaluate((own) => own === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  }
  return {
    control,
    async hit(role, name: string | RegExp, key = 'Enter') {
      await tabTo(control(role, name));
      await page.keyboard.press(key);
    },
    async type(label: string, text: string) {
      await tabTo(page.getByLabel(label, { exact: true }));
      await page.keyboard.type(text);
    },
  };
}

test('someone signs up and logs a match by keyboard alone @first-match', async ({
  server,
  open,
}) => {
  await server.addUser({ name: 'Marta Reis' });
  const page = await open(null, '/', DESKTOP);
  const { control, hit, type } = keysOn(page);

  await hit('button', 'Create account');
  await type('Full name', 'Ana Silva');
  await type('E-mail or phone', 'ana@example.org');
  await type('Password', 'a long password');
  await type('Date of birth', '05051990');
  await hit('button', 'City');
  await expect(control('searchbox', 'Search cities')).toBeFocused();
  await page.keyboard.type('Lisboa');
  await hit('button', /^Lisbon.*Portugal/);
  await expect(control('button', /^City/)).toBeFocused();
  await hit('checkbox', 'Padel', 'Space');
  await hit('button', 'Continue');

  await server.takeCode('ana@example.org');
  await expect(shown(page, 'Enter your code')).toBeVisible();
  await hit('button', 'Back');
  await expect(control('checkbox', 'Padel')).toBeChecked();
  await hit('button', 'Continue');
  await type('Six-digit code', `${await server.takeCode('ana@example.org')}\n`);
  await hit('button', 'Start playing');

  await hit('button', 'Log match');
  await hit('button', 'Add opponent');
  await expect(control('button', 'Close')).toBeFocused();
  await hit('button', /^Marta Reis/);
  await expect(control('button', /change opponent/)).toBeFocused();
  await page.keyboard.type('6364');
  await hit('button', 'Back');
  await expect(control('button', 'Keep editing')).toBeFocused();
  await page.keyboard.press('Escape');
  await hit('button', 'Send to Marta', 'Space');
  await expect(shown(page, 'Waiting for Marta to confirm.')).toBeVisible();
});
