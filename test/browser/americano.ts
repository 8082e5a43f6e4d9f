import type { Page } from '@playwright/test';
import { expect, press } from './fixtures';

export const sideOn = (page: Page, court: number, side = 0) =>
  page
    .getByRole('group', { name: `Court ${court}` })
    .getByRole('button')
    .nth(side);
export const rowAt = (page: Page, place: number) => page.getByRole('row').nth(place);

export async function enter(page: Page, court: number, points: number, side = 0) {
  await sideOn(page, court, side).click();
  await press(page, String(points));
  await expect(sideOn(page, court, side)).toHaveAccessibleName(new RegExp(`: ${points}$`));
}
