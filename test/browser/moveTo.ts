import { expect, type Page, type Request } from '@playwright/test';

/** Whether two frames, and the work that the page had queued, pass without changing it. */
function staysStill(page: Page) {
  return page.evaluate(async () => {
    let hasChanged = false;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
    observer.disconnect();
    return !hasChanged;
  });
}

/** As the browser's Forward does, which spares loading the app again. Waits until the screen is at rest. */
export async function moveTo(page: Page, path: string) {
  const unanswered = new Set<Request>();
  const begin = (request: Request) => request.resourceType() === 'xhr' && unanswered.add(request);
  const end = (request: Request) => unanswered.delete(request);
  page.on('request', begin).on('requestfinished', end).on('requestfailed', end);

  await page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

  const spinner = page.getByRole('progressbar', { name: 'Loading', exact: true });
  async function state() {
    const wasFetching = unanswered.size > 0;
    if (!(await staysStill(page))) return 'changing';
    if (wasFetching || unanswered.size > 0) return 'fetching';
    if (!(await page.getByRole('heading').first().isVisible())) return 'without a heading';
    return (await spinner.count()) > 0 ? 'loading' : 'at rest';
  }
  await expect.poll(state, { timeout: 30_000, intervals: [10], message: path }).toBe('at rest');
  page.off('request', begin).off('requestfinished', end).off('requestfailed', end);
}
