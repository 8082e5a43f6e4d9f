/** A browser listens for errors from the start, and fetches the library when idle or at the first one. */
import type { BrowserConfig, Client } from '@bugsnag/js';
import { noop } from 'es-toolkit/function';

/** As many as Bugsnag sends for one page. */
const MOST_WAITING = 10;

const waiting: { error: Error; isUnhandled: boolean }[] = [];
let config: BrowserConfig | undefined;
let client: Client | undefined;

export async function loadBugsnag(): Promise<void> {
  if (!config) return;
  const { default: Bugsnag } = await import('@bugsnag/js');
  client ??= Bugsnag.start({ ...config, autoDetectErrors: false });
  for (const { error, isUnhandled } of waiting.splice(0))
    client.notify(error, (event) => {
      event.unhandled = isUnhandled;
      if (isUnhandled) event.severity = 'error';
    });
}

export function notifyBugsnag(error: Error, isUnhandled = false): void {
  if (waiting.length < MOST_WAITING) waiting.push({ error, isUnhandled });
  loadBugsnag().catch(noop);
}

export function startBugsnag(given: BrowserConfig): void {
  config = given;
  // Another origin's script comes without its error.
  addEventListener('error', ({ error }) => error && notifyBugsnag(error, true));
  addEventListener('unhandledrejection', ({ reason }) => notifyBugsnag(reason, true));
}
