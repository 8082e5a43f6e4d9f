import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** What axe rates serious or critical. */
export async function accessFaults(page: Page, options: axe.RunOptions = {}) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (given) => (window.axe as typeof axe).run({ resultTypes: ['violations'], ...given }),
    options,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [{ html, any }] }) =>
      `${id}: ${any[0]?.message ?? ''} ${html}`.slice(0, 400),
    );
}

/** Text that runs off the side of the screen, other than in something that moves sideways. */
export function clippedText(page: Page) {
  return page.evaluate(() => {
    const movesSideways = (element: Element | null) =>
      element !== null &&
      (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
        element.matches('.leaflet-container') ||
        movesSideways(element.parentElement));
    return [...document.querySelectorAll('[dir]')]
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return (
          text.checkVisibility() && (left < -1 || right > innerWidth + 1) && !movesSideways(text)
        );
      })
      .map((text) => text.textContent);
  });
}
