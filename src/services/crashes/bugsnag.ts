import Bugsnag, { type Config } from '@bugsnag/expo';

export function startBugsnag(config: Config): void {
  Bugsnag.start(config);
}

/** On a phone it is there from the start. */
export async function loadBugsnag(): Promise<void> {}

export function notifyBugsnag(error: Error): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
}
