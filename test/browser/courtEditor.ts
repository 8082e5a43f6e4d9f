import type { Page } from '@playwright/test';
import { plainPicture } from '../server/courts/anyCourt';
import { fill, press } from './fixtures';

export const file = (buffer: Buffer, mimeType = 'image/jpeg') => ({
  name: 'picked',
  mimeType,
  buffer,
});
export const photoFile = async (color: string) =>
  file(await plainPicture(color, 300, 200).jpeg().toBuffer());

export async function pickFiles(page: Page, ...files: ReturnType<typeof file>[]) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Add photos');
  await (await chooser).setFiles(files);
}

export function choose(page: Page, role: 'checkbox' | 'radio' | 'switch', name: string) {
  return page.getByRole(role, { name, exact: true }).click();
}

/** All that a court needs but its pin. */
export async function fillEssentials(page: Page, name: string) {
  await fill(page, 'Name', name);
  await choose(page, 'checkbox', 'Tennis');
  await choose(page, 'checkbox', 'Clay');
  await fill(page, 'Address', 'Estrada da Costa 12');
  await fill(page, 'Phone', '21 000 0001');
}

export const standingAt = (latitude: number, longitude: number) => ({
  permissions: ['geolocation'],
  geolocation: { latitude, longitude },
});
