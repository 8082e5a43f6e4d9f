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

/** Text that ends in an ellipsis, or that has a word broken over two lines. */
export function shortenedText(page: Page) {
  return page.evaluate(() => {
    const breaksAWord = ({ firstChild: node }: Element) =>
      node instanceof Text &&
      [...node.data.matchAll(/\p{L}{4,}/gu)].some(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      });
    const isCut = (text: Element) =>
      getComputedStyle(text).overflow !== 'visible' &&
      (text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight + 4);
    return [...document.querySelectorAll('[dir]')]
      .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
      .filter((text) => isCut(text) || breaksAWord(text))
      .map((text) => text.textContent!);
  });
}
