/** What the web app fetches as it opens, and how much that may be. */
import type { Page } from '@playwright/test';
import { sumBy } from 'es-toolkit';

export const FIRST_LOAD_KB = 550;
/** On top of that, in Portuguese or Spanish. */
export const FIRST_TEXTS_KB = 30;

/** The scripts that the app fetches once its first screen shows. */
export const LATER_SCRIPTS = /\/(laterScreens|gestureLibraries|pt|es)-\w+\.js$/;

export interface Transfer {
  path: string;
  /** Since the page was asked for. */
  startMs: number;
  /** As it was sent: packed, and with its headers. */
  bytes: number;
}

/** A list that grows by each request that the page finishes. */
export async function recordTransfers(page: Page): Promise<Transfer[]> {
  const devTools = await page.context().newCDPSession(page);
  const begun = new Map<string, Omit<Transfer, 'bytes'>>();
  const transfers: Transfer[] = [];
  let openedAt: number | undefined;
  devTools.on('Network.requestWillBeSent', ({ requestId, request, timestamp }) => {
    openedAt ??= timestamp;
    const startMs = (timestamp - openedAt) * 1000;
    begun.set(requestId, { path: new URL(request.url).pathname, startMs });
  });
  devTools.on('Network.loadingFinished', ({ requestId, encodedDataLength: bytes }) => {
    const request = begun.get(requestId);
    if (request) transfers.push({ ...request, bytes });
  });
  await devTools.send('Network.enable');
  return transfers;
}

export const kilobytesOf = (transfers: Transfer[]): number =>
  sumBy(transfers, ({ bytes }) => bytes) / 1000;

/** Waits for what the app fetches when idle. A page that isn't the app has nothing to wait for. */
export async function wholeAppLoaded(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      !document.getElementById('root') ||
      performance.getEntriesByName('whole-app-loaded').length > 0,
    null,
    { polling: 50, timeout: 120_000 },
  );
}
