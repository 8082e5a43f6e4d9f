/** Fetches the later parts before anyone taps, in the pauses after the first screen has its data. */
import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise/delay';
import { queryClient } from '../api/cache';
import { installApp } from './page';

const LOOK_EVERY_MS = 100;
/** A slow server mustn't keep the other screens from opening on what the device has saved. */
const MOST_LOOKS = 20;

// Safari has no requestIdleCallback.
const idle = (): Promise<unknown> =>
  'requestIdleCallback' in globalThis
    ? new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }))
    : delay(LOOK_EVERY_MS);

async function firstAnswers(): Promise<void> {
  for (let looks = 0; looks < MOST_LOOKS; looks++) {
    await delay(LOOK_EVERY_MS);
    if (queryClient.isFetching() === 0) return;
  }
}

export async function loadTheRest(loads: (() => Promise<unknown>)[]): Promise<void> {
  await firstAnswers();
  for (const load of loads) {
    await idle();
    // Whatever needs a part that failed asks for it again, and says why if it must.
    await load().catch(noop);
  }
  installApp();
}
