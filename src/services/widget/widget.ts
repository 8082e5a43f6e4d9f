/** Keeps the home-screen widget true, with the app open or closed. */
import { Refusal } from '@core/api/errors';
import type { Invite } from '@core/api/invites';
import { scheduleApi } from '@core/api/schedule';
import BackgroundFetch from 'react-native-background-fetch';
import { sessionRestored, useSession } from '@/stores/session';
import { call } from '../api/client';
import { reportCrash } from '../crashes/crashReports';
import { languageLoaded } from '../language/appLanguage';
import { cardsFor } from './cards';
import { redraw, showCards } from './surface';

const accountId = (): string | undefined => useSession.getState().account?.id;

export async function showOnWidget(schedule: Invite[]): Promise<void> {
  await languageLoaded();
  await showCards(cardsFor(schedule, new Date())).catch(reportCrash);
}

async function catchUp(): Promise<void> {
  await Promise.all([sessionRestored, languageLoaded()]);
  const askedAs = accountId();
  if (!askedAs) return showOnWidget([]);
  try {
    const { items } = await call(scheduleApi.list, {});
    if (accountId() === askedAs) await showOnWidget(items);
  } catch (error) {
    // Without a connection, the cards that it has are still the best there are.
    if (!(error instanceof Refusal && error.isPassing)) await showOnWidget([]);
  }
}

async function runInBackground(taskId: string): Promise<void> {
  await redraw().then(catchUp).catch(reportCrash);
  BackgroundFetch.finish(taskId);
}

/** Background App Refresh is the user's to turn off, and Low Power Mode does so too. */
async function reportUnlessTurnedOff(error: unknown): Promise<void> {
  if ((await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE) reportCrash(error);
}

export function startWidget(): void {
  useSession.subscribe(({ account }, before) => {
    if (before.account && account?.id !== before.account.id) void showOnWidget([]);
  });
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runInBackground(taskId),
  );
  BackgroundFetch.configure(
    { minimumFetchInterval: 30, enableHeadless: true, stopOnTerminate: false, startOnBoot: true },
    runInBackground,
    BackgroundFetch.finish,
  ).catch(reportUnlessTurnedOff);
}
